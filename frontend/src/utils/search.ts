import type { Component, Game, Label, Listing } from "@randomizer/engine";
import { disassemble, getChoseong } from "es-hangul";
import deburr from "lodash/deburr";
import memoize from "lodash/memoize";

const MAX_QUERY_LENGTH = 500;
const ARTICLES = ["the", "a", "an"];

/** Only Latin is folded: folding Hangul letters would break initials. */
function simplify(text: string): string {
  const narrow = text.replace(/[！-～]/g, (wide) => wide.normalize("NFKC"));
  const bare = narrow
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC");
  return deburr(bare.toLowerCase().replaceAll("&", "and")).replace(/[^\p{L}\p{N}]/gu, "");
}

const simplifyName = memoize(simplify);

/** Hangul is split into letters, so a half-typed syllable is a prefix of the whole one. */
const searchKeyOf = memoize((name: string): string => {
  const simple = simplifyName(name);
  return /[가-힣]/.test(simple) ? `${disassemble(simple)} ${getChoseong(simple)}` : simple;
});

/** A test of whether every word of `query` is in one name or another, in any order. */
function matcherFor(query: string): (names: readonly string[]) => boolean {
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
export function searchGames(games: readonly Listing[], query: string): Listing[] {
  const matches = matcherFor(query);
  const titlesOf = ({ title, titleKo, aliases }: Listing): string[] => [title, titleKo, ...aliases];
  const byTitle = games.filter((game) => matches(titlesOf(game)));
  if (byTitle.length > 0) return byTitle;
  return games.filter((game) =>
    game.expansions.some(({ name, nameKo }) => matches([name, nameKo, ...titlesOf(game)]))
  );
}

/**
 * By name, detail, kind or expansion. A query that is exactly some component's name finds no
 * longer names, so that "Board B" is one board.
 */
export function searchComponents(
  game: Game,
  components: readonly Component[],
  query: string
): readonly Component[] {
  if (query.trim() === "") return components;
  const groupNamesOf = ({ type, expansionId, attrs }: Component): string[] => {
    const expansions = game.expansions.filter(
      ({ id }) => id === expansionId || id === attrs.alsoInExpansionId
    );
    const labels: (Label | undefined)[] = [game.terms[type], ...expansions];
    return labels.flatMap((label) => (label ? [label.name, label.nameKo] : []));
  };
  const matches = matcherFor(query);
  const found = components.filter((one) =>
    matches([one.name, one.nameKo, one.detail, one.detailKo, ...groupNamesOf(one)])
  );

  const whole = simplify(query.slice(0, MAX_QUERY_LENGTH));
  const isExact = ({ name, nameKo }: Component): boolean =>
    [name, nameKo].some((one) => one !== "" && simplifyName(one) === whole);
  if (!found.some(isExact)) return found;
  return found.filter(
    (one) => isExact(one) || groupNamesOf(one).some((name) => simplifyName(name).includes(whole))
  );
}
