import {
  clockwise,
  distinct,
  type Plan,
  type PlanInput,
  type Step,
  stepOf,
} from "../../model/plan";
import type { GaiaSetup } from "./extrasSchema";
import { finishLostFleet, lostFleetSteps } from "./lostFleet";
import { type Board, boardFor, boardOf, clashesOn, LOST_FLEET } from "./map/board";
import { drawSectors } from "./map/drawSectors";
import { resetRotations } from "./map/rotations";
import { CENTRAL_SECTOR_IDS } from "./map/shapes";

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
    extras: (deal, turnOrder, { seed, before }): Partial<GaiaSetup> | null => {
      const kept: GaiaSetup | undefined = before && allowsMapOf(board, before) ? before : undefined;
      const mapLayout = kept?.mapLayout ?? drawSectors(board, seed);
      if (!mapLayout) return null;
      const drawnRotations = kept?.drawnRotations ?? mapLayout.map(({ rotation }) => rotation);
      const map = { mapLayout, drawnRotations };
      if (!hasLostFleet) return map;
      return { ...map, lostFleet: finishLostFleet(board.shape, deal, turnOrder, seed) };
    },
  };
}

/** Judges the map as it was drawn, since turns by hand are the table's own business. */
function allowsMapOf(board: Board, setup: GaiaSetup): boolean {
  const { centers, centralPositions } = board.shape;
  const drawn = resetRotations(setup).mapLayout ?? [];
  return (
    boardOf(setup).shape.centers === centers &&
    centralPositions.every((at) => CENTRAL_SECTOR_IDS.includes(drawn[at]?.sectorId ?? "")) &&
    clashesOn(board, drawn).length === 0
  );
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
