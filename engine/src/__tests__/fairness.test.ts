import assert from "node:assert/strict";
import { test } from "node:test";
import { planTasks } from "../draw/prepare";
import { isLegalOrder } from "../rulesets/age-of-innovation/__tests__/checker";
import { assertEven, assertFits } from "./support/evenness";
import { draws, gameOf, games, idsIn, idsOf, range, settingsOf } from "./support/games";

const SEEDS = 3000;

test("the chi-square test fails when seat 1 always starts, or a seat never does", () => {
  assert.throws(() => assertEven(Array(400).fill(1), range(1, 4)), /chi-square/);
  assert.throws(
    () =>
      assertEven(
        range(1, 300).map((n) => 1 + (n % 3)),
        range(1, 4)
      ),
    /chi-square/
  );
  assertEven(
    range(1, 400).map((n) => 1 + (n % 4)),
    range(1, 4)
  );
});

/** Rules rightly make some pieces rarer than others. The dealer's own tests cover those. */
function freeSteps({ steps, limits = [] }) {
  return steps.filter(
    (step) =>
      step.method !== "place" &&
      !step.follows &&
      !limits.some(({ keys }) => keys.includes(step.key)) &&
      !steps.some((other) => other !== step && other.type === step.type && other.method !== "place")
  );
}

for (const game of games) {
  test(`${game.title} favours no piece and no seat`, () => {
    const middle = Math.min(game.minPlayers + 2, game.maxPlayers);
    for (const count of new Set([game.minPlayers, middle, game.maxPlayers])) {
      const setups = draws(SEEDS, game, count);
      const { plan } = planTasks(game, settingsOf(game, count));
      for (const { key, pool } of freeSteps(plan)) {
        assertEven(
          setups.flatMap((setup) => idsIn(setup, key)),
          idsOf(pool),
          key
        );
      }

      for (const { key } of plan.steps.filter(({ toSeats, follows }) => toSeats && !follows)) {
        const firstOf = (seat) => seat.hands.find((hand) => hand.key === key)?.componentIds[0];
        const totals = Map.groupBy(
          setups.flatMap(({ seats }) => seats),
          firstOf
        );
        const cells = [...totals.values()].flatMap((holders) =>
          range(1, count).map((seat) => [
            holders.filter((one) => one.seat === seat).length,
            holders.length / count,
          ])
        );
        assertFits(cells, (totals.size - 1) * (count - 1), `${key} by seat`);
      }
      if (setups[0].turnOrder) {
        assertEven(
          setups.map(({ turnOrder }) => turnOrder[0]),
          range(1, count),
          "who starts"
        );
      }
    }
  });
}

test("every legal order of a tight Age of Innovation pool is equally likely", () => {
  const tiles =
    "innovation-law guild-law workshop-law school-banking workshop-banking spade-engineering"
      .split(" ")
      .map((tile) => `scoring-${tile}`);
  const orders = (left) =>
    left.length
      ? left.flatMap((tile) =>
          orders(left.filter((other) => other !== tile)).map((rest) => [tile, ...rest])
        )
      : [[]];
  const drawn = draws(10_000, gameOf("age-of-innovation"), 2, { only: tiles });
  assertEven(
    drawn.map((setup) => idsIn(setup, "roundScoring")),
    orders(tiles).filter(isLegalOrder)
  );
});

test("Gaia Project favours no place for a tech, ship or deep space tile", () => {
  const setups = draws(6000, gameOf("gaia-project"), 4);
  const product = (...lists) =>
    lists.reduce((all, list) => all.flatMap((one) => list.map((item) => [...one, item])), [[]]);
  const shipHoles = setups.map(({ lostFleet }) =>
    String(lostFleet.interspaces.map((tile) => /asteroid|protoplanet|empty/.test(tile)))
  );
  assert.equal(new Set(shipHoles).size, 21);
  assertEven(shipHoles, [...new Set(shipHoles)], "ship holes");
  assertEven(
    setups.flatMap((setup) => idsIn(setup, "standardTech").map((id, place) => [id, place])),
    product(idsIn(setups[0], "standardTech"), range(0, 8)),
    "techs"
  );
  assertEven(
    setups.flatMap(({ lostFleet }) =>
      lostFleet.deepSpace.map((tile, slot) => [...Object.values(tile), slot])
    ),
    product(
      range(11, 18).map((tile) => `deep-space-${tile}`),
      ["solid", "outlined"],
      range(0, 2),
      range(0, 7)
    ),
    "deep space"
  );
});
