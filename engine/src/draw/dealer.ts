import type { Component } from "../model/game";
import type { Table } from "./plan";
import { Random } from "./random";
import { findDeal } from "./search";
import { type Chain, fits, freeCandidates, type Task } from "./task";

/** The tightest pool of a built-in game accepts more than one hand in ten. */
const MAX_HANDS = 2000;

/** Deals chains that `settleChain` has accepted. */
export function deal(chains: readonly Chain[], seed: number): Table {
  const table: Table = new Map();
  for (const chain of chains) {
    chain.forEach((task, index) => {
      const { key, method, onlyIf } = task.step;
      if (onlyIf && !onlyIf(table)) return;
      if (method === "place") table.set(key, task.candidates.slice(0, task.size));
      else dealAtRandom(task, index, chain, table, new Random(seed, key));
    });
  }
  return table;
}

/**
 * Throws away whole hands until one is legal and leaves the rest of the chain possible. Mending a
 * hand piece by piece would be quicker, but would favour some outcomes.
 */
function dealAtRandom(task: Task, index: number, chain: Chain, table: Table, random: Random): void {
  const { key } = task.step;
  for (let tries = 0; tries < MAX_HANDS; tries++) {
    const hand = tryHand(task, freeCandidates(task, chain, table), table, random);
    if (!hand) continue;
    table.set(key, hand);
    if (index === chain.length - 1 || findDeal(chain, index + 1, table)) return;
  }
  // A deal is known to exist, so even a very unlucky seed gets one.
  table.set(key, findDeal(chain, index, table)?.get(key) ?? []);
}

function tryHand(
  task: Task,
  bag: Component[],
  table: Table,
  random: Random
): Component[] | undefined {
  const hand: Component[] = [];
  while (hand.length < task.size) {
    const piece = random.takeFrom(bag);
    if (!fits(task, piece, hand, table)) return undefined;
    hand.push(piece);
  }
  return hand;
}
