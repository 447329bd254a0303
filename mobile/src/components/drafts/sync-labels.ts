import { formatCount } from "../../lib/format-text";
import type { StoreSyncState } from "../../sync/drafts/sync-state";
import type { ForegroundColor } from "../../theme/colors";

const SYNC_STATE_COLORS: Record<StoreSyncState["kind"], ForegroundColor> = {
  waiting: "warning",
  uploading: "warning",
  failed: "error",
  readyToSubmit: "success",
  savedNotSubmitted: "warning",
};

/** Returns the line that a list row shows for `state`. */
export function getSyncNote(state: StoreSyncState): { text: string; color: ForegroundColor } {
  const hasOnlyQueuedPhotos =
    state.kind === "waiting" && state.uploadedPhotoCount === 0 && state.totalPhotoCount > 0;
  return {
    text: hasOnlyQueuedPhotos
      ? `Will upload with ${formatCount(state.totalPhotoCount, "photo")}`
      : state.label,
    color: SYNC_STATE_COLORS[state.kind],
  };
}
