import type { ReactNode } from "react";
import type { Palette } from "../../theme/palettes";
import { themedStyles } from "../../theme/theme";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  tone?: keyof Palette;
  outlined?: boolean;
}

export function IconButton({ icon, label, tone, outlined, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      {...props}
      style={[styles.button, outlined && styles.outlined, style]}
    >
      <Icon name={icon} tone={tone} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { alignItems: "center", justifyContent: "center" },
  outlined: {
    width: 48,
    height: 48,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
