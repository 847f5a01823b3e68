import type { Game } from "@randomizer/engine";
import { disassemble, getChoseong } from "es-hangul";
import deburr from "lodash/deburr";

/** Only compatibility forms of Latin are folded: folding Hangul letters would break initials. */
function simplify(text: string): string {
  const narrow = text.normalize("NFC").replace(/[！-～]/g, (wide) => wide.normalize("NFKC"));
  return deburr(narrow.toLowerCase()).replace(/[^\p{L}\p{N}]/gu, "");
}

function titlesOf({ title, titleKo, aliases }: Game): string[] {
  return [title, titleKo, ...aliases];
}

const searchKeys = new WeakMap<Game, string[]>();

/** Hangul is split into letters, so a half-typed syllable is a prefix of the whole one. */
function searchKeysOf(game: Game): string[] {
  const keys =
    searchKeys.get(game) ??
    titlesOf(game)
      .map(simplify)
      .flatMap((title) => [disassemble(title), getChoseong(title)]);
  searchKeys.set(game, keys);
  return keys;
}

const MAX_QUERY_LENGTH = 500;

export function searchGames(games: readonly Game[], query: string): readonly Game[] {
  const typed = query.trim();
  if (typed === "") return games;
  if (typed.length > MAX_QUERY_LENGTH) return [];
  const letters = disassemble(simplify(typed));
  // A query of punctuation alone is looked for as it stands.
  return games.filter((game) =>
    (letters ? searchKeysOf(game) : titlesOf(game)).some((key) => key.includes(letters || typed))
  );
}
