import type { ErrorReport } from "@awning/contract";
import { noContentSchema, type ApiClient } from "./client";

export function sendErrorReports(apiClient: ApiClient, reports: ErrorReport[]): Promise<void> {
  return apiClient.sendRequest({
    method: "POST",
    path: "/error-reports",
    body: { reports },
    schema: noContentSchema,
  });
}
