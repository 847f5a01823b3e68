import type { ReactNode } from "react";
import { closeLocalInterstitial, useLocalInterstitial } from "../services/local/localAds";
import { PlaceholderBanner, PlaceholderInterstitial } from "./PlaceholderAds";

// A store release puts its ad adapter's views here.

export const AdBanner = PlaceholderBanner;

/** What covers the app now, for a service that draws its full-screen ads in React. */
export function useAdOverlay(): ReactNode {
  const isShowing = useLocalInterstitial((state) => state.isShowing);
  return isShowing && <PlaceholderInterstitial onClose={closeLocalInterstitial} />;
}
