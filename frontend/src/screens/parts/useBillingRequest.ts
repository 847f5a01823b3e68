import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "../../store/messages";
import type { BillingOutcome } from "../../store/subscription";

interface BillingRequest {
  send: (request: () => Promise<BillingOutcome | undefined>) => Promise<void>;
  /** Why the last request changed nothing. */
  failure: string | undefined;
}

export function useBillingRequest(): BillingRequest {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<BillingOutcome>();

  const send: BillingRequest["send"] = async (request) => {
    setFailure(undefined);
    const outcome = await request();
    if (outcome === "purchased" || outcome === "restored") {
      toast(t(`billing.outcome.${outcome}`));
    } else if (outcome) {
      setFailure(outcome);
    }
  };

  return { send, failure: failure && t(`billing.outcome.${failure}`) };
}
