import { buildSearchText, matchesSearchQuery, parseSearchQuery } from "@awning/contract";
import { useMemo } from "react";

/** `getValues` must keep its identity: each item's text is then normalised once, not per keystroke. */
export function useSearchResults<Item>(
  items: readonly Item[],
  getValues: (item: Item) => string[],
  queryText: string,
): Item[] {
  const entries = useMemo(
    () => items.map((item) => ({ item, searchText: buildSearchText(getValues(item)) })),
    [items, getValues],
  );
  return useMemo(() => {
    const query = parseSearchQuery(queryText);
    return entries
      .filter(({ searchText }) => matchesSearchQuery(searchText, query))
      .map(({ item }) => item);
  }, [entries, queryText]);
}
