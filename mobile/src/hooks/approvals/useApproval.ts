import type { Application, ApplicationOutcome, ApplicationReview } from "@awning/contract";
import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";
import { hasErrorCode } from "../../api/api-error";
import { getOutcomeQueryOptions, getReviewQueryOptions } from "../../api/approvals";
import { queryKeys } from "../../api/query-keys";
import type { PagedData } from "../../api/query-options";
import { useApiClient } from "../useApiClient";
import { useIsOnline } from "../useIsOnline";

interface Approval {
  /** Undefined if the application closed before this phone loaded it. */
  application: Application | undefined;
  /** Undefined also offline, if only the queue has loaded the application. */
  review: ApplicationReview | undefined;
  /** Undefined while the application is pending. */
  outcome: ApplicationOutcome | undefined;
}

interface ApprovalResult extends Pick<UseQueryResult, "error" | "dataUpdatedAt"> {
  data: Approval | undefined;
  refetch: () => Promise<unknown>;
}

function findQueueItem(queryClient: QueryClient, applicationId: string): Application | undefined {
  return queryClient
    .getQueriesData<PagedData<Application>>({ queryKey: queryKeys.approvals })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find(({ id }) => id === applicationId);
}

/**
 * An application as an approver sees it. Once it is withdrawn or another approver decides it, the
 * server returns only its outcome, which is then applied to the cached application.
 */
export function useApproval(applicationId: string): ApprovalResult {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [queueItem] = useState(() => findQueueItem(queryClient, applicationId));
  const detailQuery = useQuery(getReviewQueryOptions(apiClient, applicationId));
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
  const loadedApplication = detailQuery.data ?? (isOnline ? undefined : queueItem);
  const application = loadedApplication && { ...loadedApplication, ...outcome };
  const { error, dataUpdatedAt, refetch } = isHidden ? outcomeQuery : detailQuery;
  return {
    data: (application ?? outcome) && { application, review: detailQuery.data, outcome },
    error,
    dataUpdatedAt,
    refetch,
  };
}
