import type { PropsWithChildren, ReactElement } from "react";
import { FilterChipGroup } from "../ui/FilterChipGroup";
import { Section } from "../ui/Section";

/** A titled group of `FilterChip` elements in the filter sheet. */
export function FilterSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Section title={title}>
      <FilterChipGroup label={title} layout="wrap">
        {children}
      </FilterChipGroup>
    </Section>
  );
}
