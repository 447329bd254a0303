import { buildSearchText, matchesSearchQuery, parseSearchQuery } from "@awning/contract";
import { useMemo } from "react";

/** The getters must keep their identity: each item's text is then normalised once, not per keystroke. */
export function useSearchResults<Item>(
  items: readonly Item[],
  getValues: (item: Item) => string[],
  queryText: string,
  getKeywordText?: (item: Item) => string,
): Item[] {
  const entries = useMemo(
    () =>
      items.map((item) => ({
        item,
        searchText: buildSearchText(getValues(item)),
        keywords: getKeywordText ? parseSearchQuery(getKeywordText(item)).words : [],
      })),
    [items, getValues, getKeywordText],
  );
  return useMemo(() => {
    const query = parseSearchQuery(queryText);
    return entries
      .filter(({ searchText, keywords }) => {
        const words = query.words.filter(
          (word) => !keywords.some((keyword) => keyword.startsWith(word)),
        );
        return matchesSearchQuery(searchText, { words });
      })
      .map(({ item }) => item);
  }, [entries, queryText]);
}
