import { useMemo } from "react";
import { useStore } from "zustand";
import { createListItems, type StoreListItem } from "../../sync/drafts/store-view";
import { useUserRuntime } from "../../sync/sync-context";
import { useLocalState } from "../drafts/useLocalState";

interface OwnStores {
  /** Unordered. Includes queued new stores, also while `isLoaded` is false. */
  stores: StoreListItem[];
  /** False until the list has been downloaded once: an empty list then does not mean "no stores". */
  isLoaded: boolean;
  /** When the list last matched the server's, in epoch milliseconds. */
  syncedAt: number | null;
  /** The error of the last download. Loaded stores stay available. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function useOwnStores(): OwnStores {
  const { replica } = useUserRuntime();
  const localState = useLocalState();
  const summaryById = useStore(replica.state, (state) =>
    state.syncedAt === null ? null : state.summaryById,
  );
  const syncedAt = useStore(replica.state, (state) => state.syncedAt);
  const error = useStore(replica.state, (state) => state.error);
  const stores = useMemo(
    () => createListItems([...(summaryById?.values() ?? [])], localState),
    [summaryById, localState],
  );
  return { stores, isLoaded: syncedAt !== null, syncedAt, error, refetch: replica.synchronize };
}
