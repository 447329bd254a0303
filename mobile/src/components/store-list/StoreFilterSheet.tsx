import { STORE_STATUSES } from "@awning/contract";
import type { ReactElement, ReactNode } from "react";
import { formatCount } from "../../lib/format-text";
import { STORE_GROUP_LABELS, STORE_STATUS_LABELS } from "../../lib/stores/status-labels";
import {
  countActiveFilters,
  EMPTY_STORE_FILTER,
  toggleGroup,
  toggleStoreStatus,
} from "../../lib/stores/filter";
import { BottomSheet } from "../ui/BottomSheet";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { FilterChip } from "../ui/FilterChip";
import { FilterSection } from "./FilterSection";
import type { StoreFilterProps } from "./StatusFilterChips";

export interface StoreFilterSheetProps extends StoreFilterProps {
  isOpen: boolean;
  onClose: () => void;
  /** Further controls, shown first. */
  children?: ReactNode;
}

/** Offers every application status and store status. Each change applies at once. */
export function StoreFilterSheet({
  groups,
  filter,
  counts,
  onChange,
  isOpen,
  onClose,
  children,
}: StoreFilterSheetProps): ReactElement {
  const footer = (
    <ButtonRow>
      <Button
        variant="neutral"
        label="Clear"
        isDisabled={countActiveFilters(filter) === 0}
        onPress={() => onChange(EMPTY_STORE_FILTER)}
      />
      <Button
        label={`Show ${counts ? formatCount(counts.matchCount, "store") : "stores"}`}
        onPress={onClose}
      />
    </ButtonRow>
  );
  return (
    <BottomSheet isOpen={isOpen} title="Filters" onClose={onClose} footer={footer}>
      {children}
      <FilterSection title="Application status">
        {groups.map((group) => (
          <FilterChip
            key={group}
            role="checkbox"
            label={STORE_GROUP_LABELS[group]}
            count={counts?.countByGroup[group]}
            isSelected={filter.groups.includes(group)}
            onPress={() => onChange(toggleGroup(filter, group))}
          />
        ))}
      </FilterSection>
      <FilterSection title="Store status">
        {STORE_STATUSES.map((status) => (
          <FilterChip
            key={status}
            role="checkbox"
            label={STORE_STATUS_LABELS[status]}
            count={counts?.countByStoreStatus[status]}
            isSelected={filter.storeStatuses.includes(status)}
            onPress={() => onChange(toggleStoreStatus(filter, status))}
          />
        ))}
      </FilterSection>
    </BottomSheet>
  );
}
