import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../components/ui/Notice";
import type { FreshGame } from "./useFreshGame";

export function OfflineNotice({ fresh }: { fresh: FreshGame }): ReactNode {
  const { t } = useTranslation();
  return (
    fresh.isRefused && (
      <Notice text={t("setup.offline")} hint={t("setup.offlineHint")} onDismiss={fresh.cancel} />
    )
  );
}
