import type { SocketEventName } from "@awning/contract";
import type { QueryClient, QueryKey } from "@tanstack/react-query";
import { isTransientApiError } from "../api/api-error";
import { queryKeys } from "../api/query-keys";
import { reportError } from "../lib/error-reporting";
import { createCoalescedTask, waitForDelay } from "../lib/tasks";
import type { StoreCache } from "./cache/store-cache";
import { addResumeListener } from "./connectivity";
import { restartQueries } from "./query-client";
import type { LiveSocket } from "./socket";

/** Events for more stores than this at once are a burst, such as a bulk transfer. */
const MAX_CONCURRENT_STORE_FETCH_COUNT = 4;
const BURST_DELAY_MS = 200;
const MIN_INVALIDATION_INTERVAL_MS = 300;
/** A request that always fails beside one that succeeds makes the app resume again and again. */
const MIN_RESUME_INTERVAL_MS = 3_000;

const EVENT_NAMES_BY_QUERY_KEY: [QueryKey, SocketEventName[]][] = [
  [queryKeys.profile, ["application:updated", "notification:created"]],
  [queryKeys.applications, ["application:updated"]],
  [queryKeys.approvals, ["application:updated"]],
  [queryKeys.teamStores, ["store:updated", "application:updated"]],
  [queryKeys.metrics, ["store:updated", "application:updated"]],
  [queryKeys.notifications, ["notification:created"]],
];

interface LiveUpdateOptions {
  socket: LiveSocket;
  queryClient: QueryClient;
  storeCache: StoreCache;
  signal: AbortSignal;
}

/** Returns a handler that refetches one store at once, and the whole list once for a burst. */
function createStoreEventHandler({
  queryClient,
  storeCache,
  signal,
}: LiveUpdateOptions): (storeId: string) => void {
  const fetchingStoreIds = new Set<string>();
  const outdatedStoreIds = new Set<string>();
  let isListRefetchScheduled = false;

  const refetchList = createCoalescedTask(async () => {
    isListRefetchScheduled = true;
    await waitForDelay(BURST_DELAY_MS, signal);
    isListRefetchScheduled = false;
    storeCache.requireFullDownload();
    await Promise.all([
      restartQueries(queryClient, { queryKey: queryKeys.ownStores }),
      restartQueries(queryClient, { queryKey: queryKeys.storeDetails }),
    ]);
  });

  async function refetchStore(storeId: string): Promise<void> {
    fetchingStoreIds.add(storeId);
    do {
      await storeCache.refreshStore(storeId).catch((error: unknown) => {
        reportError(error, "store-refresh");
        // After a network error, the reconnect refetches.
        if (isTransientApiError(error)) refetchList();
      });
    } while (outdatedStoreIds.delete(storeId));
    fetchingStoreIds.delete(storeId);
  }

  return (storeId) => {
    if (isListRefetchScheduled) return;
    if (fetchingStoreIds.has(storeId)) outdatedStoreIds.add(storeId);
    else if (fetchingStoreIds.size < MAX_CONCURRENT_STORE_FETCH_COUNT) void refetchStore(storeId);
    else refetchList();
  };
}

/** Refetches what each socket event affects, and everything whenever events may have been missed. */
export function applyLiveUpdates(options: LiveUpdateOptions): void {
  const { socket, queryClient, storeCache, signal } = options;

  function createInvalidator(minIntervalMs: number, queryKey?: QueryKey): () => void {
    return createCoalescedTask(() =>
      Promise.all([restartQueries(queryClient, { queryKey }), waitForDelay(minIntervalMs, signal)]),
    );
  }

  const handleStoreEvent = createStoreEventHandler(options);
  socket.on("store:updated", ({ storeId }) => handleStoreEvent(storeId));
  socket.on("application:updated", ({ storeId }) => {
    // An approver receives this event for every store in the company.
    if (storeCache.findStore(storeId)) handleStoreEvent(storeId);
  });

  for (const [queryKey, eventNames] of EVENT_NAMES_BY_QUERY_KEY) {
    const invalidateResource = createInvalidator(MIN_INVALIDATION_INTERVAL_MS, queryKey);
    for (const eventName of eventNames) socket.on(eventName, invalidateResource);
  }

  const invalidateAll = createInvalidator(MIN_INVALIDATION_INTERVAL_MS);
  socket.on("connect", invalidateAll);
  socket.on("sync:required", invalidateAll);
  addResumeListener(createInvalidator(MIN_RESUME_INTERVAL_MS), signal);
}
