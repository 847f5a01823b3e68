import type { Hex, MapDescription } from "@randomizer/engine";

/** From a hex's centre to its corner, in the drawing's own units. */
export const HEX_RADIUS = 10;
const HALF_HEIGHT = (HEX_RADIUS * Math.sqrt(3)) / 2;

export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

/** Clockwise from the right-hand corner: each edge's first corner, and the hex beyond that edge. */
const EDGES: { corner: Point; beyond: Hex }[] = [
  { corner: { x: HEX_RADIUS, y: 0 }, beyond: [1, 0] },
  { corner: { x: HEX_RADIUS / 2, y: HALF_HEIGHT }, beyond: [0, 1] },
  { corner: { x: -HEX_RADIUS / 2, y: HALF_HEIGHT }, beyond: [-1, 1] },
  { corner: { x: -HEX_RADIUS, y: 0 }, beyond: [-1, 0] },
  { corner: { x: -HEX_RADIUS / 2, y: -HALF_HEIGHT }, beyond: [0, -1] },
  { corner: { x: HEX_RADIUS / 2, y: -HALF_HEIGHT }, beyond: [1, -1] },
];

export function centerOf([q, r]: Hex): Point {
  return { x: HEX_RADIUS * 1.5 * q, y: HALF_HEIGHT * (2 * r + q) };
}

export function frameAround({ sectors, deepSpace }: MapDescription): Frame {
  const hexes = [...sectors, ...deepSpace].flatMap((tile) => tile.hexes);
  const xs = hexes.map((hex) => centerOf(hex).x);
  const ys = hexes.map((hex) => centerOf(hex).y);
  const margin = HEX_RADIUS + 2;
  const [x, y] = [Math.min(...xs) - margin, Math.min(...ys) - margin];
  return { x, y, width: Math.max(...xs) + margin - x, height: Math.max(...ys) + margin - y };
}

export interface TilePaths {
  cells: string;
  outline: string;
}

// A layout has at most 18 tile places, and they never move.
const pathsByPlace = new Map<string, TilePaths>();

/** SVG path data for a tile that covers `hexes`. */
export function pathsOf(hexes: readonly Hex[]): TilePaths {
  const place = hexes.join(" ");
  const paths = pathsByPlace.get(place) ?? tracePaths(hexes);
  pathsByPlace.set(place, paths);
  return paths;
}

function tracePaths(hexes: readonly Hex[]): TilePaths {
  const covered = new Set(hexes.map(String));
  const paths = { cells: "", outline: "" };
  for (const [q, r] of hexes) {
    const { x, y } = centerOf([q, r]);
    const corners = EDGES.map(
      ({ corner }) => `${(x + corner.x).toFixed(1)} ${(y + corner.y).toFixed(1)}`
    );
    paths.cells += `M${corners.join("L")}Z`;
    EDGES.forEach(({ beyond: [dq, dr] }, edge) => {
      if (!covered.has(String([q + dq, r + dr]))) {
        paths.outline += `M${corners[edge]}L${corners[(edge + 1) % EDGES.length]}`;
      }
    });
  }
  return paths;
}
