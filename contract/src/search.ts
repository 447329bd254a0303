import { normalizePhone } from "./phone";
import type { StoreFields } from "./store-fields";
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
const APOSTROPHE_PATTERN = /[`´ʹʻʼ‘’‛′｀\u1fef\u1ffd]/g;
const QUOTATION_MARK_PATTERN = /[“”„«»]/g;
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u064b-\u0655]/g;
const MIN_PHONE_QUERY_LENGTH = 7;

export interface SearchQuery {
  /** Normalised words, each of which must occur in the search text. */
  words: string[];
  /** The digits of a query that is a formatted phone number. A match on them is sufficient. */
  phoneDigits: string | null;
}

/**
 * Removes differences of case, width, quote style and accents. The result stays decomposed, so a
 * part of a text also matches when it ends inside a Hangul syllable or before a kana voicing mark.
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(QUOTATION_MARK_PATTERN, '"')
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENT_PATTERN, "")
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** The server persists this value in `stores.search_text`: a change here needs a data migration. */
export function buildStoreSearchText(fields: Omit<StoreFields, "category">): string {
  const { name, contactName, contactPhone, address, district, licenceNo } = fields;
  return normalizeSearchText(
    [name, contactName, contactPhone, address, district, licenceNo ?? ""].join(" "),
  );
}

export function parseSearchQuery(query: string): SearchQuery {
  const phone = normalizePhone(query);
  const isPhone = phone.length >= MIN_PHONE_QUERY_LENGTH && /^\d+$/.test(phone);
  return {
    words: normalizeSearchText(query).split(/\s+/).filter(Boolean),
    phoneDigits: isPhone ? phone : null,
  };
}

/** `searchText` must be a result of `normalizeSearchText` or `buildStoreSearchText`. */
export function matchesSearchQuery(searchText: string, query: SearchQuery): boolean {
  return (
    query.words.every((word) => searchText.includes(word)) ||
    (query.phoneDigits !== null && searchText.includes(query.phoneDigits))
  );
}
