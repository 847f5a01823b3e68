import type { Ruleset } from "../../model/ruleset";
import { planRecipe } from "./plan";

export const recipe: Ruleset = { plan: planRecipe };
