import { timestampSchema } from "@randomizer/engine";
import * as v from "valibot";

export const entitlementSchema = v.object({
  adFree: v.boolean(),
  expiresAt: v.nullable(timestampSchema),
  lastCheckedAt: timestampSchema,
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export interface Offer {
  /** As the store localizes it. */
  price: string;
  period: "1 month";
}

/** What `purchase` rejects with when the user backs out. */
export class PurchaseCancelled extends Error {}

export interface BillingService {
  /** True when no money can change hands. */
  isTestMode: boolean;
  getOffer(): Promise<Offer>;
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
