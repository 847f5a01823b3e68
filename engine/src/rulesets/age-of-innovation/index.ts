import * as v from "valibot";
import { flagSchema, wholeNumber } from "../../model/primitives";
import type { Ruleset } from "../../model/ruleset";
import { DISCIPLINES, dummyLevels } from "./dummy";
import { planAgeOfInnovation } from "./plan";

const buildingSchema = v.picklist(["workshop", "guild", "school", "palace-university"]);

export const ageOfInnovation: Ruleset = {
  plan: planAgeOfInnovation,
  reads: {
    attrs: {
      map: { side: v.picklist(["small", "large"]) },
      palace: { number: wholeNumber(1, 99), fixed: flagSchema },
      roundScoring: {
        discipline: v.picklist(DISCIPLINES),
        building: v.optional(buildingSchema),
        latestRound: v.optional(wholeNumber(1, 6)),
        levels: v.optional(wholeNumber(1, 12)),
      },
      finalScoring: { building: buildingSchema },
      bookAction: { books: wholeNumber(1, 9) },
    },
    options: { procedure: ["draft", "standard"], mapSide: ["large", "small"] },
  },
  figures: { names: DISCIPLINES, of: dummyLevels },
};
