import { idsOf } from "../lists";
import type { Expansion, Game } from "../model/game";
import type { Condition } from "../model/recipe";
import type { Choices, SetupSettings } from "../model/setup";

export const DEFAULT_CHOICES: Choices = {
  playerCount: 2,
  disabledExpansionIds: [],
  excludedComponentIds: [],
};

export interface PlayerRange {
  min: number;
  max: number;
  /** The box that would allow more players if it were on. */
  limitedBy?: Expansion;
}

export function playerRange(game: Game, enabledExpansionIds: readonly string[]): PlayerRange {
  let range: PlayerRange = { min: game.minPlayers, max: game.maxPlayers };
  for (const expansion of game.expansions) {
    const { id, neededFromPlayers = Infinity } = expansion;
    if (neededFromPlayers <= range.max && !enabledExpansionIds.includes(id)) {
      range = { min: range.min, max: neededFromPlayers - 1, limitedBy: expansion };
    }
  }
  return range;
}

/** The game's expansions that `ids` does not name, in id order. */
export function otherExpansionIds(game: Game, ids: readonly string[]): string[] {
  return idsOf(game.expansions)
    .filter((id) => !ids.includes(id))
    .sort();
}

/** Turns a host's choices into settings that suit the game as it is now. */
export function settingsFor(game: Game, choices: Choices = DEFAULT_CHOICES): SetupSettings {
  const enabledExpansionIds = otherExpansionIds(game, choices.disabledExpansionIds);
  const { min, max } = playerRange(game, enabledExpansionIds);
  const known = new Set(idsOf(game.components));
  return {
    gameId: game.id,
    playerCount: Math.min(max, Math.max(min, choices.playerCount)),
    enabledExpansionIds,
    excludedComponentIds: choices.excludedComponentIds.filter((id) => known.has(id)),
  };
}

export function choicesFor(game: Game, settings: SetupSettings): Choices {
  return {
    playerCount: settings.playerCount,
    disabledExpansionIds: otherExpansionIds(game, settings.enabledExpansionIds),
    excludedComponentIds: settings.excludedComponentIds,
  };
}

export function meetsCondition(settings: SetupSettings, condition: Condition = {}): boolean {
  const { players, withAny, withAll = [], without = [] } = condition;
  const isOn = (id: string): boolean => settings.enabledExpansionIds.includes(id);
  return (
    (players?.includes(settings.playerCount) ?? true) &&
    (withAny?.some(isOn) ?? true) &&
    withAll.every(isOn) &&
    !without.some(isOn)
  );
}
