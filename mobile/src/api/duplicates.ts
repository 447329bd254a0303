import {
  duplicateCheckListSchema,
  duplicateCheckSchema,
  MAX_DUPLICATE_CHECK_STORE_COUNT,
  type DuplicateCheckRequest,
  type MatchedField,
} from "@awning/contract";
import type { ApiClient } from "./client";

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
