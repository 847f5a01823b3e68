import {
  type Change,
  foldGrid,
  type Grid,
  type Label,
  type ShownBlock,
  type ShownComponent,
} from "@randomizer/engine";
import chunk from "lodash/chunk";
import isEqual from "lodash/isEqual";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import type { SeatNames } from "../../i18n/seatNames";
import { useWords, type Words } from "../../i18n/words";
import { raisedOn, themedStyles } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { type CardShape, columnsFor, mostColumns, pictureSizeOf, type Space } from "./cells";
import { CELL, Columns } from "./Columns";
import { ComponentCard } from "./ComponentCard";
import { Subheading } from "./Heading";

/** A longer row on the table is one of small tokens. */
const MOST_TILES_ABREAST = 6;

/** What turns a block into rows. */
export interface RowContext {
  space: Space;
  words: Words;
  seatNames: SeatNames;
  changes: readonly Change[];
}

export function isChanged(
  { key, seat, index }: ShownComponent,
  changes: readonly Change[]
): boolean {
  return (
    index !== undefined &&
    changes.some((one) => one.key === key && one.seat === seat && one.index === index)
  );
}

/** A block as rows that a list can mount one by one. */
export function blockRows(block: ShownBlock, context: RowContext): ReactNode[] {
  const { title, imageUrl } = block;
  const heading = title
    ? [<Subheading key="title" title={context.words.name(title)} imageUrl={imageUrl} />]
    : [];
  if (block.shape === "list") return [...heading, ...listRows(block, context)];
  if (block.shape === "sets") return [...heading, ...setRows(block.sets, context)];
  return [...heading, ...gridRows(block, context)];
}

function listRows(
  { components, isOneColumn }: Extract<ShownBlock, { shape: "list" }>,
  context: RowContext
): ReactNode[] {
  const { space } = context;
  const shape = space.isLarge && !isOneColumn && components.length > 1 ? "poster" : "line";
  const columns = isOneColumn ? 1 : columnsFor(shape, components.length, space);
  return chunk(components, columns).map((line) => cardRow(line, shape, columns, context));
}

function gridRows(grid: Grid, context: RowContext): ReactNode[] {
  const { space, words, seatNames } = context;
  const shape =
    grid.shape === "marks" ? "mark" : grid.columnCount > MOST_TILES_ABREAST ? "token" : "tile";
  const strips = foldGrid(grid, mostColumns(space.isLarge ? "tile" : shape, space));
  return strips.flatMap(({ columnCount, labels, lines }) => [
    ...(labels ? [<Labels key="labels" labels={labels} columns={columnCount} />] : []),
    ...lines.flatMap(({ seat, pile, components, span }, index) => {
      const row = cardRow(
        components,
        shape,
        Math.max(components.length, Math.floor(columnCount / span)),
        context,
        columnCount
      );
      const owner = seat && seat !== lines[index - 1]?.seat ? seatNames.of(seat) : "";
      const title = [owner, pile && words.name(pile)].filter(Boolean).join(" · ");
      return title ? [<Subheading key="line" title={title} isQuiet />, row] : [row];
    }),
  ]);
}

/** `sizedAs` is the number of columns that sets the pictures' size, where a cell spans several. */
function cardRow(
  components: ShownComponent[],
  shape: CardShape,
  columns: number,
  { space, changes }: RowContext,
  sizedAs = columns
): ReactNode {
  const changed = components.map((shown) => isChanged(shown, changes));
  return (
    <CardRow
      {...{ components, changed, shape, columns }}
      pictureSize={pictureSizeOf(shape, sizedAs, space)}
    />
  );
}

interface CardRowProps {
  components: ShownComponent[];
  changed: boolean[];
  shape: CardShape;
  columns: number;
  pictureSize: number;
}

// Every edit lays the result out anew, so rows are compared by value.
const CardRow = memo(function CardRow({ components, changed, columns, ...card }: CardRowProps) {
  return (
    <Columns count={columns}>
      {components.map((shown, index) => (
        <ComponentCard key={index} shown={shown} isChanged={changed[index]} {...card} />
      ))}
    </Columns>
  );
}, isEqual);

function setRows(sets: ShownComponent[][], { space, changes }: RowContext): ReactNode[] {
  // A large picture leaves a line no room for a second set on a phone.
  const columns = columnsFor(
    "line",
    sets.length,
    space.isLarge ? { ...space, width: space.width / 1.5 } : space
  );
  const pictureSize = pictureSizeOf("line", columns, space);
  return chunk(sets, columns).map((line, row) => (
    <Columns key={row} count={columns}>
      {line.map((set, column) => (
        <SetCard key={column}>
          {set.map((shown, index) => (
            <ComponentCard
              key={index}
              isBare
              shape="line"
              {...{ shown, pictureSize }}
              isChanged={isChanged(shown, changes)}
            />
          ))}
        </SetCard>
      ))}
    </Columns>
  ));
}

function SetCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View testID="set" style={[CELL, styles.set]}>
      {children}
    </View>
  );
}

function Labels({ labels, columns }: { labels: Label[]; columns: number }): ReactNode {
  const words = useWords();
  const styles = useStyles();
  return (
    <Columns count={columns}>
      {labels.map((label, index) => (
        <AppText key={index} variant="tag" tone="primary" style={[CELL, styles.label]}>
          {words.name(label)}
        </AppText>
      ))}
    </Columns>
  );
}

const useStyles = themedStyles((colors) => ({
  set: { ...raisedOn(colors), borderRadius: 14 },
  label: { alignSelf: "flex-end", marginBottom: -2, textAlign: "center" },
}));
