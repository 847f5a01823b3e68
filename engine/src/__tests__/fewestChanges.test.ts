import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import {
  adapt,
  choosableIds,
  choose,
  drawSetup,
  encodeShare,
  openShare,
  readGame,
  redraw,
} from "..";
import { legalDeals } from "./support/bruteForce";
import { assertEven } from "./support/evenness";
import { draw, holds, idsIn, range, seeds } from "./support/games";
import { gameOf, settingsOf } from "./support/madeUpGame";
import { IDS, smallRecipes } from "./support/smallRecipes";

// Edits and played components, against every deal of a small recipe.

const dealOf = (game, setup) =>
  game.recipe.steps.flatMap(({ key }) =>
    idsIn(setup, key).map((id, index) => ({ key, index, id }))
  );
const nameOf = (deal) =>
  deal
    .map(({ key, index, id }) => `${key} ${index} ${id}`)
    .sort()
    .join();
const keptFrom = (before) => (deal) =>
  deal.filter(({ key, index, id }) =>
    before.some((one) => one.key === key && one.index === index && one.id === id)
  ).length;

function bestOf(deals, scoreOf) {
  const best = deals.reduce((most, deal) => Math.max(most, scoreOf(deal)), -Infinity);
  return deals.filter((deal) => scoreOf(deal) === best);
}

const ignoresAdvice = true;

test("adapt is blocked only where a draw is, and no legal setup keeps more components", async () => {
  const counts = fc.integer({ min: 1, max: 3 });
  await holds(
    1200,
    smallRecipes,
    seeds,
    counts,
    fc.subarray(IDS, { maxLength: 2 }),
    ([entry, first], seed, count, excluded) => {
      const { game } = readGame(entry);
      const { setup } = drawSetup(game, first, seed);
      if (!setup) return;
      const settings = settingsOf(count, excluded);
      const best = bestOf(
        legalDeals(game, settings, { ignoresAdvice }),
        keptFrom(dealOf(game, setup))
      );
      const outcome = adapt(game, setup, settings);
      assert.equal(outcome.ok, best.length > 0);
      if (outcome.ok) assert.ok(best.map(nameOf).includes(nameOf(dealOf(game, outcome.setup))));
    }
  );
});

test("choose takes what some legal setup has there, and no legal setup keeps more components", async () => {
  await holds(1200, smallRecipes, seeds, fc.constantFrom(...IDS), ([entry, settings], seed, id) => {
    const { game } = readGame(entry);
    const { setup } = drawSetup(game, settings, seed);
    const [{ key, to }] = game.recipe.steps;
    if (!setup || idsIn(setup, key).length === 0) return;
    const target = { key, index: 0, seat: to === "seats" ? 1 : undefined };
    const withIt = legalDeals(game, settings, { ignoresAdvice }).filter((deal) =>
      deal.some((one) => one.key === key && one.index === 0 && one.id === id)
    );
    const outcome = choose(game, setup, target, id);
    assert.equal(outcome.ok, withIt.length > 0);
    assert.ok(outcome.ok || !choosableIds(game, setup, target).includes(id));
    const best = bestOf(withIt, keptFrom(dealOf(game, setup)));
    if (outcome.ok) assert.ok(best.map(nameOf).includes(nameOf(dealOf(game, outcome.setup))));
  });
});

test("the components that an edit adds come evenly", () => {
  const attrsOf = (n) => ({ board: Math.ceil(n / 2) });
  const game = gameOf({ clan: 10 }, [{ type: "clan", distinctBy: "board" }], { attrsOf });
  const setup = draw(game, settingsOf(2), 1);
  const outcomes = (edit) =>
    range(1, 1500).map((seed) => nameOf(dealOf(game, edit({ ...setup, seed }).setup)));
  const best = (settings, holdsTrue = () => true) =>
    bestOf(legalDeals(game, settings).filter(holdsTrue), keptFrom(dealOf(game, setup))).map(nameOf);
  assertEven(
    outcomes((one) => adapt(game, one, settingsOf(4))),
    best(settingsOf(4))
  );

  const second = Number(idsIn(setup)[1].slice(5));
  const twin = `clan-${second + (second % 2 ? 1 : -1)}`;
  assertEven(
    outcomes((one) => choose(game, one, { key: "clan", seat: 1, index: 0 }, twin)),
    best(settingsOf(2), ([first]) => first.id === twin)
  );
});

test("a draw uses the fewest played components that any legal draw can, and marks never block it", async () => {
  await holds(
    1200,
    smallRecipes,
    seeds,
    fc.subarray(IDS),
    ([entry, plain], seed, playedComponentIds) => {
      const { game } = readGame(entry);
      const unplayed = (deal) => -deal.filter(({ id }) => playedComponentIds.includes(id)).length;
      const best = bestOf(legalDeals(game, plain), unplayed);
      const { setup } = drawSetup(game, { ...plain, playedComponentIds }, seed);
      assert.equal(Boolean(setup), best.length > 0);
      if (!setup) return;
      assert.ok(best.map(nameOf).includes(nameOf(dealOf(game, setup))));
      assert.deepEqual(openShare(encodeShare(setup), [game]), { ok: true, setup });
    }
  );
});

test("the played components that must return come evenly, and to any seat", () => {
  const game = gameOf({ hero: 6 }, [{ type: "hero" }]);
  for (const playedCount of [2, 4]) {
    const playedComponentIds = range(1, playedCount).map((n) => `hero-${n}`);
    const settings = { ...settingsOf(3), playedComponentIds };
    const unplayed = (deal) => -deal.filter(({ id }) => playedComponentIds.includes(id)).length;
    assertEven(
      range(1, 1500).map((seed) => nameOf(dealOf(game, draw(game, settings, seed)))),
      bestOf(legalDeals(game, settings), unplayed).map(nameOf)
    );
  }
});

test("a redraw or a new seat gets an unplayed component while there is one, and then a played one", () => {
  for (const rules of [{}, { distinctBy: "n" }]) {
    const game = gameOf({ hero: 8 }, [{ type: "hero", ...rules }], { attrsOf: (n) => ({ n }) });
    const playedComponentIds = range(4, 8).map((n) => `hero-${n}`);
    const playedIn = ({ setup }) =>
      idsIn(setup).filter((id) => playedComponentIds.includes(id)).length;
    for (const seed of range(1, 20)) {
      const two = draw(game, { ...settingsOf(2), playedComponentIds }, seed);
      const three = adapt(game, two, { ...two.settings, playerCount: 3 });
      const target = { key: "hero", seat: 1 };
      assert.deepEqual(
        [redraw(game, two, target), three, redraw(game, three.setup, target)].map(playedIn),
        [0, 0, 1]
      );
    }
  }
});
