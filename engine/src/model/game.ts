import * as v from "valibot";
import {
  attrsSchema,
  dataVersionSchema,
  idSchema,
  idsSchema,
  keySchema,
  optionalTextSchema,
  playerCountSchema,
  textSchema,
} from "./primitives";
import { conditionSchema, recipeSchema } from "./recipe";

const labelSchema = v.object({ name: textSchema, nameKo: optionalTextSchema });

const expansionSchema = v.object({
  id: idSchema,
  gameId: idSchema,
  ...labelSchema.entries,
  /** This player count, and every higher one, needs this box. */
  neededFromPlayers: v.optional(playerCountSchema),
  /** Nothing is drawn from this box while that one is off. */
  requiresExpansionId: v.optional(idSchema),
});

const componentSchema = v.object({
  id: idSchema,
  gameId: idSchema,
  expansionId: v.nullish(idSchema, null),
  type: keySchema,
  ...labelSchema.entries,
  /** What the piece does or needs, where its name does not say. */
  detail: optionalTextSchema,
  detailKo: optionalTextSchema,
  imageUrl: v.string(),
  attrs: v.optional(attrsSchema, () => ({})),
});

/** The heading of what one step dealt, and the name of each place that it fills. */
const headingSchema = v.object({
  key: keySchema,
  ...labelSchema.entries,
  places: v.optional(v.array(labelSchema)),
});

/** A line for the table. With `section`, it stands under that heading and nowhere else. */
const noteSchema = v.object({
  text: textSchema,
  textKo: optionalTextSchema,
  section: v.optional(keySchema),
  when: v.optional(
    v.strictObject({
      ...conditionSchema.entries,
      drawnAny: v.optional(idsSchema),
      drawnAll: v.optional(idsSchema),
      inOneSeat: v.optional(idsSchema),
    })
  ),
});

/** The part of a game that every version of the app can read, whatever the ruleset. */
export const listingSchema = v.object({
  id: idSchema,
  title: textSchema,
  titleKo: optionalTextSchema,
  /** Other titles that search should find. */
  aliases: v.optional(v.array(textSchema), () => []),
  coverUrl: v.string(),
  minPlayers: playerCountSchema,
  maxPlayers: playerCountSchema,
  dataVersion: dataVersionSchema,
  ruleset: textSchema,
});

export const gameSchema = v.object({
  ...listingSchema.entries,
  expansions: v.pipe(v.array(expansionSchema), v.maxLength(100)),
  components: v.pipe(v.array(componentSchema), v.maxLength(2000)),
  /** Plural names of component types, and of groups such as Gaia Project's boards. */
  terms: v.optional(v.record(keySchema, labelSchema), () => ({})),
  /** In the order that the table is set up. */
  headings: v.optional(v.array(headingSchema), () => []),
  notes: v.optional(v.array(noteSchema), () => []),
  recipe: v.optional(recipeSchema),
});

export type Label = v.InferOutput<typeof labelSchema>;
export type Expansion = v.InferOutput<typeof expansionSchema>;
export type Component = v.InferOutput<typeof componentSchema>;
export type Note = v.InferOutput<typeof noteSchema>;
export type Game = v.InferOutput<typeof gameSchema>;
