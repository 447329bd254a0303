import { storeDetailSchema, type StoreDetail, type StoreSummary } from "@awning/contract";
import { queryOptions, type QueryClient } from "@tanstack/react-query";
import { shallow } from "zustand/shallow";
import { isTransientApiError } from "../../api/api-error";
import type { ApiClient } from "../../api/client";
import { queryKeys } from "../../api/query-keys";
import type { ApiQueryOptions } from "../../api/query-options";
import { fetchStore } from "../../api/stores";
import { createErrorReporter } from "../../lib/error-reporting";
import { FAILED_QUERY_REFETCH_INTERVAL_MS } from "../query-client";
import type { QueryPersistence } from "./query-persistence";
import {
  indexStores,
  isNewerStore,
  mergeStores,
  selectLatestStore,
  type StoreList,
} from "./store-list";
import { downloadStoreList } from "./store-list-download";
import { markStatusChanges, markStoreSaved } from "./store-marks";

/**
 * Keeps the own-store list and the store details consistent, in whatever order responses arrive.
 * Do not add `select` to its options: TanStack would apply their `structuralSharing` to the result.
 */
export interface StoreCache {
  listQueryOptions: ApiQueryOptions<StoreList>;
  /** The data is null if the store was deleted or the user may no longer see it. */
  getDetailQueryOptions(storeId: string): ApiQueryOptions<StoreDetail | null>;
  findStore(storeId: string): StoreSummary | undefined;
  /** Fetches one store into the list and its detail query. */
  refreshStore(storeId: string): Promise<StoreDetail | null>;
  /**
   * Call it before sending a queued request. The returned function applies and persists the store
   * in the response, which is null after a deletion.
   */
  beginUpload(storeId: string): (store: StoreDetail | null) => Promise<void>;
  /** Makes the next list fetch skip the incremental attempt. */
  requireFullDownload(): void;
}

interface StoreCacheOptions {
  userId: string;
  apiClient: ApiClient;
  queryClient: QueryClient;
  persistence: QueryPersistence;
}

function getStoreSummary({
  photoPaths,
  applications,
  timeline,
  approvedSnapshot,
  edits,
  notes,
  ...summary
}: StoreDetail): StoreSummary {
  return summary;
}

/**
 * `updatedAt` orders two versions of a store. An absent store has no `updatedAt`, so the response
 * with the higher sequence number decides whether a store exists. A read takes its number when it
 * is sent, and a write when it is acknowledged. The server may handle overlapping requests in
 * either order, so a store is fetched again whenever their responses disagree.
 */
export function createStoreCache({
  userId,
  apiClient,
  queryClient,
  persistence,
}: StoreCacheOptions): StoreCache {
  /** The single-store responses that are later than the list's. */
  const overrides = new Map<string, { sequence: number; ownStore: StoreSummary | null }>();
  /** Cached versions that the server lost, as when it restored a backup. */
  const revertedStores = new WeakSet<StoreSummary>();
  let lastSequence = 0;
  let listSequence = 0;
  let isFullDownloadRequired = false;
  /** Unlike the query's own error, it is not cleared when a single store is updated. */
  let listError: unknown = null;

  const listQueryOptions: ApiQueryOptions<StoreList> = queryOptions<StoreList>({
    queryKey: queryKeys.ownStores,
    queryFn: ({ signal }) => fetchList(signal),
    staleTime: Infinity,
    gcTime: Infinity,
    refetchInterval: () => isTransientApiError(listError) && FAILED_QUERY_REFETCH_INTERVAL_MS,
    // Merging here is atomic with the cache update, which merging in queryFn would not be.
    structuralSharing: (cached, received) =>
      mergeList(cached as StoreList | undefined, received as StoreList),
  });

  queryClient.setQueryDefaults(queryKeys.storeDetails, {
    meta: { persistedSchema: storeDetailSchema },
    structuralSharing: (cached, received) =>
      received &&
      selectLatestStore(cached as StoreDetail | null | undefined, received as StoreDetail),
  });

  function getDetailQueryOptions(storeId: string): ApiQueryOptions<StoreDetail | null> {
    return queryOptions<StoreDetail | null>({
      queryKey: [...queryKeys.storeDetails, storeId],
      queryFn: () => refreshStore(storeId),
    });
  }

  function getList(): StoreList | undefined {
    return queryClient.getQueryData(listQueryOptions.queryKey);
  }

  function getDetail(storeId: string): StoreDetail | null | undefined {
    return queryClient.getQueryData(getDetailQueryOptions(storeId).queryKey);
  }

  function findListedStore(storeId: string): StoreSummary | undefined {
    return getList()?.stores.find((store) => store.id === storeId);
  }

  async function fetchList(signal: AbortSignal): Promise<StoreList> {
    const sequence = ++lastSequence;
    const cachedList = getList();
    const baseList = isFullDownloadRequired ? undefined : cachedList;
    const list = await downloadStoreList(apiClient, baseList, signal).catch((error: unknown) => {
      listError = error;
      throw error;
    });
    listError = null;
    isFullDownloadRequired = false;
    listSequence = sequence;
    const storeById = indexStores(list.stores);
    for (const [storeId, override] of overrides) {
      const isContradicted = storeById.has(storeId) !== (override.ownStore !== null);
      if (override.sequence < sequence) overrides.delete(storeId);
      else if (isContradicted) refreshStore(storeId).catch(createErrorReporter("store-refresh"));
    }
    for (const cachedStore of cachedList?.stores ?? []) {
      const store = storeById.get(cachedStore.id) ?? cachedStore;
      if (store !== cachedStore && isNewerStore(cachedStore, store)) revertStore(cachedStore);
    }
    return list;
  }

  /** Lets an older version replace `store`, which was cached before the list was requested. */
  function revertStore(store: StoreSummary): void {
    const { queryKey } = getDetailQueryOptions(store.id);
    revertedStores.add(store);
    queryClient.setQueryData(queryKey, null);
    void queryClient.invalidateQueries({ queryKey });
  }

  function mergeList(cachedList: StoreList | undefined, receivedList: StoreList): StoreList {
    const cachedStores = cachedList?.stores.filter((store) => !revertedStores.has(store));
    const stores = mergeStores(cachedStores, receivedList.stores, overrides);
    if (cachedList) {
      // With the same array, the screens do not sort and filter again.
      if (shallow(stores, cachedList.stores)) return { ...receivedList, stores: cachedList.stores };
      const storeById = indexStores(stores);
      markStatusChanges(queryClient, cachedList.stores, storeById);
      for (const { id } of cachedList.stores) if (!storeById.has(id)) deleteInactiveDetail(id);
    }
    return { ...receivedList, stores };
  }

  function deleteInactiveDetail(storeId: string): void {
    const { queryKey } = getDetailQueryOptions(storeId);
    if (getDetail(storeId)) queryClient.removeQueries({ queryKey, type: "inactive" });
    persistence.deleteQuery(queryKey);
  }

  /** Returns false if the response to a request sent after `sentSequence` contradicts `store`. */
  function applyStore(
    storeId: string,
    store: StoreDetail | null,
    sentSequence: number,
    sequence = sentSequence,
  ): boolean {
    const ownStore = store?.ownerId === userId ? getStoreSummary(store) : null;
    const override = overrides.get(storeId);
    const latestSequence = override?.sequence ?? listSequence;
    const listedStore = findListedStore(storeId) ?? null;
    const isListed = Boolean(override ? override.ownStore : listedStore);
    const isContradicted =
      isListed !== (ownStore !== null) ||
      (override !== undefined && !getDetail(storeId) !== !store);
    if (sentSequence < latestSequence && isContradicted) return false;

    overrides.set(storeId, { sequence: Math.max(sequence, latestSequence), ownStore });
    const hasListChanged = listedStore !== (ownStore && selectLatestStore(listedStore, ownStore));
    // Setting the list runs mergeList, which applies the override.
    if (hasListChanged) queryClient.setQueryData(listQueryOptions.queryKey, (list) => list);
    queryClient.setQueryData(getDetailQueryOptions(storeId).queryKey, store);
    return true;
  }

  async function refreshStore(storeId: string): Promise<StoreDetail | null> {
    const sequence = ++lastSequence;
    const store = await fetchStore(apiClient, storeId);
    return applyStore(storeId, store, sequence) ? store : refreshStore(storeId);
  }

  return {
    listQueryOptions,
    getDetailQueryOptions,
    refreshStore,
    findStore: (storeId) => findListedStore(storeId) ?? getDetail(storeId) ?? undefined,
    beginUpload(storeId) {
      const sequence = ++lastSequence;
      return async (store) => {
        if (!applyStore(storeId, store, sequence, ++lastSequence)) await refreshStore(storeId);
        if (store) markStoreSaved(queryClient, store);
        await persistence.flushWrites();
      };
    },
    requireFullDownload() {
      isFullDownloadRequired = true;
    },
  };
}
