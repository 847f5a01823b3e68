import type { ReactNode, Ref } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewInstance,
  type ViewStyle,
} from "react-native";

type State = "busy" | "checked" | "current" | "expanded" | "hidden";

export interface BareButtonProps extends Partial<Record<`aria-${State}`, boolean>> {
  role?: "button" | "checkbox" | "link" | "radio" | "switch";
  "aria-label"?: string;
  tabIndex?: -1;
  testID?: string;
  disabled?: boolean;
  /** How it shows that it is pressed. */
  feedback?: "fade" | "shrink" | "none";
  style?: StyleProp<ViewStyle>;
  onPress: (event: GestureResponderEvent) => void;
  ref?: Ref<ViewInstance>;
  children?: ReactNode;
}

export function BareButton({
  role = "button",
  feedback = "fade",
  style,
  ...props
}: BareButtonProps): ReactNode {
  return (
    <Pressable
      role={role}
      {...props}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { opacity: 0.6 },
  shrink: { transform: [{ scale: 0.96 }] },
  none: {},
});
