import { normalizePhone } from "./phone";
import { STORE_FIELD_NAMES, type StoreFieldName, type StoreFields } from "./store-fields";
import { INVISIBLE_CHARACTER_PATTERN } from "./text";

/** Lower-case letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: "ae",
  ð: "d",
  đ: "d",
  ħ: "h",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  þ: "th",
  ŧ: "t",
  ς: "σ",
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u064b-\u0655]/g;
/** Includes operators and spacing accents, and the modifier letters that serve as apostrophes. */
const PUNCTUATION_PATTERN = /[\p{P}\p{Sm}\p{Sk}ʹʻʼ]/gu;
/** Fewer digits with spaces may be a house and a room number, so they stay separate words. */
const PHONE_QUERY_PATTERN = /^\d{7,}$/;

/** Increment it when `buildSearchText` or `buildStoreSearchText` changes: the server stores both. */
export const SEARCH_TEXT_VERSION = 2;

const IS_SEARCHED_BY_FIELD_NAME: Record<StoreFieldName, boolean> = {
  name: true,
  category: false,
  contactName: true,
  contactPhone: true,
  address: true,
  district: true,
  licenceNo: true,
};
export const SEARCHED_FIELD_NAMES = STORE_FIELD_NAMES.filter(
  (fieldName) => IS_SEARCHED_BY_FIELD_NAME[fieldName],
);

export interface SearchQuery {
  /** Normalised words, each of which must occur in the search text. */
  words: string[];
}

/**
 * Removes differences of case, width and accents. The result stays decomposed, so a part of a text
 * also matches when it ends inside a Hangul syllable or before a kana voicing mark.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENT_PATTERN, "")
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

export function removePunctuation(text: string): string {
  return text.replace(PUNCTUATION_PATTERN, "");
}

function listPunctuation(text: string): string[] {
  return [...new Set(text.match(PUNCTUATION_PATTERN))];
}

/**
 * Returns one space-separated term per value, without its spaces and punctuation, so that no word
 * matches across two values. A last term has the punctuation, for a query that has nothing else.
 */
export function buildSearchText(values: readonly (string | null)[]): string {
  const text = normalizeSearchText(values.join("\0"));
  const terms = removePunctuation(text).replace(/\s/g, "").replaceAll("\0", " ");
  return `${terms} ${listPunctuation(text).join("")}`;
}

export function buildStoreSearchText(fields: StoreFields): string {
  return buildSearchText(SEARCHED_FIELD_NAMES.map((fieldName) => fields[fieldName]));
}

export function parseSearchQuery(query: string): SearchQuery {
  const phone = normalizePhone(query);
  if (PHONE_QUERY_PATTERN.test(phone)) return { words: [phone] };
  const text = normalizeSearchText(query);
  const words = removePunctuation(text).split(/\s+/).filter(Boolean);
  return { words: words.length > 0 ? words : listPunctuation(text) };
}

/** `searchText` must be a result of `buildSearchText` or `buildStoreSearchText`. */
export function matchesSearchQuery(searchText: string, query: SearchQuery): boolean {
  return query.words.every((word) => searchText.includes(word));
}
