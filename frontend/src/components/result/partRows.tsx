import { type Grid, type GridLine, type Part, type Row, type ShownPiece } from "@randomizer/engine";
import type { TFunction } from "i18next";
import chunk from "lodash/chunk";
import upperFirst from "lodash/upperFirst";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import type { ListRow } from "../list/WindowedList";
import { Columns } from "./Columns";
import { evenColumns } from "./fitting";
import { Heading, Subheading } from "./Heading";
import { cellWidthOf, columnsFor, fittedStrips, leastWidthOf, type Room } from "./measure";
import { Notes } from "./Notes";
import { Piece } from "./Piece";

type Line = Omit<ListRow, "key">;

const LINE_PICTURE = 44;
const TILE_PICTURE = 48;
const MIN_CARD_WIDTH = 170;

export function headingKeyOf({ id }: Part): string {
  return `${id} 0`;
}

/** A part as lines that the list can mount one by one. */
export function partRows(part: Part, room: Room, t: TFunction): ListRow[] {
  const { words } = room;
  const title = upperFirst(words.name(part.title));
  const targets = part.keys.map((key) => ({ key }));
  const lines: Line[] = [
    { estimate: 44, render: () => <Heading title={title} targets={targets} /> },
    ...part.rows.flatMap((row) => linesOf(row, room, t)),
  ];
  if (part.notes.length > 0)
    lines.push({ estimate: 44, render: () => <Notes notes={part.notes.map(words.note)} /> });
  return lines.map((line, index) => ({ ...line, key: `${part.id} ${index}` }));
}

function linesOf(row: Row, room: Room, t: TFunction): Line[] {
  switch (row.kind) {
    case "title":
      return [subheading(room.words.name(row.title), row.imageUrl)];
    case "list":
      return listLines(row, room);
    case "grid":
      return gridLines(row, room, t);
    case "sets":
      return setLines(row.sets, room);
  }
}

function subheading(title: string, imageUrl?: string): Line {
  return { estimate: 22, render: () => <Subheading title={title} imageUrl={imageUrl} /> };
}

function abreast<T>(
  items: readonly T[],
  count: number,
  estimate: number,
  show: (item: T, index: number) => ReactNode
): Line[] {
  return chunk(items, count).map((line) => ({
    estimate,
    render: () => <Columns count={count}>{line.map(show)}</Columns>,
  }));
}

function mostCards({ width, textScale }: Room, count: number): number {
  return Math.min(count, Math.max(2, Math.floor(width / (MIN_CARD_WIDTH * textScale))));
}

function listLines({ pieces, isOneColumn }: Extract<Row, { kind: "list" }>, room: Room): Line[] {
  const most = isOneColumn ? 1 : columnsFor(pieces, mostCards(room, pieces.length), room);
  return abreast(pieces, evenColumns(pieces.length, most), 60, (piece, index) => (
    <Piece key={index} piece={piece} shape="line" pictureSize={LINE_PICTURE * pictureScale(room)} />
  ));
}

function setLines(sets: ShownPiece[][], room: Room): Line[] {
  const count = columnsFor(sets.flat(), mostCards(room, sets.length), room);
  return abreast(sets, count, 160, (set, index) => (
    <Card key={index} testID="set" style={styles.set}>
      {set.map((piece, place) => (
        <Piece
          key={place}
          isBare
          piece={piece}
          shape="line"
          pictureSize={36 * pictureScale(room)}
        />
      ))}
    </Card>
  ));
}

function gridLines(grid: Grid, room: Room, t: TFunction): Line[] {
  return fittedStrips(grid, room).flatMap(({ columnCount, labels = [], lines }) => [
    ...abreast(labels, columnCount, 26, (label, index) => (
      <AppText key={index} variant="tag" tone="primary" style={styles.label}>
        {room.words.name(label)}
      </AppText>
    )),
    ...lines.flatMap((line, index) => {
      const { seat } = line;
      const tiles = tileLine(line, columnCount, room);
      return seat && seat !== lines[index - 1]?.seat
        ? [subheading(t("result.seat", { seat })), tiles]
        : tiles;
    }),
  ]);
}

function tileLine({ pieces, span }: GridLine, columnCount: number, room: Room): Line {
  const size = Math.min(
    TILE_PICTURE * pictureScale(room),
    Math.floor(cellWidthOf(room, columnCount)) - 12
  );
  const leastWidthIn = (piece: ShownPiece): number =>
    Math.min(room.width, leastWidthOf(piece, "tile", room));
  return {
    estimate: 100,
    render: () => (
      <Columns
        count={Math.max(pieces.length, Math.floor(columnCount / span))}
        leastWidths={pieces.map(leastWidthIn)}
      >
        {pieces.map((piece, index) => (
          <Piece key={index} piece={piece} shape="tile" pictureSize={size} />
        ))}
      </Columns>
    ),
  };
}

export function pictureScale({ isTablet }: Room): number {
  return isTablet ? 1.25 : 1;
}

const styles = StyleSheet.create({
  set: { flexGrow: 1, paddingVertical: 3, borderRadius: 14 },
  label: { marginTop: "auto", textAlign: "center" },
});
