import { canDraw, type Game, type Shortage } from "@randomizer/engine";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useRef, useState } from "react";
import type { ListHandle } from "../../components/list/GrowingList";
import { PAGE_TOP, RESULT_TOP } from "../../components/result/ResultPage";
import { Notice } from "../../components/ui/Notice";
import { useOverlay } from "../../components/ui/Overlay";
import { describeProblems } from "../../i18n/describeProblem";
import { useWords } from "../../i18n/words";
import type { Navigation, ScreenProps } from "../../navigation/routes";
import { FavoriteButton } from "../../shell/FavoriteButton";
import { Footer } from "../../shell/Footer";
import { ReadOnlyResult } from "../../shell/ReadOnlyResult";
import { Screen } from "../../shell/Screen";
import { WithGame } from "../../shell/WithGame";
import { useHistory } from "../../store/history/historyStore";
import { announce, toast } from "../../store/messages";
import { favorite, setPreference, useIsFavorite } from "../../store/preferences";
import { randomize, useResult } from "../../store/results";
import { newSeed } from "../../utils/seeds";
import { CurrentResult } from "./CurrentResult";
import { RecentDraws } from "./RecentDraws";
import { SeedDialog } from "./SeedDialog";
import { SetupActions } from "./SetupActions";
import { type Folds, SetupControls } from "./SetupControls";
import { useFreshGame } from "./useFreshGame";

export function GameSetupScreen({ route }: ScreenProps<"GameSetup">): ReactNode {
  const { gameId } = route.params;
  const hasResult = useHistory(gameId, ({ currentId }) => currentId !== null);
  return (
    <WithGame gameId={gameId} isReadOnly={hasResult}>
      {renderGame}
    </WithGame>
  );
}

function renderGame(game: Game): ReactNode {
  return canDraw(game) ? <GameSetup key={game.id} game={game} /> : <SavedResult game={game} />;
}

/** The controls, result and actions each watch the store, so a change renders only its own part. */
function GameSetup({ game }: { game: Game }): ReactNode {
  const words = useWords();
  const navigation = useNavigation<Navigation>();
  const overlay = useOverlay();
  const isFavorite = useIsFavorite(game.id);
  const fresh = useFreshGame(game.id);
  const list = useRef<ListHandle>(null);
  const typedSeed = useRef("");
  const [folds, setFolds] = useState<Folds>({ expansions: false, options: false });
  const showResult = (): void => list.current?.restartAt(RESULT_TOP);

  function draw(current: Game, seed: number): boolean {
    const outcome = randomize(current, seed);
    if (outcome.ok) {
      announce(words.t("result.drawn", { seed }));
      showResult();
      return true;
    }
    // Shortages are on screen already. A failed map is the one problem that only a draw can find.
    const tell = outcome.problems.some(({ kind }) => kind === "noMap") ? toast : announce;
    tell(describeProblems(outcome.problems, current, words));
    return false;
  }

  function showCause({ cause, problem }: Shortage): void {
    if (cause === "exclusions") {
      const group = "type" in problem ? problem.type : undefined;
      navigation.navigate("Exclusions", { gameId: game.id, group });
    } else {
      setFolds((now) => ({ ...now, [cause]: true }));
      list.current?.jumpTo(PAGE_TOP);
    }
  }

  const { cancel } = fresh;
  function open(dialog: ReactNode): void {
    // A draw that is still waiting for the server would land behind the dialog.
    cancel();
    overlay.open(dialog);
  }

  const title = words.title(game);
  const star = (
    <FavoriteButton
      title={title}
      isFavorite={isFavorite}
      onToggle={() => setPreference(favorite(game.id), !isFavorite)}
    />
  );
  const controls = (
    <SetupControls
      game={game}
      folds={folds}
      onFoldsChange={setFolds}
      onEditExclusions={() => navigation.navigate("Exclusions", { gameId: game.id })}
      onShowRecent={() => open(<RecentDraws game={game} onShown={showResult} />)}
      onUseSeed={() =>
        open(
          <SeedDialog
            game={game}
            keptText={typedSeed.current}
            onKeep={(text) => (typedSeed.current = text)}
            onDraw={draw}
          />
        )
      }
    />
  );
  return (
    <Screen title={title} action={star} hasFooter>
      <CurrentResult game={game} list={list} controls={controls} />
      <SetupActions
        game={game}
        fresh={fresh}
        onRandomize={() => void fresh.run((current) => draw(current, newSeed()))}
        areExpansionsOpen={folds.expansions}
        onShowCause={showCause}
      />
    </Screen>
  );
}

/** For a game that needs a newer app. Its result can still be read. */
function SavedResult({ game }: { game: Game }): ReactNode {
  const { t, title } = useWords();
  const navigation = useNavigation<Navigation>();
  const result = useResult(game.id);
  return (
    <Screen title={title(game)} hasFooter>
      {result && (
        <ReadOnlyResult
          game={game}
          setup={result}
          onLayOut={() => navigation.navigate("Walk", { gameId: game.id })}
        />
      )}
      <Footer
        notices={<Notice isMild text={t("game.needsUpdate")} hint={t("game.needsUpdateHint")} />}
      />
    </Screen>
  );
}
