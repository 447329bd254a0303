import { useMemo, useState } from "react";
import { countActiveFilters, filterStores } from "../../lib/stores/filter";
import { searchStores } from "../../lib/stores/search";
import { sortStores } from "../../lib/stores/sort";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { type DraftEntry, useDraftEntries } from "../drafts/useDraftEntries";
import { useDeferredPrepend } from "../ui/useDeferredPrepend";
import { type ScrollHandler, useIsScrolled } from "../ui/useIsScrolled";
import { useStableOrder } from "../ui/useStableOrder";
import { useNow } from "../useNow";
import { useLiveStoreChanges } from "./useLiveStoreChanges";
import { useMissedUpdateTime } from "./useMissedUpdateTime";
import { useOwnStores } from "./useOwnStores";
import { useSearchIndexing } from "./useSearchIndexing";
import type { StoreCriteria } from "./useStoreCriteria";
import { useTabEntryCount } from "./useTabEntryCount";

/** How a store changed while the screen had focus. An `unmatched` one no longer meets the criteria. */
export type LiveChange = "changed" | "unmatched";

export interface StoreListState {
  ownStores: ReturnType<typeof useOwnStores>;
  /** The stores that match the query, whatever the filter. */
  searchResults: StoreListItem[];
  /** The stores to show, in order. */
  stores: readonly StoreListItem[];
  /** The entries that match the query. They have no status, so a filter hides them. */
  draftEntries: DraftEntry[];
  liveChangeByStoreId: ReadonlyMap<string, LiveChange>;
  /** Stores that left the user's list while the screen had focus. */
  removedStoreCount: number;
  criteriaKey: string;
  /** True if there is no store and no draft entry, whatever the criteria. */
  isEmpty: boolean;
  handleScroll: ScrollHandler;
  /** Sorts the rows again, and removes the highlights and the rows that no longer match. */
  resetOrder: () => void;
  /** Downloads the list, then calls `resetOrder`. */
  refreshList: () => Promise<void>;
}

function classifyChanges(
  changedStores: StoreListItem[],
  matches: StoreListItem[],
): Map<string, LiveChange> {
  const matchSet = new Set(changedStores.length > 0 ? matches : []);
  return new Map(
    changedStores.map((store) => [store.id, matchSet.has(store) ? "changed" : "unmatched"]),
  );
}

/**
 * Applies `criteria` to the stores on this phone. A live change neither moves nor removes its row
 * while the screen has focus.
 */
export function useStoreList(criteria: StoreCriteria): StoreListState {
  const { query, filter, sortOrder } = criteria;
  const ownStores = useOwnStores();
  const { stores: allStores, isLoaded, refetch } = ownStores;
  const allDraftEntries = useDraftEntries();
  const nowMs = useNow();
  useSearchIndexing(allStores);

  const sortedStores = useMemo(() => sortStores(allStores, sortOrder), [allStores, sortOrder]);
  const searchResults = useMemo(() => searchStores(sortedStores, query), [sortedStores, query]);
  const matches = useMemo(
    () => filterStores(searchResults, filter, nowMs),
    [searchResults, filter, nowMs],
  );

  const criteriaKey = JSON.stringify(criteria);
  const [isScrolled, handleScroll] = useIsScrolled(criteriaKey);
  const [resetCount, setResetCount] = useState(0);
  const entryCount = useTabEntryCount();
  const missedUpdateTimeMs = useMissedUpdateTime(allStores, isScrolled);
  const resetKey = [criteriaKey, isLoaded, resetCount, entryCount].join();
  const { changedStores, removedStoreCount } = useLiveStoreChanges(allStores, isLoaded, resetKey);
  const orderedStores = useStableOrder(matches, `${resetKey},${missedUpdateTimeMs}`, changedStores);
  const stores = useDeferredPrepend(orderedStores, isScrolled);
  const liveChangeByStoreId = useMemo(
    () => classifyChanges(changedStores, matches),
    [changedStores, matches],
  );

  const resetOrder = (): void => setResetCount((count) => count + 1);

  async function refreshList(): Promise<void> {
    await refetch();
    resetOrder();
  }

  return {
    ownStores,
    searchResults,
    stores,
    draftEntries: allDraftEntries.filter(
      ({ fields }) => countActiveFilters(filter) === 0 && searchStores([fields], query).length > 0,
    ),
    liveChangeByStoreId,
    removedStoreCount,
    criteriaKey,
    isEmpty: allStores.length + allDraftEntries.length === 0,
    handleScroll,
    resetOrder,
    refreshList,
  };
}
