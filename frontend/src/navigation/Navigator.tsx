import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ErrorBoundary } from "../components/ErrorBoundary";
import { ExclusionsScreen } from "../screens/ExclusionsScreen";
import { GameSetupScreen } from "../screens/GameSetupScreen";
import { HomeScreen } from "../screens/HomeScreen";
import { PaywallScreen } from "../screens/PaywallScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { SharedSetupScreen } from "../screens/SharedSetupScreen";
import { useTheme } from "../theme/theme";
import { linking } from "./linking";
import type { Routes } from "./routes";

const Stack = createNativeStackNavigator<Routes>();

export function Navigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigationContainerRef<Routes>();
  const goHome = (): void => navigation.reset({ routes: [{ name: "Home" }] });

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }}
      documentTitle={{ formatter: () => t("app.name") }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (
          <ErrorBoundary onRecover={goHome}>{children}</ErrorBoundary>
        )}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="GameSetup" component={GameSetupScreen} />
        <Stack.Screen name="Exclusions" component={ExclusionsScreen} />
        <Stack.Screen name="SharedSetup" component={SharedSetupScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
