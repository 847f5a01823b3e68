import { create } from "zustand";
import type { AdService } from "../ads";
import { readPretendStore } from "./pretendStore";

export const useLocalInterstitial = create(() => ({ isLoaded: false, isShowing: false }));

export const localAds: AdService = {
  showBanner: reachAdNetwork,

  async loadInterstitial() {
    useLocalInterstitial.setState({ isLoaded: false });
    await reachAdNetwork();
    useLocalInterstitial.setState({ isLoaded: true });
  },

  async showInterstitial() {
    if (useLocalInterstitial.getState().isLoaded) {
      useLocalInterstitial.setState({ isLoaded: false, isShowing: true });
    }
  },
};

export function closeLocalInterstitial(): void {
  useLocalInterstitial.setState({ isShowing: false });
}

async function reachAdNetwork(): Promise<void> {
  if ((await readPretendStore()).failsAds) throw new Error("Ads are switched to fail");
}
