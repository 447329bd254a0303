import { canOwnStores } from "@awning/contract";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { createListItems, type StoreListItem } from "../../sync/drafts/store-view";
import { useUserRuntime } from "../../sync/sync-context";
import { useLocalState } from "../drafts/useLocalState";
import { useProfile } from "../useProfile";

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
  const { storeCache } = useUserRuntime();
  const localState = useLocalState();
  const enabled = canOwnStores(useProfile());
  const { data: list, error, refetch } = useQuery({ ...storeCache.listQueryOptions, enabled });
  const serverStores = list?.stores;
  const stores = useMemo(
    () => createListItems(serverStores ?? [], localState),
    [serverStores, localState],
  );
  return { stores, isLoaded: list !== undefined, syncedAt: list?.syncedAt ?? null, error, refetch };
}
