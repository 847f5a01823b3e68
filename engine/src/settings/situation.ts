import { idsOf, itemAt } from "../lists";
import { holds, type Situation } from "../model/condition";
import type { Expansion, Game, Option } from "../model/game";
import type { SetupSettings } from "../model/setup";

export interface PlayerRange {
  min: number;
  max: number;
  /** The expansion that would allow more players if it were on. */
  limitedBy?: Expansion;
}

export function playerRange(game: Game, enabledExpansionIds: readonly string[]): PlayerRange {
  const inPlay = expansionsInPlay(game, enabledExpansionIds);
  let range: PlayerRange = { min: game.minPlayers, max: game.maxPlayers };
  for (const expansion of game.expansions) {
    const { neededFromPlayers = Infinity } = expansion;
    if (neededFromPlayers <= range.max && !inPlay.includes(expansion)) {
      range = { min: range.min, max: neededFromPlayers - 1, limitedBy: expansion };
    }
  }
  return range;
}

/** The expansions that are on, less those that need an expansion that is not in play. */
export function expansionsInPlay(game: Game, enabledExpansionIds: readonly string[]): Expansion[] {
  const on = game.expansions.filter(({ id }) => enabledExpansionIds.includes(id));
  const onIds = idsOf(on);
  const usable = on.filter(({ id, requiresExpansionId = id }) =>
    onIds.includes(requiresExpansionId)
  );
  return usable.length === on.length ? on : expansionsInPlay(game, idsOf(usable));
}

/** The game's expansions that `ids` does not name, in id order. */
export function otherExpansionIds(game: Game, ids: readonly string[]): string[] {
  return idsOf(game.expansions)
    .filter((id) => !ids.includes(id))
    .sort();
}

export function situationOf(game: Game, settings: SetupSettings): Situation {
  const options = new Map<string, string>();
  const expansionIds = idsOf(expansionsInPlay(game, settings.enabledExpansionIds));
  const situation = { playerCount: settings.playerCount, expansionIds, options };
  for (const { id, values, when } of game.options) {
    const chosen =
      holds(when, situation) && values.find((one) => one.id === settings.options?.[id]);
    options.set(id, (chosen || itemAt(values, 0)).id);
  }
  return situation;
}

export interface OptionInPlay {
  option: Option;
  value: Option["values"][number];
  isDefault: boolean;
}

/** The options that apply to these settings, each with its value. */
export function optionsInPlay(game: Game, settings: SetupSettings): OptionInPlay[] {
  const situation = situationOf(game, settings);
  return game.options
    .filter(({ when }) => holds(when, situation))
    .map((option) => {
      const index = option.values.findIndex(({ id }) => id === situation.options.get(option.id));
      return { option, value: itemAt(option.values, index), isDefault: index === 0 };
    });
}

/** Only the options that apply and are not at their default. */
export function optionsInEffect(
  game: Game,
  settings: SetupSettings
): Pick<SetupSettings, "options"> {
  const options = (settings.options ? optionsInPlay(game, settings) : [])
    .filter(({ isDefault }) => !isDefault)
    .map(({ option, value }) => [option.id, value.id]);
  return options.length > 0 ? { options: Object.fromEntries(options.sort()) } : {};
}
