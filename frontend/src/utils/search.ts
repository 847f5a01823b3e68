import type { Game } from "@randomizer/engine";
import { disassemble, getChoseong } from "es-hangul";
import deburr from "lodash/deburr";

const MAX_QUERY_LENGTH = 500;
const ARTICLES = ["the", "a", "an"];

/** Only Latin is folded: folding Hangul letters would break initials. */
function simplify(text: string): string {
  const narrow = text.replace(/[！-～]/g, (wide) => wide.normalize("NFKC"));
  const bare = narrow
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC");
  return deburr(bare.toLowerCase()).replace(/[^\p{L}\p{N}]/gu, "");
}

const searchKeys = new Map<string, string>();

/** Hangul is split into letters, so a half-typed syllable is a prefix of the whole one. */
function searchKeyOf(name: string): string {
  const known = searchKeys.get(name);
  if (known !== undefined) return known;
  const simple = simplify(name);
  const key = /[가-힣]/.test(simple) ? `${disassemble(simple)} ${getChoseong(simple)}` : simple;
  searchKeys.set(name, key);
  return key;
}

/** A test of whether every word of `query` is in one name or another, in any order. */
export function matcherFor(query: string): (names: readonly string[]) => boolean {
  const typed = query.trim();
  if (typed === "" || typed.length > MAX_QUERY_LENGTH) return () => typed === "";
  const all = typed
    .split(/\s+/)
    .map((word) => disassemble(simplify(word)))
    .filter(Boolean);
  // A query of punctuation alone is looked for as it stands.
  if (all.length === 0) return (names) => names.some((name) => name.includes(typed));
  const words = all.filter((word, index) => index === all.length - 1 || !ARTICLES.includes(word));
  return (names) => words.every((word) => names.some((name) => searchKeyOf(name).includes(word)));
}

/** By title, or where no title matches, by the name of an expansion. */
export function searchGames(games: readonly Game[], query: string): Game[] {
  const matches = matcherFor(query);
  const titlesOf = ({ title, titleKo, aliases }: Game): string[] => [title, titleKo, ...aliases];
  const byTitle = games.filter((game) => matches(titlesOf(game)));
  if (byTitle.length > 0) return byTitle;
  return games.filter((game) =>
    game.expansions.some(({ name, nameKo }) => matches([name, nameKo, ...titlesOf(game)]))
  );
}
