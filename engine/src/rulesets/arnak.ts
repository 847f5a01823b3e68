import { type Plan, type Rule, type Step, stepOf, type Table } from "../draw/plan";
import type { Pools } from "../draw/pools";
import type { Component } from "../model/game";
import type { SetupSettings } from "../model/setup";

export function planArnak(pools: Pools, { playerCount }: SetupSettings): Plan {
  const steps = [
    stepOf(pools, "templeSide", 1),
    stepOf(pools, "island", 1, { method: "shuffle", onlyIf: templeIsOverlay }),
  ];
  // With fewer players all five sites are blocked, and with four none is.
  if (playerCount === 3) {
    steps.push(stepOf(pools, "campSite", 3, { method: "shuffle", listedBy: "position" }));
  }
  steps.push(resourceStep(pools, playerCount), ...leaderSteps(pools, playerCount));
  return { steps };
}

function templeIsOverlay(table: Table): boolean {
  return table.get("templeSide")?.[0]?.attrs.kind === "overlay";
}

/** Resources go by turn order. The solo rival moves first, so the player counts as second. */
function resourceStep(pools: Pools, playerCount: number): Step {
  const firstSeat = playerCount === 1 ? 2 : 1;
  const pool = pools("resource").filter(({ attrs }) => Number(attrs.seat) >= firstSeat);
  return stepOf(pools, "resource", 1, { pool, toSeats: true, method: "place" });
}

/** Depends on what the boxes hold, never on exclusions: those block the draw instead. */
function leaderSteps(pools: Pools, playerCount: number): Step[] {
  const leaders = pools("leader");
  if (leaders.length === 0) return [];
  if (leaders.length >= 2 * playerCount) {
    return [stepOf(pools, "leader", 2, { key: "leaderChoice", toSeats: true })];
  }
  const pool = leaders.length >= playerCount ? leaders : [...leaders, ...pools("simpleLeader")];
  return [stepOf(pools, "leader", 1, { pool, toSeats: true, rule: simpleOnlyFillUp(playerCount) })];
}

function simpleOnlyFillUp(playerCount: number): Rule {
  const isSimple = ({ type }: Component): boolean => type === "simpleLeader";
  return {
    name: "other",
    allows: (piece, hand, _table, pool) => {
      const emptySeats = playerCount - pool.filter((leader) => !isSimple(leader)).length;
      return !isSimple(piece) || hand.filter(isSimple).length < emptySeats;
    },
  };
}
