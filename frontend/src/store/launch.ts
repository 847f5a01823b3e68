import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { loadAds } from "./adStore";
import {
  fetchOrJoin,
  loadCachedCatalogue,
  refetchCatalogue,
  useCatalogueStore,
} from "./catalogueStore";
import { loadSavedState } from "./persistence";
import { checkEntitlement } from "./subscription";

// Otherwise netinfo probes a third party's server. Our own fetch is the test of reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Resolves when there is something true to show. The fetch and the store check go on behind. */
export async function launch(): Promise<void> {
  void fetchOrJoin();
  await Promise.all([loadSavedState(), loadCachedCatalogue()]);
  void refreshAds();
}

/** Ads wait for the entitlement, so that they never flash up for a subscriber. */
export async function refreshAds(): Promise<void> {
  await checkEntitlement();
  await loadAds();
}

/** Follows the network and the app's return to the foreground. Returns how to stop. */
export function watchDevice(): () => void {
  let wasConnected: boolean | null = null;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null) return;
    if (isConnected && wasConnected === false) void refetchCatalogue();
    if (!isConnected && wasConnected) useCatalogueStore.setState({ isOffline: true });
    wasConnected = isConnected;
  });

  const foreground = AppState.addEventListener("change", (state) => {
    if (state !== "active") return;
    // iOS reports no change of network that happened while the app was in the background.
    void NetInfo.refresh();
    void refreshAds();
    if (useCatalogueStore.getState().isOffline) void fetchOrJoin();
  });

  return () => {
    stopWatchingNetwork();
    foreground.remove();
  };
}
