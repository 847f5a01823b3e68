import type * as v from "valibot";
import type { Plan, PlanInput } from "./plan";
import type { Game } from "./game";
import type { Setup } from "./setup";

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
}
