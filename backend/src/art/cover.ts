import { iconMarkup } from "./icons";
import { MOTIFS } from "./motifs";
import type { Cover } from "./schema";
import { backdrop, svgDocument } from "./svg";

export function drawCover({ from, to, icon, ink, motif }: Cover): string {
  return svgDocument([
    `<defs><linearGradient id="sky" x1="0" y1="0" x2="0.7" y2="1"><stop offset="0" stop-color="${from}"/><stop offset="1" stop-color="${to}"/></linearGradient></defs>`,
    backdrop("url(#sky)"),
    `<path d="${MOTIFS[motif]}" fill="${ink}" fill-opacity="0.16" fill-rule="evenodd"/>`,
    iconMarkup(icon, 50, 50, 66, ink),
  ]);
}
