import type { ReactElement } from "react";
import type { StoreListState } from "../../hooks/store-list/useStoreList";
import { useMarkUpdatesSeen } from "../../hooks/store-list/useStoreUpdates";
import type { SelectableGroup } from "../../lib/stores/filter";
import { ArchiveStoresPrompt } from "../submission/ArchiveStoresPrompt";
import { BATCH_SUBMISSION_PROMPT } from "../submission/submission-text";
import { SubmitStoresAction } from "../submission/SubmitStoresAction";
import { PromptRow } from "../ui/PromptRow";

interface GroupPromptProps {
  group: SelectableGroup | undefined;
  list: StoreListState;
}

/** Offers the action, if `group` has one, that applies to all listed stores. */
export function GroupPrompt({
  group,
  list: { stores, resetOrder },
}: GroupPromptProps): ReactElement | null {
  const markUpdatesSeen = useMarkUpdatesSeen();
  if (group === "needsFixing") return <ArchiveStoresPrompt stores={stores} onRunEnd={resetOrder} />;
  if (group === "none") {
    return (
      <SubmitStoresAction stores={stores} onRunEnd={resetOrder}>
        {(action) => action && <PromptRow {...BATCH_SUBMISSION_PROMPT} action={action} />}
      </SubmitStoresAction>
    );
  }
  if (group !== "updates" || stores.length === 0) return null;
  return (
    <PromptRow
      text="Not opened yet"
      action={{ label: "Mark all seen", onPress: () => markUpdatesSeen(stores) }}
    />
  );
}
