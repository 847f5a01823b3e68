import {
  clockwise,
  type Limit,
  dealtTo,
  type Plan,
  type PlanInput,
  type Step,
  stepOf,
} from "../../model/plan";
import type { Component } from "../../model/game";

type PlanPart = Required<Pick<Plan, "steps" | "limits">>;

export function planArnak(input: PlanInput): Plan {
  const { pools, playerCount } = input;
  const [temple, leaders] = [templePart(input), leaderPart(input)];
  const steps = [...temple.steps];
  // With fewer players all five sites are blocked, and with four none is.
  if (playerCount === 3) {
    steps.push(stepOf(pools, "campSite", 3, { method: "shuffle", listedBy: "position" }));
  }
  steps.push(resourceStep(input), ...leaders.steps);
  const rivalTiles = playerCount === 1 ? pools("rivalTile").length : 0;
  if (rivalTiles > 0) steps.push(stepOf(pools, "rivalTile", rivalTiles, { method: "shuffle" }));
  return {
    steps,
    limits: [...temple.limits, ...leaders.limits],
    turnOrders: clockwise(playerCount),
  };
}

function isOverlay({ attrs }: Component): boolean {
  return attrs.kind === "overlay";
}

/** An overlay covers only the research track, so it needs a side of the main board beneath it. */
function templePart({ pools, excludedIds }: PlanInput): PlanPart {
  const temple = stepOf(pools, "templeSide", 1);
  if (!temple.pool.some(isOverlay)) return { steps: [temple], limits: [] };
  const island = stepOf(pools, "island", 1, {
    follows: { leastPool: 1, isNeeded: (_, deal) => dealtTo(deal, "templeSide").some(isOverlay) },
  });
  const noOverlay: Limit = {
    name: "island",
    keys: ["templeSide"],
    most: 0,
    groupsOf: (component) => (isOverlay(component) ? ["overlay"] : []),
  };
  const hasIsland = island.pool.some(({ id }) => !excludedIds.has(id));
  return { steps: [temple, island], limits: hasIsland ? [] : [noOverlay] };
}

/** Resources go by turn order. The solo rival moves first, so the player counts as second. */
function resourceStep({ pools, playerCount }: PlanInput): Step {
  const firstTurn = playerCount === 1 ? 2 : 1;
  const pool = pools("resource")
    .filter(({ attrs }) => Number(attrs.seat) >= firstTurn)
    .sort((a, b) => Number(a.attrs.seat) - Number(b.attrs.seat));
  return stepOf(pools, "resource", 1, { pool, toSeats: true, method: "place" });
}

/** Depends on what the expansions hold, never on exclusions: those block the draw instead. */
function leaderPart({ pools, playerCount, excludedIds }: PlanInput): PlanPart {
  const leaders = pools("leader");
  const toSeats = (count: number, options: Partial<Step>, ...limits: Limit[]): PlanPart => ({
    steps: [stepOf(pools, "leader", count, { toSeats: true, ...options })],
    limits,
  });
  if (leaders.length === 0) return { steps: [], limits: [] };
  if (leaders.length >= 2 * playerCount) return toSeats(2, { key: "leaderChoice" });
  if (leaders.length >= playerCount) return toSeats(1, {});

  const simpleOnlyFillUp: Limit = {
    name: "other",
    keys: ["leader"],
    most: playerCount - leaders.filter(({ id }) => !excludedIds.has(id)).length,
    groupsOf: ({ type }) => (type === "simpleLeader" ? [type] : []),
  };
  return toSeats(1, { pool: [...leaders, ...pools("simpleLeader")] }, simpleOnlyFillUp);
}
