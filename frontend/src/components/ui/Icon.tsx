import type { ReactNode } from "react";
import type { Palette } from "../../theme/palettes";
import { useTheme } from "../../theme/theme";
import { IconGlyph } from "./IconGlyph";
import type { IconName } from "./iconNames";

export type { IconName };

interface Props {
  name: IconName;
  tone?: keyof Palette;
  size?: number;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, tone = "text", size = 24 }: Props): ReactNode {
  const { colors } = useTheme();
  return <IconGlyph name={name} size={size} color={colors[tone]} />;
}
