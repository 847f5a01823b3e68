import * as v from "valibot";
import { colorSchema } from "./color";
import { isIconName } from "./icons";
import type { Kit, Silhouette } from "./kit";
import { type Panel, panelSchema } from "./panel";

const iconSchema = v.pipe(
  v.string(),
  v.check(isIconName, ({ input }) => `No icon is named "${input}"`)
);

const plainEmblemSchema = v.strictObject({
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

/** Either plain, or a tile: a silhouette with symbols on its face. */
export interface Emblem extends v.InferOutput<typeof plainEmblemSchema> {
  silhouette?: Silhouette;
  face?: Panel[];
}
export type Cover = v.InferOutput<typeof coverSchema>;

/** Replaces each name with the kit's drawing, so that an emblem can be drawn on its own. */
export function emblemSchema({ symbols, silhouettes }: Kit): v.GenericSchema<unknown, Emblem> {
  const silhouetteSchema = v.pipe(
    v.string(),
    v.check(
      (name) => Object.hasOwn(silhouettes, name),
      ({ input }) => `No silhouette is named "${input}"`
    ),
    v.transform((name) => silhouettes[name])
  );
  return v.strictObject({
    ...plainEmblemSchema.entries,
    silhouette: v.optional(silhouetteSchema),
    face: v.optional(v.array(panelSchema(symbols))),
  });
}

/** What is wrong with an emblem whose fields are each valid, once it has its type's defaults. */
export function conflictIn({ silhouette, face, ...plain }: Emblem): string | undefined {
  if (!silhouette) return face && `A "face" needs a "silhouette"`;
  const [plainField] = Object.keys(plain);
  if (plainField) return `"${plainField}" does not go with a "silhouette"`;
  if (face && face.length > silhouette.panels.length) {
    return `The "face" has ${face.length} panels, and its silhouette ${silhouette.panels.length}`;
  }
  return undefined;
}
