import { range } from "../lists";
import type { Edit } from "../model/edit";
import { MAP_KEY, type Setup, TURN_ORDER } from "../model/setup";
import { fillPlaces } from "./chains";
import { sortIntoSections } from "./sections";
import { dealtTo, suitedTo, type Deal } from "../model/plan";
import { type Blocked, blockedBy, type Planned } from "./prepare";
import { Random } from "../random";
import { otherExpansionIds } from "../settings/situation";
import type { Task } from "./task";

export type Draw = { ok: true; setup: Setup } | Blocked;

/** What a setup is made from, besides its plan and its deal. */
export interface Origin {
  seed: number;
  edits: Edit[];
  /** The setup before the last edit. */
  before?: Setup;
}

/** Adds to a deal all that follows from it, keeping what is there and still fits. */
export function finish({ game, plan, tasks, settings }: Planned, deal: Deal, origin: Origin): Draw {
  const { seed, edits, before } = origin;
  const latestSeed = seedAfter(seed, edits.length);
  for (const task of tasks) if (task.step.follows) follow(task, deal, latestSeed);

  const orders = settings.playerCount > 1 ? plan.turnOrders?.(deal) : undefined;
  const turnOrder = orders && chooseOrder(orders, origin, new Random(latestSeed, "first player"));
  const seatOrder = turnOrder ?? range(settings.playerCount, 1);
  const mapRedraw = edits.map((edit) => isRedrawOf(MAP_KEY, edit)).lastIndexOf(true) + 1;
  const map = {
    seed: seedAfter(seed, mapRedraw),
    before: mapRedraw < edits.length ? before : undefined,
  };
  const extras = plan.extras ? plan.extras(deal, seatOrder, map) : {};
  if (!extras) return blockedBy({ kind: "noMap" });

  const { sections, seats } = sortIntoSections(tasks, deal, seatOrder);
  const setup: Setup = {
    gameId: game.id,
    dataVersion: game.dataVersion,
    seed,
    settings: { ...settings },
    disabledExpansionIds: otherExpansionIds(game, settings.enabledExpansionIds),
    sections,
    seats,
    edits,
    mapLayout: null,
  };
  if (turnOrder) setup.turnOrder = turnOrder;
  return { ok: true, setup: Object.assign(setup, extras) };
}

/** Each edit has a seed of its own, made from the draw's. */
export function seedAfter(seed: number, editCount: number): number {
  return editCount === 0 ? seed : new Random(seed, `redraw ${editCount}`).below(2 ** 32);
}

function follow({ step, stream, places, candidates }: Task, deal: Deal, seed: number): void {
  const needed = places.filter((place) => step.follows?.isNeeded(place, deal));
  const before = deal.get(step.key) ?? [];
  const stillSuited = suitedTo(deal, step, dealtTo(deal, step.key));
  const kept = needed.map(({ index }) =>
    stillSuited.find((component) => component === before[index])
  );
  const bag = suitedTo(deal, step, candidates).filter((component) => !kept.includes(component));
  const random = new Random(seed, stream);
  deal.delete(step.key);
  fillPlaces(
    deal,
    needed,
    kept.map((component) => component ?? random.takeFrom(bag))
  );
}

function isRedrawOf(key: string, edit?: Edit): boolean {
  return edit?.kind === "redraw" && edit.key === key;
}

/** Whoever started goes on starting, unless the edit is about that or changes the count. */
function chooseOrder(orders: number[][], { edits, before }: Origin, random: Random): number[] {
  const edit = edits[edits.length - 1];
  const isChosen = edit?.kind === "choose" && edit.key === TURN_ORDER;
  const starter = isChosen ? Number(edit.id) : before?.turnOrder?.[0];
  const kept = orders.find(
    (order) => order[0] === starter && order.length === before?.seats.length
  );
  if (isRedrawOf(TURN_ORDER, edit)) return random.takeFrom(orders.filter((one) => one !== kept));
  return kept ?? random.takeFrom(orders);
}
