import type { StoreDetail, StoreSummary, StoreSyncEntry } from "@awning/contract";

/** What a store's detail adds to its summary. */
export type DetailRecord = StoreSyncEntry & Omit<StoreDetail, keyof StoreSummary>;

/** The user's own stores. Every summary is in memory; a detail only while it is open. */
export interface ReplicaState {
  summaryById: ReadonlyMap<string, StoreSummary>;
  /** Stores whose detail has not been downloaded at the summary's `syncVersion`. */
  missingDetailIds: ReadonlySet<string>;
  /** The most recently opened last. Null means that storage does not have the detail. */
  openDetailById: ReadonlyMap<string, DetailRecord | "reading" | null>;
  /** Updates that the user has seen on this phone, whether or not the server knows yet. */
  seenUpdateIds: ReadonlySet<string>;
  /** When the summaries last matched the server's, by the phone's clock. Null if incomplete. */
  syncedAt: number | null;
  /** The failure of the last round. */
  error: Error | null;
  /** While true, only open details are downloaded. */
  isStorageFull: boolean;
}

export const EMPTY_REPLICA_STATE: ReplicaState = {
  summaryById: new Map(),
  missingDetailIds: new Set(),
  openDetailById: new Map(),
  seenUpdateIds: new Set(),
  syncedAt: null,
  error: null,
  isStorageFull: false,
};

export function splitStore(store: StoreDetail): { summary: StoreSummary; detail: DetailRecord } {
  const { photoPaths, applications, timeline, approvedSnapshot, edits, notes, ...summary } = store;
  const { id, syncVersion } = summary;
  return {
    summary,
    detail: { id, syncVersion, photoPaths, applications, timeline, approvedSnapshot, edits, notes },
  };
}

/** Returns the open stores whose detail is absent, or of another version than the summary. */
export function listOutdatedOpenIds({ summaryById, openDetailById }: ReplicaState): string[] {
  return [...openDetailById].flatMap(([storeId, detail]) => {
    const summary = summaryById.get(storeId);
    if (!summary || detail === "reading") return [];
    return detail?.syncVersion === summary.syncVersion ? [] : storeId;
  });
}

export function listRemovedIds(state: ReplicaState, previousState: ReplicaState): string[] {
  if (state.summaryById === previousState.summaryById) return [];
  return [...previousState.summaryById.keys()].filter((storeId) => !state.summaryById.has(storeId));
}

/** Returns the stores that have an `unseenUpdate` which they did not have in `previousState`. */
export function listUpdatedStores(
  state: ReplicaState,
  previousState: ReplicaState,
): StoreSummary[] {
  if (state.summaryById === previousState.summaryById) return [];
  return [...state.summaryById.values()].filter(
    ({ id, unseenUpdate }) =>
      unseenUpdate && unseenUpdate.id !== previousState.summaryById.get(id)?.unseenUpdate?.id,
  );
}
