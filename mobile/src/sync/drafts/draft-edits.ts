// The user's transitions of a queued draft. All are pure.
import { areStoreFieldsEqual, type StoreFields } from "@awning/contract";
import {
  DRAFT_FORMAT_VERSION,
  type PhotoChange,
  type QueuedDraft,
  type StoreVersion,
} from "./draft-schemas";

/** One press of Save. */
export interface StoreEdit {
  storeId: string;
  /** The values that the form started from; null for a new store. */
  base: StoreVersion | null;
  fields: StoreFields;
  addedPhotoIds?: string[];
  removedPhotoIds?: string[];
}

export function hasUnsentFields({ base, fields, sentRequest }: QueuedDraft): boolean {
  return !base || !areStoreFieldsEqual(base.fields, fields) || sentRequest?.kind === "updateStore";
}

function createPhotoChange(kind: PhotoChange["kind"], photoId: string): PhotoChange {
  return { kind, photoId, isAcknowledged: false, failureCode: null };
}

function addPhoto(draft: QueuedDraft, photoId: string): QueuedDraft {
  if (draft.photoChanges.some((change) => change.photoId === photoId)) return draft;
  return {
    ...draft,
    photoChanges: [...draft.photoChanges, createPhotoChange("addPhoto", photoId)],
  };
}

export function removePhoto(draft: QueuedDraft, photoId: string): QueuedDraft {
  const change = draft.photoChanges.find((candidate) => candidate.photoId === photoId);
  if (change?.kind === "removePhoto") return draft;
  const isSent = draft.sentRequest?.kind === "addPhoto" && draft.sentRequest.photoId === photoId;
  const photoChanges = draft.photoChanges.filter((other) => other !== change);
  if (!change || change.isAcknowledged || isSent)
    photoChanges.push(createPhotoChange("removePhoto", photoId));
  // The removal is correct whether or not the upload arrived, so the upload is not replayed.
  return { ...draft, photoChanges, sentRequest: isSent ? null : draft.sentRequest };
}

function mergeFields(
  draft: QueuedDraft | undefined,
  edit: StoreEdit,
): Pick<QueuedDraft, "base" | "fields"> {
  if (!draft) return edit;
  if (edit.base && areStoreFieldsEqual(edit.base.fields, edit.fields)) return draft;
  const base = hasUnsentFields(draft) ? draft.base : (edit.base ?? draft.base);
  return { base, fields: edit.fields };
}

export function applyEdit(
  draft: QueuedDraft | undefined,
  edit: StoreEdit,
  savedAt: string,
): QueuedDraft {
  const { storeId, addedPhotoIds = [], removedPhotoIds = [] } = edit;
  const { base, fields } = mergeFields(draft, edit);
  const editedDraft: QueuedDraft = {
    formatVersion: DRAFT_FORMAT_VERSION,
    storeId,
    savedAt,
    base,
    fields,
    photoChanges: draft ? clearFailures(draft).photoChanges : [],
    isDeleted: false,
    sentRequest: draft?.sentRequest ?? null,
    failure: null,
  };
  return addedPhotoIds.reduce(addPhoto, removedPhotoIds.reduce(removePhoto, editedDraft));
}

/** Clears the failure of the draft, and of `photoId` or else of every photo. */
export function clearFailures(draft: QueuedDraft, photoId?: string): QueuedDraft {
  const photoChanges = draft.photoChanges.map((change) =>
    photoId === undefined || change.photoId === photoId ? { ...change, failureCode: null } : change,
  );
  return { ...draft, photoChanges, failure: null };
}

/** Resolves a revision conflict in favour of the draft's fields. */
export function overwriteServerFields(draft: QueuedDraft): QueuedDraft {
  return { ...draft, base: draft.failure?.serverVersion ?? draft.base, failure: null };
}
