import { tidyToken } from "./findToken";
import { checkValueOf } from "./token";

// Names follow "#" in a link, which no browser sends to a server. They are written in a token's
// alphabet and end in a check value, so they survive whatever a token does.

const NAMES = /^n((?:_[a-z0-9-]*)+)_([a-z0-9]{7})$/;
const LAST_CODE_POINT = 0x10ffff;

/** What follows the token, "#" included. Empty if nobody is named. */
export function encodeNames(names: readonly string[]): string {
  if (!names.some(Boolean)) return "";
  const codesOf = (name: string): string =>
    Array.from(name, (letter) => letter.codePointAt(0)?.toString(36)).join("-");
  const body = ["n", ...names.map(codesOf)].join("_");
  return `#${body}_${checkValueOf(body)}`;
}

/** The names of a link anywhere in `text`, by seat. Empty if there are none or they are damaged. */
export function findNames(text: string): string[] {
  const parts = text.split(/#(?=n)/i).slice(1);
  return parts.map(readNames).find((names) => names.length > 0) ?? [];
}

function readNames(part: string): string[] {
  const [, fields, check] = NAMES.exec(tidyToken(part)) ?? [];
  if (!fields || check !== checkValueOf(`n${fields}`)) return [];
  const names = fields
    .split("_")
    .slice(1)
    .map((field) => (field === "" ? [] : field.split("-").map((code) => parseInt(code, 36))));
  const areLetters = names.flat().every((code) => code <= LAST_CODE_POINT);
  return areLetters ? names.map((codes) => String.fromCodePoint(...codes)) : [];
}
