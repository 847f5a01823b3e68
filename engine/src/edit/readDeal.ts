import { fillPlaces } from "../draw/chains";
import { firstOfEachGroup, type Task } from "../draw/task";
import { unique } from "../lists";
import type { Component } from "../model/game";
import type { Deal } from "../model/plan";
import { handsOf, type Setup } from "../model/setup";

/** Puts a setup's ids back into the places that they were dealt to. Undefined if one has none. */
export function readDeal(tasks: readonly Task[], setup: Setup): Deal | undefined {
  const deal: Deal = new Map();
  const taken = new Set<Component>();
  const hands = handsOf(setup);

  for (const { step, places, candidates } of tasks) {
    const { key, pool, ownSet, bundledBy, method } = step;
    if (method === "place") fillPlaces(deal, places, candidates);
    else {
      for (const seat of unique(places.map((place) => place.seat))) {
        const hand = hands.find((one) => one.key === key && (one.seat ?? 0) === seat);
        const components: Component[] = [];
        for (const id of hand?.componentIds ?? []) {
          const component = pool.find((one) => one.id === id && !taken.has(one));
          if (!component) return undefined;
          if (!ownSet) taken.add(component);
          components.push(component);
        }
        const own = places.filter((place) => place.seat === seat);
        const dealt = bundledBy ? firstOfEachGroup(components, bundledBy) : components;
        if (hand) fillPlaces(deal, own, dealt);
      }
    }
  }
  return deal;
}
