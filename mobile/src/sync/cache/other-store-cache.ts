import { storeDetailSchema, type StoreDetail } from "@awning/contract";
import { queryOptions, type QueryClient, type QueryKey } from "@tanstack/react-query";
import * as z from "zod";
import { queryKeys } from "../../api/query-keys";
import type { ApiQueryOptions } from "../../api/query-options";
import { addCleanup } from "../../lib/tasks";
import { listRemovedIds } from "../replica/replica-state";
import type { StoreReplica } from "../replica/store-replica";
import type { QueryPersistence } from "./query-persistence";

/** Reads the store's id from a store or from an application. */
const storeIdSchema = z
  .object({ id: z.string(), storeId: z.string().optional() })
  .transform(({ id, storeId }) => storeId ?? id);

/** The stores that are not in the replica, such as those of a leader's team. */
export interface OtherStoreCache {
  /** The data is null if the store was deleted or the user may no longer see it. */
  getQueryOptions: (storeId: string) => ApiQueryOptions<StoreDetail | null>;
  hasQuery: (storeId: string) => boolean;
  /** Applies the result of `replica.downloadStore`. */
  updateStore: (storeId: string, store: StoreDetail | null) => void;
}

interface OtherStoreCacheOptions {
  replica: StoreReplica;
  queryClient: QueryClient;
  persistence: QueryPersistence;
  signal: AbortSignal;
}

function getQueryKey(storeId: string): QueryKey {
  return [...queryKeys.storeDetails, storeId];
}

/** Also deletes the cached queries of each store that the user loses, in memory and in storage. */
export function createOtherStoreCache(options: OtherStoreCacheOptions): OtherStoreCache {
  const { replica, queryClient, persistence, signal } = options;

  function deleteQueries(rootKey: QueryKey, storeIds: string[]): void {
    const storeIdSet = new Set<unknown>(storeIds);
    persistence.deleteQueries(rootKey, (data) =>
      storeIdSet.has(storeIdSchema.safeParse(data).data),
    );
  }

  function hasQuery(storeId: string): boolean {
    return queryClient.getQueryState(getQueryKey(storeId)) !== undefined;
  }

  function updateStore(storeId: string, store: StoreDetail | null): void {
    if (replica.getSummary(storeId)) return;
    if (!store) deleteQueries(queryKeys.applications, [storeId]);
    if (hasQuery(storeId)) queryClient.setQueryData(getQueryKey(storeId), store);
    else if (!store) deleteQueries(queryKeys.storeDetails, [storeId]);
  }

  const unsubscribe = replica.state.subscribe((state, previousState) => {
    const storeIds = listRemovedIds(state, previousState);
    if (storeIds.length === 0) return;
    deleteQueries(queryKeys.storeDetails, storeIds);
    deleteQueries(queryKeys.applications, storeIds);
  });
  addCleanup(signal, unsubscribe);

  return {
    hasQuery,
    updateStore,
    getQueryOptions: (storeId) =>
      queryOptions<StoreDetail | null>({
        queryKey: getQueryKey(storeId),
        async queryFn() {
          // Through the replica, which keeps the store if it proves to be the user's.
          const store = await replica.downloadStore(storeId);
          updateStore(storeId, store);
          return store;
        },
        meta: { persistedSchema: storeDetailSchema },
      }),
  };
}
