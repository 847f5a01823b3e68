import { isAfter } from "date-fns/isAfter";
import { create } from "zustand";
import { billing } from "../services";
import { type Entitlement, type Offer, PurchaseCancelled } from "../services/billing";
import { withTimeout } from "../utils/withTimeout";
import { entitlement, setPreference } from "./preferences";
import { valueOf } from "./storage/entries";

const STORE_PATIENCE_MS = 10_000;

export type BillingFailure = "nothingToRestore" | "cancelled" | "failed";

interface BillingState {
  isBusy: boolean;
  isTestMode: boolean;
  /** Why the last request changed nothing. It goes when the subscription does change. */
  failure?: BillingFailure;
}

export const useBillingStore = create<BillingState>(() => ({
  isBusy: false,
  isTestMode: billing.isTestMode,
}));

/** Rises with every question to the store, so that an older answer cannot undo a newer one. */
let revision = 0;

export function forgetFailure(): void {
  useBillingStore.setState({ failure: undefined });
}

function accept(answer: Entitlement): void {
  if (answer.adFree !== valueOf(entitlement).adFree) forgetFailure();
  setPreference(entitlement, answer);
}

export async function checkEntitlement(): Promise<void> {
  const asked = ++revision;
  const answer = await withTimeout(billing.getEntitlement(), STORE_PATIENCE_MS).catch(lastKnown);
  if (asked === revision) accept(answer);
}

function lastKnown(): Entitlement {
  const known = valueOf(entitlement);
  const hasExpired = known.expiresAt !== null && !isAfter(known.expiresAt, new Date());
  return hasExpired ? { ...known, adFree: false } : known;
}

export function fetchOffer(): Promise<Offer> {
  return withTimeout(billing.getOffer(), STORE_PATIENCE_MS);
}

/** There is no timeout: the user may take as long as they like over the store's own sheet. */
export function subscribe(): Promise<boolean> {
  return askStore(() => billing.purchase(), "failed");
}

export function restorePurchases(): Promise<boolean> {
  return askStore(() => withTimeout(billing.restore(), STORE_PATIENCE_MS), "nothingToRestore");
}

/** Resolves with whether this request left the user ad-free. One runs at a time. */
async function askStore(ask: () => Promise<Entitlement>, denial: BillingFailure): Promise<boolean> {
  if (useBillingStore.getState().isBusy) return false;
  useBillingStore.setState({ isBusy: true, failure: undefined });
  let failure: BillingFailure | undefined;
  try {
    const answer = await ask();
    revision++;
    accept(answer);
    if (!answer.adFree) failure = denial;
  } catch (error) {
    failure = error instanceof PurchaseCancelled ? "cancelled" : "failed";
  }
  useBillingStore.setState({ isBusy: false, failure });
  return !failure;
}
