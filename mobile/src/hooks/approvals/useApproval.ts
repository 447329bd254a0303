import type { ApplicationDetail, ApplicationOutcome } from "@awning/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { hasErrorCode } from "../../api/api-error";
import { getApplicationQueryOptions } from "../../api/applications";
import { getOutcomeQueryOptions } from "../../api/approvals";
import { useApiClient } from "../useApiClient";

interface Approval {
  /** Undefined if the application closed before this phone loaded it. */
  application: ApplicationDetail | undefined;
  /** Undefined while the application is pending. */
  outcome: ApplicationOutcome | undefined;
}

interface ApprovalResult extends Pick<UseQueryResult, "error" | "dataUpdatedAt"> {
  data: Approval | undefined;
  refetch: () => Promise<unknown>;
}

/**
 * An application as an approver sees it. Once it is withdrawn or another approver decides it, the
 * server returns only its outcome, which is then applied to the cached application.
 */
export function useApproval(applicationId: string): ApprovalResult {
  const apiClient = useApiClient();
  const detailQuery = useQuery(getApplicationQueryOptions(apiClient, applicationId));
  // Held in state, because a query without data clears its error during each refetch.
  const [isHidden, setIsHidden] = useState(false);
  if (!isHidden && hasErrorCode(detailQuery.error, "NOT_FOUND")) setIsHidden(true);
  const outcomeQuery = useQuery({
    ...getOutcomeQueryOptions(apiClient, applicationId),
    enabled: isHidden,
  });

  const outcome = [detailQuery.data, outcomeQuery.data].find(
    (candidate) => candidate && candidate.status !== "pending",
  );
  const application = detailQuery.data && { ...detailQuery.data, ...outcome };
  const { error, dataUpdatedAt, refetch } = isHidden ? outcomeQuery : detailQuery;
  return {
    data: (application ?? outcome) && { application, outcome },
    error,
    dataUpdatedAt,
    refetch,
  };
}
