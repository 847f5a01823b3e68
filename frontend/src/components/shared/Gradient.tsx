import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { Palette } from "../../theme/palettes";
import { useTheme } from "../../theme/theme";

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

interface Props {
  to: keyof Palette;
  style: StyleProp<ViewStyle>;
}

/** From the bright fill on the left to another colour on the right. */
export function Gradient({ to, style }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.fillStart, colors[to]]}
      start={LEFT}
      end={RIGHT}
      style={style}
    />
  );
}
