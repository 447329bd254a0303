import { getDisplayStatus } from "@awning/contract";
import type { ReactElement } from "react";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { ApplicationStatusChip, StatusChip, StoreStatusChip } from "../ui/StatusChip";

export function StoreChips({ store }: { store: StoreListItem }): ReactElement {
  if (store.isStatusUnknown) return <StatusChip label="Only on this phone" />;
  return (
    <>
      <ApplicationStatusChip status={getDisplayStatus(store)} />
      <StoreStatusChip status={store.status} />
    </>
  );
}
