import { sum } from "../../lists";
import type { Game } from "../../model/game";
import type { Setup } from "../../model/setup";

export const DISCIPLINES = ["banking", "law", "engineering", "medicine"] as const;

const FIRST_LEVEL = 2;
const ROUNDS_WITH_REWARDS = 5;

/** Where the two-player dummy's markers start: each reward's levels are added to its discipline. */
export function dummyLevels({ components }: Game, { sections }: Setup): Record<string, number> {
  const rounds = sections.find(({ key }) => key === "roundScoring")?.componentIds ?? [];
  const tiles = components.filter(({ id }) => rounds.slice(0, ROUNDS_WITH_REWARDS).includes(id));
  return Object.fromEntries(
    DISCIPLINES.map((discipline) => {
      const own = tiles.filter(({ attrs }) => attrs.discipline === discipline);
      return [discipline, FIRST_LEVEL + sum(own.map(({ attrs }) => Number(attrs.levels)))];
    })
  );
}
