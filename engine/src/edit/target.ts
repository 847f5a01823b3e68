import type { Planned } from "../draw/prepare";
import { listed } from "../draw/sections";
import { type Task, tasksFor } from "../draw/task";
import { idsOf, unique } from "../lists";
import type { Target } from "../model/edit";
import type { Deal, Place } from "../model/plan";
import { ALL_HANDS, dealtIdsOf, handsOf, type Setup } from "../model/setup";

/** The same target with no undefined or needless field, as an edit records it. */
export function tidyTarget({ key, seat, index, count = 1 }: Target): Target {
  return {
    key,
    ...(seat !== undefined && { seat }),
    ...(index !== undefined && { index, ...(count !== 1 && { count }) }),
  };
}

/** The filled places of `task` that a target names. */
export function placesOf(target: Target, task: Task, deal: Deal, setup: Setup): Place[] {
  const { key, toSeats } = task.step;
  const { seat, index, count = 1 } = target;
  if (target.key === ALL_HANDS ? !toSeats || index !== undefined : target.key !== key) return [];
  const places = task.places.filter(
    (place) =>
      deal.get(key)?.[place.index] && (seat === undefined || (toSeats && place.seat === seat))
  );
  if (index === undefined) return places;
  if (toSeats && seat === undefined) return [];
  // A bundle lists several components for one place.
  const owners = places.flatMap((place) => idsOnShow(task, [place], deal, setup).map(() => place));
  const isInRange = owners[index] && owners[index + count - 1];
  return isInRange ? unique(owners.slice(index, index + count)) : [];
}

/** The ids that the setup lists for some places. */
export function idsOnShow(
  task: Task,
  places: readonly Place[],
  deal: Deal,
  setup: Setup
): string[] {
  if (!task.step.bundledBy) return idsOf(listed(task, places, deal));
  const shown = dealtIdsOf(setup);
  const whole = listed({ ...task, components: task.step.pool }, places, deal);
  return idsOf(whole).filter((id) => shown.includes(id));
}

/** A redraw leaves the bundles outside its target whole, even if it excludes part of one. */
export function withBundlesKept(
  { tasks, settings }: Planned,
  setup: Setup,
  target: Target
): Task[] {
  return tasks.flatMap((task) => {
    const { key, bundledBy, pool } = task.step;
    if (!bundledBy) return task;
    const bundleOf = (id: string): unknown => pool.find((one) => one.id === id)?.attrs[bundledBy];
    const stayingIds = handsOf(setup)
      .filter((hand) => hand.key === key)
      .flatMap(({ seat, componentIds }) => {
        const isNamed = target.key === key || (target.key === ALL_HANDS && seat !== undefined);
        if (!isNamed || (target.seat ?? seat) !== seat) return componentIds;
        const { index, count = 1 } = target;
        const named = index === undefined ? componentIds : componentIds.slice(index, index + count);
        return componentIds.filter((id) => !named.map(bundleOf).includes(bundleOf(id)));
      });
    const excluded = settings.excludedComponentIds.filter((id) => !stayingIds.includes(id));
    return tasksFor(task.step, settings.playerCount, new Set(excluded));
  });
}
