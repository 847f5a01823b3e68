import toArray from "lodash/toArray";

export const MAX_NAME_LENGTH = 20;
/** Twenty of the longest emoji fit. Accents stacked without end do not. */
const MAX_CODE_UNITS = 320;

/** Control characters, halves of an emoji, and marks that would reverse the text around a name. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu;

function tidy(text: string): string {
  return text
    .normalize("NFC")
    .replace(/\s+/g, " ")
    .replace(UNPRINTABLE, "")
    .replace(/ +/g, " ")
    .trim();
}

/** Counts characters as people do, so that an emoji or an accented letter is one. */
function isShortEnough(name: string): boolean {
  return name.length <= MAX_CODE_UNITS && toArray(name).length <= MAX_NAME_LENGTH;
}

/** A name as it is stored. */
export function cleanName(typed: string): string {
  const letters = toArray(tidy(typed.slice(0, 2 * MAX_CODE_UNITS))).slice(0, MAX_NAME_LENGTH);
  while (!isShortEnough(letters.join(""))) letters.pop();
  return letters.join("").trim();
}

/** Text as it may stand in a field. Only what is too long changes, so typing is not disturbed. */
export function limitTypedName(typed: string): string {
  return isShortEnough(tidy(typed)) ? typed : cleanName(typed);
}

/** A link's names, or none if any is one that no host could have entered. */
export function acceptNames(names: readonly string[]): string[] {
  return names.every((name) => name === cleanName(name)) ? [...names] : [];
}
