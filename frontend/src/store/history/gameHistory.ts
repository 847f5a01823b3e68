import {
  type Choices,
  choicesSchema,
  DEFAULT_CHOICES,
  resultSchema,
  type SetupResult,
} from "@randomizer/engine";
import * as v from "valibot";

export const RECENT_DRAWS = 20;
export const UNDO_DEPTH = 30;

const CHANGE_KINDS = [
  "draw",
  "redraw",
  "handEdit",
  "link",
  "recent",
  "settings",
  "players",
  "boxes",
  "options",
  "exclusions",
] as const;

/** What Undo needs to take one change back. Each field is as it was before. */
const changeSchema = v.object({
  id: v.string(),
  kind: v.picklist(CHANGE_KINDS),
  currentId: v.nullable(v.string()),
  choices: v.optional(choicesSchema),
  /** The fields of the current draw that the change edited. */
  edited: v.optional(v.partial(resultSchema)),
});

export type Change = v.InferOutput<typeof changeSchema>;

/** All that a host has chosen and drawn for one game. Lists run from oldest to newest. */
export interface GameRecord {
  choices: Choices;
  draws: SetupResult[];
  currentId: string | null;
  changes: Change[];
}

/** What a change sets. A result with a new id joins the draws, and any result becomes current. */
export interface Update {
  choices?: Choices;
  result?: SetupResult;
}

const storedSchema = v.object({
  choices: v.fallback(choicesSchema, DEFAULT_CHOICES),
  draws: v.fallback(v.array(v.unknown()), []),
  currentId: v.fallback(v.nullable(v.string()), null),
  changes: v.fallback(v.array(changeSchema), []),
});

/** Each field and each draw stands or falls by itself. Format 1 had two entries and one result. */
export function readRecord(json: unknown, oldChoices?: unknown, oldResult?: unknown): GameRecord {
  const { id: currentId } = Object(oldResult) as { id?: unknown };
  const source =
    json instanceof Object ? json : { choices: oldChoices, draws: [oldResult], currentId };
  const stored = v.parse(storedSchema, { ...source });
  const draws = stored.draws.flatMap((draw) => {
    const parsed = v.safeParse(resultSchema, draw);
    return parsed.success ? parsed.output : [];
  });
  return { ...stored, draws };
}

export function currentOf({ draws, currentId }: GameRecord): SetupResult | undefined {
  return draws.find(({ id }) => id === currentId);
}

export function withChange(
  record: GameRecord,
  stamp: Pick<Change, "id" | "kind">,
  { choices = record.choices, result = currentOf(record) }: Update
): GameRecord {
  const current = currentOf(record);
  const hasNewChoices = JSON.stringify(choices) !== JSON.stringify(record.choices);
  const edited = current && result?.id === current.id ? fieldsBefore(current, result) : undefined;
  const isSame = !hasNewChoices && !edited && result?.id === current?.id;
  // Opening a link always counts, since the screen must then say whose result it shows.
  if (isSame && stamp.kind !== "link") return record;

  const change: Change = {
    ...stamp,
    currentId: record.currentId,
    ...(hasNewChoices && { choices: record.choices }),
    ...(edited && { edited }),
  };
  const isKnown = record.draws.some(({ id }) => id === result?.id);
  return withoutStaleDraws({
    choices: hasNewChoices ? choices : record.choices,
    draws:
      result && !isKnown
        ? [...record.draws, result]
        : record.draws.map((draw) => (edited && draw.id === result?.id ? result : draw)),
    currentId: result?.id ?? null,
    changes: [...record.changes, change].slice(-UNDO_DEPTH),
  });
}

/** Takes back the last change, unless another tab has made one since. A draw stays in the list. */
export function withoutChange(record: GameRecord, changeId: string): GameRecord {
  const change = record.changes.at(-1);
  if (change?.id !== changeId) return record;
  const { currentId, choices = record.choices, edited } = change;
  return withoutStaleDraws({
    choices,
    draws: record.draws.map((draw) =>
      edited && draw.id === currentId ? { ...draw, ...edited } : draw
    ),
    currentId,
    changes: record.changes.slice(0, -1),
  });
}

/** Keeps only the choices and the current draw. */
export function withoutHistory(record: GameRecord): GameRecord {
  const draws = record.draws.filter(({ id }) => id === record.currentId);
  const isBare = draws.length === record.draws.length && record.changes.length === 0;
  return isBare ? record : { ...record, draws, changes: [] };
}

/** An older draw stays while it is current, or while Undo can lead back to it. */
function withoutStaleDraws(record: GameRecord): GameRecord {
  const needed = [record, ...record.changes].map(({ currentId }) => currentId);
  const firstRecent = record.draws.length - RECENT_DRAWS;
  const draws = record.draws.filter(({ id }, index) => index >= firstRecent || needed.includes(id));
  return { ...record, draws };
}

function fieldsBefore(before: SetupResult, after: SetupResult): Change["edited"] {
  const now = new Map(Object.entries(after));
  const fields = Object.entries(before).filter(
    ([name, value]) =>
      value !== now.get(name) && JSON.stringify(value) !== JSON.stringify(now.get(name))
  );
  return fields.length > 0 ? Object.fromEntries(fields) : undefined;
}
