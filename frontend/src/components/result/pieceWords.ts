import type { Component, Game, ShownPiece } from "@randomizer/engine";
import type { CatalogueWords } from "../../i18n/catalogueWords";

/** A seat's card has room only for details that help to find a piece, such as its box. */
const MAX_SEAT_DETAIL = 45;

export type PieceShape = "line" | "briefLine" | "seatLine" | "tile";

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
  const isShortOrOther = (other: Component): boolean =>
    other.type !== component.type || other.detail.length <= MAX_SEAT_DETAIL;
  const showsDetail =
    shape === "line" || (shape === "seatLine" && game.components.every(isShortOrOther));
  return {
    place,
    name: words.name(component),
    isPrinted: !game.terms[component.type]?.unnamed,
    extras: [words.printedName(game, component), showsDetail ? detail : ""].filter(Boolean),
  };
}
