import type { ReactNode } from "react";
import { useWords } from "../i18n/words";
import type { Entitlement } from "../services/billing";
import { AppText } from "../components/ui/AppText";

export function SubscriptionStatus({ adFree, expiresAt }: Entitlement): ReactNode {
  const { t, language } = useWords();
  if (!adFree) return <AppText>{t("billing.statusFree")}</AppText>;
  const date = expiresAt && new Date(expiresAt).toLocaleDateString(language, { dateStyle: "long" });
  return (
    <AppText tone="success">
      {date ? t("billing.statusUntil", { date }) : t("billing.statusActive")}
    </AppText>
  );
}
