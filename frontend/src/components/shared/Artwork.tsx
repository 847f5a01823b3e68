import { Image } from "expo-image";
import { memo, type ReactNode, useState } from "react";
import { View } from "react-native";
import { artUrl } from "../../api/addresses";
import { themedStyles } from "../../theme/theme";
import { Icon } from "./Icon";

interface Props {
  path?: string;
  size?: "small" | "medium" | "large";
}

/** A cover or emblem. Its name always stands beside it, so it has no label of its own. */
export const Artwork = memo(function Artwork({ path, size = "medium" }: Props): ReactNode {
  const styles = useStyles();
  const [failedPath, setFailedPath] = useState<string>();
  if (!path || path === failedPath) {
    return (
      <View style={[styles.blank, styles[size]]}>
        <Icon name="casino" tone="outline" size={20} />
      </View>
    );
  }
  return (
    <Image
      source={artUrl(path)}
      alt=""
      accessibilityLabel=""
      style={styles[size]}
      onError={() => setFailedPath(path)}
    />
  );
});

const useStyles = themedStyles((colors) => ({
  small: { width: 28, height: 28, borderRadius: 7, backgroundColor: colors.inset },
  medium: { width: 44, height: 44, borderRadius: 10, backgroundColor: colors.inset },
  large: { width: 60, height: 60, borderRadius: 16, backgroundColor: colors.inset },
  blank: { alignItems: "center", justifyContent: "center" },
}));
