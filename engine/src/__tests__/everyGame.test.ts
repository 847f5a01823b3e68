import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  checkSettings,
  componentsIn,
  drawSetup,
  encodeShare,
  excludableComponents,
  layOutResult,
  notesFor,
  openShare,
  playerRange,
  setupSchema,
  rotateSector,
} from "..";
import * as fc from "fast-check";
import * as v from "valibot";
import {
  anySettings,
  draw,
  draws,
  games,
  holds,
  idsIn,
  idsOf,
  problemsOf,
  range,
  seeds,
  settingsOf,
  tightSettings,
} from "./support/games";
import { assertSound } from "./support/soundness";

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

    test("with any exclusions, the check and the draw agree, and a result is sound", async () => {
      const settings = fc.oneof({ arbitrary: anySettings(game), weight: 5 }, tightSettings(game));
      await holds(
        300,
        settings,
        fc.array(seeds, { minLength: 3, maxLength: 3 }),
        (chosen, someSeeds) => {
          // The engine has kept no check of a copy, so this one is made afresh.
          const problems = checkSettings({ ...game }, chosen);
          for (const seed of someSeeds) {
            const outcome = drawSetup(game, chosen, seed);
            assert.deepEqual(outcome.problems ?? [], problems);
            if (outcome.ok) assertSound(game, chosen, outcome.setup);
          }
        }
      );
    });

    test("the order of the catalogue and of the settings changes nothing", async () => {
      const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });
      await holds(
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
        const drawn = new Set(draws(900, game, count).flatMap((setup) => idsIn(setup)));
        const listed = excludableComponents(game, settingsOf(game, count));
        assert.deepEqual(
          idsOf(listed).filter((id) => !drawn.has(id)),
          []
        );
        assert.ok(listed.every(({ type }) => game.terms[type].nameKo));
      }
    });

    test("a result survives storage and a link, with exclusions and rotations", async () => {
      await holds(100, anySettings(game), seeds, fc.array(fc.nat(9)), (settings, seed, taps) => {
        const outcome = drawSetup(game, settings, seed);
        if (!outcome.ok) return;
        const setup = taps.reduce(rotateSector, outcome.setup);
        const stored = v.parse(setupSchema, JSON.parse(JSON.stringify(setup)));
        assert.deepEqual(stored, setup);
        assert.match(encodeShare(stored), /^[\w-]+$/);
        assert.deepEqual(openShare(encodeShare(stored), games), { ok: true, setup });
      });
    });

    test("a token cut or changed anywhere never gives another setup", () => {
      const count = Math.max(2, game.minPlayers);
      const spare = (id) => problemsOf(game, count, { excluded: [id] }).length === 0;
      const excluded = idsOf(excludableComponents(game, settingsOf(game, count)))
        .filter(spare)
        .slice(-1);
      const setup = rotateSector(draw(game, settingsOf(game, count, { excluded }), 3), 0);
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

    test("a result shows each dealt piece once, under every option, and every note", async () => {
      await holds(100, anySettings(game), seeds, (settings, seed) => {
        const { setup } = drawSetup(game, settings, seed);
        if (!setup) return;
        const { seats, leading, sections, notes } = layOutResult(game, setup);
        const all = [...leading, ...sections];
        const shown = [
          ...seats.flatMap(({ hands }) => hands.flatMap(({ components }) => components)),
          ...all.flatMap(({ blocks }) => blocks.flatMap(componentsIn)),
        ].filter(({ target }) => target);
        assert.deepEqual(idsOf(shown).sort(), idsIn(setup).sort());
        const texts = [...notes, ...all.flatMap((section) => section.notes)].map(
          ({ text }) => text
        );
        assert.deepEqual(
          texts.toSorted(),
          notesFor(game, setup)
            .map(({ text }) => text)
            .sort()
        );
        assert.doesNotMatch(String(texts), /[{}]|NaN|undefined|at random/);
      });
    });

    test("every name, heading, note and description has Korean", () => {
      const untranslated = [
        ...game.headings.filter(({ nameKo }) => !nameKo),
        ...game.notes.filter(({ textKo }) => !textKo),
        ...[...game.components, ...game.expansions].filter(({ nameKo }) => !nameKo),
        ...game.components.filter(({ detail, detailKo }) => detail && !detailKo),
      ];
      assert.deepEqual(untranslated, []);
    });
  });
}
