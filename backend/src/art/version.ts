import { hashText } from "@randomizer/engine";
import { drawCover } from "./cover";
import { drawEmblem } from "./emblem";
import type { Cover, Emblem } from "./schema";

/**
 * For the pictures' URLs, since expo-image keeps a picture for as long as its URL stays the same,
 * whatever the headers say. It hashes what is drawn, so a change to the drawing code counts too.
 */
export function artVersion(cover: Cover, emblems: ReadonlyMap<string, Emblem>): string {
  const pictures = [...emblems].map(([id, emblem]) => id + drawEmblem(emblem));
  return hashText(drawCover(cover) + pictures.sort().join("")).toString(36);
}
