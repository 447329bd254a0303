import { DEFAULT_PAGE_SIZE, HOUR_MS, type StoreSummary } from "@awning/contract";
import type { ApiClient } from "../../api/client";
import { fetchAllOwnStores, fetchOwnStoreCount, fetchRecentOwnStores } from "../../api/stores";
import { indexStores, type StoreList } from "./store-list";

const FULL_DOWNLOAD_INTERVAL_MS = 12 * HOUR_MS;
const MIN_INCREMENTAL_STORE_COUNT = 2 * DEFAULT_PAGE_SIZE;

function getMaxUpdatedAt(stores: StoreSummary[]): number {
  return stores.reduce((maximum, store) => Math.max(maximum, Date.parse(store.updatedAt)), 0);
}

/** Resolves to null unless one page holds every change and the count shows no removal. */
async function downloadChanges(
  apiClient: ApiClient,
  list: StoreList,
  signal: AbortSignal,
): Promise<StoreList | null> {
  // The count comes first: a store added after the page was read would offset a removal.
  const storeCount = await fetchOwnStoreCount(apiClient, signal);
  const recentStores = await fetchRecentOwnStores(apiClient, signal);
  const oldestStore = recentStores.at(-1);
  if (!oldestStore || Date.parse(oldestStore.updatedAt) > list.maxUpdatedAt) return null;

  const maxUpdatedAt = getMaxUpdatedAt(recentStores);
  // The latest known change is missing, as after the server restores a backup.
  if (maxUpdatedAt < getMaxUpdatedAt(list.stores)) return null;

  const storeById = indexStores(list.stores);
  if (storeById.get(oldestStore.id)?.updatedAt !== oldestStore.updatedAt) return null;
  for (const store of recentStores) storeById.set(store.id, store);
  if (storeById.size !== storeCount) return null;

  return {
    stores: [...storeById.values()],
    syncedAt: Date.now(),
    downloadedAt: list.downloadedAt,
    maxUpdatedAt,
  };
}

/**
 * The app resynchronises after every reconnect and every return from the camera, and 4,000 stores
 * are about 3 MB. So a long, recent `cachedList` is updated incrementally where that is exact.
 */
export async function downloadStoreList(
  apiClient: ApiClient,
  cachedList: StoreList | undefined,
  signal: AbortSignal,
): Promise<StoreList> {
  if (
    cachedList &&
    cachedList.stores.length >= MIN_INCREMENTAL_STORE_COUNT &&
    Math.abs(Date.now() - cachedList.downloadedAt) < FULL_DOWNLOAD_INTERVAL_MS
  ) {
    const list = await downloadChanges(apiClient, cachedList, signal);
    if (list) return list;
  }
  const stores = await fetchAllOwnStores(apiClient, signal);
  const nowMs = Date.now();
  return { stores, syncedAt: nowMs, downloadedAt: nowMs, maxUpdatedAt: getMaxUpdatedAt(stores) };
}
