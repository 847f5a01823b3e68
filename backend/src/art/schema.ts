import * as v from "valibot";
import { isIconName } from "./icons";

const colorSchema = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i, "A color looks like #1a2b3c"));
const iconSchema = v.pipe(
  v.string(),
  v.check(isIconName, ({ input }) => `No icon is named "${input}"`)
);

export const emblemSchema = v.strictObject({
  color: v.optional(colorSchema),
  icon: v.optional(iconSchema),
  /** A second, smaller icon in the corner. */
  badge: v.optional(iconSchema),
  /** A printed or key number. */
  label: v.optional(
    v.pipe(v.string(), v.regex(/^[ -~]{1,4}$/, "A label is 1 to 4 ASCII characters"))
  ),
});

export const coverSchema = v.strictObject({
  from: colorSchema,
  to: colorSchema,
  icon: iconSchema,
  ink: colorSchema,
  motif: v.picklist(["hexes", "rays", "stars", "waves"]),
});

export type Emblem = v.InferOutput<typeof emblemSchema>;
export type Cover = v.InferOutput<typeof coverSchema>;
