import type { ReactElement, ReactNode } from "react";
import { openMyStores } from "../../lib/stores/navigation";
import { STORE_GROUP_LABELS } from "../../lib/stores/status-labels";
import { RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";

interface StoreSectionProps {
  group: "updates" | "needsFixing";
  storeCount: number;
  /** The rows of the first few stores. Without any, the section is hidden. */
  children: ReactNode[];
}

export function StoreSection({
  group,
  storeCount,
  children,
}: StoreSectionProps): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <Section
      title={STORE_GROUP_LABELS[group]}
      detail={storeCount}
      action={{ label: "See all", onPress: () => openMyStores(group) }}
    >
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}
