import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ComponentProps, ReactNode } from "react";
import type { Palette } from "../../theme/palettes";
import { useTheme } from "../../theme/theme";

export const ICON_FONT = MaterialIcons.font;

export type IconName = ComponentProps<typeof MaterialIcons>["name"];

interface Props {
  name: IconName;
  tone?: keyof Palette;
  size?: number;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, tone = "text", size = 24 }: Props): ReactNode {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[tone]} />;
}
