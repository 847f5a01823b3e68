import { type Plan, type Rule, type Step, stepOf } from "../../draw/plan";
import type { Pools } from "../../draw/pools";
import type { SetupSettings } from "../../model/setup";
import { finishLostFleet, lostFleetSteps } from "./lostFleet";
import { boardFor, usesLostFleet } from "./map/board";
import { drawSectors } from "./map/drawSectors";

const automaBoard: Rule = {
  name: "automaBoard",
  allows: ({ attrs }, _hand, table) => attrs.board !== table.get("faction")?.[0]?.attrs.board,
};

export function planGaiaProject(pools: Pools, settings: SetupSettings): Plan {
  const { playerCount } = settings;
  const hasLostFleet = usesLostFleet(settings);
  const steps = [
    stepOf(pools, "standardTech", 9, { method: "shuffle" }),
    stepOf(pools, "advancedTech", hasLostFleet ? 7 : 6),
    stepOf(pools, "federation", 1),
    stepOf(pools, "roundScoring", 6),
    stepOf(pools, "finalScoring", 2),
    // The Automa counts as a second player.
    stepOf(pools, "roundBooster", Math.max(playerCount, 2) + 3),
    stepOf(pools, "faction", 1, { toSeats: true, distinctBy: "board" }),
  ];
  if (playerCount === 1) steps.push(automaStep(pools));
  if (hasLostFleet) steps.push(...lostFleetSteps(pools, playerCount));

  return {
    steps,
    finish: (table, { seed }) => {
      const board = boardFor(settings);
      const mapLayout = drawSectors(board, seed);
      if (!mapLayout) return null;
      const map = { mapLayout, drawnRotations: mapLayout.map(({ rotation }) => rotation) };
      if (!hasLostFleet) return map;
      return { ...map, lostFleet: finishLostFleet(board.layout, table, playerCount, seed) };
    },
  };
}

function automaStep(pools: Pools): Step {
  const pool = pools("faction").filter(({ attrs }) => attrs.automa);
  return stepOf(pools, "faction", 1, {
    key: "automa",
    pool,
    rule: automaBoard,
    follows: ["faction"],
  });
}
