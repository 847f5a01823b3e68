import { fewOf } from "../draw/preferences";
import { listed } from "../draw/sections";
import { Dealer, fewestBreaks, type Laid } from "../draw/solver/dealer";
import { Effort, MAX_EFFORT, unlessGivenUp } from "../draw/solver/effort";
import { puzzleOf } from "../draw/solver/puzzle";
import type { Chain, Task } from "../draw/task";
import { idsOf, unique } from "../lists";
import type { Component } from "../model/game";
import type { Deal, Limit, Place } from "../model/plan";
import type { Random } from "../random";

// Every edit ends here: it holds some places of a chain, opens the others, and deals those again.

/** A chain that is dealt but for some places. */
export interface PartlyDealt {
  chain: Chain;
  open: readonly Place[];
  held: Laid;
  /** The candidates for the open places that no held place has. */
  free: readonly Component[];
}

export function partlyDealt(
  chain: Chain,
  deal: Deal,
  isOpen: (place: Place) => boolean
): PartlyDealt {
  const open: Place[] = [];
  const held: [Place, Component][] = [];
  const pools = new Set<readonly Component[]>();
  for (const { places, candidates } of chain.tasks) {
    for (const place of places) {
      const component = deal.get(place.key)?.[place.index];
      if (isOpen(place)) {
        open.push(place);
        pools.add(candidates);
      } else if (component) held.push([place, component]);
    }
  }
  const staying = new Set(held.map(([, component]) => component));
  const free = unique([...pools].flat()).filter((component) => !staying.has(component));
  return { chain, open, held, free };
}

/** Lists of ids to deal as few of as possible, the most important first. */
export type Unwanted = readonly (readonly string[])[];

/** Gives a component for each open place. Undefined if the rules allow none. */
export type DealHand = () => Component[] | undefined;

/**
 * Runs `work` with a way to deal the open places evenly. Where preferences make that too hard, it
 * drops them, the least important first. Undefined if the rules alone are too hard.
 */
export function refill<T>(
  partly: PartlyDealt,
  unwanted: Unwanted,
  random: Random,
  work: (dealHand: DealHand) => T
): T | undefined {
  const { chain, open, free } = partly;
  if (chain.tasks.length === 1 && chain.limits.length === 0) {
    return work(() => dealWithoutRules(partly, unwanted, random));
  }
  const limits = [...chain.limits, ...unwanted.flatMap((ids) => fewOf(ids, chain, open, free))];
  for (;;) {
    const outcome = unlessGivenUp(() => work(dealUnder(limits, partly, random)));
    const lastAdvice = limits.map(({ isAdvice }) => isAdvice).lastIndexOf(true);
    if (outcome !== undefined || lastAdvice < 0) return outcome;
    limits.splice(lastAdvice, 1);
  }
}

function dealWithoutRules(
  { open, free }: PartlyDealt,
  unwanted: Unwanted,
  random: Random
): Component[] | undefined {
  if (free.length < open.length) return undefined;
  // Being on one list is worse than being on all the lists after it.
  const ranks = free.map(({ id }) =>
    unwanted.reduce((rank, ids) => 2 * rank + Number(ids.includes(id)), 0)
  );
  const hand: Component[] = [];
  for (let rank = 0; hand.length < open.length; rank++) {
    const ofRank = free.filter((_, index) => ranks[index] === rank);
    hand.push(...random.sample(ofRank, open.length - hand.length));
  }
  return random.shuffled(hand);
}

function dealUnder(limits: readonly Limit[], partly: PartlyDealt, random: Random): DealHand {
  const { chain, open } = partly;
  const newDealer = dealersFor({ ...partly, chain: { tasks: chain.tasks, limits } });
  return () => {
    const dealer = newDealer?.();
    const openings = chain.tasks.flatMap((task) => {
      const places = task.places.filter((place) => open.includes(place));
      // A component that fits nowhere would only make the dealer discard hands.
      const candidates = task.candidates.filter((component) =>
        places.some((place) => dealer?.fits(place, component))
      );
      return places.map((place) => ({ place, candidates }));
    });
    return dealer?.deal(openings, random);
  };
}

/** Makes dealers with the held places laid. Undefined if the open ones cannot be filled. */
export function dealersFor({ chain, held }: PartlyDealt): (() => Dealer) | undefined {
  const effort = new Effort(MAX_EFFORT);
  const heldComponents = held.map(([, component]) => component);
  const puzzle = puzzleOf(chain, effort, heldComponents);
  const allowedBreaks = fewestBreaks(puzzle, effort, held);
  return allowedBreaks && (() => new Dealer(puzzle, allowedBreaks, effort, held));
}

/** The candidates that would displace a following component, such as a home base, of a held seat. */
export function displacingIds(
  { places, candidates }: Task,
  tasks: readonly Task[],
  deal: Deal,
  isOpen: (place: Place) => boolean
): string[] {
  const isHeld = ({ seat }: Place): boolean =>
    !places.some((one) => one.seat === seat && isOpen(one));
  return tasks.flatMap((follower) => {
    const attr = follower.step.follows?.apartBy;
    if (!attr) return [];
    const values = listed(follower, follower.places.filter(isHeld), deal).map(
      ({ attrs }) => attrs[attr]
    );
    return idsOf(candidates.filter(({ attrs }) => values.includes(attrs[attr])));
  });
}
