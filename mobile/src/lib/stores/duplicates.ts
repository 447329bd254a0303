import { normalizePhone, type StoreFields } from "@awning/contract";

export type IdentifyingFieldName = "contactPhone" | "licenceNo";

/** Removes differences of case, width and punctuation between two phone or licence numbers. */
export function normalizeIdentifier(value: string | null): string {
  return normalizePhone(value ?? "").toUpperCase();
}

/** Returns the names of the stores that have each normalised value of `fieldName`. */
export function indexStoreNames(
  stores: readonly StoreFields[],
  fieldName: IdentifyingFieldName,
): Map<string, string[]> {
  const namesByIdentifier = new Map<string, string[]>();
  for (const store of stores) {
    const identifier = normalizeIdentifier(store[fieldName]);
    if (identifier === "") continue;
    const names = namesByIdentifier.get(identifier) ?? [];
    names.push(store.name);
    namesByIdentifier.set(identifier, names);
  }
  return namesByIdentifier;
}
