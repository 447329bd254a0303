// Which request a queued draft needs next, and how each result changes it. All functions are pure.
import {
  areStoreFieldsEqual,
  getPhotoId,
  pickStoreFields,
  type StoreDetail,
  type StoreSummary,
} from "@awning/contract";
import { hasUnsentFields } from "./draft-edits";
import type {
  DraftRequest,
  FailureCode,
  PhotoChange,
  QueuedDraft,
  StoreVersion,
} from "./draft-schemas";

export const FIRST_REVISION = 1;

/** These refusals concern one photo, so the draft's other photos continue. */
const PHOTO_FAILURE_CODES: FailureCode[] = [
  "PHOTO_FILE_MISSING",
  "PHOTO_LIMIT_EXCEEDED",
  "PAYLOAD_TOO_LARGE",
  "UNSUPPORTED_MEDIA_TYPE",
  "VALIDATION_FAILED",
];

export interface RequestResult {
  /** Set if the request was refused permanently. */
  failureCode?: FailureCode;
  /** The server's state afterwards: null if the store is absent, undefined if it was not read. */
  store?: StoreDetail | null;
}

export function getStoreVersion(store: StoreSummary): StoreVersion {
  return { revision: store.revision, fields: pickStoreFields(store) };
}

function hasFailure(draft: QueuedDraft): boolean {
  return draft.failure !== null || draft.photoChanges.some((change) => change.failureCode !== null);
}

/** Returns null if the draft is complete or waits for the user. */
export function getNextRequest(draft: QueuedDraft): DraftRequest | null {
  const { base, fields, photoChanges } = draft;
  if (draft.failure) return null;
  if (draft.sentRequest) return draft.sentRequest;
  if (draft.isDeleted) return base && { kind: "deleteStore" };
  if (!base) return { kind: "createStore", fields };
  if (hasUnsentFields(draft)) return { kind: "updateStore", fields, revision: base.revision };

  const openChanges = photoChanges.filter(
    (change) => !change.isAcknowledged && !change.failureCode,
  );
  // Removals go first, so that replacing a photo at the limit succeeds.
  const change = openChanges.find(({ kind }) => kind === "removePhoto") ?? openChanges[0];
  if (change) return { kind: change.kind, photoId: change.photoId };
  return photoChanges.length > 0 && !hasFailure(draft) ? { kind: "fetchStore" } : null;
}

export function isDraftComplete(draft: QueuedDraft): boolean {
  if (draft.isDeleted && !draft.base && !draft.sentRequest) return true;
  return !hasFailure(draft) && getNextRequest(draft) === null;
}

/** A replay can be refused although the first attempt, whose response was lost, succeeded. */
function isRequestApplied(request: DraftRequest, store: RequestResult["store"]): boolean {
  if (!store) return request.kind === "deleteStore";
  if ("fields" in request) return areStoreFieldsEqual(request.fields, store);
  if (!("photoId" in request)) return false;
  return (
    store.photoPaths.map(getPhotoId).includes(request.photoId) === (request.kind === "addPhoto")
  );
}

function updatePhotoChange(
  draft: QueuedDraft,
  photoId: string,
  values: Partial<PhotoChange>,
): QueuedDraft {
  const photoChanges = draft.photoChanges.map((change) =>
    change.photoId === photoId ? { ...change, ...values } : change,
  );
  return { ...draft, photoChanges };
}

function applySuccess(
  draft: QueuedDraft,
  request: DraftRequest,
  { store }: RequestResult,
): QueuedDraft {
  switch (request.kind) {
    case "createStore": {
      // A repeated creation returns the current store. Later revisions are another device's edits.
      const fields = store?.revision === FIRST_REVISION ? pickStoreFields(store) : request.fields;
      return { ...draft, base: { revision: FIRST_REVISION, fields } };
    }
    case "updateStore":
      return { ...draft, base: { revision: (store ?? request).revision, fields: request.fields } };
    case "deleteStore":
      return { ...draft, base: null };
    case "addPhoto":
    case "removePhoto":
      return updatePhotoChange(draft, request.photoId, { isAcknowledged: true });
    case "fetchStore":
      return {
        ...draft,
        photoChanges: draft.photoChanges.filter((change) => !change.isAcknowledged),
      };
  }
}

export function applyResult(
  sentDraft: QueuedDraft,
  request: DraftRequest,
  result: RequestResult,
): QueuedDraft {
  const draft = { ...sentDraft, sentRequest: null };
  const { failureCode, store } = result;
  if (!failureCode || isRequestApplied(request, store)) return applySuccess(draft, request, result);

  // The user deleted the store or changed its fields after the refused request was sent.
  const isSuperseded = draft.isDeleted
    ? request.kind !== "deleteStore"
    : "fields" in request && !areStoreFieldsEqual(request.fields, draft.fields);
  if (isSuperseded) return draft;

  if (request.kind === "addPhoto" && PHOTO_FAILURE_CODES.includes(failureCode)) {
    return updatePhotoChange(draft, request.photoId, { failureCode });
  }
  const serverVersion = store ? getStoreVersion(store) : null;
  // Only the revision is outdated if the server holds the values that the edit started from. That
  // happens when this phone's previous save is acknowledged while the form is open.
  if (
    failureCode === "REVISION_CONFLICT" &&
    store &&
    draft.base &&
    areStoreFieldsEqual(store, draft.base.fields)
  ) {
    return { ...draft, base: serverVersion };
  }
  return { ...draft, failure: { code: failureCode, serverVersion } };
}
