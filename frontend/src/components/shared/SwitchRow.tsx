import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../theme/theme";
import { Icon } from "./Icon";
import { Row } from "./Row";

interface Props {
  label: string;
  hint?: string;
  isOn: boolean;
  onToggle: () => void;
}

export function SwitchRow({ isOn, onToggle, ...words }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row {...words} role="switch" aria-checked={isOn} onPress={onToggle}>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]}>
          {isOn && <Icon name="check" tone="primary" size={16} />}
        </View>
      </View>
    </Row>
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
  thumbOn: { backgroundColor: colors.raised },
}));
