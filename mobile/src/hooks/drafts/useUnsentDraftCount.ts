import { useStore } from "zustand";
import { useUserRuntime } from "../../sync/sync-context";

/** Counts the stores that have a queued draft or an unfinished form. */
export function useUnsentDraftCount(): number {
  const { queuedDrafts, localDrafts } = useUserRuntime();
  const queuedDraftByStoreId = useStore(queuedDrafts.state);
  return useStore(
    localDrafts.state,
    (localDraftByStoreId) =>
      new Set([...queuedDraftByStoreId.keys(), ...localDraftByStoreId.keys()]).size,
  );
}
