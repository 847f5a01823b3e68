import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { parseJson } from "../utils/parseJson";
import { withTimeout } from "../utils/withTimeout";
import { readStorage, STORAGE_PATIENCE_MS } from "./readStorage";
import { EMPTY_STATE, type Entries, fromEntries, toEntries } from "./savedState";
import { useUserStore } from "./userStore";

// Only entries that the user has changed are written, and only once they have been read.
// That is why neither defaults nor a failed read can overwrite anything.

const PREFIX = "state/1/";

export const useStorageTrouble = create(() => ({ unreadable: false, unsaved: false }));

/** The entries as last read or written. A difference from these is an edit to save. */
let baseline: Entries = toEntries(EMPTY_STATE);
/** Undefined until storage has been read at all. */
let unreadableKeys: Set<string> | undefined;
const unsavedKeys = new Set<string>();
let latestRead = 0;
let writes: Promise<unknown> = Promise.resolve();

/** Resolves when the state is loaded, or when the app should stop waiting for it. */
export async function loadSavedState(): Promise<void> {
  try {
    await withTimeout(readAndMerge(), STORAGE_PATIENCE_MS);
  } catch {
    useStorageTrouble.setState({ unreadable: true });
  }
}

export function retryStorage(): void {
  if (useStorageTrouble.getState().unreadable) void loadSavedState();
  else saveEdits();
}

export function whenSaved(): Promise<unknown> {
  return writes;
}

async function readAndMerge(): Promise<void> {
  const read = ++latestRead;
  const before = new Map(baseline);
  const { texts, unreadable } = await readStorage(PREFIX);
  if (read !== latestRead) return;

  const stored: Entries = new Map([...texts].map(([key, text]) => [key, parseJson(text)]));
  const current = toEntries(useUserStore.getState());
  // Choices made before the stored ones were read began from defaults, so the stored ones stand.
  const isBlindChoice = (key: string): boolean =>
    key.startsWith("choices/") && stored.has(key) && !before.has(key);
  const edited = [...changedKeys(before, current), ...unsavedKeys].filter(
    (key) => !isBlindChoice(key)
  );
  edited.forEach((key) => stored.set(key, current.get(key)));

  const state = fromEntries(stored);
  baseline = toEntries(state);
  edited.forEach((key) => unsavedKeys.add(key));
  unreadableKeys = unreadable;
  useStorageTrouble.setState({ unreadable: unreadable.size > 0 });
  useUserStore.setState(state);
}

function changedKeys(before: Entries, after: Entries): string[] {
  const keys = new Set([...before.keys(), ...after.keys()]);
  return [...keys].filter((key) => before.get(key) !== after.get(key));
}

function saveEdits(): void {
  if (!unreadableKeys) return;
  const current = toEntries(useUserStore.getState());
  const pending: Promise<void>[] = [];
  for (const key of new Set([...changedKeys(baseline, current), ...unsavedKeys])) {
    if (!unreadableKeys.has(key)) pending.push(write(key, current.get(key)));
  }
  writes = Promise.all([writes, ...pending]).then(() => undefined);
}

async function write(key: string, value: unknown): Promise<void> {
  baseline.set(key, value);
  unsavedKeys.delete(key);
  try {
    if (value === undefined) await AsyncStorage.removeItem(PREFIX + key);
    else await AsyncStorage.setItem(PREFIX + key, JSON.stringify(value));
  } catch {
    unsavedKeys.add(key);
  }
  useStorageTrouble.setState({ unsaved: unsavedKeys.size > 0 });
}

useUserStore.subscribe(saveEdits);
