import { explainShortages, type Game, type Shortage } from "@randomizer/engine";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionBar } from "../../components/ui/ActionBar";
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
  /** While the boxes are unfolded, a shortage of theirs needs no link to them. */
  areBoxesOpen: boolean;
  onMend: (shortage: Shortage) => void;
}

/** Undo, Randomize and Share, under whatever stands in the way of a draw. */
export function SetupActions({ game, fresh, onRandomize, areBoxesOpen, onMend }: Props): ReactNode {
  const { t } = useTranslation();
  const shortages = explainShortages(game, useSettings(game));
  const notices = (fresh.isRefused || shortages.length > 0) && (
    <>
      <OfflineNotice fresh={fresh} />
      <Shortages
        game={game}
        shortages={shortages}
        onMend={areBoxesOpen && shortages[0]?.cause === "boxes" ? undefined : onMend}
      />
    </>
  );
  return (
    <ActionBar notices={notices}>
      <UndoButton gameId={game.id} />
      <Pill
        main
        label={t("setup.randomize")}
        busy={fresh.isWaiting}
        onPress={onRandomize}
        style={styles.randomize}
      />
      <ShareButton game={game} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  randomize: { flex: 1, paddingHorizontal: 8 },
});
