import { type Step, stepOf, type Table } from "../../draw/plan";
import type { Pools } from "../../draw/pools";
import { idsOf } from "../../lists";
import type { LostFleet, Setup } from "../../model/setup";
import { drawSmallTiles } from "./map/drawSmallTiles";
import type { Layout } from "./map/layouts";
import { interspaceSetFor } from "./map/tiles";

/** Twilight carries the artifacts; every other ship carries a tech. */
const ARTIFACT_SHIP = "twilight";
const THREE_STEP_COLORS = 3;

export function lostFleetSteps(pools: Pools, playerCount: number): Step[] {
  const { ships } = interspaceSetFor(playerCount);
  const steps = [
    stepOf(pools, "scoringExtension", 1, { method: "place" }),
    stepOf(pools, "economyOverlay", 1),
    stepOf(pools, "shipFederation", ships.length),
    stepOf(pools, "shipTech", techShips(ships).length),
    stepOf(pools, "homeColor", 7, { method: "shuffle" }),
  ];
  if (ships.includes(ARTIFACT_SHIP)) steps.push(stepOf(pools, "artifact", playerCount));
  if (playerCount === 1) {
    const pool = pools("spaceship").filter(({ id }) => ships.includes(id));
    steps.push(stepOf(pools, "spaceship", 1, { key: "automaShip", pool, method: "shuffle" }));
  }
  return steps;
}

export function finishLostFleet(
  layout: Layout,
  table: Table,
  playerCount: number,
  seed: number
): LostFleet {
  // The rulebook sets this minimum for the 1-2 player map only.
  const minimums = (playerCount <= 2 ? (table.get("finalScoring") ?? []) : []).map(({ attrs }) =>
    Number(attrs.minAsteroidsOnMap ?? 0)
  );
  return {
    ...drawSmallTiles(layout, interspaceSetFor(playerCount), Math.max(0, ...minimums), seed),
    threeStepColors: threeStepColors(table),
  };
}

/**
 * Tinkeroids and Moweyds pay three steps for the colour of every base faction in the game. In
 * turn order, each then fills up from the terraforming row, and no filler is taken twice.
 */
function threeStepColors(table: Table): LostFleet["threeStepColors"] {
  const seated = table.get("faction") ?? [];
  const boards = [...seated, ...(table.get("automa") ?? [])].map(({ attrs }) => attrs.board);
  const row = table.get("homeColor") ?? [];
  const played = row.filter(({ attrs }) => boards.includes(attrs.board));
  const fillers = row.filter((color) => !played.includes(color));

  return seated.flatMap(({ attrs }, index) => {
    if (!attrs.usesTerraformingOrder) return [];
    const colors = [...played, ...fillers.splice(0, THREE_STEP_COLORS - played.length)];
    return [{ seat: index + 1, componentIds: idsOf(colors) }];
  });
}

export interface ShipCargo {
  shipId: string;
  cargo: { key: string; componentIds: string[] }[];
}

/** Which of the drawn tokens, techs and artifacts go on each ship. */
export function shipCargoOf({ settings, sections }: Setup): ShipCargo[] {
  const { ships } = interspaceSetFor(settings.playerCount);
  const share = (key: string, start: number, end?: number): ShipCargo["cargo"][number] => ({
    key,
    componentIds: sections.find((dealt) => dealt.key === key)?.componentIds.slice(start, end) ?? [],
  });
  return ships.map((shipId, index) => {
    const techIndex = techShips(ships).indexOf(shipId);
    const load = techIndex < 0 ? share("artifact", 0) : share("shipTech", techIndex, techIndex + 1);
    return { shipId, cargo: [share("shipFederation", index, index + 1), load] };
  });
}

function techShips(ships: readonly string[]): string[] {
  return ships.filter((id) => id !== ARTIFACT_SHIP);
}
