import { getArchiveError, getLatestApplicationStatus } from "@awning/contract";
import type { ReactElement } from "react";
import { useStoreBatch } from "../../hooks/submission/useStoreBatch";
import { useIsOnline } from "../../hooks/useIsOnline";
import { formatCount } from "../../lib/format-text";
import { shortenAddress } from "../../lib/stores/field-labels";
import type { StoreListItem } from "../../sync/drafts/store-view";
import { useUserRuntime } from "../../sync/sync-context";
import { getSyncNote } from "../drafts/sync-labels";
import { getReasonNote } from "../store-list/store-note";
import { PromptRow } from "../ui/PromptRow";
import type { BatchLabels } from "./batch-labels";
import type { BatchItem } from "./BatchRow";
import { BatchSheet } from "./BatchSheet";
import { ARCHIVE_PROMPT } from "./submission-text";

/** One store is as quickly archived on its own screen. */
const MIN_BATCH_SIZE = 2;

const LABELS: BatchLabels = {
  title: "Stop pursuing",
  description: "They leave Needs fixing and stay under All, where you can resume them.",
  offline: ARCHIVE_PROMPT.disabledReason,
  running: "Updating",
  succeeded: "No longer pursued",
  formatAction: (count) => `Stop pursuing ${formatCount(count, "store")}`,
  formatSuccess: (count) => `${formatCount(count, "store")} no longer pursued`,
  formatFailure: (count) => `${formatCount(count, "store")} couldn't be updated`,
};

/** True for a rejected store, unless the user has saved a fix for it. */
function isCheckedByDefault(store: StoreListItem): boolean {
  return getLatestApplicationStatus(store) === "rejected" && !store.syncState;
}

function createItem(store: StoreListItem): BatchItem {
  const { address, syncState } = store;
  const note = syncState ? getSyncNote(syncState) : getReasonNote(store);
  return {
    store,
    state: isCheckedByDefault(store) ? "checked" : "unchecked",
    subtitle: shortenAddress(address),
    note: note?.text,
    noteColor: note?.color,
  };
}

interface ArchiveStoresPromptProps {
  stores: readonly StoreListItem[];
  onRunEnd: () => void;
}

/** Offers to stop pursuing several of `stores` at once. */
export function ArchiveStoresPrompt({ stores, onRunEnd }: ArchiveStoresPromptProps): ReactElement {
  const { applicationActions } = useUserRuntime();
  const batch = useStoreBatch(onRunEnd);
  const candidates = stores
    .filter((store) => !store.isArchived && !getArchiveError(store))
    .sort((left, right) => Number(isCheckedByDefault(right)) - Number(isCheckedByDefault(left)));
  const action = {
    label: "Stop pursuing…",
    isDisabled: !useIsOnline(),
    onPress: () => batch.openSheet(candidates),
  };
  return (
    <>
      {candidates.length >= MIN_BATCH_SIZE && <PromptRow {...ARCHIVE_PROMPT} action={action} />}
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
