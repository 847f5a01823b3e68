import * as v from "valibot";
import { idsOf, unique, without } from "../lists";
import { optionValuesSchema } from "../model/condition";
import type { Game } from "../model/game";
import { idsSchema, playerCountSchema } from "../model/primitives";
import type { SetupSettings } from "../model/setup";
import { settingsInEffect, withRevisions } from "./plan";
import { optionsInPlay, otherExpansionIds, playerRange } from "./situation";

/** What a host owns, excludes and has set for a game. It must outlast changes to the catalogue. */
export const choicesSchema = v.object({
  playerCount: playerCountSchema,
  disabledExpansionIds: idsSchema,
  /** The expansions that there were when the host last chose among them. */
  knownExpansionIds: v.optional(idsSchema),
  excludedComponentIds: idsSchema,
  options: v.fallback(v.optional(optionValuesSchema), undefined),
  playedComponentIds: v.fallback(v.optional(idsSchema), undefined),
});

export type Choices = v.InferOutput<typeof choicesSchema>;

export const DEFAULT_CHOICES: Choices = {
  playerCount: 2,
  disabledExpansionIds: [],
  excludedComponentIds: [],
};

/** Turns a host's choices into settings that suit the game as it is now. */
export function settingsFor(game: Game, choices: Choices = DEFAULT_CHOICES): SetupSettings {
  const { disabledExpansionIds, knownExpansionIds, options, playedComponentIds } = choices;
  const on = otherExpansionIds(game, disabledExpansionIds);
  // A host who has switched any expansion off lacks some, and so most likely lacks a new one.
  const enabledExpansionIds =
    knownExpansionIds && on.length < game.expansions.length
      ? on.filter((id) => knownExpansionIds.includes(id))
      : on;
  const { min, max } = playerRange(game, enabledExpansionIds);
  const known = new Set(idsOf(game.components));
  const excluded = [...withRevisions(game, choices.excludedComponentIds)];
  return {
    gameId: game.id,
    playerCount: Math.min(max, Math.max(min, choices.playerCount)),
    enabledExpansionIds,
    excludedComponentIds: excluded.filter((id) => known.has(id)),
    ...(options && { options }),
    ...(playedComponentIds?.length && { playedComponentIds }),
  };
}

// Each function below gives `choices` itself back where nothing would change.

export function withPlayerCount(game: Game, choices: Choices, playerCount: number): Choices {
  const isSame = settingsFor(game, choices).playerCount === playerCount;
  return isSame ? choices : { ...choices, playerCount };
}

export function withOption(game: Game, choices: Choices, id: string, value: string): Choices {
  const byDefault = game.options.find((option) => option.id === id)?.values[0]?.id;
  const isSame = (choices.options?.[id] ?? byDefault) === value;
  return isSame ? choices : { ...choices, options: { ...choices.options, [id]: value } };
}

export function withExpansions(
  game: Game,
  choices: Choices,
  ids: readonly string[],
  areOn: boolean
): Choices {
  const before = settingsFor(game, choices).enabledExpansionIds;
  const on = areOn ? unique([...before, ...ids]) : without(before, ids);
  if (on.length === before.length) return choices;
  const switched = {
    ...choices,
    disabledExpansionIds: otherExpansionIds(game, on),
    knownExpansionIds: idsOf(game.expansions),
  };
  // The count stays where the smaller set of expansions has clamped it.
  return { ...switched, playerCount: settingsFor(game, switched).playerCount };
}

/** Including a revised component also drops the exclusion that it inherited. */
export function withExclusions(
  game: Game,
  choices: Choices,
  ids: readonly string[],
  areExcluded: boolean
): Choices {
  const before = choices.excludedComponentIds;
  const changed = new Set(ids);
  const revised = new Set(game.components.map(({ attrs }) => attrs.replaces));
  const leadsToChanged = (id: string): boolean =>
    revised.has(id) && [...withRevisions(game, [id])].some((heir) => changed.has(heir));
  const after = areExcluded
    ? unique([...before, ...ids])
    : before.filter((id) => !changed.has(id) && !leadsToChanged(id));
  return after.length === before.length ? choices : { ...choices, excludedComponentIds: after };
}

/**
 * Changes the choices as little as gives a setup's settings. Exclusions and options that have no
 * effect there are kept, and so is what the host has played.
 */
export function withSettings(game: Game, choices: Choices, settings: SetupSettings): Choices {
  const { playerCount, enabledExpansionIds } = settings;
  const excludedBy = (excludedComponentIds: string[]): string[] =>
    settingsInEffect(game, { ...settings, excludedComponentIds }).excludedComponentIds;
  const own = excludedBy(choices.excludedComponentIds);
  const wanted = excludedBy(settings.excludedComponentIds);

  let next = withExpansions(game, choices, enabledExpansionIds, true);
  next = withExpansions(game, next, otherExpansionIds(game, enabledExpansionIds), false);
  next = withPlayerCount(game, next, playerCount);
  next = withExclusions(game, next, without(own, wanted), false);
  next = withExclusions(game, next, without(wanted, own), true);
  return optionsInPlay(game, settings).reduce(
    (now, { option, value }) => withOption(game, now, option.id, value.id),
    next
  );
}

/** Storage format 1 did not say which expansions a host had seen. This says: those of `game`. */
export function withKnownExpansions(game: Game, choices: Choices): Choices {
  const isNeeded = !choices.knownExpansionIds && choices.disabledExpansionIds.length > 0;
  return isNeeded ? { ...choices, knownExpansionIds: idsOf(game.expansions) } : choices;
}
