import {
  foldGrid,
  type Game,
  type Grid,
  type GridLine,
  type Label,
  type ShownPiece,
} from "@randomizer/engine";
import sum from "lodash/sum";
import type { CatalogueWords } from "../../i18n/words";
import { TOUCH_SIZE } from "../../theme/theme";
import { countAbreast, leastEms } from "./fitting";
import { LINE_CHROME, TILE_CHROME } from "./Piece";
import { type PieceShape, wordsOf } from "./pieceWords";

export const CELL_GAP = 5;
const CAPTION_SIZE = 12;
const BOLD_WIDTH = 1.04;
const MAX_STRETCH = 1.25;

/** What decides how many pieces stand abreast. */
export interface Room {
  game: Game;
  words: CatalogueWords;
  width: number;
  /** How much larger than designed type is, for the user's setting and the screen's size. */
  textScale: number;
  isTablet: boolean;
}

/** The least width at which a piece is readable. */
export function leastWidthOf(piece: ShownPiece, shape: PieceShape, room: Room): number {
  const { place, name, extras, isPrinted } = wordsOf(piece, shape, room.game, room.words);
  const allWords =
    CAPTION_SIZE * (isPrinted ? BOLD_WIDTH : 1) * leastEms([place, name, ...extras], 5);
  if (shape === "tile") return Math.max(TOUCH_SIZE, room.textScale * allWords + TILE_CHROME);
  const nameOnly = (isPrinted ? 14 * BOLD_WIDTH : 13) * leastEms([name], 4);
  return room.textScale * Math.max(nameOnly, allWords) + LINE_CHROME;
}

/** The most equal columns in which every one of `pieces` stays readable. */
export function columnsFor(pieces: readonly ShownPiece[], most: number, room: Room): number {
  const widest = Math.max(...pieces.map((piece) => leastWidthOf(piece, "line", room)));
  return countAbreast(room.width, widest, CELL_GAP, most);
}

/** A grid in as few strips as stay readable. One long name may widen its cell a little. */
export function fittedStrips(grid: Grid, room: Room): Grid[] {
  const widths = new Map(
    grid.lines.flatMap(({ pieces }) =>
      pieces.map((piece) => [piece, leastWidthOf(piece, "tile", room)])
    )
  );
  const fits = ({ columnCount, labels = [], lines }: Grid): boolean => {
    const cell = cellWidthOf(room, columnCount);
    const labelFits = (label: Label): boolean =>
      room.textScale * CAPTION_SIZE * leastEms([room.words.name(label)], 2) <= cell;
    const lineFits = ({ pieces, span }: GridLine): boolean => {
      const least = pieces.map((piece) => widths.get(piece) ?? 0);
      const isNearlyEqual = least.every((width) => width <= MAX_STRETCH * span * cell);
      return isNearlyEqual && sum(least) + CELL_GAP * (pieces.length - 1) <= room.width;
    };
    return labels.every(labelFits) && lines.every(lineFits);
  };
  for (let most = grid.columnCount; ; most--) {
    const strips = foldGrid(grid, most);
    if (most === 1 || strips.every(fits)) return strips;
  }
}

export function cellWidthOf({ width }: Room, columnCount: number): number {
  return (width + CELL_GAP) / columnCount - CELL_GAP;
}
