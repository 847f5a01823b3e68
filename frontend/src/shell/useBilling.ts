import { useFocusEffect } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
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
  const { t } = useTranslation();
  const failure = useBillingStore((state) => state.failure);
  useFocusEffect(forgetOnLeaving);
  return {
    buy: async () => (await subscribe()) && toast(t("billing.outcome.purchased")),
    restore: async () => (await restorePurchases()) && toast(t("billing.outcome.restored")),
    failure: failure && t(`billing.outcome.${failure}`),
  };
}
