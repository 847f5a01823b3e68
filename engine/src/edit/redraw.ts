import { type Draw, finish } from "../draw/finish";
import type { Plan, Deal } from "../model/plan";
import { blockedBy, planFor } from "../draw/prepare";
import type { Game } from "../model/game";
import type { Problem } from "../model/problem";
import {
  ALL_HANDS,
  exclusionsOf,
  type Redraw,
  type Setup,
  type Target,
  TURN_ORDER,
} from "../model/setup";
import { MAP_KEY } from "../rulesets/extras";
import { readDeal } from "./readDeal";
import { replaceComponents } from "./replaceComponents";
import { withBundlesKept } from "./target";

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
  const deal = readDeal(now.tasks, setup);
  if (!deal) return blockedBy({ kind: "otherData" });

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
    ? problemsOfWhole(target, setup, now.plan, deal)
    : replaceComponents({ ...now, tasks }, deal, setup, record);
  if (problems.length > 0) return blockedBy(...problems);

  const origin = { seed, redraws: [...redraws, record], before: setup };
  return finish({ ...now, tasks, settings }, deal, origin);
}

function problemsOfWhole(target: Target, setup: Setup, plan: Plan, deal: Deal): Problem[] {
  const exists = target.key === MAP_KEY ? setup.mapLayout : setup.turnOrder;
  const isNarrowed = target.seat !== undefined || target.index !== undefined;
  if (!exists || isNarrowed) return [{ kind: "badTarget" }];
  const isFixed = target.key === TURN_ORDER && plan.turnOrders?.(deal).length === 1;
  return isFixed ? [{ kind: "notRandom" }] : [];
}
