import type { ReactNode } from "react";
import { PlaceholderBanner, PlaceholderInterstitial } from "./PlaceholderAds";
import { closeLocalInterstitial, useLocalInterstitial } from "../services/local/localAds";

// A store release puts its ad adapter's views here.

export const AdBanner = PlaceholderBanner;

/** Mounted once, for a service that draws its full-screen ads in React. */
export function AdOverlay(): ReactNode {
  const isShowing = useLocalInterstitial((state) => state.isShowing);
  return isShowing && <PlaceholderInterstitial onClose={closeLocalInterstitial} />;
}
