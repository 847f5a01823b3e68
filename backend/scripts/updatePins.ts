import { writeFileSync } from "node:fs";
import { isDeepStrictEqual } from "node:util";
import { fixtureGames } from "../src/testing/standIn";
import { pinOf, PINS_FILE, readPins } from "./pins";

const pins = readPins();
for (const game of fixtureGames()) {
  const [earlier, pin] = [pins[game.id], pinOf(game)];
  if (!earlier || pin.dataVersion > earlier.dataVersion) {
    pins[game.id] = pin;
    console.log(`Pinned ${game.id} at version ${pin.dataVersion}`);
  } else if (!isDeepStrictEqual(earlier, pin)) {
    console.error(
      `${game.id} has changed. Raise its dataVersion above ${earlier.dataVersion} first.`
    );
    process.exitCode = 1;
  }
}
writeFileSync(PINS_FILE, `${JSON.stringify(pins, null, 2)}\n`);
