import * as v from "valibot";
import { idSchema, idsSchema, keySchema, playerCountSchema, wholeNumber } from "./primitives";

const indexSchema = wholeNumber(0, 10_000);

/** Some places of a setup: a step's, narrowed to a seat, and then to `count` from `index` on. */
const targetSchema = v.object({
  key: keySchema,
  seat: v.optional(playerCountSchema),
  index: v.optional(indexSchema),
  /** 1 by default. */
  count: v.optional(indexSchema),
});

// A link is written without the game at hand, so an edit also keeps the numbers that a link uses.

const redrawSchema = v.object({
  kind: v.literal("redraw"),
  ...targetSchema.entries,
  keyNumber: indexSchema,
  /** What this redraw added to the setup's exclusions. */
  excludedIds: idsSchema,
  thrownBackIds: idsSchema,
});

const chooseSchema = v.object({
  kind: v.literal("choose"),
  ...targetSchema.entries,
  keyNumber: indexSchema,
  id: idSchema,
  idNumber: indexSchema,
});

const adaptSchema = v.object({
  kind: v.literal("adapt"),
  playerCountBefore: playerCountSchema,
  /** The other settings that it changed, as `settings/switches.ts` numbers them. */
  switched: v.array(indexSchema),
});

export const editSchema = v.variant("kind", [redrawSchema, chooseSchema, adaptSchema]);

export type Target = v.InferOutput<typeof targetSchema>;
export type Edit = v.InferOutput<typeof editSchema>;
export type RedrawEdit = v.InferOutput<typeof redrawSchema>;

/** One way in which a setup differs from the one before. */
export interface Change extends Target {
  /** The component that came, or that left. Absent where the whole target changed. */
  id?: string;
  /** Its place has gone, so nothing came instead. */
  hasLeft?: boolean;
}
