import { canDraw, type Game } from "@randomizer/engine";
import { create } from "zustand";
import { fetchCatalogue } from "../api/fetchCatalogue";
import { parseJson } from "../utils/parseJson";
import { withTimeout } from "../utils/withTimeout";
import { type CachedGame, cachedGameOf, gameOf, readCache, writeCache } from "./catalogueCache";
import { STORAGE_PATIENCE_MS } from "./storage/readStorage";

/** A request that has gone unanswered for this long may be to a server that has since restarted. */
const STALLED_MS = 2000;

interface CatalogueState {
  games: readonly CachedGame[];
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

let cacheLoading: Promise<readonly CachedGame[]> | undefined;
let request:
  { controller: AbortController; startedAt: number; succeeded: Promise<boolean> } | undefined;

export function gameIn(
  { games }: Pick<CatalogueState, "games">,
  gameId?: string
): Game | undefined {
  const cached = games.find(({ listing }) => listing.id === gameId);
  return cached && gameOf(cached);
}

/** Resolves with the games that the cache held at launch. */
export function loadCachedCatalogue(): Promise<readonly CachedGame[]> {
  // The cache is only a head start: without it the fetch still brings the games.
  cacheLoading ??= withTimeout(readCache(), STORAGE_PATIENCE_MS).then(show, () => []);
  return cacheLoading;
}

/** Joins the fetch under way, or starts one. Resolves with whether it succeeded. */
export function fetchOrJoin(): Promise<boolean> {
  return request?.succeeded ?? refetchCatalogue();
}

/** The same for someone who is waiting: an earlier fetch that stalls is started again. */
export function fetchForTap(): Promise<boolean> {
  const joined = request;
  if (joined) {
    const patience = Math.max(0, joined.startedAt + STALLED_MS - Date.now());
    setTimeout(() => request === joined && refetchCatalogue(), patience);
  }
  return fetchOrJoin();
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
  request = { controller, startedAt: Date.now(), succeeded };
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
  writeCache(games, useCatalogueStore.getState().games).catch(() => undefined);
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
  const known = useCatalogueStore.getState().games;
  const knownById = new Map<unknown, CachedGame>(known.map((one) => [one.listing.id, one]));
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

/** Only what is new or has changed is checked, so that nothing broken reaches the cache. */
function readEntry(entry: unknown, earlier?: CachedGame): CachedGame | undefined {
  try {
    const json = JSON.stringify(entry);
    if (json === earlier?.json) return earlier;
    const cached = cachedGameOf(entry, json);
    const game = cached && gameOf(cached, entry);
    if (!game) return undefined;
    const isUnreadable = !canDraw(game) && game.components.length === 0;
    if (!isUnreadable || !earlier) return cached;
    // The last copy that this app could read still has the names for a saved result.
    const shown = { ...(parseJson(earlier.json) as object), ruleset: game.ruleset };
    return cachedGameOf(shown, JSON.stringify(shown));
  } catch {
    // Nested too deeply to write out again.
    return undefined;
  }
}

function show(games: readonly CachedGame[]): readonly CachedGame[] {
  const known = useCatalogueStore.getState().games;
  const isUnchanged = games.length === known.length && games.every((one) => known.includes(one));
  if (!isUnchanged) useCatalogueStore.setState({ games });
  return useCatalogueStore.getState().games;
}
