import { Image } from "expo-image";
import { memo, type ReactNode, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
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
  // Pictures cost more to mount than everything around them, so words get the first frame.
  const isDue = useDeferredValue(path, "") === path;

  return (
    <View style={[styles.frame, styles[size]]}>
      {!path || path === failedPath ? (
        <Icon name="casino" tone="outline" size={20} />
      ) : (
        isDue && (
          <Image
            key={path}
            source={artUrl(path)}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
            onError={() => setFailedPath(path)}
          />
        )
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.inset,
  },
  small: { width: 28, height: 28, borderRadius: 7 },
  medium: { width: 44, height: 44, borderRadius: 10 },
  large: { width: 60, height: 60, borderRadius: 16 },
}));
