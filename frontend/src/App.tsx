import { useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useLayoutEffect, useMemo, useState } from "react";
import { useColorScheme } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { i18n, languageAmong } from "./i18n";
import { LanguageContext } from "./i18n/catalogueWords";
import { Navigator } from "./navigation/Navigator";
import { AppFrame } from "./screens/parts/AppFrame";
import { applyAppearance } from "./services/appearance";
import { launch, watchDevice } from "./store/launch";
import { useUserStore } from "./store/userStore";
import { prepareFonts } from "./theme/fonts";
import { createTheme, ThemeContext } from "./theme/theme";

export function App(): ReactNode {
  const isReady = useLaunch();
  const deviceScheme = useColorScheme() === "dark" ? "dark" : "light";
  const deviceLanguage = languageAmong(useLocales().map(({ languageCode }) => languageCode));
  const scheme = useUserStore(({ theme }) => (theme === "system" ? deviceScheme : theme));
  const language = useUserStore((state) =>
    state.language === "system" ? deviceLanguage : state.language
  );
  const theme = useMemo(() => createTheme(scheme, language), [scheme, language]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    applyAppearance(scheme, language);
  }, [scheme, language]);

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
