import assert from "node:assert/strict";
import { checkSettings, drawSetup, excludableComponents, notesFor, settingsFor } from "../..";
import * as fc from "fast-check";
import { guideGame } from "../../../../backend/src/testing/guideGame";
import { fixtureGames } from "../../../../backend/src/testing/standIn";

export const games = [...fixtureGames(), guideGame()];
export const gameOf = (id) => games.find((game) => game.id === id);
export const range = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);
export const idsOf = (items) => items.map(({ id }) => id);

/** Settings with the boxes in `on` (all, by default). `only` keeps just these pieces of a type. */
export function settingsOf(
  game,
  playerCount,
  { on = idsOf(game.expansions), excluded = [], only = [], options } = {}
) {
  const types = game.components.filter(({ id }) => only.includes(id)).map(({ type }) => type);
  const rest = game.components.filter(({ id, type }) => types.includes(type) && !only.includes(id));
  return {
    gameId: game.id,
    playerCount,
    enabledExpansionIds: on,
    excludedComponentIds: [...excluded, ...idsOf(rest)],
    ...(options && { options }),
  };
}

export const problemsOf = (game, ...args) => checkSettings(game, settingsOf(game, ...args));

export function draw(game, settings, seed) {
  const outcome = drawSetup(game, settings, seed);
  assert.deepEqual(outcome.problems, undefined);
  return outcome.setup;
}

/** The setups of seeds 1 to `count`. */
export const draws = (count, game, ...args) => {
  const settings = settingsOf(game, ...args);
  return range(1, count).map((seed) => draw(game, settings, seed));
};

export const dealtOf = ({ sections, seats }) => [
  ...sections,
  ...seats.flatMap(({ hands }) => hands),
];

/** Every id that the step `key` dealt, seat by seat. Without a key, every id dealt. */
export const idsIn = (setup, key?) =>
  dealtOf(setup).flatMap((dealt) => (!key || dealt.key === key ? dealt.componentIds : []));

export const seeds = fc.integer({ min: 0, max: 2 ** 32 - 1 });

/** Any count, boxes and options, with anything from no exclusions to nearly all. */
export const anySettings = (game) =>
  fc
    .record({
      playerCount: fc.integer({ min: game.minPlayers, max: game.maxPlayers }),
      disabledExpansionIds: fc.subarray(idsOf(game.expansions)),
      excludedComponentIds: fc.oneof(
        fc.subarray(idsOf(game.components), { maxLength: Math.min(12, game.components.length) }),
        fc.subarray(idsOf(game.components))
      ),
      options: fc.record(
        Object.fromEntries(
          game.options.map(({ id, values }) => [id, fc.constantFrom(...idsOf(values))])
        )
      ),
    })
    .map((choices) => settingsFor(game, choices));

/** Settings in which no further piece can be excluded, which is where dealers go wrong. */
export const tightSettings = (game) =>
  anySettings(game).chain((loose) => {
    const start = { ...loose, excludedComponentIds: [] };
    const ids = idsOf(excludableComponents(game, start));
    return fc.shuffledSubarray(ids, { minLength: ids.length }).map((order) =>
      order.reduce((settings, id) => {
        const next = { ...settings, excludedComponentIds: [...settings.excludedComponentIds, id] };
        return checkSettings(game, next).length === 0 ? next : settings;
      }, start)
    );
  });

export const holds = (numRuns, ...property) =>
  fc.assert(fc.property(...property), { seed: 1, numRuns });

export const notesOf = (game, setup) =>
  notesFor(game, setup)
    .map(({ text }) => text)
    .join("\n");

/** No options, then each other value of each option. */
export const optionMixes = (game) => [
  undefined,
  ...game.options.flatMap(({ id, values }) => values.slice(1).map((value) => ({ [id]: value.id }))),
];
