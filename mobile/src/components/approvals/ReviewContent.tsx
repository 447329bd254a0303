import type { Application, ApplicationReview } from "@awning/contract";
import type { ReactElement } from "react";
import { useNow } from "../../hooks/useNow";
import { joinDetails } from "../../lib/format-text";
import { diffWithPreviousVersion } from "../../lib/stores/history";
import { formatWaitingTime } from "../../lib/stores/status-labels";
import { ApplicationSummaryCard } from "../store-detail/ApplicationSummaryCard";
import { SnapshotContent, SnapshotIdentity } from "../store-detail/SnapshotView";
import { AppText } from "../ui/AppText";
import { ChangeSections } from "./ChangeSections";
import { PriorDecisions } from "./PriorDecisions";
import { RiskNotices } from "./RiskNotices";

interface ReviewContentProps {
  application: Application;
  /** Undefined if only the queue's copy of the application is on this phone. */
  review: ApplicationReview | undefined;
}

/** The risk notices and changes, then the snapshot, then the prior decisions. */
export function ReviewContent({ application, review }: ReviewContentProps): ReactElement {
  const nowMs = useNow();
  const { status, submitterName, submittedAt } = application;
  return (
    <>
      <SnapshotIdentity application={application} />
      {status === "pending" ? (
        <AppText color="secondary">
          {joinDetails(
            `Submitted by ${submitterName}`,
            formatWaitingTime(submittedAt, nowMs).toLowerCase(),
          )}
        </AppText>
      ) : (
        <ApplicationSummaryCard application={application} />
      )}
      {review && status === "pending" && <RiskNotices review={review} />}
      {review && <ChangeSections review={review} />}
      <SnapshotContent
        application={application}
        diff={diffWithPreviousVersion(application, review?.priorApplications ?? [])}
      />
      {review && review.priorApplications.length > 0 && (
        <PriorDecisions applications={review.priorApplications} />
      )}
    </>
  );
}
