import {
  type Draw,
  drawSetup,
  type Game,
  type Setup,
  type SetupResult,
  settingsFor,
} from "@randomizer/engine";
import { create } from "zustand";
import { countDraw } from "./adStore";
import { choicesOf, saveResult, useUserStore } from "./userStore";

/** Several steps, so that a double tap on Randomize cannot lose the result before it. */
const UNDO_DEPTH = 20;

/** Replaced results by game id, oldest first. They last until the app is closed. */
export const useUndoStore = create(() => ({ replaced: new Map<string, SetupResult[]>() }));

/** Draws with the game's saved choices. A blocked draw keeps the last result and counts no ad. */
export function randomize(game: Game, seed: number): Draw {
  const draw = drawSetup(
    game,
    settingsFor(game, choicesOf(useUserStore.getState(), game.id)),
    seed
  );
  if (draw.ok) {
    replaceResult(draw.setup);
    void countDraw();
  }
  return draw;
}

export function replaceResult(setup: Setup): void {
  const previous = lastResultOf(setup.gameId);
  if (previous)
    setReplaced(setup.gameId, [...replacedOf(setup.gameId), previous].slice(-UNDO_DEPTH));
  const now = new Date();
  saveResult({ ...setup, id: `${now.getTime()}-${setup.seed}`, createdAt: now.toISOString() });
}

export function undo(gameId: string): void {
  const replaced = [...replacedOf(gameId)];
  const previous = replaced.pop();
  setReplaced(gameId, replaced);
  if (previous) saveResult(previous);
}

/** Applies `edit` to the result as it is now, so that fast taps all count. */
export function editResult(gameId: string, edit: (result: SetupResult) => SetupResult): void {
  const result = lastResultOf(gameId);
  if (result) saveResult(edit(result));
}

export function lastResultOf(gameId: string): SetupResult | undefined {
  return useUserStore.getState().lastResults.get(gameId);
}

function replacedOf(gameId: string): SetupResult[] {
  return useUndoStore.getState().replaced.get(gameId) ?? [];
}

function setReplaced(gameId: string, results: SetupResult[]): void {
  useUndoStore.setState(({ replaced }) => ({ replaced: new Map(replaced).set(gameId, results) }));
}
