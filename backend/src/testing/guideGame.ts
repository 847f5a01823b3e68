import { readFileSync } from "node:fs";
import type { Game } from "@randomizer/engine";
import { readGameFile } from "../catalogue/gameFile";

/** The example on a page of the manual. By default, its complete data file. */
export function guideFile(page = "add-a-game.md"): unknown {
  const guide = readFileSync(new URL(`../../../docs/${page}`, import.meta.url), "utf8");
  return JSON.parse(/```json\r?\n(.*?)```/s.exec(guide)?.[1] ?? "");
}

export function guideGame(): Game {
  const reading = readGameFile(guideFile());
  if (!reading.ok) throw new Error(JSON.stringify(reading.faults));
  // Another id, so that it can stand beside a copy that someone made by following the manual.
  return { ...reading.entry.game, id: "guide-example" };
}
