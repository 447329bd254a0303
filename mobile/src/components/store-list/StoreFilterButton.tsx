import { type ReactElement, useState } from "react";
import { countActiveFilters } from "../../lib/stores/filter";
import { IconButton } from "../ui/IconButton";
import { StoreFilterSheet, type StoreFilterSheetProps } from "./StoreFilterSheet";

/** A header button that shows the number of active filters and opens the filter sheet. */
export function StoreFilterButton(
  sheetProps: Omit<StoreFilterSheetProps, "isOpen" | "onClose">,
): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const activeCount = countActiveFilters(sheetProps.filter);
  return (
    <>
      <IconButton
        icon="sliders"
        label={activeCount > 0 ? `Filters, ${activeCount} active` : "Filters"}
        badgeCount={activeCount}
        onPress={() => setIsOpen(true)}
      />
      <StoreFilterSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
