import { areStoreFieldsEqual, pickStoreFields, type StoreSummary } from "@awning/contract";
import { getServerTimeMs } from "../../lib/server-clock";
import type { DraftCollection } from "./draft-collection";
import { getStoreVersion } from "./draft-protocol";
import { DRAFT_FORMAT_VERSION, type LocalDraft, type StoreFormValues } from "./draft-schemas";

const EMPTY_FORM_VALUES: StoreFormValues = {
  name: "",
  category: "",
  contactName: "",
  contactPhone: "",
  address: "",
  district: "",
  licenceNo: "",
};

/** Identifies a form and its values before any input. */
export type FormBaseline = Pick<LocalDraft, "storeId" | "base" | "values">;

/** A resumed form keeps its draft's base, so that an edit made elsewhere since then is a conflict. */
export function createFormBaseline(
  storeId: string,
  store: StoreSummary | null,
  draft: LocalDraft | undefined,
  presetValues?: Partial<StoreFormValues>,
): FormBaseline {
  const base = draft?.base ?? (store && getStoreVersion(store));
  const values = base
    ? { ...pickStoreFields(base.fields), licenceNo: base.fields.licenceNo ?? "" }
    : { ...EMPTY_FORM_VALUES, ...presetValues };
  return { storeId, base, values };
}

/** Persists a change to a form. A form that equals its baseline again has no draft. */
export async function updateLocalDraft(
  localDrafts: DraftCollection<LocalDraft>,
  baseline: FormBaseline,
  getChanges: (draft: LocalDraft) => Partial<LocalDraft>,
): Promise<void> {
  const savedAt = new Date(getServerTimeMs()).toISOString();
  const emptyDraft: LocalDraft = {
    ...baseline,
    formatVersion: DRAFT_FORMAT_VERSION,
    savedAt,
    addedPhotoIds: [],
    removedPhotoIds: [],
    isPickerOpen: false,
  };
  await localDrafts.updateDraft(baseline.storeId, (previousDraft = emptyDraft) => {
    const draft = { ...previousDraft, ...getChanges(previousDraft), savedAt };
    const hasInput =
      draft.isPickerOpen ||
      draft.addedPhotoIds.length + draft.removedPhotoIds.length > 0 ||
      !areStoreFieldsEqual(draft.values, baseline.values);
    return hasInput ? draft : undefined;
  });
}

export function removeFormPhoto(
  localDrafts: DraftCollection<LocalDraft>,
  baseline: FormBaseline,
  photoId: string,
): Promise<void> {
  return updateLocalDraft(localDrafts, baseline, ({ addedPhotoIds, removedPhotoIds }) =>
    addedPhotoIds.includes(photoId)
      ? { addedPhotoIds: addedPhotoIds.filter((id) => id !== photoId) }
      : { removedPhotoIds: [...removedPhotoIds, photoId] },
  );
}

export async function discardLocalDraft(
  localDrafts: DraftCollection<LocalDraft>,
  storeId: string,
): Promise<void> {
  await localDrafts.updateDraft(storeId, () => undefined);
}
