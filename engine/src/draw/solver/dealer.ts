import { itemAt } from "../../lists";
import type { Component } from "../../model/game";
import type { Place } from "../plan";
import type { Random } from "../random";
import type { Effort } from "./effort";
import { type Move, Position } from "./position";
import type { Puzzle } from "./puzzle";
import { playRareHand } from "./rareHand";
import { canFinish } from "./search";

/** Changing this changes draws. The tightest built-in pool accepts one hand in ten. */
const MAX_DISCARDS = 40;

/** A place to fill, and the pieces that its step may draw. */
export interface Opening {
  place: Place;
  candidates: readonly Component[];
}

export type Laid = readonly (readonly [place: Place, piece: Component])[];

/** Deals one chain, hand by hand, around any pieces that are `laid` already. */
export class Dealer {
  private readonly position: Position;
  private readonly taken = new Set<Component>();

  constructor(puzzle: Puzzle, leeway: readonly number[], effort: Effort, laid: Laid = []) {
    this.position = new Position(puzzle, leeway, effort);
    for (const [place, piece] of laid) {
      this.position.play(this.position.moveOf(place, piece));
      this.taken.add(piece);
    }
  }

  canFinish(): boolean {
    const { cells } = this.position.puzzle;
    return cells.every((cell) => this.position.openIn(cell) === 0) || canFinish(this.position);
  }

  fits(place: Place, piece: Component): boolean {
    return this.position.allows(...this.position.moveOf(place, piece));
  }

  /** Every hand that is legal, and leaves the rest of the chain possible, is equally likely. */
  deal(openings: readonly Opening[], random: Random): Component[] {
    let hand: Component[] | undefined;
    for (let discards = 0; !hand && discards < MAX_DISCARDS; discards++) {
      hand = this.tryHand(openings, random);
    }
    hand ??= this.dealRareHand(openings, random);
    for (const piece of hand) this.taken.add(piece);
    return hand;
  }

  /** Mending a hand piece by piece would be quicker than discarding it, but would favour some. */
  private tryHand(openings: readonly Opening[], random: Random): Component[] | undefined {
    const hand: Component[] = [];
    const moves: Move[] = [];
    let source: readonly Component[] | undefined;
    let bag: Component[] = [];
    for (const { place, candidates } of openings) {
      if (candidates !== source) bag = this.freeAmong((source = candidates));
      const piece = random.takeFrom(bag);
      const move = this.position.moveOf(place, piece);
      if (hand.includes(piece) || !this.position.allows(move[0], move[1])) break;
      this.position.play(move);
      hand.push(piece);
      moves.push(move);
    }
    if (hand.length === openings.length && this.canFinish()) return hand;
    for (const move of moves) this.position.takeBack(move);
    return undefined;
  }

  private dealRareHand(openings: readonly Opening[], random: Random): Component[] {
    const cells = openings.map(({ place }) => this.position.cellOf(place));
    const bags = this.position.puzzle.kinds.map(({ pieces }) => this.freeAmong(pieces));
    return playRareHand(this.position, cells, random).map(([, kind]) =>
      random.takeFrom(itemAt(bags, kind.id))
    );
  }

  private freeAmong(pieces: readonly Component[]): Component[] {
    this.position.effort.spend(pieces.length >> 3);
    return this.taken.size === 0 ? pieces.slice() : pieces.filter((one) => !this.taken.has(one));
  }
}

/**
 * By limit: how often it may be broken. That is never for a rule, and as seldom as can be for
 * advice, the earlier advice first. Undefined if no deal keeps even the rules.
 */
export function leastLeeway(puzzle: Puzzle, effort: Effort, laid: Laid = []): number[] | undefined {
  const { limits } = puzzle.chain;
  const works = (leeway: number[]): boolean => new Dealer(puzzle, leeway, effort, laid).canFinish();
  const none = limits.map(() => 0);
  if (works(none)) return none;

  const leeway = limits.map(({ isAdvice }) => (isAdvice ? Infinity : 0));
  if (!leeway.includes(Infinity) || !works(leeway)) return undefined;
  limits.forEach(({ isAdvice }, index) => {
    if (!isAdvice) return;
    for (let times = 0; times === 0 || !works(leeway); times++) leeway[index] = times;
  });
  return leeway;
}
