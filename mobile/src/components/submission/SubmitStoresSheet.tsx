import type { ReactElement } from "react";
import type { StoreBatch } from "../../hooks/submission/useStoreBatch";
import {
  type SubmissionCandidate,
  useSubmissionCandidates,
} from "../../hooks/submission/useSubmissionCandidates";
import { formatCount, joinDetails, preventWrapping } from "../../lib/format-text";
import { shortenAddress } from "../../lib/stores/field-labels";
import { getSyncNote } from "../drafts/sync-labels";
import type { BatchLabels } from "./batch-labels";
import type { BatchItem } from "./BatchRow";
import { BatchSheet } from "./BatchSheet";
import { BATCH_SUBMISSION_PROMPT } from "./submission-text";

const LABELS: BatchLabels = {
  title: "Submit applications",
  offline: BATCH_SUBMISSION_PROMPT.disabledReason,
  running: "Submitting",
  succeeded: "Submitted",
  formatAction: (count) => `Submit ${formatCount(count, "application")}`,
  formatSuccess: (count) => `${formatCount(count, "application")} submitted`,
  formatFailure: (count) => `${formatCount(count, "store")} couldn't be submitted`,
};

function createItem({ store, isReady, concerns, savedNote }: SubmissionCandidate): BatchItem {
  const { photoCount, syncState } = store;
  const address = shortenAddress(store.address);
  if (store.hasQueuedDraft && syncState) {
    const { text, color } = getSyncNote(syncState);
    const noteColor = color === "error" ? color : "secondary";
    return { store, state: "uploading", subtitle: address, note: text, noteColor };
  }
  const subtitle = joinDetails(
    address,
    photoCount > 0 && preventWrapping(formatCount(photoCount, "photo")),
  );
  if (!isReady)
    return { store, state: "unavailable", subtitle, note: "No longer under Not submitted" };
  return {
    store,
    state: concerns.length > 0 ? "unchecked" : "checked",
    subtitle,
    note: joinDetails(
      ...concerns.map(({ title }) => title),
      store.hasUnapprovedChanges && "Changed since approval",
      savedNote && `With your note “${savedNote}”`,
    ),
    noteColor: concerns.length > 0 ? "warning" : "secondary",
  };
}

export function SubmitStoresSheet({ batch }: { batch: StoreBatch }): ReactElement {
  const { candidates, isChecking, submitStore } = useSubmissionCandidates(batch.listedStores);
  return (
    <BatchSheet
      batch={batch}
      items={candidates.map(createItem)}
      labels={LABELS}
      isLoading={isChecking}
      processStore={submitStore}
    />
  );
}
