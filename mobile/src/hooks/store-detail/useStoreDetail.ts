import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { createStoreView, isAwaitingDeletion, type StoreView } from "../../sync/drafts/store-view";
import { useUserRuntime } from "../../sync/sync-context";
import { useLocalState } from "../drafts/useLocalState";

export interface StoreDetailResult {
  /** Available at once if the store is in the own-store list, in the queue or in the cache. */
  store: StoreView | null;
  /** True if the store was deleted or is no longer visible. A queued draft still gives a `store`. */
  isUnavailable: boolean;
  /** When `store` last matched the server's, in epoch milliseconds; 0 if it never has. */
  syncedAt: number;
  isFetching: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function useStoreDetail(storeId: string): StoreDetailResult {
  const { storeCache } = useUserRuntime();
  const localState = useLocalState();
  const draft = localState.draftByStoreId.get(storeId);
  const isOnServer = draft?.base !== null;
  const { data: list } = useQuery({ ...storeCache.listQueryOptions, enabled: false });
  const summary = list?.stores.find(({ id }) => id === storeId);
  const {
    data: detail,
    dataUpdatedAt,
    isFetching,
    error,
    refetch,
  } = useQuery({ ...storeCache.getDetailQueryOptions(storeId), enabled: isOnServer });
  const store = useMemo(
    () => createStoreView(storeId, { summary, detail }, localState),
    [storeId, summary, detail, localState],
  );
  const isUnavailable = (isOnServer && detail === null && !summary) || isAwaitingDeletion(draft);
  const syncedAt = Math.max(detail ? dataUpdatedAt : 0, (summary && list?.syncedAt) ?? 0);
  return { store, isUnavailable, syncedAt, isFetching, error, refetch };
}
