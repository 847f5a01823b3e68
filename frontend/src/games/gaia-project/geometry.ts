import type { Hex, MapDescription, MapTile } from "@randomizer/engine";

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

/** Turns a point clockwise about the origin. */
export function turned({ x, y }: Point, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function centerOf([q, r]: Hex, tilt: number): Point {
  const center = { x: HEX_RADIUS * 1.5 * q, y: HALF_HEIGHT * (2 * r + q) };
  return tilt === 0 ? center : turned(center, tilt);
}

export function textOf({ x, y }: Point): string {
  return `${Math.round(10 * x) / 10} ${Math.round(10 * y) / 10}`;
}

export function tilesOf({ sectors, interspaces, deepSpace }: MapDescription): MapTile[] {
  return [...sectors, ...interspaces, ...deepSpace];
}

export function frameAround(tiles: readonly MapTile[], tilt: number): Frame {
  const centers = tiles.flatMap(({ hexes }) => hexes.map((hex) => centerOf(hex, tilt)));
  const xs = centers.map(({ x }) => x);
  const ys = centers.map(({ y }) => y);
  const margin = HEX_RADIUS + 2;
  const [x, y] = [Math.min(...xs) - margin, Math.min(...ys) - margin];
  return { x, y, width: Math.max(...xs) + margin - x, height: Math.max(...ys) + margin - y };
}

/** SVG path data for one tile. */
export interface TilePaths {
  /** Its whole ground. */
  ground: string;
  /** Its edge, which the gap between tiles follows. */
  edge: string;
  /** Just inside its edge. */
  rim: string;
}

/** How far a rim's corner lies from the edge's, as a share of a hex's radius. */
const RIM_INSET = 0.15;

// A map has at most 28 tile places, and they never move.
const pathsByPlace = new Map<string, TilePaths>();

export function pathOf(tiles: readonly MapTile[], part: keyof TilePaths, tilt: number): string {
  return tiles
    .map(({ hexes }) => {
      const place = `${tilt} ${hexes.length} ${hexes[0]} ${hexes[1]} ${hexes[2]}`;
      const paths = pathsByPlace.get(place) ?? tracePaths(hexes, tilt);
      pathsByPlace.set(place, paths);
      return paths[part];
    })
    .join("");
}

function tracePaths(hexes: readonly Hex[], tilt: number): TilePaths {
  const numberOf = (q: number, r: number): number => 100 * q + r;
  const covered = new Set(hexes.map(([q, r]) => numberOf(q, r)));
  const corners = EDGES.map(({ corner }) => turned(corner, tilt));
  // Every hex has one shape, so only its first corner is written out.
  const outline = corners
    .slice(1)
    .map((corner, index) =>
      textOf({ x: corner.x - (corners[index]?.x ?? 0), y: corner.y - (corners[index]?.y ?? 0) })
    )
    .join(" ");

  const paths = { ground: "", edge: "", rim: "" };
  for (const [q, r] of hexes) {
    const center = centerOf([q, r], tilt);
    const cornerAt = (index: number): Point => {
      const { x, y } = corners[index % 6] ?? center;
      return { x: center.x + x, y: center.y + y };
    };
    const isEdge = EDGES.map(({ beyond: [dq, dr] }) => !covered.has(numberOf(q + dq, r + dr)));
    paths.ground += `M${textOf(cornerAt(0))}l${outline}z`;
    EDGES.forEach(({ beyond: [dq, dr] }, index) => {
      if (!isEdge[index]) return;
      const outside = centerOf([q + dq, r + dr], tilt);
      // An outer corner moves toward its hex, and an inner one away from the hex that is missing.
      const inset = (corner: Point, isOuter?: boolean): string =>
        textOf(isOuter ? toward(corner, center, RIM_INSET) : toward(corner, outside, -RIM_INSET));
      const [from, to] = [cornerAt(index), cornerAt(index + 1)];
      paths.edge += `M${textOf(from)}L${textOf(to)}`;
      paths.rim += `M${inset(from, isEdge.at(index - 1))}L${inset(to, isEdge[(index + 1) % 6])}`;
    });
  }
  return paths;
}

function toward(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}
