import { idsOf } from "../lists";
import type { Component } from "../model/game";
import type { Seat, Section, Setup } from "../model/setup";
import { handOfSeat, type Table } from "./plan";
import type { Task } from "./task";

/** Sorts what was dealt into the table's sections and each seat's hands. */
export function layOut(
  tasks: readonly Task[],
  table: Table,
  playerCount: number
): Pick<Setup, "sections" | "seats"> {
  const sections: Section[] = [];
  const seats: Seat[] = [];
  for (let seat = 1; seat <= playerCount; seat++) seats.push({ seat, componentIds: [], hands: [] });

  for (const task of tasks) {
    const { key, toSeats } = task.step;
    const dealt = table.get(key);
    if (!dealt) continue;
    if (!toSeats) {
      sections.push(sectionOf(task, dealt));
      continue;
    }
    seats.forEach(({ componentIds, hands }, index) => {
      const hand = sectionOf(task, handOfSeat(task.step, dealt, index));
      hands.push(hand);
      componentIds.push(...hand.componentIds);
    });
  }
  return { sections, seats };
}

function sectionOf({ step, pieces }: Task, dealt: readonly Component[]): Section {
  const { key, type, bundledBy, listedBy } = step;
  const listed = bundledBy
    ? dealt.flatMap((first) =>
        pieces.filter(({ attrs }) => attrs[bundledBy] === first.attrs[bundledBy])
      )
    : dealt.slice();
  if (listedBy) listed.sort((a, b) => Number(a.attrs[listedBy]) - Number(b.attrs[listedBy]));
  return { key, type, componentIds: idsOf(listed) };
}
