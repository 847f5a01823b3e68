import { type ReactNode, type Ref, useId } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewInstance,
  type ViewStyle,
} from "react-native";
import { TOUCH_SIZE } from "../../theme/theme";
import { isStrayTap } from "./strayTaps";

export interface TappableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: ViewStyle;
  /** Says which control this is, where one view may stand for another from tap to tap. */
  controlId?: string;
  ref?: Ref<ViewInstance>;
}

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Tappable({
  role = "button",
  style,
  pressedStyle,
  controlId,
  onPress,
  ...props
}: TappableProps): ReactNode {
  const ownId = useId();
  return (
    <Pressable
      role={role}
      onPress={(event) => isStrayTap(controlId ?? ownId, event) || onPress()}
      {...(Platform.OS === "web" && role !== "button" && pressOnSpace(onPress))}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (pressedStyle ?? styles.pressed),
        props.disabled && styles.disabled,
      ]}
    />
  );
}

/** react-native-web lets Space press only buttons, though checks and switches need it too. */
function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== " ") return;
      event.preventDefault();
      onPress();
    },
  };
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
