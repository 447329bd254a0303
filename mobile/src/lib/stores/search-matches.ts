// Locates a query's matches in the displayed text of one store.
import {
  SEARCHED_FIELD_NAMES,
  type SearchQuery,
  type StoreFieldName,
  type StoreFields,
} from "@awning/contract";
import { formatFieldValue } from "./field-labels";
import { normalizeTerm } from "./normalize-term";

/** UTF-16 indices; `endIndex` is exclusive. */
export interface TextRange {
  startIndex: number;
  endIndex: number;
}

export interface FieldMatch extends TextRange {
  fieldName: StoreFieldName;
}

interface NormalizedField {
  fieldName: StoreFieldName;
  text: string;
  term: string;
  /** For each index of `term`, the range of its character in `text`. */
  sourceRanges: TextRange[];
}

/** The fields that every row shows. */
export const ROW_FIELD_NAMES: readonly StoreFieldName[] = ["name", "address", "district"];

const CHARACTER_PATTERN = /[^]\p{M}*/gu;
const termByCharacter = new Map<string, string>();

function normalizeCharacter(character: string): string {
  let term = termByCharacter.get(character);
  if (term === undefined) {
    term = normalizeTerm(character);
    termByCharacter.set(character, term);
  }
  return term;
}

function normalizeField(fieldName: StoreFieldName, text: string): NormalizedField {
  const sourceRanges: TextRange[] = [];
  let term = "";
  let startIndex = 0;
  for (const character of text.match(CHARACTER_PATTERN) ?? []) {
    const range = { startIndex, endIndex: startIndex + character.length };
    term += normalizeCharacter(character);
    while (sourceRanges.length < term.length) sourceRanges.push(range);
    startIndex = range.endIndex;
  }
  return { fieldName, text, term, sourceRanges };
}

/** Returns the first occurrence of `word` that starts a word of the text, or else the first one. */
function findRange({ text, term, sourceRanges }: NormalizedField, word: string): TextRange | null {
  let firstRange: TextRange | null = null;
  for (let index = term.indexOf(word); index >= 0; index = term.indexOf(word, index + 1)) {
    const startIndex = sourceRanges[index]?.startIndex ?? 0;
    const range = { startIndex, endIndex: sourceRanges[index + word.length - 1]?.endIndex ?? 0 };
    if (sourceRanges[index - 1]?.endIndex !== startIndex) return range;
    firstRange ??= range;
  }
  if (firstRange) return firstRange;
  // A query of only punctuation does not occur in `term`.
  const startIndex = text.indexOf(word);
  return startIndex < 0 ? null : { startIndex, endIndex: startIndex + word.length };
}

/** Returns the matches in the row's own fields or, if it has none, in the first other field. */
function findWordMatches(fields: NormalizedField[], word: string): FieldMatch[] {
  const matches = fields.flatMap((field) => {
    const range = findRange(field, word);
    return range ? { ...range, fieldName: field.fieldName } : [];
  });
  const rowMatches = matches.filter(({ fieldName }) => ROW_FIELD_NAMES.includes(fieldName));
  return rowMatches.length > 0 ? rowMatches : matches.slice(0, 1);
}

/**
 * Returns the matches of the whole query or, if no field has it, those of each word. The ranges
 * refer to the results of `formatFieldValue`.
 */
export function findFieldMatches(store: StoreFields, { words }: SearchQuery): FieldMatch[] {
  if (words.length === 0) return [];
  const fields = SEARCHED_FIELD_NAMES.filter((fieldName) => store[fieldName]).map((fieldName) =>
    normalizeField(fieldName, formatFieldValue(fieldName, store[fieldName])),
  );
  const phraseMatches = findWordMatches(fields, words.join(""));
  if (phraseMatches.length > 0) return phraseMatches;
  return words.flatMap((word) => findWordMatches(fields, word));
}

/**
 * Splits `text` so that the parts at odd indices are those in `ranges`. Ranges that overlap, or
 * that only spaces separate, become one part.
 */
export function splitAtRanges(text: string, ranges: readonly TextRange[]): string[] {
  const cutIndices: number[] = [];
  for (const range of [...ranges].sort((left, right) => left.startIndex - right.startIndex)) {
    const lastIndex = cutIndices.at(-1);
    if (lastIndex !== undefined && text.slice(lastIndex, range.startIndex).trim() === "") {
      cutIndices[cutIndices.length - 1] = Math.max(lastIndex, range.endIndex);
    } else {
      cutIndices.push(range.startIndex, range.endIndex);
    }
  }
  return [0, ...cutIndices].map((startIndex, index) => text.slice(startIndex, cutIndices[index]));
}
