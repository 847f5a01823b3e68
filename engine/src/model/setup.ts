import * as v from "valibot";
import { optionValuesSchema } from "./condition";
import { editSchema } from "./edit";
import {
  dataVersionSchema,
  idSchema,
  idsSchema,
  keySchema,
  MAX_SEED,
  playerCountSchema,
  wholeNumber,
} from "./primitives";

/** The target keys that name no step. */
export const ALL_HANDS = "seats";
export const TURN_ORDER = "turnOrder";
export const MAP_KEY = "sectors";

const settingsSchema = v.object({
  gameId: idSchema,
  playerCount: playerCountSchema,
  enabledExpansionIds: idsSchema,
  excludedComponentIds: idsSchema,
  /** An option that is not named has its default. */
  options: v.optional(optionValuesSchema),
  /** Draws use as few of these as they can. */
  playedComponentIds: v.optional(idsSchema),
});

const sectionSchema = v.object({ key: keySchema, type: keySchema, componentIds: idsSchema });

const seatSchema = v.object({
  seat: playerCountSchema,
  componentIds: idsSchema,
  /** The same ids, by the step that dealt them. */
  hands: v.array(sectionSchema),
});

const placementSchema = v.object({
  sectorId: idSchema,
  position: wholeNumber(0, 9),
  rotation: wholeNumber(0, 5),
});

/** The fields that every game has. A ruleset may add extras. */
export const commonSetupSchema = v.object({
  gameId: idSchema,
  dataVersion: dataVersionSchema,
  seed: wholeNumber(0, MAX_SEED),
  /** What it is legal under now, which its edits may have changed since the draw. */
  settings: settingsSchema,
  /** Lets a link name the expansions that are off, when those are fewer. */
  disabledExpansionIds: idsSchema,
  sections: v.array(sectionSchema),
  seats: v.array(seatSchema),
  mapLayout: v.nullable(v.array(placementSchema)),
  /** Seat numbers in order of play. Absent in solo, and in a game without turns. */
  turnOrder: v.optional(v.array(playerCountSchema)),
  /** Absent only in format 1. */
  edits: v.optional(v.array(editSchema)),
  /** Present only in format 1, which had no `turnOrder`. */
  startingSeat: v.optional(playerCountSchema),
});

export type SetupSettings = v.InferOutput<typeof settingsSchema>;
export type Section = v.InferOutput<typeof sectionSchema>;
export type Seat = v.InferOutput<typeof seatSchema>;
export type Placement = v.InferOutput<typeof placementSchema>;
export type Setup = v.InferOutput<typeof commonSetupSchema>;

/** What one step dealt to the table, or to one seat. */
export interface Hand extends Section {
  seat?: number;
}

export function handsOf({ sections, seats }: Pick<Setup, "sections" | "seats">): Hand[] {
  return [
    ...sections,
    ...seats.flatMap(({ seat, hands }) => hands.map((hand) => ({ ...hand, seat }))),
  ];
}

export function dealtIdsOf({ sections, seats }: Setup): string[] {
  return [...sections, ...seats].flatMap(({ componentIds }) => componentIds);
}
