import { useMemo } from "react";
import { isAwaitingDeletion } from "../../sync/drafts/draft-deletion";
import { createStoreView, type StoreView } from "../../sync/drafts/store-view";
import { useLocalState } from "../drafts/useLocalState";
import { useServerStore } from "./useServerStore";

export interface StoreDetailResult {
  /** Available at once if the store is in the replica, in the queue or in the cache. */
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
  const localState = useLocalState();
  const draft = localState.draftByStoreId.get(storeId);
  const isOnServer = draft?.base !== null;
  const { summary, detail, ...status } = useServerStore(storeId, isOnServer);
  const store = useMemo(
    () => createStoreView(storeId, { summary, detail }, localState),
    [storeId, summary, detail, localState],
  );
  const isUnavailable = (isOnServer && detail === null && !summary) || isAwaitingDeletion(draft);
  return { ...status, store, isUnavailable };
}
