import assert from "node:assert/strict";
import { describe, test } from "node:test";
import * as fc from "fast-check";
import {
  adapt,
  canExclude,
  changesBetween,
  checkSettings,
  choosableIds,
  choose,
  conflictOf,
  drawSetup,
  encodeShare,
  handsOf,
  openShare,
  redraw,
  resetRotations,
  rotateSector,
  settingsInEffect,
} from "..";
import {
  anySettings,
  draw,
  draws,
  gameOf,
  games,
  holds,
  idsIn,
  idsOf,
  seeds,
  settingsOf,
} from "./support/games";
import { assertSound } from "./support/soundness";

const ADDRESS = "https://board-game-setup-randomizer.example.org/s/";

function frozen(value) {
  if (typeof value === "object" && value) Object.values(Object.freeze(value)).forEach(frozen);
  return value;
}

const placesOf = (setup) =>
  handsOf(setup).flatMap(({ key, seat, componentIds }) =>
    componentIds.map((id, index) => ({ target: { key, seat, index }, id }))
  );

function edited({ problems, setup }) {
  assert.deepEqual(problems, undefined);
  return setup;
}

const excluding = ({ settings }, id) => ({
  ...settings,
  excludedComponentIds: [...settings.excludedComponentIds, id],
});

/** Each gives the edited setup, or nothing where the engine has said that it cannot be made. */
const EDITS = {
  redraw: (game, setup, { target }) => redraw(game, setup, target).setup,
  redrawExcluding: (game, setup, { target, id }) => redraw(game, setup, target, [id]).setup,
  exclude: (game, setup, { id }) =>
    canExclude(game, setup, id) ? edited(adapt(game, setup, excluding(setup, id))) : undefined,
  choose(game, setup, { target }, pick) {
    const ids = choosableIds(game, setup, target);
    if (ids.length === 0) return undefined;
    const id = ids[pick % ids.length];
    const after = edited(choose(game, setup, target, id));
    const hand = handsOf(after).find(({ key, seat }) => key === target.key && seat === target.seat);
    assert.ok(hand.componentIds.includes(id));
    assert.notDeepEqual(changesBetween(game, setup, after), []);
    return after;
  },
  start(game, setup, _, pick) {
    const seats = choosableIds(game, setup, { key: "turnOrder" });
    if (seats.length === 0) return undefined;
    const after = edited(choose(game, setup, { key: "turnOrder" }, seats[pick % seats.length]));
    assert.equal(String(after.turnOrder[0]), seats[pick % seats.length]);
    return after;
  },
  adapt(game, setup, _, __, settings) {
    const { setup: after, problems = [] } = adapt(game, setup, settings);
    assert.deepEqual(problems, checkSettings(game, settings));
    if (!after) return undefined;
    assert.deepEqual(after.settings, settingsInEffect(game, settings));
    assert.equal(conflictOf(game, after, settings), undefined);
    assert.equal(
      Boolean(conflictOf(game, setup, settings)),
      changesBetween(game, setup, after).length > 0
    );
    return after;
  },
};

for (const game of games) {
  describe(game.title, () => {
    const settings = fc
      .tuple(anySettings(game), fc.subarray(idsOf(game.components)), fc.boolean())
      .map(([given, played, hasMarks]) =>
        hasMarks ? { ...given, playedComponentIds: played } : given
      );
    const runs = fc.array(
      fc.record({
        kind: fc.constantFrom("adapt", ...Object.keys(EDITS)),
        pick: fc.nat(),
        next: settings,
      }),
      { minLength: 2, maxLength: 8 }
    );

    test("any run of edits stays legal, changes no argument, and is given exactly by its link", async () => {
      await holds(100, settings, seeds, runs, (first, seed, run) => {
        let { setup } = drawSetup(game, first, seed);
        if (!setup) return;
        for (const { kind, pick, next } of run) {
          setup = frozen(rotateSector(setup, pick % 7));
          const places = placesOf(setup);
          setup =
            EDITS[kind](game, setup, places[pick % places.length], pick >> 8, frozen(next)) ??
            setup;
          assertSound(game, setup.settings, resetRotations(setup));
        }
        assert.deepEqual(openShare(encodeShare(setup), games), { ok: true, setup });
      });
    });

    test("a link is under 300 characters after ten edits of any kind", () => {
      for (const kind of [...Object.keys(EDITS), "mixed"]) {
        let setup = rotateSector(draw(game, settingsOf(game, 2), 2 ** 32 - 1), 0);
        for (let pick = 1; setup.edits.length < 10 && pick < 60; pick++) {
          const on = idsOf(game.expansions).filter((_, index) => (index + pick) % 3 > 0);
          const places = placesOf(setup);
          const edit = EDITS[kind] ?? Object.values(EDITS)[pick % 6];
          const next = settingsOf(game, 2 + (pick % 2), { on });
          setup = edit(game, setup, places[(7 * pick) % places.length], pick, next) ?? setup;
        }
        assert.ok((ADDRESS + encodeShare(setup)).length < 300, `${kind}: ${encodeShare(setup)}`);
      }
    });

    test("a new player leaves every other seat's picks as they were", () => {
      for (const setup of draws(30, game, 2)) {
        const after = edited(adapt(game, setup, settingsOf(game, 3)));
        const picks = ({ seats }) =>
          seats.slice(0, 2).map(({ hands }) => hands.filter(({ key }) => key !== "resource"));
        assert.deepEqual(picks(after), picks(setup));
      }
    });
  });
}

const [gaia, innovation, scythe] = ["gaia-project", "age-of-innovation", "scythe"].map(gameOf);
const factionsOf = (setup) => idsIn(setup, "faction");
const seatOne = { key: "faction", seat: 1, index: 0 };

test("a fourth player joins base Gaia with the map, its hand turns and the tiles intact", () => {
  const setup = rotateSector(draws(1, gaia, 3, { on: [] })[0], 4);
  const after = edited(adapt(gaia, setup, settingsOf(gaia, 4, { on: [] })));
  assert.deepEqual(
    [after.mapLayout, after.drawnRotations],
    [setup.mapLayout, setup.drawnRotations]
  );
  const keys = changesBetween(gaia, setup, after).map(({ key }) => key);
  assert.deepEqual(keys, ["seats", "roundBooster", "faction", "turnOrder"]);
});

test("the map is drawn again only where the new settings do not allow it", () => {
  const staysUnder = (count, more) =>
    draws(60, gaia, 4, { on: [] }).filter((setup) => {
      const after = edited(adapt(gaia, setup, settingsOf(gaia, count, { on: [], ...more })));
      return !changesBetween(gaia, setup, after).some(({ key }) => key === "sectors");
    }).length;
  const underAllApart = staysUnder(4, { options: { apart: "all" } });
  assert.ok(underAllApart > 10 && underAllApart < 50);
  assert.deepEqual(
    [staysUnder(3), staysUnder(2), staysUnder(4, { on: ["lost-fleet"] })],
    [60, 0, 0]
  );
});

test("tokens stay on their ships, and innovations in their columns, when a player joins", () => {
  const [two] = draws(1, gaia, 2);
  const tokens = idsIn(edited(adapt(gaia, two, settingsOf(gaia, 3))), "shipFederation");
  assert.deepEqual(tokens.toSpliced(1, 1), idsIn(two, "shipFederation"));

  const [three] = draws(1, innovation, 3);
  const grown = edited(adapt(innovation, three, settingsOf(innovation, 4)));
  assert.deepEqual(idsIn(grown, "innovation").slice(2), idsIn(three, "innovation"));
  const marked = changesBetween(innovation, three, grown).filter(({ key }) => key === "innovation");
  assert.deepEqual(
    marked.map(({ index }) => index),
    [0, 1]
  );
});

test("a chosen faction swaps with its holder, and one on the same board is redrawn", () => {
  const setup = draws(50, gaia, 4, { on: [] }).find((one) => factionsOf(one)[2] === "nevlas");
  const [first, second, , fourth] = factionsOf(setup);
  const chosen = (id) => factionsOf(edited(choose(gaia, setup, seatOne, id)));
  assert.deepEqual(chosen("nevlas"), ["nevlas", second, first, fourth]);
  assert.deepEqual(chosen("itars").toSpliced(2, 1), ["itars", second, fourth]);
  assert.notEqual(chosen("itars")[2], "nevlas");
});

test("choose lists and takes only what the settings and the rules allow there", () => {
  const [setup] = draws(1, gaia, 4, { on: [], excluded: ["gleens"] });
  assert.equal(choosableIds(gaia, setup, seatOne).length, 12);
  for (const id of ["gleens", "moweyds", "round-mine", "nope"]) {
    assert.deepEqual(choose(gaia, setup, seatOne, id).problems, [{ kind: "notAllowed" }]);
  }
  const [rounds] = draws(1, innovation, 4);
  assert.ok(
    !choosableIds(innovation, rounds, { key: "roundScoring", index: 4 }).includes(
      "scoring-spade-engineering"
    )
  );
  assert.deepEqual(choosableIds(scythe, draws(1, scythe, 4)[0], { key: "turnOrder" }), []);
});

test("excluding a tile that was drawn twice takes both copies, and a stale link keeps the exclusion", () => {
  const id = "round-big-building";
  const setup = draws(50, gaia, 4).find(
    (one) => idsIn(one).filter((other) => other === id).length === 2
  );
  const after = edited(adapt(gaia, setup, excluding(setup, id)));
  assert.ok(!idsIn(after).includes(id));
  const { reason, settings } = openShare(encodeShare(after), [{ ...gaia, dataVersion: 9 }]);
  assert.deepEqual([reason, settings.excludedComponentIds], ["olderData", [id]]);
});

test("what an edit moves besides its target is a change too", () => {
  const setup = draw(gaia, settingsOf(gaia, 2), 3);
  const after = edited(redraw(gaia, setup, { key: "finalScoring", index: 0 }));
  assert.deepEqual(changesBetween(gaia, setup, after).at(-1), {
    key: "sectors",
    id: "deep-space-16",
  });

  const [colored] = draws(1, gaia, 2, { only: ["tinkeroids", "terrans", "lantids"] });
  const options = settingsOf(gaia, 2, { only: ["tinkeroids", "itars"] });
  const keys = changesBetween(gaia, colored, edited(adapt(gaia, colored, options))).map(
    ({ key }) => key
  );
  assert.deepEqual([...new Set(keys)], ["faction", "threeSteps"]);
});

test("settings that change nothing are no conflict, and an excluded faction is one until it has gone", () => {
  const setup = draw(gaia, settingsOf(gaia, 4), 3416266455);
  const absent = idsOf(gaia.components).find((id) => !idsIn(setup).includes(id));
  assert.equal(conflictOf(gaia, setup, excluding(setup, absent)), undefined);
  const without = excluding(setup, "gleens");
  assert.deepEqual(conflictOf(gaia, setup, without).excludedIds, ["gleens"]);
  assert.deepEqual(conflictOf(gaia, { ...setup, settings: without }, without).excludedIds, [
    "gleens",
  ]);
});
