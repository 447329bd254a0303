// Field-level edits and their three-way merge. All functions are pure.
import { STORE_FIELD_NAMES, type StoreFieldName, type StoreFields } from "@awning/contract";
import type { FieldChanges, FieldValues } from "./draft-schemas";

/** Also the value of a field that is newer than a stored draft. */
const EMPTY_FIELDS: StoreFields = {
  name: "",
  category: "",
  contactName: "",
  contactPhone: "",
  address: "",
  district: "",
  licenceNo: null,
};

/** A field that this phone and another device changed to different values. */
export interface FieldConflict {
  fieldName: StoreFieldName;
  localValue: string | null;
  serverValue: string | null;
}

interface MergeResult {
  /** The changes that the server lacks, including those in `conflicts`. */
  remainingChanges: FieldChanges;
  conflicts: FieldConflict[];
}

/** Returns exactly the current store fields, whichever fields the arguments have. */
export function applyFieldChanges(
  values: FieldValues = {},
  changes: FieldChanges = {},
): StoreFields {
  return Object.fromEntries(
    STORE_FIELD_NAMES.map((name) => {
      const change = changes[name];
      return [name, (change ? change.value : values[name]) ?? EMPTY_FIELDS[name]];
    }),
  ) as StoreFields;
}

export function diffFields(baseFields: StoreFields, fields: StoreFields): FieldChanges {
  return Object.fromEntries(
    STORE_FIELD_NAMES.filter((name) => baseFields[name] !== fields[name]).map((name) => [
      name,
      { baseValue: baseFields[name], value: fields[name] },
    ]),
  );
}

/** A field that is not in `changes` keeps the server's value, so it never conflicts. */
export function mergeFields(changes: FieldChanges, serverFields: StoreFields): MergeResult {
  const result: MergeResult = { remainingChanges: {}, conflicts: [] };
  for (const fieldName of STORE_FIELD_NAMES) {
    const change = changes[fieldName];
    const serverValue = serverFields[fieldName];
    if (!change || change.value === serverValue) continue;
    result.remainingChanges[fieldName] = change;
    if (change.baseValue !== serverValue)
      result.conflicts.push({ fieldName, localValue: change.value, serverValue });
  }
  return result;
}

export function filterChanges(
  changes: FieldChanges,
  isKept: (change: FieldChanges[string], name: string) => boolean,
): FieldChanges {
  return Object.fromEntries(
    Object.entries(changes).filter(([name, change]) => isKept(change, name)),
  );
}

export function invertChanges(changes: FieldChanges): FieldChanges {
  return Object.fromEntries(
    Object.entries(changes).map(([name, { baseValue, value }]) => [
      name,
      { baseValue: value, value: baseValue },
    ]),
  );
}

/** Applies `baseChanges`, which the user made or has seen, to the base values of `changes`. */
export function rebaseChanges(changes: FieldChanges, baseChanges: FieldChanges): FieldChanges {
  return Object.fromEntries(
    Object.entries(changes).map(([name, change]) => {
      const baseChange = baseChanges[name];
      const hasSameBase = baseChange?.baseValue === change.baseValue;
      return [name, hasSameBase ? { ...change, baseValue: baseChange.value } : change];
    }),
  );
}
