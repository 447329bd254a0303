import { router } from "expo-router";
import { openStore } from "../../lib/stores/navigation";
import { showToast } from "../../state/toast";
import type { UploadOutcome } from "../../sync/drafts/draft-queue";

export function announceDeletion(outcome: UploadOutcome): void {
  if (outcome === "uploaded") showToast("Store deleted");
  else if (outcome === "failed")
    showToast("The store wasn't deleted. Open it to see why.", "error");
  else showToast("The store will be deleted when you're connected.", "warning");
}

/** Replaces the screens of an absent store with the store that its input was saved as. */
export function openNewStore(storeId: string): void {
  showToast("Saved as a new store");
  router.dismissAll();
  openStore(storeId);
}
