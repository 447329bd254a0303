import { formatCount } from "../../lib/format-text";
import type { StoreSyncState } from "../../sync/drafts/sync-state";
import type { ForegroundColor } from "../../theme/colors";

const SYNC_STATE_COLORS: Record<StoreSyncState["kind"], ForegroundColor> = {
  waiting: "warning",
  uploading: "warning",
  conflict: "error",
  failed: "error",
  readyToSubmit: "success",
  savedNotSubmitted: "warning",
};

export function getSyncLabel(state: StoreSyncState): string {
  switch (state.kind) {
    case "readyToSubmit":
      return "Ready to submit";
    case "savedNotSubmitted":
      return "Saved, not submitted yet";
    case "conflict":
      return "Choose what to keep";
    case "failed":
      if (state.subject === "photos")
        return `Couldn't upload ${formatCount(state.failedPhotos.length, "photo")}`;
      return state.subject === "deletion" ? "Couldn't delete" : "Couldn't upload";
    case "waiting":
      if (state.uploadedPhotoCount === 0) return "Waiting to upload";
      break;
    case "uploading":
      if (state.totalPhotoCount === 0) return "Uploading…";
  }
  return `${state.uploadedPhotoCount} of ${formatCount(state.totalPhotoCount, "photo")} uploaded`;
}

/** Returns the line that a list row shows for `state`. */
export function getSyncNote(state: StoreSyncState): { text: string; color: ForegroundColor } {
  const hasOnlyQueuedPhotos =
    state.kind === "waiting" && state.uploadedPhotoCount === 0 && state.totalPhotoCount > 0;
  return {
    text: hasOnlyQueuedPhotos
      ? `Will upload with ${formatCount(state.totalPhotoCount, "photo")}`
      : getSyncLabel(state),
    color: SYNC_STATE_COLORS[state.kind],
  };
}
