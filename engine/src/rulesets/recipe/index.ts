import type { Ruleset } from "../ruleset";
import { planRecipe } from "./plan";

export const recipe: Ruleset = { plan: planRecipe };
