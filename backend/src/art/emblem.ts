import { iconMarkup } from "./icons";
import { letteringMarkup, letteringWidth } from "./lettering";
import type { Emblem } from "./schema";
import { backdrop, svgDocument } from "./svg";

const DARK = "#14141a";
const LIGHT = "#ffffff";

/** Keeps a black emblem from vanishing on a dark theme. */
const RIM = `<rect width="100" height="100" rx="23" fill="none" stroke="${LIGHT}" stroke-opacity="0.2" stroke-width="5"/>`;

export function drawEmblem({ color = "#435267", icon, badge, label }: Emblem): string {
  const ink = isBright(color) ? DARK : LIGHT;
  const parts = [backdrop(color), RIM];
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

function cornerLabel(label: string): string {
  const size = 34;
  const width = Math.max(38, letteringWidth(label, size) + 14);
  return (
    `<rect x="${100 - width}" y="62" width="${width + 12}" height="50" rx="12" fill="${DARK}"/>` +
    letteringMarkup(label, 99 - width / 2, 80, size, LIGHT)
  );
}

function isBright(color: string): boolean {
  const channel = (index: number): number =>
    parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16);
  return 0.299 * channel(0) + 0.587 * channel(1) + 0.114 * channel(2) > 140;
}
