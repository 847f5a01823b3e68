import { drawPrepared, drawSetup } from "../draw/drawSetup";
import type { Draw } from "../draw/finish";
import { blockedBy, prepare } from "../draw/prepare";
import { adapt } from "../edit/adapt";
import { choose, numberedIdsOf } from "../edit/choose";
import { MAX_EDITS, targetKeysOf } from "../edit/edits";
import { redrawTarget } from "../edit/redraw";
import { idsOf, itemAt } from "../lists";
import type { Game } from "../model/game";
import type { Setup, SetupSettings } from "../model/setup";
import { canDraw, EXTRAS } from "../rulesets";
import { settingsFor } from "../settings/choices";
import { planOf, settingsInEffect } from "../settings/plan";
import { optionsInEffect, otherExpansionIds } from "../settings/situation";
import { settingsBefore } from "../settings/switches";
import { resultCheckOf } from "./encodeShare";
import { tidyToken } from "./findToken";
import { nameInLink, readToken, type Share, type SharedEdit, type TokenFault } from "./token";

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

  const settings = sharedSettings(share, game);
  if (share.dataVersion < game.dataVersion) return { ok: false, reason: "olderData", settings };
  if (share.dataVersion > game.dataVersion) return { ok: false, reason: "newerData", settings };

  const isFirstFormat = share.format === 1;
  const knowsOptions = Object.keys(settings.options ?? {}).length === share.options.length;
  const draw = knowsOptions && (isFirstFormat ? drawAsFirstFormat : replay)(game, settings, share);
  const setup =
    draw &&
    draw.ok &&
    EXTRAS.reduce((now, extras) => extras.withHandEdits(now, share.handEdits), draw.setup);
  return setup && resultCheckOf(setup) === share.resultCheck
    ? { ok: true, setup }
    : { ok: false, reason: isFirstFormat ? "olderData" : "drawsDifferently", settings };
}

/** The id of the game that a token is for, if the token is whole. */
export function gameIdIn(token: string): string | undefined {
  const share = readToken(tidyToken(token));
  return typeof share === "string" ? undefined : share.gameId;
}

function idsNamed(
  names: readonly string[],
  items: readonly { id: string }[],
  format: number
): string[] {
  if (names.length === 0) return [];
  const named = new Set(names);
  return idsOf(items)
    .filter((id) => named.has(nameInLink(id, format)))
    .sort();
}

/** The settings after the last edit, less whatever the game does not have. */
function sharedSettings(share: Share, game: Game): SetupSettings {
  const { format, playerCount, listed, edits } = share;
  const expansionIds = idsNamed(share.expansionNames, game.expansions, format);
  // Format 2 lists only the draw's exclusions first, and each redraw's after it.
  const later = edits.flatMap((edit) =>
    format < 3 && edit.kind === "redraw" ? edit.excludedNames : []
  );
  const settings = settingsFor(game, {
    playerCount,
    disabledExpansionIds: listed === "off" ? expansionIds : otherExpansionIds(game, expansionIds),
    excludedComponentIds: idsNamed([...share.excludedNames, ...later], game.components, format),
    playedComponentIds: idsNamed(share.playedNames, game.components, format),
  });
  // A token has no capitals, which an option's id may.
  const values = new Map(share.options);
  const options = Object.fromEntries(
    game.options.map(({ id }) => [id, values.get(id.toLowerCase()) ?? ""])
  );
  return { ...settings, ...optionsInEffect(game, { ...settings, options }) };
}

/** Goes back through the edits to the settings of the draw, and then makes each edit again. */
function replay(game: Game, last: SetupSettings, { format, seed, edits: shared }: Share): Draw {
  if (shared.length > MAX_EDITS) return blockedBy({ kind: "tooManyEdits", max: MAX_EDITS });
  const edits = shared.map((edit) =>
    edit.kind === "redraw"
      ? { ...edit, excludedIds: idsNamed(edit.excludedNames, game.components, format) }
      : edit
  );
  const settings = edits.reduceRight(
    (later, edit) => [settingsBefore(game, itemAt(later, 0), edit), ...later],
    [settingsInEffect(game, last)]
  );
  return edits.reduce(
    (draw, edit, index) =>
      draw.ok ? editAgain(game, draw.setup, edit, itemAt(settings, index + 1)) : draw,
    drawSetup(game, itemAt(settings, 0), seed)
  );
}

function editAgain(game: Game, setup: Setup, edit: SharedEdit, after: SetupSettings): Draw {
  if (edit.kind === "adapt") return adapt(game, setup, after);
  const plan = planOf(game, setup.settings)?.plan;
  const key = (plan && targetKeysOf(plan)[edit.keyNumber]) ?? "";
  const target = { ...edit, key };
  return edit.kind === "redraw"
    ? redrawTarget(game, setup, target, after.excludedComponentIds)
    : choose(game, setup, target, numberedIdsOf(game, key)[edit.idNumber] ?? "");
}

/**
 * In format 1 only a recipe named who starts, and elsewhere the seats' numbers were the order of
 * play. Such a link still opens for any data file whose `dataVersion` has not risen since.
 */
function drawAsFirstFormat(game: Game, settings: SetupSettings, { seed }: Share): Draw {
  const prepared = prepare(game, settings);
  if (!prepared.ok) return prepared;
  const plan = game.recipe ? prepared.plan : { ...prepared.plan, turnOrders: undefined };
  const draw = drawPrepared({ ...prepared, plan }, seed);
  if (!draw.ok) return draw;
  const { turnOrder, edits: _, ...setup } = draw.setup;
  return { ok: true, setup: turnOrder ? { ...setup, startingSeat: turnOrder[0] } : setup };
}
