import { chunked, range } from "../lists";
import type { Grid } from "./shown";

/** Cuts a grid into equal strips of at most `most` columns, so that each column stays whole. */
export function foldGrid(grid: Grid, most: number): Grid[] {
  const stripCount = Math.ceil(grid.columnCount / Math.max(1, most));
  const columnCount = Math.ceil(grid.columnCount / stripCount);
  if (!grid.labels) {
    // Unlabelled columns mean nothing, so the components keep their reading order instead.
    const lines = grid.lines.flatMap((line) => {
      const span = Math.min(line.span, columnCount);
      return chunked(line.components, Math.floor(columnCount / span)).map((components, index) => ({
        ...line,
        pile: index === 0 ? line.pile : undefined,
        components,
        span,
      }));
    });
    return [{ ...grid, columnCount, lines }];
  }
  return range(Math.ceil(grid.columnCount / columnCount)).map((strip) => {
    const isInStrip = (column: number): boolean => Math.floor(column / columnCount) === strip;
    const lines = grid.lines.map((line) => ({
      ...line,
      components: line.components.filter((_, index) => isInStrip(index * line.span)),
      span: Math.min(line.span, columnCount),
    }));
    return {
      ...grid,
      columnCount,
      labels: grid.labels?.filter((_, column) => isInStrip(column)),
      lines: lines.filter(({ components }) => components.length > 0),
    };
  });
}
