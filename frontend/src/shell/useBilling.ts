import { useFocusEffect } from "@react-navigation/native";
import { useWords } from "../i18n/words";
import { toast } from "../store/messages";
import { forgetFailure, restorePurchases, subscribe, useBillingStore } from "../store/subscription";

interface Billing {
  buy: () => void;
  restore: () => void;
  /** Why this screen's last request changed nothing. */
  failure: string | undefined;
}

const forgetOnLeaving = (): (() => void) => forgetFailure;

export function useBilling(): Billing {
  const { t } = useWords();
  const failure = useBillingStore((state) => state.failure);
  useFocusEffect(forgetOnLeaving);
  return {
    buy: async () => (await subscribe()) && toast(t("billing.outcome.purchased")),
    restore: async () => (await restorePurchases()) && toast(t("billing.outcome.restored")),
    failure: failure && t(`billing.outcome.${failure}`),
  };
}
