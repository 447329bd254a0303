import { matchesApprovedSnapshot } from "@awning/contract";
import type { ReactElement, ReactNode } from "react";
import { useQueuePosition } from "../../hooks/approvals/useQueuePosition";
import { useIsPastFirstFrame } from "../../hooks/ui/useIsPastFirstFrame";
import { useNow } from "../../hooks/useNow";
import { findLatestApplication } from "../../lib/stores/history";
import type { StoreView } from "../../sync/drafts/store-view";
import { SummaryCard } from "../ui/SummaryCard";
import { ApplicationSummaryCard } from "./ApplicationSummaryCard";
import { getStoreStateText } from "./store-state-text";
import type { ApplicationState } from "./summary-text";
import { SummaryHeadline, SummaryNote } from "./SummaryParts";
import { UploadProgress } from "./UploadProgress";

function PendingSummaryCard({ application }: Pick<ApplicationState, "application">): ReactElement {
  const queuePosition = useQueuePosition(useIsPastFirstFrame() ? application.id : undefined);
  return <ApplicationSummaryCard application={application} queuePosition={queuePosition} />;
}

interface StatusSummaryProps {
  store: StoreView;
  /** A `FlagChecklist`. */
  checklist: ReactNode;
}

/** One card, or two for a suspended or closed store whose application is still pending. */
export function StatusSummary({ store, checklist }: StatusSummaryProps): ReactElement {
  const stateText = getStoreStateText(store, useNow());
  const application = findLatestApplication(store) ?? store.latestApplication;
  const uploadProgress = store.syncState && <UploadProgress syncState={store.syncState} />;
  return (
    <>
      {stateText && (
        <SummaryCard>
          <SummaryHeadline label={stateText.label} title={stateText.title} />
          {stateText.note && <SummaryNote {...stateText.note} />}
          {uploadProgress}
        </SummaryCard>
      )}
      {application?.status === "pending" && <PendingSummaryCard application={application} />}
      {application && application.status !== "pending" && !stateText && (
        <ApplicationSummaryCard {...{ application, checklist }} timeline={store.timeline}>
          {application.status !== "approved" && matchesApprovedSnapshot(store) && (
            <SummaryNote text="The store has its approved details, so there is nothing to fix." />
          )}
          {uploadProgress}
        </ApplicationSummaryCard>
      )}
    </>
  );
}
