import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, Platform } from "react-native";
import type { Language } from "../i18n";
import { palettes, type Scheme } from "../theme/palettes";

/** Matches what lies outside React to the app. `isForced` where the scheme is not the device's. */
export function applyAppearance(scheme: Scheme, isForced: boolean, language: Language): void {
  void setBackgroundColorAsync(palettes[scheme].page);
  if (Platform.OS === "web") {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = scheme;
  } else {
    // The status bar, keyboard and navigation bar all follow this.
    Appearance.setColorScheme(isForced ? scheme : "auto");
  }
}
