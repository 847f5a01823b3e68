import Constants from "expo-constants";
import { Platform } from "react-native";

const LOOPBACK = /^https?:\/\/(?:localhost|127\.|\[::1\])/;

const STORE_LINKS = ["termsUrl", "privacyUrl", "manageSubscriptionUrl"] as const;
type StoreLink = (typeof STORE_LINKS)[number];

function setting(name: "apiUrl" | "publicUrl" | "devServerPort" | StoreLink): string | undefined {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  return (typeof value === "string" && value.trim().replace(/\/+$/, "")) || undefined;
}

/** Where the web app is published, if it is. */
export function publicUrl(): string | undefined {
  return setting("publicUrl");
}

export function storeLinks(): { name: StoreLink; url: string }[] {
  return STORE_LINKS.flatMap((name) => {
    const url = setting(name);
    return url ? { name, url } : [];
  });
}

/** The catalogue server. Undefined in a phone's release build that names no reachable one. */
export function apiUrl(): string | undefined {
  const configured = setting("apiUrl") ?? (__DEV__ ? developmentUrl() : undefined);
  if (Platform.OS === "web") return configured ?? window.location.origin;
  return configured && (__DEV__ || !LOOPBACK.test(configured)) ? configured : undefined;
}

/** In development the server runs on the machine that serves the JavaScript. */
function developmentUrl(): string | undefined {
  const host = Platform.OS === "web" ? window.location.host : Constants.expoConfig?.hostUri;
  return host && `http://${host.replace(/:\d+$/, "")}:${setting("devServerPort")}`;
}

/** The catalogue gives artwork as paths on its own server. */
export function artUrl(path: string): string {
  return path.startsWith("/") ? `${apiUrl() ?? ""}${path}` : path;
}
