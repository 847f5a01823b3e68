import * as v from "valibot";
import { parseJson } from "../../utils/parseJson";
import { edit, type Entry, storedTexts, useStorage, valueOf } from "../storage/entries";
import {
  type Change,
  type GameRecord,
  readRecord,
  type Update,
  withChange,
  withoutChange,
  withoutHistory,
} from "./gameHistory";

const PREFIX = "2/game/";

/** With the catalogue's cache, this keeps storage under 5 MB. Android holds 6. */
const MAX_TOTAL_SIZE = 1_500_000;

const changeIdsSchema = v.object({ changes: v.array(v.object({ id: v.string() })) });

export function recordEntry(gameId: string): Entry<GameRecord> {
  return {
    key: PREFIX + gameId,
    earlierKeys: [`1/choices/${gameId}`, `1/result/${gameId}`],
    read: readRecord,
  };
}

export function recordOf(gameId: string): GameRecord {
  return valueOf(recordEntry(gameId));
}

export function useRecord<T>(gameId: string, select: (record: GameRecord) => T): T {
  return useStorage(() => select(recordOf(gameId)));
}

/** Starts with the time, so that ids sort by age. */
export function newId(): string {
  return `${Date.now()}-${Math.random().toString(36).slice(2, 8)}`;
}

/** Every change to a game's choices or draws goes through here, so Undo can take back any. */
export function change(
  gameId: string,
  kind: Change["kind"],
  updateOf: (record: GameRecord) => Update
): void {
  const id = newId();
  edit(recordEntry(gameId), (record) => withChange(record, { id, kind }, updateOf(record)));
  makeRoom(gameId);
}

/** Returns what kind of change it took back. */
export function undo(gameId: string): Change["kind"] | undefined {
  const last = recordOf(gameId).changes.at(-1);
  if (last) edit(recordEntry(gameId), (record) => withoutChange(record, last.id));
  return last?.kind;
}

/** Past the cap, the games changed longest ago give up their history. */
function makeRoom(gameInUse: string): void {
  const texts = storedTexts(PREFIX);
  let excess = texts.reduce((total, [, text]) => total + text.length, -MAX_TOTAL_SIZE);
  if (excess <= 0) return;
  const others = texts
    .map(([gameId, text]) => ({ gameId, size: text.length, usedAt: lastChangeIn(text) }))
    .filter(({ gameId }) => gameId !== gameInUse)
    .sort((a, b) => a.usedAt - b.usedAt);
  for (const { gameId, size } of others) {
    if (excess <= 0) break;
    edit(recordEntry(gameId), withoutHistory);
    excess -= size - JSON.stringify(recordOf(gameId)).length;
  }
}

/** Skips the check of the draws, which for every game at once would hold up a tap. */
function lastChangeIn(text: string): number {
  const stored = v.safeParse(changeIdsSchema, parseJson(text));
  return stored.success ? parseInt(stored.output.changes.at(-1)?.id ?? "0", 10) : 0;
}
