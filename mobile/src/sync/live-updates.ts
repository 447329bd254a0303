import type { SocketEventName } from "@awning/contract";
import { onlineManager, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { AppState } from "react-native";
import { queryKeys } from "../api/query-keys";
import { reportError } from "../lib/error-reporting";
import { addCleanup, createDelayedTrigger, createThrottledTask } from "../lib/tasks";
import type { OtherStoreCache } from "./cache/other-store-cache";
import { addResumeListener } from "./connectivity";
import { restartQueries } from "./query-client";
import type { StoreReplica } from "./replica/store-replica";
import type { LiveSocket } from "./socket";

/** Events for more stores than this at once are a burst, such as a bulk transfer. */
const MAX_EVENT_STORE_COUNT = 4;
const BURST_DELAY_MS = 200;
/** Lets an event's store reach the screen before the counts and lists are refetched. */
const INVALIDATION_DELAY_MS = 100;
const MIN_INVALIDATION_INTERVAL_MS = 300;
/** A request that always fails beside one that succeeds makes the app resume again and again. */
const MIN_RESUME_INTERVAL_MS = 3_000;
/** How long the first round of a start waits for the socket. */
const MAX_HANDSHAKE_WAIT_MS = 3_000;
export const POLL_INTERVAL_MS = 15_000;

const EVENT_NAMES_BY_QUERY_KEY: [QueryKey, SocketEventName[]][] = [
  [queryKeys.profile, ["application:updated", "notification:created", "notification:read"]],
  [queryKeys.applications, ["application:updated"]],
  [queryKeys.approvals, ["application:updated"]],
  [queryKeys.teamStores, ["store:updated", "application:updated"]],
  [queryKeys.metrics, ["store:updated", "application:updated"]],
  [queryKeys.notifications, ["notification:created", "notification:read"]],
];
const POLLED_QUERY_KEYS = [queryKeys.storeDetails, ...EVENT_NAMES_BY_QUERY_KEY.map(([key]) => key)];

interface LiveUpdateOptions {
  socket: LiveSocket;
  queryClient: QueryClient;
  replica: StoreReplica;
  otherStoreCache: OtherStoreCache;
  signal: AbortSignal;
}

/** Fetches the store of an event at once, and runs one round for a burst. */
function refetchStoresOnEvents(options: LiveUpdateOptions): void {
  const { socket, queryClient, replica, otherStoreCache, signal } = options;
  const downloadingStoreIds = new Set<string>();
  let isBurst = false;

  function refetchAllStores(): void {
    isBurst = false;
    void replica.synchronize();
    void restartQueries(queryClient, { queryKey: queryKeys.storeDetails });
  }
  const scheduleRound = createDelayedTrigger(refetchAllStores, BURST_DELAY_MS, signal);

  async function refetchStore(storeId: string): Promise<void> {
    isBurst ||=
      downloadingStoreIds.size >= MAX_EVENT_STORE_COUNT && !downloadingStoreIds.has(storeId);
    if (isBurst) {
      scheduleRound();
      return;
    }
    downloadingStoreIds.add(storeId);
    try {
      otherStoreCache.updateStore(storeId, await replica.downloadStore(storeId));
    } catch (error) {
      reportError(error, "store-refresh");
      scheduleRound();
    }
    downloadingStoreIds.delete(storeId);
  }

  socket.on("store:updated", ({ storeId }) => void refetchStore(storeId));
  socket.on("application:updated", ({ storeId }) => {
    // An approver receives this event for every store in the company.
    if (replica.getSummary(storeId) || otherStoreCache.hasQuery(storeId))
      void refetchStore(storeId);
  });
}

function refetchQueriesOnEvents({ socket, queryClient, signal }: LiveUpdateOptions): void {
  for (const [queryKey, eventNames] of EVENT_NAMES_BY_QUERY_KEY) {
    const refetchQueries = createThrottledTask(
      () => restartQueries(queryClient, { queryKey }),
      MIN_INVALIDATION_INTERVAL_MS,
      signal,
    );
    const scheduleRefetch = createDelayedTrigger(refetchQueries, INVALIDATION_DELAY_MS, signal);
    for (const eventName of eventNames) socket.on(eventName, scheduleRefetch);
  }
}

/**
 * Refreshes everything whenever events may have been missed. A round that precedes the handshake
 * must be repeated after it, so a start that has a list to show waits for the handshake's outcome.
 */
function recoverMissedEvents({ socket, queryClient, replica, signal }: LiveUpdateOptions): void {
  const startTimer = setTimeout(ensureInitialRefresh, MAX_HANDSHAKE_WAIT_MS);
  let hasRefreshed = false;

  function createRefresher(minIntervalMs: number): () => void {
    const triggers = [replica.synchronize, () => restartQueries(queryClient)].map((runTask) =>
      createThrottledTask(runTask, minIntervalMs, signal),
    );
    return () => {
      hasRefreshed = true;
      for (const triggerTask of triggers) triggerTask();
    };
  }

  const refreshData = createRefresher(MIN_INVALIDATION_INTERVAL_MS);
  function ensureInitialRefresh(): void {
    if (!hasRefreshed) refreshData();
  }

  socket.on("connect", refreshData);
  socket.on("connect_error", ensureInitialRefresh);
  socket.on("sync:required", refreshData);
  addResumeListener(createRefresher(MIN_RESUME_INTERVAL_MS), signal);
  addCleanup(signal, () => clearTimeout(startTimer));
  if (replica.state.getState().syncedAt === null) void replica.synchronize();
}

/** Replaces the events while the app is in front, as behind a proxy that blocks WebSockets. */
function pollWhileDisconnected({ socket, queryClient, replica, signal }: LiveUpdateOptions): void {
  const timer = setInterval(() => {
    if (socket.connected || AppState.currentState !== "active" || !onlineManager.isOnline()) return;
    void replica.synchronize();
    for (const queryKey of POLLED_QUERY_KEYS)
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }, POLL_INTERVAL_MS);
  addCleanup(signal, () => clearInterval(timer));
}

/** Keeps the replica and the queries on screen up to date until `signal` aborts. */
export function applyLiveUpdates(options: LiveUpdateOptions): void {
  refetchStoresOnEvents(options);
  refetchQueriesOnEvents(options);
  recoverMissedEvents(options);
  pollWhileDisconnected(options);
}
