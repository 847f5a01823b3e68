import type { Component, Game } from "@randomizer/engine";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { GrowingList } from "../../components/list/GrowingList";
import { Artwork } from "../../components/ui/Artwork";
import { Icon } from "../../components/ui/Icon";
import { LabeledRow } from "../../components/ui/LabeledRow";
import { useOverlay } from "../../components/ui/Overlay";
import { Pill } from "../../components/ui/Pill";
import { Sheet } from "../../components/ui/Sheet";
import { useWords } from "../../i18n/words";
import { clearPlayed, useChoices } from "../../store/choices";
import { toast } from "../../store/messages";
import { GUTTER } from "../../theme/theme";

/** The marked components that are still in the catalogue. */
export function usePlayedComponents(game: Game): Component[] {
  const { playedComponentIds = [] } = useChoices(game);
  return game.components.filter(({ id }) => playedComponentIds.includes(id));
}

export function PlayedSheet({ game }: { game: Game }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { close } = useOverlay();
  const { playedComponentIds = [] } = useChoices(game);
  // A cleared row stays, crossed out, so that no other moves under the finger.
  const [listed] = useState(usePlayedComponents(game));

  function clearAll(): void {
    close();
    clearPlayed(game, playedComponentIds);
    toast(t("played.cleared"));
  }

  const rows = listed.map((component) => {
    const { id, imageUrl } = component;
    const isCleared = !playedComponentIds.includes(id);
    const name = words.name(component);
    const node = (
      <LabeledRow
        label={name}
        aria-label={t("played.clearOne", { name })}
        isStruck={isCleared}
        disabled={isCleared}
        leading={<Artwork path={imageUrl} size={36} />}
        onPress={() => clearPlayed(game, [id])}
      >
        {!isCleared && <Icon name="close" tone="quiet" />}
      </LabeledRow>
    );
    return { key: id, node };
  });
  return (
    <Sheet title={t("played.title")} subtitle={t("played.hint")}>
      <GrowingList rows={rows} firstCount={10} />
      <Pill label={t("played.clearAll")} onPress={clearAll} style={styles.clear} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  clear: { margin: GUTTER },
});
