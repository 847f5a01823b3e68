import { idsOf, range } from "../lists";
import type { Component } from "../model/game";
import type { Seat, Section, Setup } from "../model/setup";
import type { Place, Table } from "./plan";
import type { Task } from "./task";

/** Sorts what was dealt into the table's sections and each seat's hands. */
export function layOut(
  tasks: readonly Task[],
  table: Table,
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
      const componentIds = idsOf(listed(task, places, table));
      if (componentIds.length === 0) continue;
      const turn = (places[0]?.seat ?? 0) - 1;
      const seat = seats[method === "place" ? (turnOrder[turn] ?? 0) - 1 : turn];
      (seat?.hands ?? sections).push({ key, type, componentIds });
      seat?.componentIds.push(...componentIds);
    }
  }
  return { sections, seats };
}

/** The pieces in some places as a result lists them, with bundles opened. */
export function listed(
  { step, pieces }: Task,
  places: readonly Place[],
  table: Table
): Component[] {
  const { key, bundledBy, listedBy } = step;
  const dealt = table.get(key) ?? [];
  const list: Component[] = [];
  for (const { index } of places) {
    const piece = dealt[index];
    if (!piece) continue;
    if (!bundledBy) list.push(piece);
    else list.push(...pieces.filter(({ attrs }) => attrs[bundledBy] === piece.attrs[bundledBy]));
  }
  return listedBy
    ? list.sort((a, b) => Number(a.attrs[listedBy]) - Number(b.attrs[listedBy]))
    : list;
}
