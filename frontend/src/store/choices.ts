import {
  type Choices,
  choicesFor,
  excludableComponents,
  type Game,
  optionsInPlay,
  settingsFor,
  type SetupSettings,
  withExclusions,
} from "@randomizer/engine";
import type { Change } from "./history/gameHistory";
import { change, recordEntry, useRecord } from "./history/historyStore";
import { edit } from "./storage/entries";

/** The host's saved choices for a game, as settings that the engine takes. */
export function useSettings(game: Game): SetupSettings {
  const choices = useRecord(game.id, (record) => record.choices);
  return settingsFor(game, choices);
}

function choose(game: Game, kind: Change["kind"], pick: (now: Choices) => Partial<Choices>): void {
  change(game.id, kind, ({ choices }) => ({ choices: { ...choices, ...pick(choices) } }));
}

export function setPlayerCount(game: Game, playerCount: number): void {
  choose(game, "players", () => ({ playerCount }));
}

export function setOption(game: Game, id: string, value: string): void {
  choose(game, "options", ({ options }) => ({ options: { ...options, [id]: value } }));
}

export function setBoxes(game: Game, ids: readonly string[], areOn: boolean): void {
  choose(game, "boxes", (choices) => {
    const settings = settingsFor(game, choices);
    const others = settings.enabledExpansionIds.filter((id) => !ids.includes(id));
    const enabledExpansionIds = areOn ? [...others, ...ids] : others;
    const { disabledExpansionIds, knownExpansionIds } = choicesFor(game, {
      ...settings,
      enabledExpansionIds,
    });
    const boxes = { disabledExpansionIds, knownExpansionIds };
    // The count stays where the smaller set of boxes has clamped it.
    return { ...boxes, playerCount: settingsFor(game, { ...choices, ...boxes }).playerCount };
  });
}

export function setExcluded(game: Game, ids: readonly string[], areExcluded: boolean): void {
  choose(game, "exclusions", ({ excludedComponentIds }) => ({
    excludedComponentIds: withExclusions(game, excludedComponentIds, ids, areExcluded),
  }));
}

/** Choices that give `settings`, and keep the host's exclusions and options that have no effect there. */
export function choicesGiving(game: Game, settings: SetupSettings, own: Choices): Choices {
  const listed = excludableComponents(game, settings).map(({ id }) => id);
  const unlisted = withExclusions(game, own.excludedComponentIds, listed, false);
  const shown = optionsInPlay(game, settings).map(({ option, value }) => [option.id, value.id]);
  return {
    ...choicesFor(game, settings),
    excludedComponentIds: withExclusions(game, unlisted, settings.excludedComponentIds, true),
    options: { ...own.options, ...Object.fromEntries(shown) },
  };
}

/** Format 1 did not say which boxes a host had seen. They were those of the cached catalogue. */
export function noteKnownBoxes(game: Game): void {
  edit(recordEntry(game.id), (record) => {
    const { choices } = record;
    if (choices.knownExpansionIds || choices.disabledExpansionIds.length === 0) return record;
    const knownExpansionIds = game.expansions.map(({ id }) => id);
    return { ...record, choices: { ...choices, knownExpansionIds } };
  });
}
