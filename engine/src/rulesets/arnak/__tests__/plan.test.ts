import assert from "node:assert/strict";
import { test } from "node:test";
import { encodeShare, explainShortages } from "../../..";
import {
  draws,
  gameOf,
  idsIn,
  notesOf,
  problemsOf,
  range,
  settingsOf,
} from "../../../__tests__/support/games";

const arnak = gameOf("lost-ruins-of-arnak");
const [LEADERS, MISSING] = ["expedition-leaders", "the-missing-expedition"];
const leadersOf = ({ seats }) =>
  seats.map(({ componentIds }) => componentIds.filter((id) => id.includes("leader")));

test("resources follow the order of play, and the solo player takes the second's", () => {
  for (const { seats, turnOrder } of draws(12, arnak, 4)) {
    assert.deepEqual(
      turnOrder.map((seat) => seats[seat - 1].componentIds[0]),
      range(1, 4).map((turn) => `resources-seat-${turn}`)
    );
  }
  assert.deepEqual(idsIn(draws(1, arnak, 1)[0], "resource"), ["resources-seat-2"]);
});

test("sites are drawn only for three, and a note blocks all five for fewer", () => {
  const setups = range(1, 4).map((count) => draws(1, arnak, count)[0]);
  assert.deepEqual(
    setups.map((setup) => idsIn(setup, "campSite").length),
    [0, 0, 3, 0]
  );
  assert.deepEqual(
    setups.map((setup) => notesOf(arnak, setup).includes("all five")),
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
      assert.equal(notesOf(arnak, setup).includes("each seat gets one"), perSeat[count - 1] === 1);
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

test("a side of the board can be excluded, and with both gone so are the overlays", () => {
  const islands = (excluded) =>
    new Set(draws(60, arnak, 4, { excluded }).flatMap((setup) => idsIn(setup, "island")));
  assert.deepEqual(islands(["island-snake"]), new Set(["island-bird"]));
  assert.deepEqual(islands(["island-snake", "island-bird"]), new Set());
  assert.deepEqual(
    problemsOf(arnak, 4, { only: ["temple-tree"], excluded: ["island-snake", "island-bird"] }),
    [{ kind: "noLegalDeal", type: "templeSide", rule: "island" }]
  );
});

test("a shortage of leaders says that each seat is offered two", () => {
  const [{ perSeat, cause }] = explainShortages(
    arnak,
    settingsOf(arnak, 4, { excluded: ["leader-captain"] })
  );
  assert.deepEqual([perSeat, cause], [2, "exclusions"]);
});

test("solo orders the rival's five pairs, and says that it starts", () => {
  const [setup] = draws(1, arnak, 1);
  assert.equal(idsIn(setup, "rivalTile").length, 5);
  assert.match(notesOf(arnak, setup), /The rival starts every round/);
});

test("the Snake Temple says how the supply of assistants is stacked", () => {
  const notesWith = (on) => notesOf(arnak, draws(1, arnak, 2, { on, only: ["temple-snake"] })[0]);
  assert.match(notesWith([]), /two stacks of 3/);
  assert.match(notesWith([LEADERS]), /two stacks of 4/);
});
