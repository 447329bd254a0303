import type { ReactElement } from "react";
import { useApplicationClaim } from "../../hooks/approvals/useApplicationClaim";
import { useApproval } from "../../hooks/approvals/useApproval";
import { useSelfApprovalMessage } from "../../hooks/approvals/useSelfApprovalMessage";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useNow } from "../../hooks/useNow";
import { useProfile } from "../../hooks/useProfile";
import { useNameVisibility } from "../../hooks/store-detail/useNameVisibility";
import { EmptyState } from "../ui/EmptyState";
import { QueryState } from "../ui/QueryState";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";
import { describeOutcome, OFFLINE_DECISION_MESSAGE } from "./decision-text";
import { DecisionBar } from "./DecisionBar";
import { NextApplicationBar } from "./NextApplicationBar";
import { PinnedNotice } from "./PinnedNotice";
import { ReviewContent } from "./ReviewContent";

export function ApprovalDetail({ applicationId }: { applicationId: string }): ReactElement {
  const userId = useProfile().id;
  const nowMs = useNow();
  const query = useApproval(applicationId);
  const { application, review, outcome } = query.data ?? {};
  const isOnline = useIsOnline();
  const selfApprovalMessage = useSelfApprovalMessage(application);
  const isDecidable = application?.status === "pending" && selfApprovalMessage === null;
  const claim = useApplicationClaim(applicationId, isDecidable);
  const { isNameHidden, handleScroll } = useNameVisibility();
  const header = (
    <>
      <ScreenHeader
        title="Application"
        repeatedTitle={isNameHidden ? application?.snapshot.name : undefined}
      />
      {application && outcome && outcome.approverId !== userId && (
        <PinnedNotice variant="warning" {...describeOutcome(outcome, nowMs)} />
      )}
      {claim && claim.approverId !== userId && (
        <PinnedNotice
          variant="info"
          title={`${claim.approverName} is reviewing this`}
          message="The first decision counts."
        />
      )}
    </>
  );
  const footer = application ? (
    <DecisionBar
      application={application}
      duplicates={review?.duplicates ?? []}
      disabledReason={selfApprovalMessage ?? (isOnline ? null : OFFLINE_DECISION_MESSAGE)}
    />
  ) : (
    outcome && <NextApplicationBar applicationId={applicationId} />
  );
  return (
    <ScrollScreen header={header} footer={footer} onRefresh={query.refetch} onScroll={handleScroll}>
      <QueryState query={query}>
        {() =>
          application ? (
            <ReviewContent application={application} review={review} />
          ) : (
            outcome && (
              <EmptyState icon="archive" variant="neutral" {...describeOutcome(outcome, nowMs)} />
            )
          )
        }
      </QueryState>
    </ScrollScreen>
  );
}
