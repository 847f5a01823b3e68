import { checkSettings, type Game } from "@randomizer/engine";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FavoriteButton } from "../components/home/FavoriteButton";
import { ActionBar } from "../components/setup/ActionBar";
import { SeedDialog } from "../components/setup/SeedDialog";
import { Shortages } from "../components/setup/Shortages";
import { AfterFirstFrame } from "../components/shared/AfterFirstFrame";
import { IconButton } from "../components/shared/IconButton";
import { Notice } from "../components/shared/Notice";
import { Page } from "../components/shared/Page";
import { Pill } from "../components/shared/Pill";
import { useCatalogueWords } from "../i18n/catalogueWords";
import type { Navigation, ScreenProps } from "../navigation/routes";
import { announce } from "../store/messages";
import { undo, useUndoStore } from "../store/results";
import { toggleFavorite, useUserStore } from "../store/userStore";
import { newSeed } from "../utils/seeds";
import { LastResult } from "./parts/LastResult";
import { Screen } from "./parts/Screen";
import { SetupControls } from "./parts/SetupControls";
import { ShareButton } from "./parts/ShareButton";
import { useRandomize } from "./parts/useRandomize";
import { useScrollToResult } from "./parts/useScrollToResult";
import { useSettings } from "./parts/useSettings";
import { WithGame } from "./parts/WithGame";

export function GameSetupScreen({ route }: ScreenProps<"GameSetup">): ReactNode {
  return (
    <WithGame gameId={route.params.gameId}>
      {(game) => <GameSetup key={game.id} game={game} />}
    </WithGame>
  );
}

function GameSetup({ game }: { game: Game }): ReactNode {
  const { id: gameId } = game;
  const { t } = useTranslation();
  const title = useCatalogueWords().title(game);
  const navigation = useNavigation<Navigation>();
  const settings = useSettings(game);
  const isFavorite = useUserStore(({ favorites }) => favorites.includes(gameId));
  const canUndo = useUndoStore(({ replaced }) => Boolean(replaced.get(gameId)?.length));
  const [areExpansionsOpen, setAreExpansionsOpen] = useState(false);
  const [isAskingSeed, setIsAskingSeed] = useState(false);
  const { page, onControlsLayout, revealResult } = useScrollToResult();
  const { draw, isWaiting, isOffline } = useRandomize(gameId, revealResult);

  const askSeed = useCallback(() => setIsAskingSeed(true), []);
  const editExclusions = useCallback(
    () => navigation.navigate("Exclusions", { gameId }),
    [navigation, gameId]
  );
  function editExpansions(): void {
    setAreExpansionsOpen(true);
    page.current?.scrollTo({ y: 0 });
  }
  function undoDraw(): void {
    undo(gameId);
    announce(t("setup.undone"));
    revealResult();
  }

  const problems = checkSettings(game, settings);
  const notices = (isOffline || problems.length > 0) && (
    <>
      {isOffline && <Notice text={t("setup.offline")} hint={t("setup.offlineHint")} />}
      <Shortages
        game={game}
        settings={settings}
        problems={problems}
        onEditExclusions={editExclusions}
        onEditExpansions={editExpansions}
      />
    </>
  );

  return (
    <Screen
      title={title}
      action={
        <FavoriteButton
          title={title}
          isFavorite={isFavorite}
          onToggle={() => toggleFavorite(gameId)}
        />
      }
    >
      <Page ref={page}>
        <View onLayout={onControlsLayout}>
          <SetupControls
            game={game}
            settings={settings}
            areExpansionsOpen={areExpansionsOpen}
            onExpansionsOpenChange={setAreExpansionsOpen}
            onEditExclusions={editExclusions}
            onUseSeed={askSeed}
          />
        </View>
        <AfterFirstFrame>
          <LastResult game={game} />
        </AfterFirstFrame>
      </Page>
      <ActionBar notices={notices}>
        <IconButton
          outlined
          icon="undo"
          label={t("setup.undo")}
          disabled={!canUndo}
          onPress={undoDraw}
        />
        <Pill
          main
          label={t("setup.randomize")}
          busy={isWaiting}
          onPress={() => draw(newSeed())}
          style={styles.randomize}
        />
        <ShareButton gameId={gameId} />
      </ActionBar>
      {isAskingSeed && <SeedDialog onDraw={draw} onClose={() => setIsAskingSeed(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  randomize: { flex: 1, paddingHorizontal: 8 },
});
