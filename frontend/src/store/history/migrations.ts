import * as v from "valibot";

// These only rearrange stored JSON into today's format. `readHistory` then checks all of it.

/** Format 1 had an entry for the choices, and one for the only result. */
export function fromFormat1(choices: unknown, result: unknown): object {
  const { id } = Object(result) as { id?: unknown };
  return { choices, draws: [result], currentId: id };
}

const redrawsSchema = v.array(v.looseObject({ excludedIds: v.array(v.string()) }));

const drawSchema = v.looseObject({
  id: v.string(),
  settings: v.looseObject({ excludedComponentIds: v.array(v.string()) }),
  redraws: v.optional(redrawsSchema),
});

const changeSchema = v.looseObject({
  id: v.string(),
  kind: v.string(),
  currentId: v.unknown(),
  edited: v.optional(v.looseObject({ redraws: v.optional(redrawsSchema) })),
});

const format2Schema = v.looseObject({
  draws: v.fallback(v.array(v.fallback(v.optional(drawSchema), undefined)), []),
  changes: v.fallback(v.array(changeSchema), []),
});

type Draw = v.InferOutput<typeof drawSchema>;

/** Format 2 kept a draw's first settings, and each redraw's exclusions beside them. */
function settingsAfter({ settings }: Draw, redraws: v.InferOutput<typeof redrawsSchema>): object {
  const later = redraws.flatMap(({ excludedIds }) => excludedIds);
  return { ...settings, excludedComponentIds: [...settings.excludedComponentIds, ...later].sort() };
}

export function fromFormat2(stored: object): object {
  const { draws, changes, ...rest } = v.parse(format2Schema, { ...stored });
  const undoSteps = changes.map(({ kind, edited, ...change }) => {
    const draw = draws.find((one) => one?.id === change.currentId);
    const { redraws, ...fields } = edited ?? {};
    const settings = draw && redraws && { settings: settingsAfter(draw, redraws) };
    return {
      ...change,
      kind: kind === "boxes" ? "expansions" : kind,
      edited: edited && {
        fields: { ...fields, ...settings },
        absent: [],
        editCount: redraws?.length,
      },
    };
  });
  return {
    ...rest,
    usedAt: parseInt(changes.at(-1)?.id ?? "0", 10),
    undoSteps,
    draws: draws.map((draw) =>
      draw?.redraws
        ? {
            ...draw,
            settings: settingsAfter(draw, draw.redraws),
            edits: draw.redraws.map((redraw) => ({ kind: "redraw", ...redraw })),
          }
        : draw
    ),
  };
}
