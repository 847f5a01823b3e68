import { fillPlaces } from "../draw/chains";
import type { Prepared } from "../draw/prepare";
import { brings, type Task } from "../draw/task";
import { groupedBy, itemAt } from "../lists";
import type { Component, Game } from "../model/game";
import type { Deal, Step } from "../model/plan";
import { handsOf, type Setup } from "../model/setup";
import { planOf } from "../settings/plan";

/**
 * Puts each of a setup's components back in its place, if `prepared` still has that place and lets
 * its step draw that component. Whether they still go together is not checked here.
 */
export function carryOver({ game, chains, tasks }: Prepared, setup: Setup): Deal {
  const deal: Deal = new Map();
  const hands = handsOf(setup);
  const following = tasks.filter(({ step }) => step.follows);
  const hasNamedPlaces = tasks.some(({ step }) => step.placeNames);
  const stepsBefore = (hasNamedPlaces && planOf(game, setup.settings)?.plan.steps) || [];

  for (const sharers of [...chains.map((chain) => chain.tasks), following]) {
    const taken = new Set<Component>();
    for (const task of sharers) {
      const { key, placeNames, method } = task.step;
      const namesBefore = placeNames && stepsBefore.find((step) => step.key === key)?.placeNames;
      if (method === "place") fillPlaces(deal, task.places, task.candidates);
      else {
        for (const places of groupedBy(task.places, ({ seat }) => seat)) {
          const { seat } = itemAt(places, 0);
          const hand = hands.find((one) => one.key === key && (one.seat ?? 0) === seat);
          const allowed = idsByPlace(game, task.step, hand?.componentIds ?? []).map((ids) =>
            take(task, ids, taken)
          );
          const sources = places.map((_, at) => namesBefore?.indexOf(placeNames?.[at] ?? "") ?? at);
          // A component whose place has gone fills a gap in its own hand before a new one does.
          const spare = allowed.filter((one, at) => one && !sources.includes(at));
          fillPlaces(
            deal,
            places,
            sources.map((at) => allowed[at] ?? spare.shift())
          );
          for (const unused of spare) if (unused) taken.delete(unused);
        }
      }
    }
  }
  return deal;
}

/** A hand's ids, with those of one bundle together. */
function idsByPlace({ components }: Game, { bundledBy }: Step, ids: string[]): string[][] {
  if (!bundledBy) return ids.map((id) => [id]);
  return groupedBy(ids, (id) => components.find((one) => one.id === id)?.attrs[bundledBy]);
}

function take(task: Task, ids: string[], taken: Set<Component>): Component | undefined {
  const candidate = task.candidates.find(
    (one) => ids.some((id) => brings(task, one, id)) && !taken.has(one)
  );
  if (candidate) taken.add(candidate);
  return candidate;
}
