import { isOverdue, isStoreReadOnly } from "@awning/contract";
import { collapseWhitespace, formatCount } from "../../lib/format-text";
import {
  APPLICATION_STATUS_VARIANTS,
  formatWaitingTime,
  STORE_STATUS_VARIANTS,
} from "../../lib/stores/status-labels";
import type { StoreListItem } from "../../sync/drafts/store-view";
import type { StoreSyncState } from "../../sync/drafts/sync-state";
import type { ForegroundColor } from "../../theme/colors";

interface StoreNote {
  text: string;
  color: ForegroundColor;
}

const SYNC_STATE_COLORS: Record<StoreSyncState["kind"], ForegroundColor> = {
  waiting: "warning",
  uploading: "warning",
  failed: "error",
  readyToSubmit: "success",
  savedNotSubmitted: "warning",
};

export function getSyncNote(state: StoreSyncState): StoreNote {
  const hasOnlyUnsentPhotos =
    state.kind === "waiting" && state.uploadedPhotoCount === 0 && state.totalPhotoCount > 0;
  return {
    text: hasOnlyUnsentPhotos
      ? `Will upload with ${formatCount(state.totalPhotoCount, "photo")}`
      : state.label,
    color: SYNC_STATE_COLORS[state.kind],
  };
}

function getReasonNote(reason: string | null, color: ForegroundColor): StoreNote | null {
  return reason ? { text: collapseWhitespace(reason), color } : null;
}

/** Returns a row's third line: the upload state, else the reason for a status, else the wait. */
export function getStoreNote(store: StoreListItem, nowMs: number): StoreNote | null {
  if (store.syncState) return getSyncNote(store.syncState);
  if (isStoreReadOnly(store)) {
    return getReasonNote(store.statusReason, STORE_STATUS_VARIANTS[store.status]);
  }
  const application = store.latestApplication;
  switch (application?.status) {
    case "returned":
    case "rejected":
      return getReasonNote(application.reason, APPLICATION_STATUS_VARIANTS[application.status]);
    case "pending":
      return {
        text: formatWaitingTime(application.submittedAt, nowMs),
        color: isOverdue(application.submittedAt, nowMs) ? "error" : "secondary",
      };
    default:
      return null;
  }
}
