import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Entitlement } from "../services/billing";
import { AppText } from "../components/ui/AppText";

export function SubscriptionStatus({ adFree, expiresAt }: Entitlement): ReactNode {
  const { t, i18n } = useTranslation();
  if (!adFree) return <AppText>{t("billing.statusFree")}</AppText>;
  const date =
    expiresAt && new Date(expiresAt).toLocaleDateString(i18n.language, { dateStyle: "long" });
  return (
    <AppText tone="success">
      {date ? t("billing.statusUntil", { date }) : t("billing.statusActive")}
    </AppText>
  );
}
