import type { ReactElement } from "react";
import type { TeamStoreCriteria } from "../../api/team";
import { countActiveFilters } from "../../lib/stores/filter";
import { EmptyState } from "../ui/EmptyState";

interface TeamStoresEmptyStateProps {
  criteria: TeamStoreCriteria;
  /** Clears the search and the status filter, but not the member. */
  onClearFilters: () => void;
}

export function TeamStoresEmptyState({
  criteria: { ownerId, query, filter },
  onClearFilters,
}: TeamStoresEmptyStateProps): ReactElement {
  if (query !== "" || countActiveFilters(filter) > 0) {
    return (
      <EmptyState
        icon="search"
        variant="neutral"
        title="No matches"
        message="Try another search, status or member."
        action={{ label: "Clear filters", onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="users"
      title={ownerId ? "No stores" : "No stores yet"}
      message={
        ownerId ? "This member doesn't own any stores." : "Stores that your team adds appear here."
      }
    />
  );
}
