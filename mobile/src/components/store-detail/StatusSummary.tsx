import { isStoreReadOnly } from "@awning/contract";
import type { ReactElement } from "react";
import { useNow } from "../../hooks/useNow";
import { formatDateTime } from "../../lib/format-date";
import { joinDetails } from "../../lib/format-text";
import { findLatestApplication } from "../../lib/stores/history";
import type { StoreView } from "../../sync/drafts/store-view";
import { SummaryCard } from "../ui/SummaryCard";
import { ApplicationSummaryCard } from "./ApplicationSummaryCard";
import { SummaryHeadline, SummaryNote } from "./SummaryParts";
import { UploadProgress } from "./UploadProgress";

function ReadOnlyStoreSummary({ store }: { store: StoreView }): ReactElement {
  const nowMs = useNow();
  const entry = store.timeline.find(
    (candidate) => candidate.kind === "storeStatus" && candidate.toStatus === store.status,
  );
  return (
    <SummaryCard>
      <SummaryHeadline
        label="Set by an administrator"
        title={store.status === "closed" ? "Store closed" : "Store suspended"}
      />
      <SummaryNote
        text={store.statusReason}
        caption={entry && joinDetails(entry.actorName, formatDateTime(entry.at, nowMs))}
      />
    </SummaryCard>
  );
}

export function StatusSummary({ store }: { store: StoreView }): ReactElement {
  const application = findLatestApplication(store) ?? store.latestApplication;
  const uploadProgress = store.syncState && <UploadProgress syncState={store.syncState} />;

  if (isStoreReadOnly(store)) {
    return (
      <>
        <ReadOnlyStoreSummary store={store} />
        {application?.status === "pending" && <ApplicationSummaryCard application={application} />}
      </>
    );
  }
  return application ? (
    <ApplicationSummaryCard application={application}>{uploadProgress}</ApplicationSummaryCard>
  ) : (
    <SummaryCard>
      <SummaryHeadline label="Application" title="Not submitted yet" />
      {uploadProgress}
    </SummaryCard>
  );
}
