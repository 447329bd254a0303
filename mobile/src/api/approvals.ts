import {
  applicationClaimSchema,
  applicationOutcomeSchema,
  applicationReviewSchema,
  applicationSchema,
  approvalPageSchema,
  claimNextResponseSchema,
  recentReasonsSchema,
  type Application,
  type ApplicationClaim,
  type ApplicationOutcome,
  type ApplicationReview,
  type ApprovalItem,
  type ApprovalTab,
  type DecisionRequest,
  type RecentReasons,
} from "@awning/contract";
import { noContentSchema, type ApiClient } from "./client";
import { queryKeys } from "./query-keys";
import {
  createPagedQueryOptions,
  createQueryOptions,
  type ApiQueryOptions,
  type PagedQueryOptions,
} from "./query-options";

/** Small enough to render at once, which opening the list at its end requires. */
export const DONE_PAGE_SIZE = 20;

export function getApprovalsQueryOptions(
  apiClient: ApiClient,
  tab: ApprovalTab,
): PagedQueryOptions<ApprovalItem> {
  return createPagedQueryOptions(apiClient, {
    queryKey: [...queryKeys.approvals, tab],
    path: "/approvals",
    params: { tab, limit: tab === "done" ? DONE_PAGE_SIZE : undefined },
    schema: approvalPageSchema,
  });
}

export function getReviewQueryOptions(
  apiClient: ApiClient,
  applicationId: string,
): ApiQueryOptions<ApplicationReview> {
  return createQueryOptions(apiClient, {
    queryKey: [...queryKeys.applications, applicationId, "review"],
    path: `/applications/${encodeURIComponent(applicationId)}`,
    schema: applicationReviewSchema,
  });
}

export function getRecentReasonsQueryOptions(apiClient: ApiClient): ApiQueryOptions<RecentReasons> {
  return createQueryOptions(apiClient, {
    queryKey: queryKeys.recentReasons,
    path: "/approvals/recent-reasons",
    schema: recentReasonsSchema,
  });
}

export function getOutcomeQueryOptions(
  apiClient: ApiClient,
  applicationId: string,
): ApiQueryOptions<ApplicationOutcome> {
  return createQueryOptions(apiClient, {
    queryKey: [...queryKeys.applicationOutcomes, applicationId],
    path: `/applications/${encodeURIComponent(applicationId)}/outcome`,
    schema: applicationOutcomeSchema,
  });
}

export function decideApplication(
  apiClient: ApiClient,
  applicationId: string,
  body: DecisionRequest,
): Promise<Application> {
  const path = `/applications/${applicationId}/decision`;
  return apiClient.sendRequest({ method: "POST", path, body, schema: applicationSchema });
}

/** Returns the current claim, which is another approver's if they opened the application first. */
export function claimApplication(
  apiClient: ApiClient,
  applicationId: string,
): Promise<ApplicationClaim> {
  const path = `/applications/${applicationId}/claim`;
  return apiClient.sendRequest({ method: "POST", path, schema: applicationClaimSchema });
}

export function releaseClaim(apiClient: ApiClient, applicationId: string): Promise<undefined> {
  const path = `/applications/${applicationId}/claim`;
  return apiClient.sendRequest({ method: "DELETE", path, schema: noContentSchema });
}

/** Returns the id of the claimed application, or null if none is both pending and unclaimed. */
export async function claimNextApplication(
  apiClient: ApiClient,
  previousId: string,
): Promise<string | null> {
  const { applicationId } = await apiClient.sendRequest({
    method: "POST",
    path: "/approvals/claim-next",
    body: { previousId },
    schema: claimNextResponseSchema,
  });
  return applicationId;
}
