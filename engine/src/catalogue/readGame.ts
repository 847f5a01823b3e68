import * as v from "valibot";
import { type Game, gameSchema, listingSchema } from "../model/game";
import { canDraw } from "../rulesets";
import { type Fault, faultsOfIssues } from "./audit";
import { findFaults } from "./gameFaults";

export type GameReading = { ok: true; game: Game } | { ok: false; faults: Fault[] };

/** Lists whose entries cannot change a draw. */
const DISPLAY_LISTS = ["notes", "views", "turnLabels"];

/**
 * Validates one catalogue entry for the app. A newer server may send more than this engine knows,
 * so unknown fields are ignored, and a note or view that it cannot follow is left out. A game with
 * a newer ruleset may have any shape, so only its listing is read.
 */
export function readGame(entry: unknown): GameReading {
  const listing = v.safeParse(listingSchema, entry);
  if (listing.success && !canDraw(listing.output)) {
    return parseGame({ ...listing.output, expansions: [], components: [] });
  }
  const reading = parseGame(entry);
  if (reading.ok) return reading;

  const faulty = new Set(reading.faults.map(({ field }) => field.split(".", 2).join(".")));
  const pruned = { ...(entry as Record<string, unknown>) };
  let hasPruned = false;
  for (const list of DISPLAY_LISTS) {
    const items = pruned[list];
    if (!Array.isArray(items)) continue;
    const kept = items.filter((_, index) => !faulty.has(`${list}.${index}`));
    hasPruned ||= kept.length < items.length;
    pruned[list] = kept;
  }
  return hasPruned ? readGame(pruned) : reading;
}

export function parseGame(entry: unknown): GameReading {
  const parsed = v.safeParse(gameSchema, entry);
  const faults = parsed.success ? findFaults(parsed.output) : faultsOfIssues(parsed.issues);
  return parsed.success && faults.length === 0
    ? { ok: true, game: parsed.output }
    : { ok: false, faults };
}
