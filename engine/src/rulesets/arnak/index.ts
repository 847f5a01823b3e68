import * as v from "valibot";
import { playerCountSchema, wholeNumber } from "../../model/primitives";
import type { Ruleset } from "../../model/ruleset";
import { planArnak } from "./plan";

export const arnak: Ruleset = {
  plan: planArnak,
  reads: {
    attrs: {
      templeSide: { kind: v.picklist(["board", "overlay"]) },
      resource: { seat: playerCountSchema },
      campSite: { position: wholeNumber(1, 5) },
    },
    options: {},
  },
};
