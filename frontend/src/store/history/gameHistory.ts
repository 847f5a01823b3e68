import { type Choices, encodeShare, type Setup } from "@randomizer/engine";
import isEqual from "lodash/isEqual";

const RECENT_DRAWS = 20;
const UNDO_DEPTH = 30;

export interface SetupResult extends Setup {
  id: string;
  createdAt: string;
  /** By seat. They change no draw. */
  names?: string[];
}

/** The kinds that edit the current result in place, and whose changes are marked. */
export const EDIT_KINDS = ["redraw", "choose", "update"] as const;

export const STEP_KINDS = [
  ...EDIT_KINDS,
  "draw",
  "handEdit",
  "link",
  "recent",
  "settings",
  "players",
  "expansions",
  "options",
  "exclusions",
  "played",
] as const;

/** What Undo needs to take one change back. Each field is as it was before. */
export interface UndoStep {
  id: string;
  kind: (typeof STEP_KINDS)[number];
  currentId: string | null;
  choices?: Choices;
  edited?: ResultBefore;
}

/** How the current result differed. Its edits only ever grow, so their number is enough. */
interface ResultBefore {
  fields: Partial<SetupResult>;
  absent: string[];
  editCount?: number;
}

/** All that a host has chosen and drawn for one game. */
export interface GameHistory {
  /** In milliseconds. */
  usedAt: number;
  choices: Choices;
  /** By last use, the latest last. */
  draws: SetupResult[];
  currentId: string | null;
  undoSteps: UndoStep[];
  /** Draws were dropped to save room. */
  isShortened: boolean;
}

/** What a change sets. A result with a new id joins the draws, and any result becomes current. */
export interface Update {
  choices?: Choices;
  result?: SetupResult;
}

export function currentOf({ draws, currentId }: GameHistory): SetupResult | undefined {
  return draws.find(({ id }) => id === currentId);
}

/** The last step, if it edited the current result. */
export function lastEditOf({ undoSteps }: GameHistory): UndoStep | undefined {
  const last = undoSteps.at(-1);
  return EDIT_KINDS.some((kind) => kind === last?.kind) ? last : undefined;
}

function isSameSetup(a: Setup, b: Setup): boolean {
  return a.seed === b.seed && encodeShare(a) === encodeShare(b);
}

/** The latest first, and each setup once. */
export function recentDrawsOf({ draws }: GameHistory): SetupResult[] {
  return draws
    .filter((draw, index) => !draws.slice(index + 1).some((later) => isSameSetup(draw, later)))
    .slice(-RECENT_DRAWS)
    .reverse();
}

export function withChange(
  history: GameHistory,
  stamp: Pick<UndoStep, "id" | "kind">,
  { choices = history.choices, result: given = currentOf(history) }: Update
): GameHistory {
  const current = currentOf(history);
  const isNew = given && !history.draws.some(({ id }) => id === given.id);
  const twin = isNew ? history.draws.find((draw) => isSameSetup(draw, given)) : undefined;
  const result = twin ? { ...twin, names: given?.names ?? twin.names } : given;

  const hasNewChoices = choices !== history.choices;
  const edited = current && result?.id === current.id ? resultBefore(current, result) : undefined;
  if (!hasNewChoices && !edited && result?.id === current?.id) return history;

  const step: UndoStep = {
    ...stamp,
    currentId: history.currentId,
    ...(hasNewChoices && { choices: history.choices }),
    ...(edited && { edited }),
  };
  const undoSteps = [...history.undoSteps, step].slice(-UNDO_DEPTH);
  return withCurrent({ ...history, choices, undoSteps }, result);
}

/** Takes back the last change, unless another tab has made one since. A draw stays in the list. */
export function withoutChange(history: GameHistory, stepId: string): GameHistory {
  const step = history.undoSteps.at(-1);
  if (step?.id !== stepId) return history;
  const { currentId, choices = history.choices } = step;
  const result = currentOf({ ...history, currentId });
  const undoSteps = history.undoSteps.slice(0, -1);
  return withCurrent({ ...history, choices, undoSteps }, result && undone(result, step));
}

/** A result as it was before a step. */
export function undone(result: SetupResult, { edited }: UndoStep): SetupResult {
  if (!edited) return result;
  const { fields, absent, editCount } = edited;
  const kept = Object.entries(result).filter(([name]) => !absent.includes(name));
  const edits = result.edits && { edits: result.edits.slice(0, editCount) };
  return { ...(Object.fromEntries(kept) as SetupResult), ...fields, ...edits };
}

/** Relabels the current result. That is no step of its own, and Undo leaves it. */
export function withNames(history: GameHistory, names: string[]): GameHistory {
  const current = currentOf(history);
  return current ? withCurrent(history, { ...current, names }) : history;
}

export function withoutUndo(history: GameHistory): GameHistory {
  return withCurrent({ ...history, undoSteps: [] }, currentOf(history));
}

export function withoutOlderDraws(history: GameHistory): GameHistory {
  const draws = history.draws.filter(({ id }) => id === history.currentId);
  return draws.length === history.draws.length ? history : { ...history, draws, isShortened: true };
}

/** Using a draw renews its place. One past the recent ones stays while Undo can lead back to it. */
function withCurrent(history: GameHistory, result?: SetupResult): GameHistory {
  const others = history.draws.filter(({ id }) => id !== result?.id);
  const all = result ? [...others, result] : others;
  const needed = history.undoSteps.map(({ currentId }) => currentId);
  const firstRecent = all.length - RECENT_DRAWS;
  return {
    ...history,
    draws: all.filter(({ id }, index) => index >= firstRecent || needed.includes(id)),
    currentId: result?.id ?? null,
    isShortened: history.isShortened && firstRecent < 0,
  };
}

function resultBefore(before: SetupResult, after: SetupResult): ResultBefore | undefined {
  const changed = (Object.keys({ ...before, ...after }) as (keyof SetupResult)[]).filter(
    (name) => !isEqual(before[name], after[name])
  );
  if (changed.length === 0) return undefined;
  const names = changed.filter((name) => name !== "edits");
  const present = names.filter((name) => before[name] !== undefined);
  return {
    fields: Object.fromEntries(present.map((name) => [name, before[name]])),
    absent: names.filter((name) => !present.includes(name)),
    editCount: before.edits?.length,
  };
}
