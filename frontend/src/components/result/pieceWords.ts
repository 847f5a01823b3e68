import type { Game, ShownPiece } from "@randomizer/engine";
import type { CatalogueWords } from "../../i18n/words";

export type PieceShape = "line" | "tile" | "sheet";

export interface PieceWords {
  place: string;
  name: string;
  /** Printed names are bold, and descriptions are not. */
  isPrinted: boolean;
  /** The English name where another is shown, and as much of the detail as the shape takes. */
  extras: string[];
}

export function wordsOf(
  piece: ShownPiece,
  shape: PieceShape,
  game: Game,
  words: CatalogueWords
): PieceWords {
  const { id, component } = piece;
  const place = piece.place ? words.name(piece.place) : "";
  if (!component) return { place, name: id, isPrinted: true, extras: [] };
  const detail = words.detail(component);
  const { unnamed, brief } = game.terms[component.type] ?? {};
  const showsDetail = shape === "sheet" || (shape === "line" && !brief);
  return {
    place,
    name: words.name(component),
    isPrinted: !unnamed,
    extras: [words.printedName(game, component), showsDetail ? detail : ""].filter(Boolean),
  };
}
