import type { ReactNode } from "react";
import { useWords } from "../i18n/words";
import { EmptyState } from "../components/ui/EmptyState";
import { Pill } from "../components/ui/Pill";
import { refetchCatalogue, useCatalogueStore } from "../store/catalogueStore";

export function NoCatalogue(): ReactNode {
  const { t } = useWords();
  const isFetching = useCatalogueStore((state) => state.isFetching);
  if (isFetching) return <EmptyState title={t("app.loading")} />;
  return (
    <EmptyState icon="wifi-off" title={t("home.connect")}>
      <Pill main label={t("app.retry")} onPress={refetchCatalogue} />
    </EmptyState>
  );
}
