import AsyncStorage from "@react-native-async-storage/async-storage";

/** How long the app waits for storage before it opens without it. */
export const STORAGE_PATIENCE_MS = 3000;

export interface StorageReading {
  /** By key, without the prefix. */
  texts: Map<string, string>;
  unreadable: Set<string>;
}

/** Reads entries one by one, because `multiGet` fails whole when a single entry does. */
export async function readStorage(prefix: string): Promise<StorageReading> {
  const reading: StorageReading = { texts: new Map(), unreadable: new Set() };
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  await Promise.all(
    keys.map(async (key) => {
      const name = key.slice(prefix.length);
      try {
        reading.texts.set(name, (await AsyncStorage.getItem(key)) ?? "");
      } catch {
        reading.unreadable.add(name);
      }
    })
  );
  return reading;
}
