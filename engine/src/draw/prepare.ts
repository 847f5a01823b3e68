import type { Game } from "../model/game";
import { isExcludable, type Plan } from "../model/plan";
import type { Problem } from "../model/problem";
import type { SetupSettings } from "../model/setup";
import { planOf } from "../settings/plan";
import { playerRange } from "../settings/situation";
import { avoidingPlayed, type SettledChain, settleChain } from "./chains";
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
export function planTasks(game: Game, given: SetupSettings): Planned | undefined {
  const planned = planOf(game, given);
  if (!planned) return undefined;
  const { plan, settings } = planned;
  const excludedIds = new Set(settings.excludedComponentIds);
  const tasks = plan.steps.flatMap((step) => tasksFor(step, settings.playerCount, excludedIds));
  return { game, plan, tasks, settings };
}

// A host's settings are checked as they change and then drawn from, often many times. The setup
// on screen may have settings of its own, so a few are kept.
const CHECKS_KEPT = 4;
const checks = new WeakMap<Game, { settings: string; outcome: Prepared | Blocked }[]>();

/** Does all of a draw that needs no seed. If this succeeds, every seed does. */
export function prepare(game: Game, settings: SetupSettings): Prepared | Blocked {
  const text = JSON.stringify(settings);
  const latest = checks.get(game) ?? [];
  const known = latest.find((one) => one.settings === text);
  if (known) return known.outcome;
  const outcome = check(game, settings);
  checks.set(game, [{ settings: text, outcome }, ...latest].slice(0, CHECKS_KEPT));
  return outcome;
}

function check(game: Game, settings: SetupSettings): Prepared | Blocked {
  const { playerCount } = settings;
  if (settings.gameId !== game.id) return blockedBy({ kind: "wrongGame" });
  const { min, max } = playerRange(game, settings.enabledExpansionIds);
  if (!Number.isInteger(playerCount) || playerCount < min || playerCount > max) {
    return blockedBy({ kind: "playerCount", min, max });
  }
  const planned = planTasks(game, settings);
  if (!planned) return blockedBy({ kind: "unknownRuleset" });

  const effort = new Effort(MAX_EFFORT);
  const chains: SettledChain[] = [];
  const leading = planned.tasks.filter(({ step }) => !step.follows);
  // Where exclusions can empty a following step, a limit on its leader keeps it from being needed.
  const following = planned.tasks.filter(({ step }) => step.follows && !isExcludable(step));
  const problems = shortagesOf(following);
  for (const chain of chainsOf(leading, planned.plan.limits)) {
    const settled = settleChain(chain, effort);
    if (Array.isArray(settled)) problems.push(...settled);
    else chains.push(avoidingPlayed(settled, planned.settings.playedComponentIds ?? []));
  }
  return problems.length > 0 ? blockedBy(...problems) : { ok: true, ...planned, chains };
}
