import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { checkSettings, drawSetup, readGame } from "..";
import { prepare } from "../draw/prepare";
import { Random } from "../random";
import { Effort } from "../draw/solver/effort";
import { Position } from "../draw/solver/position";
import { playRareHand } from "../draw/solver/rareHand";
import { legalDeals } from "./support/bruteForce";
import { assertEven } from "./support/evenness";
import { draw, holds, idsIn, range } from "./support/games";
import { entryOf, gameOf, settingsOf } from "./support/madeUpGame";
import { smallRecipes } from "./support/smallRecipes";

const drawsOf = (count, game, settings) =>
  range(1, count).map((seed) => draw(game, settings, seed));

const handIn = (deal, key) =>
  deal
    .filter((laid) => laid.key === key)
    .map(({ id }) => id)
    .join();

test("a small recipe is blocked exactly when no legal deal exists, whatever its ids", async () => {
  await holds(
    1500,
    smallRecipes,
    fc.shuffledSubarray([..."abcde"], { minLength: 5 }),
    ([entry, settings], letters) => {
      const { game } = readGame(entry);
      const renamed = (value) =>
        JSON.parse(
          JSON.stringify(value).replace(
            /(card|mat)-(\d)/g,
            (_, type, n) => `${letters[n - 1]}-${type}`
          )
        );
      const problems = checkSettings(game, settings);
      assert.equal(problems.length === 0, legalDeals(game, settings).length > 0);
      assert.deepEqual(checkSettings(readGame(renamed(entry)).game, renamed(settings)), problems);
    }
  );
});

test("after any earlier hands, every legal hand of a step comes about equally often", async () => {
  await holds(250, smallRecipes, ([entry, settings]) => {
    const { game } = readGame(entry);
    let deals = legalDeals(game, settings);
    let setups = deals.length > 0 ? drawsOf(600, game, settings) : [];
    for (const { key } of setups.length > 0 ? game.recipe.steps : []) {
      const hands = setups.map((setup) => idsIn(setup, key).join());
      const legal = [...new Set(deals.map((deal) => handIn(deal, key)))];
      assert.deepEqual(
        hands.filter((hand) => !legal.includes(hand)),
        []
      );
      if (hands.length >= 3 * legal.length) assertEven(hands, legal, key);
      deals = deals.filter((deal) => handIn(deal, key) === hands[0]);
      setups = setups.filter((_, index) => hands[index] === hands[0]);
    }
  });
});

test("the method for rare hands is as fair as discarding is", async () => {
  await holds(200, smallRecipes, ([entry, settings]) => {
    const { game } = readGame(entry);
    const { tasks, solved } = prepare(game, settings).chains?.find((chain) => chain.solved) ?? {};
    if (!tasks?.length || tasks[0].step.key !== "step0") return;
    const { puzzle, allowedBreaks } = solved;
    const kindOf = (id) =>
      puzzle.kinds.findIndex(({ components }) => components.some((piece) => piece.id === id));
    const legal = new Set(legalDeals(game, settings).map((deal) => handIn(deal, "step0")));
    const hands = range(1, 400).map((seed) => {
      const position = new Position(puzzle, allowedBreaks, new Effort());
      const cells = tasks[0].places.map((place) => position.placeGroupOf(place));
      return playRareHand(position, cells, new Random(seed, "")).map(([, kind]) => kind.id);
    });
    assertEven(
      hands,
      [...legal].map((hand) => hand.split(",").map(kindOf))
    );
  });
});

test("four starters go one to a seat, and every plain card is as likely in every hand", () => {
  const game = gameOf(
    { card: 16 },
    [
      { key: "hand", type: "card", count: 3 },
      { key: "starter", type: "card", where: { starter: 1 } },
    ],
    { attrsOf: (n) => ({ starter: Number(n > 12) }) }
  );
  const setups = drawsOf(1000, game, settingsOf(4));
  for (const place of [0, 5, 11]) {
    assertEven(
      setups.map((setup) => idsIn(setup, "hand")[place]),
      range(1, 12).map((n) => `card-${n}`)
    );
  }
});

test("twenty two-sided tiles each show one side, either as often, and a lost tile blocks", () => {
  const banned = range(1, 20).map((n) => [`tile-${n}`, `tile-${n + 20}`]);
  const game = gameOf({ tile: 40 }, [{ type: "tile", to: "table", count: 20, banned }]);
  const hands = drawsOf(200, game, settingsOf(2)).map((setup) => idsIn(setup));
  assert.ok(hands.every((hand) => banned.every(([a, b]) => hand.includes(a) !== hand.includes(b))));
  assertEven(hands.flat(), banned.flat());
  assert.deepEqual(checkSettings(game, settingsOf(2, banned[7])), [
    { kind: "noLegalDeal", type: "tile", rule: "bannedPair" },
  ]);
});

test("two far-apart deals, which no swap connects, are equally likely", () => {
  const isAllowed = (hero, mat) => mat === hero || mat === (hero % 8) + 1;
  const banned = range(1, 8).flatMap((hero) =>
    range(1, 8)
      .filter((mat) => !isAllowed(hero, mat))
      .map((mat) => [`hero-${hero}`, `mat-${mat}`])
  );
  const game = gameOf({ hero: 8, mat: 8 }, [{ type: "hero" }, { type: "mat", banned }]);
  const matsOfHeroOne = drawsOf(200, game, settingsOf(8)).map(
    ({ seats }) => seats.find(({ componentIds }) => componentIds[0] === "hero-1").componentIds[1]
  );
  assertEven(matsOfHeroOne, ["mat-1", "mat-2"]);
});

test("the one piece that a later step needs is left for it, even if that step is optional", () => {
  const steps = [
    { key: "market", type: "card", to: "table", count: 10 },
    { key: "boss", type: "card", to: "table", where: { boss: 1 }, optional: true },
  ];
  const game = gameOf({ card: 26 }, steps, { attrsOf: (n) => ({ boss: Number(n === 1) }) });
  for (const setup of drawsOf(50, game, settingsOf(2)))
    assert.deepEqual(idsIn(setup, "boss"), ["card-1"]);
});

test("a hero banned with the only villain left is never dealt", () => {
  const steps = [
    { type: "hero" },
    { type: "villain", to: "table", banned: [["hero-1", "villain-1"]] },
  ];
  const game = gameOf({ hero: 30, villain: 3 }, steps);
  const setups = drawsOf(500, game, settingsOf(4, ["villain-2", "villain-3"]));
  assertEven(
    setups.flatMap((setup) => idsIn(setup, "hero")),
    range(2, 30).map((n) => `hero-${n}`)
  );
});

test("a search that gives up says so, on every seed, rather than that no deal exists", () => {
  // Thirteen rings of five tiles hold 26 at most, which only trying them all would show.
  const banned = range(0, 64).map((n) =>
    [n, n - (n % 5) + ((n + 1) % 5)].map((tile) => `tile-${tile + 1}`)
  );
  const game = gameOf({ tile: 65 }, [{ type: "tile", to: "table", count: 27, banned }]);
  for (const seed of [1, 2]) {
    assert.deepEqual(drawSetup(game, settingsOf(2), seed).problems, [
      { kind: "tooTangled", type: "tile" },
    ]);
  }
});

test("seats that tie for the lowest number start equally often", () => {
  const entry = entryOf({ mat: 8 }, [{ type: "mat" }], { attrsOf: (n) => ({ rank: n % 2 }) });
  const { game } = readGame({
    ...entry,
    recipe: { ...entry.recipe, firstPlayer: { lowest: "rank" } },
  });
  assertEven(
    drawsOf(1000, game, settingsOf(4)).map(({ turnOrder }) => turnOrder[0]),
    range(1, 4)
  );
});

test("no two seats share a board, and too few boards are named as such", () => {
  const attrsOf = (n) => ({ board: Math.ceil(n / 2) });
  const game = gameOf({ clan: 14 }, [{ type: "clan", distinctBy: "board" }], { attrsOf });
  for (const setup of drawsOf(200, game, settingsOf(5))) {
    assert.equal(new Set(idsIn(setup).map((id) => attrsOf(Number(id.slice(5))).board)).size, 5);
  }
  const allButTwoBoards = range(5, 14).map((n) => `clan-${n}`);
  assert.deepEqual(checkSettings(game, settingsOf(3, allButTwoBoards)), [
    { kind: "notEnoughGroups", type: "clan", group: "board", need: 3, have: 2 },
  ]);
});

test("supplies asks only for what the worst deal needs", () => {
  const steps = [{ type: "clan" }, { type: "home", supplies: "site" }];
  const withHomes = (home, firstSite) =>
    gameOf({ clan: 5, home }, steps, {
      attrsOf: (n, type) => (type === "home" ? { site: firstSite + n } : n < 5 ? { site: n } : {}),
    });
  const homes = drawsOf(40, withHomes(1, 10), settingsOf(4)).map((setup) => idsIn(setup, "home"));
  assert.deepEqual(new Set(homes.map(String)), new Set(["", "home-1"]));
  assert.deepEqual(checkSettings(withHomes(2, 0), settingsOf(4)), [
    { kind: "notEnough", type: "home", need: 3, have: 2 },
  ]);
});
