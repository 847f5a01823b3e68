import { iconMarkup } from "./icons";
import type { Cover } from "./schema";
import { backdrop, svgDocument } from "./svg";

/** Path data for the faint pattern behind a cover's icon. */
const MOTIFS: Record<Cover["motif"], string> = {
  hexes: repeat(30, (index) => {
    const [column, row] = [index % 6, Math.floor(index / 6)];
    return `M${column * 21 - 15} ${row * 24 + (column % 2) * 12}l6-10.5h12l6 10.5-6 10.5h-12z`;
  }),
  rays: repeat(12, (index) => `M50 54L${onCircle(index * 30)}L${onCircle(index * 30 + 14)}z`),
  stars: repeat(22, (index) => {
    const size = 2 + (index % 3) * 1.5;
    const [x, y] = [(index * 37 + 9) % 100, (index * index * 13 + 7) % 100];
    return `M${x} ${y - size}Q${x} ${y} ${x + size} ${y}Q${x} ${y} ${x} ${y + size}Q${x} ${y} ${x - size} ${y}Q${x} ${y} ${x} ${y - size}z`;
  }),
  waves: repeat(3, (index) => `M0 ${58 + index * 14}q25-14 50 0t50 0V100H0z`),
};

export function drawCover({ from, to, icon, ink, motif }: Cover): string {
  return svgDocument([
    `<defs><linearGradient id="sky" x1="0" y1="0" x2="0.7" y2="1"><stop stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient></defs>`,
    backdrop("url(#sky)"),
    `<path d="${MOTIFS[motif]}" fill="${ink}" fill-opacity="0.16" fill-rule="evenodd"/>`,
    iconMarkup(icon, 50, 50, 66, ink),
  ]);
}

function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join("");
}

function onCircle(degrees: number): string {
  const angle = (degrees * Math.PI) / 180;
  return `${(50 + 90 * Math.cos(angle)).toFixed(1)} ${(54 + 90 * Math.sin(angle)).toFixed(1)}`;
}
