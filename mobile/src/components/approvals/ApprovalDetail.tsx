import type { ReactElement } from "react";
import { useApproval } from "../../hooks/approvals/useApproval";
import { useNow } from "../../hooks/useNow";
import { useProfile } from "../../hooks/useProfile";
import { useNameVisibility } from "../../hooks/store-detail/useNameVisibility";
import { EmptyState } from "../ui/EmptyState";
import { QueryState } from "../ui/QueryState";
import { ScreenHeader } from "../ui/ScreenHeader";
import { ScrollScreen } from "../ui/ScrollScreen";
import { ApplicationReview } from "./ApplicationReview";
import { describeOutcome } from "./decision-text";
import { DecisionBar } from "./DecisionBar";
import { NextApplicationBar } from "./NextApplicationBar";
import { OutcomeNotice } from "./OutcomeNotice";

export function ApprovalDetail({ applicationId }: { applicationId: string }): ReactElement {
  const userId = useProfile().id;
  const nowMs = useNow();
  const query = useApproval(applicationId);
  const { application, outcome } = query.data ?? {};
  const { isNameHidden, handleScroll } = useNameVisibility();
  const header = (
    <>
      <ScreenHeader
        title="Application"
        repeatedTitle={isNameHidden ? application?.snapshot.name : undefined}
      />
      {application && outcome && outcome.approverId !== userId && (
        <OutcomeNotice outcome={outcome} />
      )}
    </>
  );
  const footer = application ? (
    <DecisionBar application={application} />
  ) : (
    outcome && <NextApplicationBar />
  );
  return (
    <ScrollScreen header={header} footer={footer} onRefresh={query.refetch} onScroll={handleScroll}>
      <QueryState query={query}>
        {() =>
          application ? (
            <ApplicationReview application={application} />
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
