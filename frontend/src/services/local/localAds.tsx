import type { ReactNode } from "react";
import { create } from "zustand";
import { PlaceholderBanner, PlaceholderInterstitial } from "../../components/PlaceholderAds";
import type { AdService } from "../ads";
import { readPretendStore } from "./pretendStore";

const useInterstitial = create(() => ({ isLoaded: false, isShowing: false }));

export const localAds: AdService = {
  async showBanner() {
    await reachAdNetwork();
    return PlaceholderBanner;
  },

  async loadInterstitial() {
    useInterstitial.setState({ isLoaded: false });
    await reachAdNetwork();
    useInterstitial.setState({ isLoaded: true });
  },

  async showInterstitial() {
    if (useInterstitial.getState().isLoaded)
      useInterstitial.setState({ isLoaded: false, isShowing: true });
  },

  Overlay,
};

function Overlay(): ReactNode {
  const isShowing = useInterstitial((state) => state.isShowing);
  return (
    isShowing && (
      <PlaceholderInterstitial onClose={() => useInterstitial.setState({ isShowing: false })} />
    )
  );
}

async function reachAdNetwork(): Promise<void> {
  if ((await readPretendStore()).failsAds) throw new Error("Ads are switched to fail");
}
