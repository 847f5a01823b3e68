import * as v from "valibot";

export const MAX_SEED = 0xffffffff;

/** Ids travel inside links and file paths, so they keep to a small alphabet. */
export const idSchema = v.pipe(
  v.string(),
  v.maxLength(64),
  v.regex(/^[a-z0-9]+(?:-[a-z0-9]+)*$/, "An id is lowercase letters and digits joined by hyphens")
);

export const idsSchema = v.array(idSchema);

/** The name of a component type, an attribute or a step. */
export const keySchema = v.pipe(
  v.string(),
  v.regex(/^[a-z][a-zA-Z0-9-]{0,63}$/, "A key is letters, digits and hyphens, starting lowercase")
);

export const textSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(500));

/** Empty where there is no such text. */
export const optionalTextSchema = v.nullish(v.pipe(v.string(), v.maxLength(500)), "");

export function wholeNumber(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

export const playerCountSchema = wholeNumber(1, 20);
export const dataVersionSchema = wholeNumber(1, Number.MAX_SAFE_INTEGER);
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const attrsSchema = v.record(keySchema, v.union([v.string(), v.number()]));

export function isSeed(value: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= MAX_SEED;
}

export const labelSchema = v.object({ name: textSchema, nameKo: optionalTextSchema });
export type Label = v.InferOutput<typeof labelSchema>;

/** An attribute that is 1 where it holds, and otherwise absent. */
export const flagSchema = v.optional(v.literal(1));
