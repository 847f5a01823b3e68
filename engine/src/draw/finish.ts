import { range } from "../lists";
import { type Redraw, type Setup, TURN_ORDER } from "../model/setup";
import { MAP_KEY } from "../rulesets/extras";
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
  redraws: Redraw[];
  /** The setup before the last redraw. */
  before?: Setup;
}

/** Adds to a table all that follows from it, keeping what is there and still fits. */
export function finish({ game, plan, tasks, settings }: Planned, deal: Deal, origin: Origin): Draw {
  const { seed, redraws, before } = origin;
  const latestSeed = seedAfter(seed, redraws.length);
  for (const task of tasks) if (task.step.follows) follow(task, deal, latestSeed);

  const orders = settings.playerCount > 1 ? plan.turnOrders?.(deal) : undefined;
  const turnOrder = orders && chooseOrder(orders, origin, new Random(latestSeed, "first player"));
  const seatOrder = turnOrder ?? range(settings.playerCount, 1);
  const mapRedraw = redraws.map(({ key }) => key).lastIndexOf(MAP_KEY) + 1;
  const keptFrom = mapRedraw < redraws.length ? before : undefined;
  const map = { seed: seedAfter(seed, mapRedraw), keptFrom };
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
    redraws,
    mapLayout: null,
  };
  if (turnOrder) setup.turnOrder = turnOrder;
  return { ok: true, setup: Object.assign(setup, extras) };
}

/** Each redraw has a seed of its own, made from the draw's. */
export function seedAfter(seed: number, redrawCount: number): number {
  return redrawCount === 0 ? seed : new Random(seed, `redraw ${redrawCount}`).below(2 ** 32);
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

function chooseOrder(orders: number[][], { redraws, before }: Origin, random: Random): number[] {
  const asBefore = orders.find(([first]) => first === before?.turnOrder?.[0]);
  if (redraws[redraws.length - 1]?.key !== TURN_ORDER) return asBefore ?? random.takeFrom(orders);
  return random.takeFrom(orders.filter((order) => order !== asBefore));
}
