import type { ReactElement } from "react";
import { STORE_SORT_ORDERS, type StoreSortOrder } from "../../lib/stores/sort";
import { FilterChip } from "../ui/FilterChip";
import { FilterSection } from "./FilterSection";

const SORT_ORDER_LABELS: Record<StoreSortOrder, string> = {
  lastChange: "Last change",
  name: "Name",
  address: "Address",
  longestWait: "Longest wait",
};

interface SortOrderSectionProps {
  sortOrder: StoreSortOrder;
  onChange: (sortOrder: StoreSortOrder) => void;
}

export function SortOrderSection({ sortOrder, onChange }: SortOrderSectionProps): ReactElement {
  return (
    <FilterSection title="Sort by">
      {STORE_SORT_ORDERS.map((option) => (
        <FilterChip
          key={option}
          label={SORT_ORDER_LABELS[option]}
          isSelected={option === sortOrder}
          onPress={() => onChange(option)}
        />
      ))}
    </FilterSection>
  );
}
