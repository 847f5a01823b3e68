import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";

interface Props extends TappableProps {
  label: string;
  icon?: IconName;
}

export function TextButton({ label, icon, style, ...props }: Props): ReactNode {
  return (
    <Tappable {...props} style={[styles.button, style]}>
      {icon && <Icon name={icon} tone="primary" size={18} />}
      <AppText variant="label" tone="primary" style={styles.label}>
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
    gap: 3,
    paddingHorizontal: 8,
  },
  label: { flexShrink: 1 },
});
