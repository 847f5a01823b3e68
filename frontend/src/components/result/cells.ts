import { GUTTER, TABLET_TYPE_SCALE, useTheme } from "../../theme/theme";
import { useTextScale } from "../ui/TextScale";

export const CELL_GAP = 5;

/** The server's bitmaps stay sharp up to this size. */
export const LARGEST_PICTURE = 84;

/**
 * Each shape of cell has one least width: a part for its picture and padding, and a part for its
 * words. So columns follow from the screen and the text size alone, never from what was drawn.
 */
const SHAPES = {
  /** A picture beside its words. */
  line: { frame: 62, words: 100, picture: 36 },
  /** A picture above its name. */
  tile: { frame: 2, words: 80, picture: 40 },
  /** A tile with no card, in a row of places. */
  mark: { frame: 0, words: 64, picture: 48 },
  /** The same for a small token, which one word names. */
  token: { frame: 0, words: 64, picture: 28 },
  /** A seat's turn and name, with nothing dealt. */
  turn: { frame: 12, words: 70, picture: 0 },
  /** A large picture above its name and detail. */
  poster: { frame: 16, words: 120, picture: LARGEST_PICTURE },
};

type CellShape = keyof typeof SHAPES;
/** The shapes that show a component. */
export type CardShape = Exclude<CellShape, "turn">;

/** The room that a row of cells has. */
export interface Space {
  width: number;
  textScale: number;
  /** For laying out, at arm's length. */
  isLarge: boolean;
  isTablet: boolean;
}

/** For a pane of this width, gutters included. */
export function useSpace(paneWidth: number, isLarge = false): Space {
  const { isTablet } = useTheme();
  const textScale = useTextScale() * (isTablet ? TABLET_TYPE_SCALE : 1);
  return { width: paneWidth - 2 * GUTTER, textScale, isLarge, isTablet };
}

export function mostColumns(shape: CellShape, { width, textScale }: Space): number {
  const { frame, words } = SHAPES[shape];
  return Math.max(1, Math.floor((width + CELL_GAP) / (frame + words * textScale + CELL_GAP)));
}

/** The fewest columns that need no more lines than the most would, so that five stand as 3 and 2. */
export function columnsFor(shape: CellShape, cellCount: number, space: Space): number {
  return Math.ceil(cellCount / Math.ceil(cellCount / mostColumns(shape, space)));
}

export function pictureSizeOf(shape: CellShape, columns: number, space: Space): number {
  const cellWidth = (space.width + CELL_GAP) / columns - CELL_GAP;
  const wanted = space.isLarge
    ? LARGEST_PICTURE
    : SHAPES[shape].picture * (space.isTablet ? 1.25 : 1);
  return Math.floor(Math.min(wanted, cellWidth - 10));
}
