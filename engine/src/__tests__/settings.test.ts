import assert from "node:assert/strict";
import { test } from "node:test";
import {
  adapt,
  choose,
  DEFAULT_CHOICES,
  differencesFromChoices,
  mainPicksOf,
  settingsFor,
  settingsInEffect,
  withExclusions,
  withExpansions,
  withOption,
  withoutPlayed,
  withPlayed,
  withSettings,
} from "..";
import { anySettings, draw, draws, gameOf, games, holds, idsIn, settingsOf } from "./support/games";

const [gaia, unmatched, arnak, tapestry] = "gaia-project unmatched lost-ruins-of-arnak tapestry"
  .split(" ")
  .map(gameOf);

for (const game of games) {
  test(`${game.title}: choices can take any settings, and change exactly when a question would list something`, async () => {
    await holds(60, anySettings(game), anySettings(game), (own, other) => {
      const choices = withSettings(game, DEFAULT_CHOICES, own);
      const after = withSettings(game, choices, other);
      assert.deepEqual(
        settingsInEffect(game, settingsFor(game, after)),
        settingsInEffect(game, other)
      );
      assert.equal(differencesFromChoices(game, choices, other).length > 0, after !== choices);
      assert.equal(withSettings(game, after, other), after);
    });
  });
}

test("taking a setup's settings keeps the exclusions and options that it does not show", () => {
  let choices = withExclusions(
    gaia,
    DEFAULT_CHOICES,
    ["final-planet-types", "moweyds", "terrans"],
    true
  );
  choices = withOption(gaia, withOption(gaia, choices, "extension", "random"), "factions", "pool");
  const withFleet = settingsOf(gaia, 2, { excluded: ["final-planet-types-revised"] });
  assert.deepEqual(withSettings(gaia, choices, withFleet).excludedComponentIds, [
    "final-planet-types",
  ]);
  const base = withSettings(gaia, choices, settingsOf(gaia, 4, { on: [] }));
  assert.deepEqual(
    [base.excludedComponentIds, base.options],
    [["moweyds"], { extension: "random", factions: "dealt" }]
  );
});

test("a question lists each change", () => {
  const [kept, ...off] = unmatched.expansions.map(({ id }) => id).sort();
  const choices = withExclusions(
    unmatched,
    withExpansions(unmatched, DEFAULT_CHOICES, off, false),
    ["dracula"],
    true
  );
  assert.deepEqual(
    differencesFromChoices(unmatched, choices, settingsOf(unmatched, 4, { on: off })),
    [
      { kind: "players", from: 2, to: 4 },
      { kind: "expansionsOn", ids: off },
      { kind: "expansionsOff", ids: [kept] },
      { kind: "included", ids: ["dracula"] },
    ]
  );
});

test("picking the value that an option has already changes nothing", () => {
  assert.equal(withOption(gaia, DEFAULT_CHOICES, "factions", "dealt"), DEFAULT_CHOICES);
});

test("main picks are the type that the data names, at the seats or else on the table", () => {
  for (const [game, more, key] of [
    [tapestry, {}, "civilization"],
    [gameOf("scythe"), {}, "faction"],
    [gaia, { options: { factions: "pool" } }, "factionPool"],
    [arnak, {}, "leaderChoice"],
    [arnak, { on: [] }, "templeSide"],
  ]) {
    const [setup] = draws(1, game, 3, more);
    assert.deepEqual(mainPicksOf(game, setup), idsIn(setup, key));
  }
});

test("a group works through the whole box, and then begins again", () => {
  let choices = { ...DEFAULT_CHOICES, playerCount: 3 };
  const sizes = [1, 2, 3].map((seed) => {
    const setup = draw(arnak, settingsFor(arnak, choices), seed);
    choices = withPlayed(arnak, choices, setup);
    assert.equal(withPlayed(arnak, choices, setup), choices);
    assert.ok(idsIn(setup, "leaderChoice").every((id) => choices.playedComponentIds.includes(id)));
    return choices.playedComponentIds.length;
  });
  assert.deepEqual(sizes, [6, 6, 6]);
  assert.equal(
    withoutPlayed(choices, choices.playedComponentIds.slice(1)).playedComponentIds.length,
    1
  );
});

test("a repeat that the host chose, or an edit after marking, does not start the list afresh", () => {
  const [first] = draws(1, gaia, 2);
  const once = withPlayed(gaia, DEFAULT_CHOICES, first);
  const second = draw(gaia, settingsFor(gaia, once), 2);
  const chosen = choose(
    gaia,
    second,
    { key: "faction", seat: 1 },
    idsIn(first, "faction")[0]
  ).setup;
  assert.equal(withPlayed(gaia, once, chosen).playedComponentIds.length, 3);

  const twice = withPlayed(gaia, once, second);
  assert.equal(withPlayed(gaia, twice, adapt(gaia, second, settingsFor(gaia, twice)).setup), twice);
});
