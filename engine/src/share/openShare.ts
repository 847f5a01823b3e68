import { drawPrepared } from "../draw/drawSetup";
import { prepare, type Prepared } from "../draw/prepare";
import { redraw, redrawKeysOf } from "../edit/redraw";
import { optionsInEffect, otherExpansionIds, settingsFor } from "../settings/situation";
import type { Game } from "../model/game";
import type { Setup, SetupSettings } from "../model/setup";
import { canDraw } from "../rulesets";
import { withHandEdits } from "../rulesets/extras";
import { resultCheckOf } from "./encodeShare";
import { tidyToken } from "./findToken";
import { readToken, type Share, type TokenFault } from "./token";

export type OpenedShare =
  | { ok: true; setup: Setup }
  | { ok: false; reason: TokenFault | "unknownGame"; settings?: undefined }
  /** The setup cannot be shown exactly, but its settings can still be used. */
  | { ok: false; reason: "olderData" | "newerData" | "drawsDifferently"; settings: SetupSettings };

/** Draws the token's setup again, and gives it only if it matches what the sender saw. */
export function openShare(token: string, games: readonly Game[]): OpenedShare {
  const share = readToken(tidyToken(token));
  if (typeof share === "string") return { ok: false, reason: share };
  const game = games.find(({ id }) => id === share.gameId);
  if (!game) return { ok: false, reason: "unknownGame" };
  if (!canDraw(game)) return { ok: false, reason: "updateApp" };

  const settings = settingsOf(share, game);
  if (share.dataVersion < game.dataVersion) return { ok: false, reason: "olderData", settings };
  if (share.dataVersion > game.dataVersion) return { ok: false, reason: "newerData", settings };

  const isFirstFormat = share.format === 1;
  const knowsOptions = Object.keys(settings.options ?? {}).length === share.options.length;
  const prepared = prepare(game, settings);
  const drawn =
    prepared.ok && knowsOptions && (isFirstFormat ? drawAsFirstFormat : replay)(prepared, share);
  const setup = drawn && withHandEdits(drawn, share.handEdits);
  return setup && resultCheckOf(setup) === share.resultCheck
    ? { ok: true, setup }
    : { ok: false, reason: isFirstFormat ? "olderData" : "drawsDifferently", settings };
}

/** Leaves out the expansions, components, options and values that the game does not have. */
function settingsOf(share: Share, game: Game): SetupSettings {
  const { playerCount, listed, expansionIds, excludedComponentIds } = share;
  const disabledExpansionIds =
    listed === "off" ? expansionIds : otherExpansionIds(game, expansionIds);
  const settings = settingsFor(game, { playerCount, disabledExpansionIds, excludedComponentIds });
  // A token has no capitals, which an option's id may.
  const values = new Map(share.options);
  const options = Object.fromEntries(
    game.options.map(({ id }) => [id, values.get(id.toLowerCase()) ?? ""])
  );
  return { ...settings, ...optionsInEffect(game, { ...settings, options }) };
}

function replay(prepared: Prepared, { seed, redraws }: Share): Setup | false {
  const keys = redrawKeysOf(prepared.plan);
  let draw = drawPrepared(prepared, seed);
  for (const { keyNumber, excludedIds, ...place } of redraws) {
    if (!draw.ok) break;
    draw = redraw(prepared.game, draw.setup, { key: keys[keyNumber] ?? "", ...place }, excludedIds);
  }
  return draw.ok && draw.setup;
}

/** In format 1 only a recipe named who starts. Elsewhere the seats' numbers were the order of play. */
function drawAsFirstFormat(prepared: Prepared, { seed }: Share): Setup | false {
  const plan = prepared.game.recipe ? prepared.plan : { ...prepared.plan, turnOrders: undefined };
  const draw = drawPrepared({ ...prepared, plan }, seed);
  if (!draw.ok) return false;
  const { turnOrder, redraws: _, ...setup } = draw.setup;
  return turnOrder ? { ...setup, startingSeat: turnOrder[0] } : setup;
}
