import { useStore } from "zustand";
import { useUserRuntime } from "../../sync/sync-context";

/** Counts the stores that have a queued draft, a queued note or an unfinished form. */
export function useDraftCount(): number {
  const { queuedDrafts, noteDrafts, localDrafts } = useUserRuntime();
  const queuedStoreIds = [
    ...useStore(queuedDrafts.state).keys(),
    ...useStore(noteDrafts.state).keys(),
  ];
  return useStore(
    localDrafts.state,
    (localDraftByStoreId) => new Set([...queuedStoreIds, ...localDraftByStoreId.keys()]).size,
  );
}
