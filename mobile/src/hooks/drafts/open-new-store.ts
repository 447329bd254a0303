import { router } from "expo-router";
import { openStore } from "../../lib/stores/navigation";
import { showToast } from "../../state/toast";

/** Replaces the screens of an absent store with the store that its input was saved as. */
export function openNewStore(storeId: string): void {
  showToast("Saved as a new store");
  router.dismissAll();
  openStore(storeId);
}
