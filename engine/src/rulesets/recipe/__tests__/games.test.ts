import assert from "node:assert/strict";
import { test } from "node:test";
import {
  expansionsInPlay,
  excludableComponents,
  explainShortages,
  notesFor,
  settingsFor,
} from "../../..";
import {
  draws,
  gameOf,
  idsIn,
  idsOf,
  problemsOf,
  range,
  settingsOf,
} from "../../../__tests__/support/games";
import { scytheViolations } from "./scytheChecker";

const [arkNova, dune, spiritIsland, scythe, tapestry, diceThrone, unmatched] = [
  "ark-nova",
  "dune-imperium",
  "spirit-island",
  "scythe",
  "tapestry",
  "dice-throne",
  "unmatched",
].map(gameOf);

const sizesOf = (game, key, options?) =>
  range(game.minPlayers, game.maxPlayers).map(
    (count) => idsIn(draws(1, game, count, options)[0], key).length
  );
const hasNote = (game, setup, pattern) =>
  notesFor(game, setup).some(({ text }) => pattern.test(text));
const listed = (game, ...args) => idsOf(excludableComponents(game, settingsOf(game, ...args)));

test("Ark Nova deals maps, projects and bonus tiles by count and box", () => {
  assert.deepEqual(sizesOf(arkNova, "map"), [2, 4, 6, 8]);
  assert.deepEqual(sizesOf(arkNova, "baseProject"), [3, 3, 3, 4]);
  assert.deepEqual(
    [sizesOf(arkNova, "bonusTile")[0], sizesOf(arkNova, "bonusTile", { on: [] })[0]],
    [5, 4]
  );
});

test("Dune deals two fit Rivals for solo, and techs only with Rise of Ix", () => {
  assert.deepEqual(sizesOf(dune, "rival"), [2, 0, 0, 0]);
  assert.deepEqual(
    [sizesOf(dune, "techTile")[0], sizesOf(dune, "techTile", { on: ["immortality"] })[0]],
    [3, 0]
  );
  for (const setup of draws(200, dune, 1))
    assert.doesNotMatch(String(idsIn(setup, "rival")), /paul|helena|ecaz|tessia|yuna/);
});

test("a box that allows more players clamps the count when it is off", () => {
  for (const [game, box, max] of [
    [spiritIsland, "jagged-earth", 4],
    [scythe, "invaders-from-afar", 5],
  ]) {
    assert.equal(
      settingsFor(game, { playerCount: 6, disabledExpansionIds: [box], excludedComponentIds: [] })
        .playerCount,
      max
    );
    assert.deepEqual(problemsOf(game, max + 1, { on: [] }), [{ kind: "playerCount", min: 1, max }]);
  }
});

test("Spirit Island avoids the board pairs while it can, and says so when it cannot", () => {
  for (const setup of draws(200, spiritIsland, 4)) {
    assert.match(
      idsIn(setup, "board").sort().join().replaceAll("board-", ""),
      /^a,(b,c,[df]|c,d,e|c,e,f)$/
    );
  }
  for (const setup of draws(60, spiritIsland, 4, { excluded: ["board-a"] })) {
    const warnings = notesFor(spiritIsland, setup).filter(({ text }) =>
      /advise against/.test(text)
    );
    assert.equal(warnings.length, 1);
  }
  assert.ok(!hasNote(spiritIsland, draws(1, spiritIsland, 6)[0], /advise against/));
});

test("Spirit Island's adversary and scenario never block", () => {
  const excluded = idsOf(
    spiritIsland.components.filter(({ type }) => /adversary|scenario/.test(type))
  );
  assert.deepEqual(draws(1, spiritIsland, 2, { excluded })[0].sections, []);
});

test("Scythe never deals a banned pair, and plays round the bases from the lowest mat", () => {
  const matOrder = [
    "industrial",
    "engineering",
    "militant",
    "patriotic",
    "innovative",
    "mechanical",
    "agricultural",
  ];
  for (const setup of [...draws(300, scythe, 7), ...draws(300, scythe, 3)]) {
    const pairs = setup.seats.map(({ componentIds }) => String(componentIds));
    assert.doesNotMatch(pairs.join(" "), /rusviet,mat-industrial|crimea,mat-patriotic/);
    const lowest = matOrder.find((mat) => pairs.join().includes(mat));
    assert.ok(pairs[setup.turnOrder[0] - 1].includes(lowest));
    assert.deepEqual(scytheViolations(setup), []);
  }
  assert.deepEqual(problemsOf(scythe, 1, { only: ["faction-rusviet", "mat-industrial"] }), [
    { kind: "noLegalDeal", type: "playerMat", rule: "bannedPair" },
  ]);
});

test("Tapestry deals capital pairs up to three players, and half a pair if one is excluded", () => {
  assert.deepEqual(sizesOf(tapestry, "capitalCity"), [2, 4, 6, 4, 5]);
  const [{ seats }] = draws(1, tapestry, 3, { excluded: ["capital-mountain"] });
  assert.deepEqual(seats.map(({ hands }) => String(hands[0].componentIds)).sort(), [
    "capital-desert,capital-wetland",
    "capital-forest",
    "capital-grassland,capital-tropical",
  ]);
  assert.deepEqual(problemsOf(tapestry, 3, { excluded: ["capital-mountain", "capital-forest"] }), [
    { kind: "notEnoughGroups", type: "capitalCity", group: "pair", need: 3, have: 2 },
  ]);
});

test("Tapestry's landmarks, solo civilizations and Riverfolk note follow the rules", () => {
  assert.deepEqual(sizesOf(tapestry, "landmarkCard"), [2, 3, 4, 5, 6]);
  assert.deepEqual(sizesOf(tapestry, "landmarkCard", { on: ["plans-and-ploys"] }), [2, 2, 3, 4, 5]);
  assert.equal(listed(tapestry, 2).length - listed(tapestry, 1).length, 9);
  for (const setup of draws(20, tapestry, 2, {
    only: [
      "civ-riverfolk",
      "civ-spies",
      "civ-aliens",
      "civ-nomads",
      "capital-cloud-city",
      "capital-mesa",
    ],
  })) {
    const together = setup.seats.some(({ componentIds }) =>
      /cloud-city.*riverfolk/.test(String(componentIds))
    );
    assert.equal(hasNote(tapestry, setup, /Riverfolk/), together);
  }
});

test("every Dice Throne box can be switched off", () => {
  assert.deepEqual(problemsOf(diceThrone, 3, { on: ["santa-v-krampus"] }), [
    { kind: "notEnough", type: "hero", need: 3, have: 2 },
  ]);
});

test("Unmatched counts battlefields that fit, Bruce Lee once, and Shredder only with the turtles", () => {
  const duelBoxes = ["robin-hood-vs-bigfoot", "houdini-vs-genie"];
  assert.deepEqual(problemsOf(unmatched, 3, { on: duelBoxes }), [
    { kind: "notEnough", type: "battlefield", need: 1, have: 0 },
  ]);
  assert.deepEqual(listed(unmatched, 2, { on: ["bruce-lee"] }), ["bruce-lee"]);
  const bothBoxes = { on: ["bruce-lee", "bruce-lee-vs-muhammad-ali"] };
  for (const setup of draws(20, unmatched, 2, bothBoxes))
    assert.deepEqual(idsIn(setup, "fighter").sort(), ["bruce-lee", "muhammad-ali"]);
  assert.deepEqual(listed(unmatched, 2, { on: ["tmnt-shredder-and-krang"] }), []);
});

test("teammates sit side by side, and the teams take turns", () => {
  for (const [game, count] of [
    [unmatched, 4],
    [diceThrone, 4],
    [diceThrone, 6],
  ]) {
    for (const { turnOrder } of draws(30, game, count)) {
      const teams = turnOrder.map((seat) => (seat <= count / 2 ? "a" : "b")).join("");
      assert.match(teams, /^(ab)+$|^(ba)+$/);
    }
  }
});

test("a shortage of battlefields says that the boxes' own hold only two", () => {
  const settings = settingsOf(unmatched, 4, { on: ["robin-hood-vs-bigfoot", "houdini-vs-genie"] });
  const [{ cause, tooSmall }] = explainShortages(unmatched, settings);
  assert.deepEqual([cause, tooSmall], ["expansions", { count: 3, maxPlayers: 2 }]);
});

test("a box whose base is off is not in play", () => {
  assert.deepEqual(idsOf(expansionsInPlay(spiritIsland, ["nature-incarnate", "horizons"])), [
    "horizons",
  ]);
});

test("Ark Nova deals each seat its action cards, and a pool of maps where two each are too many", () => {
  for (const { seats } of draws(5, arkNova, 4)) {
    assert.deepEqual(
      seats.map(({ hands }) => new Set(hands[1].componentIds).size),
      [4, 4, 4, 4]
    );
  }
  const tight = { on: [], excluded: ["map-1"] };
  assert.equal(problemsOf(arkNova, 4, tight).length, 1);
  assert.equal(
    idsIn(draws(1, arkNova, 4, { ...tight, options: { maps: "pool" } })[0], "mapPool").length,
    5
  );
});

test("two beginners get low-complexity spirits and no adversary", () => {
  const options = { spirits: "low", adversary: "off" };
  for (const setup of draws(30, spiritIsland, 2, { options })) {
    const details = idsIn(setup, "spirit").map(
      (id) => spiritIsland.components.find((piece) => piece.id === id).detail
    );
    assert.deepEqual(
      [details, idsIn(setup, "adversary")],
      [["Low complexity", "Low complexity"], []]
    );
  }
  const [{ cause }] = explainShortages(
    spiritIsland,
    settingsOf(spiritIsland, 5, { on: ["jagged-earth"], options })
  );
  assert.equal(cause, "options");
});

test("notes offer no choice that is not there, and give no number that exclusions make false", () => {
  const offersChoice = (...args) =>
    hasNote(tapestry, draws(1, tapestry, ...args)[0], /more than one capital/);
  assert.deepEqual(
    [offersChoice(5, { on: [] }), offersChoice(5), offersChoice(3, { on: [] })],
    [false, true, true]
  );
  assert.ok(!hasNote(dune, draws(1, dune, 3)[0], /15/));
});
