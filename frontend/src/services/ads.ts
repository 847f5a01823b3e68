import type { ComponentType } from "react";

export interface AdService {
  /** Resolves with the view to put in the banner slot, and rejects if no ad loads. */
  showBanner(): Promise<ComponentType>;
  loadInterstitial(): Promise<void>;
  /** Does nothing unless an interstitial has loaded. */
  showInterstitial(): Promise<void>;
  /** Mounted once, for a service that draws its full-screen ads in React. */
  Overlay?: ComponentType;
}
