import * as v from "valibot";
import { conditionSchema } from "./condition";
import {
  attrsSchema,
  dataVersionSchema,
  idSchema,
  idsSchema,
  keySchema,
  labelSchema,
  optionalTextSchema,
  playerCountSchema,
  textSchema,
} from "./primitives";
import { recipeSchema } from "./recipe";
import { viewSchema } from "./view";

/** Copies count too. */
export const MAX_COMPONENTS = 2000;

/** A line that says more than a name does. */
const detailEntries = { detail: optionalTextSchema, detailKo: optionalTextSchema };

const expansionSchema = v.object({
  id: idSchema,
  gameId: idSchema,
  ...labelSchema.entries,
  ...detailEntries,
  /** This player count, and every higher one, needs this expansion. */
  neededFromPlayers: v.optional(playerCountSchema),
  /** Nothing is drawn from this expansion while that one is off. */
  requiresExpansionId: v.optional(idSchema),
});

const componentSchema = v.object({
  id: idSchema,
  gameId: idSchema,
  expansionId: v.nullish(idSchema, null),
  type: keySchema,
  ...labelSchema.entries,
  ...detailEntries,
  imageUrl: v.string(),
  attrs: v.optional(attrsSchema, () => ({})),
});

/** A choice of procedure. Its first value is the default. */
const optionSchema = v.object({
  id: keySchema,
  ...labelSchema.entries,
  values: v.pipe(
    v.array(v.object({ id: idSchema, ...labelSchema.entries, ...detailEntries })),
    v.minLength(2),
    v.maxLength(6)
  ),
  when: v.optional(v.omit(conditionSchema, ["options"])),
});

const termSchema = v.object({
  ...labelSchema.entries,
  /** These components have no printed names, so their `name` only describes them. */
  unnamed: v.optional(v.boolean()),
  /** A result leaves these components' details to their sheets. */
  brief: v.optional(v.boolean()),
});

/** What goes with each place in the order of play, such as a team or a starting space. */
const turnLabelsSchema = v.object({
  when: v.optional(conditionSchema),
  labels: v.array(labelSchema),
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
  /** Puts it with the map, on every player's card, or beside the order of play. */
  about: v.optional(v.picklist(["map", "players", "order"])),
  when: v.optional(
    v.strictObject({
      ...conditionSchema.entries,
      drawnAny: v.optional(idsSchema),
      drawnAll: v.optional(idsSchema),
      /** The keys in which `drawnAny` and `drawnAll` look. By default, all. */
      drawnIn: v.optional(v.array(keySchema)),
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
  expansions: v.fallback(v.array(labelSchema), () => []),
});

export const gameSchema = v.object({
  ...listingSchema.entries,
  expansions: v.pipe(v.array(expansionSchema), v.maxLength(100)),
  components: v.pipe(v.array(componentSchema), v.maxLength(MAX_COMPONENTS)),
  /** Plural names of component types, and of groups such as Gaia Project's boards. */
  terms: v.optional(v.record(keySchema, termSchema), () => ({})),
  /** The type that players know a setup by. By default, the first that is dealt to seats. */
  mainType: v.optional(keySchema),
  /** In the order that the table is set up. */
  headings: v.optional(v.array(headingSchema), () => []),
  notes: v.optional(v.array(noteSchema), () => []),
  options: v.optional(v.pipe(v.array(optionSchema), v.maxLength(10)), () => []),
  views: v.optional(v.array(viewSchema), () => []),
  turnLabels: v.optional(v.array(turnLabelsSchema), () => []),
  recipe: v.optional(recipeSchema),
});

export type Listing = v.InferOutput<typeof listingSchema>;
export type Option = v.InferOutput<typeof optionSchema>;
export type Expansion = v.InferOutput<typeof expansionSchema>;
export type Component = v.InferOutput<typeof componentSchema>;
export type Note = v.InferOutput<typeof noteSchema>;
export type Game = v.InferOutput<typeof gameSchema>;
