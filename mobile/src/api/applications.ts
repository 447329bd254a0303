import {
  applicationDetailSchema,
  applicationSchema,
  queuePositionSchema,
  type Application,
  type ApplicationDetail,
  type QueuePosition,
  type SubmitApplicationRequest,
} from "@awning/contract";
import { queryOptions } from "@tanstack/react-query";
import type { ApiClient } from "./client";
import { queryKeys } from "./query-keys";
import { createQueryOptions, type ApiQueryOptions } from "./query-options";

export function getApplicationQueryOptions(
  apiClient: ApiClient,
  applicationId: string,
): ApiQueryOptions<ApplicationDetail> {
  return createQueryOptions(apiClient, {
    queryKey: [...queryKeys.applications, applicationId],
    path: `/applications/${encodeURIComponent(applicationId)}`,
    schema: applicationDetailSchema,
  });
}

/** Not persisted: a position is outdated within minutes. */
export function getQueuePositionQueryOptions(
  apiClient: ApiClient,
  applicationId: string,
): ApiQueryOptions<QueuePosition> {
  const path = `/applications/${applicationId}/queue-position`;
  return queryOptions<QueuePosition>({
    queryKey: [...queryKeys.applications, applicationId, "queuePosition"],
    queryFn: ({ signal }) => apiClient.sendRequest({ path, schema: queuePositionSchema, signal }),
  });
}

export function submitApplication(
  apiClient: ApiClient,
  storeId: string,
  body: SubmitApplicationRequest,
): Promise<Application> {
  return apiClient.sendRequest({
    method: "POST",
    path: `/stores/${storeId}/applications`,
    body,
    schema: applicationSchema,
  });
}

export function withdrawApplication(
  apiClient: ApiClient,
  applicationId: string,
): Promise<Application> {
  const path = `/applications/${applicationId}/withdraw`;
  return apiClient.sendRequest({ method: "POST", path, schema: applicationSchema });
}
