import assert from "node:assert/strict";
import { describe, test } from "node:test";
import * as fc from "fast-check";
import {
  checkRedraw,
  drawSetup,
  encodeShare,
  excludableComponents,
  handsOf,
  MAX_EDITS,
  MAX_TOKEN_LENGTH,
  layOutResult,
  openShare,
  redraw,
  resetRotations,
  rotateSector,
} from "..";
import { assertEven } from "./support/evenness";
import {
  anySettings,
  draws,
  gameOf,
  games,
  holds,
  idsIn,
  idsOf,
  range,
  seeds,
  settingsOf,
} from "./support/games";
import * as madeUp from "./support/madeUpGame";
import { assertSound } from "./support/soundness";

/** What may change along with a key. */
const FOLLOWERS = { templeSide: ["island"], faction: ["homeBase"], turnOrder: ["resource"] };

function targetsOf(setup) {
  return [
    { key: "sectors" },
    { key: "turnOrder" },
    ...setup.seats.map(({ seat }) => ({ key: "seats", seat })),
    ...handsOf(setup).flatMap(({ key, seat, componentIds }) => [
      { key },
      { key, seat },
      { key, seat, index: componentIds.length - 1 },
    ]),
  ];
}

function redrawn(game, setup, target, alsoExcluded?) {
  const outcome = redraw(game, setup, target, alsoExcluded);
  assert.deepEqual(outcome.problems, undefined);
  return outcome.setup;
}

function assertOnlyTargetChanged(game, before, after, { key, seat, index }) {
  const isTargeted = (hand) =>
    (key === "seats" ? hand.seat : hand.key === key) && (seat === undefined || hand.seat === seat);
  const follows = (hand) => FOLLOWERS[key]?.includes(hand.key) && (seat ?? hand.seat) === hand.seat;
  const untouched = (setup) => handsOf(setup).filter((hand) => !isTargeted(hand) && !follows(hand));
  assert.deepEqual(untouched(after), untouched(before));
  assert.deepEqual(after.settings, before.settings);
  assert.notDeepEqual({ ...after, edits: [] }, { ...before, edits: [] });
  if (key !== "turnOrder" && game.id !== "scythe")
    assert.deepEqual(after.turnOrder, before.turnOrder);
  if (key !== "sectors") assert.deepEqual(after.mapLayout, before.mapLayout);
  if (index === undefined) return;

  const [was, is] = [before, after].map((setup) => handsOf(setup).find(isTargeted).componentIds);
  const staying = key === "capitalCity" ? [] : was.toSpliced(index, 1);
  assert.deepEqual(
    staying.filter((id) => !is.includes(id)),
    []
  );
}

for (const game of games) {
  describe(game.title, () => {
    const edits = fc.array(fc.nat(), {
      minLength: 1,
      maxLength: 8,
    });

    test("runs of redraws change only their targets, stay legal, and survive a link", async () => {
      await holds(120, anySettings(game), seeds, edits, (settings, seed, run) => {
        let { setup } = drawSetup(game, settings, seed);
        if (!setup) return;
        for (const pick of run) {
          const targets = targetsOf(setup);
          const target = targets[pick % targets.length];
          const before = rotateSector(setup, pick % 7);
          const outcome = redraw(game, before, target);
          // Only a target of several places may turn out to have no other arrangement.
          const expected = checkRedraw(game, before, target);
          if (expected || target.index !== undefined)
            assert.deepEqual(outcome.problems?.[0], expected);
          if (!outcome.ok) {
            assert.match(outcome.problems[0].kind, /^(noOther(Left|Fits)|notRandom|badTarget)$/);
            continue;
          }
          setup = outcome.setup;
          assertOnlyTargetChanged(game, before, setup, target);
          assertSound(game, settings, resetRotations(setup));
        }
        assert.deepEqual(openShare(encodeShare(setup), games), { ok: true, setup });
      });
    });

    test("a link is under 200 characters after ten redraws, and within its limit at the cap", () => {
      const count = Math.max(2, game.minPlayers);
      let [setup] = draws(1, game, count);
      const everything = idsOf(excludableComponents(game, settingsOf(game, count)));
      for (let pick = 0; setup.edits.length < MAX_EDITS && pick < 5000; pick++) {
        const targets = targetsOf(setup).filter(({ index }) => index !== undefined);
        setup = redraw(game, setup, targets[pick % targets.length]).setup ?? setup;
        const link = `https://board-game-setup-randomizer.example.org/s/${encodeShare(setup)}`;
        if (setup.edits.length === 10) assert.ok(link.length < 200, link);
      }
      assert.ok(encodeShare(setup).length + everything.join("_y").length < MAX_TOKEN_LENGTH);
      assert.equal(setup.edits.length, MAX_EDITS);
      assert.deepEqual(redraw(game, setup, { key: "seats" }).problems, [
        { kind: "tooManyEdits", max: 100 },
      ]);
    });

    test("each piece that fits is as likely a replacement", () => {
      const [setup] = draws(1, game, Math.min(game.minPlayers + 1, game.maxPlayers));
      for (const { key, seat, type, componentIds } of handsOf(setup).filter(
        (hand) => (hand.seat ?? 1) === 1
      )) {
        const outcomes = range(1, 300).map((seed) =>
          redraw(game, { ...setup, seed }, { key, seat, index: 0 })
        );
        if (!outcomes[0].ok) continue;
        const arrivals = outcomes.map((outcome) =>
          idsIn(outcome.setup, key).find((id) => !idsIn(setup).includes(id))
        );
        const fits = ({ id }) => {
          const swapped = JSON.parse(
            JSON.stringify(setup).replaceAll(`"${componentIds[0]}"`, `"${id}"`)
          );
          try {
            return !assertSound(game, setup.settings, swapped);
          } catch {
            return false;
          }
        };
        // The checkers cannot judge a swap that moves other things, or that only advice forbids.
        if (
          /capitalCity|^board|roundScoring|homeBase|island/.test(key) ||
          (seat && /scythe|gaia/.test(game.id))
        )
          continue;
        const spare = excludableComponents(game, setup.settings).filter(
          (piece) => piece.type === type && !idsIn(setup).includes(piece.id)
        );
        assertEven(arrivals, idsOf(spare.filter(fits)), key);
      }
    });
  });
}

const [gaia, unmatched, arnak, scythe, spiritIsland] =
  "gaia-project unmatched lost-ruins-of-arnak scythe spirit-island".split(" ").map(gameOf);

test("a Gaia seat gets each faction of a free board equally often, its own board's other side too", () => {
  const [setup] = draws(1, gaia, 4, { on: [] });
  const boardOf = (id) => gaia.components.find((piece) => piece.id === id).attrs.board;
  const [own, ...others] = idsIn(setup, "faction");
  const fitting = excludableComponents(gaia, setup.settings).filter(
    ({ id, type }) => type === "faction" && id !== own && !others.map(boardOf).includes(boardOf(id))
  );
  const arrivals = range(1, 700).map(
    (seed) => idsIn(redrawn(gaia, { ...setup, seed }, { key: "faction", seat: 1 }), "faction")[0]
  );
  assertEven(arrivals, idsOf(fitting));
});

test("a piece thrown back does not return while another fits", () => {
  let [setup] = draws(1, unmatched, 2, { on: ["cobble-and-fog", "robin-hood-vs-bigfoot"] });
  const fighters = range(1, 6).map(() => {
    const [fighter] = setup.seats[1].componentIds;
    setup = redrawn(unmatched, setup, { key: "fighter", seat: 2 });
    return fighter;
  });
  assert.equal(new Set(fighters.slice(0, 5)).size, 5);
  assert.notEqual(fighters[5], fighters[4]);
});

test("a section keeps as few of its pieces as it can, and is reshuffled if it needs them all", () => {
  for (const setup of draws(20, gaia, 4, { on: [] })) {
    const boosters = idsIn(redrawn(gaia, setup, { key: "roundBooster" }), "roundBooster");
    assert.equal(boosters.filter((id) => idsIn(setup).includes(id)).length, 4);
    assert.notDeepEqual(redrawn(gaia, setup, { key: "standardTech" }).sections, setup.sections);
  }
});

test("who starts changes to each other seat equally often, and resources follow", () => {
  const [setup] = draws(1, arnak, 4);
  const setups = range(1, 300).map((seed) =>
    redrawn(arnak, { ...setup, seed }, { key: "turnOrder" })
  );
  assertEven(
    setups.map(({ turnOrder }) => turnOrder[0]),
    setup.turnOrder.slice(1)
  );
  assert.ok(
    setups.every(
      ({ seats, turnOrder }) => seats[turnOrder[0] - 1].componentIds[0] === "resources-seat-1"
    )
  );
});

test("what a redraw also excludes goes wherever it is, and the link follows", () => {
  const tapestry = gameOf("tapestry");
  const [setup] = draws(1, tapestry, 2);
  const excluded = setup.seats.map(({ componentIds }) => componentIds[0]);
  const after = redrawn(tapestry, setup, { key: "capitalCity", seat: 1, index: 0 }, excluded);
  assert.deepEqual(after.seats[1].componentIds, setup.seats[1].componentIds.slice(1));
  assert.deepEqual(after.settings.excludedComponentIds, excluded.toSorted());
  assert.deepEqual(openShare(encodeShare(after), games), { ok: true, setup: after });
});

test("a section's redraw changes only what that section shows of a pile", () => {
  const [setup] = draws(1, gaia, 4);
  const changedBy = (sectionId) => {
    const { targets } = layOutResult(gaia, setup).sections.find(({ id }) => id === sectionId);
    const after = redrawn(
      gaia,
      setup,
      targets.find(({ key }) => key === "advancedTech")
    );
    assert.deepEqual(openShare(encodeShare(after), games), { ok: true, setup: after });
    return range(0, 6).filter(
      (at) => idsIn(after, "advancedTech")[at] !== idsIn(setup, "advancedTech")[at]
    );
  };
  assert.deepEqual([changedBy("advancedTech"), changedBy("finalScoring")], [range(0, 5), [6]]);
});

test("the preference for what was not thrown back before never makes a redraw fail", () => {
  const avoided = range(1, 16).map((n) => [`board-${n}`, `board-${n + 16}`]);
  const game = madeUp.gameOf({ board: 32 }, [{ type: "board", count: 3, avoided }]);
  for (const seed of range(1, 8)) {
    const { setup } = drawSetup(game, madeUp.settingsOf(4), seed);
    const last = range(1, 5).reduce((now) => redrawn(game, now, { key: "seats" }), setup);
    assert.ok(!avoided.some((pair) => pair.every((id) => idsIn(last).includes(id))));
  }
});

test("a redraw that cannot be made says why", () => {
  const kindOf = (game, count, target, change?) =>
    redraw(game, { ...draws(1, game, count)[0], ...change }, target).problems[0].kind;
  assert.equal(kindOf(arnak, 4, { key: "leaderChoice", seat: 1, index: 0 }), "noOtherLeft");
  assert.equal(kindOf(arnak, 4, { key: "resource", seat: 1 }), "notRandom");
  assert.equal(kindOf(scythe, 4, { key: "turnOrder" }), "notRandom");
  assert.equal(kindOf(arnak, 4, { key: "templeSide" }, { dataVersion: 1 }), "otherData");
  for (const target of [
    { key: "nope" },
    { key: "sectors" },
    { key: "leaderChoice", seat: 5 },
    { key: "templeSide", index: 1 },
  ]) {
    assert.equal(kindOf(arnak, 4, target), "badTarget");
  }
  const [setup] = draws(1, spiritIsland, 4);
  const seat = setup.seats.find(({ componentIds }) => componentIds.includes("board-a")).seat;
  assert.deepEqual(redraw(spiritIsland, setup, { key: "board", seat }).problems, [
    { kind: "noOtherFits", type: "board" },
  ]);
  assert.ok(
    !idsIn(redrawn(spiritIsland, setup, { key: "board", seat }, ["board-a"])).includes("board-a")
  );
});
