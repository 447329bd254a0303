import {
  buildStoreSearchText,
  getLatestApplicationStatus,
  createEmptyStoreCounts,
  matchesSearchQuery,
  parseSearchQuery,
  requiresResubmission,
  type StoreFields,
  type StoreSummary,
} from "@awning/contract";
import { countApplicationFilters, type StoreFilter, type StoreFilterCounts } from "./filter";

const searchTextByFields = new WeakMap<StoreFields, string>();

function getSearchText(fields: StoreFields): string {
  let searchText = searchTextByFields.get(fields);
  if (searchText === undefined) {
    searchText = buildStoreSearchText(fields);
    searchTextByFields.set(fields, searchText);
  }
  return searchText;
}

/** Caches the search text of at most `maxCount` further stores, and returns their number. */
export function cacheSearchTexts(stores: readonly StoreFields[], maxCount: number): number {
  const batch = stores.filter((store) => !searchTextByFields.has(store)).slice(0, maxCount);
  batch.forEach(getSearchText);
  return batch.length;
}

export function createSearchPredicate(query: string): (fields: StoreFields) => boolean {
  const searchQuery = parseSearchQuery(query);
  if (searchQuery.words.length === 0) return () => true;
  return (fields) => matchesSearchQuery(getSearchText(fields), searchQuery);
}

interface FilterResult<Store> {
  matches: Store[];
  counts: Required<StoreFilterCounts>;
}

export function filterStores<Store extends StoreSummary>(
  stores: readonly Store[],
  filter: StoreFilter,
  nowMs: number,
): FilterResult<Store> {
  const hasApplicationFilter = countApplicationFilters(filter) > 0;
  const matches: Store[] = [];
  const counts = { ...createEmptyStoreCounts(), resubmissionCount: 0 };
  for (const store of stores) {
    const applicationStatus = getLatestApplicationStatus(store);
    const isResubmissionRequired = requiresResubmission(store, nowMs);
    const passesApplicationGroup =
      !hasApplicationFilter ||
      filter.applicationStatuses.includes(applicationStatus) ||
      (filter.requiresResubmission && isResubmissionRequired);
    if (passesApplicationGroup) counts.countByStoreStatus[store.status] += 1;
    if (filter.storeStatuses.length > 0 && !filter.storeStatuses.includes(store.status)) continue;
    counts.totalCount += 1;
    counts.countByApplicationStatus[applicationStatus] += 1;
    if (isResubmissionRequired) counts.resubmissionCount += 1;
    if (passesApplicationGroup) matches.push(store);
  }
  return { matches, counts };
}
