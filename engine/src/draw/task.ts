import type { Component } from "../model/game";
import { isExcludable, type Step, type Table } from "./plan";

/** A step, made concrete for one player count and one set of exclusions. */
export interface Task {
  step: Step;
  /** The step's pool, less exclusions. */
  pieces: readonly Component[];
  /** What the dealer chooses among: the pieces, or the first piece of each bundle. */
  candidates: readonly Component[];
  /** How many places to fill, over all seats. */
  size: number;
  advice: Step["advice"];
}

/** Tasks that limit each other, in dealing order. Separate chains are independent. */
export type Chain = readonly Task[];

export function taskFor(step: Step, playerCount: number, excluded: ReadonlySet<string>): Task {
  const pieces =
    excluded.size > 0 && isExcludable(step)
      ? step.pool.filter(({ id }) => !excluded.has(id))
      : step.pool;
  return {
    step,
    pieces,
    candidates: step.bundledBy ? firstOfEachGroup(pieces, step.bundledBy) : pieces,
    size: step.toSeats ? step.count * playerCount : step.count,
    advice: step.advice,
  };
}

export function firstOfEachGroup(pieces: readonly Component[], attr: string): Component[] {
  const seen = new Set<unknown>();
  return pieces.filter(({ attrs }) => !seen.has(attrs[attr]) && seen.add(attrs[attr]));
}

export function sharePieces(a: Step, b: Step): boolean {
  return a.type === b.type && isExcludable(a) && isExcludable(b);
}

export function chainsOf(tasks: readonly Task[]): Chain[] {
  let chains: Chain[] = [];
  for (const task of tasks) {
    const limitsTask = ({ step }: Task): boolean =>
      sharePieces(step, task.step) || (task.step.follows?.includes(step.key) ?? false);
    const linked = chains.filter((chain) => chain.some(limitsTask));
    if (linked.length > 0) chains = chains.filter((chain) => !linked.includes(chain));
    chains.push(linked.length > 0 ? [...linked.flat(), task] : [task]);
  }
  return chains;
}

/** The candidates that no other task of the chain has taken. */
export function freeCandidates(task: Task, chain: Chain, table: Table): Component[] {
  let free = task.candidates.slice();
  for (const other of chain) {
    const taken = other !== task && table.get(other.step.key);
    if (taken) free = free.filter((piece) => !taken.includes(piece));
  }
  return free;
}

export function fits(
  task: Task,
  piece: Component,
  hand: readonly Component[],
  table: Table
): boolean {
  const { distinctBy, rule } = task.step;
  if (distinctBy && hand.some(({ attrs }) => attrs[distinctBy] === piece.attrs[distinctBy])) {
    return false;
  }
  return (
    (rule?.allows(piece, hand, table, task.pieces) ?? true) &&
    (task.advice?.(piece, hand, table, task.pieces) ?? true)
  );
}
