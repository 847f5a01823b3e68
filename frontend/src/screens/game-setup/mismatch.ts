import {
  expansionsInPlay,
  type Game,
  settingsInEffect,
  type Setup,
  type SetupSettings,
} from "@randomizer/engine";
import { settingsOf } from "../../store/results";

/** How a result differs from what the controls would draw. Only exclusions still allow a redraw. */
export type Mismatch = "data" | "players" | "boxes" | "options" | "exclusions";

export function mismatchOf(
  game: Game,
  controls: SetupSettings,
  setup: Setup
): Mismatch | undefined {
  if (setup.dataVersion !== game.dataVersion || !setup.redraws) return "data";
  const [now, drawn] = [settingsInEffect(game, controls), settingsOf(setup)];
  const differ = (read: (settings: SetupSettings) => unknown): boolean =>
    JSON.stringify(read(now)) !== JSON.stringify(read(drawn));
  if (differ(({ playerCount }) => playerCount)) return "players";
  if (differ(({ enabledExpansionIds }) => expansionsInPlay(game, enabledExpansionIds)))
    return "boxes";
  if (differ(({ options }) => options)) return "options";
  return differ(({ excludedComponentIds }) => [...excludedComponentIds].sort())
    ? "exclusions"
    : undefined;
}
