import { type Game, type OpenedShare, openShare } from "@randomizer/engine";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/ui/EmptyState";
import { Pill } from "../../components/ui/Pill";
import { useCatalogueWords } from "../../i18n/words";
import type { Navigation, ScreenProps } from "../../navigation/routes";
import { fetchOrJoin, refetchCatalogue, useCatalogueStore } from "../../store/catalogueStore";
import { Screen } from "../../shell/Screen";
import { OpenInSetupButton } from "./OpenInSetupButton";
import { SharedResult } from "./SharedResult";

type Refusal = Extract<OpenedShare, { ok: false }>;

/** The refusals that a newer catalogue could lift. */
const DATA_REFUSALS: Refusal["reason"][] = [
  "unknownGame",
  "olderData",
  "newerData",
  "drawsDifferently",
];

export function SharedSetupScreen({ route }: ScreenProps<"SharedSetup">): ReactNode {
  const { t } = useTranslation();
  const { token } = route.params;
  const games = useCatalogueStore((state) => state.games);
  const opened = openShare(token, games);
  const gameId = opened.ok ? opened.setup.gameId : opened.settings?.gameId;
  const game = games.find(({ id }) => id === gameId);

  return (
    <Screen title={t("share.title")}>
      {opened.ok ? (
        game && <SharedResult key={token} game={game} setup={opened.setup} />
      ) : (
        <LinkRefusal key={token} refusal={opened} game={game} />
      )}
    </Screen>
  );
}

function LinkRefusal({ refusal, game }: { refusal: Refusal; game?: Game }): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const navigation = useNavigation<Navigation>();
  const isOffline = useCatalogueStore((state) => state.isOffline);
  const dependsOnData = DATA_REFUSALS.includes(refusal.reason);
  const [hasRefetched, setHasRefetched] = useState(false);
  useEffect(() => {
    if (dependsOnData) void fetchOrJoin().then(() => setHasRefetched(true));
  }, [dependsOnData]);

  if (dependsOnData && !hasRefetched) return <EmptyState title={t("app.loading")} />;
  const reason = refusal.reason === "unknownGame" && isOffline ? "noCatalogue" : refusal.reason;
  const canRetry = reason === "noCatalogue" || reason === "newerData";
  return (
    <EmptyState
      icon="link-off"
      title={t(`share.error.${reason}.title`)}
      hint={t(`share.error.${reason}.hint`, { title: game && words.title(game) })}
    >
      {game && refusal.settings && <OpenInSetupButton game={game} settings={refusal.settings} />}
      {canRetry && <Pill main={!game} label={t("app.retry")} onPress={refetchCatalogue} />}
      <Pill label={t("app.home")} onPress={() => navigation.popTo("Home")} />
    </EmptyState>
  );
}
