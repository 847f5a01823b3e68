import { seedAfter } from "../draw/finish";
import { type Blocked, blockedBy } from "../draw/prepare";
import { unique } from "../lists";
import type { Game } from "../model/game";
import type { Plan } from "../model/plan";
import { ALL_HANDS, MAP_KEY, type Setup, TURN_ORDER } from "../model/setup";
import { Random } from "../random";

/** Keeps a link short, and quick to open. */
export const MAX_EDITS = 100;

/** A setup of format 1, or from other game data, cannot be matched to the game's places. */
export function isFromOtherData(game: Game, setup: Setup): boolean {
  return !setup.edits || setup.dataVersion !== game.dataVersion;
}

/** Why a setup takes no edit of any kind. */
export function refusalToEdit(game: Game, setup: Setup): Blocked | undefined {
  if (setup.gameId !== game.id) return blockedBy({ kind: "wrongGame" });
  if (isFromOtherData(game, setup)) return blockedBy({ kind: "otherData" });
  const isFull = (setup.edits?.length ?? 0) >= MAX_EDITS;
  return isFull ? blockedBy({ kind: "tooManyEdits", max: MAX_EDITS }) : undefined;
}

/** Every key that a target can name. A link gives a key as its place in this list. */
export function targetKeysOf({ steps }: Plan): string[] {
  return [ALL_HANDS, TURN_ORDER, MAP_KEY, ...steps.map(({ key }) => key)];
}

export function randomForNextEdit({ seed, edits = [] }: Setup, stream: string): Random {
  return new Random(seedAfter(seed, edits.length + 1), stream);
}

/** What the setup's redraws have thrown back so far. */
export function rejectedIdsOf({ edits = [] }: Setup): string[] {
  return unique(edits.flatMap((edit) => (edit.kind === "redraw" ? edit.thrownBackIds : [])));
}

/** Whether the seed and settings that a setup shows would give its draw again. */
export function isRepeatedBySeed({ edits = [] }: Setup): boolean {
  return edits.every((edit) => edit.kind === "redraw" && edit.excludedIds.length === 0);
}
