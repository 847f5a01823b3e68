import * as v from "valibot";
import { useShallow } from "zustand/react/shallow";
import { LANGUAGES } from "../i18n";
import { entitlementSchema } from "../services/billing";
import { edit, type Entry, useEntry, useStorage, valueOf } from "./storage/entries";

export const LANGUAGE_CHOICES = ["system", ...LANGUAGES] as const;
export const THEME_CHOICES = ["system", "light", "dark"] as const;

function preference<T>(name: string, schema: v.GenericSchema<T>, fallback: NoInfer<T>): Entry<T> {
  return { key: `1/${name}`, read: (json) => (v.is(schema, json) ? json : fallback) };
}

export const language = preference("language", v.picklist(LANGUAGE_CHOICES), "system");
export const theme = preference("theme", v.picklist(THEME_CHOICES), "system");
export const randomizeCount = preference(
  "randomizeCount",
  v.pipe(v.number(), v.integer(), v.minValue(0)),
  0
);
export const entitlement = preference("entitlement", entitlementSchema, {
  adFree: false,
  expiresAt: null,
  lastCheckedAt: new Date(0).toISOString(),
});

export function setPreference<T>(entry: Entry<T>, value: T): void {
  edit(entry, () => value);
}

export function useIsAdFree(): boolean {
  return useStorage(() => valueOf(entitlement).adFree);
}

const flagSchema = v.boolean();

export function favorite(gameId: string): Entry<boolean> {
  return preference(`favorite/${gameId}`, flagSchema, false);
}

export function useIsFavorite(gameId: string): boolean {
  return useEntry(favorite(gameId));
}

export function useFavorites<T extends { id: string }>(games: readonly T[]): T[] {
  return useStorage(useShallow(() => games.filter(({ id }) => valueOf(favorite(id)))));
}
