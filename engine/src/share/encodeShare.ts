import type { Edit } from "../model/edit";
import type { Setup } from "../model/setup";
import { EXTRAS } from "../rulesets";
import { checkValueOf, nameInLink, writeToken } from "./token";

export function encodeShare(setup: Setup): string {
  const { gameId, dataVersion, seed, settings, disabledExpansionIds, edits = [] } = setup;
  const format = formatOf(setup);
  const namesOf = (ids: readonly string[] = []): string[] =>
    ids.map((id) => nameInLink(id, format));
  const listsOn = settings.enabledExpansionIds.length < disabledExpansionIds.length;
  return writeToken({
    format,
    gameId,
    dataVersion,
    seed,
    playerCount: settings.playerCount,
    listed: listsOn ? "on" : "off",
    expansionNames: namesOf(listsOn ? settings.enabledExpansionIds : disabledExpansionIds),
    excludedNames: namesOf(settings.excludedComponentIds),
    playedNames: namesOf(settings.playedComponentIds),
    options: optionsOf(setup),
    edits: edits.map((edit) =>
      edit.kind === "redraw" ? { ...edit, excludedNames: namesOf(edit.excludedIds) } : edit
    ),
    handEdits: EXTRAS.map((extras) => extras.handEditsOf(setup)).join(""),
    resultCheck: resultCheckOf(setup),
  });
}

/** The oldest format that suits, so that a friend with an older app can open it too. */
function formatOf({ edits, settings }: Setup): number {
  if (!edits) return 1;
  const isPlainRedraw = (edit: Edit): boolean =>
    edit.kind === "redraw" && edit.count === undefined && edit.excludedIds.length === 0;
  return edits.every(isPlainRedraw) && !settings.playedComponentIds ? 2 : 3;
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
      ...EXTRAS.flatMap((extras) => extras.fingerprintOf(setup)),
      ...optionsOf(setup),
    ])
  );
}

function optionsOf({ settings }: Setup): [string, string][] {
  return Object.entries(settings.options ?? {}).sort();
}
