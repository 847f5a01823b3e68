import * as v from "valibot";
import { extrasEntries } from "../rulesets/extras";
import { optionValuesSchema } from "./condition";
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
  /** An option that is not named has its default. */
  options: v.optional(optionValuesSchema),
});

/** Settings as a host keeps them, which must outlast changes to the catalogue. */
export const choicesSchema = v.object({
  playerCount: playerCountSchema,
  disabledExpansionIds: idsSchema,
  /** The expansions that there were when the host last chose among them. */
  knownExpansionIds: v.optional(idsSchema),
  excludedComponentIds: idsSchema,
  options: v.fallback(v.optional(optionValuesSchema), undefined),
});

const sectionSchema = v.object({ key: keySchema, type: keySchema, componentIds: idsSchema });

const seatSchema = v.object({
  seat: playerCountSchema,
  componentIds: idsSchema,
  /** The same ids, by the step that dealt them. */
  hands: v.array(sectionSchema),
});

const targetSchema = v.object({
  key: keySchema,
  seat: v.optional(playerCountSchema),
  index: v.optional(wholeNumber(0, 2000)),
});

const redrawSchema = v.object({
  ...targetSchema.entries,
  /** Stands for the key in a link. */
  keyNumber: wholeNumber(0, 2000),
  /** What the host had excluded since the draw or redraw before. */
  excludedIds: idsSchema,
  thrownBackIds: idsSchema,
});

const setupSchema = v.object({
  gameId: idSchema,
  dataVersion: dataVersionSchema,
  seed: wholeNumber(0, MAX_SEED),
  settings: settingsSchema,
  /** Lets a link name the expansions that are off, when those are fewer. */
  disabledExpansionIds: idsSchema,
  sections: v.array(sectionSchema),
  seats: v.array(seatSchema),
  /** Seat numbers in order of play. Absent in solo, and in a game without turns. */
  turnOrder: v.optional(v.array(playerCountSchema)),
  /** Absent only in format 1. */
  redraws: v.optional(v.array(redrawSchema)),
  /** Present only in format 1, which had no `turnOrder`. */
  startingSeat: v.optional(playerCountSchema),
  ...extrasEntries,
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
export type Target = v.InferOutput<typeof targetSchema>;
export type Redraw = v.InferOutput<typeof redrawSchema>;
export type Setup = v.InferOutput<typeof setupSchema>;
export type SetupResult = v.InferOutput<typeof resultSchema>;

/** The target keys that name no step. */
export const ALL_HANDS = "seats";
export const TURN_ORDER = "turnOrder";

/** A list of components, with the seat that holds it. */
export interface Hand extends Section {
  seat?: number;
}

export function handsOf({ sections, seats }: Pick<Setup, "sections" | "seats">): Hand[] {
  return [
    ...sections,
    ...seats.flatMap(({ seat, hands }) => hands.map((hand) => ({ ...hand, seat }))),
  ];
}

/** What a setup keeps out: the exclusions of its draw, and those that its redraws added. */
export function exclusionsOf({ settings, redraws = [] }: Setup): string[] {
  return [...settings.excludedComponentIds, ...redraws.flatMap(({ excludedIds }) => excludedIds)];
}
