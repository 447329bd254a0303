import type { ReactElement } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { StoreCriteria } from "../../hooks/store-list/useStoreCriteria";
import type { StoreListState } from "../../hooks/store-list/useStoreList";
import { countActiveFilters, EMPTY_STORE_FILTER } from "../../lib/stores/filter";
import { openNewStoreForm } from "../../lib/stores/navigation";
import { EmptyState } from "../ui/EmptyState";
import { ErrorState } from "../ui/ErrorState";
import { SkeletonRows } from "../ui/SkeletonRows";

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
  if (list.error && (!list.isLoaded || (list.isEmpty && isOnline))) {
    return <ErrorState error={list.error} onRetry={list.refreshList} />;
  }
  if (!list.isLoaded) return <SkeletonRows />;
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
  if (list.stores.length + list.unfinishedForms.length > 0) return null;

  const hasFilter = countActiveFilters(criteria.filter) > 0;
  const filterMessage = criteria.query.trim()
    ? "No store with this status matches your search."
    : "None of your stores has this status.";
  return (
    <EmptyState
      icon="search"
      variant="neutral"
      title="No matches"
      message={hasFilter ? filterMessage : "Check the spelling, or try part of a phone number."}
      action={{
        label: hasFilter ? "Clear filters" : "Show all stores",
        onPress: () => onChange(hasFilter ? { filter: EMPTY_STORE_FILTER } : { query: "" }),
      }}
    />
  );
}
