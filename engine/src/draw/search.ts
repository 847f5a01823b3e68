import type { Component } from "../model/game";
import type { Table } from "./plan";
import { type Chain, fits, freeCandidates } from "./task";

/** Stops a recipe with tangled bans from hanging a phone. No built-in game comes near it. */
const MAX_PLACEMENTS = 20_000;

/**
 * Looks for any legal way to deal the tasks of `chain` from index `start` on, given the `table`.
 * Returns the table with those tasks dealt. It uses no randomness, so its answer holds for
 * every seed.
 */
export function findDeal(chain: Chain, start: number, table: Table): Table | undefined {
  const trial: Table = new Map(table);
  let placements = 0;

  function dealFrom(index: number): boolean {
    const task = chain[index];
    if (!task) return true;
    const free = freeCandidates(task, chain, trial);
    const hand: Component[] = [];
    trial.set(task.step.key, hand);

    const fillNextPlace = (): boolean => {
      if (hand.length === task.size) return dealFrom(index + 1);
      for (const piece of free) {
        if (hand.includes(piece) || !fits(task, piece, hand, trial)) continue;
        if (++placements > MAX_PLACEMENTS) return false;
        hand.push(piece);
        if (fillNextPlace()) return true;
        hand.pop();
      }
      return false;
    };
    return fillNextPlace();
  }

  return dealFrom(start) ? trial : undefined;
}
