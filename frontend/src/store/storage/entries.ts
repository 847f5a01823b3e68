import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { parseJson } from "../../utils/parseJson";
import { withTimeout } from "../../utils/withTimeout";
import { readStorage, STORAGE_PATIENCE_MS } from "./readStorage";

// A change is kept as a function until it is saved, and is applied to what storage holds at that
// moment. So a late or failed read, a failed write and a second tab can overwrite nothing.

const PREFIX = "state/";

/** One stored thing of the user's. See docs/formats.md. */
export interface Entry<T> {
  key: string;
  /** Where an earlier format kept it. They are removed once `key` has been written. */
  earlierKeys?: string[];
  /** Gives the default for whatever is missing or damaged. */
  read(json: unknown, ...earlier: unknown[]): T;
}

type Edit<T> = (value: T) => T;

export const useStorage = create(() => ({ revision: 0, isUnreadable: false, isUnsaved: false }));

/** By key: as last read or written. */
const texts = new Map<string, string>();
const unsaved = new Map<string, { entry: Entry<unknown>; edits: Edit<unknown>[] }>();
/** By key: the text, parsed on first use, with the unsaved edits applied. */
const values = new Map<string, { entry: Entry<unknown>; value: unknown }>();
let queue: Promise<void> = Promise.resolve();

export function valueOf<T>(entry: Entry<T>): T {
  const { key, earlierKeys = [] } = entry;
  const known = values.get(key);
  if (known) return known.value as T;
  const [json, ...earlier] = [key, ...earlierKeys].map((one) => parseJson(texts.get(one)));
  const edits = unsaved.get(key)?.edits ?? [];
  const value = edits.reduce<unknown>((now, change) => change(now), entry.read(json, ...earlier));
  values.set(key, { entry, value });
  return value as T;
}

export function useEntry<T>(entry: Entry<T>): T {
  return useStorage(() => valueOf(entry));
}

/** `change` may run again on a newer value, so it must say what to set, not what to flip. */
export function edit<T>(entry: Entry<T>, change: Edit<T>): void {
  const before = valueOf(entry);
  const after = change(before);
  if (after === before) return;
  const edits = [...(unsaved.get(entry.key)?.edits ?? []), change as Edit<unknown>];
  unsaved.set(entry.key, { entry, edits });
  values.set(entry.key, { entry, value: after });
  announceChange();
  void saveEdits();
}

/** What is stored under keys that start with `prefix`, by the rest of each key. */
export function storedTexts(prefix: string): [name: string, text: string][] {
  return [...texts]
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, text]) => [key.slice(prefix.length), text]);
}

/** Resolves when storage has been read, or when the app should stop waiting for it. */
export async function loadEntries(): Promise<void> {
  try {
    await withTimeout(readAll(), STORAGE_PATIENCE_MS);
  } catch {
    useStorage.setState({ isUnreadable: true });
  }
}

/** Resolves when every edit so far has been tried. */
export function saveEdits(): Promise<void> {
  return inTurn(async () => {
    let isUnsaved = false;
    for (const { entry } of [...unsaved.values()])
      await save(entry).catch(() => (isUnsaved = true));
    if (useStorage.getState().isUnsaved !== isUnsaved) useStorage.setState({ isUnsaved });
  });
}

/** Erases everything of the user's, as removing the app does. */
export async function eraseEntries(): Promise<void> {
  unsaved.clear();
  values.clear();
  await inTurn(() => AsyncStorage.multiRemove([...texts.keys()].map((key) => PREFIX + key)));
  await loadEntries();
}

function inTurn(work: () => Promise<void> | void): Promise<void> {
  const done = queue.then(work);
  queue = done.catch(() => undefined);
  return done;
}

async function readAll(): Promise<void> {
  const before = new Map(texts);
  const { texts: found, unreadable } = await readStorage(PREFIX);
  await inTurn(() => {
    for (const key of new Set([...before.keys(), ...found.keys()])) {
      const wasSavedMeanwhile = texts.get(key) !== before.get(key);
      if (!wasSavedMeanwhile && !unreadable.has(key)) takeStoredText(key, found.get(key));
    }
    useStorage.setState({ isUnreadable: unreadable.size > 0 });
  });
}

async function save(entry: Entry<unknown>): Promise<void> {
  const { key, earlierKeys = [] } = entry;
  for (const one of [...earlierKeys, key])
    takeStoredText(one, await AsyncStorage.getItem(PREFIX + one));
  const savedCount = unsaved.get(key)?.edits.length;
  const text = JSON.stringify(valueOf(entry));
  await AsyncStorage.setItem(PREFIX + key, text);

  texts.set(key, text);
  const edits = unsaved.get(key)?.edits.slice(savedCount) ?? [];
  if (edits.length > 0) unsaved.set(key, { entry, edits });
  else unsaved.delete(key);

  const leftOver = earlierKeys.filter((one) => texts.delete(one)).map((one) => PREFIX + one);
  // Once `key` is there, what is left over is never read.
  if (leftOver.length > 0) await AsyncStorage.multiRemove(leftOver).catch(() => undefined);
}

/** Takes in what storage holds for a key. */
function takeStoredText(key: string, text: string | null | undefined): void {
  if ((text ?? undefined) === texts.get(key)) return;
  if (typeof text === "string") texts.set(key, text);
  else texts.delete(key);
  values.forEach(({ entry }) => {
    if (entry.key === key || entry.earlierKeys?.includes(key)) values.delete(entry.key);
  });
  announceChange();
}

function announceChange(): void {
  useStorage.setState(({ revision }) => ({ revision: revision + 1 }));
}
