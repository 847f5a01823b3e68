import type { Game } from "../model/game";
import { ageOfInnovation } from "./age-of-innovation";
import { arnak } from "./arnak";
import { gaiaProject } from "./gaia-project";
import { recipe } from "./recipe";
import type { Ruleset } from "../model/ruleset";

const RULESETS = new Map<string, Ruleset>([
  ["age-of-innovation", ageOfInnovation],
  ["arnak", arnak],
  ["gaia-project", gaiaProject],
  ["recipe", recipe],
]);

/**
 * Rises whenever an older engine would deal some game wrongly. The server adds it to each
 * ruleset's name, so that such an app finds the name unknown and asks for an update.
 */
const EDITION = 2;

export function withEdition(game: Pick<Game, "ruleset">): string {
  return `${rulesetNameOf(game)}@${EDITION}`;
}

/** The name without its edition. Undefined for an edition newer than this engine. */
export function rulesetNameOf({ ruleset }: Pick<Game, "ruleset">): string | undefined {
  const [name, edition = 1] = ruleset.split("@");
  return Number(edition) <= EDITION ? name : undefined;
}

export function rulesetOf(game: Pick<Game, "ruleset">): Ruleset | undefined {
  return RULESETS.get(rulesetNameOf(game) ?? "");
}

/** False for a game that needs a newer version of the app. */
export function canDraw(game: Pick<Game, "ruleset">): boolean {
  return rulesetOf(game) !== undefined;
}
