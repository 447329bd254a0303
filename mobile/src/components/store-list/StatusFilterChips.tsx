import type { ReactElement } from "react";
import {
  FILTERED_FIELD_NAMES,
  type SelectableGroup,
  type StoreFilter,
  type StoreFilterCounts,
  toggleStoreStatus,
} from "../../lib/stores/filter";
import { STORE_GROUP_LABELS, STORE_STATUS_LABELS } from "../../lib/stores/status-labels";
import { FilterChip } from "../ui/FilterChip";
import { FilterChipGroup } from "../ui/FilterChipGroup";

export interface StoreFilterProps {
  /** The groups to offer. */
  groups: readonly SelectableGroup[];
  filter: StoreFilter;
  /** Undefined while unknown: the chips then show no number. */
  counts: StoreFilterCounts | undefined;
  onChange: (filter: StoreFilter) => void;
}

/**
 * Shortcuts that each select one group. The values that only the sheet offers come first while they
 * are selected, and a press removes them.
 */
export function StatusFilterChips({
  groups,
  filter,
  counts,
  onChange,
}: StoreFilterProps): ReactElement {
  return (
    <FilterChipGroup label="Filter by status">
      {FILTERED_FIELD_NAMES.filter((fieldName) => filter[fieldName]).map((fieldName) => (
        <FilterChip
          key={fieldName}
          role="checkbox"
          label={filter[fieldName]}
          isSelected
          onPress={() => onChange({ ...filter, [fieldName]: "" })}
        />
      ))}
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
        isSelected={filter.groups.length === 0}
        onPress={() => onChange({ ...filter, groups: [] })}
      />
      {groups.map((group) => (
        <FilterChip
          key={group}
          label={STORE_GROUP_LABELS[group]}
          count={counts?.countByGroup[group]}
          isSelected={filter.groups.includes(group)}
          onPress={() => onChange({ ...filter, groups: [group] })}
        />
      ))}
    </FilterChipGroup>
  );
}
