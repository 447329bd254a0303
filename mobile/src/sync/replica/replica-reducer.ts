import { getSyncBucketIndex, type StoreSummary, type StoreSyncBucket } from "@awning/contract";
import type { DetailRecord, ReplicaState } from "./replica-state";

const MAX_OPEN_DETAIL_COUNT = 50;

/** The response to a request for `storeIds`. One that is not in `stores` is not the user's. */
interface StoresReceivedAction {
  kind: "storesReceived";
  storeIds: string[];
  stores: { summary: StoreSummary; detail?: DetailRecord }[];
}

export type ReplicaAction =
  | StoresReceivedAction
  | { kind: "bucketsReceived"; buckets: StoreSyncBucket[] }
  | { kind: "summariesSynced"; syncedAt: number }
  | { kind: "roundFailed"; error: Error }
  | { kind: "updatesSeen"; updateIds: string[] }
  | { kind: "detailOpened"; storeId: string }
  | { kind: "detailRead"; storeId: string; detail: DetailRecord | null }
  | { kind: "detailsLost"; storeIds: string[] }
  | { kind: "storageFilled" };

function hideSeenUpdate(summary: StoreSummary, seenUpdateIds: ReadonlySet<string>): StoreSummary {
  const isSeen = summary.unseenUpdate && seenUpdateIds.has(summary.unseenUpdate.id);
  return isSeen ? { ...summary, unseenUpdate: null } : summary;
}

function removeStores(state: ReplicaState, storeIds: string[]): ReplicaState {
  if (!storeIds.some((storeId) => state.summaryById.has(storeId))) return state;
  const summaryById = new Map(state.summaryById);
  const missingDetailIds = new Set(state.missingDetailIds);
  const openDetailById = new Map(state.openDetailById);
  for (const storeId of storeIds) {
    summaryById.delete(storeId);
    missingDetailIds.delete(storeId);
    // The entry stays, so that an open screen gets the detail if the store returns.
    if (openDetailById.has(storeId)) openDetailById.set(storeId, null);
  }
  return { ...state, summaryById, missingDetailIds, openDetailById };
}

/** An unchanged summary keeps its identity, and so does a map without a changed one. */
function putSummaries(state: ReplicaState, summaries: StoreSummary[]): ReplicaState {
  const changedSummaries = summaries.filter(
    ({ id, syncVersion }) => state.summaryById.get(id)?.syncVersion !== syncVersion,
  );
  if (changedSummaries.length === 0) return state;
  const summaryById = new Map(state.summaryById);
  const missingDetailIds = new Set(state.missingDetailIds);
  for (const summary of changedSummaries) {
    summaryById.set(summary.id, hideSeenUpdate(summary, state.seenUpdateIds));
    missingDetailIds.add(summary.id);
  }
  return { ...state, summaryById, missingDetailIds };
}

function putDetails(state: ReplicaState, details: DetailRecord[]): ReplicaState {
  if (details.length === 0) return state;
  const missingDetailIds = new Set(state.missingDetailIds);
  const openDetailById = new Map(state.openDetailById);
  for (const detail of details) {
    missingDetailIds.delete(detail.id);
    const openDetail = openDetailById.get(detail.id);
    const isCurrent = openDetail !== "reading" && openDetail?.syncVersion === detail.syncVersion;
    if (openDetail !== undefined && !isCurrent) openDetailById.set(detail.id, detail);
  }
  return { ...state, missingDetailIds, openDetailById };
}

function applyStores(
  state: ReplicaState,
  { storeIds, stores }: StoresReceivedAction,
): ReplicaState {
  const summaries = stores.map(({ summary }) => summary);
  const details = stores.flatMap(({ detail }) => detail ?? []);
  const receivedIds = new Set(summaries.map(({ id }) => id));
  const absentIds = storeIds.filter((storeId) => !receivedIds.has(storeId));
  return putDetails(putSummaries(removeStores(state, absentIds), summaries), details);
}

function applyBuckets(state: ReplicaState, buckets: StoreSyncBucket[]): ReplicaState {
  if (buckets.length === 0) return state;
  const bucketIndexes = new Set(buckets.map(({ index }) => index));
  const listedIds = new Set(buckets.flatMap(({ stores }) => stores.map(({ id }) => id)));
  const absentIds = [...state.summaryById.keys()].filter(
    (storeId) => bucketIndexes.has(getSyncBucketIndex(storeId)) && !listedIds.has(storeId),
  );
  return removeStores(state, absentIds);
}

function markUpdatesSeen(state: ReplicaState, updateIds: string[]): ReplicaState {
  const seenUpdateIds = new Set([...state.seenUpdateIds, ...updateIds]);
  if (seenUpdateIds.size === state.seenUpdateIds.size) return state;
  const summaryById = new Map<string, StoreSummary>();
  for (const summary of state.summaryById.values())
    summaryById.set(summary.id, hideSeenUpdate(summary, seenUpdateIds));
  return { ...state, summaryById, seenUpdateIds };
}

function openDetail(state: ReplicaState, storeId: string): ReplicaState {
  const otherEntries = [...state.openDetailById].filter(([id]) => id !== storeId);
  const openDetailById = new Map(otherEntries.slice(1 - MAX_OPEN_DETAIL_COUNT));
  openDetailById.set(storeId, state.openDetailById.get(storeId) ?? "reading");
  return { ...state, openDetailById };
}

/** Responses must be applied in the order in which the server produced them. */
export function reduceReplica(state: ReplicaState, action: ReplicaAction): ReplicaState {
  switch (action.kind) {
    case "storesReceived":
      return applyStores(state, action);
    case "bucketsReceived":
      return applyBuckets(state, action.buckets);
    case "summariesSynced":
      return { ...state, syncedAt: action.syncedAt, error: null };
    case "roundFailed":
      return { ...state, error: action.error };
    case "updatesSeen":
      return markUpdatesSeen(state, action.updateIds);
    case "detailOpened":
      return openDetail(state, action.storeId);
    case "detailRead": {
      // A response that arrived during the read is newer.
      if (state.openDetailById.get(action.storeId) !== "reading") return state;
      const openDetailById = new Map(state.openDetailById).set(action.storeId, action.detail);
      return { ...state, openDetailById };
    }
    case "detailsLost":
      return {
        ...state,
        missingDetailIds: new Set([...state.missingDetailIds, ...action.storeIds]),
      };
    case "storageFilled":
      return { ...state, isStorageFull: true };
  }
}
