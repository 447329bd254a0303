// The user's edits of a queued draft.
import { pickStoreFields, type StoreSummary } from "@awning/contract";
import { cancelDeletion } from "./draft-deletion";
import {
  createDraftHeader,
  UNKNOWN_VERSION,
  type LocalDraft,
  type PhotoChange,
  type QueuedDraft,
} from "./draft-schemas";
import { filterChanges, invertChanges, rebaseChanges } from "./field-changes";
import { appendPhotoChange } from "./photo-changes";

/** One press of Save. */
export type DraftEdit = Pick<
  LocalDraft,
  "storeId" | "isNewStore" | "baseFields" | "fieldChanges" | "photoChanges"
>;

export function hasQueuedFields(draft: QueuedDraft): boolean {
  return Object.keys(draft.fieldChanges).length > 0;
}

/** True while it is unknown whether the server holds the base values or the sent ones. */
export function isSendingFields({ sentRequest }: QueuedDraft): boolean {
  return sentRequest !== null && "fields" in sentRequest;
}

export function getStoreVersion(store: StoreSummary): NonNullable<QueuedDraft["base"]> {
  return { revision: store.revision, fields: pickStoreFields(store) };
}

function createEmptyDraft(storeId: string, base: QueuedDraft["base"]): QueuedDraft {
  return {
    ...createDraftHeader(storeId),
    base,
    fieldChanges: {},
    photoChanges: [],
    deletion: null,
    sentRequest: null,
    failure: null,
  };
}

export function applyPhotoEdit(draft: QueuedDraft, change: PhotoChange): QueuedDraft {
  const sentPhotoId =
    draft.sentRequest?.kind === "addPhoto" ? draft.sentRequest.photoId : undefined;
  const photoChanges = appendPhotoChange(draft.photoChanges, change, sentPhotoId);
  // A removal is correct whether or not the upload arrived, so the upload is not replayed.
  const isSentPhotoRemoved = photoChanges.some(
    ({ kind, photoId }) => kind === "removePhoto" && photoId === sentPhotoId,
  );
  return { ...draft, photoChanges, sentRequest: isSentPhotoRemoved ? null : draft.sentRequest };
}

/** Clears the failure of the draft, and of `photoId` or else of every photo. */
export function clearFailures(draft: QueuedDraft, photoId?: string): QueuedDraft {
  const photoChanges = draft.photoChanges.map((change) =>
    photoId === undefined || change.photoId === photoId ? { ...change, failureCode: null } : change,
  );
  return { ...draft, photoChanges, failure: null };
}

function applyFieldEdit(draft: QueuedDraft, edit: DraftEdit, store?: StoreSummary): QueuedDraft {
  // An edit of a queued value inherits that value's base.
  const editChanges = rebaseChanges(edit.fieldChanges, invertChanges(draft.fieldChanges));
  const fieldChanges = { ...draft.fieldChanges, ...editChanges };
  if (isSendingFields(draft)) return { ...draft, fieldChanges };
  const base = store ? getStoreVersion(store) : draft.base;
  return {
    ...draft,
    base,
    // A return to the base value is still a change if the server has another value by now.
    fieldChanges: filterChanges(
      fieldChanges,
      ({ baseValue, value }, name) => value !== baseValue || value !== base?.fields[name],
    ),
  };
}

/** `store` is the replica's copy, without queued changes. */
export function applyEdit(
  previousDraft: QueuedDraft | undefined,
  edit: DraftEdit,
  store: StoreSummary | undefined,
): QueuedDraft {
  const { storeId, isNewStore, baseFields } = edit;
  const draft = previousDraft
    ? { ...clearFailures(cancelDeletion(previousDraft)), ...createDraftHeader(storeId) }
    : createEmptyDraft(
        storeId,
        isNewStore ? null : { revision: UNKNOWN_VERSION, fields: baseFields },
      );
  return edit.photoChanges.reduce(applyPhotoEdit, applyFieldEdit(draft, edit, store));
}
