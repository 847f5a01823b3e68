import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import opentype from "opentype.js";
import type { Box } from "./kit";

const FONT_FILE = "@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf";
const CAP_HEIGHT = 0.7;

const font = opentype.parse(
  new Uint8Array(readFileSync(createRequire(import.meta.url).resolve(FONT_FILE))).buffer
);

export function letteringWidth(text: string, size: number): number {
  return font.getAdvanceWidth(text, size);
}

/** Text as outlines, centred on a point, so that it needs no font on the phone. */
export function letteringMarkup(
  text: string,
  x: number,
  y: number,
  size: number,
  color: string
): string {
  const left = x - letteringWidth(text, size) / 2;
  const outline = font.getPath(text, left, y + (size * CAP_HEIGHT) / 2, size);
  return `<path fill="${color}" d="${outline.toPathData(1)}"/>`;
}

/** Text as tall as the box, or smaller where it would be too wide. */
export function letteringIn(text: string, [left, top, width, height]: Box, color: string): string {
  const size = Math.min(height / CAP_HEIGHT, width / letteringWidth(text, 1));
  return letteringMarkup(text, left + width / 2, top + height / 2, size, color);
}
