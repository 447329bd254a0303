import type { StoreSummary } from "@awning/contract";
import type { ReactElement } from "react";
import { useMarkUpdatesSeen } from "../../hooks/store-list/useStoreUpdates";
import type { SelectableGroup } from "../../lib/stores/filter";
import { STORE_GROUP_LABELS } from "../../lib/stores/status-labels";
import { SectionHeading } from "../ui/SectionHeading";

interface GroupHeadingProps {
  group: SelectableGroup | undefined;
  /** The listed stores. */
  stores: readonly StoreSummary[];
}

/** Heads the list of a group that has an action for all of its stores. */
export function GroupHeading({ group, stores }: GroupHeadingProps): ReactElement | null {
  const markUpdatesSeen = useMarkUpdatesSeen();
  if (group !== "updates" || stores.length === 0) return null;
  return (
    <SectionHeading
      title={STORE_GROUP_LABELS[group]}
      action={{ label: "Mark all seen", onPress: () => markUpdatesSeen(stores) }}
    />
  );
}
