import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../components/shared/EmptyState";
import { Pill } from "../components/shared/Pill";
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
