import type { StoreNote } from "@awning/contract";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import type { QueuedNote } from "../../sync/drafts/draft-schemas";
import { useUserRuntime } from "../../sync/sync-context";

/**
 * Returns the store's notes that are only on this phone, newest first. A note whose response was
 * lost is still queued, but is omitted once it is among `serverNotes`.
 */
export function useQueuedNotes(
  storeId: string,
  serverNotes: readonly StoreNote[] = [],
): QueuedNote[] {
  return useStore(
    useUserRuntime().noteDrafts.state,
    useShallow((drafts) =>
      (drafts.get(storeId)?.notes ?? [])
        .filter((note) => !serverNotes.some(({ id }) => id === note.id))
        .reverse(),
    ),
  );
}
