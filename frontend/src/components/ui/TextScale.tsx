import { createContext, type ReactNode, useState } from "react";
import { PixelRatio, StyleSheet, Text } from "react-native";

const PROBE_HEIGHT = 20;

/** How much larger than designed the user has made text. */
export const TextScaleContext = createContext(1);

/** Measures a line of text, since a browser does not report its text size as a phone does. */
export function TextScale({ children }: { children: ReactNode }): ReactNode {
  const [scale, setScale] = useState(PixelRatio.getFontScale());
  return (
    <TextScaleContext value={scale}>
      {children}
      <Text
        aria-hidden
        style={styles.probe}
        onLayout={({ nativeEvent }) =>
          setScale(Math.round(nativeEvent.layout.height) / PROBE_HEIGHT)
        }
      >
        {"\u00a0"}
      </Text>
    </TextScaleContext>
  );
}

const styles = StyleSheet.create({
  probe: {
    position: "absolute",
    top: 0,
    opacity: 0,
    pointerEvents: "none",
    fontSize: 14,
    lineHeight: PROBE_HEIGHT,
  },
});
