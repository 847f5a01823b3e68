/** The views that go with an adapter are chosen in `shell/adViews.tsx`. */
export interface AdService {
  /** Resolves when a banner is ready for its slot, and rejects if none loads. */
  showBanner(): Promise<void>;
  /** Rejects if none loads. */
  loadInterstitial(): Promise<void>;
  /** Shows the loaded interstitial once. Does nothing unless one has loaded. */
  showInterstitial(): Promise<void>;
}
