import type * as v from "valibot";
import type { Change } from "./edit";
import type { Game } from "./game";
import type { Plan, PlanInput } from "./plan";
import type { Hand, Setup } from "./setup";

export interface Ruleset {
  plan(input: PlanInput): Plan;
  /** What a coded ruleset reads from its game's data. A recipe declares that itself. */
  reads?: {
    /** By component type. A type that is not named has no attributes. */
    attrs: Record<string, v.ObjectEntries>;
    /** By option id: its values, the default first. */
    options: Record<string, readonly string[]>;
  };
  /** Numbers that follow from a setup, which notes name as `{name}`. */
  figures?: { names: readonly string[]; of(game: Game, setup: Setup): Record<string, number> };
  /** What the players choose among although it was not dealt. Notes treat it as dealt. */
  freeChoices?(input: PlanInput, setup: Setup): Hand[];
  extras?: Extras;
}

/**
 * The fields that a plan's `extras` adds to a setup. Links and storage have no game at hand, so
 * these functions are called on every game's setups.
 */
export interface Extras {
  schema: v.ObjectEntries;
  /** The values that a link's check covers. */
  fingerprintOf(setup: Setup): unknown[];
  /** What the table has changed by hand, as digits for a link. Empty if nothing. */
  handEditsOf(setup: Setup): string;
  withHandEdits(setup: Setup, digits: string): Setup;
  /** Components that a result shows although no step dealt them. */
  handsOf(setup: Setup): Hand[];
  changesBetween(before: Setup, after: Setup): Change[];
}
