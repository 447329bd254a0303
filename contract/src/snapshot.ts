import * as z from "zod";
import { STORE_FIELD_NAMES, storeFieldsSchema, type StoreFieldName } from "./store-fields";

export const storeSnapshotSchema = storeFieldsSchema.extend({ photoPaths: z.array(z.string()) });
export type StoreSnapshot = z.infer<typeof storeSnapshotSchema>;

export interface FieldChange {
  fieldName: StoreFieldName;
  previousValue: string | null;
  currentValue: string | null;
}

export interface SnapshotDiff {
  fieldChanges: FieldChange[];
  addedPhotoPaths: string[];
  removedPhotoPaths: string[];
}

/** Returns null when both have the same fields and the same set of photos. */
export function diffSnapshots(
  previous: StoreSnapshot,
  current: StoreSnapshot,
): SnapshotDiff | null {
  const fieldChanges = STORE_FIELD_NAMES.map((fieldName) => ({
    fieldName,
    previousValue: previous[fieldName],
    currentValue: current[fieldName],
  })).filter((change) => change.previousValue !== change.currentValue);
  const addedPhotoPaths = current.photoPaths.filter((path) => !previous.photoPaths.includes(path));
  const removedPhotoPaths = previous.photoPaths.filter(
    (path) => !current.photoPaths.includes(path),
  );
  const changeCount = fieldChanges.length + addedPhotoPaths.length + removedPhotoPaths.length;
  return changeCount === 0 ? null : { fieldChanges, addedPhotoPaths, removedPhotoPaths };
}
