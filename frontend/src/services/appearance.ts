import { NavigationBar } from "expo-navigation-bar";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, Platform } from "react-native";
import type { Language } from "../i18n";
import { palettes, type Scheme } from "../theme/palettes";

export interface AppAppearance {
  scheme: Scheme;
  /** The scheme is the user's choice, and not the device's. */
  isForced: boolean;
  language: Language;
}

// Otherwise the splash goes at the first view, which is empty until the saved state has loaded.
void preventAutoHideAsync();

export function hideSplash(): void {
  hide();
}

/** Matches what lies outside React to the app. */
export function applyAppearance({ scheme, isForced }: AppAppearance): void {
  void setBackgroundColorAsync(palettes[scheme].page);
  // The keyboard follows this. Android's navigation bar reads it only at launch.
  Appearance.setColorScheme(isForced ? scheme : "auto");
  if (Platform.OS === "android") NavigationBar.setStyle(scheme === "dark" ? "light" : "dark");
}
