import type { ComponentType } from "react";
import { create } from "zustand";
import { ads } from "../services";
import { whenSaved } from "./persistence";
import { useUserStore } from "./userStore";

const DRAWS_PER_INTERSTITIAL = 5;

export const useAdStore = create<{ Banner?: ComponentType }>(() => ({}));

/** An ad that fails to load shows nothing, and troubles nobody. */
function ignoreFailure(): undefined {
  return undefined;
}

export async function loadAds(): Promise<void> {
  if (useUserStore.getState().entitlement.adFree) return;
  ads.loadInterstitial().catch(ignoreFailure);
  useAdStore.setState({ Banner: await ads.showBanner().catch(ignoreFailure) });
}

/** Counts a successful Randomize, and follows every fifth with an interstitial. */
export async function countDraw(): Promise<void> {
  const { entitlement, randomizeCount } = useUserStore.getState();
  if (entitlement.adFree) return;
  const isDue = randomizeCount + 1 >= DRAWS_PER_INTERSTITIAL;
  useUserStore.setState({ randomizeCount: isDue ? 0 : randomizeCount + 1 });
  if (!isDue) return;
  await whenSaved();
  await ads.showInterstitial().catch(ignoreFailure);
  await loadAds();
}

export const AdOverlay: ComponentType | undefined = ads.Overlay;
