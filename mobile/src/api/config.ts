import { configSchema, healthSchema, type Config } from "@awning/contract";
import type { ApiClient } from "./client";
import { queryKeys } from "./query-keys";
import { createQueryOptions, type ApiQueryOptions } from "./query-options";

export function getConfigQueryOptions(apiClient: ApiClient): ApiQueryOptions<Config> {
  return createQueryOptions(apiClient, {
    queryKey: queryKeys.config,
    path: "/config",
    schema: configSchema,
  });
}

export async function checkHealth(apiClient: ApiClient): Promise<void> {
  await apiClient.sendRequest({ path: "/health", schema: healthSchema });
}
