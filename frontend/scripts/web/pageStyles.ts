import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { palettes, type Scheme } from "../../src/theme/palettes";
import { GENERATED } from "./assets";
import { iconStyles } from "./iconStyles";
import { typefaceStyles } from "./typefaceStyles";

export const STYLESHEET_URL = `${GENERATED}/page.css`;

const PUBLIC = "public";
const FRAME_COLORS = ["page", "panel", "text", "quiet", "primary", "glow"] as const;

/** Makes the fonts and stylesheet of public/index.html, for an export or Expo's own server. */
export async function writePageStyles(): Promise<void> {
  rmSync(join(PUBLIC, GENERATED), { recursive: true, force: true });
  mkdirSync(join(PUBLIC, GENERATED));
  const rules = [
    `:root { ${colorsOf("light")} }`,
    `:root[data-theme="dark"] { ${colorsOf("dark")} }`,
    `@media (prefers-color-scheme: dark) { :root:not([data-theme="light"]) { ${colorsOf("dark")} } }`,
    ...(await typefaceStyles(PUBLIC)),
    ...(await iconStyles()),
  ];
  writeFileSync(join(PUBLIC, STYLESHEET_URL), rules.join("\n"));
}

function colorsOf(scheme: Scheme): string {
  return FRAME_COLORS.map((name) => `--${name}: ${palettes[scheme][name]};`).join(" ");
}
