import { STORE_STATUSES } from "@awning/contract";
import type { ReactElement, ReactNode } from "react";
import { formatCount } from "../../lib/format-text";
import { APPLICATION_STATUS_LABELS, STORE_STATUS_LABELS } from "../../lib/stores/status-labels";
import {
  countActiveFilters,
  EMPTY_STORE_FILTER,
  toggleApplicationStatus,
  toggleStoreStatus,
} from "../../lib/stores/filter";
import { BottomSheet } from "../ui/BottomSheet";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { FilterChip } from "../ui/FilterChip";
import { FilterSection } from "./FilterSection";
import { APPLICATION_FILTER_ORDER, type StoreFilterProps } from "./StatusFilterChips";

export interface StoreFilterSheetProps extends StoreFilterProps {
  isOpen: boolean;
  onClose: () => void;
  /** The number of stores that pass `filter`, if it is known. */
  resultCount?: number;
  /** Further `FilterSection` elements. */
  children?: ReactNode;
}

/** Offers every application status and store status. Each change applies at once. */
export function StoreFilterSheet({
  filter,
  counts,
  onChange,
  isOpen,
  onClose,
  resultCount,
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
        label={`Show ${resultCount === undefined ? "stores" : formatCount(resultCount, "store")}`}
        onPress={onClose}
      />
    </ButtonRow>
  );
  return (
    <BottomSheet isOpen={isOpen} title="Filters" onClose={onClose} footer={footer}>
      <FilterSection title="Application status">
        {counts?.resubmissionCount !== undefined && (
          <FilterChip
            role="checkbox"
            label="Needs fixing"
            count={counts.resubmissionCount}
            isSelected={filter.requiresResubmission}
            onPress={() =>
              onChange({ ...filter, requiresResubmission: !filter.requiresResubmission })
            }
          />
        )}
        {APPLICATION_FILTER_ORDER.map((status) => (
          <FilterChip
            key={status}
            role="checkbox"
            label={APPLICATION_STATUS_LABELS[status]}
            count={counts?.countByApplicationStatus[status]}
            isSelected={filter.applicationStatuses.includes(status)}
            onPress={() => onChange(toggleApplicationStatus(filter, status))}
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
      {children}
    </BottomSheet>
  );
}
