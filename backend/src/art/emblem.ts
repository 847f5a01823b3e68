import { isBright } from "./color";
import { iconMarkup } from "./icons";
import { letteringIn, letteringMarkup, letteringWidth } from "./lettering";
import type { Emblem } from "./schema";
import { backdrop, CORNER_RADIUS, svgDocument } from "./svg";
import { drawTile } from "./tile";

const DARK = "#14141a";
const LIGHT = "#ffffff";
const RIM_WIDTH = 3;

export function drawEmblem(emblem: Emblem): string {
  return emblem.silhouette ? drawTile(emblem.silhouette, emblem.face ?? []) : drawPlain(emblem);
}

function drawPlain({ color = "#435267", icon, badge, label }: Emblem): string {
  const ink = isBright(color) ? DARK : LIGHT;
  const parts = [backdrop(color), rim(ink)];
  if (icon) {
    const sharesSpace = Boolean(label ?? badge);
    parts.push(sharesSpace ? iconMarkup(icon, 44, 42, 64, ink) : iconMarkup(icon, 50, 50, 74, ink));
    if (label) parts.push(cornerLabel(label));
  } else if (label) {
    const size = Math.min(62, (62 * 72) / letteringWidth(label, 62));
    parts.push(letteringMarkup(label, badge ? 46 : 50, badge ? 58 : 50, size, ink));
  } else {
    parts.push(iconMarkup("meeple", 50, 50, 66, ink));
  }
  if (badge) {
    parts.push(
      `<circle cx="79" cy="21" r="18" fill="${DARK}"/>`,
      iconMarkup(badge, 79, 21, 25, LIGHT)
    );
  }
  return svgDocument(parts);
}

/** Keeps a black emblem from vanishing on a dark theme, and a white one on a light theme. */
function rim(ink: string): string {
  const [inset, side] = [RIM_WIDTH / 2, 100 - RIM_WIDTH];
  return `<rect x="${inset}" y="${inset}" width="${side}" height="${side}" rx="${CORNER_RADIUS - inset}" fill="none" stroke="${ink}" stroke-opacity="0.25" stroke-width="${RIM_WIDTH}"/>`;
}

/** Stays inside the rim, or its dark plate would look like a bite on a dark theme. */
function cornerLabel(label: string): string {
  const [edge, radius] = [100 - RIM_WIDTH, CORNER_RADIUS - RIM_WIDTH];
  const width = Math.min(74, Math.max(36, Math.round(letteringWidth(label, 34)) + 14));
  const left = edge - width;
  const plate = `M${edge} 61V${edge - radius}a${radius} ${radius} 0 0 1 -${radius} ${radius}H${left}V73q0-12 12-12z`;
  return (
    `<path d="${plate}" fill="${DARK}"/>` +
    letteringIn(label, [left + 6, 67, width - 14, 24], LIGHT)
  );
}
