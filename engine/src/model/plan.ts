import { range } from "../lists";
import type { Situation } from "./condition";
import type { Component, Game } from "./game";
import type { Setup } from "./setup";

/** The components of one type that the expansions in play offer at this count, in id order. */
export type Pools = (type: string) => readonly Component[];

/** Where one component goes. */
export interface Place {
  key: string;
  /** 0 for the table. */
  seat: number;
  /** Counts through the whole step, seat 1's places first. */
  index: number;
}

/** What has been dealt, by step key and then by place. A place may be empty. */
export type Deal = Map<string, (Component | undefined)[]>;

/**
 * Every rule has one form: a zone of places holds at most `most` components of a group. That lets
 * the dealer see which components and places are alike, and count the deals that are left.
 */
export interface Limit {
  /** Names the rule in a problem. */
  name: string;
  /** The steps that it ties together, in dealing order. */
  keys: readonly string[];
  most: number;
  groupsOf(component: Component): readonly (string | number | undefined)[];
  /** By default, all of the steps' places are one zone. */
  zonesOf?(place: Place): readonly number[];
  /** Advice may be broken where no deal follows it, and then as few times as possible. */
  isAdvice?: boolean;
}

export interface Step {
  /** Names the step's random stream, and its heading in the catalogue. */
  key: string;
  type: string;
  /** Before exclusions. */
  pool: readonly Component[];
  /** For the table, or for each seat. */
  count: number;
  toSeats?: boolean;
  /**
   * "pick" (the default) draws at random and honours exclusions. "shuffle" draws at random from
   * components that are always needed. "place" lays out the pool in its own order, and gives seats
   * theirs in order of play.
   */
  method?: "pick" | "shuffle" | "place";
  /** Each seat draws from a pool of its own. */
  ownSet?: boolean;
  /** Left out when it cannot be dealt, so it never blocks a draw. */
  optional?: boolean;
  /** No two components dealt may share this attribute. One that lacks it is free. */
  distinctBy?: string;
  /** Components that share this attribute are dealt together, and count as one. */
  bundledBy?: string;
  /** For components whose order means nothing: the numeric attribute to list them by. */
  listedBy?: string;
  /** Where a new player count moves the places: a name for each, so that an edit can match them. */
  placeNames?: readonly string[];
  /** Makes the step follow from the others. Its ruleset sees to it that the pool suffices. */
  follows?: {
    /** The pool that suffices for any deal of the other steps. */
    leastPool: number;
    isNeeded(place: Place, deal: Deal): boolean;
    /** Its components differ in this attribute from those of every other step. */
    apartBy?: string;
  };
}

export interface Plan {
  steps: Step[];
  limits?: Limit[];
  /** The orders of play that the rules allow, each as likely as the others. */
  turnOrders?(deal: Deal): number[][];
  /** What is drawn but not dealt from a pool. Null means that no legal map was found. */
  extras?(
    deal: Deal,
    turnOrder: readonly number[],
    /** The map of `before` stays if these settings allow it. */
    map: { seed: number; before?: Setup }
  ): Partial<Setup> | null;
}

export interface PlanInput extends Situation {
  game: Game;
  pools: Pools;
  excludedIds: ReadonlySet<string>;
}

/** A step that deals `count` components of a type to the table, unless `options` says otherwise. */
export function stepOf(
  pools: Pools,
  type: string,
  count: number,
  options: Partial<Step> = {}
): Step {
  return { key: type, type, pool: options.pool ?? pools(type), count, ...options };
}

export function isExcludable({ method = "pick" }: Step): boolean {
  return method === "pick";
}

/** A limit that keeps components with one value of `attr` apart. */
export function distinct(name: string, attr: string, keys: string[]): Limit {
  return { name, keys, most: 1, groupsOf: ({ attrs }) => [attrs[attr]] };
}

/** Play that goes round `cycle` from each seat in turn, seat 1 first. */
export function startingAnywhere(cycle: readonly number[]): number[][] {
  return range(cycle.length, 1).map((seat) => {
    const start = cycle.indexOf(seat);
    return cycle.slice(start).concat(cycle.slice(0, start));
  });
}

export function clockwise(playerCount: number): () => number[][] {
  return () => startingAnywhere(range(playerCount, 1));
}

/** The candidates of a following step that may join what the other steps have dealt. */
export function suitedTo(
  deal: Deal,
  step: Step,
  components: readonly Component[]
): readonly Component[] {
  const attr = step.follows?.apartBy;
  if (!attr) return components;
  const taken = new Set<unknown>();
  deal.forEach((dealt, key) => {
    if (key !== step.key) for (const component of dealt) taken.add(component?.attrs[attr]);
  });
  return components.filter(({ attrs }) => !taken.has(attrs[attr]));
}

export function dealtTo(deal: Deal, key: string): Component[] {
  return deal.get(key)?.filter((component) => component !== undefined) ?? [];
}
