import { setBackgroundColorAsync } from "expo-system-ui";
import { Platform } from "react-native";
import type { Language } from "../i18n";
import { palettes, type Scheme } from "../theme/palettes";

/** Matches what lies outside React (the window, and the page's language) to the app. */
export function applyAppearance(scheme: Scheme, language: Language): void {
  void setBackgroundColorAsync(palettes[scheme].page);
  if (Platform.OS !== "web") return;
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = scheme;
}
