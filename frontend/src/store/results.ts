import {
  adapt,
  type Choices,
  choose,
  type Draw,
  drawSetup,
  type Game,
  redraw,
  settingsFor,
  type Setup,
  type SetupSettings,
  type Target,
  withExclusions,
  withSettings,
} from "@randomizer/engine";
import { countDraw } from "./adStore";
import {
  currentOf,
  type EDIT_KINDS,
  type GameHistory,
  type SetupResult,
  withNames,
} from "./history/gameHistory";
import { change, historyEntry, historyOf, newId, useHistory } from "./history/historyStore";
import { playerNames, setPreference } from "./preferences";
import { edit, valueOf } from "./storage/entries";

export function useResult(gameId: string): SetupResult | undefined {
  return useHistory(gameId, currentOf);
}

export function resultOf(gameId: string): SetupResult | undefined {
  return currentOf(historyOf(gameId));
}

function stamped(setup: Setup, names: string[]): SetupResult {
  const stamp = { id: newId(), createdAt: new Date().toISOString() };
  return { ...setup, ...stamp, ...(names.some(Boolean) && { names }) };
}

/** Draws with the game's saved choices. A blocked draw keeps the last result and counts no ad. */
export function randomize(game: Game, seed: number): Draw {
  const draw = drawSetup(game, settingsFor(game, historyOf(game.id).choices), seed);
  if (draw.ok) {
    const result = stamped(draw.setup, valueOf(playerNames));
    change(game.id, "draw", () => ({ result }));
    void countDraw();
  }
  return draw;
}

/** Adapts the current result to the controls, and then edits it, as one step for Undo. */
function editResult(
  game: Game,
  kind: (typeof EDIT_KINDS)[number],
  editSetup: (setup: Setup) => Draw = (setup) => ({ ok: true, setup }),
  editChoices: (choices: Choices) => Choices = (choices) => choices
): Draw {
  const resultId = historyOf(game.id).currentId;
  let outcome: Draw = { ok: false, problems: [{ kind: "badTarget" }] };
  change(game.id, kind, (history) => {
    const current = currentOf(history);
    if (!current || current.id !== resultId) return {};
    const choices = editChoices(history.choices);
    const adapted = adapt(game, current, settingsFor(game, choices));
    outcome = adapted.ok ? editSetup(adapted.setup) : adapted;
    if (!outcome.ok) return {};
    const { id, createdAt, names } = current;
    return { choices, result: { ...outcome.setup, id, createdAt, ...(names && { names }) } };
  });
  return outcome;
}

export function updateResult(game: Game): Draw {
  return editResult(game, "update");
}

export function redrawInResult(game: Game, target: Target): Draw {
  return editResult(game, "redraw", (setup) => redraw(game, setup, target));
}

export function chooseInResult(game: Game, target: Target, id: string): Draw {
  return editResult(game, "choose", (setup) => choose(game, setup, target, id));
}

export function excludeFromResult(game: Game, id: string): Draw {
  return editResult(game, "redraw", undefined, (now) => withExclusions(game, now, [id], true));
}

/** Applies `editSetup` to the result as it is now, so that fast taps all count. */
export function editByHand(gameId: string, editSetup: (result: SetupResult) => SetupResult): void {
  const resultId = historyOf(gameId).currentId;
  change(gameId, "handEdit", (history) => {
    const current = currentOf(history);
    return current?.id === resultId ? { result: editSetup(current) } : {};
  });
}

/** Makes a draw current, and leaves the choices alone. */
export function showRecent(gameId: string, result: SetupResult): void {
  change(gameId, "recent", ({ draws }) => ({
    result: draws.find(({ id }) => id === result.id) ?? result,
  }));
}

/** Takes a link's settings, and its setup where that can be shown. The host's own names stay. */
export function adoptLink(
  game: Game,
  settings: SetupSettings,
  setup?: Setup,
  names: string[] = []
): void {
  const result = setup && stamped(setup, names);
  change(game.id, "link", ({ choices }) => ({
    choices: withSettings(game, choices, settings),
    result,
  }));
}

/** Whether the controls hold a link's settings while the result is still the host's own. */
export function isUnderLinkSettings({ undoSteps, currentId }: GameHistory): boolean {
  const last = undoSteps.at(-1);
  return last?.kind === "link" && last.currentId === currentId;
}

/** Saves the one list of names, and relabels the result that is open. */
export function setNames(gameId: string, names: string[]): void {
  setPreference(playerNames, names);
  edit(historyEntry(gameId), (history) => withNames(history, names));
}
