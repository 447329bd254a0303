import type { StoreSummary } from "@awning/contract";
import { showToast } from "../../state/toast";
import { useUserRuntime } from "../../sync/sync-context";

/** The returned function resolves once the deletion is queued. A toast reports its outcome later. */
export function useDeleteStore(): (store: StoreSummary) => Promise<void> {
  const { draftQueue, queuedDrafts, replica } = useUserRuntime();

  /** Shows nothing if the user has cancelled the deletion meanwhile. */
  function announceOutcome(storeId: string): void {
    const draft = queuedDrafts.state.getState().get(storeId);
    if (!draft && !replica.getSummary(storeId)) showToast("Store deleted");
    if (!draft?.deletion) return;
    if (draft.failure) showToast("The store wasn't deleted. Open it to see why.", "error");
    else showToast("The store will be deleted when you're connected.", "warning");
  }

  return async (store) => {
    await draftQueue.deleteStore(store);
    void draftQueue.waitForUpload(store.id).then(() => announceOutcome(store.id));
  };
}
