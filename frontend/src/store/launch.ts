import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { watchOtherTabs } from "../services/otherTabs";
import { loadAds } from "./adStore";
import {
  fetchOrJoin,
  gameIn,
  loadCachedCatalogue,
  refetchCatalogue,
  useCatalogueStore,
} from "./catalogueStore";
import { noteKnownExpansions } from "./choices";
import { loadEntries, storedTexts } from "./storage/entries";
import { checkEntitlement } from "./subscription";

const RETRY_MS = 15_000;

// Otherwise netinfo probes a third party's server. Our own fetch is the test of reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Resolves when there is something true to show. The fetch and the store check go on behind. */
export async function launch(): Promise<void> {
  void fetchOrJoin();
  const [games] = await Promise.all([loadCachedCatalogue(), loadEntries()]);
  for (const [gameId] of storedTexts("1/choices/")) {
    const game = gameIn({ games }, gameId);
    if (game) noteKnownExpansions(game);
  }
  void refreshAds();
}

/** Ads wait for the entitlement, so that they never flash up for a subscriber. */
export async function refreshAds(): Promise<void> {
  await checkEntitlement();
  await loadAds();
}

/** Follows the network, other tabs and the app's return to the foreground. Returns how to stop. */
export function watchDevice(): () => void {
  let wasConnected: boolean | null = null;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null) return;
    if (isConnected && wasConnected === false) void refetchCatalogue();
    if (!isConnected && wasConnected) useCatalogueStore.setState({ isOffline: true });
    wasConnected = isConnected;
  });

  // A server can come back with no change of network to tell of it.
  const retries = setInterval(() => {
    const { isOffline } = useCatalogueStore.getState();
    if (isOffline && AppState.currentState !== "background") void fetchOrJoin();
  }, RETRY_MS);

  const stopWatchingTabs = watchOtherTabs(loadEntries);
  const foreground = AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    // iOS reports no change of network that happened while the app was in the background.
    void NetInfo.refresh();
    void fetchOrJoin();
    void loadEntries().then(refreshAds);
  });

  return () => {
    stopWatchingNetwork();
    clearInterval(retries);
    stopWatchingTabs();
    foreground.remove();
  };
}
