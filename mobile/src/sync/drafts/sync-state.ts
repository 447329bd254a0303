import {
  buildPhotoPath,
  getLatestApplicationStatus,
  getModificationError,
  type StoreFields,
  type StoreSummary,
} from "@awning/contract";
import { getErrorCodeMessage } from "../../api/error-messages";
import { formatCount } from "../../lib/format-text";
import { isSavedSinceSubmission, type StoreMarks } from "../cache/store-marks";
import { getNextRequest } from "./draft-protocol";
import type { FailureCode, QueuedDraft } from "./draft-schemas";

interface FailedPhoto {
  path: string;
  message: string;
}

interface QueuedState {
  uploadedPhotoCount: number;
  totalPhotoCount: number;
  /** Added photos that are not on the server, including the failed ones. */
  unsentPhotoPaths: string[];
  failedPhotos: FailedPhoto[];
}

interface FailedState extends QueuedState {
  kind: "failed";
  code: FailureCode;
  /** The cause, in the user's words. */
  message: string;
  /** The other device's values after a revision conflict, which "Keep mine" overwrites. */
  serverFields: StoreFields | null;
}

/** The progress of a store's saved changes. `label` is one short line for the user. */
export type StoreSyncState = { label: string } & (
  | ({ kind: "waiting" | "uploading" } & QueuedState)
  | FailedState
  | { kind: "readyToSubmit" | "savedNotSubmitted" }
);

function getFailureMessage(code: FailureCode): string {
  switch (code) {
    case "PHOTO_FILE_MISSING":
      return "This photo is no longer on this phone.";
    case "UNREADABLE_RESPONSE":
      return "Update Awning, then retry. Your changes are still on this phone.";
    case "UNEXPECTED_ERROR":
      return "Something went wrong in Awning. Your changes are still on this phone.";
    case "NOT_FOUND":
      return "This store was transferred or deleted.";
    case "FORBIDDEN":
    case "ID_CONFLICT":
      return "This store is no longer yours to change.";
    case "APPLICATION_PENDING":
      return "This store was submitted in the meantime. Withdraw the application, then retry.";
    default:
      return getErrorCodeMessage(code);
  }
}

function getQueuedState({ storeId, photoChanges }: QueuedDraft): QueuedState {
  const additions = photoChanges.filter((change) => change.kind === "addPhoto");
  const unsentAdditions = additions.filter((change) => !change.isAcknowledged);
  return {
    uploadedPhotoCount: additions.length - unsentAdditions.length,
    totalPhotoCount: additions.length,
    unsentPhotoPaths: unsentAdditions.map(({ photoId }) => buildPhotoPath(storeId, photoId)),
    failedPhotos: additions.flatMap(({ photoId, failureCode }) =>
      failureCode
        ? { path: buildPhotoPath(storeId, photoId), message: getFailureMessage(failureCode) }
        : [],
    ),
  };
}

function getFailureLabel(draft: QueuedDraft, failedPhotoCount: number): string {
  if (draft.failure) return draft.isDeleted ? "Couldn't delete" : "Couldn't upload";
  return `Couldn't upload ${formatCount(failedPhotoCount, "photo")}`;
}

export function getDraftSyncState(draft: QueuedDraft, isUploading: boolean): StoreSyncState {
  const state = getQueuedState(draft);
  const code =
    draft.failure?.code ?? draft.photoChanges.find((change) => change.failureCode)?.failureCode;
  if (code && !getNextRequest(draft)) {
    return {
      ...state,
      kind: "failed",
      label: getFailureLabel(draft, state.failedPhotos.length),
      code,
      message: getFailureMessage(code),
      serverFields:
        code === "REVISION_CONFLICT" ? (draft.failure?.serverVersion?.fields ?? null) : null,
    };
  }
  const kind = isUploading ? "uploading" : "waiting";
  const { uploadedPhotoCount, totalPhotoCount } = state;
  if ((isUploading ? totalPhotoCount : uploadedPhotoCount) === 0) {
    return { ...state, kind, label: isUploading ? "Uploading…" : "Waiting to upload" };
  }
  const label = `${uploadedPhotoCount} of ${formatCount(totalPhotoCount, "photo")} uploaded`;
  return { ...state, kind, label };
}

/** Returns the state of a store that has no queued draft. */
export function getUploadedSyncState(
  store: StoreSummary,
  marks: StoreMarks,
): StoreSyncState | null {
  if (!isSavedSinceSubmission(marks, store) || getModificationError(store)) return null;
  const status = getLatestApplicationStatus(store);
  if (status === "approved") return null;
  return status === "none"
    ? { kind: "readyToSubmit", label: "Ready to submit" }
    : { kind: "savedNotSubmitted", label: "Saved, not submitted yet" };
}
