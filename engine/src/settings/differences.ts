import { without } from "../lists";
import type { Game } from "../model/game";
import type { SetupSettings } from "../model/setup";
import { type Choices, settingsFor, withSettings } from "./choices";
import { settingsInEffect } from "./plan";
import { type OptionInPlay, optionsInPlay } from "./situation";

/** One thing that changes on the way from some settings to others. */
export type Difference =
  | { kind: "players"; from: number; to: number }
  | { kind: "expansionsOn" | "expansionsOff" | "excluded" | "included"; ids: string[] }
  | { kind: "option"; from: OptionInPlay; to: OptionInPlay };

/** Counts only the options and exclusions that have an effect under `to`. */
export function differencesBetween(
  game: Game,
  from: SetupSettings,
  to: SetupSettings
): Difference[] {
  const excludedBy = ({ excludedComponentIds }: SetupSettings): string[] =>
    settingsInEffect(game, { ...to, excludedComponentIds }).excludedComponentIds;
  const [excludedBefore, excludedAfter] = [excludedBy(from), excludedBy(to)];
  const lists = [
    { kind: "expansionsOn", ids: without(to.enabledExpansionIds, from.enabledExpansionIds) },
    { kind: "expansionsOff", ids: without(from.enabledExpansionIds, to.enabledExpansionIds) },
    { kind: "excluded", ids: without(excludedAfter, excludedBefore) },
    { kind: "included", ids: without(excludedBefore, excludedAfter) },
  ] as const;

  const optionsBefore = optionsInPlay(game, { ...to, options: from.options });
  const options = optionsInPlay(game, to).flatMap((after, index): Difference[] => {
    const before = optionsBefore[index] ?? after;
    return before.value === after.value ? [] : [{ kind: "option", from: before, to: after }];
  });
  const players = { kind: "players", from: from.playerCount, to: to.playerCount } as const;
  return [
    ...(players.from === players.to ? [] : [players]),
    ...lists.filter(({ ids }) => ids.length > 0),
    ...options,
  ];
}

/** What a question must list before `withSettings` may change a host's choices. */
export function differencesFromChoices(
  game: Game,
  choices: Choices,
  settings: SetupSettings
): Difference[] {
  const after = withSettings(game, choices, settings);
  return differencesBetween(game, settingsFor(game, choices), settingsFor(game, after));
}
