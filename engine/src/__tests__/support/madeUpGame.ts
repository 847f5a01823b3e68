import assert from "node:assert/strict";
import { readGame } from "../..";

/** A catalogue entry. `pieces` gives how many there are of each type: hero-1, hero-2 and so on. */
export function entryOf(pieces, steps, { attrsOf = () => ({}), ...extra } = {}) {
  return {
    id: "made-up",
    title: "Made Up",
    coverUrl: "",
    minPlayers: 1,
    maxPlayers: 12,
    dataVersion: 1,
    ruleset: "recipe",
    expansions: [],
    components: Object.entries(pieces).flatMap(([type, count]) =>
      Array.from({ length: count }, (_, index) => ({
        id: `${type}-${index + 1}`,
        gameId: "made-up",
        type,
        name: type,
        imageUrl: "",
        attrs: attrsOf(index + 1, type),
      }))
    ),
    recipe: { steps: steps.map((step) => ({ key: step.type, to: "seats", count: 1, ...step })) },
    ...extra,
  };
}

export function gameOf(...args) {
  const reading = readGame(entryOf(...args));
  assert.deepEqual(reading.faults, undefined);
  return reading.game;
}

export const settingsOf = (playerCount, excludedComponentIds = []) => ({
  gameId: "made-up",
  playerCount,
  enabledExpansionIds: [],
  excludedComponentIds,
});
