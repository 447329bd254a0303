import { hashKey, type QueryClient, type QueryKey } from "@tanstack/react-query";
import * as z from "zod";
import { queryKeys } from "../../api/query-keys";
import { createErrorReporter } from "../../lib/error-reporting";
import { parseJson } from "../../lib/parse-json";
import { addCleanup, createDelayedTrigger, createMutex } from "../../lib/tasks";
import {
  WRITE_DELAY_MS,
  type CacheEntry,
  type CacheStorage,
  type EntryName,
} from "./cache-storage";

const PINNED_QUERY_HASHES = [queryKeys.profile, queryKeys.config].map(hashKey);

export interface QueryPersistence {
  /** Writes pending changes now. Never rejects, since cached data can be downloaded again. */
  flushWrites(): Promise<void>;
  /** Deletes the matching data under `rootKey` from memory and storage. Mounted queries refetch. */
  deleteQueries(rootKey: QueryKey, matchesData: (data: unknown) => boolean): void;
}

function getEntryName(queryKey: QueryKey): EntryName {
  const queryHash = hashKey(queryKey);
  return `${PINNED_QUERY_HASHES.includes(queryHash) ? "pinned" : "query"}/${queryHash}`;
}

/**
 * Persists every query that has `meta.persistedSchema`. An entry is parsed and validated when its
 * query is first used, so start-up pays only for what it shows.
 */
export function persistQueries(
  queryClient: QueryClient,
  cacheStorage: CacheStorage,
  signal: AbortSignal,
): QueryPersistence {
  const pendingWrites = new Map<EntryName, { data: unknown; dataUpdatedAt: number } | null>();
  const runExclusive = createMutex();

  function takePendingChanges(): Map<EntryName, CacheEntry | null> {
    const changes = new Map<EntryName, CacheEntry | null>();
    for (const [name, state] of pendingWrites)
      changes.set(
        name,
        state && { updatedAt: state.dataUpdatedAt, json: JSON.stringify(state.data) },
      );
    pendingWrites.clear();
    return changes;
  }

  function flushWrites(): Promise<void> {
    return runExclusive(async () => {
      if (pendingWrites.size > 0 && !signal.aborted)
        await cacheStorage.writeEntries(takePendingChanges());
    }).catch(createErrorReporter("cache-write"));
  }

  const scheduleWrites = createDelayedTrigger(() => void flushWrites(), WRITE_DELAY_MS, signal);

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === "updated" && event.action.type === "success";
    if (!hasNewData && event.type !== "added") return;
    const { query } = event;
    const queryKey = query.queryKey as QueryKey;
    const name = getEntryName(queryKey);
    const schema = query.meta?.persistedSchema;
    if (!schema) return;

    if (hasNewData) {
      pendingWrites.set(name, query.state);
      scheduleWrites();
      return;
    }
    const entry = pendingWrites.get(name) === null ? undefined : cacheStorage.getEntry(name);
    const data = parseJson(entry?.json, schema);
    if (data === undefined) return;
    queryClient.setQueryData(queryKey, data, { updatedAt: entry?.updatedAt });
    pendingWrites.delete(name);
    query.invalidate();
  });
  addCleanup(signal, unsubscribe);

  return {
    flushWrites,
    deleteQueries(rootKey, matchesData) {
      // A query's hash is the JSON of its key, so it starts with that of `rootKey` less the "]".
      const namePrefix = getEntryName(rootKey).slice(0, -1);
      for (const name of cacheStorage.listNames()) {
        if (!name.startsWith(namePrefix)) continue;
        if (matchesData(parseJson(cacheStorage.getEntry(name)?.json, z.unknown())))
          pendingWrites.set(name, null);
      }
      for (const [queryKey, data] of queryClient.getQueriesData({ queryKey: rootKey })) {
        if (!matchesData(data)) continue;
        pendingWrites.set(getEntryName(queryKey), null);
        void queryClient.resetQueries({ queryKey, exact: true });
      }
      scheduleWrites();
    },
  };
}
