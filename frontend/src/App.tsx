import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useColorScheme, useWindowDimensions } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { languageAmong } from "./i18n";
import { WordsContext, wordsIn } from "./i18n/words";
import { Navigator } from "./navigation/Navigator";
import { applyAppearance } from "./services/appearance";
import { useIsPrinting } from "./services/printing";
import { AppFrame } from "./shell/AppFrame";
import { launch, watchDevice } from "./store/launch";
import * as preferences from "./store/preferences";
import { useEntry } from "./store/storage/entries";
import { prepareFonts } from "./theme/fonts";
import { createTheme, TABLET_WIDTH, ThemeContext } from "./theme/theme";

export function App(): ReactNode {
  const isReady = useLaunch();
  const deviceScheme = useColorScheme() === "dark" ? "dark" : "light";
  const deviceLanguage = languageAmong(useLocales().map(({ languageCode }) => languageCode));
  const chosenScheme = useEntry(preferences.theme);
  const chosenLanguage = useEntry(preferences.language);
  const scheme = chosenScheme === "system" ? deviceScheme : chosenScheme;
  const language = chosenLanguage === "system" ? deviceLanguage : chosenLanguage;
  const isTablet = useWindowDimensions().width >= TABLET_WIDTH;
  const isPrinting = useIsPrinting();
  const theme = createTheme(isPrinting ? "print" : scheme, language, isTablet);
  const { t } = useTranslation(undefined, { lng: language });
  const words = wordsIn(language, t);

  useLayoutEffect(() => {
    applyAppearance({ scheme, isForced: chosenScheme !== "system", language });
  }, [scheme, chosenScheme, language]);

  return (
    <SafeAreaProvider>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      {isReady && (
        <ThemeContext value={theme}>
          <WordsContext value={words}>
            <AppFrame>
              <Navigator />
            </AppFrame>
          </WordsContext>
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
