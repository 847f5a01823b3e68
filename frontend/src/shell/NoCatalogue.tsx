import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../components/ui/EmptyState";
import { Pill } from "../components/ui/Pill";
import { fetchOrJoin, useCatalogueStore } from "../store/catalogueStore";

export function NoCatalogue(): ReactNode {
  const { t } = useTranslation();
  const isFetching = useCatalogueStore((state) => state.isFetching);
  if (isFetching) return <EmptyState title={t("app.loading")} />;
  return (
    <EmptyState icon="wifi-off" title={t("home.connect")}>
      <Pill main label={t("app.retry")} onPress={fetchOrJoin} />
    </EmptyState>
  );
}
