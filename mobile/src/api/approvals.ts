import {
  applicationOutcomeSchema,
  applicationPageSchema,
  applicationSchema,
  type Application,
  type ApplicationOutcome,
  type ApprovalTab,
  type DecisionRequest,
} from "@awning/contract";
import type { ApiClient } from "./client";
import { queryKeys } from "./query-keys";
import {
  createPagedQueryOptions,
  createQueryOptions,
  type ApiQueryOptions,
  type PagedQueryOptions,
} from "./query-options";

export function getApprovalsQueryOptions(
  apiClient: ApiClient,
  tab: ApprovalTab,
): PagedQueryOptions<Application> {
  return createPagedQueryOptions(apiClient, {
    queryKey: [...queryKeys.approvals, tab],
    path: "/approvals",
    params: { tab },
    schema: applicationPageSchema,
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

/**
 * Returns the application that follows `current` on the queue's first page, or else the oldest
 * one, so that a skipped application does not reopen after every decision.
 */
export async function fetchNextApplication(
  apiClient: ApiClient,
  current: Application | undefined,
): Promise<Application | undefined> {
  const { items } = await apiClient.sendRequest({
    path: "/approvals",
    params: { tab: "pending" },
    schema: applicationPageSchema,
  });
  return items.find(({ submittedAt }) => current && submittedAt > current.submittedAt) ?? items[0];
}
