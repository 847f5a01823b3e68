import { encodeNames } from "@randomizer/engine";
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from "@react-navigation/native";
import { createURL, getInitialURL } from "expo-linking";
import { Platform } from "react-native";
import { publicUrl } from "../api/addresses";
import { findLink } from "../utils/findLink";
import type { Link, Routes } from "./routes";

const isWeb = Platform.OS === "web";
const WALK = "/lay-out";
const HOME = { name: "Home" };

export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL("/"), publicUrl() ?? []].flat(),
  config: {
    initialRouteName: "Home",
    screens: {
      Home: { path: "", alias: ["game", "games", "home", "index.html"] },
      GameSetup: "game/:gameId",
      Exclusions: "game/:gameId/exclusions",
      Walk: `game/:gameId${WALK}`,
      SharedSetup: "s/:token",
      Settings: "settings",
      Paywall: "subscribe",
      NotFound: "not-found",
    },
  },
  // The default gives up after 150 ms, which would lose a link on a slow cold start.
  ...(!isWeb && { getInitialURL }),
  // The development client opens the app with an address of its own.
  filter: (url) => !url.includes("expo-development-client"),

  getStateFromPath(path, config) {
    // A share link may arrive with anything after its token, valid in a URL or not.
    const params = findLink(isWeb ? path + location.hash : path);
    if (params) {
      const walk = path.endsWith(WALK) ? [{ name: "SharedWalk", params }] : [];
      return { routes: [HOME, { name: "SharedSetup", params }, ...walk] };
    }
    // No address of the app has a capital, an escape or a query that matters.
    const plain = path.toLowerCase().replace(/[?#].*/s, "");
    const state = plain.includes("%") ? undefined : getStateFromPath(plain, config);
    const last = state?.routes.at(-1);
    if (last?.name !== "Walk") return state ?? { routes: [HOME, { name: "NotFound" }] };
    return { routes: [HOME, { name: "GameSetup", params: last.params }, last] };
  },

  // The default would put a link's names in the query, which a reload sends to the server.
  getPathFromState(state, config) {
    const route = findFocusedRoute(state);
    const { token, names = [] } = (route?.params ?? {}) as Partial<Link>;
    if (token === undefined) return getPathFromState(state, config);
    const path = `/s/${token}${route?.name === "SharedWalk" ? WALK : ""}`;
    // React Navigation appends the fragment itself to an address that stays the same.
    const isKept = isWeb && location.hash !== "" && location.pathname === path;
    return isKept ? path : path + encodeNames(names);
  },
};
