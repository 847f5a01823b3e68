import { chunked, groupedBy } from "../lists";
import type { Block } from "../model/view";
import type { GridLine, Row } from "./rows";
import type { HeldPiece, Tray } from "./tray";

type Shaped<Shape extends Block["shape"]> = Extract<Block, { shape: Shape }>;

/** Takes a block's pieces from the tray. No rows if there are none. */
export function rowsOf(block: Block, tray: Tray): Row[] {
  const take = (): HeldPiece[][] =>
    block.take.map(({ key, count }) => tray.take(key, count)).filter(({ length }) => length > 0);
  const taken = take();
  if (taken.length === 0) return [];

  const base = tray.components.get(block.on ?? "");
  const title = block.name ? block : base;
  const heading: Row[] = title ? [{ kind: "title", title, imageUrl: base?.imageUrl }] : [];
  switch (block.shape) {
    case "list": {
      const { upward = false } = block;
      const pieces = upward ? taken.flat().reverse() : taken.flat();
      return [...heading, { kind: "list", pieces, isOneColumn: upward }];
    }
    case "grid":
      return [...heading, gridOf(block, taken)];
    case "marks":
      return [...heading, marksOf(block, taken.flat(), tray)];
    case "sets": {
      const sets = [];
      // The first key sets the number of sets, so another's surplus is left for a later block.
      for (let set = taken; set.length > 0; set = hasMore(block, tray) ? take() : []) {
        sets.push(set.flat());
      }
      return [...heading, { kind: "sets", sets }];
    }
  }
}

function hasMore({ take: [first] }: Block, tray: Tray): boolean {
  return first !== undefined && tray.has(first.key);
}

function gridOf({ columns, shortRowOnTop }: Shaped<"grid">, taken: HeldPiece[][]): Row {
  const labels = typeof columns === "number" ? undefined : columns;
  const columnCount = labels?.length ?? Number(columns);
  const linesOf = (pieces: HeldPiece[]): GridLine[] => {
    const short = shortRowOnTop ? pieces.length % columnCount : 0;
    const seat = pieces[0]?.seat;
    const full = chunked(pieces.slice(short), columnCount).map((line) => ({
      seat,
      pieces: line,
      span: 1,
    }));
    const top = { seat, pieces: pieces.slice(0, short), span: Math.floor(columnCount / short) };
    return short > 0 ? [top, ...full] : full;
  };
  const hands = taken.flatMap((pieces) => groupedBy(pieces, ({ seat }) => seat));
  return { kind: "grid", columnCount, labels, lines: hands.flatMap(linesOf) };
}

function marksOf({ along }: Shaped<"marks">, drawn: HeldPiece[], tray: Tray): Row {
  const type = drawn.find(({ component }) => component)?.component?.type;
  const others = [...tray.components.values()]
    .filter((piece) => piece.type === type && !drawn.some(({ id }) => id === piece.id))
    .map((component) => ({ id: component.id, component, isMarked: false }));
  const rankOf = ({ component }: HeldPiece): number => Number(component?.attrs[along] ?? 0);
  const pieces = [...drawn.map((piece) => ({ ...piece, isMarked: true })), ...others];
  pieces.sort((a, b) => rankOf(a) - rankOf(b));
  return { kind: "grid", columnCount: pieces.length, lines: [{ pieces, span: 1 }] };
}
