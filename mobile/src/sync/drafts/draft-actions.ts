import { getPhotoId, pickStoreFields, type StoreFields, type StoreSummary } from "@awning/contract";
import { createId } from "../../lib/create-id";
import { cancelDeletion } from "./draft-deletion";
import { applyEdit, applyPhotoEdit, clearFailures, type DraftEdit } from "./draft-edits";
import { getDraftFields } from "./draft-protocol";
import type { FieldChanges, QueuedDraft } from "./draft-schemas";
import { updateQueuedDraft, type DraftQueueOptions } from "./draft-upload";
import {
  applyFieldChanges,
  diffFields,
  invertChanges,
  rebaseChanges,
  type FieldConflict,
} from "./field-changes";
import { applyPhotoChanges, createPhotoChange } from "./photo-changes";

export interface ConflictChoice extends FieldConflict {
  side: "local" | "server";
}

export interface DraftActions {
  saveStore: (edit: DraftEdit) => Promise<void>;
  /** Moves a store's input on this phone to a new store with `fields`. Resolves to the new id. */
  saveAsNewStore: (
    storeId: string,
    fields: StoreFields,
    formPhotoChanges?: DraftEdit["photoChanges"],
  ) => Promise<string>;
  /** `store` is the store as the user sees it. */
  deleteStore: (store: StoreSummary) => Promise<void>;
  cancelDeletion: (storeId: string) => Promise<void>;
  resolveConflicts: (storeId: string, choices: ConflictChoice[]) => Promise<void>;
  retryDraft: (storeId: string) => Promise<void>;
  discardDraft: (storeId: string) => Promise<void>;
  retryPhoto: (storeId: string, photoPath: string) => Promise<void>;
  removePhoto: (storeId: string, photoPath: string) => Promise<void>;
}

function createEdit(storeId: string, values: Partial<DraftEdit>): DraftEdit {
  return {
    storeId,
    isNewStore: false,
    baseFields: {},
    fieldChanges: {},
    photoChanges: [],
    ...values,
  };
}

export function createDraftActions(options: DraftQueueOptions): DraftActions {
  const { queuedDrafts, localDrafts, noteDrafts, photoFiles, replica } = options;

  function changeDraft(
    storeId: string,
    getNextDraft: (draft: QueuedDraft) => QueuedDraft,
  ): Promise<void> {
    return updateQueuedDraft(options, storeId, (draft) => draft && getNextDraft(draft));
  }

  function saveStore(edit: DraftEdit): Promise<void> {
    return updateQueuedDraft(options, edit.storeId, (draft) =>
      applyEdit(draft, edit, replica.getSummary(edit.storeId)),
    );
  }

  async function saveAsNewStore(
    previousId: string,
    fields: StoreFields,
    formPhotoChanges: DraftEdit["photoChanges"] = [],
  ): Promise<string> {
    const storeId = createId();
    const queuedPhotoChanges = queuedDrafts.state.getState().get(previousId)?.photoChanges ?? [];
    const allChanges = [...queuedPhotoChanges, ...formPhotoChanges];
    const photoChanges: DraftEdit["photoChanges"] = [];
    for (const path of applyPhotoChanges([], { storeId, photoChanges: allChanges })) {
      // The id of a photo that the server has received belongs to the previous store.
      const photoId = createId();
      await photoFiles.copyPhoto(getPhotoId(path), photoId);
      photoChanges.push(createPhotoChange("addPhoto", photoId));
    }
    const fieldChanges = diffFields(applyFieldChanges(), fields);
    await saveStore(createEdit(storeId, { isNewStore: true, fieldChanges, photoChanges }));

    const noteDraft = noteDrafts.state.getState().get(previousId);
    if (noteDraft) {
      const notes = noteDraft.notes.map((note) => ({ ...note, id: createId(), failure: null }));
      await noteDrafts.updateDraft(storeId, () => ({ ...noteDraft, storeId, notes }));
      await noteDrafts.deleteDraft(previousId);
    }
    await queuedDrafts.deleteDraft(previousId);
    return storeId;
  }

  async function deleteStore(store: StoreSummary): Promise<void> {
    const summary = replica.getSummary(store.id);
    const detail = await replica.loadDetail(store.id);
    const queuedNotes = noteDrafts.state.getState().get(store.id)?.notes ?? [];
    const baseFields = pickStoreFields(store);
    await updateQueuedDraft(options, store.id, (previousDraft) => {
      const draft = applyEdit(previousDraft, createEdit(store.id, { baseFields }), summary);
      const { sentRequest } = draft;
      const knownIds = [
        // Without the detail, any later `syncVersion` makes every photo and note count as unseen.
        ...(detail?.photoPaths ?? []).map(getPhotoId),
        ...draft.photoChanges.map(({ photoId }) => photoId),
        ...[...(detail?.notes ?? []), ...queuedNotes].map(({ id }) => id),
      ];
      const deletion = {
        syncVersion: store.syncVersion,
        knownFields: [
          baseFields,
          pickStoreFields(summary ?? store),
          sentRequest && "fields" in sentRequest ? sentRequest.fields : getDraftFields(draft),
        ],
        knownIds,
      };
      return { ...draft, deletion };
    });
  }

  /** An unfinished form must not conflict with a value that the user has rejected since. */
  async function rebaseForm(storeId: string, baseChanges: FieldChanges): Promise<void> {
    await localDrafts.updateDraft(
      storeId,
      (draft) =>
        draft && { ...draft, fieldChanges: rebaseChanges(draft.fieldChanges, baseChanges) },
    );
  }

  async function resolveConflicts(storeId: string, choices: ConflictChoice[]): Promise<void> {
    const fieldChanges: FieldChanges = {};
    const baseChanges: FieldChanges = {};
    for (const { fieldName, localValue, serverValue, side } of choices) {
      const value = side === "local" ? localValue : serverValue;
      fieldChanges[fieldName] = { baseValue: serverValue, value };
      baseChanges[fieldName] = { baseValue: side === "local" ? serverValue : localValue, value };
    }
    await changeDraft(storeId, (draft) =>
      applyEdit(draft, createEdit(storeId, { fieldChanges }), replica.getSummary(storeId)),
    );
    await rebaseForm(storeId, baseChanges);
  }

  async function discardDraft(storeId: string): Promise<void> {
    const fieldChanges = queuedDrafts.state.getState().get(storeId)?.fieldChanges ?? {};
    await queuedDrafts.deleteDraft(storeId);
    await rebaseForm(storeId, invertChanges(fieldChanges));
  }

  return {
    saveStore,
    saveAsNewStore,
    deleteStore,
    resolveConflicts,
    discardDraft,
    cancelDeletion: (storeId) => changeDraft(storeId, cancelDeletion),
    retryDraft: (storeId) => changeDraft(storeId, clearFailures),
    retryPhoto: (storeId, photoPath) =>
      changeDraft(storeId, (draft) => clearFailures(draft, getPhotoId(photoPath))),
    removePhoto: (storeId, photoPath) =>
      changeDraft(storeId, (draft) =>
        applyPhotoEdit(draft, createPhotoChange("removePhoto", getPhotoId(photoPath))),
      ),
  };
}
