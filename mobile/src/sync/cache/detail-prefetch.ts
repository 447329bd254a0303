import { requiresResubmission } from "@awning/contract";
import { onlineManager, type QueryClient } from "@tanstack/react-query";
import { getServerTimeMs } from "../../lib/server-clock";
import { createCoalescedTask } from "../../lib/tasks";
import type { StoreCache } from "./store-cache";
import { isNewerStore } from "./store-list";

const MAX_PREFETCH_COUNT = 50;

/** Returns a trigger that downloads the details of stores that need fixing, for use offline. */
export function createDetailPrefetcher(
  queryClient: QueryClient,
  storeCache: StoreCache,
): () => void {
  return createCoalescedTask(async () => {
    const listState = queryClient.getQueryState(storeCache.listQueryOptions.queryKey);
    if (!listState?.data || listState.fetchStatus !== "idle" || !onlineManager.isOnline()) return;
    const nowMs = getServerTimeMs();
    const stores = listState.data.stores
      .filter((store) => requiresResubmission(store, nowMs))
      .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt))
      .slice(0, MAX_PREFETCH_COUNT);
    for (const store of stores) {
      const detailOptions = storeCache.getDetailQueryOptions(store.id);
      const detail = await queryClient.query({ ...detailOptions, staleTime: "static" });
      if (!detail || isNewerStore(store, detail)) await storeCache.refreshStore(store.id);
    }
  });
}
