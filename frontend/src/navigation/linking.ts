import { findToken } from "@randomizer/engine";
import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { createURL, getInitialURL } from "expo-linking";
import { Platform } from "react-native";
import { publicUrl } from "../api/addresses";
import type { Routes } from "./routes";

export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL("/"), publicUrl() ?? []].flat(),
  config: {
    initialRouteName: "Home",
    screens: {
      Home: "",
      GameSetup: "game/:gameId",
      Exclusions: "game/:gameId/exclusions",
      SharedSetup: "s/:token",
      Settings: "settings",
      Paywall: "subscribe",
    },
  },
  // The default gives up after 150 ms, which would lose a link on a slow cold start.
  ...(Platform.OS !== "web" && { getInitialURL }),
  getStateFromPath(path, config) {
    // A share link may arrive with anything after its token, valid in a URL or not.
    const token = findToken(path);
    if (token === undefined) return getStateFromPath(path, config);
    return { routes: [{ name: "Home" }, { name: "SharedSetup", params: { token } }] };
  },
};
