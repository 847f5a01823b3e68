import type { Setup } from "../model/setup";
import { fingerprintOf, handEditsOf } from "../rulesets/extras";
import { checkValueOf, FORMAT, writeToken } from "./token";

export function encodeShare(setup: Setup): string {
  const { gameId, dataVersion, seed, settings, disabledExpansionIds, redraws } = setup;
  const listsOn = settings.enabledExpansionIds.length < disabledExpansionIds.length;
  return writeToken({
    format: redraws ? FORMAT : 1,
    gameId,
    dataVersion,
    seed,
    playerCount: settings.playerCount,
    listed: listsOn ? "on" : "off",
    expansionIds: listsOn ? settings.enabledExpansionIds : disabledExpansionIds,
    excludedComponentIds: settings.excludedComponentIds,
    options: optionsOf(setup),
    redraws: redraws ?? [],
    handEdits: handEditsOf(setup),
    resultCheck: resultCheckOf(setup),
  });
}

/** Lists values rather than objects, so that the order of keys in storage cannot matter. */
export function resultCheckOf(setup: Setup): string {
  const { settings, sections, seats, turnOrder, startingSeat } = setup;
  return checkValueOf(
    JSON.stringify([
      settings.enabledExpansionIds,
      sections.map(({ key, componentIds }) => [key, componentIds]),
      seats.map(({ componentIds }) => componentIds),
      turnOrder ?? startingSeat,
      ...fingerprintOf(setup),
      ...optionsOf(setup),
    ])
  );
}

function optionsOf({ settings }: Setup): [string, string][] {
  return Object.entries(settings.options ?? {}).sort();
}
