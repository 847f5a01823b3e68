import type { Draw } from "../draw/finish";
import { prepare, type Prepared } from "../draw/prepare";
import { unique } from "../lists";
import type { Game } from "../model/game";
import { dealtIdsOf, type Setup, type SetupSettings } from "../model/setup";
import { switchedBetween } from "../settings/switches";
import { carryOver } from "./carryOver";
import { complete } from "./complete";
import { refusalToEdit } from "./edits";

/** The same setup under other settings. Whatever is still allowed stays where it is. */
export function adapt(game: Game, setup: Setup, settings: SetupSettings): Draw {
  const refusal = refusalToEdit(game, setup);
  if (refusal) return refusal;
  const prepared = prepare(game, settings);
  return prepared.ok ? adaptPrepared(prepared, setup) : prepared;
}

export function adaptPrepared(prepared: Prepared, setup: Setup): Draw {
  const { game, settings } = prepared;
  const playerCountBefore = setup.settings.playerCount;
  const switched = switchedBetween(game, setup.settings, settings);
  const isSame = switched.length === 0 && playerCountBefore === settings.playerCount;
  if (isSame && excludedIdsIn(setup, settings).length === 0) return { ok: true, setup };
  const edit = { kind: "adapt", playerCountBefore, switched } as const;
  return complete(prepared, carryOver(prepared, setup), setup, edit);
}

/** What a setup deals although these settings exclude it. */
export function excludedIdsIn(setup: Setup, { excludedComponentIds }: SetupSettings): string[] {
  if (excludedComponentIds.length === 0) return [];
  return unique(dealtIdsOf(setup)).filter((id) => excludedComponentIds.includes(id));
}
