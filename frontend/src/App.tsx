import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useLayoutEffect, useState } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { i18n, languageAmong } from "./i18n";
import { LanguageContext } from "./i18n/words";
import { AppFrame } from "./shell/AppFrame";
import { Navigator } from "./navigation/Navigator";
import { applyAppearance } from "./services/appearance";
import { launch, watchDevice } from "./store/launch";
import * as preferences from "./store/preferences";
import { useEntry } from "./store/storage/entries";
import { prepareFonts } from "./theme/fonts";
import { createTheme, TABLET_WIDTH, ThemeContext } from "./theme/theme";

export function App(): ReactNode {
  const isReady = useLaunch();
  const deviceScheme = useColorScheme() === "dark" ? "dark" : "light";
  const deviceLanguage = languageAmong(useLocales().map(({ languageCode }) => languageCode));
  const [chosenScheme, chosenLanguage] = [
    useEntry(preferences.theme),
    useEntry(preferences.language),
  ];
  const scheme = chosenScheme === "system" ? deviceScheme : chosenScheme;
  const language = chosenLanguage === "system" ? deviceLanguage : chosenLanguage;
  const isTablet = useWindowDimensions().width >= TABLET_WIDTH;
  const theme = createTheme(scheme, language, isTablet);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    applyAppearance(scheme, chosenScheme !== "system", language);
  }, [scheme, chosenScheme, language]);

  return (
    <SafeAreaProvider>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {isReady && (
        <ThemeContext value={theme}>
          <LanguageContext value={language}>
            <AppFrame>
              <Navigator />
            </AppFrame>
          </LanguageContext>
        </ThemeContext>
      )}
    </SafeAreaProvider>
  );
}

/** Nothing renders, and so no link is handled, until the saved state has loaded. */
function useLaunch(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    // A font that fails to load leaves the system's, which is no reason to stay shut.
    void Promise.allSettled([launch(), prepareFonts()]).then(() => setIsReady(true));
    return watchDevice();
  }, []);
  return isReady;
}
