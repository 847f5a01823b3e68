import { groupedBy, idsOf, itemAt, unique } from "../lists";
import type { Component, Game } from "../model/game";
import type { Problem } from "../model/problem";
import type { SetupSettings } from "../model/setup";
import { checkSettings } from "./drawSetup";
import { isExcludable, type Step } from "../model/plan";
import { excludableIds, planFor } from "./prepare";
import { situationOf, withRevisions } from "../settings/situation";

/** The components that these settings could draw and a host may exclude, in catalogue order. */
export function excludableComponents(game: Game, settings: SetupSettings): Component[] {
  const planned = planFor(game, settings);
  const ids = planned ? excludableIds(planned.plan) : new Set();
  return game.components.filter(({ id }) => ids.has(id));
}

export interface Excludable {
  component: Component;
  copies: number;
  /** The keys of steps that it suits although others of its type do not. */
  alsoFor: string[];
}

/** The same components by the type that a shortage would name. */
export function exclusionGroups(
  game: Game,
  settings: SetupSettings
): { type: string; pieces: Excludable[] }[] {
  const steps = planFor(game, settings)?.plan.steps.filter(isExcludable) ?? [];
  const pools = steps.map(({ key, type, pool }) => ({ key, type, ids: new Set(idsOf(pool)) }));
  const entries = game.components.flatMap((component) => {
    const own = pools.filter(({ ids }) => ids.has(component.id));
    const isNarrow = ({ type, ids }: (typeof own)[number]): boolean =>
      pools.some((other) => other.type === type && other.ids.size > ids.size);
    const alsoFor = own.filter(isNarrow).map(({ key }) => key);
    const excludable = { component, copies: Number(component.attrs.copies ?? 1), alsoFor };
    return own.slice(0, 1).map(({ type }) => ({ type, excludable }));
  });
  return groupedBy(entries, ({ type }) => type).map((group) => ({
    type: itemAt(group, 0).type,
    pieces: group.map(({ excludable }) => excludable),
  }));
}

/** Letting a revised component back in also drops the exclusion that it inherited. */
export function withExclusions(
  game: Game,
  excludedIds: readonly string[],
  ids: readonly string[],
  areExcluded: boolean
): string[] {
  if (areExcluded) return unique([...excludedIds, ...ids]);
  const changed = new Set(ids);
  const revised = new Set(game.components.map(({ attrs }) => attrs.replaces));
  const leadsToChanged = (id: string): boolean =>
    revised.has(id) && [...withRevisions(game, [id])].some((heir) => changed.has(heir));
  return excludedIds.filter((id) => !changed.has(id) && !leadsToChanged(id));
}

export interface Shortage {
  problem: Problem;
  /** What the host must change. */
  cause: "exclusions" | "options" | "boxes";
  /** How many each seat is offered, where that is several. */
  perSeat?: number;
  /** How many more the expansions hold for smaller games, and the most players that any of them takes. */
  tooSmall?: { count: number; maxPlayers: number };
}

/** What blocks a draw, with the facts that a bare count leaves out. */
export function explainShortages(game: Game, settings: SetupSettings): Shortage[] {
  const problems = checkSettings(game, settings);
  if (problems.length === 0) return [];
  const withAllComponents = { ...settings, excludedComponentIds: [] };
  const unexcluded = checkSettings(game, withAllComponents);
  const byDefault = checkSettings(game, { ...withAllComponents, options: undefined });
  const steps = planFor(game, settings)?.plan.steps ?? [];

  return problems.map((problem): Shortage => {
    if (!("type" in problem)) return { problem, cause: "boxes" };
    const { type } = problem;
    const staysIn = (others: Problem[]): boolean =>
      others.some((other) => "type" in other && other.type === type);
    const isOffered = (step: Step): boolean =>
      step.type === type && step.toSeats === true && step.count > 1;
    return {
      problem,
      cause: !staysIn(unexcluded) ? "exclusions" : staysIn(byDefault) ? "boxes" : "options",
      perSeat: steps.find(isOffered)?.count,
      tooSmall: tooSmallOf(game, settings, type),
    };
  });
}

function tooSmallOf(game: Game, settings: SetupSettings, type: string): Shortage["tooSmall"] {
  const { expansionIds, playerCount } = situationOf(game, settings);
  const sizes = game.components
    .filter(
      (component) =>
        component.type === type &&
        (!component.expansionId || expansionIds.includes(component.expansionId))
    )
    .map(({ attrs }) => Number(attrs.maxPlayers ?? playerCount))
    .filter((maxPlayers) => maxPlayers < playerCount);
  return sizes.length > 0 ? { count: sizes.length, maxPlayers: Math.max(...sizes) } : undefined;
}
