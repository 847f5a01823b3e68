import type { ReactNode } from "react";
import type { IconGlyphProps } from "./IconGlyph";

/** The page's stylesheet draws the glyph. See scripts/web/iconStyles.ts. */
export function IconGlyph({ name, size, color }: IconGlyphProps): ReactNode {
  return <span aria-hidden data-icon={name} style={{ fontSize: size, color }} />;
}
