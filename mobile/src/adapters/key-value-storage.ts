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
    readValues: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
    async writeEntries(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    async deleteKeys(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
