import { itemAt, unique } from "../lists";
import type { Component } from "../model/game";
import type { Problem } from "../model/problem";
import type { Place, Deal } from "../model/plan";
import { Random } from "../random";
import { fewOf, playedIn } from "./preferences";
import { shortagesOf } from "./shortages";
import { Dealer, fewestBreaks } from "./solver/dealer";
import { Effort, MAX_EFFORT, unlessGivenUp } from "./solver/effort";
import { type Puzzle, puzzleOf } from "./solver/puzzle";
import type { Chain, Task } from "./task";

/** A chain that every seed can deal. One step under no limit needs no puzzle. */
export interface SettledChain extends Chain {
  solved?: { puzzle: Puzzle; allowedBreaks: readonly number[] };
}

/** Decides, for all seeds at once, whether a chain can be dealt, and which optional steps with it. */
export function settleChain(chain: Chain, effort: Effort): SettledChain | Problem[] {
  const outcome = unlessGivenUp(() => {
    const required = chain.tasks.filter(({ step }) => !step.optional);
    const whole = solve(chain, effort);
    let settled = whole ?? solve({ ...chain, tasks: required }, effort);
    if (!settled) return problemsOf({ ...chain, tasks: required }, effort);

    for (const extra of whole ? [] : chain.tasks.filter(({ step }) => step.optional)) {
      const kept: readonly Task[] = settled.tasks;
      const tasks = chain.tasks.filter((task) => task === extra || kept.includes(task));
      settled = solve({ ...chain, tasks }, effort) ?? settled;
    }
    // A rehearsal refuses a chain that has legal deals but would keep a host waiting for one.
    if (!countsSuffice(chain)) dealChain(settled, new Map(), 0, effort);
    return settled;
  });
  return outcome ?? [tooTangled(chain)];
}

export function tooTangled({ tasks }: Chain): Problem {
  return { kind: "tooTangled", type: itemAt(tasks, tasks.length - 1).step.type };
}

/** Makes a chain deal as few played components as it can. If that is too hard, it ignores them. */
export function avoidingPlayed(chain: SettledChain, playedIds: readonly string[]): SettledChain {
  const ids = playedIn(chain, playedIds);
  if (ids.length === 0) return chain;
  const places = chain.tasks.flatMap((task) => task.places);
  const free = unique(chain.tasks.flatMap(({ candidates }) => candidates));
  const limits = [...chain.limits, ...fewOf(ids, chain, places, free)];
  const effort = new Effort(MAX_EFFORT);
  const avoiding = unlessGivenUp(() => {
    const settled = solve({ tasks: chain.tasks, limits }, effort);
    if (settled) dealChain(settled, new Map(), 0, effort);
    return settled;
  });
  return avoiding ? { ...chain, solved: avoiding.solved } : chain;
}

function countsSuffice({ tasks, limits }: Chain): boolean {
  return tasks.length === 1 && limits.length === (itemAt(tasks, 0).step.distinctBy ? 1 : 0);
}

function solve(chain: Chain, effort: Effort): SettledChain | undefined {
  const { tasks, limits } = chain;
  if (shortagesOf(tasks).length > 0) return undefined;
  if (tasks.length <= 1 && limits.length === 0) return chain;
  const puzzle = puzzleOf(chain, effort);
  const allowedBreaks = countsSuffice(chain) ? [0] : fewestBreaks(puzzle, effort);
  return allowedBreaks && { ...chain, solved: { puzzle, allowedBreaks } };
}

/** Blames the first step that cannot be dealt along with those before it. */
function problemsOf({ tasks, limits }: Chain, effort: Effort): Problem[] {
  const shortages = shortagesOf(tasks);
  if (shortages.length > 0) return shortages;
  const stuck = tasks.findIndex(
    (_, index) =>
      index === tasks.length - 1 || !solve({ tasks: tasks.slice(0, index + 1), limits }, effort)
  );
  const { key, type } = itemAt(tasks, stuck).step;
  const limit = limits.find(({ keys, isAdvice }) => !isAdvice && keys[keys.length - 1] === key);
  return [{ kind: "noLegalDeal", type, rule: limit?.name ?? "other" }];
}

export function dealChain(
  { tasks, solved }: SettledChain,
  deal: Deal,
  seed: number,
  effort = new Effort()
): void {
  const dealer = solved && new Dealer(solved.puzzle, solved.allowedBreaks, effort);
  for (const { step, stream, places, candidates } of tasks) {
    const random = new Random(seed, stream);
    if (step.method === "place") fillPlaces(deal, places, candidates);
    else if (!dealer) fillPlaces(deal, places, random.sample(candidates, places.length));
    else {
      const openings = places.map((place) => ({ place, candidates }));
      fillPlaces(deal, places, dealer.deal(openings, random));
    }
  }
}

export function fillPlaces(
  deal: Deal,
  places: readonly Place[],
  components: readonly (Component | undefined)[]
): void {
  places.forEach(({ key, index }, order) => {
    const dealt = deal.get(key) ?? [];
    dealt[index] = components[order];
    deal.set(key, dealt);
  });
}
