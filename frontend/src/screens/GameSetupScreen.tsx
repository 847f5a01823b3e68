import type { Game } from "@randomizer/engine";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { FavoriteButton } from "../components/home/FavoriteButton";
import { SeedDialog } from "../components/setup/SeedDialog";
import { AfterFirstFrame } from "../components/shared/AfterFirstFrame";
import { Page } from "../components/shared/Page";
import { useCatalogueWords } from "../i18n/catalogueWords";
import type { Navigation, ScreenProps } from "../navigation/routes";
import { toggleFavorite, useUserStore } from "../store/userStore";
import { LastResult } from "./parts/LastResult";
import { Screen } from "./parts/Screen";
import { SetupActions } from "./parts/SetupActions";
import { SetupControls } from "./parts/SetupControls";
import { useRandomize } from "./parts/useRandomize";
import { useScrollToResult } from "./parts/useScrollToResult";
import { WithGame } from "./parts/WithGame";

export function GameSetupScreen({ route }: ScreenProps<"GameSetup">): ReactNode {
  return (
    <WithGame gameId={route.params.gameId}>
      {(game) => <GameSetup key={game.id} game={game} />}
    </WithGame>
  );
}

/** The controls, result and actions each watch the store, so a change redraws only its own part. */
function GameSetup({ game }: { game: Game }): ReactNode {
  const title = useCatalogueWords().title(game);
  const navigation = useNavigation<Navigation>();
  const isFavorite = useUserStore(({ favorites }) => favorites.includes(game.id));
  const [areExpansionsOpen, setAreExpansionsOpen] = useState(false);
  const [isAskingSeed, setIsAskingSeed] = useState(false);
  const { page, onControlsLayout, revealResult } = useScrollToResult();
  const randomizer = useRandomize(game.id, revealResult);

  function editExclusions(): void {
    navigation.navigate("Exclusions", { gameId: game.id });
  }

  function editExpansions(): void {
    setAreExpansionsOpen(true);
    page.current?.scrollTo({ y: 0 });
  }

  const star = (
    <FavoriteButton
      title={title}
      isFavorite={isFavorite}
      onToggle={() => toggleFavorite(game.id)}
    />
  );
  return (
    <Screen title={title} action={star}>
      <Page ref={page}>
        <View onLayout={onControlsLayout}>
          <SetupControls
            game={game}
            areExpansionsOpen={areExpansionsOpen}
            onExpansionsOpenChange={setAreExpansionsOpen}
            onEditExclusions={editExclusions}
            onUseSeed={() => setIsAskingSeed(true)}
          />
        </View>
        <AfterFirstFrame>
          <LastResult game={game} />
        </AfterFirstFrame>
      </Page>
      <SetupActions
        game={game}
        randomizer={randomizer}
        onUndone={revealResult}
        onEditExclusions={editExclusions}
        onEditExpansions={editExpansions}
      />
      {isAskingSeed && (
        <SeedDialog onDraw={randomizer.draw} onClose={() => setIsAskingSeed(false)} />
      )}
    </Screen>
  );
}
