import assert from "node:assert/strict";
import { test } from "node:test";
import { drawSetup, layOutResult } from "../../..";
import {
  draw,
  draws,
  gameOf,
  idsIn,
  idsOf,
  notesOf,
  problemsOf,
  range,
  settingsOf,
} from "../../../__tests__/support/games";
import { innovationViolations } from "./checker";

const game = gameOf("age-of-innovation");
const scoringTiles = idsOf(game.components.filter(({ type }) => type === "roundScoring"));

for (const count of range(1, 5)) {
  test(`3,000 seeds are legal for ${count}`, () => {
    const settings = settingsOf(game, count);
    for (const seed of range(1, 3000))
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

test("the standard setup is legal, and shown as seven sets and three open bonuses", () => {
  for (const count of range(2, 5)) {
    const options = { procedure: "standard", mapSide: "small" };
    for (const setup of draws(100, game, count, { options })) {
      assert.deepEqual(innovationViolations(setup), []);
      assert.equal(idsIn(setup, "map")[0], count <= 3 ? "map-1-3" : "map-3-5");
      const [{ sets }, open] = layOutResult(game, setup).leading[0].blocks;
      assert.deepEqual(
        sets.map((set) => set.map(({ component }) => component.type).join()),
        Array(7).fill("terrain,faction,roundBonus")
      );
      assert.equal(open.components.length, 3);
    }
  }
});

test("the two-player dummy's levels come from rounds 1-5", () => {
  const [setup] = draws(1, game, 2);
  setup.sections.find(({ key }) => key === "roundScoring").componentIds =
    "school-banking workshop-banking city-engineering innovation-law science-medicine guild-law"
      .split(" ")
      .map((tile) => `scoring-${tile}`);
  assert.match(notesOf(game, setup), /Banking 6, Law 4, Engineering 6 and Medicine 5/);
});

test("the draft goes clockwise from the first seat, and bonuses back from the last", () => {
  for (const setup of draws(8, game, 4)) {
    const [first, , , last] = setup.turnOrder;
    assert.match(notesOf(game, setup), new RegExp(`each clockwise from seat ${first}`));
    assert.match(notesOf(game, setup), new RegExp(`counter-clockwise from seat ${last}`));
  }
});

test("round tiles say that they pay for what is taken in that round", () => {
  const names = game.components
    .filter(({ type }) => type === "roundScoring")
    .map(({ name }) => name);
  assert.deepEqual(
    names.filter((name) => /per (city|innovation|spade) \//.test(name)),
    []
  );
});
