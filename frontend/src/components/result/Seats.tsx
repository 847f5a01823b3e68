import { ALL_HANDS, type ShownSeat } from "@randomizer/engine";
import chunk from "lodash/chunk";
import isEqual from "lodash/isEqual";
import { Fragment, memo, type ReactNode } from "react";
import { View } from "react-native";
import { useWords, type Words } from "../../i18n/words";
import { raisedOn, themedStyles } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { isChanged, type RowContext } from "./blockRows";
import { columnsFor, pictureSizeOf } from "./cells";
import { CELL, Columns } from "./Columns";
import { ComponentCard } from "./ComponentCard";
import { useResultContext } from "./resultContext";

const NAMED_TURNS = ["1", "2", "3", "4", "5", "6", "7"] as const;

/** "1st", and so on. Empty where there is no order of play. */
export function turnNameOf({ turn }: ShownSeat, { t }: Words): string {
  if (!turn) return "";
  const named = NAMED_TURNS[turn - 1];
  return named ? t(`result.turn.${named}`) : t("result.turn.later", { turn });
}

/** A card for each seat, in order of play. */
export function Seats({
  seats,
  context,
}: {
  seats: readonly ShownSeat[];
  context: RowContext;
}): ReactNode {
  const { space, seatNames, changes } = context;
  const hasHands = seats.some(({ hands }) => hands.length > 0);
  const columns = columnsFor(hasHands ? "line" : "turn", seats.length, space);
  const pictureSize = pictureSizeOf("line", columns, space);
  return chunk(seats, columns).map((line, row) => (
    <Columns key={row} count={columns}>
      {line.map((shown, column) => (
        <SeatCard
          key={column}
          shown={shown}
          name={seatNames.of(shown.seat)}
          pictureSize={pictureSize}
          changed={shown.hands.map(({ components }) =>
            components.map((one) => isChanged(one, changes))
          )}
        />
      ))}
    </Columns>
  ));
}

interface SeatProps {
  shown: ShownSeat;
  name: string;
  pictureSize: number;
  /** By hand and then by component. */
  changed: boolean[][];
}

// Every edit lays the result out anew, so seats are compared by value.
const SeatCard = memo(function SeatCard({ shown, name, pictureSize, changed }: SeatProps) {
  const words = useWords();
  const styles = useStyles();
  const { onRedraw } = useResultContext();
  const { seat, turn, label, hands } = shown;
  const [first, ...others] = hands.flatMap(({ components }) => components);
  const title = [
    turnNameOf(shown, words),
    name,
    label && words.name(label).replace(/ (?=\d)/, "\u00a0"),
  ]
    .filter(Boolean)
    .join(first ? " · " : "\n");
  const card = { isBare: true, shape: "line", pictureSize } as const;
  const titleText = (
    <AppText variant="tag" tone="primary" style={first ? styles.title : styles.bareTitle}>
      {title}
    </AppText>
  );

  function redraw(): void {
    // With one hand, the seat and that hand are the same thing.
    const several = hands.length > 1 ? hands.filter(({ components }) => components.length > 1) : [];
    const keys = [ALL_HANDS, ...several.map(({ key }) => key)];
    onRedraw?.({ title: name, targets: keys.map((key) => ({ key, seat })) });
  }

  const body =
    first && others.length === 0 ? (
      <ComponentCard {...card} shown={first} caption={title} isChanged={changed[0]?.[0]} />
    ) : (
      <>
        {onRedraw && first ? (
          <Tappable onPress={redraw} style={styles.header}>
            {titleText}
            <View role="img" aria-label={words.t("redraw.one")}>
              <Icon name="refresh" tone="primary" size={18} />
            </View>
          </Tappable>
        ) : (
          <View style={styles.plainHeader}>{titleText}</View>
        )}
        {hands.map(({ key, title: pile, components }, hand) => (
          <Fragment key={key}>
            {components.length > 1 && (
              <AppText variant="caption" tone="quiet" style={styles.pile}>
                {words.name(pile)}
              </AppText>
            )}
            {components.map((one, index) => (
              <ComponentCard
                key={index}
                {...card}
                shown={components.length > 1 ? one : { ...one, pile }}
                isChanged={changed[hand]?.[index]}
              />
            ))}
          </Fragment>
        ))}
      </>
    );
  return (
    <View testID={`seat-${seat}`} style={[CELL, styles.card, turn === 1 && styles.starter]}>
      {body}
    </View>
  );
}, isEqual);

const useStyles = themedStyles((colors) => ({
  card: { ...raisedOn(colors), paddingVertical: 1, borderRadius: 14 },
  starter: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -5,
    paddingVertical: 7,
    paddingHorizontal: 10,
  },
  plainHeader: { flexDirection: "row", padding: 6 },
  title: { flex: 1, paddingLeft: 2 },
  bareTitle: { flex: 1, textAlign: "center" },
  pile: { paddingHorizontal: 10 },
}));
