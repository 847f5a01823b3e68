import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  checkSettings,
  drawSetup,
  encodeShare,
  excludableComponents,
  openShare,
  playerRange,
  resultSchema,
  rotateSector,
} from "@randomizer/engine";
import * as fc from "fast-check";
import * as v from "valibot";
import { pinOf, readPins } from "../../scripts/pins";
import {
  anySettings,
  dealtOf,
  draw,
  draws,
  games,
  idsIn,
  idsOf,
  range,
  seeds,
  settingsOf,
  tightSettings,
} from "./support/games";

const holds = (numRuns, ...property) => fc.assert(fc.property(...property), { seed: 1, numRuns });

/** How many pieces each of a recipe's keys must deal, read straight from the data. */
function recipeCounts({ recipe }, { playerCount, enabledExpansionIds: on }) {
  const counts = new Map();
  for (const { key, when = {}, to, count, plusPlayers, optional, bundledBy } of recipe.steps) {
    const { players = [playerCount], withAny, withAll = [], without = [] } = when;
    const isOn = (id) => on.includes(id);
    const applies =
      players.includes(playerCount) &&
      (!withAny || withAny.some(isOn)) &&
      withAll.every(isOn) &&
      !without.some(isOn);
    const each = count + (plusPlayers ? playerCount : 0);
    if (applies && !counts.has(key))
      counts.set(key, { each, hands: to === "seats" ? playerCount : 1, optional, bundledBy });
  }
  return counts;
}

function assertSound(game, settings, setup) {
  const byId = new Map(game.components.map((piece) => [piece.id, piece]));
  const ids = idsIn(setup);
  const excludable = idsOf(excludableComponents(game, settings));
  for (const id of ids) {
    const { expansionId, attrs } = byId.get(id);
    const boxes = [expansionId, attrs.alsoInExpansionId];
    assert.ok(
      !expansionId || boxes.some((box) => settings.enabledExpansionIds.includes(box)),
      `${id}'s box is off`
    );
    assert.ok(
      !(excludable.includes(id) && settings.excludedComponentIds.includes(id)),
      `${id} is excluded`
    );
    assert.ok(
      ids.filter((other) => other === id).length <= (attrs.copies ?? 1),
      `${id} is repeated`
    );
    assert.ok(
      (attrs.minPlayers ?? 1) <= settings.playerCount &&
        settings.playerCount <= (attrs.maxPlayers ?? 99),
      `${id} does not suit the count`
    );
  }
  for (const { key } of dealtOf(setup))
    assert.ok(
      game.headings.some((heading) => heading.key === key),
      `${key} has no heading`
    );
  assert.deepEqual(
    setup.seats.map(({ seat }) => seat),
    range(1, settings.playerCount)
  );

  if (!game.recipe) return;
  const counts = recipeCounts(game, settings);
  for (const [key, { each, hands, optional, bundledBy }] of counts) {
    const sizes = dealtOf(setup)
      .filter((dealt) => dealt.key === key)
      .map(
        ({ componentIds }) =>
          new Set(componentIds.map((id) => (bundledBy ? byId.get(id).attrs[bundledBy] : id))).size
      );
    assert.deepEqual(sizes, optional && sizes.length === 0 ? [] : Array(hands).fill(each), key);
  }
  assert.ok(dealtOf(setup).every(({ key }) => counts.has(key)));
}

/** Every mix of a few boxes. Of many: all, none, each alone and each left out. */
function boxMixes(ids) {
  if (ids.length > 5)
    return [ids, [], ...ids.flatMap((id) => [[id], ids.filter((other) => other !== id)])];
  return range(0, 2 ** ids.length - 1).map((mask) => ids.filter((_, bit) => mask & (1 << bit)));
}

for (const game of games) {
  describe(game.title, () => {
    const counts = range(game.minPlayers, game.maxPlayers);

    test("every count and mix of boxes gives a sound result or a named shortage", () => {
      for (const on of boxMixes(idsOf(game.expansions))) {
        for (const count of range(game.minPlayers, playerRange(game, on).max)) {
          const settings = settingsOf(game, count, { on });
          const outcome = drawSetup(game, settings, count);
          if (outcome.ok) assertSound(game, settings, outcome.setup);
          else
            assert.ok(
              on.length < game.expansions.length &&
                outcome.problems.every(({ kind, type }) => kind === "notEnough" && game.terms[type])
            );
        }
      }
    });

    test("with any exclusions, the check and the draw agree, and a result is sound", () => {
      const settings = fc.oneof({ arbitrary: anySettings(game), weight: 5 }, tightSettings(game));
      holds(300, settings, fc.array(seeds, { minLength: 3, maxLength: 3 }), (chosen, someSeeds) => {
        for (const seed of someSeeds) {
          const outcome = drawSetup(game, chosen, seed);
          assert.deepEqual(outcome.problems ?? [], checkSettings(game, chosen));
          if (outcome.ok) assertSound(game, chosen, outcome.setup);
        }
      });
    });

    test("the order of the catalogue and of the settings changes nothing", () => {
      const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });
      holds(
        40,
        anySettings(game),
        seeds,
        shuffled(game.components),
        shuffled(game.expansions),
        (settings, seed, components, expansions) => {
          const reversed = {
            ...settings,
            enabledExpansionIds: settings.enabledExpansionIds.toReversed(),
            excludedComponentIds: settings.excludedComponentIds.toReversed(),
          };
          assert.deepEqual(
            drawSetup({ ...game, components, expansions }, reversed, seed),
            drawSetup(game, settings, seed)
          );
        }
      );
    });

    test("everything listed under Exclusions can be drawn", () => {
      for (const count of counts) {
        const drawn = new Set(draws(600, game, count).flatMap((setup) => idsIn(setup)));
        const listed = excludableComponents(game, settingsOf(game, count));
        assert.deepEqual(
          idsOf(listed).filter((id) => !drawn.has(id)),
          []
        );
        assert.ok(listed.every(({ type }) => game.terms[type].nameKo));
      }
    });

    test("a result survives storage and a link, with exclusions and rotations", () => {
      holds(100, anySettings(game), seeds, fc.array(fc.nat(9)), (settings, seed, taps) => {
        const outcome = drawSetup(game, settings, seed);
        if (!outcome.ok) return;
        const setup = taps.reduce(rotateSector, outcome.setup);
        const stamp = { id: "1", createdAt: "2027-01-06T00:00:00.000Z" };
        const stored = v.parse(resultSchema, JSON.parse(JSON.stringify({ ...setup, ...stamp })));
        assert.deepEqual(stored, { ...setup, ...stamp });
        assert.match(encodeShare(stored), /^[\w-]+$/);
        assert.deepEqual(openShare(encodeShare(stored), games), { ok: true, setup });
      });
    });

    test("a token cut or changed anywhere never gives another setup", () => {
      const excluded = idsOf(excludableComponents(game, settingsOf(game, 2))).slice(-1);
      const setup = rotateSector(draw(game, settingsOf(game, 2, { excluded }), 3), 0);
      const token = encodeShare(setup);
      for (const index of range(0, token.length - 1)) {
        const [before, after] = [token.slice(0, index), token.slice(index + 1)];
        for (const damaged of [
          before,
          after,
          before + after,
          ...[..."0123456789abcdefghijklmnopqrstuvwxyzA_-. %"].map((char) => before + char + after),
        ]) {
          const opened = openShare(damaged, games);
          assert.deepEqual(
            opened,
            opened.ok ? { ok: true, setup } : { ok: false, reason: "malformed" },
            damaged
          );
        }
      }
    });

    test("with default settings a link is under 120 characters", () => {
      const token = encodeShare(draw(game, settingsOf(game, game.maxPlayers), 2 ** 32 - 1));
      assert.ok(`https://board-game-setup-randomizer.example.org/s/${token}`.length < 120);
    });

    test("its data and results are as pinned for this dataVersion", () => {
      assert.deepEqual(
        pinOf(game),
        readPins()[game.id],
        "Raise dataVersion, then run `npm run pin`"
      );
    });

    test("every heading, note and description has Korean", () => {
      const untranslated = [
        ...game.headings.filter(({ nameKo }) => !nameKo),
        ...game.notes.filter(({ textKo }) => !textKo),
        ...game.components.filter(({ name, nameKo }) => !nameKo && /\d.* |: /.test(name)),
        ...game.components.filter(
          ({ detail, detailKo }) =>
            detail && !detailKo && !game.expansions.some(({ name }) => name === detail)
        ),
      ];
      assert.deepEqual(untranslated, []);
    });
  });
}
