import AsyncStorage from "@react-native-async-storage/async-storage";
import { type Game, type Listing, readGame, readListing } from "@randomizer/engine";
import { parseJson } from "../utils/parseJson";
import { readStorage } from "./storage/readStorage";

const PREFIX = "catalogue/1/";
const GAME_PREFIX = `${PREFIX}game/`;

// Android cannot read back an entry over about 2 MB, and holds 6 MB in all, the user's included.
const MAX_ENTRY_BYTES = 1_500_000;
const MAX_TOTAL_BYTES = 3_200_000;

/** A game as the server sent it. The JSON shows at a glance whether it has changed. */
export interface CachedGame {
  listing: Listing;
  json: string;
}

const gamesRead = new WeakMap<CachedGame, Game | undefined>();

/** Checks a game when it is first needed, since checking them all would hold up the launch. */
export function gameOf(cached: CachedGame, entry?: unknown): Game | undefined {
  if (!gamesRead.has(cached)) {
    const reading = readGame(entry ?? parseJson(cached.json));
    gamesRead.set(cached, reading.ok ? reading.game : undefined);
  }
  return gamesRead.get(cached);
}

/** Undefined for an entry that cannot even be listed. */
export function cachedGameOf(entry: unknown, json: string): CachedGame | undefined {
  const listing = readListing(entry);
  return listing && { listing, json };
}

export async function readCache(): Promise<CachedGame[]> {
  const { texts } = await readStorage(GAME_PREFIX);
  return [...texts.values()].flatMap((json) => cachedGameOf(parseJson(json), json) ?? []);
}

const sizes = new WeakMap<CachedGame, number>();

function bytesOf(cached: CachedGame): number {
  const bytes = sizes.get(cached) ?? new TextEncoder().encode(cached.json).length;
  sizes.set(cached, bytes);
  return bytes;
}

/** Stores the games that are not among `stored`, and drops those that are gone or do not fit. */
export async function writeCache(
  games: readonly CachedGame[],
  stored: readonly CachedGame[]
): Promise<void> {
  let totalBytes = 0;
  const fitting = games.filter((cached) => {
    const bytes = bytesOf(cached);
    const fits = bytes <= MAX_ENTRY_BYTES && totalBytes + bytes <= MAX_TOTAL_BYTES;
    if (fits) totalBytes += bytes;
    return fits;
  });
  const wanted = new Map(fitting.map((cached) => [GAME_PREFIX + cached.listing.id, cached]));

  const keys = await AsyncStorage.getAllKeys();
  const unwanted = keys.filter((key) => key.startsWith(GAME_PREFIX) && !wanted.has(key));
  if (unwanted.length > 0) await AsyncStorage.multiRemove(unwanted);
  const changed = [...wanted].filter(
    ([key, cached]) => !keys.includes(key) || !stored.includes(cached)
  );
  await AsyncStorage.multiSet([
    ...changed.map(([key, { json }]): [string, string] => [key, json]),
    [`${PREFIX}fetchedAt`, new Date().toISOString()],
  ]);
}
