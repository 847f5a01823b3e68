import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../theme/theme";
import { AppText } from "./AppText";
import { Tappable } from "./Tappable";

interface Props<T> {
  label: string;
  options: readonly T[];
  labelOf: (option: T) => string;
  selected: T;
  onSelect: (option: T) => void;
}

export function Segmented<T>({ label, options, labelOf, selected, onSelect }: Props<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => (
        <Tappable
          key={index}
          role="radio"
          aria-checked={option === selected}
          onPress={() => onSelect(option)}
          style={[styles.option, option === selected && styles.selected]}
        >
          <AppText variant="strong" tone={option === selected ? "primary" : "quiet"}>
            {labelOf(option)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    borderRadius: 8,
    backgroundColor: colors.inset,
  },
  option: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 8,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.inset,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.raised },
}));
