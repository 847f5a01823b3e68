import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useWords } from "../i18n/words";
import { ErrorBoundary } from "../components/ui/ErrorBoundary";
import { ExclusionsScreen } from "../screens/exclusions/ExclusionsScreen";
import { GameSetupScreen } from "../screens/game-setup/GameSetupScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { NotFoundScreen } from "../screens/not-found/NotFoundScreen";
import { PaywallScreen } from "../screens/paywall/PaywallScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { SharedSetupScreen } from "../screens/shared-setup/SharedSetupScreen";
import { SharedWalkScreen, WalkScreen } from "../screens/walk/WalkScreen";
import { hideSplash } from "../services/appearance";
import { OverlayHost } from "../shell/OverlayHost";
import { useTheme } from "../theme/theme";
import { linking } from "./linking";
import type { Routes } from "./routes";

const Stack = createNativeStackNavigator<Routes>();

/** A browser would otherwise discard the layout of the screen beneath, and redo it on Back. */
const PRESENTATION = Platform.OS === "web" ? "transparentModal" : "card";

export function Navigator(): ReactNode {
  const { t } = useWords();
  const { colors } = useTheme();
  const navigation = useNavigationContainerRef<Routes>();
  const goHome = (): void => navigation.reset({ routes: [{ name: "Home" }] });

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      onReady={hideSplash}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
      documentTitle={{ formatter: () => t("app.name") }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, presentation: PRESENTATION }}
        screenLayout={({ children }) => (
          <ErrorBoundary onRecover={goHome}>
            <OverlayHost>{children}</OverlayHost>
          </ErrorBoundary>
        )}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="GameSetup" component={GameSetupScreen} />
        <Stack.Screen name="Exclusions" component={ExclusionsScreen} />
        <Stack.Screen name="SharedSetup" component={SharedSetupScreen} />
        <Stack.Screen name="Walk" component={WalkScreen} />
        <Stack.Screen name="SharedWalk" component={SharedWalkScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
