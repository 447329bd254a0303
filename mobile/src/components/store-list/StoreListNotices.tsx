import type { ReactElement } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { StoreListState } from "../../hooks/store-list/useStoreList";
import { formatCount } from "../../lib/format-text";
import { DataAgeNote } from "../ui/DataAgeNote";
import { InlineNotice } from "../ui/InlineNotice";

/** Explains a failed refresh, and rows that disappeared without the user's action. */
export function StoreListNotices({ list }: { list: StoreListState }): ReactElement {
  const isOnline = useIsOnline();
  const { isEmpty, removedStoreCount } = list;
  const { error, syncedAt } = list.ownStores;
  const hasRefreshFailed = error !== null && isOnline && !isEmpty;
  return (
    <>
      {hasRefreshFailed && syncedAt !== null && (
        <DataAgeNote updatedAtMs={syncedAt} error={error} onRetry={list.refreshList} />
      )}
      {removedStoreCount > 0 && (
        <InlineNotice
          icon="repeat"
          message={`${formatCount(removedStoreCount, "store was", "stores were")} transferred to a colleague or deleted on another phone.`}
        />
      )}
    </>
  );
}
