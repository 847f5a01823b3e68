import * as v from "valibot";
import {
  attrsSchema,
  idSchema,
  idsSchema,
  keySchema,
  playerCountSchema,
  wholeNumber,
} from "./primitives";

// Strict objects throughout: a field that this engine would ignore could make its deal illegal.

/** A test of the settings. Every part that is given must hold. */
export const conditionSchema = v.strictObject({
  players: v.optional(v.array(playerCountSchema)),
  withAny: v.optional(idsSchema),
  withAll: v.optional(idsSchema),
  without: v.optional(idsSchema),
});

const idPairsSchema = v.array(v.strictTuple([idSchema, idSchema]));

const recipeStepSchema = v.strictObject({
  /** Of the steps that share a key, the first whose condition holds is dealt. */
  key: keySchema,
  type: keySchema,
  when: v.optional(conditionSchema),
  to: v.picklist(["table", "seats"]),
  count: wholeNumber(0, 50),
  /** Adds one piece per player to `count`. */
  plusPlayers: v.optional(v.boolean()),
  where: v.optional(attrsSchema),
  optional: v.optional(v.boolean()),
  bundledBy: v.optional(keySchema),
  banned: v.optional(idPairsSchema),
  avoided: v.optional(idPairsSchema),
});

export const recipeSchema = v.strictObject({
  steps: v.pipe(v.array(recipeStepSchema), v.nonEmpty(), v.maxLength(50)),
  firstPlayer: v.optional(v.union([v.literal("random"), v.strictObject({ lowest: keySchema })])),
});

export type Condition = v.InferOutput<typeof conditionSchema>;
export type RecipeStep = v.InferOutput<typeof recipeStepSchema>;
export type Recipe = v.InferOutput<typeof recipeSchema>;

export function matchesWhere({ where = {} }: RecipeStep, attrs: Record<string, unknown>): boolean {
  return Object.entries(where).every(([attr, value]) => attrs[attr] === value);
}
