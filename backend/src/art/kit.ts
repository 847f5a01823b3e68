import * as v from "valibot";
import { colorSchema } from "./color";

const MAX_PATH_LENGTH = 1000;
const MAX_LAYERS = 16;
const MAX_PANELS = 4;

const coordinateSchema = v.pipe(v.number(), v.minValue(-400), v.maxValue(400));
const lengthSchema = v.pipe(v.number(), v.minValue(1), v.maxValue(400));
/** Left, top, width and height. */
const boxSchema = v.strictTuple([coordinateSchema, coordinateSchema, lengthSchema, lengthSchema]);

const layerSchema = v.pipe(
  v.strictObject({
    // Written into the SVG as it stands, so it must not be able to close its attribute.
    path: v.pipe(
      v.string(),
      v.maxLength(MAX_PATH_LENGTH, `A path has at most ${MAX_PATH_LENGTH} characters`),
      v.regex(/^M[MLHVCSQTAZ\d .,-]+$/i, "A path starts with M, and has only commands and numbers")
    ),
    fill: v.optional(colorSchema),
    stroke: v.optional(colorSchema),
    strokeWidth: v.optional(lengthSchema, 6),
  }),
  v.check(({ fill, stroke }) => Boolean(fill ?? stroke), "A layer needs a fill or a stroke")
);
const layersSchema = v.pipe(v.array(layerSchema), v.maxLength(MAX_LAYERS));

const symbolSchema = v.strictObject({
  /** The width and height that it takes in a row. */
  size: v.optional(v.strictTuple([lengthSchema, lengthSchema]), [100, 100]),
  layers: layersSchema,
  /** Where and how a number is written on it. */
  amount: v.optional(
    v.strictObject({ box: boxSchema, fill: colorSchema, outline: v.optional(colorSchema) })
  ),
  /** Where it carries other symbols. */
  holds: v.optional(boxSchema),
});

const silhouetteSchema = v.strictObject({
  layers: layersSchema,
  /** The areas that an emblem's `face` fills, in order. */
  panels: v.pipe(v.array(boxSchema), v.maxLength(MAX_PANELS)),
});

const nameSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z][a-z\d-]{0,63}$/, "A name is a lowercase letter, then letters, digits and hyphens")
);

/** The drawings from which one game's tiles are composed. */
export const kitSchema = v.object({
  symbols: v.optional(v.record(nameSchema, symbolSchema), {}),
  silhouettes: v.optional(v.record(nameSchema, silhouetteSchema), {}),
});

export type Box = v.InferOutput<typeof boxSchema>;
export type Layer = v.InferOutput<typeof layerSchema>;
export type TileSymbol = v.InferOutput<typeof symbolSchema>;
export type Silhouette = v.InferOutput<typeof silhouetteSchema>;
export type Kit = v.InferOutput<typeof kitSchema>;
