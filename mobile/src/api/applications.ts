import {
  applicationDetailSchema,
  applicationSchema,
  type Application,
  type ApplicationDetail,
} from "@awning/contract";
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

export function submitApplication(
  apiClient: ApiClient,
  storeId: string,
  applicationId: string,
): Promise<Application> {
  return apiClient.sendRequest({
    method: "POST",
    path: `/stores/${storeId}/applications`,
    body: { id: applicationId },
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
