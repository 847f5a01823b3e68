import { idsOf } from "../lists";
import type { Component } from "../model/game";
import { isExcludable, type Limit, type Place } from "../model/plan";
import { brings, type Chain } from "./task";

/** The ids of a chain's candidates that would bring a played component. */
export function playedIn({ tasks }: Chain, playedIds: readonly string[]): string[] {
  const played = new Set(playedIds);
  return (played.size === 0 ? [] : tasks.filter(({ step }) => isExcludable(step))).flatMap((task) =>
    idsOf(
      task.candidates.filter((candidate) =>
        task.step.bundledBy
          ? playedIds.some((id) => brings(task, candidate, id))
          : played.has(candidate.id)
      )
    )
  );
}

/** Advice to put as few of `ids` as possible into `places`, which `free` components will fill. */
export function fewOf(
  ids: readonly string[],
  { tasks }: Chain,
  places: readonly Place[],
  free: readonly Component[]
): Limit[] {
  const [unwanted, zone] = [new Set(ids), new Set(places)];
  const others = free.filter(({ id }) => !unwanted.has(id));
  if (others.length === 0) return [];
  return [
    {
      name: "other",
      keys: tasks.map(({ step }) => step.key),
      most: Math.max(0, places.length - others.length),
      isAdvice: true,
      groupsOf: ({ id }) => (unwanted.has(id) ? ["unwanted"] : []),
      zonesOf: (place) => (zone.has(place) ? [0] : []),
    },
  ];
}
