import {
  computeSyncDigests,
  MAX_DETAIL_BATCH_SIZE,
  MAX_SUMMARY_BATCH_SIZE,
  type StoreDetail,
} from "@awning/contract";
import { isTransientApiError } from "../../api/api-error";
import type { ApiClient } from "../../api/client";
import { fetchChangedBuckets, fetchOwnDetails, fetchOwnSummaries } from "../../api/store-sync";
import { fetchStore } from "../../api/stores";
import { getRetryDelayMs } from "../../lib/backoff";
import { reportError } from "../../lib/error-reporting";
import { addCleanup, createCoalescedTask, createMutex } from "../../lib/tasks";
import { sortByChunk } from "./chunks";
import type { PersistedReplica } from "./persisted-replica";
import type { ReplicaAction } from "./replica-reducer";
import { listOutdatedOpenIds, splitStore } from "./replica-state";

/** With more changed stores than this, their summaries are downloaded before their details. */
const MAX_DIRECT_DETAIL_COUNT = 20;

export interface SyncLoop {
  /**
   * Requests a round. Resolves when a round that started after the call has updated the summaries,
   * or has failed; missing details follow. Never rejects.
   */
  synchronize: () => Promise<void>;
  /** Fetches and applies one store. Resolves to null if the user may not see it. */
  downloadStore: (storeId: string) => Promise<StoreDetail | null>;
  /** Like `downloadStore`, but resolves only once the store is persisted. */
  refreshStore: (storeId: string) => Promise<StoreDetail | null>;
  /**
   * Call it before sending a write. The returned function applies and persists the store in the
   * response, which is null after a deletion.
   */
  beginWrite: (storeId: string) => (store: StoreDetail | null) => Promise<void>;
}

interface SyncLoopOptions extends PersistedReplica {
  userId: string;
  apiClient: ApiClient;
  signal: AbortSignal;
}

/**
 * Sends one request at a time, so every response is at least as new as the replica. A round queues
 * its next request only after the previous one, so a single store goes ahead of the other pages.
 */
export function createSyncLoop(options: SyncLoopOptions): SyncLoop {
  const { userId, apiClient, state, dispatchAction, flushWrites, signal } = options;
  const runExclusive = createMutex();
  const queuedDownloadByStoreId = new Map<string, Promise<StoreDetail | null>>();
  let nextRoundCallbacks: (() => void)[] = [];
  let responseCount = 0;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function getSyncVersion(storeId: string): number | undefined {
    return state.getState().summaryById.get(storeId)?.syncVersion;
  }

  function applyResponse(action: ReplicaAction): void {
    responseCount += 1;
    dispatchAction(action);
  }

  function applyStore(storeId: string, store: StoreDetail | null): void {
    const stores = store?.ownerId === userId ? [splitStore(store)] : [];
    applyResponse({ kind: "storesReceived", storeIds: [storeId], stores });
  }

  async function fetchChangedIds(): Promise<string[]> {
    const digests = computeSyncDigests(state.getState().summaryById.values());
    const buckets = await fetchChangedBuckets(apiClient, digests);
    applyResponse({ kind: "bucketsReceived", buckets });
    return buckets
      .flatMap(({ stores }) => stores)
      .filter(({ id, syncVersion }) => getSyncVersion(id) !== syncVersion)
      .map(({ id }) => id);
  }

  async function downloadSummaries(storeIds: string[]): Promise<void> {
    const stores = (await fetchOwnSummaries(apiClient, storeIds)).map((summary) => ({ summary }));
    applyResponse({ kind: "storesReceived", storeIds, stores });
  }

  async function downloadDetails(storeIds: string[]): Promise<void> {
    const stores = (await fetchOwnDetails(apiClient, storeIds)).map(splitStore);
    applyResponse({ kind: "storesReceived", storeIds, stores });
  }

  function downloadStore(storeId: string): Promise<StoreDetail | null> {
    const download =
      queuedDownloadByStoreId.get(storeId) ??
      runExclusive(async () => {
        queuedDownloadByStoreId.delete(storeId);
        const store = await fetchStore(apiClient, storeId);
        applyStore(storeId, store);
        return store;
      });
    queuedDownloadByStoreId.set(storeId, download);
    return download;
  }

  async function updateSummaries(): Promise<void> {
    const changedIds = await runExclusive(fetchChangedIds);
    const downloadStores =
      changedIds.length > MAX_DIRECT_DETAIL_COUNT ? downloadSummaries : downloadDetails;
    while (changedIds.length > 0)
      await runExclusive(() => downloadStores(changedIds.splice(0, MAX_SUMMARY_BATCH_SIZE)));
    dispatchAction({ kind: "summariesSynced", syncedAt: Date.now() });
  }

  function selectNextDetailIds(): string[] {
    const { missingDetailIds, isStorageFull } = state.getState();
    const openIds = listOutdatedOpenIds(state.getState());
    if (openIds.length > 0 || isStorageFull) return openIds;
    return sortByChunk(missingDetailIds).slice(0, MAX_DETAIL_BATCH_SIZE);
  }

  /** Yields to a requested round, but only after one page, so that rounds cannot starve it. */
  async function downloadMissingDetails(): Promise<void> {
    do {
      const storeIds = selectNextDetailIds();
      if (storeIds.length === 0) return;
      // The previous page is written during the download. Awaiting both bounds the memory in use.
      await Promise.all([runExclusive(() => downloadDetails(storeIds)), flushWrites()]);
    } while (nextRoundCallbacks.length === 0);
  }

  const requestRound = createCoalescedTask(async () => {
    const callbacks = nextRoundCallbacks;
    const notifyCallers = (): void => callbacks.forEach((callback) => callback());
    nextRoundCallbacks = [];
    clearTimeout(retryTimer);
    try {
      await updateSummaries();
      notifyCallers();
      await downloadMissingDetails();
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      reportError(error, "store-sync");
      dispatchAction({ kind: "roundFailed", error: error as Error });
      // After a network error, the reconnect requests the next round.
      if (isTransientApiError(error))
        retryTimer = setTimeout(requestRound, getRetryDelayMs(++failureCount));
    } finally {
      notifyCallers();
    }
  });
  addCleanup(signal, () => clearTimeout(retryTimer));

  return {
    synchronize: () =>
      new Promise((resolve) => {
        nextRoundCallbacks.push(resolve);
        requestRound();
      }),
    downloadStore,
    refreshStore: (storeId) => downloadStore(storeId).finally(flushWrites),
    beginWrite(storeId) {
      const initialResponseCount = responseCount;
      return async (store) => {
        await runExclusive(async () => {
          // The server may have handled a read that overlapped the write before or after it.
          const isOrderKnown =
            responseCount === initialResponseCount ||
            store?.syncVersion === getSyncVersion(storeId);
          applyStore(storeId, isOrderKnown ? store : await fetchStore(apiClient, storeId));
        });
        await flushWrites();
      };
    },
  };
}
