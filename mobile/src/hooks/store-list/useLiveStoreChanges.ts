import { useIsFocused } from "expo-router";
import { useMemo, useState } from "react";
import { indexStores } from "../../sync/cache/store-list";
import type { StoreListItem } from "../../sync/drafts/store-view";

interface StoreChanges {
  /** Includes added stores. An upload in progress is not a change. */
  changedStoreIds: ReadonlySet<string>;
  removedStoreCount: number;
}

const NO_CHANGES: StoreChanges = { changedStoreIds: new Set(), removedStoreCount: 0 };

function diffStores(previousStores: StoreListItem[], stores: StoreListItem[]): StoreChanges {
  if (previousStores === stores) return NO_CHANGES;
  const unmatchedStoreById = indexStores(previousStores);
  const changedStoreIds = new Set<string>();
  for (const { id, updatedAt, hasQueuedDraft } of stores) {
    const hasChanged = unmatchedStoreById.get(id)?.updatedAt !== updatedAt;
    if (hasChanged && !hasQueuedDraft) changedStoreIds.add(id);
    unmatchedStoreById.delete(id);
  }
  return { changedStoreIds, removedStoreCount: unmatchedStoreById.size };
}

/** Returns how `stores` changed since the screen gained focus or `resetKey` changed. */
export function useLiveStoreChanges(stores: StoreListItem[], resetKey: string): StoreChanges {
  const isFocused = useIsFocused();
  const [baseline, setBaseline] = useState({ stores, resetKey, isFocused });
  if (baseline.resetKey !== resetKey || baseline.isFocused !== isFocused) {
    setBaseline({ stores, resetKey, isFocused });
  }
  return useMemo(
    () => (baseline.isFocused ? diffStores(baseline.stores, stores) : NO_CHANGES),
    [baseline, stores],
  );
}
