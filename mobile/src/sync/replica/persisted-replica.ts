import { createStore, type StoreApi } from "zustand";
import type { KeyValueStorage } from "../../adapters/key-value-storage";
import { createErrorReporter } from "../../lib/error-reporting";
import { createDelayedTrigger, createMutex } from "../../lib/tasks";
import { REPLICA_KEY_PREFIX, WRITE_DELAY_MS } from "../cache/cache-storage";
import { getChunkIndex } from "./chunks";
import { loadDetailStorage } from "./detail-storage";
import { reduceReplica, type ReplicaAction } from "./replica-reducer";
import {
  EMPTY_REPLICA_STATE,
  listRemovedIds,
  type DetailRecord,
  type ReplicaState,
} from "./replica-state";
import { loadSummaryStorage } from "./summary-storage";

/** Increment when `storeDetailSchema` or the layout changes: stored records are not validated. */
export const REPLICA_FORMAT_VERSION = 1;

export interface PersistedReplica {
  state: StoreApi<ReplicaState>;
  /** Changes `state` at once, and storage shortly afterwards. */
  dispatchAction: (action: ReplicaAction) => void;
  /** Never rejects. */
  readDetail: (storeId: string) => Promise<DetailRecord | null>;
  /** Writes pending changes now. Never rejects, since the stores can be downloaded again. */
  flushWrites: () => Promise<void>;
  /** Deletes the stored details or, without any, the summaries. Resolves to false without either. */
  evictTier: () => Promise<boolean>;
}

/** Reads the summaries and no detail. Storage is not changed after `signal` aborts. */
export async function loadPersistedReplica(
  keyValueStorage: KeyValueStorage,
  userId: string,
  signal: AbortSignal,
): Promise<PersistedReplica> {
  const storage: KeyValueStorage = {
    ...keyValueStorage,
    writeEntries: async (entries) =>
      signal.aborted ? undefined : keyValueStorage.writeEntries(entries),
    deleteKeys: async (keys) => (signal.aborted ? undefined : keyValueStorage.deleteKeys(keys)),
  };
  const keyPrefix = `${REPLICA_KEY_PREFIX}v${REPLICA_FORMAT_VERSION}/${userId}/`;
  const reportWriteError = createErrorReporter("replica-write");
  const [summaryStorage, keys] = await Promise.all([
    loadSummaryStorage(storage, `${keyPrefix}summaries/`),
    storage.listKeys(REPLICA_KEY_PREFIX),
  ]);
  const obsoleteKeys = keys.filter((key) => !key.startsWith(keyPrefix));
  if (obsoleteKeys.length > 0) await storage.deleteKeys(obsoleteKeys).catch(reportWriteError);
  const detailStorage = await loadDetailStorage({
    storage,
    keyPrefix: `${keyPrefix}details/`,
    keys: keys.filter((key) => key.startsWith(`${keyPrefix}details/`)),
    summaries: summaryStorage.initialSummaries,
    onUnreadableChunk(chunkIndex) {
      const ownIds = [...state.getState().summaryById.keys()];
      const storeIds = ownIds.filter((storeId) => getChunkIndex(storeId) === chunkIndex);
      dispatchAction({ kind: "detailsLost", storeIds });
    },
  });
  const state = createStore<ReplicaState>(() => ({
    ...EMPTY_REPLICA_STATE,
    summaryById: new Map(summaryStorage.initialSummaries.map((summary) => [summary.id, summary])),
    missingDetailIds: new Set(detailStorage.initialMissingIds),
    syncedAt: summaryStorage.initialSyncedAt,
  }));
  const runExclusive = createMutex();
  let writtenState = state.getState();
  let pendingDetailById = new Map<string, DetailRecord | null>();

  async function writeChanges(): Promise<void> {
    const nextState = state.getState();
    const { summaryById, syncedAt } = nextState;
    // An incomplete list would be read back as a complete one.
    if (syncedAt === null || signal.aborted) return;
    const changes = pendingDetailById;
    pendingDetailById = new Map();
    if (summaryById !== writtenState.summaryById || syncedAt !== writtenState.syncedAt) {
      await summaryStorage
        .writeSummaries(summaryById.values(), syncedAt)
        .then(() => (writtenState = nextState), reportWriteError);
    }
    if (changes.size === 0) return;
    const isWritten = await detailStorage
      .writeDetails(changes, (storeId) => summaryById.has(storeId))
      .catch(reportWriteError);
    if (!isWritten) dispatchAction({ kind: "storageFilled" });
  }

  const flushWrites = (): Promise<void> => runExclusive(writeChanges);
  const scheduleWrites = createDelayedTrigger(() => void flushWrites(), WRITE_DELAY_MS, signal);

  function dispatchAction(action: ReplicaAction): void {
    const previousState = state.getState();
    const nextState = reduceReplica(previousState, action);
    for (const storeId of listRemovedIds(nextState, previousState))
      pendingDetailById.set(storeId, null);
    if (action.kind === "storesReceived") {
      for (const { detail } of action.stores) if (detail) pendingDetailById.set(detail.id, detail);
    }
    state.setState(nextState, true);
    scheduleWrites();
  }

  return {
    state,
    dispatchAction,
    flushWrites,
    readDetail: (storeId) =>
      runExclusive(async () => {
        const storedDetail = await detailStorage.readDetail(storeId);
        const pendingDetail = pendingDetailById.get(storeId);
        return pendingDetail === undefined ? (storedDetail ?? null) : pendingDetail;
      }),
    evictTier: () =>
      runExclusive(async () => {
        dispatchAction({ kind: "storageFilled" });
        return (await detailStorage.deleteDetails()) || summaryStorage.deleteSummaries();
      }),
  };
}
