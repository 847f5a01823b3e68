import { encodeNames } from "@randomizer/engine";
import { createURL } from "expo-linking";
import { publicUrl } from "../api/addresses";

/** A public address opens without the app installed; the app's own scheme does not. */
export function linkTo(token: string, names: readonly string[]): string {
  const path = `s/${token}`;
  const address = publicUrl();
  return (address ? `${address}/${path}` : createURL(path)) + encodeNames(names);
}
