import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { themedStyles, useTheme } from "../../theme/theme";
import { AppText } from "./AppText";
import { Tappable, type TappableProps } from "./Tappable";

export interface PillProps extends TappableProps {
  label: string;
  /** The one action that a screen or dialog is for. */
  main?: boolean;
  busy?: boolean;
}

export function Pill({ label, main, busy, style, ...props }: PillProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = main ? "onFill" : "text";
  return (
    <Tappable
      aria-busy={busy}
      {...props}
      feedback="shrink"
      style={[styles.pill, main ? styles.main : styles.outlined, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      <AppText variant="button" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingVertical: 12,
    paddingHorizontal: 20,
    borderRadius: 999,
  },
  main: {
    backgroundColor: colors.fillEnd,
    backgroundImage: `linear-gradient(to right, ${colors.fillStart}, ${colors.fillEnd})`,
  },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  label: { flexShrink: 1, textAlign: "center" },
}));
