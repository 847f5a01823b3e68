import memoize from "lodash/memoize";

/** Widths in ems that err on the wide side, since a word that does not fit would break. */
const emsOf = memoize((text: string): number => {
  let ems = 0;
  for (const letter of text) {
    if (letter > "\u1100") ems += 1;
    else if (" .,:;'’iljI".includes(letter)) ems += 0.29;
    else if ("frt-/()".includes(letter)) ems += 0.43;
    else if ("mwMW".includes(letter)) ems += 0.9;
    else ems += letter < "a" ? 0.68 : 0.6;
  }
  return ems;
});

/** The least width, in ems, at which no word of `texts` breaks and they take about `lines` lines. */
export function leastEms(texts: readonly string[], lines: number): number {
  const words = texts.flatMap((text) => text.split(" ").map((word) => emsOf(word)));
  return Math.max(...words, emsOf(texts.join(" ")) / lines);
}

/** How many cells of `cellWidth` fit abreast, from 1 to `most`. */
export function countAbreast(width: number, cellWidth: number, gap: number, most: number): number {
  return Math.max(1, Math.min(most, Math.floor((width + gap) / (cellWidth + gap))));
}

/** The fewest columns that need no more lines than `most` do, so that five stand as three and two. */
export function evenColumns(itemCount: number, most: number): number {
  return Math.ceil(itemCount / Math.ceil(itemCount / most));
}
