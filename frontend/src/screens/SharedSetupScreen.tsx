import { type Game, type OpenedShare, openShare, type Setup } from "@randomizer/engine";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ResultView } from "../components/result/ResultView";
import { ActionBar } from "../components/setup/ActionBar";
import { AppText } from "../components/shared/AppText";
import { EmptyState } from "../components/shared/EmptyState";
import { Page } from "../components/shared/Page";
import { Pill } from "../components/shared/Pill";
import { useCatalogueWords } from "../i18n/catalogueWords";
import type { Navigation, ScreenProps } from "../navigation/routes";
import { fetchOrJoin, refetchCatalogue, useCatalogueStore } from "../store/catalogueStore";
import { OpenInSetupButton } from "./parts/OpenInSetupButton";
import { Screen } from "./parts/Screen";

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
  const opened = useMemo(() => openShare(token, games), [token, games]);
  const gameId = opened.ok ? opened.setup.gameId : opened.settings?.gameId;
  const game = games.find(({ id }) => id === gameId);

  return (
    <Screen title={t("share.title")}>
      {opened.ok ? (
        game && <SharedResult game={game} setup={opened.setup} />
      ) : (
        <LinkRefusal key={token} refusal={opened} game={game} />
      )}
    </Screen>
  );
}

function SharedResult({ game, setup }: { game: Game; setup: Setup }): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const excluded = game.components.filter(({ id }) =>
    setup.settings.excludedComponentIds.includes(id)
  );
  return (
    <>
      <Page>
        <ResultView game={game} setup={setup} title={words.title(game)} />
        {excluded.length > 0 && (
          <AppText variant="detail" tone="quiet">
            {t("share.excludedList", { names: excluded.map(words.name).join(" · ") })}
          </AppText>
        )}
      </Page>
      <ActionBar>
        <OpenInSetupButton
          game={game}
          settings={setup.settings}
          setup={setup}
          style={styles.open}
        />
      </ActionBar>
    </>
  );
}

function LinkRefusal({ refusal, game }: { refusal: Refusal; game?: Game }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const isOffline = useCatalogueStore((state) => state.isOffline);
  const isFetching = useCatalogueStore((state) => state.isFetching);
  const dependsOnData = DATA_REFUSALS.includes(refusal.reason);
  const [hasRefetched, setHasRefetched] = useState(false);
  useEffect(() => {
    if (dependsOnData) void fetchOrJoin().then(() => setHasRefetched(true));
  }, [dependsOnData]);

  if (dependsOnData && (isFetching || !hasRefetched))
    return <EmptyState title={t("app.loading")} />;
  const reason = refusal.reason === "unknownGame" && isOffline ? "noCatalogue" : refusal.reason;
  const canRetry = reason === "noCatalogue" || reason === "newerData";
  return (
    <EmptyState
      icon="link-off"
      title={t(`share.error.${reason}.title`)}
      hint={t(`share.error.${reason}.hint`)}
    >
      {game && refusal.settings && <OpenInSetupButton game={game} settings={refusal.settings} />}
      {canRetry && <Pill main={!game} label={t("app.retry")} onPress={refetchCatalogue} />}
      <Pill label={t("app.home")} onPress={() => navigation.popTo("Home")} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  open: { flex: 1 },
});
