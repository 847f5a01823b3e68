import { checkValueOf, MAX_TOKEN_LENGTH, readToken } from "./token";

/** What mail and chat apps put inside a long link: breaks, quote marks, escapes, and invisible marks. */
const INTRUDERS = /[\s>\\\u00ad\u200b-\u200f\u2060]|%(?:0a|0d|20|5c|c2%ad|e2%80%8[b-f]|e2%81%a0)/g;

/** The token at the start of `text`, without what was put inside it or after it. */
export function tidyToken(text: string): string {
  const plain = text.toLowerCase().replace(/%5f/g, "_").replace(/%2d/g, "-");
  const joined = leadingToken(plain.replace(INTRUDERS, "")).slice(0, MAX_TOKEN_LENGTH);
  // Joining lines also joins the words after a link, so its check value shows where it ends.
  const checkField = /_(?=([01][a-z0-9]{6}))/g;
  for (let field = checkField.exec(joined); field; field = checkField.exec(joined)) {
    const body = joined.slice(0, field.index);
    if (field[1] === checkValueOf(body)) return `${body}_${field[1]}`;
  }
  return leadingToken(plain.trim());
}

function leadingToken(text: string): string {
  return /^[\w-]*[a-z0-9]/.exec(text)?.[0] ?? "";
}

export function isIntactToken(token: string): boolean {
  return typeof readToken(token) !== "string";
}

/** The token of a share link anywhere in `text`, preferring one that is undamaged. */
export function findToken(text: string): string | undefined {
  const tokens = text
    .split(/(?:^|\/)s\//i)
    .slice(1)
    .map(tidyToken);
  return [...tokens, tidyToken(text)].find(isIntactToken) ?? tokens[0];
}
