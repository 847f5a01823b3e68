import type { AdService } from "./ads";
import type { BillingService } from "./billing";
import { localAds } from "./local/localAds";
import { localBilling } from "./local/localBilling";

// A store release puts its adapters here.
export const ads: AdService = localAds;
export const billing: BillingService = localBilling;
