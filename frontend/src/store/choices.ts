import {
  type Choices,
  type Game,
  settingsFor,
  type Setup,
  type SetupSettings,
  withExclusions,
  withExpansions,
  withKnownExpansions,
  withOption,
  withoutPlayed,
  withPlayed,
  withPlayerCount,
  withSettings,
} from "@randomizer/engine";
import type { UndoStep } from "./history/gameHistory";
import { change, historyEntry, useHistory } from "./history/historyStore";
import { edit } from "./storage/entries";

export function useChoices(game: Game): Choices {
  return useHistory(game.id, ({ choices }) => choices);
}

/** The host's saved choices for a game, as settings that the engine takes. */
export function useSettings(game: Game): SetupSettings {
  return settingsFor(game, useChoices(game));
}

function changeChoices(
  game: Game,
  kind: UndoStep["kind"],
  update: (now: Choices) => Choices
): void {
  change(game.id, kind, ({ choices }) => ({ choices: update(choices) }));
}

export function setPlayerCount(game: Game, count: number): void {
  changeChoices(game, "players", (now) => withPlayerCount(game, now, count));
}

export function setOption(game: Game, id: string, value: string): void {
  changeChoices(game, "options", (now) => withOption(game, now, id, value));
}

export function setExpansions(game: Game, ids: readonly string[], areOn: boolean): void {
  changeChoices(game, "expansions", (now) => withExpansions(game, now, ids, areOn));
}

export function setExcluded(game: Game, ids: readonly string[], areExcluded: boolean): void {
  changeChoices(game, "exclusions", (now) => withExclusions(game, now, ids, areExcluded));
}

export function markPlayed(game: Game, setup: Setup): void {
  changeChoices(game, "played", (now) => withPlayed(game, now, setup));
}

export function clearPlayed(game: Game, ids: readonly string[]): void {
  changeChoices(game, "played", (now) => withoutPlayed(now, ids));
}

/** Only after the host has agreed to a question that lists the differences. */
export function takeSettings(game: Game, settings: SetupSettings): void {
  changeChoices(game, "settings", (now) => withSettings(game, now, settings));
}

/** For choices of storage format 1, which were made among the cached catalogue's expansions. */
export function noteKnownExpansions(game: Game): void {
  edit(historyEntry(game.id), (history) => {
    const choices = withKnownExpansions(game, history.choices);
    return choices === history.choices ? history : { ...history, choices };
  });
}
