import assert from "node:assert/strict";
import { excludableComponents } from "../..";
import { innovationViolations } from "../../rulesets/age-of-innovation/__tests__/checker";
import { gaiaViolations } from "../../rulesets/gaia-project/__tests__/checker";
import { scytheViolations } from "../../rulesets/recipe/__tests__/scytheChecker";
import { dealtOf, idsIn, idsOf, range } from "./games";

const CHECKERS = {
  "age-of-innovation": innovationViolations,
  "gaia-project": gaiaViolations,
  scythe: scytheViolations,
};

/** The step that each of a recipe's keys must deal, read straight from the data. */
function recipeSteps({ recipe, options }, settings) {
  const { playerCount, enabledExpansionIds: on } = settings;
  const valueOf = (id) =>
    settings.options?.[id] ?? options.find((one) => one.id === id).values[0].id;
  const applies = ({ when = {} }) => {
    const { players = [playerCount], withAny, withAll = [], without = [] } = when;
    const isOn = (id) => on.includes(id);
    return (
      players.includes(playerCount) &&
      (!withAny || withAny.some(isOn)) &&
      withAll.every(isOn) &&
      !without.some(isOn) &&
      Object.entries(when.options ?? {}).every(([id, value]) => valueOf(id) === value)
    );
  };
  return new Map(
    recipe.steps
      .filter(applies)
      .toReversed()
      .map((step) => [step.key, step])
  );
}

function assertFollowsRecipe(game, setup, byId) {
  const { playerCount } = setup.settings;
  const steps = recipeSteps(game, setup.settings);
  for (const [key, { to, count, plusPlayers, optional, bundledBy, supplies }] of steps) {
    const sizes = dealtOf(setup)
      .filter((dealt) => dealt.key === key)
      .map(({ componentIds: ids }) =>
        bundledBy ? new Set(ids.map((id) => byId.get(id).attrs[bundledBy])).size : ids.length
      );
    const isSkipped = optional && sizes.length === 0;
    const hands = supplies || isSkipped ? sizes.length : to === "seats" ? playerCount : 1;
    assert.deepEqual(sizes, Array(hands).fill(count + (plusPlayers ? playerCount : 0)), key);
  }
  assert.ok(dealtOf(setup).every(({ key }) => steps.has(key)));
}

/** Fails unless `setup` is legal under `settings`, by generic rules and the game's own checker. */
export function assertSound(game, settings, setup) {
  const { playerCount, enabledExpansionIds, excludedComponentIds } = settings;
  const byId = new Map(game.components.map((piece) => [piece.id, piece]));
  const ids = idsIn(setup);
  const excludable = idsOf(excludableComponents(game, settings));
  const ownSets = game.recipe?.steps.filter(({ ownSet }) => ownSet).map(({ type }) => type) ?? [];
  for (const id of ids) {
    const { type, expansionId, attrs } = byId.get(id);
    const boxes = [expansionId, attrs.alsoInExpansionId];
    const copies = (attrs.copies ?? 1) * (ownSets.includes(type) ? playerCount : 1);
    assert.ok(
      !expansionId || boxes.some((box) => enabledExpansionIds.includes(box)),
      `${id}'s box is off`
    );
    assert.ok(!(excludable.includes(id) && excludedComponentIds.includes(id)), `${id} is excluded`);
    assert.ok(ids.filter((other) => other === id).length <= copies, `${id} is repeated`);
    assert.ok(
      (attrs.minPlayers ?? 1) <= playerCount && playerCount <= (attrs.maxPlayers ?? 99),
      `${id} does not suit the count`
    );
  }
  for (const { key } of dealtOf(setup)) {
    assert.ok(
      game.headings.some((heading) => heading.key === key),
      `${key} has no heading`
    );
  }
  const seats = range(1, playerCount);
  const hasTurns = playerCount > 1 && (!game.recipe || game.recipe.firstPlayer);
  assert.deepEqual(
    setup.seats.map(({ seat }) => seat),
    seats
  );
  assert.deepEqual(
    setup.turnOrder?.toSorted((a, b) => a - b),
    hasTurns ? seats : undefined
  );
  assert.deepEqual(CHECKERS[game.id]?.(setup) ?? [], []);
  if (game.recipe) assertFollowsRecipe(game, setup, byId);
}
