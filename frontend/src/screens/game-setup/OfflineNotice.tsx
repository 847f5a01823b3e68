import type { ReactNode } from "react";
import { useWords } from "../../i18n/words";
import { Notice } from "../../components/ui/Notice";
import type { FreshGame } from "./useFreshGame";

export function OfflineNotice({ fresh }: { fresh: FreshGame }): ReactNode {
  const { t } = useWords();
  return (
    fresh.isRefused && (
      <Notice text={t("setup.offline")} hint={t("setup.offlineHint")} onDismiss={fresh.cancel} />
    )
  );
}
