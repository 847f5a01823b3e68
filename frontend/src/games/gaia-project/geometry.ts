import type { Hex, MapTile } from "@randomizer/engine";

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

export function frameAround(tiles: readonly MapTile[]): Frame {
  const corners = tiles.flatMap(({ hexes }) => pathsOf(hexes).extent);
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  const margin = HEX_RADIUS + 2;
  const [x, y] = [Math.min(...xs) - margin, Math.min(...ys) - margin];
  return { x, y, width: Math.max(...xs) + margin - x, height: Math.max(...ys) + margin - y };
}

export interface TilePaths {
  /** Its whole ground. */
  cells: string;
  /** Its edge, which the gap between tiles follows. */
  edge: string;
  /** Just inside its edge. */
  rim: string;
  /** The least and greatest of its hexes' centres. */
  extent: Point[];
}

/** How far a rim's corner lies from the edge's, as a share of a hex's radius. */
const RIM_INSET = 0.15;

// A layout has at most 28 tile places, and they never move.
const pathsByPlace = new Map<string, TilePaths>();

/** SVG path data for a tile that covers `hexes`. */
export function pathsOf(hexes: readonly Hex[]): TilePaths {
  const place = `${hexes.length} ${hexes[0]} ${hexes[1]} ${hexes[2]}`;
  const paths = pathsByPlace.get(place) ?? tracePaths(hexes);
  pathsByPlace.set(place, paths);
  return paths;
}

function tracePaths(hexes: readonly Hex[]): TilePaths {
  const covered = new Set(hexes.map(String));
  const paths = { cells: "", edge: "", rim: "", extent: extentOf(hexes.map(centerOf)) };
  for (const [q, r] of hexes) {
    const center = centerOf([q, r]);
    const sides = EDGES.map(({ corner, beyond: [dq, dr] }) => ({
      corner: { x: center.x + corner.x, y: center.y + corner.y },
      outside: centerOf([q + dq, r + dr]),
      isEdge: !covered.has(String([q + dq, r + dr])),
    }));
    paths.cells += `M${sides.map(({ corner }) => textOf(corner)).join("L")}Z`;
    sides.forEach((side, index) => {
      const [before = side, after = side] = [
        sides.at(index - 1),
        sides[(index + 1) % sides.length],
      ];
      if (!side.isEdge) return;
      // An outer corner moves toward its hex, and an inner one away from the hex that is missing.
      const inset = (corner: Point, isOuter: boolean): string =>
        textOf(
          isOuter ? toward(corner, center, RIM_INSET) : toward(corner, side.outside, -RIM_INSET)
        );
      paths.edge += `M${textOf(side.corner)}L${textOf(after.corner)}`;
      paths.rim += `M${inset(side.corner, before.isEdge)}L${inset(after.corner, after.isEdge)}`;
    });
  }
  return paths;
}

function extentOf(points: readonly Point[]): Point[] {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  return [Math.min, Math.max].map((pick) => ({ x: pick(...xs), y: pick(...ys) }));
}

function toward(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

function textOf({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
