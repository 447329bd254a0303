import type { DraftQueue } from "../../sync/drafts/draft-queue";
import { useUserRuntime } from "../../sync/sync-context";

export function useDraftQueue(): DraftQueue {
  return useUserRuntime().draftQueue;
}
