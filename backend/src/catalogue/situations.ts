import { type Game, playerRange } from "@randomizer/engine";
import {
  type Condition,
  range,
  type Situation,
  situationOf,
  unique,
} from "@randomizer/engine/forServer";

const MAX_MIXES = 1024;

/**
 * Every situation that these conditions can tell apart: each count, with each mix of the
 * expansions and options that they name. Undefined if there are too many to try.
 */
export function situationsFor(
  game: Game,
  given: readonly (Condition | undefined)[]
): Situation[] | undefined {
  const named = given.flatMap((condition) => Object.keys(condition?.options ?? {}));
  const options = game.options.filter(({ id }) => named.includes(id));
  const expansionIds = unique(
    [...given, ...options.map(({ when }) => when)].flatMap(
      ({ withAny = [], withAll = [], without = [] } = {}) => [...withAny, ...withAll, ...without]
    )
  );
  const mixCount = options.reduce(
    (count, { values }) => count * values.length,
    2 ** expansionIds.length
  );
  if (mixCount > MAX_MIXES) return undefined;

  const offMixes = expansionIds.reduce<string[][]>(
    (mixes, id) => mixes.flatMap((off) => [off, [...off, id]]),
    [[]]
  );
  const optionMixes = options.reduce<Record<string, string>[]>(
    (mixes, { id, values }) =>
      mixes.flatMap((mix) => values.map((value) => ({ ...mix, [id]: value.id }))),
    [{}]
  );
  return offMixes.flatMap((off) => {
    const enabledExpansionIds = game.expansions
      .map(({ id }) => id)
      .filter((id) => !off.includes(id));
    const { min, max } = playerRange(game, enabledExpansionIds);
    const settings = { gameId: game.id, enabledExpansionIds, excludedComponentIds: [] };
    return range(max - min + 1, min).flatMap((playerCount) =>
      optionMixes.map((mix) => situationOf(game, { ...settings, playerCount, options: mix }))
    );
  });
}
