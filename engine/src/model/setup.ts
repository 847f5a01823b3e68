import * as v from "valibot";
import {
  dataVersionSchema,
  idSchema,
  idsSchema,
  keySchema,
  MAX_SEED,
  playerCountSchema,
  timestampSchema,
  wholeNumber,
} from "./primitives";

const settingsSchema = v.object({
  gameId: idSchema,
  playerCount: playerCountSchema,
  enabledExpansionIds: idsSchema,
  excludedComponentIds: idsSchema,
});

/** Settings as a host keeps them. Naming the boxes that are off lets a new box start on. */
export const choicesSchema = v.object({
  playerCount: playerCountSchema,
  disabledExpansionIds: idsSchema,
  excludedComponentIds: idsSchema,
});

const sectionSchema = v.object({ key: keySchema, type: keySchema, componentIds: idsSchema });

const seatSchema = v.object({
  seat: playerCountSchema,
  componentIds: idsSchema,
  /** The same ids, by the step that dealt them. */
  hands: v.array(sectionSchema),
});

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

const setupSchema = v.object({
  gameId: idSchema,
  dataVersion: dataVersionSchema,
  seed: wholeNumber(0, MAX_SEED),
  settings: settingsSchema,
  /** Lets a link name the boxes that are off, when those are fewer. */
  disabledExpansionIds: idsSchema,
  sections: v.array(sectionSchema),
  seats: v.array(seatSchema),
  /** Absent where the rules or the seat order say who starts. */
  startingSeat: v.optional(playerCountSchema),
  mapLayout: v.nullable(v.array(placementSchema)),
  /** By position: the rotations before anyone turned a sector. */
  drawnRotations: v.optional(v.array(sectorRotationSchema)),
  lostFleet: v.optional(lostFleetSchema),
});

export const resultSchema = v.object({
  id: v.string(),
  createdAt: timestampSchema,
  ...setupSchema.entries,
});

export type SetupSettings = v.InferOutput<typeof settingsSchema>;
export type Choices = v.InferOutput<typeof choicesSchema>;
export type Section = v.InferOutput<typeof sectionSchema>;
export type Seat = v.InferOutput<typeof seatSchema>;
export type Placement = v.InferOutput<typeof placementSchema>;
export type DeepSpacePlacement = v.InferOutput<typeof deepSpacePlacementSchema>;
export type LostFleet = v.InferOutput<typeof lostFleetSchema>;
export type Setup = v.InferOutput<typeof setupSchema>;
export type SetupResult = v.InferOutput<typeof resultSchema>;
