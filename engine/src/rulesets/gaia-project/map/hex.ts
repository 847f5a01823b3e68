/** Axial coordinates of a flat-top hex: +q is right and half a hex down, +r is straight down. */
export type Hex = readonly [q: number, r: number];

export function shifted([q, r]: Hex, [dq, dr]: Hex): Hex {
  return [q + dq, r + dr];
}

/** Turns a hex about the origin, in steps of 60° clockwise. */
export function turned(hex: Hex, steps: number): Hex {
  const [q, r] = hex;
  return steps === 0 ? hex : turned([0 - r, q + r], steps - 1);
}

export function distance([q1, r1]: Hex, [q2, r2]: Hex): number {
  return Math.max(Math.abs(q1 - q2), Math.abs(r1 - r2), Math.abs(q1 + r1 - q2 - r2));
}

const SPAN = [-2, -1, 0, 1, 2];

/** The 19 hexes of a sector, about its centre. */
export const SECTOR_HEXES: readonly Hex[] = SPAN.flatMap((q) =>
  SPAN.map((r): Hex => [q, r])
).filter((hex) => distance(hex, [0, 0]) <= 2);
