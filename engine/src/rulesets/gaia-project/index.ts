import * as v from "valibot";
import { flagSchema, keySchema, playerCountSchema, wholeNumber } from "../../model/primitives";
import type { Ruleset } from "../../model/ruleset";
import { extras } from "./extras";
import { freeFactions } from "./freeFactions";
import { planGaiaProject } from "./plan";

export const gaiaProject: Ruleset = {
  plan: planGaiaProject,
  extras,
  freeChoices: freeFactions,
  reads: {
    attrs: {
      faction: { board: keySchema, automa: flagSchema, usesTerraformingOrder: flagSchema },
      finalScoring: { minAsteroidsOnMap: v.optional(wholeNumber(1, 20)) },
      homeColor: { board: keySchema },
      scoringExtension: { printedUpToPlayers: v.optional(playerCountSchema) },
    },
    options: {
      factions: ["dealt", "pool", "chosen"],
      center: ["any", "low"],
      apart: ["home", "all"],
      extension: ["printed", "random"],
    },
  },
};
