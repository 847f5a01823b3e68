import { findToken } from "@randomizer/engine";
import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { createURL, getInitialURL } from "expo-linking";
import { Platform } from "react-native";
import { publicUrl } from "../api/addresses";
import type { Routes } from "./routes";

const NOT_FOUND = { routes: [{ name: "Home" }, { name: "NotFound" }] };

export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL("/"), publicUrl() ?? []].flat(),
  config: {
    initialRouteName: "Home",
    screens: {
      Home: { path: "", alias: ["game", "games", "home", "index.html"] },
      GameSetup: "game/:gameId",
      Exclusions: "game/:gameId/exclusions",
      SharedSetup: "s/:token",
      Settings: "settings",
      Paywall: "subscribe",
      NotFound: "not-found",
    },
  },
  // The default gives up after 150 ms, which would lose a link on a slow cold start.
  ...(Platform.OS !== "web" && { getInitialURL }),
  // The development client opens the app with an address of its own.
  filter: (url) => !url.includes("expo-development-client"),
  getStateFromPath(path, config) {
    // A share link may arrive with anything after its token, valid in a URL or not.
    const token = findToken(path);
    if (token !== undefined)
      return { routes: [{ name: "Home" }, { name: "SharedSetup", params: { token } }] };
    // No address of the app has a capital, an escape or a query that matters.
    const plain = path.toLowerCase().replace(/[?#].*/s, "");
    return (!plain.includes("%") && getStateFromPath(plain, config)) || NOT_FOUND;
  },
};
