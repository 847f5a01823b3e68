import type { Cover } from "./schema";
import { CORNER_RADIUS } from "./svg";

type Point = [x: number, y: number];

const FLAT_END = 100 - CORNER_RADIUS;
const CORNER = `A${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1`;
const BOTTOM_EDGE = `V${FLAT_END}${CORNER} ${FLAT_END} 100H${CORNER_RADIUS}${CORNER} 0 ${FLAT_END}z`;

/** Path data for the faint pattern behind a cover's icon. Nothing clips it to the cover. */
export const MOTIFS: Record<Cover["motif"], string> = {
  hexes: repeat(25, (index) => {
    const [column, row] = [index % 5, Math.floor(index / 5)];
    const centre: Point = [8 + column * 21, 2 + row * 24 + (column % 2) * 12];
    return polygon([0, 60, 120, 180, 240, 300].map((degrees) => around(centre, 12, degrees)));
  }),
  rays: repeat(12, (index) => {
    const rim = [-7, 0, 7].map((degrees) => around([50, 50], 62, index * 30 + degrees));
    return polygon([[50, 50], ...rim]);
  }),
  stars: repeat(16, (index) => {
    const size = 2 + (index % 3) * 1.5;
    const [x, y] = [10 + ((index * 37) % 81), 10 + ((index * index * 13 + 7) % 81)];
    return `M${x} ${y - size}q0 ${size} ${size} ${size}q-${size} 0-${size} ${size}q0-${size}-${size}-${size}q${size} 0 ${size}-${size}z`;
  }),
  waves: repeat(3, (index) => `M0 ${FLAT_END - index * 13}q25-14 50 0t50 0${BOTTOM_EDGE}`),
};

function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join("");
}

function around([x, y]: Point, radius: number, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
}

function polygon(corners: Point[]): string {
  return `M${corners.flatMap(nearestOnCover).map(Math.round).join(" ")}z`;
}

function nearestOnCover([x, y]: Point): Point {
  const inset = (value: number): number => Math.min(Math.max(value, CORNER_RADIUS), FLAT_END);
  const [dx, dy] = [x - inset(x), y - inset(y)];
  const shrink = Math.min(1, CORNER_RADIUS / Math.hypot(dx, dy));
  return [inset(x) + dx * shrink, inset(y) + dy * shrink];
}
