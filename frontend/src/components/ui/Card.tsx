import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { raisedOn, themedStyles } from "../../theme/theme";

interface Props extends ViewProps {
  /** A gradient strip along the top edge. */
  striped?: boolean;
}

export function Card({ striped, style, children, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      {striped && <View style={styles.strip} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: 24, overflow: "hidden", ...raisedOn(colors) },
  strip: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    height: 3,
    backgroundImage: `linear-gradient(to right, ${colors.fillStart}, ${colors.secondary})`,
  },
}));
