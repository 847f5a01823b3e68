import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { create } from "zustand";

const PROBE_HEIGHT = 20;

const useScale = create(() => 1);

export function useTextScale(): number {
  return useScale();
}

/** Measures a line of text, since a browser does not report its text size as a phone does. */
export function TextScaleProbe(): ReactNode {
  return (
    <Text
      aria-hidden
      style={styles.probe}
      onLayout={({ nativeEvent }) =>
        useScale.setState(Math.round(nativeEvent.layout.height) / PROBE_HEIGHT || 1)
      }
    >
      {"\u00a0"}
    </Text>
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
