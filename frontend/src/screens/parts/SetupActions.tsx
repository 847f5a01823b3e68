import { checkSettings, type Game } from "@randomizer/engine";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionBar } from "../../components/setup/ActionBar";
import { Shortages } from "../../components/setup/Shortages";
import { IconButton } from "../../components/shared/IconButton";
import { Notice } from "../../components/shared/Notice";
import { Pill } from "../../components/shared/Pill";
import { announce } from "../../store/messages";
import { undo, useUndoStore } from "../../store/results";
import { newSeed } from "../../utils/seeds";
import { ShareButton } from "./ShareButton";
import type { Randomizer } from "./useRandomize";
import { useSettings } from "./useSettings";

interface ButtonsProps {
  game: Game;
  randomizer: Randomizer;
  onUndone: () => void;
}

interface Props extends ButtonsProps {
  onEditExclusions: () => void;
  onEditExpansions: () => void;
}

/** Undo, Randomize and Share, under whatever stands in the way of a draw. */
export function SetupActions({ game, randomizer, onUndone, ...fixes }: Props): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings(game);
  const problems = checkSettings(game, settings);
  const notices = (randomizer.isOffline || problems.length > 0) && (
    <>
      {randomizer.isOffline && <Notice text={t("setup.offline")} hint={t("setup.offlineHint")} />}
      <Shortages game={game} settings={settings} problems={problems} {...fixes} />
    </>
  );
  return (
    <ActionBar notices={notices}>
      <Buttons game={game} randomizer={randomizer} onUndone={onUndone} />
    </ActionBar>
  );
}

const Buttons = memo(function Buttons({ game, randomizer, onUndone }: ButtonsProps): ReactNode {
  const { t } = useTranslation();
  const canUndo = useUndoStore(({ replaced }) => Boolean(replaced.get(game.id)?.length));

  function undoDraw(): void {
    undo(game.id);
    announce(t("setup.undone"));
    onUndone();
  }

  return (
    <>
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
        busy={randomizer.isWaiting}
        onPress={() => randomizer.draw(newSeed())}
        style={styles.randomize}
      />
      <ShareButton gameId={game.id} />
    </>
  );
});

const styles = StyleSheet.create({
  randomize: { flex: 1, paddingHorizontal: 8 },
});
