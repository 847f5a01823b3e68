import * as v from "valibot";
import { idSchema, idsSchema, keySchema, playerCountSchema } from "./primitives";

/** From an option's id to a value's id. */
export const optionValuesSchema = v.record(keySchema, idSchema);

/** A test of the settings. Every part that is given must hold. */
export const conditionSchema = v.strictObject({
  players: v.optional(v.array(playerCountSchema)),
  withAny: v.optional(idsSchema),
  withAll: v.optional(idsSchema),
  without: v.optional(idsSchema),
  options: v.optional(optionValuesSchema),
});

export type Condition = v.InferOutput<typeof conditionSchema>;

/** What settings come to once expansions that lack their base, and hidden options, are discounted. */
export interface Situation {
  playerCount: number;
  expansionIds: readonly string[];
  /** Every option of the game, defaults included. */
  options: ReadonlyMap<string, string>;
}

export function holds(condition: Condition | undefined, situation: Situation): boolean {
  if (!condition) return true;
  const { players, withAny, withAll = [], without = [], options = {} } = condition;
  const isOn = (id: string): boolean => situation.expansionIds.includes(id);
  return (
    (players?.includes(situation.playerCount) ?? true) &&
    (withAny?.some(isOn) ?? true) &&
    withAll.every(isOn) &&
    !without.some(isOn) &&
    Object.entries(options).every(([id, value]) => situation.options.get(id) === value)
  );
}
