import assert from "node:assert/strict";
import { test } from "node:test";
import countBy from "lodash/countBy.js";
import { dealtOf, draws, gameOf, games, idsIn } from "./support/games";
import { isLegalOrder } from "./support/innovationChecker";

const SEEDS = 3000;

/** Fails past 4.5 standard deviations, by the Wilson-Hilferty approximation of chi-square. */
function assertFits(cells, freedom, what) {
  if (freedom === 0) return;
  const chiSquare = cells.reduce(
    (sum, [seen, expected]) => sum + (seen - expected) ** 2 / expected,
    0
  );
  const variance = 2 / (9 * freedom);
  const deviations = (Math.cbrt(chiSquare / freedom) - 1 + variance) / Math.sqrt(variance);
  assert.ok(deviations < 4.5, `${what}: chi-square ${chiSquare} on ${freedom} degrees of freedom`);
}

function assertEven(values, what, weightOf = () => 1) {
  const counts = Object.entries(countBy(values));
  const totalWeight = counts.reduce((sum, [value]) => sum + weightOf(value), 0);
  assertFits(
    counts.map(([value, seen]) => [seen, (values.length * weightOf(value)) / totalWeight]),
    counts.length - 1,
    what
  );
}

/** Steps whose rules rightly make some pieces rarer than others. */
function isConstrained(game, key) {
  if (game.ruleset === "age-of-innovation") return key === "roundScoring" || key === "finalScoring";
  const steps = game.recipe?.steps ?? [];
  return steps.some(
    (step) =>
      step.key === key &&
      (step.banned ||
        step.avoided ||
        steps.some((other) => other.where && other.type === step.type))
  );
}

for (const game of games) {
  test(`${game.title} favours no piece and no seat`, () => {
    const copies = Object.fromEntries(
      game.components.map(({ id, attrs }) => [id, attrs.copies ?? 1])
    );
    for (const count of [game.minPlayers, 3, game.maxPlayers].filter(
      (players) => players <= game.maxPlayers && players >= game.minPlayers
    )) {
      const setups = draws(SEEDS, game, count);
      for (const key of new Set(dealtOf(setups[0]).map((dealt) => dealt.key))) {
        if (!isConstrained(game, key))
          assertEven(
            setups.flatMap((setup) => idsIn(setup, key)),
            key,
            (id) => copies[id]
          );
      }

      // Arnak's resources go by seat on purpose.
      for (const { key } of setups[0].seats[0].hands.filter(({ type }) => type !== "resource")) {
        const handOf = (seat) => seat.hands.find((hand) => hand.key === key).componentIds;
        const bySeat = setups[0].seats.map((_, index) =>
          countBy(setups.map(({ seats }) => handOf(seats[index])[0]))
        );
        const totals = Object.entries(
          countBy(setups.flatMap(({ seats }) => seats.map((seat) => handOf(seat)[0])))
        );
        const cells = totals.flatMap(([id, total]) =>
          bySeat.map((seen) => [seen[id] ?? 0, total / count])
        );
        assertFits(cells, (totals.length - 1) * (count - 1), `${key} by seat`);
      }
      assertEven(
        setups.map(({ startingSeat }) => startingSeat),
        "starting seat"
      );
    }
  });
}

test("every legal order of a tight Age of Innovation pool is equally likely", () => {
  const tiles = [
    "innovation-law",
    "guild-law",
    "workshop-law",
    "school-banking",
    "workshop-banking",
    "spade-engineering",
  ].map((tile) => `scoring-${tile}`);
  const orders = (left) =>
    left.length
      ? left.flatMap((tile) =>
          orders(left.filter((other) => other !== tile)).map((rest) => [tile, ...rest])
        )
      : [[]];
  const drawn = draws(15_000, gameOf("age-of-innovation"), 2, { only: tiles }).map((setup) =>
    String(idsIn(setup, "roundScoring"))
  );
  assert.deepEqual(new Set(drawn), new Set(orders(tiles).filter(isLegalOrder).map(String)));
  assertEven(drawn, "orders");
});

test("Gaia Project favours no place for a tech, ship or deep space tile", () => {
  const setups = draws(6000, gameOf("gaia-project"), 4);
  const shipHoles = setups.map(({ lostFleet }) =>
    String(lostFleet.interspaces.map((tile) => /asteroid|protoplanet|empty/.test(tile)))
  );
  assert.equal(new Set(shipHoles).size, 21);
  assertEven(shipHoles, "ship holes");
  assertEven(
    setups.flatMap((setup) => idsIn(setup, "standardTech").map((id, place) => `${id} ${place}`)),
    "techs"
  );
  assertEven(
    setups.flatMap(({ lostFleet }) =>
      lostFleet.deepSpace.map((tile, slot) => `${Object.values(tile)} ${slot}`)
    ),
    "deep space"
  );
});
