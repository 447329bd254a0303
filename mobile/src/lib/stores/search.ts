import {
  buildStoreSearchText,
  matchesSearchQuery,
  normalizeSearchText,
  parseSearchQuery,
  SEARCHED_FIELD_NAMES,
  type StoreFields,
} from "@awning/contract";

const FIELD_SEPARATOR = "\0";
/** A number, a Chinese character and `FIELD_SEPARATOR` are each a word. */
const WORD_PATTERN = /\d+|[\0\u3400-\u9fff]|(?:(?![\u3400-\u9fff])[\p{L}\p{M}])+/gu;
const APOSTROPHE_PATTERN = /['’ʹʻʼ]/g;

/** From the best match to the worst. */
const RANKS = {
  wholeName: 0,
  wordsInName: 1,
  wholeField: 2,
  wordsInField: 3,
  wordStartInName: 4,
  wordStartInField: 5,
  phraseInName: 6,
  phraseInField: 7,
  separateWordsInName: 8,
  separateWordsInField: 9,
  separateWords: 10,
};

/** The name is the first field of both texts. */
interface SearchEntry {
  searchText: string;
  nameSearchTextLength: number;
  wordText: string;
  nameWordTextLength: number;
}

const entryByFields = new WeakMap<StoreFields, SearchEntry>();

/** Returns the normalised words of `text`, with one space before and after each. */
function buildWordText(text: string): string {
  const words = normalizeSearchText(text).replace(APOSTROPHE_PATTERN, "").match(WORD_PATTERN) ?? [];
  return ` ${words.join(" ")} `;
}

function getSearchEntry(fields: StoreFields): SearchEntry {
  const cachedEntry = entryByFields.get(fields);
  if (cachedEntry) return cachedEntry;
  const searchText = buildStoreSearchText(fields);
  const values = SEARCHED_FIELD_NAMES.map((fieldName) => fields[fieldName]);
  const wordText = buildWordText(["", ...values, ""].join(FIELD_SEPARATOR)).trim();
  const entry = {
    searchText,
    nameSearchTextLength: searchText.indexOf(" "),
    wordText,
    nameWordTextLength: wordText.indexOf(FIELD_SEPARATOR, 1),
  };
  entryByFields.set(fields, entry);
  return entry;
}

/** Caches the normalised text of at most `maxCount` further stores, and returns their number. */
export function cacheSearchEntries(stores: readonly StoreFields[], maxCount: number): number {
  const batch = stores.filter((store) => !entryByFields.has(store)).slice(0, maxCount);
  batch.forEach(getSearchEntry);
  return batch.length;
}

/** Returns a function that gives a store's value of `RANKS`, or null if it does not match `query`. */
function createRanker(query: string): (entry: SearchEntry) => number | null {
  const searchQuery = parseSearchQuery(query);
  const phrase = searchQuery.words.join("");
  const wholeWords = buildWordText(query);
  const wordStart = wholeWords.trimEnd();
  const wholeField = FIELD_SEPARATOR + wholeWords + FIELD_SEPARATOR;

  return ({ searchText, nameSearchTextLength, wordText, nameWordTextLength }) => {
    const phraseIndex = searchText.indexOf(phrase);
    if (phraseIndex < 0) {
      if (searchQuery.words.length === 1 || !matchesSearchQuery(searchText, searchQuery))
        return null;
      const fieldIndex = searchText
        .split(" ")
        .findIndex((term) => matchesSearchQuery(term, searchQuery));
      if (fieldIndex < 0) return RANKS.separateWords;
      return fieldIndex === 0 ? RANKS.separateWordsInName : RANKS.separateWordsInField;
    }
    // `wordStart` is empty if the query has only punctuation.
    const wordStartIndex = wordStart ? wordText.indexOf(wordStart) : -1;
    if (wordStartIndex < 0) {
      return phraseIndex < nameSearchTextLength ? RANKS.phraseInName : RANKS.phraseInField;
    }
    const wholeWordsIndex = wordText.indexOf(wholeWords, wordStartIndex);
    if (wholeWordsIndex < 0) {
      return wordStartIndex < nameWordTextLength ? RANKS.wordStartInName : RANKS.wordStartInField;
    }
    if (wholeWordsIndex < nameWordTextLength) {
      return wordText.startsWith(wholeField) ? RANKS.wholeName : RANKS.wordsInName;
    }
    return wordText.includes(wholeField) ? RANKS.wholeField : RANKS.wordsInField;
  };
}

/**
 * Returns the stores that match `query`, best first. Stores of equal rank keep their order, so the
 * time is linear in `stores.length`. Returns `stores` itself if `query` is blank.
 */
export function searchStores<Store extends StoreFields>(stores: Store[], query: string): Store[] {
  if (parseSearchQuery(query).words.length === 0) return stores;
  const getRank = createRanker(query);
  const storesByRank = Object.values(RANKS).map((): Store[] => []);
  for (const store of stores) {
    const rank = getRank(getSearchEntry(store));
    if (rank !== null) storesByRank[rank]?.push(store);
  }
  // `flat` is several times slower without a JIT compiler.
  return ([] as Store[]).concat(...storesByRank);
}
