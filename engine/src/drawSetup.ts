import { deal } from "./draw/dealer";
import { layOut } from "./draw/layOut";
import { isExcludable, type Plan } from "./draw/plan";
import { poolsFor } from "./draw/pools";
import { otherExpansionIds, playerRange } from "./draw/settings";
import { settleChain } from "./draw/shortages";
import { type Chain, chainsOf, type Task, taskFor } from "./draw/task";
import { idsOf } from "./lists";
import type { Component, Game } from "./model/game";
import { isSeed } from "./model/primitives";
import type { Problem } from "./model/problem";
import type { Setup, SetupSettings } from "./model/setup";
import { rulesetOf } from "./rulesets";

type Blocked = { ok: false; problems: Problem[] };
export type Draw = { ok: true; setup: Setup } | Blocked;

/** Every reason why these settings cannot be drawn. If there is none, every seed succeeds. */
export function checkSettings(game: Game, settings: SetupSettings): Problem[] {
  const prepared = prepare(game, settings);
  return prepared.ok ? [] : prepared.problems;
}

export function drawSetup(game: Game, settings: SetupSettings, seed: number): Draw {
  const prepared = prepare(game, settings);
  if (!prepared.ok) return prepared;
  if (!isSeed(seed)) return blockedBy({ kind: "badSeed" });

  const { plan, tasks, chains } = prepared;
  const table = deal(chains, seed);
  const { sections, seats } = layOut(tasks, table, settings.playerCount);
  const disabledExpansionIds = otherExpansionIds(game, settings.enabledExpansionIds);
  const setup: Setup = {
    gameId: game.id,
    dataVersion: game.dataVersion,
    seed: seed >>> 0,
    settings: {
      gameId: game.id,
      playerCount: settings.playerCount,
      enabledExpansionIds: otherExpansionIds(game, disabledExpansionIds),
      excludedComponentIds: exclusionsInEffect(plan, settings),
    },
    disabledExpansionIds,
    sections,
    seats,
    mapLayout: null,
  };
  const extras = plan.finish ? plan.finish(table, setup) : {};
  return extras ? { ok: true, setup: Object.assign(setup, extras) } : blockedBy({ kind: "noMap" });
}

/** The pieces that these settings could draw and a host may exclude, in catalogue order. */
export function excludableComponents(game: Game, settings: SetupSettings): Component[] {
  const plan = planFor(game, settings);
  const ids = plan ? excludableIds(plan) : new Set();
  return game.components.filter(({ id }) => ids.has(id));
}

function prepare(
  game: Game,
  settings: SetupSettings
): { ok: true; plan: Plan; tasks: Task[]; chains: Chain[] } | Blocked {
  const { playerCount } = settings;
  if (settings.gameId !== game.id) return blockedBy({ kind: "wrongGame" });
  const { min, max } = playerRange(game, settings.enabledExpansionIds);
  if (!Number.isInteger(playerCount) || playerCount < min || playerCount > max) {
    return blockedBy({ kind: "playerCount", min, max });
  }
  const plan = planFor(game, settings);
  if (!plan) return blockedBy({ kind: "unknownRuleset" });

  const excluded = new Set(settings.excludedComponentIds);
  const tasks = plan.steps.map((step) => taskFor(step, playerCount, excluded));
  const settled = chainsOf(tasks).map(settleChain);
  return settled.some(({ problems }) => problems.length > 0)
    ? { ok: false, problems: settled.flatMap(({ problems }) => problems) }
    : { ok: true, plan, tasks, chains: settled.map(({ chain }) => chain) };
}

function planFor(game: Game, settings: SetupSettings): Plan | undefined {
  return rulesetOf(game)?.(poolsFor(game, settings), settings, game);
}

function excludableIds({ steps }: Plan): Set<string> {
  return new Set(steps.filter(isExcludable).flatMap(({ pool }) => idsOf(pool)));
}

function exclusionsInEffect(plan: Plan, { excludedComponentIds }: SetupSettings): string[] {
  if (excludedComponentIds.length === 0) return [];
  const excludable = excludableIds(plan);
  return [...new Set(excludedComponentIds)].filter((id) => excludable.has(id)).sort();
}

function blockedBy(problem: Problem): Blocked {
  return { ok: false, problems: [problem] };
}
