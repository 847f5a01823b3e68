import { idsOf } from "../lists";
import type { Component, Game } from "../model/game";
import { isExcludable, type Plan, type PlanInput } from "../model/plan";
import type { SetupSettings } from "../model/setup";
import { canDraw, rulesetOf } from "../rulesets";
import { poolsFor } from "./pools";
import { optionsInEffect, otherExpansionIds, situationOf } from "./situation";

/** An exclusion follows a component to the revised one that replaces it. */
export function withRevisions(game: Game, excludedIds: readonly string[]): Set<string> {
  const ids = new Set(excludedIds);
  for (let size = 0; size < ids.size;) {
    size = ids.size;
    for (const { id, attrs } of game.components) if (ids.has(attrs.replaces as string)) ids.add(id);
  }
  return ids;
}

export function planInputOf(game: Game, settings: SetupSettings): PlanInput {
  const situation = situationOf(game, settings);
  const excludedIds = withRevisions(game, settings.excludedComponentIds);
  return { ...situation, game, pools: poolsFor(game, situation), excludedIds };
}

/** A game's plan, and only those settings that affect it. Undefined if this engine cannot draw it. */
export function planOf(
  game: Game,
  settings: SetupSettings
): { plan: Plan; settings: SetupSettings } | undefined {
  const input = planInputOf(game, settings);
  const plan = canDraw(game) ? rulesetOf(game)?.plan(input) : undefined;
  if (!plan) return undefined;

  const { excludedIds } = input;
  const { playerCount, enabledExpansionIds, playedComponentIds = [] } = settings;
  const excludable = excludedIds.size + playedComponentIds.length > 0 ? excludableIds(plan) : [];
  const played = excludable.filter((id) => playedComponentIds.includes(id));
  return {
    plan,
    settings: {
      gameId: game.id,
      playerCount,
      enabledExpansionIds: otherExpansionIds(game, otherExpansionIds(game, enabledExpansionIds)),
      excludedComponentIds: excludable.filter((id) => excludedIds.has(id)).sort(),
      ...optionsInEffect(game, settings),
      ...(played.length > 0 && { playedComponentIds: played.sort() }),
    },
  };
}

/** Settings as a setup drawn from them would record them. */
export function settingsInEffect(game: Game, settings: SetupSettings): SetupSettings {
  return planOf(game, settings)?.settings ?? settings;
}

/** What these settings could draw and a host may exclude, in catalogue order. */
export function excludableComponents(game: Game, settings: SetupSettings): Component[] {
  const plan = planOf(game, settings)?.plan;
  const ids = new Set(plan && excludableIds(plan));
  return game.components.filter(({ id }) => ids.has(id));
}

function excludableIds({ steps }: Plan): string[] {
  const pools = new Set(steps.filter(isExcludable).map(({ pool }) => pool));
  return [...new Set([...pools].flatMap(idsOf))];
}
