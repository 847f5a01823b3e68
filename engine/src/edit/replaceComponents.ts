import { seedAfter } from "../draw/finish";
import { listed } from "../draw/sections";
import { type Place, suitedTo, type Deal } from "../model/plan";
import type { Planned } from "../draw/prepare";
import { Random } from "../random";
import { chainsOf, type Task } from "../draw/task";
import { unique } from "../lists";
import type { Component } from "../model/game";
import type { Problem } from "../model/problem";
import type { Redraw, Setup } from "../model/setup";
import { replaceInChain } from "./replaceInChain";
import { idsOnShow, placesOf } from "./target";

/** Deals the target's places anew, and notes in `record` what was thrown back. */
export function replaceComponents(
  now: Planned,
  deal: Deal,
  setup: Setup,
  record: Redraw
): Problem[] {
  const inPlay = now.tasks.filter(({ step }) => deal.has(step.key));
  const named = inPlay
    .map((task) => ({ task, places: placesOf(record, task, deal, setup) }))
    .filter(({ places }) => places.length > 0);
  if (named.length === 0) return [{ kind: "badTarget" }];
  const isRandom = ({ step }: Task): boolean =>
    step.method !== "place" && (!step.follows || step.key === record.key);
  const open = new Set(named.flatMap(({ task, places }) => (isRandom(task) ? places : [])));
  if (open.size === 0) return [{ kind: "notRandom" }];

  const earlier = setup.redraws ?? [];
  const rejectedIds = unique(earlier.flatMap(({ thrownBackIds }) => thrownBackIds));
  const random = new Random(seedAfter(setup.seed, earlier.length + 1), record.key);
  const openIn = ({ places }: Task): Place[] => places.filter((place) => open.has(place));
  const outcomes = chainsOf(inPlay.filter(isRandom), now.plan.limits)
    .filter((chain) => named.some(({ task }) => chain.tasks.includes(task)))
    .map(({ tasks: all, limits }) => {
      const thrownBackIds = all.flatMap((task) => idsOnShow(task, openIn(task), deal, setup));
      record.thrownBackIds.push(...thrownBackIds);
      const tasks = all.map((task) => narrowed(task, inPlay, deal, open));
      return replaceInChain({ tasks, limits }, deal, { open, rejectedIds, thrownBackIds, random });
    });

  // A seat's hands are redrawn as far as they can be, but none may keep an excluded component.
  const isExcluded = ({ key, index }: Place): boolean =>
    now.settings.excludedComponentIds.includes(deal.get(key)?.[index]?.id ?? "");
  const hasChanged = outcomes.some((problems) => problems.length === 0);
  return hasChanged && ![...open].some(isExcluded) ? [] : outcomes.flat().slice(0, 1);
}

/** Leaves a task the places that it needs, and the components that clash with nothing that stays. */
function narrowed(task: Task, tasks: readonly Task[], deal: Deal, open: ReadonlySet<Place>): Task {
  const { step, places, candidates } = task;
  if (step.follows) {
    return {
      ...task,
      places: places.filter((place) => step.follows?.isNeeded(place, deal)),
      candidates: suitedTo(deal, step, candidates),
    };
  }
  const stays = (seat: number): boolean =>
    !places.some((one) => one.seat === seat && open.has(one));
  return tasks.reduce((current, follower) => {
    const attr = follower.step.follows?.apartBy;
    if (!attr) return current;
    const staying = listed(
      follower,
      follower.places.filter(({ seat }) => stays(seat)),
      deal
    );
    const isFree = ({ attrs }: Component): boolean =>
      !staying.some((one) => one.attrs[attr] === attrs[attr]);
    return { ...current, candidates: current.candidates.filter(isFree) };
  }, task);
}
