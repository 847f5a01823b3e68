import * as v from "valibot";
import type { Game, Listing } from "../model/game";
import type { Ruleset } from "../model/ruleset";
import { commonSetupSchema, type Hand, handsOf, type Setup } from "../model/setup";
import { ageOfInnovation } from "./age-of-innovation";
import { arnak } from "./arnak";
import { gaiaProject } from "./gaia-project";
import { recipe } from "./recipe";

const RULESETS = new Map<string, Ruleset>([
  ["age-of-innovation", ageOfInnovation],
  ["arnak", arnak],
  ["gaia-project", gaiaProject],
  ["recipe", recipe],
]);

export const EXTRAS = [...RULESETS.values()].flatMap(({ extras }) => extras ?? []);

export const setupSchema: typeof commonSetupSchema = v.object(
  Object.assign({}, commonSetupSchema.entries, ...EXTRAS.map(({ schema }) => schema))
);

/** What was dealt, and then what a ruleset adds. */
export function shownHandsOf(setup: Setup): Hand[] {
  return [...handsOf(setup), ...EXTRAS.flatMap((extras) => extras.handsOf(setup))];
}

/** The newest edition that this engine can deal. */
const EDITION = 3;

/**
 * The ruleset's name, with the oldest edition of the engine that deals this game rightly. An
 * older app finds that name unknown, and asks for an update for this game alone.
 */
export function withEdition(game: Game): string {
  const edition = game.recipe?.steps.some(({ distinctBy }) => distinctBy) ? 3 : 2;
  return `${rulesetNameOf(game)}@${edition}`;
}

export function rulesetNameOf({ ruleset }: Pick<Listing, "ruleset">): string {
  return ruleset.split("@")[0] ?? "";
}

/** Whatever the edition, so that a saved result can still be shown. */
export function rulesetOf(game: Pick<Listing, "ruleset">): Ruleset | undefined {
  return RULESETS.get(rulesetNameOf(game));
}

/** False for a game that needs a newer version of the app. */
export function canDraw(game: Pick<Listing, "ruleset">): boolean {
  const [, edition = 1] = game.ruleset.split("@");
  return rulesetOf(game) !== undefined && Number(edition) <= EDITION;
}
