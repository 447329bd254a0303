import { getModificationError } from "@awning/contract";
import { useMemo, useState } from "react";
import { countActiveFilters, type StoreFilterCounts } from "../../lib/stores/filter";
import { createSearchPredicate, filterStores } from "../../lib/stores/search";
import { sortStores } from "../../lib/stores/sort";
import type { LocalDraft } from "../../sync/drafts/draft-schemas";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { useLiveStoreChanges } from "./useLiveStoreChanges";
import { useLocalDrafts } from "../drafts/useLocalDrafts";
import { useNow } from "../useNow";
import { useOwnStores } from "./useOwnStores";
import { useSearchIndexing } from "./useSearchIndexing";
import { useStableOrder } from "../ui/useStableOrder";
import type { StoreCriteria } from "./useStoreCriteria";
import { useTabEntryCount } from "./useTabEntryCount";

export interface UnfinishedForm {
  draft: LocalDraft;
  /** False if the form edits a store that is now locked or no longer the user's. */
  isResumable: boolean;
}

export interface StoreListState {
  /** The stores to show, in order. One that stopped matching stays until the order is reset. */
  stores: StoreListItem[];
  /** The forms that match the query. They have no status, so a filter hides them. */
  unfinishedForms: UnfinishedForm[];
  highlightedStoreIds: ReadonlySet<string>;
  /** Stores that left the user's list while the screen had focus. */
  removedStoreCount: number;
  /** Undefined until the list has been downloaded, as is `matchCount`. */
  counts: StoreFilterCounts | undefined;
  matchCount: number | undefined;
  /** Changes with the query, the filter and the sort order. */
  criteriaKey: string;
  /** True if there is no store and no unfinished form, whatever the criteria. */
  isEmpty: boolean;
  isLoaded: boolean;
  syncedAt: number | null;
  error: Error | null;
  /** Downloads the list, then resets the order and the highlights. */
  refreshList: () => Promise<void>;
}

function createUnfinishedForm(
  draft: LocalDraft,
  stores: StoreListItem[],
  isLoaded: boolean,
): UnfinishedForm {
  if (!draft.base || !isLoaded) return { draft, isResumable: true };
  const store = stores.find(({ id }) => id === draft.storeId);
  return { draft, isResumable: store !== undefined && getModificationError(store) === null };
}

/** Applies `criteria` to the stores on this phone. Live changes never reorder the result. */
export function useStoreList(criteria: StoreCriteria): StoreListState {
  const { query, filter, sortOrder } = criteria;
  const { stores: allStores, isLoaded, syncedAt, error, refetch } = useOwnStores();
  const allDrafts = useLocalDrafts().localDrafts;
  const nowMs = useNow();
  const entryCount = useTabEntryCount();
  const [refreshCount, setRefreshCount] = useState(0);
  useSearchIndexing(allStores);

  const sortedStores = useMemo(() => sortStores(allStores, sortOrder), [allStores, sortOrder]);
  const matchesQuery = useMemo(() => createSearchPredicate(query), [query]);
  const { matches, counts } = useMemo(
    () => filterStores(sortedStores.filter(matchesQuery), filter, nowMs),
    [sortedStores, matchesQuery, filter, nowMs],
  );

  const criteriaKey = JSON.stringify(criteria);
  const resetKey = [criteriaKey, isLoaded, refreshCount, entryCount].join();
  const stores = useStableOrder(matches, resetKey, allStores);
  const { changedStoreIds, removedStoreCount } = useLiveStoreChanges(allStores, resetKey);

  const highlightedStoreIds = useMemo(() => {
    if (stores.length === matches.length) return changedStoreIds;
    const matchSet = new Set(matches);
    const retainedIds = stores.filter((store) => !matchSet.has(store)).map(({ id }) => id);
    return new Set([...changedStoreIds, ...retainedIds]);
  }, [stores, matches, changedStoreIds]);

  async function refreshList(): Promise<void> {
    await refetch();
    setRefreshCount((count) => count + 1);
  }

  return {
    stores,
    unfinishedForms: allDrafts
      .filter(({ values }) => countActiveFilters(filter) === 0 && matchesQuery(values))
      .map((draft) => createUnfinishedForm(draft, allStores, isLoaded)),
    highlightedStoreIds,
    removedStoreCount,
    counts: isLoaded ? counts : undefined,
    matchCount: isLoaded ? matches.length : undefined,
    criteriaKey,
    isEmpty: allStores.length + allDrafts.length === 0,
    isLoaded,
    syncedAt,
    error,
    refreshList,
  };
}
