import { readFileSync } from "node:fs";
import type { Game } from "@randomizer/engine";
import { readGameFile } from "../catalogue/gameFile";

/** The data file that the manual gives as its example. */
export function guideFile(): unknown {
  const guide = readFileSync(new URL("../../../docs/add-a-game.md", import.meta.url), "utf8");
  return JSON.parse(/```json\n(.*?)```/s.exec(guide)?.[1] ?? "");
}

export function guideGame(): Game {
  const reading = readGameFile(guideFile());
  if (!reading.ok) throw new Error(JSON.stringify(reading.faults));
  // Another id, so that it can stand beside a copy that someone made by following the manual.
  return { ...reading.entry.game, id: "guide-example" };
}
