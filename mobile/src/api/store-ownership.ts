import { storeOwnershipSchema, type StoreOwnership } from "@awning/contract";
import { queryOptions } from "@tanstack/react-query";
import type { ApiClient } from "./client";
import { queryKeys } from "./query-keys";
import type { ApiQueryOptions } from "./query-options";

export function fetchOwnership(
  apiClient: ApiClient,
  storeId: string,
  signal?: AbortSignal,
): Promise<StoreOwnership> {
  const path = `/stores/${encodeURIComponent(storeId)}/ownership`;
  return apiClient.sendRequest({ path, schema: storeOwnershipSchema, signal });
}

export function getOwnershipQueryOptions(
  apiClient: ApiClient,
  storeId: string,
): ApiQueryOptions<StoreOwnership> {
  return queryOptions<StoreOwnership>({
    queryKey: [...queryKeys.storeOwnership, storeId],
    queryFn: ({ signal }) => fetchOwnership(apiClient, storeId, signal),
    meta: { persistedSchema: storeOwnershipSchema },
  });
}
