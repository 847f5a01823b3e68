import type { Game, SetupResult, Shortage } from "@randomizer/engine";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { CONTROLS_TOP, RESULT_TOP } from "../../components/result/ResultPage";
import { FavoriteButton } from "../../shell/FavoriteButton";
import type { ListHandle } from "../../components/list/WindowedList";
import { useCatalogueWords } from "../../i18n/words";
import { describeProblem } from "../../i18n/describeProblem";
import type { Navigation, ScreenProps } from "../../navigation/routes";
import { Screen } from "../../shell/Screen";
import { WithGame } from "../../shell/WithGame";
import { announce, toast } from "../../store/messages";
import { favorite, setPreference, useIsFavorite } from "../../store/preferences";
import { bringBack, randomize } from "../../store/results";
import { newSeed } from "../../utils/seeds";
import { LastResult } from "./LastResult";
import { RecentDraws } from "./RecentDraws";
import { SeedDialog } from "./SeedDialog";
import { SetupActions } from "./SetupActions";
import { type Folds, SetupControls } from "./SetupControls";
import { useFreshGame } from "./useFreshGame";

export function GameSetupScreen({ route }: ScreenProps<"GameSetup">): ReactNode {
  return (
    <WithGame gameId={route.params.gameId}>
      {(game) => <GameSetup key={game.id} game={game} />}
    </WithGame>
  );
}

/** The controls, result and actions each watch the store, so a change redraws only its own part. */
function GameSetup({ game }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const navigation = useNavigation<Navigation>();
  const isFavorite = useIsFavorite(game.id);
  const fresh = useFreshGame(game.id);
  const list = useRef<ListHandle>(null);
  const [folds, setFolds] = useState<Folds>({ boxes: false, options: false });
  const [dialog, setDialog] = useState<"seed" | "recent" | "done">();
  const [keptSeed, setKeptSeed] = useState("");
  // A browser scrolls back to the row that opened a dialog, so the jump has to come after that.
  useEffect(() => {
    if (dialog === "done") list.current?.jumpTo(RESULT_TOP);
  }, [dialog]);

  function draw(current: Game, seed: number): boolean {
    const outcome = randomize(current, seed);
    if (outcome.ok) {
      announce(t("result.drawn", { seed }));
      list.current?.jumpTo(RESULT_TOP);
      return true;
    }
    // Shortages are on screen already. A failed map is the one problem that only a draw can find.
    const tell = outcome.problems.some(({ kind }) => kind === "noMap") ? toast : announce;
    tell(outcome.problems.map((problem) => describeProblem(problem, current, words, t)).join(". "));
    return false;
  }

  function mend({ cause, problem }: Shortage): void {
    if (cause === "exclusions") {
      navigation.navigate("Exclusions", {
        gameId: game.id,
        group: "type" in problem ? problem.type : undefined,
      });
    } else {
      setFolds((now) => ({ ...now, [cause]: true }));
      list.current?.jumpTo(CONTROLS_TOP);
    }
  }

  function openDialog(name: "seed" | "recent"): void {
    // A draw that is still waiting for the server would land behind the dialog.
    fresh.cancel();
    setDialog(name);
  }

  function pickRecent(result: SetupResult): void {
    setDialog("done");
    bringBack(game, result);
    toast(t("recent.broughtBack"));
  }

  function drawSeed(current: Game, seed: number): void {
    if (!draw(current, seed)) return;
    setKeptSeed("");
    setDialog("done");
  }

  function keepSeed(text: string): void {
    setKeptSeed(text);
    setDialog(undefined);
  }

  const onRandomize = (): void => void fresh.run((current) => draw(current, newSeed()));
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
      onShowRecent={() => openDialog("recent")}
      onUseSeed={() => openDialog("seed")}
    />
  );
  return (
    <Screen title={title} action={star}>
      <LastResult game={game} list={list} controls={controls} onRandomize={onRandomize} />
      <SetupActions
        game={game}
        fresh={fresh}
        onRandomize={onRandomize}
        areBoxesOpen={folds.boxes}
        onMend={mend}
      />
      {dialog === "seed" && (
        <SeedDialog game={game} keptText={keptSeed} onDraw={drawSeed} onClose={keepSeed} />
      )}
      {dialog === "recent" && (
        <RecentDraws game={game} onPick={pickRecent} onClose={() => setDialog(undefined)} />
      )}
    </Screen>
  );
}
