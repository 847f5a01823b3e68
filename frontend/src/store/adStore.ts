import { create } from "zustand";
import { ads } from "../services";
import { entitlement, setPreference, randomizeCount } from "./preferences";
import { saveEdits, valueOf } from "./storage/entries";

const DRAWS_PER_INTERSTITIAL = 5;

export const useAdStore = create(() => ({ hasBanner: false }));

/** An ad that fails to load shows nothing, and troubles nobody. */
function succeeds(request: Promise<void>): Promise<boolean> {
  return request.then(
    () => true,
    () => false
  );
}

export async function loadAds(): Promise<void> {
  if (valueOf(entitlement).adFree) return;
  void succeeds(ads.loadInterstitial());
  useAdStore.setState({ hasBanner: await succeeds(ads.showBanner()) });
}

/** Counts a successful Randomize, and follows every fifth with an interstitial. */
export async function countDraw(): Promise<void> {
  if (valueOf(entitlement).adFree) return;
  const count = valueOf(randomizeCount) + 1;
  const isDue = count >= DRAWS_PER_INTERSTITIAL;
  setPreference(randomizeCount, isDue ? 0 : count);
  if (!isDue) return;
  await saveEdits();
  await succeeds(ads.showInterstitial());
  await loadAds();
}
