import type { ReactElement } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { StoreCriteria } from "../../hooks/store-list/useStoreCriteria";
import type { StoreListState } from "../../hooks/store-list/useStoreList";
import {
  countActiveFilters,
  EMPTY_STORE_FILTER,
  getSingleGroup,
  type SelectableGroup,
} from "../../lib/stores/filter";
import { openNewStoreForm } from "../../lib/stores/navigation";
import { EmptyState } from "../ui/EmptyState";
import { ErrorState } from "../ui/ErrorState";
import { SkeletonRows } from "../ui/SkeletonRows";

/** The groups of open work, for which an empty list is the goal and not a failed search. */
const COMPLETED_GROUP_TEXTS: Partial<Record<SelectableGroup, { title: string; message: string }>> =
  {
    updates: {
      title: "No updates",
      message: "Decisions and transfers stay here until you open the store.",
    },
    needsFixing: { title: "Nothing to fix", message: "Returned and rejected stores appear here." },
    none: { title: "Nothing to submit", message: "New and edited stores appear here." },
  };

interface StoreListFallbackProps {
  list: StoreListState;
  criteria: StoreCriteria;
  onChange: (changes: Partial<StoreCriteria>) => void;
}

/** The loading, error and empty states of My Stores. They appear below "On this phone". */
export function StoreListFallback({
  list,
  criteria,
  onChange,
}: StoreListFallbackProps): ReactElement | null {
  const isOnline = useIsOnline();
  const { error, isLoaded } = list.ownStores;
  if (error && (!isLoaded || (list.isEmpty && isOnline))) {
    return <ErrorState error={error} onRetry={list.refreshList} />;
  }
  if (!isLoaded) return <SkeletonRows />;
  if (list.isEmpty) {
    return (
      <EmptyState
        icon="shopping-bag"
        title="No stores yet"
        message="Add your first store, then submit it for approval."
        action={{ label: "New store", icon: "plus", onPress: openNewStoreForm }}
      />
    );
  }
  if (list.stores.length + list.draftEntries.length > 0) return null;

  const filterCount = countActiveFilters(criteria.filter);
  const hasQuery = criteria.query.trim() !== "";
  const clearFilter = (): void => onChange({ filter: EMPTY_STORE_FILTER });
  const group = getSingleGroup(criteria.filter);
  const completedText = group && COMPLETED_GROUP_TEXTS[group];
  if (completedText && filterCount === 1 && !hasQuery) {
    return (
      <EmptyState
        icon="check"
        variant="success"
        {...completedText}
        action={{ label: "Show all stores", onPress: clearFilter }}
      />
    );
  }

  const hasFilter = filterCount > 0;
  const filterMessage = hasQuery
    ? "No store in these filters matches your search."
    : "None of your stores matches these filters.";
  return (
    <EmptyState
      icon="search"
      variant="neutral"
      title="No matches"
      message={hasFilter ? filterMessage : "Check the spelling, or try part of a phone number."}
      action={{
        label: hasFilter ? "Clear filters" : "Show all stores",
        onPress: hasFilter ? clearFilter : () => onChange({ query: "" }),
      }}
    />
  );
}
