import { isAfter } from "date-fns/isAfter";
import { create } from "zustand";
import { billing } from "../services";
import { type Entitlement, type Offer, PurchaseCancelled } from "../services/billing";
import { withTimeout } from "../utils/withTimeout";
import { useUserStore } from "./userStore";

const STORE_PATIENCE_MS = 10_000;

export type BillingOutcome = "purchased" | "restored" | "nothingToRestore" | "cancelled" | "failed";

export const useBillingStore = create(() => ({ isBusy: false, isTestMode: billing.isTestMode }));

/** Rises with every question to the store, so that an older answer cannot undo a newer one. */
let revision = 0;

export async function checkEntitlement(): Promise<void> {
  const asked = ++revision;
  const answer = await withTimeout(billing.getEntitlement(), STORE_PATIENCE_MS).catch(lastKnown);
  if (asked === revision) useUserStore.setState({ entitlement: answer });
}

function lastKnown(): Entitlement {
  const { entitlement } = useUserStore.getState();
  const hasExpired = entitlement.expiresAt !== null && !isAfter(entitlement.expiresAt, new Date());
  return hasExpired ? { ...entitlement, adFree: false } : entitlement;
}

export function fetchOffer(): Promise<Offer> {
  return withTimeout(billing.getOffer(), STORE_PATIENCE_MS);
}

/** There is no timeout: the user may take as long as they like over the store's own sheet. */
export function subscribe(): Promise<BillingOutcome | undefined> {
  return askStore(() => billing.purchase(), "purchased", "failed");
}

export function restorePurchases(): Promise<BillingOutcome | undefined> {
  return askStore(
    () => withTimeout(billing.restore(), STORE_PATIENCE_MS),
    "restored",
    "nothingToRestore"
  );
}

/** Resolves with nothing when another request is still under way. */
async function askStore(
  ask: () => Promise<Entitlement>,
  granted: BillingOutcome,
  denied: BillingOutcome
): Promise<BillingOutcome | undefined> {
  if (useBillingStore.getState().isBusy) return undefined;
  useBillingStore.setState({ isBusy: true });
  try {
    const entitlement = await ask();
    if (!entitlement.adFree) return denied;
    revision++;
    useUserStore.setState({ entitlement });
    return granted;
  } catch (error) {
    return error instanceof PurchaseCancelled ? "cancelled" : "failed";
  } finally {
    useBillingStore.setState({ isBusy: false });
  }
}
