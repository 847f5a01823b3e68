import * as fc from "fast-check";
import { range } from "./games";
import { entryOf, settingsOf } from "./madeUpGame";

export const IDS = [...range(1, 5).map((n) => `card-${n}`), ...range(1, 3).map((n) => `mat-${n}`)];

const pairs = fc.array(fc.shuffledSubarray(IDS, { minLength: 2, maxLength: 2 }), { maxLength: 5 });
export const smallRecipes = fc
  .record({
    steps: fc.array(
      fc.record({
        type: fc.constantFrom("card", "card", "mat"),
        to: fc.constantFrom("table", "seats"),
        count: fc.constantFrom(1, 1, 2),
        where: fc.constantFrom(undefined, undefined, { odd: 1 }, { low: 1 }),
        distinctBy: fc.constantFrom(undefined, undefined, "board"),
        optional: fc.constantFrom(false, false, true),
      }),
      { minLength: 1, maxLength: 3 }
    ),
    banned: pairs,
    avoided: pairs,
    playerCount: fc.integer({ min: 1, max: 3 }),
    excluded: fc.subarray(IDS, { maxLength: 2 }),
  })
  .map(({ steps: bare, banned, avoided, playerCount, excluded }) => {
    const lastStepOf = (pair) =>
      bare.findLastIndex(({ type }) => pair.some((id) => id.startsWith(type)));
    const steps = bare.map((step, index) => ({
      ...step,
      key: `step${index}`,
      banned: banned.filter((pair) => lastStepOf(pair) === index),
      avoided: avoided.filter((pair) => lastStepOf(pair) === index),
    }));
    const attrsOf = (n) => ({ odd: n % 2, low: Number(n <= 2), ...(n < 4 && { board: n >> 1 }) });
    return [entryOf({ card: 5, mat: 3 }, steps, { attrsOf }), settingsOf(playerCount, excluded)];
  });
