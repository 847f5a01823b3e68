import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Tappable, type TappableProps } from "./Tappable";

export function TextButton({
  label,
  style,
  ...props
}: TappableProps & { label: string }): ReactNode {
  return (
    <Tappable {...props} style={[styles.button, style]}>
      <AppText variant="strong" tone="primary">
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 8,
  },
});
