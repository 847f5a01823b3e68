import assert from "node:assert/strict";
import { test } from "node:test";
import { encodeShare, notesFor } from "@randomizer/engine";
import { draws, gameOf, idsIn, problemsOf, range } from "./support/games";

const arnak = gameOf("lost-ruins-of-arnak");
const [LEADERS, MISSING] = ["expedition-leaders", "the-missing-expedition"];
const leadersOf = ({ seats }) =>
  seats.map(({ componentIds }) => componentIds.filter((id) => id.includes("leader")));
const notesOf = (setup) =>
  notesFor(arnak, setup)
    .map(({ text }) => text)
    .join("\n");

test("resources follow the seats, and the solo player takes the second seat's", () => {
  assert.deepEqual(
    idsIn(draws(1, arnak, 4)[0], "resource"),
    range(1, 4).map((seat) => `resources-seat-${seat}`)
  );
  assert.deepEqual(idsIn(draws(1, arnak, 1)[0], "resource"), ["resources-seat-2"]);
});

test("sites are drawn only for three, and a note blocks all five for fewer", () => {
  const setups = range(1, 4).map((count) => draws(1, arnak, count)[0]);
  assert.deepEqual(
    setups.map((setup) => idsIn(setup, "campSite").length),
    [0, 0, 3, 0]
  );
  assert.deepEqual(
    setups.map((setup) => notesOf(setup).includes("all five")),
    [true, true, false, false]
  );
  assert.equal(
    new Set(draws(200, arnak, 3).map((setup) => String(idsIn(setup, "campSite")))).size,
    10
  );
});

test("an overlay, and only an overlay, gets an island, even with Bird and Snake excluded", () => {
  for (const setup of draws(100, arnak, 2, { excluded: ["temple-bird", "temple-snake"] })) {
    const isOverlay = /monkey|lizard|waterfall|tree/.test(idsIn(setup, "templeSide")[0]);
    assert.equal(idsIn(setup, "island").length, isOverlay ? 1 : 0);
  }
});

test("seats get two leaders where the boxes allow, and else one with a note", () => {
  for (const [on, perSeat] of [
    [
      [LEADERS, MISSING],
      [2, 2, 2, 2],
    ],
    [[LEADERS], [2, 2, 2, 1]],
    [[MISSING], [2, 1, 1, 1]],
    [["twisted-paths"], [0, 0, 0, 0]],
  ]) {
    for (const count of range(1, 4)) {
      const [setup] = draws(1, arnak, count, { on });
      assert.deepEqual(
        leadersOf(setup).map(({ length }) => length),
        Array(count).fill(perSeat[count - 1])
      );
      assert.equal(notesOf(setup).includes("each seat gets one"), perSeat[count - 1] === 1);
    }
  }
});

test("simple leaders only fill the seats that are left", () => {
  for (const count of range(2, 4)) {
    for (const setup of draws(30, arnak, count, { on: [MISSING] })) {
      assert.equal(
        leadersOf(setup)
          .flat()
          .filter((id) => id.startsWith("simple")).length,
        count - 2
      );
    }
  }
});

test("a shortage caused by exclusions blocks", () => {
  assert.deepEqual(problemsOf(arnak, 4, { excluded: ["leader-captain"] }), [
    { kind: "notEnough", type: "leader", need: 8, have: 7 },
  ]);
});

test("an exclusion from a box that is off is in neither the result nor its link", () => {
  const [setup] = draws(1, arnak, 4, { on: [], excluded: ["leader-captain"] });
  assert.doesNotMatch(JSON.stringify(setup) + encodeShare(setup), /leader-|camp/);
});
