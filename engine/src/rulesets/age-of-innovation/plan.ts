import {
  clockwise,
  distinct,
  type Limit,
  type Plan,
  type PlanInput,
  type Pools,
  type Step,
  stepOf,
} from "../../model/plan";
import { range, unique } from "../../lists";

const ROUNDS = 6;
const SETS = 7;
const COLUMNS = 4;

/** The final round tile covers round 6's discipline, so that one does not count. */
const twoOfADiscipline: Limit = {
  ...distinct("scoringOrder", "discipline", ["roundScoring"]),
  most: 2,
  zonesOf: ({ index }) => (index < ROUNDS - 1 ? [0] : []),
};

const finalTileDiffers: Limit = {
  ...distinct("finalTile", "building", ["roundScoring", "finalScoring"]),
  zonesOf: ({ key, index }) => (key === "finalScoring" || index === ROUNDS - 1 ? [0] : []),
};

function noneAfter(round: number): Limit {
  return {
    name: "scoringOrder",
    keys: ["roundScoring"],
    most: 0,
    groupsOf: ({ attrs }) => (attrs.latestRound === round ? ["early"] : []),
    zonesOf: ({ index }) => (index >= round ? [0] : []),
  };
}

export function planAgeOfInnovation({ pools, playerCount, options }: PlanInput): Plan {
  const side = playerCount < 3 ? "small" : (options.get("mapSide") ?? "large");
  const mapSide = pools("map").filter(({ attrs }) => attrs.side === side);
  const latestRounds = unique(
    pools("roundScoring").flatMap(({ attrs }) => attrs.latestRound ?? [])
  );
  const multiplayerSteps = options.get("procedure") === "standard" ? standardSteps : draftSteps;
  return {
    steps: [
      stepOf(pools, "map", 1, { pool: mapSide, method: "place" }),
      stepOf(pools, "roundScoring", ROUNDS),
      stepOf(pools, "finalScoring", 1),
      stepOf(pools, "bookAction", 3, { listedBy: "books" }),
      innovationStep(pools, playerCount),
      stepOf(pools, "competency", 12, { method: "shuffle" }),
      ...(playerCount === 1 ? soloSteps(pools) : multiplayerSteps(pools, playerCount)),
    ],
    limits: [twoOfADiscipline, finalTileDiffers, ...latestRounds.map(Number).map(noneAfter)],
    turnOrders: clockwise(playerCount),
  };
}

/** The display grows upward, and each tile of a short top row spans two columns. */
function innovationStep(pools: Pools, playerCount: number): Step {
  const count = 2 * Math.max(playerCount, 2) + 2;
  const short = count % COLUMNS;
  const placeNames = range(count).map((index) => {
    const column = index < short ? 2 * index : (index - short) % COLUMNS;
    return `${Math.floor((count - 1 - index) / COLUMNS)} ${column}`;
  });
  return stepOf(pools, "innovation", count, { placeNames });
}

function draftSteps(pools: Pools, playerCount: number): Step[] {
  return [
    stepOf(pools, "terrain", 6),
    stepOf(pools, "faction", playerCount + 1),
    stepOf(pools, "roundBonus", playerCount + 3),
    palaceStep(pools, playerCount + 1),
  ];
}

/** The three bonuses beyond the sets lie open. */
function standardSteps(pools: Pools, playerCount: number): Step[] {
  return [
    stepOf(pools, "terrain", SETS, { key: "setTerrain" }),
    stepOf(pools, "faction", SETS, { key: "setFaction" }),
    stepOf(pools, "roundBonus", SETS + 3, { key: "setBonus" }),
    palaceStep(pools, playerCount + 1),
    fixedPalaceStep(pools),
  ];
}

function soloSteps(pools: Pools): Step[] {
  return [
    stepOf(pools, "terrain", 3, { key: "soloTerrain" }),
    stepOf(pools, "faction", 6, { key: "soloFaction" }),
    stepOf(pools, "roundBonus", 5, { key: "soloBonus" }),
    palaceStep(pools, 2),
    fixedPalaceStep(pools),
    stepOf(pools, "automaFaction", 1),
  ];
}

function palaceStep(pools: Pools, count: number): Step {
  const pool = pools("palace").filter(({ attrs }) => !attrs.fixed);
  return stepOf(pools, "palace", count, { pool, listedBy: "number" });
}

function fixedPalaceStep(pools: Pools): Step {
  const pool = pools("palace").filter(({ attrs }) => attrs.fixed);
  return stepOf(pools, "palace", 1, { key: "fixedPalace", pool, method: "place" });
}
