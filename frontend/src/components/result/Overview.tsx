import { type Note, type ShownSeat, TURN_ORDER } from "@randomizer/engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useListView } from "../list/listView";
import type { RowContext } from "./blockRows";
import { Heading } from "./Heading";
import type { Panes } from "./panes";
import { Seats } from "./Seats";

interface Props {
  panes: Panes;
  summary: ReactNode;
  /** The seats, and any pool that they pick from. */
  picks: ReactNode;
  /** Absent where there is none, or it has a pane of its own. */
  map?: ReactNode;
}

/** A map is about as tall as wide, and the rest takes about this much. More would only be empty. */
const ROOM_BESIDES_MAP = 228;

/** A result's first screenful. A map takes whatever height the rest leaves it. */
export function Overview({ panes, summary, picks, map }: Props): ReactNode {
  const isBeside = panes.map === "beside";
  const tallest = panes.mapWidth + (isBeside ? ROOM_BESIDES_MAP / 2 : ROOM_BESIDES_MAP);
  const minHeight = useListView(({ height }) => (map ? Math.min(height, tallest) : undefined));
  return (
    <View style={{ minHeight }}>
      {summary}
      {isBeside ? (
        <View style={styles.abreast}>
          <View style={styles.fill}>{picks}</View>
          <View style={{ width: panes.mapWidth }}>{map}</View>
        </View>
      ) : (
        <>
          {picks}
          {map}
        </>
      )}
    </View>
  );
}

interface PlayersProps {
  seats: readonly ShownSeat[];
  /** What the game says about its order of play, in place of "clockwise". */
  orderNotes: readonly Note[];
  context: RowContext;
}

/** Who starts, and the seats. */
export function Players({ seats, orderNotes, context }: PlayersProps): ReactNode {
  const { words, seatNames, changes } = context;
  const { t } = words;
  if (seats.length === 0) return null;
  const starter = seats.find(({ turn }) => turn === 1)?.seat;
  const handKeys = new Set(seats.flatMap(({ hands }) => hands.map(({ key }) => key)));
  const targets = [...(starter ? [TURN_ORDER] : []), ...handKeys].map((key) => ({ key }));
  const chairs = t(orderNotes.length > 0 ? "result.hostHint" : "result.seatsHint");
  const hints = [seats.length > 1 && seatNames.hasNumbers && chairs, ...orderNotes.map(words.note)];
  return (
    <View testID="seats">
      <Heading
        title={starter ? t("result.starts", { name: seatNames.of(starter) }) : t("result.seats")}
        hint={hints.filter(Boolean).join(" ")}
        redraws={{ title: t("result.seats"), targets }}
        isChanged={changes.some(({ key }) => key === TURN_ORDER)}
      />
      <Seats seats={seats} context={context} />
    </View>
  );
}

const styles = StyleSheet.create({
  abreast: { flexGrow: 1, flexDirection: "row-reverse" },
  fill: { flex: 1 },
});
