import * as v from "valibot";
import { conditionSchema } from "./condition";
import { idSchema, keySchema, labelSchema, optionalTextSchema, wholeNumber } from "./primitives";

const titleEntries = { name: optionalTextSchema, nameKo: optionalTextSchema };

/** The next `count` components that a step dealt, or all that are left. */
const takeSchema = v.strictObject({ key: keySchema, count: v.optional(wholeNumber(1, 80)) });

const blockEntries = {
  ...titleEntries,
  /** A component whose picture and name head the block, such as the board that it lies on. */
  on: v.optional(idSchema),
  when: v.optional(conditionSchema),
  take: v.pipe(v.array(takeSchema), v.nonEmpty()),
};

const blockSchema = v.variant("shape", [
  v.strictObject({
    shape: v.literal("list"),
    ...blockEntries,
    /** The first component stands at the bottom. */
    upward: v.optional(v.boolean()),
  }),
  v.strictObject({
    shape: v.literal("grid"),
    ...blockEntries,
    columns: v.union([wholeNumber(1, 12), v.pipe(v.array(labelSchema), v.nonEmpty())]),
    /** A short row stands on top, spread over the columns. */
    shortRowOnTop: v.optional(v.boolean()),
  }),
  /** Repeats `take` until the components run out. */
  v.strictObject({ shape: v.literal("sets"), ...blockEntries }),
  /** Every component of the type in a row, in the order of an attribute, with the drawn ones marked. */
  v.strictObject({ shape: v.literal("marks"), ...blockEntries, along: keySchema }),
]);

/** One part of a result. Without a name it takes the heading of its first key. */
export const viewSchema = v.strictObject({
  ...titleEntries,
  blocks: v.pipe(v.array(blockSchema), v.nonEmpty(), v.maxLength(20)),
});

export type View = v.InferOutput<typeof viewSchema>;
export type Block = v.InferOutput<typeof blockSchema>;
