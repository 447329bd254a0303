import { INVISIBLE_CHARACTER_PATTERN } from "@awning/contract";

/**
 * Removes differences of case, width, spacing and apostrophe style. It maps İ and Σ as the unique
 * indexes on `lower(name)` do, which `toLowerCase` does not.
 */
export function foldText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, " ")
    .replaceAll("İ", "i")
    .replaceAll("Σ", "σ")
    .trim()
    .toLowerCase();
}

/** Keeps only the letters and digits of a heading or a role, in lower case. */
export function foldLabel(label: string): string {
  return foldText(label).replace(/[^\p{L}\p{N}]/gu, "");
}

/** Finds a record by its exact name or, failing that, by any spelling that folds equally. */
export class NameIndex<Value> {
  private readonly valueByName = new Map<string, Value>();
  private readonly valueByFoldedName = new Map<string, Value>();

  constructor(entries: [name: string, value: Value][]) {
    for (const [name, value] of entries) this.set(name, value);
  }

  get(name: string): Value | undefined {
    return this.valueByName.get(name) ?? this.valueByFoldedName.get(foldText(name));
  }

  set(name: string, value: Value): void {
    this.valueByName.set(name, value);
    this.valueByFoldedName.set(foldText(name), value);
  }
}
