import { getDisplayStatus } from "@awning/contract";
import { memo, type ReactElement } from "react";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { getSyncNote } from "../drafts/sync-labels";
import { ApplicationStatusChip } from "../ui/StatusChip";
import { HomeStoreRow } from "./HomeStoreRow";

/** A returned or rejected store, with the approver's reason. */
export const ResubmissionRow = memo(function ResubmissionRow({
  store,
}: {
  store: StoreListItem;
}): ReactElement {
  return (
    <HomeStoreRow
      store={store}
      subtitle={store.syncState && getSyncNote(store.syncState).text}
      isReasonShown
      chip={<ApplicationStatusChip status={getDisplayStatus(store)} />}
    />
  );
});
