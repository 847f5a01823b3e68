import type { Game } from "@randomizer/engine";
import { create } from "zustand";
import { fetchCatalogue } from "../api/fetchCatalogue";
import { withTimeout } from "../utils/withTimeout";
import { type CachedGame, cachedGameOf, readCache, writeCache } from "./catalogueCache";
import { STORAGE_PATIENCE_MS } from "./storage/readStorage";

interface CatalogueState {
  games: readonly Game[];
  /** One good fetch unlocks Randomize until the app is closed. */
  goodFetches: number;
  isFetching: boolean;
  isOffline: boolean;
}

export const useCatalogueStore = create<CatalogueState>(() => ({
  games: [],
  goodFetches: 0,
  isFetching: false,
  isOffline: false,
}));

let known: readonly CachedGame[] = [];
let cacheLoading: Promise<readonly Game[]> | undefined;
let request: { controller: AbortController; succeeded: Promise<boolean> } | undefined;

export function gameIn({ games }: CatalogueState, gameId: string): Game | undefined {
  return games.find(({ id }) => id === gameId);
}

/** Resolves with the games that the cache held at launch. */
export function loadCachedCatalogue(): Promise<readonly Game[]> {
  // The cache is only a head start: without it the fetch still brings the games.
  cacheLoading ??= withTimeout(readCache(), STORAGE_PATIENCE_MS).then(show, () => []);
  return cacheLoading;
}

/** Joins the fetch under way, or starts one. Resolves with whether it succeeded. */
export function fetchOrJoin(): Promise<boolean> {
  return request?.succeeded ?? refetchCatalogue();
}

/** Starts a new fetch. An earlier one is dropped, so replies cannot land out of order. */
export function refetchCatalogue(): Promise<boolean> {
  request?.controller.abort();
  const controller = new AbortController();
  const succeeded: Promise<boolean> = Promise.all([
    fetchCatalogue(controller),
    loadCachedCatalogue(),
  ])
    .then(
      ([entries]) => readEntries(entries),
      () => []
    )
    .then((games) => (request?.controller === controller ? settle(games) : latestOutcome()));
  request = { controller, succeeded };
  useCatalogueStore.setState({ isFetching: true });
  return succeeded;
}

function latestOutcome(): Promise<boolean> | boolean {
  return request?.succeeded ?? !useCatalogueStore.getState().isOffline;
}

function settle(games: readonly CachedGame[]): boolean {
  request = undefined;
  if (games.length === 0) {
    useCatalogueStore.setState({ isFetching: false, isOffline: true });
    return false;
  }
  // A cache that cannot be written costs nothing while the app is open.
  writeCache(games, known).catch(() => undefined);
  show(games);
  useCatalogueStore.setState(({ goodFetches }) => ({
    isFetching: false,
    isOffline: false,
    goodFetches: goodFetches + 1,
  }));
  return true;
}

/** Empty if no entry is valid. Otherwise a broken entry is skipped, or keeps its last good copy. */
function readEntries(entries: readonly unknown[]): CachedGame[] {
  const knownById = new Map<unknown, CachedGame>(known.map((cached) => [cached.game.id, cached]));
  const games = new Map<unknown, CachedGame>();
  let hasValidEntry = false;
  for (const entry of entries) {
    const { id } = Object(entry) as { id?: unknown };
    const earlier = knownById.get(id);
    const current = readEntry(entry, earlier);
    hasValidEntry ||= current !== undefined;
    const usable = current ?? earlier;
    if (usable && !games.has(id)) games.set(id, usable);
  }
  return hasValidEntry ? [...games.values()] : [];
}

function readEntry(entry: unknown, earlier?: CachedGame): CachedGame | undefined {
  try {
    const json = JSON.stringify(entry);
    return json === earlier?.json ? earlier : cachedGameOf(entry, json);
  } catch {
    // Nested too deeply to write out again.
    return undefined;
  }
}

function show(games: readonly CachedGame[]): readonly Game[] {
  const isUnchanged =
    games.length === known.length && games.every((cached) => known.includes(cached));
  known = games;
  if (!isUnchanged) useCatalogueStore.setState({ games: games.map(({ game }) => game) });
  return useCatalogueStore.getState().games;
}
