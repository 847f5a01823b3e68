import type { Game, Setup } from "@randomizer/engine";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCatalogueWords } from "../../i18n/catalogueWords";
import { MapBlock, type MapEditing } from "../map/MapBlock";
import { Notice } from "../shared/Notice";
import { Notes } from "./Block";
import { blockFor } from "./blockFor";
import { readResult } from "./resultReader";
import { ResultSummary } from "./ResultSummary";

interface Props {
  game: Game;
  setup: Setup;
  title: string;
  /** Without it the result is read-only. */
  editing?: MapEditing;
}

/** Shows a setup from its stored ids. It never draws again. */
export const ResultView = memo(function ResultView({
  game,
  setup,
  title,
  editing,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View testID="result" style={styles.result}>
      <ResultSummary game={game} setup={setup} title={title} />
      {setup.dataVersion !== game.dataVersion && <Notice text={t("result.olderData")} />}
      {setup.mapLayout && <MapBlock game={game} setup={setup} editing={editing} />}
      <DealtBlocks game={game} setup={setup} />
    </View>
  );
});

const DealtBlocks = memo(
  function DealtBlocks({ game, setup }: Pick<Props, "game" | "setup">): ReactNode {
    const reader = readResult(game, setup, useCatalogueWords());
    return (
      <>
        <Notes notes={reader.notesOf()} />
        {reader.keys.map((key) => {
          const BlockView = blockFor(game.ruleset, key, reader);
          return BlockView && <BlockView key={key} reader={reader} sectionKey={key} />;
        })}
      </>
    );
  },
  // Turning a sector makes a new setup with the same sections.
  (before, after) => before.game === after.game && before.setup.sections === after.setup.sections
);

const styles = StyleSheet.create({
  result: { gap: 12 },
});
