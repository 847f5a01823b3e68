import type { Ruleset } from "../draw/plan";
import type { Game } from "../model/game";
import { planAgeOfInnovation } from "./ageOfInnovation";
import { planArnak } from "./arnak";
import { planGaiaProject } from "./gaia-project/plan";
import { planRecipe } from "./recipe";

const RULESETS = new Map<string, Ruleset>([
  ["age-of-innovation", planAgeOfInnovation],
  ["arnak", planArnak],
  ["gaia-project", planGaiaProject],
  ["recipe", planRecipe],
]);

export function rulesetOf({ ruleset }: Pick<Game, "ruleset">): Ruleset | undefined {
  return RULESETS.get(ruleset);
}

/** False for a game that needs a newer version of the app. */
export function canDraw({ ruleset }: Pick<Game, "ruleset">): boolean {
  return RULESETS.has(ruleset);
}
