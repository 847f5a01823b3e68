import { itemAt } from "../../lists";
import type { Component } from "../../model/game";
import type { Place } from "../../model/plan";
import type { Random } from "../../random";
import type { Effort } from "./effort";
import { type Move, Position } from "./position";
import type { Puzzle } from "./puzzle";
import { playRareHand } from "./rareHand";
import { canFinish } from "./search";

/** Changing this changes draws. The tightest built-in pool accepts one hand in ten. */
const MAX_DISCARDS = 40;

/** A place to fill, and the components that its step may draw. */
export interface Opening {
  place: Place;
  candidates: readonly Component[];
}

export type Laid = readonly (readonly [place: Place, component: Component])[];

/** Deals one chain, hand by hand, around any components that are `laid` already. */
export class Dealer {
  private readonly position: Position;
  private readonly taken = new Set<Component>();

  constructor(puzzle: Puzzle, allowedBreaks: readonly number[], effort: Effort, laid: Laid = []) {
    this.position = new Position(puzzle, allowedBreaks, effort);
    for (const [place, component] of laid) {
      this.position.play(this.position.moveOf(place, component));
      this.taken.add(component);
    }
  }

  canFinish(): boolean {
    const { placeGroups } = this.position.puzzle;
    return (
      placeGroups.every((placeGroup) => this.position.openIn(placeGroup) === 0) ||
      canFinish(this.position)
    );
  }

  fits(place: Place, component: Component): boolean {
    return this.position.allows(...this.position.moveOf(place, component));
  }

  /** Every hand that is legal, and leaves the rest of the chain possible, is equally likely. */
  deal(openings: readonly Opening[], random: Random): Component[] {
    let hand: Component[] | undefined;
    for (let discards = 0; !hand && discards < MAX_DISCARDS; discards++) {
      hand = this.tryHand(openings, random);
    }
    hand ??= this.dealRareHand(openings, random);
    for (const component of hand) this.taken.add(component);
    return hand;
  }

  /** Repairing an illegal hand would be quicker than discarding it, but would favour some hands. */
  private tryHand(openings: readonly Opening[], random: Random): Component[] | undefined {
    const hand: Component[] = [];
    const moves: Move[] = [];
    let source: readonly Component[] | undefined;
    let bag: Component[] = [];
    for (const { place, candidates } of openings) {
      if (candidates !== source) bag = this.freeAmong((source = candidates));
      const component = random.takeFrom(bag);
      const move = this.position.moveOf(place, component);
      if (hand.includes(component) || !this.position.allows(move[0], move[1])) break;
      this.position.play(move);
      hand.push(component);
      moves.push(move);
    }
    if (hand.length === openings.length && this.canFinish()) return hand;
    for (const move of moves) this.position.takeBack(move);
    return undefined;
  }

  private dealRareHand(openings: readonly Opening[], random: Random): Component[] {
    const placeGroups = openings.map(({ place }) => this.position.placeGroupOf(place));
    const bags = this.position.puzzle.kinds.map(({ components }) => this.freeAmong(components));
    return playRareHand(this.position, placeGroups, random).map(([, kind]) =>
      random.takeFrom(itemAt(bags, kind.id))
    );
  }

  private freeAmong(components: readonly Component[]): Component[] {
    this.position.effort.spend(components.length >> 3);
    return this.taken.size === 0
      ? components.slice()
      : components.filter((one) => !this.taken.has(one));
  }
}

/**
 * By limit: how often it may be broken. That is never for a rule, and as seldom as can be for
 * advice, the earlier advice first. Undefined if no deal keeps even the rules.
 */
export function fewestBreaks(
  puzzle: Puzzle,
  effort: Effort,
  laid: Laid = []
): number[] | undefined {
  const { limits } = puzzle.chain;
  const works = (allowedBreaks: number[]): boolean =>
    new Dealer(puzzle, allowedBreaks, effort, laid).canFinish();
  const none = limits.map(() => 0);
  if (works(none)) return none;

  const allowedBreaks = limits.map(({ isAdvice }) => (isAdvice ? Infinity : 0));
  if (!allowedBreaks.includes(Infinity) || !works(allowedBreaks)) return undefined;
  limits.forEach(({ isAdvice }, index) => {
    if (!isAdvice) return;
    for (let times = 0; times === 0 || !works(allowedBreaks); times++) allowedBreaks[index] = times;
  });
  return allowedBreaks;
}
