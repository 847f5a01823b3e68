import {
  clockwise,
  distinct,
  type Plan,
  type PlanInput,
  type Step,
  stepOf,
} from "../../model/plan";
import { finishLostFleet, lostFleetSteps } from "./lostFleet";
import { boardFor, LOST_FLEET } from "./map/board";
import { drawSectors } from "./map/drawSectors";

export function planGaiaProject(input: PlanInput): Plan {
  const { pools, playerCount, expansionIds, options } = input;
  const hasLostFleet = expansionIds.includes(LOST_FLEET);
  const factions = factionSteps(input);
  const steps = [
    stepOf(pools, "standardTech", 9, { method: "shuffle" }),
    stepOf(pools, "advancedTech", hasLostFleet ? 7 : 6),
    stepOf(pools, "federation", 1),
    stepOf(pools, "roundScoring", 6),
    stepOf(pools, "finalScoring", 2),
    // The Automa counts as a second player.
    stepOf(pools, "roundBooster", Math.max(playerCount, 2) + 3),
    ...factions,
    ...(hasLostFleet ? lostFleetSteps(input) : []),
  ];
  const factionKeys = factions.map(({ key }) => key);
  const board = boardFor(playerCount, hasLostFleet, options.get("center"), options.get("apart"));

  return {
    steps,
    limits: factions.length > 1 ? [distinct("automaBoard", "board", factionKeys)] : [],
    turnOrders: clockwise(playerCount),
    extras: (deal, turnOrder, { seed, keptFrom }) => {
      const mapLayout = keptFrom?.mapLayout ?? drawSectors(board, seed);
      if (!mapLayout) return null;
      const drawnRotations = keptFrom?.drawnRotations ?? mapLayout.map(({ rotation }) => rotation);
      const map = { mapLayout, drawnRotations };
      if (!hasLostFleet) return map;
      return { ...map, lostFleet: finishLostFleet(board.shape, deal, turnOrder, seed) };
    },
  };
}

function factionSteps({ pools, playerCount, options }: PlanInput): Step[] {
  const procedure = options.get("factions") ?? "dealt";
  const steps: Step[] = [];
  if (procedure === "dealt") {
    steps.push(stepOf(pools, "faction", 1, { toSeats: true, distinctBy: "board" }));
  } else if (procedure === "pool") {
    steps.push(
      stepOf(pools, "faction", playerCount + 1, { key: "factionPool", distinctBy: "board" })
    );
  }
  if (playerCount === 1) {
    const pool = pools("faction").filter(({ attrs }) => attrs.automa);
    steps.push(stepOf(pools, "faction", 1, { key: "automa", pool }));
  }
  return steps;
}
