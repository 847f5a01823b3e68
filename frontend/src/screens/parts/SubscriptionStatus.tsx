import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/shared/AppText";
import { useUserStore } from "../../store/userStore";

export function SubscriptionStatus(): ReactNode {
  const { t, i18n } = useTranslation();
  const { adFree, expiresAt } = useUserStore((state) => state.entitlement);
  if (!adFree) return <AppText>{t("billing.statusFree")}</AppText>;
  const date =
    expiresAt && new Date(expiresAt).toLocaleDateString(i18n.language, { dateStyle: "long" });
  return (
    <AppText tone="success">
      {date ? t("billing.statusUntil", { date }) : t("billing.statusActive")}
    </AppText>
  );
}
