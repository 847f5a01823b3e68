import { dealtTo, type PlanInput, type Step, stepOf, type Deal } from "../../model/plan";
import { idsOf } from "../../lists";
import type { LostFleet } from "./extrasSchema";
import { drawSmallTiles } from "./map/drawSmallTiles";
import type { MapShape } from "./map/shapes";
import { interspaceSetFor } from "./map/tiles";

/** Twilight carries the artifacts; every other ship carries a tech. */
const ARTIFACT_SHIP = "twilight";
const THREE_STEP_COLORS = 3;

export function lostFleetSteps(input: PlanInput): Step[] {
  const { pools, playerCount } = input;
  const { ships } = interspaceSetFor(playerCount);
  const techShips = ships.filter((id) => id !== ARTIFACT_SHIP);
  const steps = [
    extensionStep(input),
    stepOf(pools, "economyOverlay", 1),
    stepOf(pools, "shipFederation", ships.length, { placeNames: ships }),
    stepOf(pools, "shipTech", techShips.length, { placeNames: techShips }),
    stepOf(pools, "homeColor", 7, { method: "shuffle" }),
  ];
  if (ships.includes(ARTIFACT_SHIP)) steps.push(stepOf(pools, "artifact", playerCount));
  if (playerCount === 1) {
    const pool = pools("spaceship").filter(({ id }) => ships.includes(id));
    steps.push(stepOf(pools, "spaceship", 1, { key: "automaShip", pool, method: "shuffle" }));
  }
  return steps;
}

function extensionStep({ pools, playerCount, options }: PlanInput): Step {
  if (options.get("extension") === "random") {
    return stepOf(pools, "scoringExtension", 1, { method: "shuffle" });
  }
  const pool = pools("scoringExtension").filter(
    ({ attrs }) => playerCount <= Number(attrs.printedUpToPlayers ?? playerCount)
  );
  return stepOf(pools, "scoringExtension", 1, { pool, method: "place" });
}

export function finishLostFleet(
  shape: MapShape,
  deal: Deal,
  turnOrder: readonly number[],
  seed: number
): LostFleet {
  const playerCount = turnOrder.length;
  // The rulebook sets this minimum for the 1-2 player map only.
  const minimums = (playerCount <= 2 ? dealtTo(deal, "finalScoring") : []).map(({ attrs }) =>
    Number(attrs.minAsteroidsOnMap ?? 0)
  );
  return {
    ...drawSmallTiles(shape, interspaceSetFor(playerCount), Math.max(0, ...minimums), seed),
    threeStepColors: threeStepColors(deal, turnOrder),
  };
}

/**
 * Tinkeroids and Moweyds pay three steps for the colour of every base faction in the game. In
 * turn order, each then fills up from the terraforming row, and no filler is taken twice.
 */
function threeStepColors(deal: Deal, turnOrder: readonly number[]): LostFleet["threeStepColors"] {
  const seated = dealtTo(deal, "faction");
  const boards = [...seated, ...dealtTo(deal, "automa")].map(({ attrs }) => attrs.board);
  const row = dealtTo(deal, "homeColor");
  const played = row.filter(({ attrs }) => boards.includes(attrs.board));
  const fillers = row.filter((color) => !played.includes(color));

  return turnOrder
    .filter((seat) => seated[seat - 1]?.attrs.usesTerraformingOrder)
    .map((seat) => {
      const colors = [...played, ...fillers.splice(0, THREE_STEP_COLORS - played.length)];
      return { seat, componentIds: idsOf(colors) };
    });
}
