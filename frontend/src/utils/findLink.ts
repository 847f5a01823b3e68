import { findNames, findToken } from "@randomizer/engine";
import { acceptNames } from "./playerNames";

/** A share link anywhere in `text`. Names that are damaged or too long are dropped. */
export function findLink(text: string): { token: string; names: string[] } | undefined {
  const token = findToken(text);
  return token === undefined ? undefined : { token, names: acceptNames(findNames(text)) };
}
