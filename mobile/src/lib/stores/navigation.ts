import { router } from "expo-router";
import type { StoreFilterPreset } from "./filter";

// Unlike `push`, `navigate` opens one screen for a double tap.

export function openStore(storeId: string): void {
  router.navigate(`/stores/${storeId}`);
}

export function openNewStoreForm(): void {
  router.navigate("/stores/new");
}

/** The form resumes the store's unfinished input, if there is any. */
export function openStoreForm(storeId: string, isNewStore: boolean): void {
  router.navigate(isNewStore ? `/stores/new?draftId=${storeId}` : `/stores/${storeId}/edit`);
}

export function openMyStores(preset: StoreFilterPreset): void {
  router.navigate(`/stores?filter=${preset}`);
}
