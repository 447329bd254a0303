import type { StoreDetail, StoreSummary } from "@awning/contract";
import { useQuery } from "@tanstack/react-query";
import { useLayoutEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useUserRuntime } from "../../sync/sync-context";
import { useIsOnline } from "../useIsOnline";

interface ServerStore {
  /** Defined for an own store. */
  summary: StoreSummary | undefined;
  /** Null if the user may not see the store. Its history may be older than its summary fields. */
  detail: StoreDetail | null | undefined;
  syncedAt: number;
  isFetching: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Reads an own store from the replica, and any other that `isOnServer` from the query cache. */
export function useServerStore(storeId: string, isOnServer: boolean): ServerStore {
  const { replica, otherStoreCache } = useUserRuntime();
  const isOnline = useIsOnline();
  const { summary, openDetail, syncedAt, error } = useStore(
    replica.state,
    useShallow((state) => ({
      summary: state.summaryById.get(storeId),
      openDetail: state.openDetailById.get(storeId),
      syncedAt: state.syncedAt ?? 0,
      error: state.error,
    })),
  );
  const isOpen = openDetail !== undefined;
  useLayoutEffect(() => replica.openDetail(storeId), [replica, storeId, isOpen]);
  const record = openDetail === "reading" ? undefined : openDetail;
  const detail = useMemo(
    () => (summary && record ? { ...record, ...summary } : undefined),
    [summary, record],
  );
  const query = useQuery({
    ...otherStoreCache.getQueryOptions(storeId),
    enabled: isOnServer && !summary,
  });

  if (!summary) {
    return {
      summary,
      detail: query.data,
      syncedAt: query.data ? query.dataUpdatedAt : 0,
      isFetching: query.isFetching && isOnline,
      error: query.error,
      refetch: query.refetch,
    };
  }
  const isDownloading = record?.syncVersion !== summary.syncVersion && isOnline && !error;
  const isFetching = record === undefined || isDownloading;
  return { summary, detail, syncedAt, isFetching, error, refetch: replica.synchronize };
}
