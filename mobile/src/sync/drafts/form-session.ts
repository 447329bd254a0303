import {
  areStoreFieldsEqual,
  pickStoreFields,
  STORE_FIELD_NAMES,
  type StoreFieldName,
  type StoreFields,
} from "@awning/contract";
import { createErrorReporter } from "../../lib/error-reporting";
import { createMutex } from "../../lib/tasks";
import { addFormPhotos, type AddPhotosResult } from "../photos/form-photos";
import type { PhotoSource } from "../photos/photo-picker";
import type { DraftQueue } from "./draft-queue";
import type { FieldChanges, PhotoChange, PickerRequest } from "./draft-schemas";
import type { DraftStorage } from "./draft-storage";
import { applyFieldChanges, diffFields } from "./field-changes";
import {
  changeFormPhoto,
  getFormValues,
  updateLocalDraft,
  type FormBaseline,
  type StoreFormValues,
} from "./local-drafts";
import { createPhotoChange } from "./photo-changes";
import type { StoreListItem } from "./store-view";
import { findConflict } from "./sync-state";

/** The operations of one open store form. Writes reject with StorageError. */
export interface FormSession {
  /** `baselineValues`, with the input of an unfinished form. */
  initialValues: StoreFormValues;
  baselineValues: StoreFormValues;
  /** Records the user's input. Save changes only the fields that were changed through it. */
  autosaveValues: (values: StoreFormValues) => void;
  /** Calls `setValue` for each field that has no input and another value in `store`. */
  applyStoreUpdate: (
    store: StoreListItem,
    setValue: (name: StoreFieldName, value: string) => void,
  ) => void;
  addPhotos: (source: PhotoSource, maxCount: number) => Promise<AddPhotosResult>;
  replacePhoto: (source: PhotoSource, photoId: string) => Promise<AddPhotosResult>;
  removePhoto: (photoId: string) => Promise<void>;
  /** `fields` are the form's values after validation. */
  saveStore: (fields: StoreFields) => Promise<void>;
  /** Resolves to the new store's id. */
  saveAsNewStore: (fields: StoreFields) => Promise<string>;
  discardChanges: () => Promise<void>;
}

/** `initialStore` includes its queued changes, and is null for a new store. */
export function openFormSession(
  runtime: DraftStorage & { draftQueue: DraftQueue },
  storeId: string,
  initialStore: StoreListItem | null,
  presetValues?: Partial<StoreFormValues>,
): FormSession {
  const { localDrafts, submissionDrafts, draftQueue } = runtime;
  const resumedDraft = localDrafts.state.getState().get(storeId);
  const initialSubmissionDraft = submissionDrafts.state.getState().get(storeId);
  // Save and Discard wait for photos that are still being compressed.
  const runExclusive = createMutex();
  let store = initialStore;
  let baseline: FormBaseline = {
    storeId,
    isNewStore: !store,
    baseFields: pickStoreFields(
      store ?? applyFieldChanges(resumedDraft?.baseFields ?? presetValues),
    ),
  };
  let typedChanges = resumedDraft?.fieldChanges ?? {};
  let currentValues = getFormValues(baseline.baseFields, typedChanges);
  let photoTask: Promise<AddPhotosResult> | undefined;

  /** The form shows a conflicting field with both values, so typing in it settles the conflict. */
  function getBaseValue(name: StoreFieldName): string | null {
    const change = typedChanges[name];
    if (change) return change.baseValue;
    const conflict = findConflict(store?.syncState, name);
    return conflict ? conflict.serverValue : (baseline.baseFields[name] ?? null);
  }

  function getChanges(names: StoreFieldName[], fields: StoreFields): FieldChanges {
    return Object.fromEntries(
      names.map((name) => [name, { baseValue: getBaseValue(name), value: fields[name] }]),
    );
  }

  function autosaveValues(values: StoreFormValues): void {
    // A form also reports unchanged values, which must not recreate a saved or discarded draft.
    if (areStoreFieldsEqual(values, currentValues)) return;
    const baselineValues = getFormValues(baseline.baseFields);
    const changedNames = STORE_FIELD_NAMES.filter((name) => values[name] !== baselineValues[name]);
    const fieldChanges = getChanges(changedNames, values);
    currentValues = { ...values };
    typedChanges = fieldChanges;
    // The values are still in the form, and Save reports a storage failure.
    updateLocalDraft(localDrafts, baseline, () => ({ fieldChanges })).catch(
      createErrorReporter("form-autosave"),
    );
  }

  function pickPhotos(source: PhotoSource, request: PickerRequest): Promise<AddPhotosResult> {
    photoTask ??= runExclusive(() => addFormPhotos(runtime, baseline, source, request)).finally(
      () => {
        photoTask = undefined;
      },
    );
    return photoTask;
  }

  /** The local draft is deleted only after `enqueueInput` has persisted its content. */
  function commitInput<Result>(
    enqueueInput: (photoChanges: PhotoChange[]) => Promise<Result>,
  ): Promise<Result> {
    return runExclusive(async () => {
      // Unlike a read of the state, an update waits for earlier writes.
      const draft = await localDrafts.updateDraft(storeId, (storedDraft) => storedDraft);
      const result = await enqueueInput(draft?.photoChanges ?? []);
      await localDrafts.deleteDraft(storeId);
      return result;
    });
  }

  async function enqueueEdit(fields: StoreFields, photoChanges: PhotoChange[]): Promise<void> {
    const fieldChanges = baseline.isNewStore
      ? diffFields(applyFieldChanges(), fields)
      : getChanges(
          STORE_FIELD_NAMES.filter((name) => name in typedChanges),
          fields,
        );
    await draftQueue.saveStore({ ...baseline, fieldChanges, photoChanges });
    // The form may stay open, and a further edit then starts from what was saved.
    const baseFields = applyFieldChanges(baseline.baseFields, fieldChanges);
    baseline = { storeId, isNewStore: false, baseFields };
    typedChanges = {};
  }

  return {
    initialValues: currentValues,
    baselineValues: getFormValues(baseline.baseFields),
    autosaveValues,
    applyStoreUpdate(nextStore, setValue) {
      store = nextStore;
      baseline = { ...baseline, baseFields: pickStoreFields(store) };
      const values = getFormValues(baseline.baseFields, typedChanges);
      for (const name of STORE_FIELD_NAMES) {
        if (values[name] === currentValues[name]) continue;
        // One field at a time: the form reports each `setValue` back through `autosaveValues`.
        currentValues = { ...currentValues, [name]: values[name] };
        setValue(name, values[name]);
      }
    },
    addPhotos: (source, maxCount) => pickPhotos(source, { maxCount, replacedPhotoId: null }),
    replacePhoto: (source, photoId) =>
      pickPhotos(source, { maxCount: 1, replacedPhotoId: photoId }),
    removePhoto: (photoId) =>
      changeFormPhoto(localDrafts, baseline, createPhotoChange("removePhoto", photoId)),
    saveStore: (fields) => commitInput((photoChanges) => enqueueEdit(fields, photoChanges)),
    saveAsNewStore: (fields) =>
      commitInput((photoChanges) => draftQueue.saveAsNewStore(storeId, fields, photoChanges)),
    discardChanges: () =>
      runExclusive(async () => {
        await submissionDrafts.updateDraft(storeId, () => initialSubmissionDraft);
        await localDrafts.deleteDraft(storeId);
      }),
  };
}
