import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useTheme } from "../../theme/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";

interface Props extends TappableProps {
  label: string;
  icon?: IconName;
  busy?: boolean;
  /** For what few hosts need. */
  isQuiet?: boolean;
}

export function TextButton({ label, icon, busy, isQuiet, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const tone = isQuiet ? "quiet" : "primary";
  return (
    <Tappable aria-busy={busy} {...props} style={[styles.button, style]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 8,
  },
  label: { flexShrink: 1 },
});
