import { listed } from "../draw/sections";
import type { Place, Deal } from "../model/plan";
import type { Planned } from "../draw/prepare";
import { type Task, tasksFor } from "../draw/task";
import { idsOf } from "../lists";
import { ALL_HANDS, handsOf, type Setup, type Target } from "../model/setup";

/** The filled places of `task` that a target names. */
export function placesOf(target: Target, task: Task, deal: Deal, setup: Setup): Place[] {
  const { key, toSeats } = task.step;
  const { seat, index } = target;
  if (target.key === ALL_HANDS ? !toSeats || index !== undefined : target.key !== key) return [];
  const places = task.places.filter(
    (place) =>
      deal.get(key)?.[place.index] && (seat === undefined || (toSeats && place.seat === seat))
  );
  if (index === undefined) return places;
  if (toSeats && seat === undefined) return [];
  // A bundle lists several components for one place.
  const owners = places.flatMap((place) => idsOnShow(task, [place], deal, setup).map(() => place));
  const owner = owners[index];
  return owner ? [owner] : [];
}

/** The ids that the setup lists for some places. */
export function idsOnShow(
  task: Task,
  places: readonly Place[],
  deal: Deal,
  setup: Setup
): string[] {
  if (!task.step.bundledBy) return idsOf(listed(task, places, deal));
  const shown = handsOf(setup).flatMap(({ componentIds }) => componentIds);
  const whole = listed({ ...task, components: task.step.pool }, places, deal);
  return idsOf(whole).filter((id) => shown.includes(id));
}

/** A bundle that stays keeps all its components, even one that has been excluded since. */
export function withBundlesKept(
  { tasks, settings }: Planned,
  setup: Setup,
  target: Target
): Task[] {
  return tasks.flatMap((task) => {
    const { key, bundledBy, pool } = task.step;
    if (!bundledBy) return task;
    const bundleOf = (id?: string): unknown => pool.find((one) => one.id === id)?.attrs[bundledBy];
    const stayingIds = handsOf(setup)
      .filter((hand) => hand.key === key)
      .flatMap(({ seat, componentIds }) => {
        const isNamed = target.key === key || (target.key === ALL_HANDS && seat !== undefined);
        if (!isNamed || (target.seat ?? seat) !== seat) return componentIds;
        const leaving =
          target.index === undefined ? undefined : bundleOf(componentIds[target.index]);
        return componentIds.filter((id) => leaving !== undefined && bundleOf(id) !== leaving);
      });
    const excluded = settings.excludedComponentIds.filter((id) => !stayingIds.includes(id));
    return tasksFor(task.step, settings.playerCount, new Set(excluded));
  });
}
