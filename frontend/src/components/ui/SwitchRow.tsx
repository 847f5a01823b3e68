import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../theme/theme";
import { Icon } from "./Icon";
import { LabeledRow } from "./LabeledRow";

interface Props {
  label: string;
  hint?: string;
  isOn: boolean;
  /** It has no effect for now, whichever way it is set. */
  isIdle?: boolean;
  onToggle: () => void;
}

export function SwitchRow({ isOn, isIdle, onToggle, ...words }: Props): ReactNode {
  const styles = useStyles();
  return (
    <LabeledRow {...words} role="switch" aria-checked={isOn} onPress={onToggle}>
      <View style={[styles.track, isOn && styles.trackOn, isIdle && styles.idle]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]}>
          {isOn && <Icon name="check" tone="primary" size={16} />}
        </View>
      </View>
    </LabeledRow>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 50,
    flexDirection: "row",
    padding: 2,
    borderRadius: 15,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  trackOn: {
    justifyContent: "flex-end",
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 11,
    backgroundColor: colors.outline,
  },
  idle: { opacity: 0.35 },
  thumbOn: { backgroundColor: colors.raised },
}));
