import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputInstance, type TextInputProps } from "react-native";
import { themedStyles, useTheme } from "../../theme/theme";

export function Field({
  label,
  style,
  ...props
}: TextInputProps & { label: string; ref?: Ref<TextInputInstance> }): ReactNode {
  const { colors, type } = useTheme();
  const styles = useStyles();
  const { fontFamily, fontSize } = type.body;
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.quiet}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      style={[styles.field, { fontFamily, fontSize }, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  field: {
    minHeight: 48,
    paddingVertical: 8,
    paddingHorizontal: 20,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
    color: colors.text,
  },
}));
