import assert from "node:assert/strict";
import { test } from "node:test";
import { componentsIn, drawSetup, layOutResult, notesFor, walkOf } from "..";
import {
  draws,
  gameOf,
  games,
  idsIn,
  idsOf,
  optionMixes,
  range,
  settingsOf,
} from "./support/games";

const componentsOf = ({ blocks = [] }) => blocks.flatMap(componentsIn);
const textsOf = ({ notes }) => notes.map(({ text }) => text);
const gaia = gameOf("gaia-project");

for (const game of games) {
  test(`${game.title}: the walk has each drawn component once, and each note that applies`, () => {
    for (const count of range(game.minPlayers, game.maxPlayers)) {
      for (const options of optionMixes(game)) {
        for (const [seed, on] of [[1], [2], [3], [4, []]]) {
          const { setup } = drawSetup(game, settingsOf(game, count, { on, options }), seed);
          if (!setup) continue;
          const steps = walkOf(game, setup);
          const dealt = steps.flatMap(componentsOf).filter(({ target }) => target);
          assert.deepEqual(idsOf(dealt).sort(), idsIn(setup).sort());
          assert.deepEqual(
            new Set(steps.flatMap(textsOf)),
            new Set(textsOf({ notes: notesFor(game, setup) }))
          );
        }
      }
    }
  });
}

test("the map comes first, then one step for each pile in setup order, and then the players", () => {
  const steps = walkOf(gaia, draws(1, gaia, 4, { on: [] })[0]);
  assert.deepEqual(
    steps.map(({ kind, key }) => key ?? kind).join(" "),
    "map standardTech advancedTech federation roundScoring finalScoring roundBooster table seat seat seat seat"
  );
  assert.match(String(textsOf(steps[0])), /may turn any sector/);
  assert.deepEqual(
    steps[1].blocks.map(({ columnCount }) => columnCount),
    [6, 3]
  );
});

test("a player's card has their faction, its notes and its three-step colours, and nobody else's", () => {
  const [setup] = draws(1, gaia, 2, { only: ["moweyds", "xenos"] });
  const cardOf = (id) => walkOf(gaia, setup).find((step) => idsOf(componentsOf(step)).includes(id));
  assert.deepEqual(
    componentsOf(cardOf("moweyds")).map(({ key }) => key),
    ["faction", ...Array(3).fill("threeSteps")]
  );
  assert.match(String(textsOf(cardOf("moweyds"))), /^Moweyds take.*takes 2 shuttles/);
  assert.match(String(textsOf(cardOf("xenos"))), /^Xenos place[^M]*takes 2 shuttles\.$/);
});

test("a pool, the Automa and a draft lead the result, and a mixed block names its piles", () => {
  const leadingKeys = (game, ...args) =>
    layOutResult(game, draws(1, game, ...args)[0]).leading.flatMap(({ keys }) => keys);
  assert.deepEqual(leadingKeys(gaia, 1, { on: [], options: { factions: "pool" } }), [
    "factionPool",
    "automa",
  ]);
  assert.deepEqual(leadingKeys(gameOf("age-of-innovation"), 3), [
    "faction",
    "terrain",
    "palace",
    "roundBonus",
  ]);

  const { sections } = layOutResult(gaia, draws(1, gaia, 2)[0]);
  assert.deepEqual(
    sections[0].blocks[0].lines.map(({ pile }) => pile.name),
    ["Advanced tech", "Standard tech"]
  );
  const ship = sections.find(({ id }) => id === "shipFederation").blocks[1];
  assert.deepEqual(
    ship.components.map(({ pile }) => pile.name),
    ["Gold-rimmed tokens", "Ship tech"]
  );
});
