import { otherExpansionIds, settingsFor } from "../draw/settings";
import { drawSetup } from "../drawSetup";
import type { Game } from "../model/game";
import type { Setup, SetupSettings } from "../model/setup";
import { canDraw } from "../rulesets";
import { isTurnedByHand, withRotations } from "../rulesets/gaia-project/map/rotations";
import { checkValueOf, readToken, type TokenFault, writeToken } from "./token";

export type OpenedShare =
  | { ok: true; setup: Setup }
  | { ok: false; reason: TokenFault | "unknownGame"; settings?: undefined }
  /** The setup cannot be shown exactly, but its settings can still be used. */
  | { ok: false; reason: "olderData" | "newerData" | "drawsDifferently"; settings: SetupSettings };

export function encodeShare(setup: Setup): string {
  const { gameId, dataVersion, seed, settings, disabledExpansionIds, mapLayout } = setup;
  const listsOn = settings.enabledExpansionIds.length < disabledExpansionIds.length;
  return writeToken({
    gameId,
    dataVersion,
    seed,
    playerCount: settings.playerCount,
    listed: listsOn ? "on" : "off",
    expansionIds: listsOn ? settings.enabledExpansionIds : disabledExpansionIds,
    excludedComponentIds: settings.excludedComponentIds,
    rotations: mapLayout && isTurnedByHand(setup) ? mapLayout.map(({ rotation }) => rotation) : [],
    resultCheck: resultCheckOf(setup),
  });
}

/** Draws the token's setup again, and gives it only if it matches what the sender saw. */
export function openShare(token: string, games: readonly Game[]): OpenedShare {
  const share = readToken(token);
  if (typeof share === "string") return { ok: false, reason: share };
  const game = games.find(({ id }) => id === share.gameId);
  if (!game) return { ok: false, reason: "unknownGame" };
  if (!canDraw(game)) return { ok: false, reason: "updateApp" };

  const { playerCount, listed, expansionIds, excludedComponentIds, rotations } = share;
  const disabledExpansionIds =
    listed === "off" ? expansionIds : otherExpansionIds(game, expansionIds);
  const settings = settingsFor(game, { playerCount, disabledExpansionIds, excludedComponentIds });
  if (share.dataVersion < game.dataVersion) return { ok: false, reason: "olderData", settings };
  if (share.dataVersion > game.dataVersion) return { ok: false, reason: "newerData", settings };

  const draw = drawSetup(game, settings, share.seed);
  const setup =
    draw.ok &&
    withRotations(draw.setup, ({ position, rotation }) => rotations[position] ?? rotation);
  return setup && resultCheckOf(setup) === share.resultCheck
    ? { ok: true, setup }
    : { ok: false, reason: "drawsDifferently", settings };
}

/** Lists values rather than objects, so that the order of keys in storage cannot matter. */
function resultCheckOf({
  settings,
  sections,
  seats,
  startingSeat,
  mapLayout,
  lostFleet,
}: Setup): string {
  return checkValueOf(
    JSON.stringify([
      settings.enabledExpansionIds,
      sections.map(({ key, componentIds }) => [key, componentIds]),
      seats.map(({ componentIds }) => componentIds),
      startingSeat,
      mapLayout?.map(({ sectorId, rotation }) => [sectorId, rotation]),
      lostFleet?.interspaces,
      lostFleet?.deepSpace.map(({ tileId, side, rotation }) => [tileId, side, rotation]),
      lostFleet?.threeStepColors.map(({ seat, componentIds }) => [seat, componentIds]),
    ])
  );
}
