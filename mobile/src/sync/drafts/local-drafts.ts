import type { StoreFieldName } from "@awning/contract";
import type { DraftCollection } from "./draft-collection";
import {
  createDraftHeader,
  type FieldChanges,
  type FieldValues,
  type LocalDraft,
  type PhotoChange,
} from "./draft-schemas";
import { applyFieldChanges } from "./field-changes";
import { appendPhotoChange } from "./photo-changes";

export type StoreFormValues = Record<StoreFieldName, string>;

/** Identifies a form, and its values without any input. */
export type FormBaseline = Pick<LocalDraft, "storeId" | "isNewStore" | "baseFields">;

export function getFormValues(baseFields: FieldValues, changes?: FieldChanges): StoreFormValues {
  const fields = applyFieldChanges(baseFields, changes);
  return { ...fields, licenceNo: fields.licenceNo ?? "" };
}

/** Persists a change to a form. A form without input has no draft. */
export async function updateLocalDraft(
  localDrafts: DraftCollection<LocalDraft>,
  { storeId, isNewStore, baseFields }: FormBaseline,
  getChanges: (draft: LocalDraft) => Partial<LocalDraft>,
): Promise<void> {
  await localDrafts.updateDraft(storeId, (storedDraft) => {
    const previousDraft: LocalDraft = {
      fieldChanges: {},
      photoChanges: [],
      pickerRequest: null,
      ...storedDraft,
      ...createDraftHeader(storeId),
      isNewStore,
      baseFields,
    };
    const draft = { ...previousDraft, ...getChanges(previousDraft) };
    const changeCount = Object.keys(draft.fieldChanges).length + draft.photoChanges.length;
    return changeCount > 0 || draft.pickerRequest ? draft : undefined;
  });
}

export function changeFormPhoto(
  localDrafts: DraftCollection<LocalDraft>,
  baseline: FormBaseline,
  change: PhotoChange,
): Promise<void> {
  return updateLocalDraft(localDrafts, baseline, ({ photoChanges }) => ({
    photoChanges: appendPhotoChange(photoChanges, change),
  }));
}
