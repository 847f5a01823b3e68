import {
  type Change,
  type Game,
  layOutResult,
  MAP_KEY,
  type Setup,
  type ShownComponent,
} from "@randomizer/engine";
import upperFirst from "lodash/upperFirst";
import { Fragment, type ReactNode, type RefObject } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GameMap, type HandEdit } from "../../games";
import { seatNamesFor } from "../../i18n/seatNames";
import { useWords } from "../../i18n/words";
import { GUTTER, useTheme } from "../../theme/theme";
import { GrowingList, type ListHandle, type ListRow } from "../list/GrowingList";
import { SCREEN_ONLY } from "../ui/platformProps";
import type { RowContext } from "./blockRows";
import { useSpace } from "./cells";
import { JumpChips } from "./JumpChips";
import { LayOutButton } from "./LayOutButton";
import { Notes } from "./Notes";
import { Overview, Players } from "./Overview";
import { panesFor } from "./panes";
import { type RedrawRequest, ResultContext } from "./resultContext";
import { rowKeyOf, sectionRows } from "./sectionRows";
import { Summary } from "./Summary";

/** The rows that a screen may jump to. */
export const PAGE_TOP = "heading";
export const RESULT_TOP = "result";

const MIN_SECTIONS_FOR_CHIPS = 4;
const NO_CHANGES: readonly Change[] = [];
/** A printed sheet is about this wide, whatever the window is. */
const PAPER_WIDTH = 680;

interface Props {
  game: Game;
  setup?: Setup & { names?: string[] };
  list: RefObject<ListHandle | null>;
  /** Above the result, or alone where there is none. */
  heading?: ReactNode;
  /** About the result as a whole, at its top. */
  notice?: ReactNode;
  /** Stands beside "Lay it out". */
  action?: ReactNode;
  floating?: ReactNode;
  /** What the last edit changed. */
  changes?: readonly Change[];
  onSelect: (shown: ShownComponent) => void;
  onCopySeed: () => void;
  onLayOut: () => void;
  /** Without these the result is read-only. */
  onRedraw?: (request: RedrawRequest) => void;
  onHandEdit?: (edit: HandEdit) => void;
}

/** Shows a setup from its stored ids, and never draws again. */
export function ResultPage(props: Props): ReactNode {
  const { game, setup, list, heading, notice, action, floating, changes = NO_CHANGES } = props;
  const { onSelect, onCopySeed, onLayOut } = props;
  const words = useWords();
  const { t } = words;
  const { isPrinting } = useTheme();
  const { onRedraw, onHandEdit }: Partial<Props> = isPrinting ? {} : props;
  const { left, right } = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width - left - right;
  const hasMap = Boolean(setup?.mapLayout);
  const panes = panesFor(isPrinting ? PAPER_WIDTH : windowWidth, hasMap);
  const [listSpace, seatsSpace] = [useSpace(panes.listWidth), useSpace(panes.seatsWidth)];

  const jumpTo = (key: string): void => list.current?.jumpTo(key);
  const layOutButton = <LayOutButton onPress={onLayOut} />;
  const map = setup && hasMap && (
    <GameMap
      game={game}
      setup={setup}
      width={panes.mapWidth}
      changes={changes}
      action={layOutButton}
      onEdit={onHandEdit}
      onRedraw={
        onRedraw && (() => onRedraw({ title: t("map.title"), targets: [{ key: MAP_KEY }] }))
      }
    />
  );

  function resultRows(shown: Setup): ListRow[] {
    const seatNames = seatNamesFor(shown, words);
    const { seats, leading, notes, sections } = layOutResult(game, shown, seatNames.inNotes);
    const context: RowContext = { space: listSpace, words, seatNames, changes };
    const beside: RowContext = { ...context, space: seatsSpace };
    // Nothing may come between the seats and what they pick from, not even a map.
    const [above, below] = hasMap ? [leading, sections] : [[], [...leading, ...sections]];
    const orderNotes = notes.filter(({ about }) => about === "order" && seats.length > 0);

    const picks = (
      <>
        <Players seats={seats} orderNotes={orderNotes} context={beside} />
        {above
          .flatMap((section) => sectionRows(section, beside))
          .map(({ key, node }) => (
            <Fragment key={key}>{node}</Fragment>
          ))}
      </>
    );
    const summary = <Summary game={game} setup={shown} onCopySeed={onCopySeed} />;
    const overview = (
      <View testID="result">
        {notice}
        <Overview
          panes={panes}
          summary={summary}
          picks={picks}
          map={panes.map !== "pinned" && map}
        />
      </View>
    );
    // Folded notes are one short button, which shares the line.
    const notesAndActions = (
      <View style={styles.wrapping}>
        <Notes notes={notes.filter((note) => !orderNotes.includes(note))} />
        <View style={[styles.wrapping, styles.actions, !hasMap && styles.wide]} {...SCREEN_ONLY}>
          {!hasMap && layOutButton}
          {action}
        </View>
      </View>
    );
    const chips = [
      { rowKey: RESULT_TOP, title: t("result.top") },
      ...below.map((section) => ({
        rowKey: rowKeyOf(section),
        title: upperFirst(words.name(section.title)),
      })),
    ];
    const chipBar = <JumpChips chips={chips} onJump={jumpTo} />;
    return [
      { key: RESULT_TOP, node: overview, isAnchor: true },
      { key: "actions", node: notesAndActions },
      ...(below.length >= MIN_SECTIONS_FOR_CHIPS
        ? [{ key: "chips", node: chipBar, isSticky: true }]
        : []),
      ...below.flatMap((section) => sectionRows(section, context, leading.includes(section))),
    ];
  }

  return (
    <ResultContext value={{ game, onSelect, onRedraw }}>
      <View style={styles.page}>
        {panes.map === "pinned" && <View style={{ width: panes.mapWidth }}>{map}</View>}
        <GrowingList
          ref={list}
          rows={[
            { key: PAGE_TOP, node: heading, isAnchor: true },
            ...(setup ? resultRows(setup) : []),
          ]}
          firstCount={5}
          floating={floating}
          contentStyle={[styles.content, { maxWidth: panes.listWidth }]}
        />
      </View>
    </ResultContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: "row" },
  content: { width: "100%", alignSelf: "center", paddingBottom: 4 },
  wrapping: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  wide: { flexGrow: 1 },
  actions: { maxWidth: "100%", paddingHorizontal: GUTTER - 8 },
});
