import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { ReplicaState } from "../../sync/replica/replica-state";
import { useUserRuntime } from "../../sync/sync-context";

interface ReplicaProgress {
  detailCount: number;
  storeCount: number;
}

function getProgress(state: ReplicaState): ReplicaProgress | null {
  const { summaryById, missingDetailIds, syncedAt, isStorageFull } = state;
  if (missingDetailIds.size === 0 || syncedAt === null || isStorageFull) return null;
  return { detailCount: summaryById.size - missingDetailIds.size, storeCount: summaryById.size };
}

/** How many stores have their details on this phone. Null unless more are to be downloaded. */
export function useReplicaProgress(): ReplicaProgress | null {
  return useStore(useUserRuntime().replica.state, useShallow(getProgress));
}
