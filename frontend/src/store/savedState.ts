import { type Choices, choicesSchema, resultSchema, type SetupResult } from "@randomizer/engine";
import * as v from "valibot";
import { LANGUAGES } from "../i18n";
import { entitlementSchema } from "../services/billing";

export const LANGUAGE_CHOICES = ["system", ...LANGUAGES] as const;
export const THEME_CHOICES = ["system", "light", "dark"] as const;

const NOT_ENTITLED = { adFree: false, expiresAt: null, lastCheckedAt: new Date(0).toISOString() };

/** Each field falls back by itself, so a damaged one costs nothing else. */
const preferencesSchema = v.object({
  language: v.fallback(v.picklist(LANGUAGE_CHOICES), "system"),
  theme: v.fallback(v.picklist(THEME_CHOICES), "system"),
  randomizeCount: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0)), 0),
  entitlement: v.fallback(entitlementSchema, NOT_ENTITLED),
});

/** Everything of the user's that outlives the app. Maps are by game id. */
export interface SavedState extends v.InferOutput<typeof preferencesSchema> {
  favorites: readonly string[];
  choices: ReadonlyMap<string, Choices>;
  lastResults: ReadonlyMap<string, SetupResult>;
}

/** Saved state as it is stored: one small entry per thing. See docs/formats.md. */
export type Entries = Map<string, unknown>;

export function toEntries({
  favorites,
  choices,
  lastResults,
  ...preferences
}: SavedState): Entries {
  const entries: Entries = new Map(Object.entries(preferences));
  favorites.forEach((gameId) => entries.set(`favorite/${gameId}`, true));
  choices.forEach((value, gameId) => entries.set(`choices/${gameId}`, value));
  lastResults.forEach((value, gameId) => entries.set(`result/${gameId}`, value));
  return entries;
}

export function fromEntries(entries: Entries): SavedState {
  function intact<T>(kind: string, schema: v.GenericSchema<unknown, T>): Map<string, T> {
    const byGame = new Map<string, T>();
    entries.forEach((value, key) => {
      const parsed = key.startsWith(`${kind}/`) && v.safeParse(schema, value);
      if (parsed && parsed.success) byGame.set(key.slice(kind.length + 1), parsed.output);
    });
    return byGame;
  }

  return {
    ...v.parse(preferencesSchema, Object.fromEntries(entries)),
    favorites: [...intact("favorite", v.literal(true)).keys()],
    choices: intact("choices", choicesSchema),
    lastResults: intact("result", resultSchema),
  };
}

export const EMPTY_STATE: SavedState = fromEntries(new Map());
