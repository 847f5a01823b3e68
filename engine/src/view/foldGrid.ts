import { chunked, range } from "../lists";
import type { Row } from "./rows";

export type Grid = Extract<Row, { kind: "grid" }>;

/** Cuts a grid into equal strips of at most `most` columns, so that each column stays whole. */
export function foldGrid(grid: Grid, most: number): Grid[] {
  const stripCount = Math.ceil(grid.columnCount / Math.max(1, most));
  const columnCount = Math.ceil(grid.columnCount / stripCount);
  if (!grid.labels) {
    // Unlabelled columns mean nothing, so the pieces keep their reading order instead.
    const lines = grid.lines.flatMap((line) => {
      const span = Math.min(line.span, columnCount);
      return chunked(line.pieces, Math.floor(columnCount / span)).map((pieces) => ({
        ...line,
        pieces,
        span,
      }));
    });
    return [{ ...grid, columnCount, lines }];
  }
  return range(Math.ceil(grid.columnCount / columnCount)).map((strip) => {
    const isInStrip = (column: number): boolean => Math.floor(column / columnCount) === strip;
    const lines = grid.lines.map(({ pieces, span, seat }) => ({
      seat,
      pieces: pieces.filter((_, index) => isInStrip(index * span)),
      span: Math.min(span, columnCount),
    }));
    return {
      kind: "grid",
      columnCount,
      labels: grid.labels?.filter((_, column) => isInStrip(column)),
      lines: lines.filter(({ pieces }) => pieces.length > 0),
    };
  });
}
