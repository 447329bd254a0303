import * as z from "zod";
import { STORE_FIELD_NAMES, type StoreFieldName, type StoreFields } from "./store-fields";

/** Stored snapshots never gain a key, so a field that is added here needs a `.default()`. */
export const storeSnapshotSchema = z.object({
  name: z.string(),
  category: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
  address: z.string(),
  district: z.string(),
  licenceNo: z.string().nullable(),
  photoPaths: z.array(z.string()),
}) satisfies z.ZodType<StoreFields>;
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
