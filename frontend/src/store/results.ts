import {
  type Draw,
  drawSetup,
  exclusionsOf,
  type Game,
  redraw,
  settingsFor,
  type Setup,
  type SetupResult,
  type SetupSettings,
  type Target,
  withExclusions,
} from "@randomizer/engine";
import { countDraw } from "./adStore";
import { choicesGiving } from "./choices";
import { currentOf, type GameRecord } from "./history/gameHistory";
import { change, newId, recordOf, useRecord } from "./history/historyStore";

export function useResult(gameId: string): SetupResult | undefined {
  return useRecord(gameId, currentOf);
}

function stamped(setup: Setup): SetupResult {
  return { ...setup, id: newId(), createdAt: new Date().toISOString() };
}

/** Draws with the game's saved choices. A blocked draw keeps the last result and counts no ad. */
export function randomize(game: Game, seed: number): Draw {
  const draw = drawSetup(game, settingsFor(game, recordOf(game.id).choices), seed);
  if (draw.ok) {
    const result = stamped(draw.setup);
    change(game.id, "draw", () => ({ result }));
    void countDraw();
  }
  return draw;
}

/** Redraws part of the current result. `excludedId` joins the host's exclusions in the same change. */
export function redrawResult(game: Game, target: Target, excludedId?: string): Draw | undefined {
  const resultId = recordOf(game.id).currentId;
  let outcome: Draw | undefined;
  change(game.id, "redraw", (record) => {
    const current = currentOf(record);
    if (current?.id !== resultId) return {};
    const own = record.choices.excludedComponentIds;
    const excludedComponentIds = withExclusions(game, own, excludedId ? [excludedId] : [], true);
    outcome = redraw(game, current, target, excludedComponentIds);
    if (!outcome.ok) return {};
    return {
      result: { ...current, ...outcome.setup },
      choices: { ...record.choices, excludedComponentIds },
    };
  });
  return outcome;
}

/** Applies `edit` to the result as it is now, so that fast taps all count. */
export function editByHand(gameId: string, edit: (result: SetupResult) => SetupResult): void {
  const resultId = recordOf(gameId).currentId;
  change(gameId, "handEdit", (record) => {
    const current = currentOf(record);
    return current?.id === resultId ? { result: edit(current) } : {};
  });
}

/** A setup's settings, with what its redraws excluded. */
export function settingsOf(setup: Setup): SetupSettings {
  return { ...setup.settings, excludedComponentIds: exclusionsOf(setup) };
}

/** Makes a draw current, and sets the controls to its settings. */
export function bringBack(game: Game, result: SetupResult): void {
  const kind = recordOf(game.id).currentId === result.id ? "settings" : "recent";
  change(game.id, kind, ({ choices, draws }) => ({
    choices: choicesGiving(game, settingsOf(result), choices),
    result: draws.find(({ id }) => id === result.id) ?? result,
  }));
}

/** Takes a link's settings, and its setup where that can be shown. */
export function adoptLink(game: Game, settings: SetupSettings, setup?: Setup): void {
  const result = setup && stamped(setup);
  change(game.id, "link", ({ choices }) => ({
    choices: choicesGiving(game, settings, choices),
    result,
  }));
}

/** Whether the controls hold a link's settings while the result is still the host's own. */
export function isUnderLinkSettings({ changes, currentId }: GameRecord): boolean {
  const last = changes.at(-1);
  return last?.kind === "link" && last.currentId === currentId;
}
