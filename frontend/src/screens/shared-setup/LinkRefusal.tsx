import type { Game, OpenedShare } from "@randomizer/engine";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { EmptyState } from "../../components/ui/EmptyState";
import { Pill } from "../../components/ui/Pill";
import { useWords } from "../../i18n/words";
import type { Navigation } from "../../navigation/routes";
import { fetchOrJoin, refetchCatalogue, useCatalogueStore } from "../../store/catalogueStore";
import { OpenInSetupButton } from "./OpenInSetupButton";

type Refusal = Extract<OpenedShare, { ok: false }>;

/** The refusals that a newer catalogue could lift. */
const DATA_REFUSALS: Refusal["reason"][] = ["unknownGame", "newerData", "drawsDifferently"];

export function LinkRefusal({ refusal, game }: { refusal: Refusal; game?: Game }): ReactNode {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation<Navigation>();
  const { isOffline, isFetching } = useCatalogueStore();
  // A fetch that has just failed would only fail again, after another wait.
  const [mustRefetch, setMustRefetch] = useState(
    !isOffline && DATA_REFUSALS.includes(refusal.reason)
  );
  useEffect(() => {
    if (mustRefetch) void fetchOrJoin().then(() => setMustRefetch(false));
  }, [mustRefetch]);
  if (mustRefetch) return <EmptyState title={t("app.loading")} />;

  const reason = refusal.reason === "unknownGame" && isOffline ? "noCatalogue" : refusal.reason;
  const canRetry = reason === "noCatalogue" || reason === "newerData";
  return (
    <EmptyState
      icon="link-off"
      title={t(`share.error.${reason}.title`)}
      hint={t(`share.error.${reason}.hint`, { title: game && words.title(game) })}
    >
      {canRetry && (
        <Pill main busy={isFetching} label={t("app.retry")} onPress={refetchCatalogue} />
      )}
      {game && refusal.settings && (
        <OpenInSetupButton main={!canRetry} game={game} settings={refusal.settings} />
      )}
      <Pill label={t("app.home")} onPress={() => navigation.popTo("Home")} />
    </EmptyState>
  );
}
