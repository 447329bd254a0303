import { useStore } from "zustand";
import type { LocalDraft } from "../sync/drafts/draft-schemas";
import { useUserRuntime } from "../sync/sync-context";

/** Returns the store's unfinished form, if there is one. */
export function useLocalDraft(storeId: string): LocalDraft | undefined {
  return useStore(useUserRuntime().localDrafts.state, (drafts) => drafts.get(storeId));
}
