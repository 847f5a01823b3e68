import * as v from "valibot";
import { idSchema, idsSchema, playerCountSchema, wholeNumber } from "../../model/primitives";

const sectorRotationSchema = wholeNumber(0, 5);

const placementSchema = v.object({
  sectorId: idSchema,
  position: wholeNumber(0, 9),
  rotation: sectorRotationSchema,
});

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
  mapLayout: v.nullable(v.array(placementSchema)),
  /** By position: the rotations before anyone turned a sector. */
  drawnRotations: v.optional(v.array(sectorRotationSchema)),
  lostFleet: v.optional(lostFleetSchema),
};

export type Placement = v.InferOutput<typeof placementSchema>;
export type DeepSpacePlacement = v.InferOutput<typeof deepSpacePlacementSchema>;
export type LostFleet = v.InferOutput<typeof lostFleetSchema>;
