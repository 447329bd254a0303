import { normalizeSearchText, removePunctuation } from "@awning/contract";

/** Removes differences of case, width, accents, punctuation and spaces. */
export function normalizeTerm(text: string): string {
  return removePunctuation(normalizeSearchText(text)).replace(/\s/g, "");
}
