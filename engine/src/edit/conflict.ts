import { prepare } from "../draw/prepare";
import type { Game } from "../model/game";
import type { Setup, SetupSettings } from "../model/setup";
import { type Difference, differencesBetween } from "../settings/differences";
import { settingsInEffect } from "../settings/plan";
import { adaptPrepared, excludedIdsIn } from "./adapt";
import { changesBetween } from "./changes";

export interface Conflict {
  /** On the way from the setup's settings to the others. */
  differences: Difference[];
  /** What the setup deals although the others exclude it. */
  excludedIds: string[];
}

/** Why a setup does not suit some settings. Undefined if adapting to them would change nothing. */
export function conflictOf(
  game: Game,
  setup: Setup,
  settings: SetupSettings
): Conflict | undefined {
  const differences = differencesBetween(game, setup.settings, settings);
  const excludedIds = excludedIdsIn(setup, settingsInEffect(game, settings));
  if (excludedIds.length > 0 || setup.settings.playerCount !== settings.playerCount) {
    return { differences, excludedIds };
  }
  if (differences.length === 0) return undefined;
  const prepared = prepare(game, settings);
  const adapted = prepared.ok ? adaptPrepared(prepared, setup) : prepared;
  const isSame = adapted.ok && changesBetween(game, setup, adapted.setup).length === 0;
  return isSame ? undefined : { differences, excludedIds };
}
