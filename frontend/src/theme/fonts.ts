import { Manrope_400Regular } from "@expo-google-fonts/manrope/400Regular";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import { SpaceGrotesk_700Bold } from "@expo-google-fonts/space-grotesk/700Bold";
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { type FontSource, loadAsync } from "expo-font";
import type { FontStyle, Typeface } from "./typefaces";

const FILES: Record<Typeface, FontSource> = {
  Manrope_400Regular,
  Manrope_700Bold,
  SpaceGrotesk_700Bold,
};

/** Resolves when text can be shown. A phone does not redraw text for a font that comes later. */
export function prepareFonts(): Promise<void> {
  return loadAsync({ ...FILES, ...MaterialIcons.font });
}

export function fontStyleOf(typeface: Typeface): FontStyle {
  return { fontFamily: typeface };
}
