import * as v from "valibot";
import { idSchema, idsSchema, playerCountSchema, wholeNumber } from "../../model/primitives";
import type { Setup } from "../../model/setup";

const deepSpacePlacementSchema = v.object({
  tileId: idSchema,
  side: v.picklist(["solid", "outlined"]),
  /** In steps of 120° clockwise. */
  rotation: wholeNumber(0, 2),
});

const lostFleetSchema = v.object({
  /** By hole: a spaceship's id, "asteroid", "protoplanet" or "empty". */
  interspaces: idsSchema,
  /** By slot, clockwise around the board. */
  deepSpace: v.array(deepSpacePlacementSchema),
  threeStepColors: v.array(v.object({ seat: playerCountSchema, componentIds: idsSchema })),
});

export const extrasEntries = {
  /** By position: the rotations before anyone turned a sector. */
  drawnRotations: v.optional(v.array(wholeNumber(0, 5))),
  lostFleet: v.optional(lostFleetSchema),
};

export type DeepSpacePlacement = v.InferOutput<typeof deepSpacePlacementSchema>;
export type LostFleet = v.InferOutput<typeof lostFleetSchema>;

/** Any setup will do, since only Gaia Project's have these fields. */
export interface GaiaSetup extends Setup {
  drawnRotations?: number[];
  lostFleet?: LostFleet;
}
