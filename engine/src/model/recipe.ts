import * as v from "valibot";
import { conditionSchema, holds, type Situation } from "./condition";
import { attrsSchema, idSchema, keySchema, playerCountSchema, wholeNumber } from "./primitives";

// Strict objects throughout: a field that this engine would ignore could make its deal illegal.

const idPairsSchema = v.pipe(v.array(v.strictTuple([idSchema, idSchema])), v.maxLength(200));

const recipeStepSchema = v.strictObject({
  key: keySchema,
  type: keySchema,
  when: v.optional(conditionSchema),
  to: v.picklist(["table", "seats"]),
  count: wholeNumber(0, 50),
  /** Adds one component per player to `count`. */
  plusPlayers: v.optional(v.boolean()),
  where: v.optional(attrsSchema),
  optional: v.optional(v.boolean()),
  bundledBy: v.optional(keySchema),
  distinctBy: v.optional(keySchema),
  banned: v.optional(idPairsSchema),
  avoided: v.optional(idPairsSchema),
  /** Every seat has a set of these components to itself. */
  ownSet: v.optional(v.boolean()),
  /** Dealt only to a seat whose other components lack this attribute, with a value that no seat has. */
  supplies: v.optional(keySchema),
});

/** How play goes round: by an attribute of the seats' components, or through the seats as listed. */
const playOrderSchema = v.union([
  v.strictObject({ when: v.optional(conditionSchema), by: keySchema }),
  v.strictObject({ when: v.optional(conditionSchema), seats: v.array(playerCountSchema) }),
]);

export const recipeSchema = v.strictObject({
  steps: v.pipe(v.array(recipeStepSchema), v.nonEmpty(), v.maxLength(50)),
  firstPlayer: v.optional(v.union([v.literal("random"), v.strictObject({ lowest: keySchema })])),
  /** The first that suits the settings counts. With none, play goes clockwise. */
  playOrder: v.optional(v.array(playOrderSchema)),
});

export type RecipeStep = v.InferOutput<typeof recipeStepSchema>;
export type Recipe = v.InferOutput<typeof recipeSchema>;

/** Of the steps that share a key, the first whose condition holds. */
export function stepsInPlay(recipe: Recipe | undefined, situation: Situation): RecipeStep[] {
  const inPlay: RecipeStep[] = [];
  for (const step of recipe?.steps ?? []) {
    const isTaken = inPlay.some(({ key }) => key === step.key);
    if (!isTaken && holds(step.when, situation)) inPlay.push(step);
  }
  return inPlay;
}

export function matchesWhere({ where }: RecipeStep, attrs: Record<string, unknown>): boolean {
  for (const attr in where) if (attrs[attr] !== where[attr]) return false;
  return true;
}
