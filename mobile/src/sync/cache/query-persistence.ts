import { hashKey, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { AppState } from "react-native";
import { queryKeys } from "../../api/query-keys";
import { createErrorReporter } from "../../lib/error-reporting";
import { parseJson } from "../../lib/parse-json";
import { addCleanup, createCoalescedTask, createMutex, waitForDelay } from "../../lib/tasks";
import type { CacheEntry, CacheStorage, EntryName } from "./cache-storage";
import type { StoreList } from "./store-list";
import { createStoreListCodec } from "./store-list-codec";

/** Keeps serialisation out of the frame that renders new data. */
const WRITE_DELAY_MS = 100;
const PINNED_QUERY_HASHES = [queryKeys.profile, queryKeys.config, queryKeys.storeMarks].map(
  hashKey,
);
const STORE_LIST_NAME = getEntryName(queryKeys.ownStores);

export interface QueryPersistence {
  /** Writes pending changes now. Never rejects, since cached data can be downloaded again. */
  flushWrites(): Promise<void>;
  deleteQuery(queryKey: QueryKey): void;
}

function getEntryName(queryKey: QueryKey): EntryName {
  const queryHash = hashKey(queryKey);
  return `${PINNED_QUERY_HASHES.includes(queryHash) ? "pinned" : "query"}/${queryHash}`;
}

/**
 * Persists the store list and every query that has `meta.persistedSchema`. An entry is parsed and
 * validated when its query is first used, so start-up pays only for what it shows.
 */
export function persistQueries(
  queryClient: QueryClient,
  cacheStorage: CacheStorage,
  signal: AbortSignal,
): QueryPersistence {
  const listCodec = createStoreListCodec(cacheStorage);
  const pendingWrites = new Map<EntryName, { data: unknown; dataUpdatedAt: number } | null>();
  const runExclusive = createMutex();

  function takePendingChanges(): Map<EntryName, CacheEntry | null> {
    const changes = [...pendingWrites].flatMap(
      ([name, state]): [EntryName, CacheEntry | null][] => {
        if (!state) return [[name, null]];
        if (name === STORE_LIST_NAME) return listCodec.encodeChanges(state.data as StoreList);
        return [[name, { updatedAt: state.dataUpdatedAt, json: JSON.stringify(state.data) }]];
      },
    );
    pendingWrites.clear();
    return new Map(changes);
  }

  function flushWrites(): Promise<void> {
    return runExclusive(async () => {
      if (pendingWrites.size > 0 && !signal.aborted)
        await cacheStorage.writeEntries(takePendingChanges());
    }).catch(createErrorReporter("cache-write"));
  }

  const scheduleWrites = createCoalescedTask(() =>
    waitForDelay(WRITE_DELAY_MS, signal).then(flushWrites),
  );

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === "updated" && event.action.type === "success";
    if (!hasNewData && event.type !== "added") return;
    const { query } = event;
    const queryKey = query.queryKey as QueryKey;
    const name = getEntryName(queryKey);
    const schema = query.meta?.persistedSchema;
    if (!schema && name !== STORE_LIST_NAME) return;

    if (hasNewData) {
      pendingWrites.set(name, query.state);
      scheduleWrites();
      return;
    }
    const entry = cacheStorage.getEntry(name);
    const data = schema ? parseJson(entry?.json, schema) : listCodec.decodeList();
    if (data === undefined) return;
    queryClient.setQueryData(queryKey, data, { updatedAt: entry?.updatedAt });
    pendingWrites.delete(name);
    query.invalidate();
  });
  addCleanup(signal, unsubscribe);

  // Timers stop in the background, where the system may terminate the app.
  const subscription = AppState.addEventListener("change", () => void flushWrites());
  addCleanup(signal, () => subscription.remove());

  return {
    flushWrites,
    deleteQuery(queryKey) {
      pendingWrites.set(getEntryName(queryKey), null);
      scheduleWrites();
    },
  };
}
