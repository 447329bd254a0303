import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useSearchResults } from "../../hooks/ui/useSearchResults";
import { CardList, type CardListRef, type CardListSection } from "./CardList";
import { EmptyState } from "./EmptyState";
import { QueryState } from "./QueryState";
import { ScreenBlock } from "./ScreenBlock";
import { SearchField } from "./SearchField";
import { useScrollReset } from "../../hooks/ui/useScrollReset";

interface SearchableListProps<Item> {
  query: UseQueryResult<{ items: Item[] }>;
  searchLabel: string;
  searchPlaceholder: string;
  /** Define it outside the component, so that it keeps its identity. */
  getSearchValues: (item: Item) => string[];
  /** Further words, each of which matches only from its start. It must keep its identity too. */
  getKeywordText?: (item: Item) => string;
  normalizeQuery?: (queryText: string) => string;
  createSections: (items: Item[], isSearching: boolean) => CardListSection<Item>[];
  renderRow: (item: Item) => ReactElement;
  /** Shown above the sections while the search field is empty. */
  renderHeader?: (items: Item[]) => ReactElement;
  emptyState: ReactElement;
}

/** Fills a `Screen` with a fully loaded list that is searched on the phone, offline too. */
export function SearchableList<Item extends { id: string }>({
  query,
  searchLabel,
  searchPlaceholder,
  getSearchValues,
  getKeywordText,
  normalizeQuery,
  createSections,
  renderRow,
  renderHeader,
  emptyState,
}: SearchableListProps<Item>): ReactElement {
  const [queryText, setQueryText] = useState("");
  const listRef = useScrollReset<CardListRef<Item>>(queryText);
  const results = useSearchResults(
    query.data?.items ?? [],
    getSearchValues,
    normalizeQuery?.(queryText) ?? queryText,
    getKeywordText,
  );
  const isSearching = queryText.trim() !== "";

  const noMatchesState = (
    <EmptyState
      icon="search"
      variant="neutral"
      title="No matches"
      message="Check the spelling or try fewer words."
      action={{ label: "Show all", onPress: () => setQueryText("") }}
    />
  );
  return (
    <>
      <ScreenBlock>
        <SearchField
          label={searchLabel}
          placeholder={searchPlaceholder}
          value={queryText}
          onChangeText={setQueryText}
        />
      </ScreenBlock>
      <QueryState query={query} isEmpty={({ items }) => items.length === 0}>
        {({ items }) => (
          <CardList
            ref={listRef}
            sections={createSections(results, isSearching)}
            getKey={(item) => item.id}
            renderRow={renderRow}
            onRefresh={query.refetch}
            ListHeaderComponent={items.length > 0 && !isSearching ? renderHeader?.(items) : null}
            ListEmptyComponent={items.length > 0 ? noMatchesState : emptyState}
          />
        )}
      </QueryState>
    </>
  );
}
