import {
  duplicateCheckListSchema,
  duplicateCheckSchema,
  MAX_DUPLICATE_CHECK_STORE_COUNT,
  type DuplicateCheckRequest,
  type MatchedField,
  type StoreSnapshot,
} from "@awning/contract";
import { queryOptions } from "@tanstack/react-query";
import type { ApiClient } from "./client";
import { queryKeys } from "./query-keys";
import type { ApiQueryOptions } from "./query-options";

/** The checks are advisory and rate-limited, so a failed one is not repeated. */
const CHECK_QUERY_OPTIONS = { retry: false, refetchInterval: false, gcTime: 0 } as const;

/** Returns the values of `body` that a colleague's store also has. They may be incomplete. */
export async function checkDuplicates(
  apiClient: ApiClient,
  body: DuplicateCheckRequest,
  signal?: AbortSignal,
): Promise<MatchedField[]> {
  const { matchedFields } = await apiClient.sendRequest({
    method: "POST",
    path: "/stores/duplicate-check",
    body,
    schema: duplicateCheckSchema,
    signal,
  });
  return matchedFields;
}

/** Checks stores as the server holds them. The result omits an id that the user does not own. */
export async function checkOwnStores(
  apiClient: ApiClient,
  storeIds: readonly string[],
  signal?: AbortSignal,
): Promise<Map<string, MatchedField[]>> {
  const matchedFieldsByStoreId = new Map<string, MatchedField[]>();
  for (let offset = 0; offset < storeIds.length; offset += MAX_DUPLICATE_CHECK_STORE_COUNT) {
    const { items } = await apiClient.sendRequest({
      method: "POST",
      path: "/stores/duplicate-check/batch",
      body: { ids: storeIds.slice(offset, offset + MAX_DUPLICATE_CHECK_STORE_COUNT) },
      schema: duplicateCheckListSchema,
      signal,
    });
    for (const item of items) matchedFieldsByStoreId.set(item.storeId, item.matchedFields);
  }
  return matchedFieldsByStoreId;
}

/** Checks the fields of `store`, and those of its photos that are uploaded. */
export function getDuplicateCheckQueryOptions(
  apiClient: ApiClient,
  { id, name, address, contactPhone, licenceNo, photoPaths }: StoreSnapshot & { id: string },
): ApiQueryOptions<MatchedField[]> {
  const body = { storeId: id, name, address, contactPhone, licenceNo };
  return queryOptions<MatchedField[]>({
    ...CHECK_QUERY_OPTIONS,
    queryKey: [...queryKeys.duplicateChecks, body, photoPaths],
    queryFn: ({ signal }) => checkDuplicates(apiClient, body, signal),
  });
}

export function getOwnStoreCheckQueryOptions(
  apiClient: ApiClient,
  storeIds: readonly string[],
): ApiQueryOptions<Map<string, MatchedField[]>> {
  return queryOptions<Map<string, MatchedField[]>>({
    ...CHECK_QUERY_OPTIONS,
    queryKey: [...queryKeys.duplicateChecks, storeIds],
    queryFn: ({ signal }) => checkOwnStores(apiClient, storeIds, signal),
  });
}
