import { choicesSchema, DEFAULT_CHOICES, setupSchema, timestampSchema } from "@randomizer/engine";
import * as v from "valibot";
import { type GameHistory, STEP_KINDS } from "./gameHistory";
import { fromFormat1, fromFormat2 } from "./migrations";

const resultSchema = v.object({
  id: v.string(),
  createdAt: timestampSchema,
  names: v.fallback(v.optional(v.array(v.string())), undefined),
  ...setupSchema.entries,
});

const undoStepSchema = v.object({
  id: v.string(),
  kind: v.picklist(STEP_KINDS),
  currentId: v.nullable(v.string()),
  choices: v.optional(choicesSchema),
  edited: v.optional(
    v.object({
      fields: v.partial(resultSchema),
      absent: v.array(v.string()),
      editCount: v.optional(v.number()),
    })
  ),
});

const historySchema = v.object({
  usedAt: v.fallback(v.number(), 0),
  choices: v.fallback(choicesSchema, DEFAULT_CHOICES),
  draws: v.fallback(v.array(v.unknown()), []),
  currentId: v.fallback(v.nullable(v.string()), null),
  undoSteps: v.fallback(v.array(undoStepSchema), []),
  isShortened: v.fallback(v.boolean(), false),
});

/** Reads the newest format that is there. Each field and each draw stands or falls by itself. */
export function readHistory(
  format3: unknown,
  format2?: unknown,
  format1Choices?: unknown,
  format1Result?: unknown
): GameHistory {
  const source =
    format3 instanceof Object
      ? format3
      : format2 instanceof Object
        ? fromFormat2(format2)
        : fromFormat1(format1Choices, format1Result);
  const stored = v.parse(historySchema, { ...source });
  const draws = stored.draws.flatMap((draw) => {
    const parsed = v.safeParse(resultSchema, draw);
    return parsed.success ? parsed.output : [];
  });
  return { ...stored, draws };
}
