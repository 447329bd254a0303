import { metricsSchema, type Metrics, type MetricsQuery } from "@awning/contract";
import type { ApiClient } from "./client";
import { queryKeys } from "./query-keys";
import { createQueryOptions, type ApiQueryOptions } from "./query-options";

export function getMetricsQueryOptions(
  apiClient: ApiClient,
  params: MetricsQuery,
): ApiQueryOptions<Metrics> {
  return createQueryOptions(apiClient, {
    queryKey: [...queryKeys.metrics, params],
    path: "/metrics",
    params,
    schema: metricsSchema,
  });
}
