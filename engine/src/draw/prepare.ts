import { idsOf } from "../lists";
import type { Game } from "../model/game";
import type { Problem } from "../model/problem";
import type { SetupSettings } from "../model/setup";
import { rulesetOf } from "../rulesets";
import { type SettledChain, settleChain } from "./chains";
import { isExcludable, type Plan } from "../model/plan";
import { poolsFor } from "../settings/pools";
import {
  optionsInEffect,
  otherExpansionIds,
  playerRange,
  situationOf,
  withRevisions,
} from "../settings/situation";
import { shortagesOf } from "./shortages";
import { Effort, MAX_EFFORT } from "./solver/effort";
import { chainsOf, type Task, tasksFor } from "./task";

export type Blocked = { ok: false; problems: Problem[] };

/** The steps of a game under some settings, before any check. */
export interface Planned {
  game: Game;
  plan: Plan;
  tasks: readonly Task[];
  /** Only what is in effect, in a fixed order. */
  settings: SetupSettings;
}

export interface Prepared extends Planned {
  ok: true;
  chains: readonly SettledChain[];
}

export function blockedBy(...problems: Problem[]): Blocked {
  return { ok: false, problems };
}

/** Undefined for a game that this engine cannot draw. */
export function planFor(game: Game, settings: SetupSettings): Planned | undefined {
  const situation = situationOf(game, settings);
  const excludedIds = withRevisions(game, settings.excludedComponentIds);
  const pools = poolsFor(game, situation);
  const plan = rulesetOf(game)?.plan({ ...situation, game, pools, excludedIds });
  if (!plan) return undefined;

  const { playerCount, enabledExpansionIds } = settings;
  const tasks: Task[] = [];
  for (const step of plan.steps) tasks.push(...tasksFor(step, playerCount, excludedIds));
  const excludable = excludedIds.size > 0 ? excludableIds(plan) : excludedIds;
  return {
    game,
    plan,
    tasks,
    settings: {
      gameId: game.id,
      playerCount,
      enabledExpansionIds: otherExpansionIds(game, otherExpansionIds(game, enabledExpansionIds)),
      excludedComponentIds: [...excludedIds].filter((id) => excludable.has(id)).sort(),
      ...optionsInEffect(game, settings),
    },
  };
}

/** Settings as a setup drawn from them would record them. */
export function settingsInEffect(game: Game, settings: SetupSettings): SetupSettings {
  return planFor(game, settings)?.settings ?? settings;
}

export function excludableIds({ steps }: Plan): Set<string> {
  const pools = new Set(steps.filter(isExcludable).map(({ pool }) => pool));
  return new Set([...pools].flatMap(idsOf));
}

// A host's settings are checked as they change and then drawn from, often many times.
const latest = new WeakMap<Game, { settings: string; outcome: Prepared | Blocked }>();

/** Does all of a draw that needs no seed. If this succeeds, every seed does. */
export function prepare(game: Game, settings: SetupSettings): Prepared | Blocked {
  const text = JSON.stringify(settings);
  const known = latest.get(game);
  if (known?.settings === text) return known.outcome;
  const outcome = check(game, settings);
  latest.set(game, { settings: text, outcome });
  return outcome;
}

function check(game: Game, settings: SetupSettings): Prepared | Blocked {
  const { playerCount } = settings;
  if (settings.gameId !== game.id) return blockedBy({ kind: "wrongGame" });
  const { min, max } = playerRange(game, settings.enabledExpansionIds);
  if (!Number.isInteger(playerCount) || playerCount < min || playerCount > max) {
    return blockedBy({ kind: "playerCount", min, max });
  }
  const planned = planFor(game, settings);
  if (!planned) return blockedBy({ kind: "unknownRuleset" });

  const effort = new Effort(MAX_EFFORT);
  const chains: SettledChain[] = [];
  const problems: Problem[] = [];
  const leading = planned.tasks.filter(({ step }) => !step.follows);
  // Where exclusions can empty a following step, a limit on its leader keeps it from being needed.
  const following = planned.tasks.filter(({ step }) => step.follows && !isExcludable(step));
  problems.push(...shortagesOf(following));
  for (const chain of chainsOf(leading, planned.plan.limits)) {
    const settled = settleChain(chain, effort);
    if (Array.isArray(settled)) problems.push(...settled);
    else chains.push(settled);
  }
  return problems.length > 0 ? blockedBy(...problems) : { ok: true, ...planned, chains };
}
