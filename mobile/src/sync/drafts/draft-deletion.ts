// A queued deletion, and what it conflicts with. All functions are pure.
import {
  getPhotoId,
  STORE_FIELD_NAMES,
  type StoreDetail,
  type StoreFieldName,
} from "@awning/contract";
import type { QueuedDraft } from "./draft-schemas";

/** Content that a deletion would destroy although the user has not seen it. */
export interface UnseenContent {
  fieldNames: StoreFieldName[];
  photoCount: number;
  noteCount: number;
}

export function isAwaitingDeletion(draft: QueuedDraft | undefined): boolean {
  return Boolean(draft?.deletion && !draft.failure);
}

/** Compares content, because `syncVersion` also changes for a seen mark or a renamed owner. */
export function findUnseenContent(
  { deletion, savedAt }: QueuedDraft,
  store: StoreDetail,
): UnseenContent | null {
  if (!deletion) return null;
  const { knownFields, knownIds } = deletion;
  const isUnseen = (id: string, changedAt: string): boolean =>
    knownIds ? !knownIds.includes(id) : Date.parse(changedAt) > Date.parse(savedAt);
  const fieldNames = STORE_FIELD_NAMES.filter((name) =>
    knownFields.every((fields) => fields[name] !== store[name]),
  );
  const photoCount = store.photoPaths.filter((path) =>
    isUnseen(getPhotoId(path), store.updatedAt),
  ).length;
  const noteCount = store.notes.filter(({ id, at }) => isUnseen(id, at)).length;
  return fieldNames.length + photoCount + noteCount > 0
    ? { fieldNames, photoCount, noteCount }
    : null;
}

/** The draft's other changes resume. A sent deletion may have arrived, so the store is read first. */
export function cancelDeletion(draft: QueuedDraft): QueuedDraft {
  const { sentRequest } = draft;
  return {
    ...draft,
    deletion: null,
    failure: null,
    sentRequest: sentRequest?.kind === "deleteStore" ? { kind: "fetchStore" } : sentRequest,
  };
}
