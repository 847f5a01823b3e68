import { fillPlaces, type SettledChain } from "../draw/chains";
import type { Draw } from "../draw/finish";
import { type Blocked, blockedBy, prepare, type Prepared } from "../draw/prepare";
import { Effort, MAX_EFFORT, unlessGivenUp } from "../draw/solver/effort";
import { brings, type Task } from "../draw/task";
import { idsOf, unique } from "../lists";
import type { Edit, Target } from "../model/edit";
import type { Component, Game } from "../model/game";
import { type Deal, type Place, suitedTo } from "../model/plan";
import { MAP_KEY, type Setup, TURN_ORDER } from "../model/setup";
import { carryOver } from "./carryOver";
import { complete } from "./complete";
import { refusalToEdit, targetKeysOf } from "./edits";
import { canStay } from "./keepMost";
import { readDeal } from "./readDeal";
import { placesOf, tidyTarget } from "./target";

/** The one place that a target names. A following step is in no chain. */
interface Located {
  ok: true;
  task: Task;
  place: Place;
  chain: SettledChain;
}

/**
 * Puts a component in a place, or for "turnOrder" makes a seat start. If another place holds the
 * component, the two swap. Whatever clashes with it is redrawn.
 */
export function choose(game: Game, setup: Setup, target: Target, id: string): Draw {
  const prepared = refusalToEdit(game, setup) ?? prepare(game, setup.settings);
  if (!prepared.ok) return prepared;
  const deal = carryOver(prepared, setup);
  const edit: Edit = {
    kind: "choose",
    ...tidyTarget(target),
    keyNumber: targetKeysOf(prepared.plan).indexOf(target.key),
    id: String(id),
    idNumber: numberedIdsOf(game, target.key).indexOf(String(id)),
  };

  if (target.key === TURN_ORDER) {
    if (!setup.turnOrder) return blockedBy({ kind: "badTarget" });
    if (String(setup.turnOrder[0]) === edit.id) return { ok: true, setup };
    const canStart = startersOf(prepared, deal).includes(edit.id);
    return canStart ? complete(prepared, deal, setup, edit) : blockedBy({ kind: "notAllowed" });
  }

  const located = locate(prepared, setup, target);
  if (!located.ok) return located;
  const { task, place, chain } = located;
  const displaced = deal.get(place.key)?.[place.index];
  if (displaced && brings(task, displaced, id)) return { ok: true, setup };

  const holderOf = (component: Component): Place | undefined =>
    chain.tasks
      .flatMap(({ places }) => places)
      .find(({ key, index }) => deal.get(key)?.[index] === component);
  const copies = allowedAt(located, deal, (one) => brings(task, one, id));
  const component = copies.find((copy) => !holderOf(copy)) ?? copies[0];
  if (!component) return blockedBy({ kind: "notAllowed" });

  const holder = holderOf(component);
  const holderTask = chain.tasks.find(({ places }) => holder && places.includes(holder));
  const canSwap = holder && displaced && holderTask?.candidates.includes(displaced);
  const chosen = [[place, component]] as const;
  const swapped = canSwap ? ([[holder, displaced]] as const) : [];
  fillPlaces(deal, holder ? [place, holder] : [place], []);
  // A following step is in no chain, and keeps whatever the deal holds.
  if (task.step.follows) {
    for (const [where, what] of [...chosen, ...swapped]) fillPlaces(deal, [where], [what]);
  }
  return complete(prepared, deal, setup, edit, { chain, chosen, swapped });
}

/** The ids that `choose` accepts for a target and that would change it, in catalogue order. */
export function choosableIds(game: Game, setup: Setup, target: Target): string[] {
  const prepared = refusalToEdit(game, setup) ?? prepare(game, setup.settings);
  if (!prepared.ok) return [];
  const deal = carryOver(prepared, setup);
  if (target.key === TURN_ORDER) {
    const starter = String(setup.turnOrder?.[0]);
    return setup.turnOrder ? startersOf(prepared, deal).filter((seat) => seat !== starter) : [];
  }

  const located = locate(prepared, setup, target);
  if (!located.ok) return [];
  const { task, place } = located;
  const { toSeats, ownSet, listedBy, bundledBy } = task.step;
  // Where the order within a hand means nothing, a swap inside it would change nothing.
  const isUnordered = listedBy || (toSeats && !ownSet);
  const here = task.places
    .filter((one) => (isUnordered ? one.seat === place.seat : one === place))
    .map(({ key, index }) => deal.get(key)?.[index]);
  const ownId = deal.get(place.key)?.[place.index]?.id;
  const allowed = allowedAt(located, deal, (one) => !here.includes(one) && one.id !== ownId);
  const ids = new Set(idsOf(allowed));
  return idsOf(game.components).filter((id) =>
    bundledBy ? allowed.some((one) => brings(task, one, id)) : ids.has(id)
  );
}

/** A link gives a chosen id as its place in this list. */
export function numberedIdsOf(game: Game, key: string): string[] {
  if (key !== TURN_ORDER) return idsOf(game.components).sort();
  return Array.from({ length: game.maxPlayers }, (_, index) => String(index + 1));
}

function startersOf({ plan }: Prepared, deal: Deal): string[] {
  return plan.turnOrders?.(deal).map(([first]) => String(first)) ?? [];
}

function locate({ tasks, chains }: Prepared, setup: Setup, target: Target): Located | Blocked {
  if (target.key === MAP_KEY) return blockedBy({ kind: "badTarget" });
  const dealt = readDeal(tasks, setup);
  if (!dealt) return blockedBy({ kind: "otherData" });
  const [found, ...others] = tasks.flatMap((task) =>
    placesOf(target, task, dealt, setup).map((place) => ({ task, place }))
  );
  if (!found || others.length > 0) return blockedBy({ kind: "badTarget" });
  if (found.task.step.method === "place") return blockedBy({ kind: "notRandom" });
  const chain = chains.find((one) => one.tasks.includes(found.task));
  return { ok: true, ...found, chain: chain ?? { tasks: [found.task], limits: [] } };
}

/** Of the candidates that are `wanted`, those that some legal setup has in this place. */
function allowedAt(
  { task, place, chain }: Located,
  deal: Deal,
  isWanted: (candidate: Component) => boolean
): Component[] {
  const candidates = suitedTo(deal, task.step, task.candidates).filter(isWanted);
  const kindOf = (candidate: Component): unknown => chain.solved?.puzzle.kindOf.get(candidate);
  const effort = new Effort(MAX_EFFORT);
  // No rule tells the components of one kind apart, so one of them answers for all.
  const allowedKinds = unique(candidates.map(kindOf)).filter((kind) => {
    const sample = candidates.filter((one) => kindOf(one) === kind).slice(0, 1);
    const laid = sample.map((one) => [place, one] as const);
    return unlessGivenUp(() => canStay(chain, laid, effort));
  });
  return candidates.filter((candidate) => allowedKinds.includes(kindOf(candidate)));
}
