import { getDisplayStatus, isOverdue, isStoreReadOnly, type StoreSummary } from "@awning/contract";
import { collapseWhitespace } from "../../lib/format-text";
import {
  APPLICATION_STATUS_VARIANTS,
  formatWaitingTime,
  STORE_STATUS_VARIANTS,
} from "../../lib/stores/status-labels";
import type { StoreListItem } from "../../sync/drafts/store-view";
import type { ForegroundColor } from "../../theme/colors";
import { getSyncNote } from "../drafts/sync-labels";

export interface StoreRowNote {
  text: string;
  color: ForegroundColor;
}

const TRANSFER_NOTE: StoreRowNote = { text: "Transferred to you", color: "brand" };

export const UNMATCHED_NOTE: StoreRowNote = {
  text: "No longer in this filter",
  color: "secondary",
};

function createReasonNote(reason: string | null, color: ForegroundColor): StoreRowNote | null {
  return reason ? { text: collapseWhitespace(reason), color } : null;
}

/** Returns why the store is suspended or closed, or else why it was returned or rejected. */
export function getReasonNote(store: StoreSummary): StoreRowNote | null {
  if (isStoreReadOnly(store)) {
    return createReasonNote(store.statusReason, STORE_STATUS_VARIANTS[store.status]);
  }
  const application = store.latestApplication;
  if (application?.status !== "returned" && application?.status !== "rejected") return null;
  return createReasonNote(application.reason, APPLICATION_STATUS_VARIANTS[application.status]);
}

/** Returns a row's coloured last line. The upload state takes precedence. */
export function getStoreNote(store: StoreListItem, nowMs: number): StoreRowNote | null {
  const { syncState, latestApplication: application } = store;
  if (syncState && store.hasQueuedDraft) return getSyncNote(syncState);
  if (isStoreReadOnly(store)) return getReasonNote(store);
  if (store.isArchived) return { text: "No longer pursued", color: "secondary" };
  if (getDisplayStatus(store) === "edited")
    return { text: "Changes not submitted", color: "warning" };
  if (syncState) return getSyncNote(syncState);
  if (application?.status !== "pending") return getReasonNote(store);
  return {
    text: formatWaitingTime(application.submittedAt, nowMs),
    color: isOverdue(application.submittedAt, nowMs) ? "error" : "secondary",
  };
}

/** Explains an unseen update that the row's chips do not show. */
export function getTransferNote({ unseenUpdate }: StoreSummary): StoreRowNote | null {
  return unseenUpdate?.kind === "transfer" ? TRANSFER_NOTE : null;
}

/** Returns the screen reader's label for the dot of an unseen update. */
export function getUpdateDotLabel({ unseenUpdate }: StoreSummary): string | undefined {
  if (!unseenUpdate) return undefined;
  return unseenUpdate.kind === "transfer" ? "New" : "Status changed";
}
