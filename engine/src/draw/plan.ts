import type { Component, Game } from "../model/game";
import type { RuleName } from "../model/problem";
import type { Setup, SetupSettings } from "../model/setup";
import type { Pools } from "./pools";

/** What has been dealt so far, by step key. A seat step lists seat 1's pieces first. */
export type Table = Map<string, readonly Component[]>;

export interface Rule {
  name: RuleName;
  /** Whether `piece` may fill the place after `hand`. `pool` is what exclusions have left. */
  allows(
    piece: Component,
    hand: readonly Component[],
    table: Table,
    pool: readonly Component[]
  ): boolean;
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
   * pieces that are always needed. "place" lays out the pool in its own order.
   */
  method?: "pick" | "shuffle" | "place";
  /** Left out when it cannot be dealt, so it never blocks a draw. */
  optional?: boolean;
  /** No two pieces dealt may share this attribute. */
  distinctBy?: string;
  /** Pieces that share this attribute are dealt together, and count as one. */
  bundledBy?: string;
  /** For pieces whose order means nothing: the numeric attribute to list them by. */
  listedBy?: string;
  rule?: Rule;
  /** Followed whenever some deal can follow it. */
  advice?: Rule["allows"];
  /** The earlier steps that `rule` or `advice` looks at. */
  follows?: readonly string[];
  onlyIf?: (table: Table) => boolean;
}

export interface Plan {
  steps: Step[];
  /** Adds what is not dealt from a pool. Null means that no legal map was found. */
  finish?: (table: Table, setup: Setup) => Partial<Setup> | null;
}

export type Ruleset = (pools: Pools, settings: SetupSettings, game: Game) => Plan;

/** A step that deals `count` pieces of a type to the table, unless `options` says otherwise. */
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

/** One seat's share of what a seat step has dealt. */
export function handOfSeat(
  { count }: Step,
  dealt: readonly Component[],
  seatIndex: number
): Component[] {
  return dealt.slice(seatIndex * count, (seatIndex + 1) * count);
}
