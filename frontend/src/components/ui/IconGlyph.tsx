import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";
import type { IconName } from "./iconNames";

export interface IconGlyphProps {
  name: IconName;
  size: number;
  color: string;
}

export function IconGlyph(props: IconGlyphProps): ReactNode {
  return <MaterialIcons aria-hidden {...props} />;
}
