import * as v from "valibot";
import { useShallow } from "zustand/react/shallow";
import { LANGUAGES } from "../i18n";
import { entitlementSchema } from "../services/billing";
import { edit, type Entry, useEntry, useStorage, valueOf } from "./storage/entries";

export const LANGUAGE_CHOICES = ["system", ...LANGUAGES] as const;
export const THEME_CHOICES = ["system", "light", "dark"] as const;

function preference<T>(key: string, schema: v.GenericSchema<T>, fallback: NoInfer<T>): Entry<T> {
  return { key, read: (json) => (v.is(schema, json) ? json : fallback) };
}

export const language = preference("1/language", v.picklist(LANGUAGE_CHOICES), "system");
export const theme = preference("1/theme", v.picklist(THEME_CHOICES), "system");
export const randomizeCount = preference(
  "1/randomizeCount",
  v.pipe(v.number(), v.integer(), v.minValue(0)),
  0
);
export const entitlement = preference("1/entitlement", entitlementSchema, {
  adFree: false,
  expiresAt: null,
  lastCheckedAt: new Date(0).toISOString(),
});

/** Clockwise from the host. One list serves all games. */
export const playerNames = preference("3/names", v.array(v.string()), []);

const walkSchema = v.object({
  token: v.string(),
  step: v.pipe(v.number(), v.integer(), v.minValue(0)),
});

/** The step that laying out has reached, for the setup with this token. */
export function walkPlace(gameId: string): Entry<v.InferOutput<typeof walkSchema>> {
  return preference(`3/walk/${gameId}`, walkSchema, { token: "", step: 0 });
}

export function setPreference<T>(entry: Entry<T>, value: T): void {
  edit(entry, () => value);
}

export function useIsAdFree(): boolean {
  return useStorage(() => valueOf(entitlement).adFree);
}

const flagSchema = v.boolean();

export function favorite(gameId: string): Entry<boolean> {
  return preference(`1/favorite/${gameId}`, flagSchema, false);
}

export function useIsFavorite(gameId: string): boolean {
  return useEntry(favorite(gameId));
}

export function useFavorites<T extends { id: string }>(games: readonly T[]): T[] {
  return useStorage(useShallow(() => games.filter(({ id }) => valueOf(favorite(id)))));
}
