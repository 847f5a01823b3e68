import type { Game, Setup } from "@randomizer/engine";
import { memo, type ReactNode, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useCatalogueWords } from "../../i18n/catalogueWords";
import { themedStyles } from "../../theme/theme";
import { MapBlock, type MapEditing } from "../map/MapBlock";
import { Notice } from "../shared/Notice";
import { Notes } from "./Block";
import { blockFor } from "./blockFor";
import { readResult, type ResultReader } from "./resultReader";
import { ResultSummary } from "./ResultSummary";

/** About as many pieces as fill a phone's screen. */
const PIECES_IN_VIEW = 7;

interface Props {
  game: Game;
  setup: Setup;
  title: string;
  /** Without it the result is read-only. */
  editing?: MapEditing;
}

/**
 * Shows a setup from its stored ids, and never draws again. The first screenful is painted at
 * once. The rest follows without holding up a tap, and stays unseen until it is up to date.
 */
export const ResultView = memo(function ResultView({
  game,
  setup,
  title,
  editing,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const lagging = useDeferredValue<Setup | null>(setup, null);
  const isBehind = !isSameDraw(lagging, setup);

  return (
    <View
      testID="result"
      aria-busy={isBehind}
      style={[styles.blocks, !lagging && { minHeight: height }]}
    >
      <ResultSummary game={game} setup={setup} title={title} />
      {setup.dataVersion !== game.dataVersion && <Notice text={t("result.olderData")} />}
      {setup.mapLayout && <MapBlock game={game} setup={setup} editing={editing} />}
      <Blocks game={game} setup={setup} part="first" />
      <View style={styles.rest}>
        {lagging && <Blocks game={game} setup={lagging} part="rest" />}
        {isBehind && <View style={styles.curtain} />}
      </View>
    </View>
  );
});

/** Turning a sector makes a new setup with the same sections. */
function isSameDraw(a: Setup | null, b: Setup): boolean {
  return a?.sections === b.sections;
}

const Blocks = memo(
  function Blocks({
    game,
    setup,
    part,
  }: Pick<Props, "game" | "setup"> & { part: "first" | "rest" }): ReactNode {
    const reader = readResult(game, setup, useCatalogueWords());
    const fold = keysInView(reader);
    const keys = part === "first" ? reader.keys.slice(0, fold) : reader.keys.slice(fold);
    return (
      <>
        {part === "first" && <Notes notes={reader.notesOf()} />}
        {keys.map((key) => {
          const BlockView = blockFor(game.ruleset, key, reader);
          return BlockView && <BlockView key={key} reader={reader} sectionKey={key} />;
        })}
      </>
    );
  },
  (before, after) => before.game === after.game && isSameDraw(before.setup, after.setup)
);

function keysInView({ keys, setup, piecesOf }: ResultReader): number {
  let room = setup.mapLayout ? 0 : PIECES_IN_VIEW;
  let count = 0;
  for (const key of keys) {
    if (room <= 0) break;
    // A heading takes about as much room as a piece.
    room -= 1 + piecesOf(key).length;
    count++;
  }
  return count;
}

const useStyles = themedStyles((colors) => ({
  blocks: { gap: 12 },
  // With a transform, a browser moves these without repainting when what is above them grows.
  rest: { gap: 12, transform: [{ translateY: 0 }] },
  curtain: { position: "absolute", inset: 0, backgroundColor: colors.page },
}));
