import { useIsFocused } from "expo-router";
import { useMemo, useState } from "react";
import type { StoreListItem } from "../../sync/drafts/store-view";

interface StoreChanges {
  /** Includes added stores. An upload in progress is not a change. */
  changedStores: StoreListItem[];
  removedStoreCount: number;
}

const NO_CHANGES: StoreChanges = { changedStores: [], removedStoreCount: 0 };

function diffStores(previousStores: StoreListItem[], stores: StoreListItem[]): StoreChanges {
  if (previousStores === stores) return NO_CHANGES;
  const unmatchedStoreById = new Map(previousStores.map((store) => [store.id, store]));
  const changedStores: StoreListItem[] = [];
  for (const store of stores) {
    const hasChanged = unmatchedStoreById.get(store.id)?.updatedAt !== store.updatedAt;
    if (hasChanged && !store.hasQueuedDraft) changedStores.push(store);
    unmatchedStoreById.delete(store.id);
  }
  return { changedStores, removedStoreCount: unmatchedStoreById.size };
}

/**
 * Returns how `stores` changed since the screen gained focus or `resetKey` changed. Stores that
 * arrive while `isLoaded` is false are not changes.
 */
export function useLiveStoreChanges(
  stores: StoreListItem[],
  isLoaded: boolean,
  resetKey: string,
): StoreChanges {
  const isTracking = useIsFocused() && isLoaded;
  const [baseline, setBaseline] = useState({ stores, resetKey, isTracking });
  const isBaselineCurrent = baseline.resetKey === resetKey && baseline.isTracking === isTracking;
  if (!isBaselineCurrent) setBaseline({ stores, resetKey, isTracking });
  const previousStores = isTracking && isBaselineCurrent ? baseline.stores : stores;
  return useMemo(() => diffStores(previousStores, stores), [previousStores, stores]);
}
