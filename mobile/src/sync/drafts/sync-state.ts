// What the user is told about a store's saved changes. Causes are derived from the store's current
// state, because the error that stopped an upload may no longer apply.
import {
  buildPhotoPath,
  getDeletionError,
  getDisplayStatus,
  getModificationError,
  matchesApprovedSnapshot,
  type StoreFieldName,
  type StoreSummary,
} from "@awning/contract";
import { isSendingFields } from "./draft-edits";
import { getNextRequest, isFailureOutdated } from "./draft-protocol";
import type { QueuedDraft } from "./draft-schemas";
import { applyFieldChanges, mergeFields, type FieldConflict } from "./field-changes";
import { isSavedSinceSubmission, type StoreMarks } from "./store-marks";

interface PhotoProgress {
  uploadedPhotoCount: number;
  totalPhotoCount: number;
  /** Added photos that are not on the server, including the failed ones. */
  queuedPhotoPaths: string[];
  failedPhotos: { path: string; code: string }[];
}

export interface FailedState extends PhotoProgress {
  kind: "failed";
  /** "photos": everything except `failedPhotos` was uploaded. */
  subject: "edit" | "deletion" | "photos";
  code: string;
}

export type StoreSyncState =
  | ({ kind: "waiting" | "uploading" } & PhotoProgress)
  | ({ kind: "conflict"; conflicts: FieldConflict[] } & PhotoProgress)
  | FailedState
  | { kind: "readyToSubmit" | "savedNotSubmitted" };

/** Null if the user does not own the store, and undefined if that is not known. */
type OwnStore = StoreSummary | null | undefined;

/** Returns the code of the one reason why `store` accepts no change, or null. */
export function getLockCode(store: OwnStore, getErrorCode = getModificationError): string | null {
  if (!store) return store === null ? "NOT_FOUND" : null;
  const code = getErrorCode(store);
  if (code !== "STORE_READ_ONLY") return code;
  return store.status === "closed" ? "STORE_CLOSED" : "STORE_SUSPENDED";
}

export function findConflict(
  state: StoreSyncState | undefined,
  name: StoreFieldName,
): FieldConflict | undefined {
  if (state?.kind !== "conflict") return undefined;
  return state.conflicts.find(({ fieldName }) => fieldName === name);
}

function getPhotoProgress({ storeId, photoChanges }: QueuedDraft): PhotoProgress {
  const additions = photoChanges.filter((change) => change.kind === "addPhoto");
  const queuedAdditions = additions.filter((change) => !change.isAcknowledged);
  return {
    uploadedPhotoCount: additions.length - queuedAdditions.length,
    totalPhotoCount: additions.length,
    queuedPhotoPaths: queuedAdditions.map(({ photoId }) => buildPhotoPath(storeId, photoId)),
    failedPhotos: additions.flatMap(({ photoId, failureCode }) =>
      failureCode ? { path: buildPhotoPath(storeId, photoId), code: failureCode } : [],
    ),
  };
}

function getFailureCode(draft: QueuedDraft, store: OwnStore): string | null {
  const { failure, base, deletion } = draft;
  if (!failure || !base) return failure?.code ?? null;
  if (deletion) {
    const hasStoreChanged = store && store.syncVersion !== failure.syncVersion;
    return (
      getLockCode(store, getDeletionError) ?? (hasStoreChanged ? "REVISION_CONFLICT" : failure.code)
    );
  }
  return getLockCode(store) ?? (isFailureOutdated(draft, store ?? undefined) ? null : failure.code);
}

function listConflicts(draft: QueuedDraft, store: OwnStore): FieldConflict[] {
  if (!draft.base || draft.deletion || isSendingFields(draft)) return [];
  return mergeFields(draft.fieldChanges, store ?? applyFieldChanges(draft.base.fields)).conflicts;
}

export function getDraftSyncState(
  draft: QueuedDraft,
  store: OwnStore,
  isUploading: boolean,
): StoreSyncState {
  const progress = getPhotoProgress(draft);
  const code = getFailureCode(draft, store);
  const conflicts = !code || code === "REVISION_CONFLICT" ? listConflicts(draft, store) : [];
  if (conflicts.length > 0) return { ...progress, kind: "conflict", conflicts };
  if (code)
    return { ...progress, kind: "failed", subject: draft.deletion ? "deletion" : "edit", code };
  const [failedPhoto] = progress.failedPhotos;
  if (failedPhoto && !getNextRequest({ ...draft, failure: null }))
    return { ...progress, kind: "failed", subject: "photos", code: failedPhoto.code };
  return { ...progress, kind: isUploading ? "uploading" : "waiting" };
}

/** Returns the state of a store that has no queued draft. */
export function getUploadedSyncState(
  store: StoreSummary,
  marks: StoreMarks,
): StoreSyncState | null {
  if (!isSavedSinceSubmission(marks, store) || getModificationError(store)) return null;
  if (store.isArchived || matchesApprovedSnapshot(store)) return null;
  const status = getDisplayStatus(store);
  if (status === "edited") return null;
  return { kind: status === "none" ? "readyToSubmit" : "savedNotSubmitted" };
}
