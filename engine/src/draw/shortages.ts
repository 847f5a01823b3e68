import { itemAt, sum } from "../lists";
import type { Problem } from "../model/problem";
import { firstOfEachGroup, shareComponents, type Task } from "./task";

/** What counting alone shows to be missing. */
export function shortagesOf(tasks: readonly Task[]): Problem[] {
  const problems: Problem[] = [];
  for (const task of tasks) {
    const sharers = tasks.filter(
      (other) => other === task || shareComponents(other.step, task.step)
    );
    if (sharers[0] === task) problems.push(...shortagesOfType(sharers));
  }
  return problems;
}

/** Checks tasks that draw on one type: the plain count first, then the finer ones. */
function shortagesOfType(tasks: readonly Task[]): Problem[] {
  const { step, components } = itemAt(tasks, 0);
  const need = sum(tasks.map(needOf));
  const have =
    components.length >= need ? need : new Set(tasks.flatMap((task) => task.components)).size;
  if (have < need) return [{ kind: "notEnough", type: step.type, need, have }];
  return tasks.map(finerShortageOf).filter((problem) => problem !== undefined);
}

function needOf({ step, places }: Task): number {
  return step.follows?.leastPool ?? places.length;
}

function finerShortageOf(task: Task): Problem | undefined {
  const { step, components } = task;
  const { type, key } = step;
  const need = needOf(task);
  if (components.length < need)
    return { kind: "notEnoughFor", type, key, need, have: components.length };
  const group = step.distinctBy ?? step.bundledBy;
  if (!group) return undefined;
  const have = firstOfEachGroup(components, group).length;
  return have < need ? { kind: "notEnoughGroups", type, group, need, have } : undefined;
}
