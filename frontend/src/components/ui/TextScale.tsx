import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

/** How much larger than designed the user has made text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** Only a browser's text size has to be measured. */
export function TextScaleProbe(): ReactNode {
  return null;
}
