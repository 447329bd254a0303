import type { ReactElement } from "react";
import { useMarkUpdatesSeen } from "../../hooks/store-list/useStoreUpdates";
import type { SelectableGroup } from "../../lib/stores/filter";
import { STORE_GROUP_LABELS } from "../../lib/stores/status-labels";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { ArchiveStoresHeading } from "../submission/ArchiveStoresHeading";
import { BatchHeading } from "../submission/BatchHeading";
import { OFFLINE_BATCH_SUBMISSION_MESSAGE } from "../submission/submission-text";
import { SubmitStoresAction } from "../submission/SubmitStoresAction";
import { SectionHeading } from "../ui/SectionHeading";

interface GroupHeadingProps {
  group: SelectableGroup | undefined;
  /** The listed stores. */
  stores: readonly StoreListItem[];
}

/** Heads the list of a group that has an action for all of its stores. */
export function GroupHeading({ group, stores }: GroupHeadingProps): ReactElement | null {
  const markUpdatesSeen = useMarkUpdatesSeen();
  if (group === undefined) return null;
  const title = STORE_GROUP_LABELS[group];
  if (group === "needsFixing") return <ArchiveStoresHeading title={title} stores={stores} />;
  if (group === "none") {
    return (
      <SubmitStoresAction stores={stores}>
        {(action) =>
          action && (
            <BatchHeading
              {...{ title, action }}
              disabledReason={OFFLINE_BATCH_SUBMISSION_MESSAGE}
            />
          )
        }
      </SubmitStoresAction>
    );
  }
  if (group !== "updates" || stores.length === 0) return null;
  return (
    <SectionHeading
      title={title}
      action={{ label: "Mark all seen", onPress: () => markUpdatesSeen(stores) }}
    />
  );
}
