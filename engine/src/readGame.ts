import * as v from "valibot";
import { type Fault, faultsOfIssues, findFaults } from "./model/faults";
import { type Game, gameSchema, listingSchema } from "./model/game";
import { canDraw } from "./rulesets";

export type GameReading = { ok: true; game: Game } | { ok: false; faults: Fault[] };

/**
 * Validates one catalogue entry. A game whose ruleset is newer than this engine may have any
 * shape, so only its listing is read.
 */
export function readGame(entry: unknown): GameReading {
  const listing = v.safeParse(listingSchema, entry);
  const isNewer = listing.success && !canDraw(listing.output);
  const parsed = v.safeParse(
    gameSchema,
    isNewer ? { ...listing.output, expansions: [], components: [] } : entry
  );
  const faults = parsed.success ? findFaults(parsed.output) : faultsOfIssues(parsed.issues);
  return parsed.success && faults.length === 0
    ? { ok: true, game: parsed.output }
    : { ok: false, faults };
}
