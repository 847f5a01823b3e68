import { type Plan, type Rule, type Step, stepOf } from "../draw/plan";
import type { Pools } from "../draw/pools";
import type { SetupSettings } from "../model/setup";

const ROUNDS = 6;
const MAX_PER_DISCIPLINE = 2;

/** Spades score early, and rounds 1-5 hold at most two tiles of one discipline. */
const scoringOrder: Rule = {
  name: "scoringOrder",
  allows: ({ attrs }, earlier) => {
    const round = earlier.length + 1;
    if (round > Number(attrs.latestRound ?? ROUNDS)) return false;
    // The final scoring tile covers round 6's discipline, so that one does not count.
    if (round === ROUNDS) return true;
    const alike = earlier.filter((tile) => tile.attrs.discipline === attrs.discipline);
    return alike.length < MAX_PER_DISCIPLINE;
  },
};

const finalTile: Rule = {
  name: "finalTile",
  allows: ({ attrs }, _hand, table) =>
    attrs.building !== table.get("roundScoring")?.[ROUNDS - 1]?.attrs.building,
};

export function planAgeOfInnovation(pools: Pools, { playerCount }: SetupSettings): Plan {
  // Three players may use either side of the map; the larger one is the default.
  const side = playerCount < 3 ? "small" : "large";
  const mapSide = pools("map").filter(({ attrs }) => attrs.side === side);
  return {
    steps: [
      stepOf(pools, "map", 1, { pool: mapSide, method: "place" }),
      stepOf(pools, "roundScoring", ROUNDS, { rule: scoringOrder }),
      stepOf(pools, "finalScoring", 1, { rule: finalTile, follows: ["roundScoring"] }),
      stepOf(pools, "bookAction", 3, { listedBy: "books" }),
      stepOf(pools, "innovation", 2 * Math.max(playerCount, 2) + 2),
      stepOf(pools, "competency", 12, { method: "shuffle" }),
      ...(playerCount === 1 ? soloSteps(pools) : draftSteps(pools, playerCount)),
    ],
  };
}

function draftSteps(pools: Pools, playerCount: number): Step[] {
  return [
    stepOf(pools, "terrain", 6),
    stepOf(pools, "faction", playerCount + 1),
    stepOf(pools, "roundBonus", playerCount + 3),
    palaceStep(pools, playerCount + 1),
  ];
}

function soloSteps(pools: Pools): Step[] {
  const fixedPalace = pools("palace").filter(({ attrs }) => attrs.fixed);
  return [
    stepOf(pools, "terrain", 3, { key: "soloTerrain" }),
    stepOf(pools, "faction", 6, { key: "soloFaction" }),
    stepOf(pools, "roundBonus", 5, { key: "soloBonus" }),
    palaceStep(pools, 2),
    stepOf(pools, "palace", 1, { key: "fixedPalace", pool: fixedPalace, method: "place" }),
    stepOf(pools, "automaFaction", 1),
  ];
}

function palaceStep(pools: Pools, count: number): Step {
  const pool = pools("palace").filter(({ attrs }) => !attrs.fixed);
  return stepOf(pools, "palace", count, { pool, listedBy: "number" });
}
