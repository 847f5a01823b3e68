import * as v from "valibot";
import { type Game, gameSchema, type Listing, listingSchema } from "../model/game";
import { canDraw } from "../rulesets";
import { type Fault, faultsOfIssues } from "./audit";
import { findFaults } from "./gameFaults";

export type GameReading = { ok: true; game: Game } | { ok: false; faults: Fault[] };

/** Lists whose entries cannot change a draw. */
const DISPLAY_LISTS = ["notes", "views", "turnLabels"];

/**
 * Validates one catalogue entry for the app. A newer server may send more than this engine knows,
 * so unknown fields are ignored, and a note or view that it cannot follow is left out.
 */
export function readGame(entry: unknown): GameReading {
  const listing = readListing(entry);
  if (!listing || canDraw(listing)) return readLeniently(entry);
  // A newer edition cannot be drawn, but its names and views can still show a saved result.
  const shown = readLeniently({ ...(entry as object), recipe: undefined });
  return shown.ok ? shown : parseGame({ ...listing, expansions: [], components: [] });
}

/** What the list of games needs, at a small part of the cost of reading the whole game. */
export function readListing(entry: unknown): Listing | undefined {
  const parsed = v.safeParse(listingSchema, entry);
  return parsed.success ? parsed.output : undefined;
}

function readLeniently(entry: unknown): GameReading {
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
  return hasPruned ? readLeniently(pruned) : reading;
}

export function parseGame(entry: unknown): GameReading {
  const parsed = v.safeParse(gameSchema, entry);
  const faults = parsed.success ? findFaults(parsed.output) : faultsOfIssues(parsed.issues);
  return parsed.success && faults.length === 0
    ? { ok: true, game: parsed.output }
    : { ok: false, faults };
}
