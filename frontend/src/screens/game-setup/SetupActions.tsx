import { explainShortages, type Game, type Shortage } from "@randomizer/engine";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useWords } from "../../i18n/words";
import { Footer } from "../../shell/Footer";
import { Pill } from "../../components/ui/Pill";
import { Shortages } from "../../shell/Shortages";
import { UndoButton } from "../../shell/UndoButton";
import { useSettings } from "../../store/choices";
import { OfflineNotice } from "./OfflineNotice";
import { ShareButton } from "./ShareButton";
import type { FreshGame } from "./useFreshGame";

interface Props {
  game: Game;
  fresh: FreshGame;
  onRandomize: () => void;
  /** While the expansions are unfolded, a shortage of theirs needs no link to them. */
  areExpansionsOpen: boolean;
  onShowCause: (shortage: Shortage) => void;
}

/** Undo, Randomize and Share, under whatever stands in the way of a draw. */
export function SetupActions({
  game,
  fresh,
  onRandomize,
  areExpansionsOpen,
  onShowCause,
}: Props): ReactNode {
  const { t } = useWords();
  const shortages = explainShortages(game, useSettings(game));
  const notices = (fresh.isRefused || shortages.length > 0) && (
    <>
      <OfflineNotice fresh={fresh} />
      <Shortages
        game={game}
        shortages={shortages}
        onShowCause={
          areExpansionsOpen && shortages[0]?.cause === "expansions" ? undefined : onShowCause
        }
      />
    </>
  );
  return (
    <Footer notices={notices}>
      <UndoButton gameId={game.id} />
      <Pill
        main
        label={t("setup.randomize")}
        busy={fresh.isWaiting}
        onPress={onRandomize}
        style={styles.randomize}
      />
      <ShareButton game={game} />
    </Footer>
  );
}

const styles = StyleSheet.create({
  randomize: { flex: 1, paddingHorizontal: 8 },
});
