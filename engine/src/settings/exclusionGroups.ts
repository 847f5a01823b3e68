import { groupedBy, idsOf, itemAt } from "../lists";
import type { Component, Game } from "../model/game";
import { isExcludable } from "../model/plan";
import type { SetupSettings } from "../model/setup";
import { planOf } from "./plan";

export interface Excludable {
  component: Component;
  copies: number;
  /** The keys of steps that it suits although others of its type do not. */
  alsoFor: string[];
}

export interface ExclusionGroup {
  type: string;
  members: Excludable[];
}

/** What a host may exclude, by the type that a shortage would name. */
export function exclusionGroups(game: Game, settings: SetupSettings): ExclusionGroup[] {
  const steps = planOf(game, settings)?.plan.steps.filter(isExcludable) ?? [];
  const pools = steps.map(({ key, type, pool }) => ({ key, type, ids: new Set(idsOf(pool)) }));
  const narrowPools = pools.filter(({ type, ids }) =>
    pools.some((other) => other.type === type && other.ids.size > ids.size)
  );
  const entries = game.components.flatMap((component) => {
    const type = pools.find(({ ids }) => ids.has(component.id))?.type;
    const alsoFor = narrowPools.filter(({ ids }) => ids.has(component.id)).map(({ key }) => key);
    const copies = Number(component.attrs.copies ?? 1);
    return type ? { type, member: { component, copies, alsoFor } } : [];
  });
  return groupedBy(entries, ({ type }) => type).map((group) => ({
    type: itemAt(group, 0).type,
    members: group.map(({ member }) => member),
  }));
}
