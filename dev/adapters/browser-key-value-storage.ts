import type { KeyValueStorage } from "@awning/mobile/src/adapters/key-value-storage";
import { createStore, delMany, getMany, keys, setMany, type UseStore } from "idb-keyval";

/** The preview of release 1.0.0 kept its drafts in localStorage. */
async function importLocalStorage(store: UseStore): Promise<UseStore> {
  const entries = Object.entries<string>(localStorage).filter(([key]) => key.startsWith("awning/"));
  if (entries.length > 0) await setMany(entries, store);
  for (const [key] of entries) localStorage.removeItem(key);
  return store;
}

/** Uses IndexedDB: AsyncStorage's web build uses localStorage, which holds only 5 MB. */
export function createBrowserKeyValueStorage(): KeyValueStorage {
  const storePromise = importLocalStorage(createStore("awning-key-values", "entries"));
  return {
    listKeys: async (prefix) =>
      (await keys<string>(await storePromise)).filter((key) => key.startsWith(prefix)),
    readValues: async (entryKeys) =>
      (await getMany<string | undefined>(entryKeys, await storePromise)).map(
        (value) => value ?? null,
      ),
    writeEntries: async (entries) => setMany(entries, await storePromise),
    deleteKeys: async (entryKeys) => delMany(entryKeys, await storePromise),
  };
}
