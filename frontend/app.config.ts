import type { ExpoConfig } from "expo/config";

const APP_ID = "app.setuprandomizer";
const NIGHT = "#0e0e13";

const config: ExpoConfig = {
  name: "Setup Randomizer",
  slug: "board-game-setup-randomizer",
  version: "3.0.0",
  scheme: "setuprandomizer",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: NIGHT },
    // Expo's template and libraries ask for these; the app needs only the network.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  experiments: { reactCompiler: true },
  plugins: [
    // Neither language is right-to-left, and mirroring would part the map from its buttons.
    ["expo-localization", { supportedLocales: ["en", "ko"], supportsRTL: false }],
    // With contrast enforced, Android ignores the style that the app sets for its theme.
    ["expo-navigation-bar", { enforceContrast: false }],
    [
      "expo-splash-screen",
      { image: "./assets/adaptive-icon.png", imageWidth: 200, backgroundColor: NIGHT },
    ],
  ],
  extra: {
    apiUrl: process.env.API_URL,
    publicUrl: process.env.PUBLIC_URL,
    termsUrl: process.env.TERMS_URL,
    privacyUrl: process.env.PRIVACY_URL,
    manageSubscriptionUrl: process.env.MANAGE_SUBSCRIPTION_URL,
    devServerPort: process.env.PORT || "3000",
  },
};

export default config;
