import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

const ICON_GRID = 512;

const { icons } = JSON.parse(
  readFileSync(
    createRequire(import.meta.url).resolve("@iconify-json/game-icons/icons.json"),
    "utf8"
  )
) as { icons: Record<string, { body: string }> };

export function isIconName(name: string): boolean {
  return Object.hasOwn(icons, name);
}

/** An icon of `size`, centred on a point. */
export function iconMarkup(
  name: string,
  x: number,
  y: number,
  size: number,
  color: string
): string {
  // Not every phone's SVG decoder resolves currentColor.
  const body = icons[name]?.body.replaceAll("currentColor", color) ?? "";
  return `<g transform="translate(${x - size / 2} ${y - size / 2}) scale(${size / ICON_GRID})">${body}</g>`;
}
