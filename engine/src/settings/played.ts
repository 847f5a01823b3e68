import { idsOf, unique, without } from "../lists";
import type { Component, Game } from "../model/game";
import { handsOf, type Setup } from "../model/setup";
import type { Choices } from "./choices";
import { excludableComponents } from "./plan";
import { drawnSettingsOf } from "./switches";

export function mainTypeOf({ mainType }: Game, { seats }: Setup): string | undefined {
  return mainType ?? seats[0]?.hands[0]?.type;
}

/**
 * What players know a setup by: the seats' components of the main type, or else the table's.
 * Where none was dealt, it is the first section whose components have printed names.
 */
export function mainPicksOf(game: Game, setup: Setup): string[] {
  const type = mainTypeOf(game, setup);
  const main = handsOf(setup).filter((hand) => hand.type === type);
  const named = setup.sections.filter((section) => !game.terms[section.type]?.unnamed);
  const picks = [main.filter(({ seat }) => seat), main, named.slice(0, 1)].find(
    ({ length }) => length > 0
  );
  return picks?.flatMap(({ componentIds }) => componentIds) ?? [];
}

/** All that could be a main pick. A result's first screenful shows some of these. */
export function likelyPicksOf({ mainType, recipe, components }: Game): Component[] {
  const type = mainType ?? recipe?.steps.find(({ to }) => to === "seats")?.type;
  return components.filter((component) => component.type === type);
}

/** The main picks that a later draw could do without. */
export function markablePicksOf(game: Game, setup: Setup): string[] {
  const excludable = idsOf(excludableComponents(game, setup.settings));
  return unique(mainPicksOf(game, setup)).filter((id) => excludable.includes(id));
}

/**
 * Marks a setup's main picks as played. One that had to repeat a marked component starts the list
 * afresh, since the group has then been through the whole box. Gives `choices` if nothing changes.
 */
export function withPlayed(game: Game, choices: Choices, setup: Setup): Choices {
  const before = choices.playedComponentIds ?? [];
  const picks = markablePicksOf(game, setup);
  const avoided = drawnSettingsOf(game, setup).playedComponentIds ?? [];
  const chosen = setup.edits?.flatMap((edit) => (edit.kind === "choose" ? edit.id : [])) ?? [];
  const hadToRepeat = without(picks, chosen).some((id) => avoided.includes(id));
  // Once a mark that it was drawn under has gone, the list has been started afresh already.
  const startsAfresh = hadToRepeat && without(avoided, before).length === 0;
  const after = startsAfresh ? picks : unique([...before, ...picks]);
  const isSame = after.length === before.length && without(after, before).length === 0;
  return isSame ? choices : { ...choices, playedComponentIds: after };
}

export function withoutPlayed(choices: Choices, ids: readonly string[]): Choices {
  const before = choices.playedComponentIds ?? [];
  const after = without(before, ids);
  return after.length === before.length ? choices : { ...choices, playedComponentIds: after };
}
