import { groupedBy, itemAt } from "../lists";
import type { Component } from "../model/game";
import { distinct, isExcludable, type Limit, type Place, type Step } from "../model/plan";

/** A step, made concrete for one player count and one set of exclusions. */
export interface Task {
  step: Step;
  /** Names the random stream. */
  stream: string;
  places: readonly Place[];
  /** The step's pool, less exclusions. */
  components: readonly Component[];
  /** What the dealer chooses among: the components, or the first component of each bundle. */
  candidates: readonly Component[];
}

/** Tasks that limit each other, in dealing order. Separate chains are independent. */
export interface Chain {
  tasks: readonly Task[];
  limits: readonly Limit[];
}

export function tasksFor(step: Step, playerCount: number, excluded: ReadonlySet<string>): Task[] {
  const { key, count, toSeats, bundledBy } = step;
  const components =
    excluded.size > 0 && isExcludable(step)
      ? step.pool.filter(({ id }) => !excluded.has(id))
      : step.pool;
  const candidates = bundledBy ? firstOfEachGroup(components, bundledBy) : components;
  const places: Place[] = [];
  for (let index = 0; index < (toSeats ? count * playerCount : count); index++) {
    places.push({ key, seat: toSeats ? 1 + Math.floor(index / count) : 0, index });
  }
  if (!step.ownSet) return [{ step, stream: key, places, components, candidates }];
  return groupedBy(places, ({ seat }) => seat).map((own, index) => ({
    step,
    stream: `${key} ${index + 1}`,
    places: own,
    components,
    candidates,
  }));
}

/** A component that lacks the attribute is a group by itself. */
export function firstOfEachGroup(components: readonly Component[], attr: string): Component[] {
  const groups = groupedBy(components, (component) => component.attrs[attr] ?? component);
  return groups.map((group) => itemAt(group, 0));
}

/** Whether dealing `candidate` brings the component with this id, by itself or in its bundle. */
export function brings({ step, components }: Task, candidate: Component, id: string): boolean {
  const { bundledBy } = step;
  if (!bundledBy) return candidate.id === id;
  const bundle = candidate.attrs[bundledBy];
  return components.some((other) => other.id === id && other.attrs[bundledBy] === bundle);
}

export function shareComponents(a: Step, b: Step): boolean {
  return a.type === b.type && isExcludable(a) && isExcludable(b);
}

export function chainsOf(tasks: readonly Task[], planLimits: readonly Limit[] = []): Chain[] {
  const limits = planLimits.slice();
  for (const { step } of tasks) {
    if (step.distinctBy) limits.push(distinct("other", step.distinctBy, [step.key]));
  }
  const areTied = (a: Step, b: Step): boolean =>
    shareComponents(a, b) ||
    planLimits.some(({ keys }) => keys.includes(a.key) && keys.includes(b.key));

  let groups: Task[][] = [];
  for (const task of tasks) {
    const tied = groups.filter((group) => group.some(({ step }) => areTied(step, task.step)));
    if (tied.length === 0) groups.push([task]);
    else {
      const members = new Set([task, ...tied.flat()]);
      groups = groups.filter((group) => !tied.includes(group));
      groups.push(tasks.filter((other) => members.has(other)));
    }
  }
  return groups.map((group) => ({
    tasks: group,
    limits: limits.filter(({ keys }) => group.some(({ step }) => keys.includes(step.key))),
  }));
}
