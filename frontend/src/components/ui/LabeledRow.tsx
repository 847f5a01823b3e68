import type { ReactNode } from "react";
import { View } from "react-native";
import { GUTTER, themedStyles } from "../../theme/theme";
import { AppText } from "./AppText";
import { Tappable, type TappableProps } from "./Tappable";

interface Props extends Omit<TappableProps, "children" | "onPress"> {
  label: string;
  hint?: string;
  leading?: ReactNode;
  /** Crosses the label out. */
  isStruck?: boolean;
  /** What stands at the end of the row. */
  children?: ReactNode;
  onPress?: () => void;
}

/** A labelled line in a card or list. With `onPress`, the whole line is the control. */
export function LabeledRow({
  label,
  hint,
  leading,
  isStruck,
  children,
  onPress,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <AppText tone={isStruck ? "quiet" : "text"} style={isStruck && styles.struck}>
          {label}
        </AppText>
        {Boolean(hint) && (
          <AppText variant="detail" tone="quiet">
            {hint}
          </AppText>
        )}
      </View>
      {children}
    </>
  );
  return onPress ? (
    <Tappable {...props} onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
    // The last row's line falls outside its card.
    marginBottom: -1,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  struck: { textDecorationLine: "line-through" },
  words: { flex: 1, paddingVertical: 2 },
}));
