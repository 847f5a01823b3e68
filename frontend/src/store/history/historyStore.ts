import { edit, type Entry, storedTexts, valueOf } from "../storage/entries";
import { useInFocus } from "../storage/useInFocus";
import {
  type GameHistory,
  type UndoStep,
  type Update,
  withChange,
  withoutChange,
  withoutOlderDraws,
  withoutUndo,
} from "./gameHistory";
import { readHistory } from "./readHistory";

const PREFIX = "3/game/";
const FORMAT_2_PREFIX = "2/game/";

/** With the catalogue's cache, this keeps storage under 5 MB. Android holds 6. */
const MAX_TOTAL_SIZE = 1_500_000;

export function historyEntry(gameId: string): Entry<GameHistory> {
  return {
    key: PREFIX + gameId,
    earlierKeys: [FORMAT_2_PREFIX + gameId, `1/choices/${gameId}`, `1/result/${gameId}`],
    read: readHistory,
  };
}

export function historyOf(gameId: string): GameHistory {
  return valueOf(historyEntry(gameId));
}

export function useHistory<T>(gameId: string, select: (history: GameHistory) => T): T {
  return useInFocus(() => select(historyOf(gameId)));
}

export function newId(): string {
  return `${Date.now()}-${Math.random().toString(36).slice(2, 8)}`;
}

/** Every change to a game's choices or draws goes through here, so Undo can take back any. */
export function change(
  gameId: string,
  kind: UndoStep["kind"],
  updateOf: (history: GameHistory) => Update
): void {
  const id = newId();
  editInUse(gameId, (history) => withChange(history, { id, kind }, updateOf(history)));
  makeRoom(gameId);
}

/** Returns what kind of change it took back. */
export function undo(gameId: string): UndoStep["kind"] | undefined {
  const last = historyOf(gameId).undoSteps.at(-1);
  if (last) editInUse(gameId, (history) => withoutChange(history, last.id));
  return last?.kind;
}

function editInUse(gameId: string, update: (history: GameHistory) => GameHistory): void {
  const usedAt = Date.now();
  edit(historyEntry(gameId), (history) => {
    const after = update(history);
    return after === history ? history : { ...after, usedAt };
  });
}

/** Past the cap, other games give up their Undo steps and then their older draws, oldest first. */
function makeRoom(gameInUse: string): void {
  const texts = [...storedTexts(PREFIX), ...storedTexts(FORMAT_2_PREFIX)];
  let excess = texts.reduce((total, [, text]) => total + text.length, -MAX_TOTAL_SIZE);
  if (excess <= 0) return;
  const others = texts
    .map(([gameId, text]) => ({ gameId, size: text.length, ...glanceAt(text) }))
    .filter(({ gameId }) => gameId !== gameInUse)
    .sort((a, b) => a.usedAt - b.usedAt);

  const shrink = (games: typeof others, cut: (history: GameHistory) => GameHistory): void => {
    for (const game of games) {
      if (excess <= 0) return;
      edit(historyEntry(game.gameId), cut);
      const size = JSON.stringify(historyOf(game.gameId)).length;
      excess -= game.size - size;
      game.size = size;
    }
  };
  shrink(
    others.filter(({ hasUndo }) => hasUndo),
    withoutUndo
  );
  shrink(
    others.filter(({ hasOlderDraws }) => hasOlderDraws),
    withoutOlderDraws
  );
}

/** Reads the stored text as it stands, since parsing every game's would hold up a tap. */
function glanceAt(text: string): { usedAt: number; hasUndo: boolean; hasOlderDraws: boolean } {
  // Format 2 has no `usedAt`, but the id of its last change starts with the time.
  const [, time] = /"usedAt":(\d+)/.exec(text) ?? /^.*"id":"(\d+)/.exec(text) ?? [];
  return {
    usedAt: Number(time ?? 0),
    hasUndo: !text.includes('"undoSteps":[]'),
    hasOlderDraws: text.indexOf('"createdAt"') !== text.lastIndexOf('"createdAt"'),
  };
}
