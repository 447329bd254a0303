import type { StoreDetail, StoreSummary } from "@awning/contract";
import type { KeyValueStorage } from "../../adapters/key-value-storage";
import type { ApiClient } from "../../api/client";
import { loadPersistedReplica, type PersistedReplica } from "./persisted-replica";
import { listOutdatedOpenIds, listUpdatedStores } from "./replica-state";
import { createSyncLoop, type SyncLoop } from "./sync-loop";

/** A copy of the user's own stores with their full details. */
export interface StoreReplica
  extends SyncLoop, Pick<PersistedReplica, "state" | "flushWrites" | "evictTier"> {
  getSummary: (storeId: string) => StoreSummary | undefined;
  /** Reads from storage, without a request. Never rejects. */
  loadDetail: (storeId: string) => Promise<StoreDetail | undefined>;
  /** Puts the detail into `openDetailById`, and downloads it first if storage lacks it. */
  openDetail: (storeId: string) => void;
  /** From now on, each of these reads as `unseenUpdate: null`. */
  hideUpdates: (updateIds: string[]) => void;
  /** Reports the stores that get an update after this start's first round. Returns a remover. */
  addUpdateListener: (listener: (stores: StoreSummary[]) => void) => () => void;
}

interface StoreReplicaOptions {
  userId: string;
  apiClient: ApiClient;
  keyValueStorage: KeyValueStorage;
  signal: AbortSignal;
}

/** Sends no request until a method is called. */
export async function loadStoreReplica(options: StoreReplicaOptions): Promise<StoreReplica> {
  const { userId, apiClient, keyValueStorage, signal } = options;
  const persistedReplica = await loadPersistedReplica(keyValueStorage, userId, signal);
  const { state, dispatchAction, readDetail, flushWrites, evictTier } = persistedReplica;
  const syncLoop = createSyncLoop({ ...persistedReplica, userId, apiClient, signal });

  function getSummary(storeId: string): StoreSummary | undefined {
    return state.getState().summaryById.get(storeId);
  }

  async function openDetail(storeId: string): Promise<void> {
    dispatchAction({ kind: "detailOpened", storeId });
    if (state.getState().openDetailById.get(storeId) === "reading") {
      const detail = getSummary(storeId) ? await readDetail(storeId) : null;
      dispatchAction({ kind: "detailRead", storeId, detail });
    }
    if (listOutdatedOpenIds(state.getState()).includes(storeId)) await syncLoop.synchronize();
  }

  return {
    ...syncLoop,
    state,
    flushWrites,
    evictTier,
    getSummary,
    async loadDetail(storeId) {
      const detail = await readDetail(storeId);
      const summary = getSummary(storeId);
      return detail && summary?.syncVersion === detail.syncVersion
        ? { ...detail, ...summary }
        : undefined;
    },
    openDetail: (storeId) => void openDetail(storeId),
    hideUpdates: (updateIds) => dispatchAction({ kind: "updatesSeen", updateIds }),
    addUpdateListener: (listener) =>
      state.subscribe((nextState, previousState) => {
        if (previousState.syncedAt === state.getInitialState().syncedAt) return;
        const stores = listUpdatedStores(nextState, previousState);
        if (stores.length > 0) listener(stores);
      }),
  };
}
