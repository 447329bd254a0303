import type * as z from "zod";
import { createStore, type StoreApi } from "zustand";
import type { KeyValueStorage } from "../../adapters/key-value-storage";
import { parseJson } from "../../lib/parse-json";
import { StorageError } from "../../lib/storage-error";
import { createMutex } from "../../lib/tasks";

/** Drafts by store id, with one storage key each. */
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
  deleteDraft(storeId: string): Promise<void>;
}

export interface DraftCollectionOptions {
  keyValueStorage: KeyValueStorage;
  /** Deletes the least important cached data. Resolves to false if there is none. */
  evictCache: () => Promise<boolean>;
}

/** Evicts cached data, which can be downloaded again, until the write succeeds. */
async function writeDraft(
  key: string,
  draft: unknown,
  options: DraftCollectionOptions,
): Promise<void> {
  const { keyValueStorage, evictCache } = options;
  try {
    await (draft
      ? keyValueStorage.writeEntries([[key, JSON.stringify(draft)]])
      : keyValueStorage.deleteKeys([key]));
  } catch (error) {
    if (!(await evictCache().catch(() => false))) throw new StorageError(key, error);
    await writeDraft(key, draft, options);
  }
}

export async function loadDraftCollection<Draft extends { storeId: string }>(
  keyPrefix: string,
  schema: z.ZodType<Draft>,
  options: DraftCollectionOptions,
): Promise<DraftCollection<Draft>> {
  const keys = await options.keyValueStorage.listKeys(keyPrefix);
  const texts = await options.keyValueStorage.readValues(keys);
  const drafts = texts.flatMap((text) => parseJson(text, schema) ?? []);
  const state = createStore<ReadonlyMap<string, Draft>>(
    () => new Map(drafts.map((draft) => [draft.storeId, draft])),
  );
  const runExclusive = createMutex();

  const collection: DraftCollection<Draft> = {
    state,
    hasUnreadableEntries: drafts.length < keys.length,
    updateDraft: (storeId, getNextDraft) =>
      runExclusive(async () => {
        const draftByStoreId = new Map(state.getState());
        const draft = await getNextDraft(draftByStoreId.get(storeId));
        if (draft === draftByStoreId.get(storeId)) return draft;
        await writeDraft(keyPrefix + storeId, draft, options);
        if (draft) draftByStoreId.set(storeId, draft);
        else draftByStoreId.delete(storeId);
        state.setState(draftByStoreId, true);
        return draft;
      }),
    async deleteDraft(storeId) {
      await collection.updateDraft(storeId, () => undefined);
    },
  };
  return collection;
}
