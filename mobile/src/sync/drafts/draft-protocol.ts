// Which request a queued draft needs next, and how each result changes it. All functions are pure.
import {
  areStoreFieldsEqual,
  getModificationError,
  getPhotoId,
  type StoreDetail,
  type StoreFields,
  type StoreSummary,
} from "@awning/contract";
import { findUnseenContent } from "./draft-deletion";
import { getStoreVersion, hasQueuedFields } from "./draft-edits";
import {
  UNKNOWN_VERSION,
  type DraftRequest,
  type FieldValues,
  type QueuedDraft,
} from "./draft-schemas";
import {
  applyFieldChanges,
  diffFields,
  filterChanges,
  mergeFields,
  rebaseChanges,
} from "./field-changes";
import { failPhotoUpload, updatePhotoChange } from "./photo-changes";

/** These errors concern one photo, so the draft's other photos continue. */
const PHOTO_FAILURE_CODES = [
  "ID_CONFLICT",
  "PHOTO_FILE_MISSING",
  "PHOTO_LIMIT_EXCEEDED",
  "PAYLOAD_TOO_LARGE",
  "UNSUPPORTED_MEDIA_TYPE",
  "VALIDATION_FAILED",
];

export interface RequestResult {
  /** Set after a permanent error. */
  failureCode?: string;
  /** The server's state afterwards: null if the store is absent, undefined if it was not read. */
  store?: StoreDetail | null;
}

export function getDraftFields({ base, fieldChanges }: QueuedDraft): StoreFields {
  return applyFieldChanges(base?.fields, fieldChanges);
}

function hasFailure(draft: QueuedDraft): boolean {
  return draft.failure !== null || draft.photoChanges.some((change) => change.failureCode !== null);
}

/** True if the store has changed since an edit failed, and accepts edits. The edit then resumes. */
export function isFailureOutdated(draft: QueuedDraft, store: StoreSummary | undefined): boolean {
  if (!draft.failure || draft.deletion || !store) return false;
  return store.syncVersion !== draft.failure.syncVersion && !getModificationError(store);
}

/** Only the server's response settles that a change conflicts or is redundant. */
function getFieldRequest(draft: QueuedDraft, revision: number): DraftRequest {
  const baseFields = applyFieldChanges(draft.base?.fields);
  const fields = getDraftFields(draft);
  const requiresFetch =
    revision === UNKNOWN_VERSION ||
    areStoreFieldsEqual(fields, baseFields) ||
    mergeFields(draft.fieldChanges, baseFields).conflicts.length > 0;
  return requiresFetch ? { kind: "fetchStore" } : { kind: "updateStore", fields, revision };
}

/** Returns null if the draft is complete or has failed. */
export function getNextRequest(draft: QueuedDraft): DraftRequest | null {
  const { base, photoChanges, deletion } = draft;
  if (draft.failure) return null;
  if (draft.sentRequest) return draft.sentRequest;
  if (deletion) return base && { kind: "deleteStore", syncVersion: deletion.syncVersion };
  if (!base) return { kind: "createStore", fields: getDraftFields(draft) };
  if (hasQueuedFields(draft)) return getFieldRequest(draft, base.revision);

  const openChanges = photoChanges.filter(
    (change) => !change.isAcknowledged && !change.failureCode,
  );
  // Removals go first, so that an addition at the limit succeeds.
  const change = openChanges.find(({ kind }) => kind === "removePhoto") ?? openChanges[0];
  if (change) {
    const { kind, photoId, replacedPhotoId } = change;
    return kind === "addPhoto" ? { kind, photoId, replacedPhotoId } : { kind, photoId };
  }
  // Photo responses do not include the store, so it is fetched before the draft is dropped.
  return photoChanges.length > 0 && !hasFailure(draft) ? { kind: "fetchStore" } : null;
}

export function isDraftComplete(draft: QueuedDraft): boolean {
  if (draft.deletion && !draft.base && !draft.sentRequest) return true;
  return !hasFailure(draft) && getNextRequest(draft) === null;
}

/** Each sent change that the server holds ends, or becomes the base of the user's later change. */
function acknowledgeFields(
  draft: QueuedDraft,
  sentFields: FieldValues,
  serverFields: FieldValues,
): QueuedDraft {
  const appliedChanges = filterChanges(
    diffFields(applyFieldChanges(draft.base?.fields), applyFieldChanges(sentFields)),
    ({ value }, name) => value === serverFields[name],
  );
  const fieldChanges = filterChanges(
    rebaseChanges(draft.fieldChanges, appliedChanges),
    ({ baseValue, value }, name) => value !== baseValue || !(name in appliedChanges),
  );
  return { ...draft, fieldChanges };
}

function acknowledgeRequest(draft: QueuedDraft, request: DraftRequest): QueuedDraft {
  const { photoChanges } = draft;
  switch (request.kind) {
    case "createStore":
    case "updateStore":
      return acknowledgeFields(draft, request.fields, request.fields);
    case "deleteStore":
      return { ...draft, base: null };
    case "addPhoto":
    case "removePhoto":
      return {
        ...draft,
        photoChanges: updatePhotoChange(photoChanges, request.photoId, { isAcknowledged: true }),
      };
    case "fetchStore":
      return { ...draft, photoChanges: photoChanges.filter((change) => !change.isAcknowledged) };
  }
}

function failDraft(draft: QueuedDraft, code: string, store: RequestResult["store"]): QueuedDraft {
  return { ...draft, failure: { code, syncVersion: store?.syncVersion ?? null } };
}

/** Merges the draft with the server's `store`, and stops it at a conflicting field. */
function rebaseDraft(previousDraft: QueuedDraft, store: RequestResult["store"]): QueuedDraft {
  if (!store) return previousDraft;
  const { remainingChanges, conflicts } = mergeFields(previousDraft.fieldChanges, store);
  const draft = { ...previousDraft, base: getStoreVersion(store), fieldChanges: remainingChanges };
  if (!draft.deletion)
    return conflicts.length > 0 ? failDraft(draft, "REVISION_CONFLICT", store) : draft;
  if (findUnseenContent(draft, store)) return draft;
  return { ...draft, deletion: { ...draft.deletion, syncVersion: store.syncVersion } };
}

/** A replay can fail although the first attempt, whose response was lost, succeeded. */
function isRequestRedundant(
  draft: QueuedDraft,
  request: DraftRequest,
  store: RequestResult["store"],
): boolean {
  if (request.kind === "fetchStore") {
    const { photoChanges } = draft;
    const isUploaded =
      photoChanges.length > 0 && photoChanges.every((change) => change.isAcknowledged);
    return isUploaded && !hasQueuedFields(draft);
  }
  if (!store || !("photoId" in request)) return false;
  return (
    store.photoPaths.map(getPhotoId).includes(request.photoId) === (request.kind === "addPhoto")
  );
}

function applyFieldFailure(
  sentDraft: QueuedDraft,
  sentFields: FieldValues,
  code: string,
  store: RequestResult["store"],
): QueuedDraft {
  const serverFields = store ? getStoreVersion(store).fields : {};
  const draft = rebaseDraft(acknowledgeFields(sentDraft, sentFields, serverFields), store);
  const isEditedSince = !areStoreFieldsEqual(
    applyFieldChanges(sentFields),
    getDraftFields(sentDraft),
  );
  const isRebased =
    code === "REVISION_CONFLICT" && draft.base?.revision !== sentDraft.base?.revision;
  return isEditedSince || isRebased || !hasQueuedFields(draft)
    ? draft
    : failDraft(draft, code, store);
}

export function applyResult(
  sentDraft: QueuedDraft,
  request: DraftRequest,
  { failureCode: code, store }: RequestResult,
): QueuedDraft {
  const draft = { ...sentDraft, sentRequest: null };
  if (!code || isRequestRedundant(draft, request, store))
    return rebaseDraft(acknowledgeRequest(draft, request), store);

  if (draft.deletion) {
    const rebasedDraft = rebaseDraft(draft, store);
    if (request.kind !== "deleteStore") return rebasedDraft;
    const isRebased =
      code === "REVISION_CONFLICT" && rebasedDraft.deletion?.syncVersion !== request.syncVersion;
    return isRebased ? rebasedDraft : failDraft(rebasedDraft, code, store);
  }
  if ("fields" in request) return applyFieldFailure(draft, request.fields, code, store);
  if (request.kind === "addPhoto" && PHOTO_FAILURE_CODES.includes(code))
    return { ...draft, photoChanges: failPhotoUpload(draft.photoChanges, request.photoId, code) };
  return failDraft(draft, code, store);
}
