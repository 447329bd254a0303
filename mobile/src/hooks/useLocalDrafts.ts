import { useMemo } from "react";
import { useStore } from "zustand";
import type { LocalDraft } from "../sync/drafts/draft-schemas";
import { discardLocalDraft } from "../sync/drafts/local-drafts";
import { useUserRuntime } from "../sync/sync-context";

interface LocalDraftsResult {
  /** The unfinished forms, newest first. `base` is null for a new store. */
  localDrafts: LocalDraft[];
  discardLocalDraft: (storeId: string) => Promise<void>;
}

export function useLocalDrafts(): LocalDraftsResult {
  const collection = useUserRuntime().localDrafts;
  const draftByStoreId = useStore(collection.state);
  const localDrafts = useMemo(
    () =>
      [...draftByStoreId.values()].sort(
        (left, right) => Date.parse(right.savedAt) - Date.parse(left.savedAt),
      ),
    [draftByStoreId],
  );
  return { localDrafts, discardLocalDraft: (storeId) => discardLocalDraft(collection, storeId) };
}
