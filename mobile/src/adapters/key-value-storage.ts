import AsyncStorage from "@react-native-async-storage/async-storage";

/** Durable text storage. Every method accepts an empty array. */
export interface KeyValueStorage {
  listKeys(prefix: string): Promise<string[]>;
  /** Resolves to the values in the order of `keys`, with null for a missing one. */
  readValues(keys: string[]): Promise<(string | null)[]>;
  /** One transaction, except on iOS, where a crash can leave some of the entries written. */
  writeEntries(entries: [key: string, value: string][]): Promise<void>;
  deleteKeys(keys: string[]): Promise<void>;
}

export function createDeviceKeyValueStorage(): KeyValueStorage {
  return {
    listKeys: async (prefix) =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
    async readValues(keys) {
      const entriesPromise = AsyncStorage.multiGet(keys);
      // Concurrent calls would share one native read, in which one unreadable entry fails them all.
      AsyncStorage.flushGetRequests();
      return (await entriesPromise).map(([, value]) => value);
    },
    async writeEntries(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    async deleteKeys(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
