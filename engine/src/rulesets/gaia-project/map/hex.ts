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

export function distanceFromOrigin([q, r]: Hex): number {
  return Math.max(Math.abs(q), Math.abs(r), Math.abs(q + r));
}

/** The steps to a hex's six neighbours. */
export const NEIGHBORS: readonly Hex[] = [0, 1, 2, 3, 4, 5].map((steps) => turned([1, 0], steps));

const SPAN = [-2, -1, 0, 1, 2];

/** The 19 hexes of a sector, about its centre. */
export const SECTOR_HEXES: readonly Hex[] = SPAN.flatMap((q) =>
  SPAN.map((r): Hex => [q, r])
).filter((hex) => distanceFromOrigin(hex) <= 2);
