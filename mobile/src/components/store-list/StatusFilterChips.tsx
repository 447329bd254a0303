import type { LatestApplicationStatus } from "@awning/contract";
import type { ReactElement } from "react";
import { APPLICATION_STATUS_LABELS, STORE_STATUS_LABELS } from "../../lib/stores/status-labels";
import {
  countApplicationFilters,
  EMPTY_STORE_FILTER,
  type StoreFilter,
  type StoreFilterCounts,
  toggleStoreStatus,
} from "../../lib/stores/filter";
import { FilterChip } from "../ui/FilterChip";
import { FilterChipGroup } from "../ui/FilterChipGroup";

/** The statuses of unfinished work come first. */
export const APPLICATION_FILTER_ORDER: LatestApplicationStatus[] = [
  "pending",
  "none",
  "approved",
  "returned",
  "rejected",
  "withdrawn",
];

export interface StoreFilterProps {
  filter: StoreFilter;
  /** Undefined while unknown: the chips then show no number. */
  counts: StoreFilterCounts | undefined;
  onChange: (filter: StoreFilter) => void;
}

/**
 * Shortcuts that each select one application status. Store statuses that were selected in the
 * sheet come first, and a press removes them.
 */
export function StatusFilterChips({ filter, counts, onChange }: StoreFilterProps): ReactElement {
  const baseFilter = { ...EMPTY_STORE_FILTER, storeStatuses: filter.storeStatuses };
  return (
    <FilterChipGroup label="Filter by status">
      {filter.storeStatuses.map((status) => (
        <FilterChip
          key={status}
          role="checkbox"
          label={`${STORE_STATUS_LABELS[status]} stores`}
          isSelected
          onPress={() => onChange(toggleStoreStatus(filter, status))}
        />
      ))}
      <FilterChip
        label="All"
        count={counts?.totalCount}
        isSelected={countApplicationFilters(filter) === 0}
        onPress={() => onChange(baseFilter)}
      />
      {(counts?.resubmissionCount !== undefined || filter.requiresResubmission) && (
        <FilterChip
          label="Needs fixing"
          count={counts?.resubmissionCount}
          isSelected={filter.requiresResubmission}
          onPress={() => onChange({ ...baseFilter, requiresResubmission: true })}
        />
      )}
      {APPLICATION_FILTER_ORDER.map((status) => (
        <FilterChip
          key={status}
          label={APPLICATION_STATUS_LABELS[status]}
          count={counts?.countByApplicationStatus[status]}
          isSelected={filter.applicationStatuses.includes(status)}
          onPress={() => onChange({ ...baseFilter, applicationStatuses: [status] })}
        />
      ))}
    </FilterChipGroup>
  );
}
