import { type Game, layOutResult, MAP_KEY, type Setup } from "@randomizer/engine";
import upperFirst from "lodash/upperFirst";
import { type ReactNode, type RefObject, useContext } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GameMap, type HandEdit, hasMap } from "../../games";
import { useCatalogueWords } from "../../i18n/words";
import { GUTTER, TABLET_TYPE_SCALE, TABLET_WIDTH } from "../../theme/theme";
import { TextScaleContext } from "../ui/TextScale";
import { type ListHandle, type ListRow, WindowedList } from "../list/WindowedList";
import { JumpChips } from "./JumpChips";
import type { Room } from "./measure";
import { Notes } from "./Notes";
import { panesFor } from "./panes";
import { headingKeyOf, partRows, pictureScale } from "./partRows";
import { Seats } from "./Seats";
import { ResultContext, type Selection } from "./selection";
import { Summary } from "./Summary";

/** The rows that a screen may jump to. */
export const CONTROLS_TOP = "controls";
export const RESULT_TOP = "result";

const MIN_PARTS_FOR_CHIPS = 4;
const NO_MARKS: ReadonlySet<string> = new Set();

interface Props {
  game: Game;
  setup?: Setup;
  list: RefObject<ListHandle | null>;
  /** Above the result, or alone where there is none. */
  controls?: ReactNode;
  /** A word on the result as a whole, at its top. */
  notice?: ReactNode;
  marks?: ReadonlySet<string>;
  onSelect: (selection: Selection) => void;
  onCopySeed: () => void;
  /** Without it the result is read-only. */
  onEdit?: (edit: HandEdit) => void;
}

/** Shows a setup from its stored ids, and never draws again. */
export function ResultPage(props: Props): ReactNode {
  const {
    game,
    setup,
    list,
    controls,
    notice,
    marks = NO_MARKS,
    onSelect,
    onCopySeed,
    onEdit,
  } = props;
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isTablet = width >= TABLET_WIDTH;
  const textScale = useContext(TextScaleContext) * (isTablet ? TABLET_TYPE_SCALE : 1);

  const isMapped = setup !== undefined && hasMap(game, setup);
  const panes = panesFor(width - left - right, height - top - bottom, isMapped);
  const roomIn = (paneWidth: number): Room => ({
    game,
    words,
    textScale,
    isTablet,
    width: paneWidth - 2 * GUTTER,
  });
  const room = roomIn(panes.listWidth);
  const { seats = [], notes = [], parts = [] } = setup ? layOutResult(game, setup) : {};

  const onRedraw = (): void => onSelect({ title: t("map.title"), targets: [{ key: MAP_KEY }] });
  const map = isMapped && (
    <GameMap
      game={game}
      setup={setup}
      width={panes.mapWidth}
      maxHeight={panes.mapHeight}
      onEdit={onEdit}
      onRedraw={onEdit && onRedraw}
    />
  );
  const lead = setup && (
    <View testID="result">
      {notice}
      <Summary game={game} setup={setup} onCopySeed={onCopySeed} />
      <View style={panes.map === "beside" && styles.abreast}>
        <View style={panes.map === "beside" && styles.fill}>
          {seats.length > 0 && (
            <Seats
              seats={seats}
              room={roomIn(panes.seatsWidth)}
              pictureSize={36 * pictureScale(room)}
            />
          )}
        </View>
        {panes.map !== "pinned" && <View style={isMapped && { width: panes.mapWidth }}>{map}</View>}
      </View>
    </View>
  );

  const chips = [
    { rowKey: RESULT_TOP, title: t("result.top") },
    ...parts.map((part) => ({
      rowKey: headingKeyOf(part),
      title: upperFirst(words.name(part.title)),
    })),
  ];
  const jumpTo = (key: string): void => list.current?.jumpTo(key);
  const head: ListRow[] = [
    { key: CONTROLS_TOP, estimate: controls ? 300 : 0, render: () => controls },
    ...(lead ? [{ key: RESULT_TOP, estimate: panes.leadEstimate, render: () => lead }] : []),
  ];
  const bar = {
    key: "chips",
    estimate: 44,
    render: () => <JumpChips chips={chips} onJump={jumpTo} />,
  };
  const rows = [
    ...(notes.length > 0
      ? [{ key: "notes", estimate: 44, render: () => <Notes notes={notes.map(words.note)} /> }]
      : []),
    ...parts.flatMap((part) => partRows(part, room, t)),
  ];

  return (
    <ResultContext value={{ game, onSelect, marks, canRedraw: onEdit !== undefined }}>
      <View style={styles.page}>
        {panes.map === "pinned" && (
          <ScrollView tabIndex={0} style={[styles.pinned, { width: panes.mapWidth }]}>
            {map}
          </ScrollView>
        )}
        <WindowedList
          ref={list}
          head={head}
          bar={parts.length >= MIN_PARTS_FOR_CHIPS ? bar : undefined}
          rows={rows}
          contentStyle={[styles.content, { maxWidth: panes.listWidth }]}
        />
      </View>
    </ResultContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: "row" },
  pinned: { flexGrow: 0, flexShrink: 0 },
  content: { width: "100%", alignSelf: "center", paddingBottom: 8 },
  abreast: { flexDirection: "row-reverse" },
  fill: { flex: 1 },
});
