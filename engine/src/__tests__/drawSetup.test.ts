import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { canDraw, checkSettings, drawSetup, layOutResult, readGame } from "..";
import { Random } from "../random";
import { entryOf, gameOf, settingsOf } from "./support/madeUpGame";

const range = (count) => Array.from({ length: count }, (_, index) => index + 1);
const heroesAndMats = (count, banned) =>
  gameOf({ hero: count, mat: count }, [{ type: "hero" }, { type: "mat", banned }]);

test("each of the 24 orders of four things is equally likely over neighbouring seeds", () => {
  const counts = new Map();
  for (let seed = 0; seed < 24_000; seed++) {
    const order = new Random(seed, "key").shuffled([..."abcd"]).join("");
    counts.set(order, (counts.get(order) ?? 0) + 1);
  }
  const chiSquare = [...counts.values()].reduce(
    (sum, count) => sum + (count - 1000) ** 2 / 1000,
    0
  );
  assert.equal(counts.size, 24);
  assert.ok(chiSquare < 49.7, `${chiSquare} is past the 0.1% point for 23 degrees of freedom`);
});

test("a bad count, seed, game or ruleset is a problem", () => {
  const game = gameOf({ hero: 12 }, [{ type: "hero" }]);
  for (const count of [0, -1, 13, 2.5, NaN, Infinity, "2", undefined]) {
    assert.deepEqual(drawSetup(game, settingsOf(count), 1).problems, [
      { kind: "playerCount", min: 1, max: 12 },
    ]);
  }
  for (const seed of [-1, 2 ** 32, 0.5, NaN, Infinity, "7", null]) {
    assert.deepEqual(drawSetup(game, settingsOf(2), seed).problems, [{ kind: "badSeed" }]);
  }
  assert.deepEqual(checkSettings(game, { ...settingsOf(2), gameId: "other" }), [
    { kind: "wrongGame" },
  ]);
  assert.deepEqual(checkSettings({ ...game, ruleset: "constructor" }, settingsOf(2)), [
    { kind: "unknownRuleset" },
  ]);
});

test("unknown and repeated ids are cleaned away", () => {
  const game = gameOf({ hero: 5 }, [{ type: "hero" }]);
  const untidy = {
    ...settingsOf(2, ["hero-2", "ghost", "hero-1", "hero-2"]),
    enabledExpansionIds: ["ghost", "ghost"],
  };
  assert.deepEqual(
    drawSetup(game, untidy, 9),
    drawSetup(game, settingsOf(2, ["hero-1", "hero-2"]), 9)
  );
});

test("every shortage is reported, with steps on one type counted together", () => {
  const game = gameOf({ hero: 3, mat: 2 }, [
    { type: "hero", key: "rival", to: "table" },
    { type: "hero" },
    { type: "mat" },
  ]);
  assert.deepEqual(checkSettings(game, settingsOf(3)), [
    { kind: "notEnough", type: "hero", need: 4, have: 3 },
    { kind: "notEnough", type: "mat", need: 3, have: 2 },
  ]);
});

test("with any bans, a draw succeeds exactly when some legal deal exists", async () => {
  const pairs = range(4).flatMap((hero) => range(4).map((mat) => [`hero-${hero}`, `mat-${mat}`]));
  await fc.assert(
    fc.property(
      fc.subarray(pairs),
      fc.integer({ min: 1, max: 4 }),
      fc.nat(),
      (banned, players, seed) => {
        const allowed = pairs.filter((pair) => !banned.includes(pair));
        const canSeat = (count, left) =>
          count === 0 ||
          left.some(([hero, mat]) =>
            canSeat(
              count - 1,
              left.filter((pair) => pair[0] !== hero && pair[1] !== mat)
            )
          );
        const draw = drawSetup(heroesAndMats(4, banned), settingsOf(players), seed);
        assert.equal(draw.ok, canSeat(players, allowed));
        for (const { componentIds } of draw.setup?.seats ?? [])
          assert.ok(allowed.map(String).includes(String(componentIds)));
      }
    ),
    { seed: 1, numRuns: 400 }
  );
});

test("a deal too rare to hit by chance is still found", () => {
  const mismatches = range(9).flatMap((hero) =>
    range(9)
      .filter((mat) => mat !== hero)
      .map((mat) => [`hero-${hero}`, `mat-${mat}`])
  );
  const { setup } = drawSetup(heroesAndMats(9, mismatches), settingsOf(9), 5);
  assert.deepEqual(
    setup.seats.map(({ componentIds }) => String(componentIds)).sort(),
    range(9).map((n) => `hero-${n},mat-${n}`)
  );
});

test("bans with no way out are reported without trying every order", () => {
  const game = heroesAndMats(
    12,
    range(12).map((hero) => [`hero-${hero}`, "mat-1"])
  );
  assert.deepEqual(checkSettings(game, settingsOf(12)), [
    { kind: "noLegalDeal", type: "mat", rule: "bannedPair" },
  ]);
});

test("a game with a newer ruleset is listed whatever its shape, and a newer recipe field is refused", () => {
  const newer = readGame(entryOf({}, [], { ruleset: "recipe-2", components: { other: "shape" } }));
  assert.deepEqual([newer.game.title, newer.game.components], ["Made Up", []]);
  const { faults } = readGame(entryOf({ hero: 2 }, [{ type: "hero", weighted: true }]));
  assert.deepEqual(
    faults.map(({ field }) => field),
    ["recipe.steps.0.weighted"]
  );
});

test("the app leaves out a note or view that it cannot follow, and ignores other unknown fields", () => {
  const notes = [
    { text: "Newer", when: { moon: "full" } },
    { text: "Kept", tone: "calm" },
  ];
  const views = [{ blocks: [{ shape: "spiral", take: [{ key: "hero" }] }] }];
  const { game } = readGame(entryOf({ hero: 2 }, [{ type: "hero" }], { notes, views, year: 2027 }));
  assert.deepEqual([game.notes.map(({ text }) => text), game.views], [["Kept"], []]);
  assert.equal(canDraw({ ruleset: "recipe@4" }), false);
});

test("a game of a newer edition cannot be drawn, but its saved result can be shown", () => {
  const { setup } = drawSetup(gameOf({ hero: 4 }, [{ type: "hero" }]), settingsOf(2), 1);
  const newer = entryOf({ hero: 4 }, [{ type: "hero", weighted: true }], { ruleset: "recipe@9" });
  const { game } = readGame(newer);
  assert.deepEqual(checkSettings(game, settingsOf(2)), [{ kind: "unknownRuleset" }]);
  assert.equal(layOutResult(game, setup).seats[0].hands[0].components[0].component.name, "hero");
});
