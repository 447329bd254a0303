import { matchesSearchQuery, normalizeSearchText, parseSearchQuery } from "@awning/contract";
import { useMemo } from "react";

/** `getText` must keep its identity: each item's text is then normalised once, not per keystroke. */
export function useSearchResults<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
  queryText: string,
): Item[] {
  const entries = useMemo(
    () => items.map((item) => ({ item, searchText: normalizeSearchText(getText(item)) })),
    [items, getText],
  );
  return useMemo(() => {
    const query = parseSearchQuery(queryText);
    return entries
      .filter(({ searchText }) => matchesSearchQuery(searchText, query))
      .map(({ item }) => item);
  }, [entries, queryText]);
}
