import {
  HOUR_MS,
  requiresResubmission,
  type StoreDetail,
  type StoreSummary,
} from "@awning/contract";
import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import * as z from "zod";
import type { PrefetchImage } from "../../adapters/image-prefetch";
import { getRemoteImageSource } from "../../api/image-source";
import { parseJson } from "../../lib/parse-json";
import { getServerTimeMs } from "../../lib/server-clock";
import { addCleanup, createCoalescedTask, waitForDelay } from "../../lib/tasks";
import type { CacheStorage } from "../cache/cache-storage";
import { addResumeListener } from "../connectivity";
import { sortByChunk } from "./chunks";
import type { StoreReplica } from "./store-replica";

export const MAX_CONCURRENT_PREFETCH_COUNT = 3;
const BATCH_STORE_COUNT = 200;
/** Lets a start, or a change that is being rendered, go first. */
const BATCH_DELAY_MS = 2_000;
/** Holds the `syncVersion` of each store whose thumbnails are cached. */
const LOG_ENTRY_NAME = "pinned/thumbnails";
/** The system may purge the image cache, so every thumbnail is checked again after this time. */
const MAX_LOG_AGE_MS = 24 * HOUR_MS;

interface ThumbnailPrefetchOptions {
  replica: StoreReplica;
  cacheStorage: CacheStorage;
  prefetchImage: PrefetchImage;
  token: string;
  signal: AbortSignal;
}

function hasPriority(store: StoreSummary): boolean {
  return (
    store.latestApplication?.status === "pending" || requiresResubmission(store, getServerTimeMs())
  );
}

function listPhotoPaths({ photoPaths, applications }: StoreDetail): Set<string> {
  return new Set([...photoPaths, ...applications.flatMap(({ snapshot }) => snapshot.photoPaths)]);
}

/** Caches the thumbnails of all own stores; on a metered connection, only of those in progress. */
export function startThumbnailPrefetch(options: ThumbnailPrefetchOptions): void {
  const { replica, cacheStorage, prefetchImage, token, signal } = options;
  /** These are not tried again until the app resumes. */
  const attemptedVersions = new Set<number>();
  let isMetered = true;

  function canPrefetch(store: StoreSummary): boolean {
    return !signal.aborted && onlineManager.isOnline() && (!isMetered || hasPriority(store));
  }

  function selectBatch(cachedVersions: Set<number>): string[] {
    const { summaryById, missingDetailIds } = replica.state.getState();
    const stores = [...summaryById.values()].filter(
      (store) =>
        store.photoCount > 0 &&
        !cachedVersions.has(store.syncVersion) &&
        !attemptedVersions.has(store.syncVersion) &&
        !missingDetailIds.has(store.id) &&
        canPrefetch(store),
    );
    return [stores.filter(hasPriority), stores.filter((store) => !hasPriority(store))]
      .flatMap((group) => sortByChunk(group.map(({ id }) => id)))
      .slice(0, BATCH_STORE_COUNT);
  }

  async function prefetchStore(storeId: string, cachedVersions: Set<number>): Promise<void> {
    const summary = replica.getSummary(storeId);
    if (!summary || !canPrefetch(summary)) return;
    attemptedVersions.add(summary.syncVersion);
    const store = await replica.loadDetail(storeId);
    if (!store) return;
    let isComplete = true;
    for (const path of listPhotoPaths(store)) {
      const source = getRemoteImageSource(token, path, "thumbnail");
      if (!canPrefetch(store) || !(await prefetchImage(source))) isComplete = false;
    }
    if (isComplete) cachedVersions.add(store.syncVersion);
  }

  const requestBatch = createCoalescedTask(async () => {
    await waitForDelay(BATCH_DELAY_MS, signal);
    const entry = cacheStorage.getEntry(LOG_ENTRY_NAME);
    const log = entry && Math.abs(Date.now() - entry.updatedAt) < MAX_LOG_AGE_MS ? entry : null;
    const cachedVersions = new Set(parseJson(log?.json, z.array(z.number())));
    const storeIds = selectBatch(cachedVersions);
    if (storeIds.length === 0) return;
    requestBatch();
    async function runWorker(): Promise<void> {
      for (let storeId = storeIds.shift(); storeId; storeId = storeIds.shift())
        await prefetchStore(storeId, cachedVersions);
    }
    await Promise.all(Array.from({ length: MAX_CONCURRENT_PREFETCH_COUNT }, runWorker));
    const json = JSON.stringify([...cachedVersions]);
    await cacheStorage.writeEntries(
      new Map([[LOG_ENTRY_NAME, { updatedAt: log?.updatedAt ?? Date.now(), json }]]),
    );
  });

  function retryStores(): void {
    attemptedVersions.clear();
    requestBatch();
  }

  const removeNetworkListener = NetInfo.addEventListener(({ details }) => {
    const wasMetered = isMetered;
    isMetered = details?.isConnectionExpensive ?? true;
    if (wasMetered && !isMetered) retryStores();
  });
  addCleanup(signal, removeNetworkListener);
  addCleanup(signal, replica.state.subscribe(requestBatch));
  addResumeListener(retryStores, signal);
}
