import { readFileSync } from "node:fs";
import { join } from "node:path";
import { readGame } from "@randomizer/engine";

/** A built-in game as the server would send it, but without artwork. */
export function builtInGame(gameId) {
  const file = JSON.parse(
    readFileSync(join(__dirname, `../../../backend/catalogue/${gameId}.json`), "utf8")
  );
  const served = (items) => items.map((item) => ({ ...item, gameId, imageUrl: "/art.svg" }));
  return readGame({
    ...file,
    coverUrl: "/art.svg",
    expansions: served(file.expansions),
    components: served(file.components),
  }).game;
}
