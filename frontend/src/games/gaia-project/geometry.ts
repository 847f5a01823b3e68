import type { Hex, MapDescription, MapTile } from "@randomizer/engine";

/** From a hex's centre to its corner, in the drawing's own units. */
const HEX_RADIUS = 10;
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

function rounded(value: number): number {
  return Math.round(10 * value) / 10;
}

export function textOf({ x, y }: Point): string {
  return `${rounded(x)} ${rounded(y)}`;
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

// Tiles come in a few shapes, and each is traced once, from the centre of its first hex.
const pathsByShape = new Map<string, TilePaths>();

export function pathOf(tiles: readonly MapTile[], part: keyof TilePaths, tilt: number): string {
  return tiles
    .map(({ hexes }) => {
      const [first = [0, 0]] = hexes;
      const fromFirst = ([q, r]: Hex): Hex => [q - first[0], r - first[1]];
      const shape = `${tilt} ${hexes.length} ${hexes.slice(1, 3).map(fromFirst)}`;
      const paths = pathsByShape.get(shape) ?? tracePaths(hexes.map(fromFirst), tilt);
      pathsByShape.set(shape, paths);
      return `M${textOf(centerOf(first, tilt))}${paths[part]}`;
    })
    .join("");
}

function tracePaths(hexes: readonly Hex[], tilt: number): TilePaths {
  const covered = new Set(hexes.map(String));
  const corners = EDGES.map(({ corner }) => turned(corner, tilt));
  const [grounds, edges, rims]: [Point[][], Point[][], Point[][]] = [[], [], []];
  for (const [q, r] of hexes) {
    const center = centerOf([q, r], tilt);
    const outline = corners.map(({ x, y }) => ({ x: center.x + x, y: center.y + y }));
    const isEdge = EDGES.map(({ beyond: [dq, dr] }) => !covered.has(String([q + dq, r + dr])));
    grounds.push(outline);
    EDGES.forEach(({ beyond: [dq, dr] }, index) => {
      if (!isEdge[index]) return;
      const outside = centerOf([q + dq, r + dr], tilt);
      // An outer corner moves toward its hex, and an inner one away from the hex that is missing.
      const inset = (corner: Point, isOuter?: boolean): Point =>
        isOuter ? toward(corner, center, RIM_INSET) : toward(corner, outside, -RIM_INSET);
      const [from = center, to = center] = [outline[index], outline[(index + 1) % 6]];
      edges.push([from, to]);
      rims.push([inset(from, isEdge.at(index - 1)), inset(to, isEdge[(index + 1) % 6])]);
    });
  }
  return {
    ground: relativePath(grounds.map((outline) => [...outline, ...outline.slice(0, 1)])),
    edge: relativePath(edges),
    rim: relativePath(rims),
  };
}

/** Lines as steps from the origin. Points are rounded first, so that no error adds up. */
function relativePath(lines: readonly Point[][]): string {
  let pen: Point = { x: 0, y: 0 };
  function stepTo({ x, y }: Point): string {
    const from = pen;
    pen = { x: rounded(x), y: rounded(y) };
    return textOf({ x: pen.x - from.x, y: pen.y - from.y });
  }
  return lines.map((points) => `m${points.map(stepTo).join(" ")}`).join("");
}

function toward(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}
