import { range } from "../lists";
import { type Redraw, type Setup, TURN_ORDER } from "../model/setup";
import { MAP_KEY } from "../rulesets/extras";
import { lay } from "./chains";
import { layOut } from "./layOut";
import { piecesOn, suitedTo, type Table } from "./plan";
import { type Blocked, blockedBy, type Planned } from "./prepare";
import { Random } from "./random";
import { otherExpansionIds } from "./settings";
import type { Task } from "./task";

export type Draw = { ok: true; setup: Setup } | Blocked;

/** What a setup is made from, besides its plan and its table. */
export interface Origin {
  seed: number;
  redraws: Redraw[];
  /** The setup before the last redraw. */
  before?: Setup;
}

/** Adds to a table all that follows from it, keeping what is there and still fits. */
export function finish(
  { game, plan, tasks, settings }: Planned,
  table: Table,
  origin: Origin
): Draw {
  const { seed, redraws, before } = origin;
  const latestSeed = seedAfter(seed, redraws.length);
  for (const task of tasks) if (task.step.follows) follow(task, table, latestSeed);

  const orders = settings.playerCount > 1 ? plan.turnOrders?.(table) : undefined;
  const turnOrder = orders && chooseOrder(orders, origin, new Random(latestSeed, "first player"));
  const seatOrder = turnOrder ?? range(settings.playerCount, 1);
  const mapRedraw = redraws.map(({ key }) => key).lastIndexOf(MAP_KEY) + 1;
  const keptFrom = mapRedraw < redraws.length ? before : undefined;
  const map = { seed: seedAfter(seed, mapRedraw), keptFrom };
  const extras = plan.extras ? plan.extras(table, seatOrder, map) : {};
  if (!extras) return blockedBy({ kind: "noMap" });

  const { sections, seats } = layOut(tasks, table, seatOrder);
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

function follow({ step, stream, places, candidates }: Task, table: Table, seed: number): void {
  const needed = places.filter((place) => step.follows?.isNeeded(place, table));
  const before = table.get(step.key) ?? [];
  const stillSuited = suitedTo(table, step, piecesOn(table, step.key));
  const kept = needed.map(({ index }) => stillSuited.find((piece) => piece === before[index]));
  const bag = suitedTo(table, step, candidates).filter((piece) => !kept.includes(piece));
  const random = new Random(seed, stream);
  table.delete(step.key);
  lay(
    table,
    needed,
    kept.map((piece) => piece ?? random.takeFrom(bag))
  );
}

function chooseOrder(orders: number[][], { redraws, before }: Origin, random: Random): number[] {
  const asBefore = orders.find(([first]) => first === before?.turnOrder?.[0]);
  if (redraws[redraws.length - 1]?.key !== TURN_ORDER) return asBefore ?? random.takeFrom(orders);
  return random.takeFrom(orders.filter((order) => order !== asBefore));
}
