import { type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import { TOUCH_SIZE } from "../../theme/theme";
import { BareButton, type BareButtonProps } from "./BareButton";
import { isStrayTap } from "./strayTaps";

export interface TappableProps extends BareButtonProps {
  onPress: () => void;
  /** Says which control this is, where one view may stand for another from tap to tap. */
  controlId?: string;
}

/** The base of every control: large enough for a thumb, and deaf to a stray second tap. */
export function Tappable({ style, controlId, onPress, ...props }: TappableProps): ReactNode {
  const ownId = useId();
  return (
    <BareButton
      {...props}
      onPress={(event) => isStrayTap(controlId ?? ownId, event) || onPress()}
      style={[styles.target, style, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  disabled: { opacity: 0.4 },
});
