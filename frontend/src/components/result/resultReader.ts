import { type Game, type Note, notesFor, type Section, type Setup } from "@randomizer/engine";
import upperFirst from "lodash/upperFirst";
import type { CatalogueWords } from "../../i18n/catalogueWords";

/** A drawn piece, ready to show. One that has left the catalogue has only its id for a name. */
export interface Piece {
  name: string;
  detail: string;
  imageUrl?: string;
  isRemoved: boolean;
}

/** Looks up a result's stored ids in the catalogue, in the user's language. */
export interface ResultReader {
  setup: Setup;
  /** Every section and hand, once per key, in the order that the table is set up. */
  keys: string[];
  piece(id: string): Piece;
  piecesOf(key: string): Piece[];
  titleOf(key: string): string;
  placesOf(key: string): string[];
  /** Without a key: the notes that belong to no section. */
  notesOf(key?: string): string[];
}

export function readResult(game: Game, setup: Setup, words: CatalogueWords): ResultReader {
  const components = new Map(game.components.map((component) => [component.id, component]));
  const headings = new Map(game.headings.map((heading) => [heading.key, heading]));
  const dealt = new Map<string, Section>(
    [...(setup.seats[0]?.hands ?? []), ...setup.sections].map((section) => [section.key, section])
  );
  const notes: Note[] = notesFor(game, setup);

  const piece = (id: string): Piece => {
    const component = components.get(id);
    if (!component) return { name: id, detail: "", isRemoved: true };
    return {
      name: words.name(component),
      detail: words.detail(component),
      imageUrl: component.imageUrl,
      isRemoved: false,
    };
  };

  return {
    setup,
    keys: [...new Set([...headings.keys(), ...dealt.keys()])].filter((key) => dealt.has(key)),
    piece,
    piecesOf: (key) => dealt.get(key)?.componentIds.map(piece) ?? [],
    titleOf: (key) => {
      const heading = headings.get(key);
      return heading
        ? words.name(heading)
        : upperFirst(words.term(game, dealt.get(key)?.type ?? key));
    },
    placesOf: (key) => headings.get(key)?.places?.map(words.name) ?? [],
    notesOf: (key) => notes.filter(({ section }) => section === key).map(words.note),
  };
}

/** What every block of a result is given. */
export interface BlockProps {
  reader: ResultReader;
  sectionKey: string;
}
