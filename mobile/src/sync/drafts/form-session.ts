import { areStoreFieldsEqual, type StoreFields, type StoreSummary } from "@awning/contract";
import { createErrorReporter } from "../../lib/error-reporting";
import { createMutex } from "../../lib/tasks";
import { addFormPhotos, type AddPhotosResult } from "../photos/form-photos";
import type { PhotoSource } from "../photos/photo-picker";
import { FIRST_REVISION } from "./draft-protocol";
import type { DraftQueue } from "./draft-queue";
import type { StoreFormValues } from "./draft-schemas";
import type { DraftStorage } from "./draft-storage";
import {
  createFormBaseline,
  discardLocalDraft,
  removeFormPhoto,
  updateLocalDraft,
} from "./local-drafts";

/** The operations of one open store form. Writes reject with StorageError. */
export interface FormSession {
  /** The autosaved values if the form was left unfinished, else `baselineValues`. */
  initialValues: StoreFormValues;
  /** The values before any input. */
  baselineValues: StoreFormValues;
  autosaveValues: (values: StoreFormValues) => void;
  addPhotos: (source: PhotoSource, maxCount: number) => Promise<AddPhotosResult>;
  removePhoto: (photoId: string) => Promise<void>;
  saveStore: (fields: StoreFields) => Promise<void>;
  discardChanges: () => Promise<void>;
}

export function openFormSession(
  runtime: DraftStorage & { draftQueue: DraftQueue },
  storeId: string,
  store: StoreSummary | null,
  presetValues?: Partial<StoreFormValues>,
): FormSession {
  const { localDrafts, draftQueue } = runtime;
  const resumedDraft = localDrafts.state.getState().get(storeId);
  // Save and Discard wait for photos that are still being compressed.
  const runExclusive = createMutex();
  let baseline = createFormBaseline(storeId, store, resumedDraft, presetValues);
  let currentValues = resumedDraft?.values ?? baseline.values;
  let photoTask: Promise<AddPhotosResult> | undefined;

  /** The local draft is deleted only after the queued draft is persisted. */
  async function saveStore(fields: StoreFields): Promise<void> {
    const { base } = baseline;
    const values = currentValues;
    await localDrafts.updateDraft(storeId, async (draft) => {
      const { addedPhotoIds, removedPhotoIds } = draft ?? {};
      await draftQueue.saveStore({ storeId, base, fields, addedPhotoIds, removedPhotoIds });
      return undefined;
    });
    // The form may stay open, and a further edit then starts from what was saved.
    baseline = { storeId, values, base: { revision: base?.revision ?? FIRST_REVISION, fields } };
  }

  return {
    initialValues: currentValues,
    baselineValues: baseline.values,
    autosaveValues(formValues) {
      // A form also reports unchanged values, which must not recreate a saved or discarded draft.
      if (areStoreFieldsEqual(formValues, currentValues)) return;
      const values = { ...formValues };
      currentValues = values;
      // The values are still in the form, and Save reports a storage failure.
      updateLocalDraft(localDrafts, baseline, () => ({ values })).catch(
        createErrorReporter("form-autosave"),
      );
    },
    addPhotos(source, maxCount) {
      photoTask ??= runExclusive(() => addFormPhotos(runtime, baseline, source, maxCount)).finally(
        () => {
          photoTask = undefined;
        },
      );
      return photoTask;
    },
    removePhoto: (photoId) => removeFormPhoto(localDrafts, baseline, photoId),
    saveStore: (fields) => runExclusive(() => saveStore(fields)),
    discardChanges: () => runExclusive(() => discardLocalDraft(localDrafts, storeId)),
  };
}
