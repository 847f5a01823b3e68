import { idsOf, unique } from "../lists";
import type { Component, Game } from "../model/game";
import type { Problem } from "../model/problem";
import {
  ALL_HANDS,
  exclusionsOf,
  handsOf,
  type Redraw,
  type Setup,
  type Target,
  TURN_ORDER,
} from "../model/setup";
import { MAP_KEY } from "../rulesets/extras";
import { type Draw, finish, seedAfter } from "./finish";
import { listed } from "./layOut";
import { type Place, type Plan, suitsTable, type Table } from "./plan";
import { blockedBy, planFor, type Planned } from "./prepare";
import { Random } from "./random";
import { readTable } from "./readTable";
import { replace } from "./replace";
import { chainsOf, type Task, tasksFor } from "./task";

/** Keeps a link short: each redraw adds at most 11 characters, and its new exclusions. */
export const MAX_REDRAWS = 100;

/** Every key that a redraw can name. A link gives a key as its place in this list. */
export function redrawKeysOf({ steps }: Plan): string[] {
  return [ALL_HANDS, TURN_ORDER, MAP_KEY, ...steps.map(({ key }) => key)];
}

/** Changes the target and what follows from it, and nothing else. */
export function redraw(
  game: Game,
  setup: Setup,
  target: Target,
  alsoExcluded: readonly string[] = []
): Draw {
  const { seed, redraws, settings } = setup;
  if (setup.gameId !== game.id) return blockedBy({ kind: "wrongGame" });
  if (!redraws || setup.dataVersion !== game.dataVersion) return blockedBy({ kind: "otherData" });
  if (redraws.length >= MAX_REDRAWS) return blockedBy({ kind: "tooManyRedraws", max: MAX_REDRAWS });

  const excluded = exclusionsOf(setup);
  const now = planFor(game, { ...settings, excludedComponentIds: [...excluded, ...alsoExcluded] });
  if (!now) return blockedBy({ kind: "unknownRuleset" });
  const table = readTable(now.tasks, setup);
  if (!table) return blockedBy({ kind: "otherData" });

  const { key, seat, index } = target;
  const record: Redraw = {
    key,
    ...(seat !== undefined && { seat }),
    ...(index !== undefined && { index }),
    keyNumber: redrawKeysOf(now.plan).indexOf(key),
    excludedIds: now.settings.excludedComponentIds.filter((id) => !excluded.includes(id)),
    thrownBackIds: [],
  };
  const tasks = withBundlesKept(now, setup, target);
  const problems = [MAP_KEY, TURN_ORDER].includes(key)
    ? problemsOfWhole(target, setup, now.plan, table)
    : replacePieces({ ...now, tasks }, table, setup, record);
  if (problems.length > 0) return blockedBy(...problems);

  const origin = { seed, redraws: [...redraws, record], before: setup };
  return finish({ ...now, tasks, settings }, table, origin);
}

function problemsOfWhole(target: Target, setup: Setup, plan: Plan, table: Table): Problem[] {
  const exists = target.key === MAP_KEY ? setup.mapLayout : setup.turnOrder;
  const isNarrowed = target.seat !== undefined || target.index !== undefined;
  if (!exists || isNarrowed) return [{ kind: "badTarget" }];
  const isFixed = target.key === TURN_ORDER && plan.turnOrders?.(table).length === 1;
  return isFixed ? [{ kind: "notRandom" }] : [];
}

/** Deals the target's places anew, and notes in `record` what was thrown back. */
function replacePieces(now: Planned, table: Table, setup: Setup, record: Redraw): Problem[] {
  const inPlay = now.tasks.filter(({ step }) => table.has(step.key));
  const targeted = inPlay.filter((task) => placesOf(record, task, table, setup).length > 0);
  if (targeted.length === 0) return [{ kind: "badTarget" }];
  const isRedrawn = ({ step }: Task): boolean =>
    step.method !== "place" && (!step.follows || step.key === record.key);
  const open = new Set(
    targeted.filter(isRedrawn).flatMap((task) => placesOf(record, task, table, setup))
  );
  if (open.size === 0) return [{ kind: "notRandom" }];

  const earlier = setup.redraws ?? [];
  const shunnedIds = unique(earlier.flatMap(({ thrownBackIds }) => thrownBackIds));
  const random = new Random(seedAfter(setup.seed, earlier.length + 1), record.key);
  const tasks = inPlay.filter(isRedrawn).map((task) => narrowed(task, inPlay, table, open));
  const outcomes = chainsOf(tasks, now.plan.limits).flatMap((chain) => {
    const thrownBackIds = chain.tasks.flatMap((task) =>
      idsOnShow(
        task,
        task.places.filter((place) => open.has(place)),
        table,
        setup
      )
    );
    if (thrownBackIds.length === 0) return [];
    record.thrownBackIds.push(...thrownBackIds);
    return [replace(chain, table, { open, shunnedIds, thrownBackIds, random })];
  });
  // A seat's hands are redrawn as far as they can be, but none may keep an excluded piece.
  const isExcluded = (place: Place): boolean =>
    now.settings.excludedComponentIds.includes(table.get(place.key)?.[place.index]?.id ?? "");
  const hasChanged = outcomes.some((problems) => problems.length === 0);
  return hasChanged && ![...open].some(isExcluded) ? [] : outcomes.flat().slice(0, 1);
}

function placesOf(target: Target, task: Task, table: Table, setup: Setup): Place[] {
  const { key, toSeats } = task.step;
  const { seat, index } = target;
  if (target.key === ALL_HANDS ? !toSeats || index !== undefined : target.key !== key) return [];
  const places = task.places.filter(
    (place) =>
      table.get(key)?.[place.index] && (seat === undefined || (toSeats && place.seat === seat))
  );
  if (index === undefined) return places;
  if (toSeats && seat === undefined) return [];
  // A bundle lists several pieces for one place.
  const owners = places.flatMap((place) => idsOnShow(task, [place], table, setup).map(() => place));
  const owner = owners[index];
  return owner ? [owner] : [];
}

/** The ids that the setup lists for some places. */
function idsOnShow(task: Task, places: readonly Place[], table: Table, setup: Setup): string[] {
  if (!task.step.bundledBy) return idsOf(listed(task, places, table));
  const shown = handsOf(setup).flatMap(({ componentIds }) => componentIds);
  const whole = listed({ ...task, pieces: task.step.pool }, places, table);
  return idsOf(whole).filter((id) => shown.includes(id));
}

/** Leaves a task the places that it needs, and the pieces that clash with nothing that stays. */
function narrowed(
  task: Task,
  tasks: readonly Task[],
  table: Table,
  open: ReadonlySet<Place>
): Task {
  const { step, places, candidates } = task;
  if (step.follows) {
    return {
      ...task,
      places: places.filter((place) => step.follows?.isNeeded(place, table)),
      candidates: candidates.filter((piece) => suitsTable(step, piece, table)),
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
      table
    );
    const isFree = ({ attrs }: Component): boolean =>
      !staying.some((one) => one.attrs[attr] === attrs[attr]);
    return { ...current, candidates: current.candidates.filter(isFree) };
  }, task);
}

/** A bundle that stays keeps all its pieces, even one that has been excluded since. */
function withBundlesKept({ tasks, settings }: Planned, setup: Setup, target: Target): Task[] {
  return tasks.flatMap((task) => {
    const { key, bundledBy, pool } = task.step;
    if (!bundledBy) return task;
    const bundleOf = (id?: string): unknown => pool.find((one) => one.id === id)?.attrs[bundledBy];
    const stayingIds = handsOf(setup)
      .filter((hand) => hand.key === key)
      .flatMap(({ seat, componentIds }) => {
        const isNamed = target.key === key || (target.key === ALL_HANDS && seat !== undefined);
        if (!isNamed || (target.seat ?? seat) !== seat) return componentIds;
        const leaving =
          target.index === undefined ? undefined : bundleOf(componentIds[target.index]);
        return componentIds.filter((id) => leaving !== undefined && bundleOf(id) !== leaving);
      });
    const excluded = settings.excludedComponentIds.filter((id) => !stayingIds.includes(id));
    return tasksFor(task.step, settings.playerCount, new Set(excluded));
  });
}
