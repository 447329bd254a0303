import { getArchiveError, getLatestApplicationStatus } from "@awning/contract";
import type { ReactElement } from "react";
import { useStoreBatch } from "../../hooks/submission/useStoreBatch";
import { useIsOnline } from "../../hooks/useIsOnline";
import { formatCount } from "../../lib/format-text";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { useUserRuntime } from "../../sync/sync-context";
import { getSyncNote } from "../drafts/sync-labels";
import { getReasonNote } from "../store-list/store-note";
import type { BatchLabels } from "./batch-labels";
import { BatchHeading } from "./BatchHeading";
import type { BatchItem } from "./BatchRow";
import { BatchSheet } from "./BatchSheet";
import { OFFLINE_ARCHIVE_MESSAGE } from "./submission-text";

/** One store is as quickly archived on its own screen. */
const MIN_BATCH_SIZE = 2;

const LABELS: BatchLabels = {
  title: "Stop pursuing",
  offline: OFFLINE_ARCHIVE_MESSAGE,
  running: "Updating",
  succeeded: "No longer pursued",
  formatAction: (count) => `Stop pursuing ${formatCount(count, "store")}`,
  formatSuccess: (count) => `${formatCount(count, "store")} no longer pursued, and kept under All`,
  formatFailure: (count) => `${formatCount(count, "store")} couldn't be updated`,
};

/** Ticks a rejected store, unless the user has saved a fix for it. */
function createItem(store: StoreListItem): BatchItem {
  const { address, syncState } = store;
  const isChecked = getLatestApplicationStatus(store) === "rejected" && !syncState;
  const note = syncState ? getSyncNote(syncState) : getReasonNote(store);
  return {
    store,
    state: isChecked ? "checked" : "unchecked",
    subtitle: address,
    note: note?.text,
    noteColor: note?.color,
  };
}

interface ArchiveStoresHeadingProps {
  title: string;
  stores: readonly StoreListItem[];
}

/** Offers to stop pursuing several of `stores` at once. */
export function ArchiveStoresHeading({ title, stores }: ArchiveStoresHeadingProps): ReactElement {
  const { applicationActions } = useUserRuntime();
  const batch = useStoreBatch();
  const candidates = stores.filter((store) => !store.isArchived && !getArchiveError(store));
  const action = {
    label: "Stop pursuing…",
    isDisabled: !useIsOnline(),
    onPress: () => batch.openSheet(candidates),
  };
  return (
    <>
      {candidates.length >= MIN_BATCH_SIZE && (
        <BatchHeading title={title} action={action} disabledReason={LABELS.offline} />
      )}
      {batch.isOpen && (
        <BatchSheet
          batch={batch}
          items={batch.listedStores.map(createItem)}
          labels={LABELS}
          processStore={({ id }) => applicationActions.setStoreArchived(id, true)}
        />
      )}
    </>
  );
}
