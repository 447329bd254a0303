import { useStore } from "zustand";
import { useUserRuntime } from "../../sync/sync-context";

/** True if a note for the store was typed, and neither saved nor discarded. */
export function useHasNoteInput(storeId: string): boolean {
  return useStore(useUserRuntime().noteInputs.state, (inputs) => inputs.has(storeId));
}
