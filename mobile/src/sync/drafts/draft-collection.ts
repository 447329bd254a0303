import AsyncStorage from "@react-native-async-storage/async-storage";
import type * as z from "zod";
import { createStore, type StoreApi } from "zustand";
import { parseJson } from "../../lib/parse-json";
import { StorageError } from "../../lib/storage-error";
import { createMutex } from "../../lib/tasks";
import type { CacheStorage } from "../cache/cache-storage";

/** Drafts by store id, with one AsyncStorage key each. */
export interface DraftCollection<Draft> {
  /** Holds only what has been persisted. */
  state: StoreApi<ReadonlyMap<string, Draft>>;
  /** True if an entry has an unknown format. Such an entry is left in storage. */
  hasUnreadableEntries: boolean;
  /** Updates run in call order; undefined deletes the draft. Rejects with StorageError. */
  updateDraft(
    storeId: string,
    getNextDraft: (draft: Draft | undefined) => Draft | undefined | Promise<Draft | undefined>,
  ): Promise<Draft | undefined>;
}

/** Evicts cached data, which can be downloaded again, until the write succeeds. */
async function writeDraft(key: string, draft: unknown, cacheStorage: CacheStorage): Promise<void> {
  try {
    await (draft ? AsyncStorage.setItem(key, JSON.stringify(draft)) : AsyncStorage.removeItem(key));
  } catch (error) {
    if (!(await cacheStorage.evictTier().catch(() => false))) throw new StorageError(key, error);
    await writeDraft(key, draft, cacheStorage);
  }
}

export async function loadDraftCollection<Draft extends { storeId: string }>(
  keyPrefix: string,
  schema: z.ZodType<Draft>,
  cacheStorage: CacheStorage,
): Promise<DraftCollection<Draft>> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const drafts = (await AsyncStorage.multiGet(keys)).flatMap(
    ([, text]) => parseJson(text, schema) ?? [],
  );
  const state = createStore<ReadonlyMap<string, Draft>>(
    () => new Map(drafts.map((draft) => [draft.storeId, draft])),
  );
  const runExclusive = createMutex();

  return {
    state,
    hasUnreadableEntries: drafts.length < keys.length,
    updateDraft: (storeId, getNextDraft) =>
      runExclusive(async () => {
        const draftByStoreId = new Map(state.getState());
        const draft = await getNextDraft(draftByStoreId.get(storeId));
        if (draft === draftByStoreId.get(storeId)) return draft;
        await writeDraft(keyPrefix + storeId, draft, cacheStorage);
        if (draft) draftByStoreId.set(storeId, draft);
        else draftByStoreId.delete(storeId);
        state.setState(draftByStoreId, true);
        return draft;
      }),
  };
}
