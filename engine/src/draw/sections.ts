import { idsOf, range } from "../lists";
import type { Component } from "../model/game";
import type { Seat, Section, Setup } from "../model/setup";
import type { Place, Deal } from "../model/plan";
import type { Task } from "./task";

/** Sorts what was dealt into the table's sections and each seat's hands. */
export function sortIntoSections(
  tasks: readonly Task[],
  deal: Deal,
  turnOrder: readonly number[]
): Pick<Setup, "sections" | "seats"> {
  const sections: Section[] = [];
  const seats = range(turnOrder.length, 1).map((seat): Seat => ({
    seat,
    componentIds: [],
    hands: [],
  }));

  for (const task of tasks) {
    const { key, type, count, method } = task.step;
    for (let start = 0; start < task.places.length; start += count) {
      const places = task.places.slice(start, start + count);
      const componentIds = idsOf(listed(task, places, deal));
      if (componentIds.length === 0) continue;
      const turn = (places[0]?.seat ?? 0) - 1;
      const seat = seats[method === "place" ? (turnOrder[turn] ?? 0) - 1 : turn];
      (seat?.hands ?? sections).push({ key, type, componentIds });
      seat?.componentIds.push(...componentIds);
    }
  }
  return { sections, seats };
}

/** The components in some places as a result lists them, with bundles opened. */
export function listed(
  { step, components }: Task,
  places: readonly Place[],
  deal: Deal
): Component[] {
  const { key, bundledBy, listedBy } = step;
  const dealt = deal.get(key) ?? [];
  const list: Component[] = [];
  for (const { index } of places) {
    const component = dealt[index];
    if (!component) continue;
    if (!bundledBy) list.push(component);
    else
      list.push(
        ...components.filter(({ attrs }) => attrs[bundledBy] === component.attrs[bundledBy])
      );
  }
  return listedBy
    ? list.sort((a, b) => Number(a.attrs[listedBy]) - Number(b.attrs[listedBy]))
    : list;
}
