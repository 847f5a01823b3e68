import { unique } from "../lists";
import type { Component } from "../model/game";
import { handsOf, type Setup } from "../model/setup";
import { lay } from "../draw/chains";
import type { Table } from "../draw/plan";
import { firstOfEachGroup, type Task } from "../draw/task";

/** Puts a setup's ids back into the places that they were dealt to. Undefined if one has none. */
export function readTable(tasks: readonly Task[], setup: Setup): Table | undefined {
  const table: Table = new Map();
  const taken = new Set<Component>();
  const hands = handsOf(setup);

  for (const { step, places, candidates } of tasks) {
    const { key, pool, ownSet, bundledBy, method } = step;
    if (method === "place") lay(table, places, candidates);
    else {
      for (const seat of unique(places.map((place) => place.seat))) {
        const hand = hands.find((one) => one.key === key && (one.seat ?? 0) === seat);
        const pieces: Component[] = [];
        for (const id of hand?.componentIds ?? []) {
          const piece = pool.find((one) => one.id === id && !taken.has(one));
          if (!piece) return undefined;
          if (!ownSet) taken.add(piece);
          pieces.push(piece);
        }
        const own = places.filter((place) => place.seat === seat);
        if (hand) lay(table, own, bundledBy ? firstOfEachGroup(pieces, bundledBy) : pieces);
      }
    }
  }
  return table;
}
