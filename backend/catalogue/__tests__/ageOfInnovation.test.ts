import assert from "node:assert/strict";
import { test } from "node:test";
import { drawSetup } from "@randomizer/engine";
import { draw, draws, gameOf, idsOf, problemsOf, range, settingsOf } from "./support/games";
import { innovationViolations } from "./support/innovationChecker";

const game = gameOf("age-of-innovation");
const scoringTiles = idsOf(game.components.filter(({ type }) => type === "roundScoring"));

for (const count of range(1, 5)) {
  test(`10,000 seeds are legal for ${count}`, () => {
    const settings = settingsOf(game, count);
    for (const seed of range(1, 10_000))
      assert.deepEqual(innovationViolations(draw(game, settings, seed)), [], `seed ${seed}`);
  });
}

test("the checker fails hand-made illegal setups", () => {
  const violationsWith = (changes) => {
    const [setup] = draws(1, game, 3);
    for (const section of setup.sections)
      section.componentIds = changes[section.key] ?? section.componentIds;
    return innovationViolations(setup);
  };
  const scoring = (tiles, final = "final-school") => ({
    roundScoring: tiles.split(" ").map((tile) => `scoring-${tile}`),
    finalScoring: [final],
  });
  const legal =
    "guild-law workshop-law school-banking spade-engineering guild-medicine workshop-banking";
  assert.deepEqual(violationsWith(scoring(legal)), []);
  assert.deepEqual(violationsWith(scoring(legal, "final-border-workshop")), ["finalTile"]);
  assert.deepEqual(violationsWith(scoring(legal.replace("guild-medicine", "innovation-law"))), [
    "order",
  ]);
  assert.deepEqual(
    violationsWith(
      scoring(legal.replace("spade-engineering guild-medicine", "guild-medicine spade-engineering"))
    ),
    ["order"]
  );
  assert.deepEqual(violationsWith({ map: ["map-1-3"], palace: ["palace-17", "palace-17"] }), [
    "counts",
    "repeats",
    "map",
    "palace17",
  ]);
});

test("Law and Banking alone have no legal order, and that is known before drawing", () => {
  const only = scoringTiles.filter((id) => /law|banking/.test(id));
  assert.deepEqual(problemsOf(game, 3, { only }), [
    { kind: "noLegalDeal", type: "roundScoring", rule: "scoringOrder" },
  ]);
});

test("every pool of six scoring tiles and one final tile is legal on every seed, or refused on every seed", () => {
  const pools = range(0, 4095)
    .map((mask) => scoringTiles.filter((_, bit) => mask & (1 << bit)))
    .filter((pool) => pool.length === 6);
  let refused = 0;
  for (const pool of pools) {
    for (const final of ["final-workshop", "final-guild", "final-school"]) {
      const settings = settingsOf(game, 2, { only: [...pool, final] });
      const outcomes = range(1, 4).map((seed) => drawSetup(game, settings, seed));
      if (outcomes.every(({ ok }) => !ok)) refused++;
      else
        assert.deepEqual(
          outcomes.flatMap(({ setup }) => innovationViolations(setup)),
          []
        );
    }
  }
  // Only the 6 pools made of two whole disciplines are impossible.
  assert.equal(refused, 6 * 3);
});
