import { ALL_HANDS, type SeatEntry, type Target, TURN_ORDER } from "@randomizer/engine";
import chunk from "lodash/chunk";
import isEqual from "lodash/isEqual";
import { Fragment, memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCatalogueWords } from "../../i18n/words";
import { themedStyles } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { Columns } from "./Columns";
import { countAbreast, evenColumns } from "./fitting";
import { Heading } from "./Heading";
import { CELL_GAP, columnsFor, type Room } from "./measure";
import { Piece } from "./Piece";
import { useResultContext } from "./selection";

const NAMED_TURNS = ["1", "2", "3", "4", "5", "6", "7"] as const;
const BARE_SEAT_WIDTH = 60;

interface Props {
  seats: readonly SeatEntry[];
  room: Room;
  pictureSize: number;
}

/** Who starts, and a card for each seat in order of play. */
export const Seats = memo(SeatCards, isEqual);

// Every change lays the result out anew, so seats are compared by value.
function SeatCards({ seats, room, pictureSize }: Props): ReactNode {
  const { t } = useTranslation();
  const starter = seats.find(({ turn }) => turn === 1)?.seat;
  const pieces = seats.flatMap(({ hands }) => hands.flatMap((hand) => hand.pieces));
  const keys = new Set(seats.flatMap(({ hands }) => hands.map(({ key }) => key)));
  const targets: Target[] = [...(starter ? [TURN_ORDER] : []), ...keys].map((key) => ({ key }));
  const abreast =
    pieces.length > 0
      ? columnsFor(pieces, Math.min(seats.length, room.width > 700 ? 4 : 2), room)
      : countAbreast(room.width, BARE_SEAT_WIDTH * room.textScale, CELL_GAP, seats.length);
  const columns = evenColumns(seats.length, abreast);

  return (
    <View testID="seats">
      <Heading
        title={starter ? t("result.starts", { seat: starter }) : t("result.seats")}
        hint={seats.length > 1 ? t("result.seatsHint") : undefined}
        subject={t("result.seats")}
        targets={targets}
      />
      {chunk(seats, columns).map((line, index) => (
        <Columns key={index} count={columns}>
          {line.map((entry, place) => (
            <Seat key={place} entry={entry} pictureSize={pictureSize} />
          ))}
        </Columns>
      ))}
    </View>
  );
}

function Seat({ entry, pictureSize }: { entry: SeatEntry; pictureSize: number }): ReactNode {
  const { t } = useTranslation();
  const words = useCatalogueWords();
  const styles = useStyles();
  const { canRedraw, onSelect } = useResultContext();
  const { seat, turn, label, hands } = entry;
  const pieces = hands.flatMap((hand) => hand.pieces);
  const name = t("result.seat", { seat });
  const named = turn && NAMED_TURNS[turn - 1];
  const ordinal = turn && (named ? t(`result.turn.${named}`) : t("result.turn.later", { turn }));
  const title = (
    <View>
      <AppText variant="tag" tone="primary">
        {[ordinal, name].filter(Boolean).join(pieces.length > 0 ? " · " : "\n")}
      </AppText>
      {label && <AppText variant="caption">{words.name(label)}</AppText>}
    </View>
  );
  const targets = [
    ALL_HANDS,
    ...hands.filter((hand) => hand.pieces.length > 1).map(({ key }) => key),
  ];
  const [only] = pieces.length === 1 ? pieces : [];

  return (
    <View testID={`seat-${seat}`} style={[styles.card, turn === 1 && styles.starter]}>
      {only ? (
        <Piece isBare piece={only} shape="line" pictureSize={pictureSize} lead={title} />
      ) : canRedraw && pieces.length > 0 ? (
        <Tappable
          onPress={() => onSelect({ title: name, targets: targets.map((key) => ({ key, seat })) })}
          style={styles.header}
        >
          <View style={styles.title}>{title}</View>
          <View role="img" aria-label={t("redraw.one")}>
            <Icon name="refresh" tone="primary" size={18} />
          </View>
        </Tappable>
      ) : (
        <View style={styles.plainHeader}>{title}</View>
      )}
      {!only &&
        hands.map((hand) => (
          <Fragment key={hand.key}>
            {hand.pieces.length > 1 && (
              <AppText variant="caption" tone="quiet" style={styles.handTitle}>
                {words.name(hand.title)}
              </AppText>
            )}
            {hand.pieces.map((piece, index) => (
              <Piece key={index} isBare piece={piece} shape="line" pictureSize={pictureSize} />
            ))}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexGrow: 1, paddingVertical: 2, borderRadius: 14, backgroundColor: colors.raised },
  starter: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -4,
    paddingVertical: 6,
    paddingHorizontal: 10,
  },
  plainHeader: { paddingVertical: 6, paddingHorizontal: 10 },
  title: { flex: 1 },
  handTitle: { paddingHorizontal: 10 },
}));
