import { type Blocked, blockedBy, type Planned, planTasks } from "../draw/prepare";
import { listed } from "../draw/sections";
import { chainsOf, type Task } from "../draw/task";
import { groupedBy, idsOf, itemAt } from "../lists";
import type { Target } from "../model/edit";
import type { Game } from "../model/game";
import { type Deal, type Place, suitedTo } from "../model/plan";
import type { Problem } from "../model/problem";
import { MAP_KEY, type Setup, TURN_ORDER } from "../model/setup";
import { refusalToEdit } from "./edits";
import { readDeal } from "./readDeal";
import { displacingIds, type PartlyDealt, partlyDealt } from "./refill";
import { idsOnShow, placesOf, withBundlesKept } from "./target";

export interface OpenChain extends PartlyDealt {
  /** What the open places hold now, as the result lists it. */
  thrownBackIds: string[];
}

/** A setup with a target's places open for a redraw. The map and who starts have no chains. */
export interface OpenTarget {
  ok: true;
  planned: Planned;
  deal: Deal;
  chains: OpenChain[];
}

export function openTarget(
  game: Game,
  setup: Setup,
  target: Target,
  alsoExcluded: readonly string[] = []
): OpenTarget | Blocked {
  const refusal = refusalToEdit(game, setup);
  if (refusal) return refusal;
  const excludedComponentIds = [...setup.settings.excludedComponentIds, ...alsoExcluded];
  const now = planTasks(game, { ...setup.settings, excludedComponentIds });
  if (!now) return blockedBy({ kind: "unknownRuleset" });
  const deal = readDeal(now.tasks, setup);
  if (!deal) return blockedBy({ kind: "otherData" });

  const planned = { ...now, tasks: withBundlesKept(now, setup, target) };
  const isWhole = target.key === MAP_KEY || target.key === TURN_ORDER;
  const chains = (isWhole ? checkWhole : openChains)(target, setup, planned, deal);
  return Array.isArray(chains) ? { ok: true, planned, deal, chains } : blockedBy(chains);
}

function checkWhole(target: Target, setup: Setup, { plan }: Planned, deal: Deal): [] | Problem {
  const exists = target.key === MAP_KEY ? setup.mapLayout : setup.turnOrder;
  const isNarrowed = target.seat !== undefined || target.index !== undefined;
  if (!exists || isNarrowed) return { kind: "badTarget" };
  const isFixed = target.key === TURN_ORDER && plan.turnOrders?.(deal).length === 1;
  return isFixed ? { kind: "notRandom" } : [];
}

function openChains(
  target: Target,
  setup: Setup,
  { tasks, plan }: Planned,
  deal: Deal
): OpenChain[] | Problem {
  const inPlay = tasks.filter(({ step }) => deal.has(step.key));
  const placesIn = (task: Task): Place[] => placesOf(target, task, deal, setup);
  const named = inPlay.filter((task) => placesIn(task).length > 0);
  if (named.length === 0) return { kind: "badTarget" };
  const isRandom = ({ step }: Task): boolean =>
    step.method !== "place" && (!step.follows || step.key === target.key);
  const open = new Set(named.filter(isRandom).flatMap(placesIn));
  if (open.size === 0) return { kind: "notRandom" };

  const isOpen = (place: Place): boolean => open.has(place);
  return chainsOf(inPlay.filter(isRandom), plan.limits)
    .filter((chain) => named.some((task) => chain.tasks.includes(task)))
    .map(({ tasks: all, limits }) => ({
      ...partlyDealt(
        { tasks: all.map((task) => narrowed(task, inPlay, deal, isOpen)), limits },
        deal,
        isOpen
      ),
      thrownBackIds: all.flatMap((task) =>
        idsOnShow(task, task.places.filter(isOpen), deal, setup)
      ),
    }));
}

/** Leaves a task the places that it needs, and the candidates that displace nothing. */
function narrowed(
  task: Task,
  tasks: readonly Task[],
  deal: Deal,
  isOpen: (place: Place) => boolean
): Task {
  const { step, places, candidates } = task;
  if (step.follows) {
    return {
      ...task,
      places: places.filter((place) => step.follows?.isNeeded(place, deal)),
      candidates: suitedTo(deal, step, candidates),
    };
  }
  const displacing = displacingIds(task, tasks, deal, isOpen);
  if (displacing.length === 0) return task;
  return { ...task, candidates: candidates.filter(({ id }) => !displacing.includes(id)) };
}

/** What the open places hold, with one entry for each run of places whose order means nothing. */
export function arrangementOf({ chain, open }: PartlyDealt, deal: Deal): string[][] {
  return chain.tasks.flatMap((task) => {
    const { listedBy, ownSet, toSeats } = task.step;
    const isOrdered = ownSet || (!toSeats && !listedBy);
    const places = task.places.filter((place) => open.includes(place));
    return groupedBy(places, ({ seat, index }) => (isOrdered ? index : seat)).map((run) =>
      idsOf(listed(task, run, deal)).sort()
    );
  });
}

/** Says why a chain's open places cannot change. */
export function nothingElse({ chain, open, free, thrownBackIds }: OpenChain): Problem {
  const hasSpares = free.some(({ id }) => !thrownBackIds.includes(id));
  const { key } = itemAt(open, 0);
  const type = chain.tasks.find(({ step }) => step.key === key)?.step.type ?? key;
  return { kind: hasSpares ? "noOtherFits" : "noOtherLeft", type };
}
