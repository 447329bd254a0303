import {
  MAX_PAGE_SIZE,
  storeCountsSchema,
  storeDetailSchema,
  storePageSchema,
  type CreateStoreRequest,
  type Page,
  type StoreDetail,
  type StoreSummary,
  type UpdateStoreRequest,
} from "@awning/contract";
import { hasErrorCode } from "./api-error";
import { noContentSchema, type ApiClient } from "./client";

/** Pages by id, because a store that is updated meanwhile would be skipped in `updatedAt` order. */
export async function fetchAllOwnStores(
  apiClient: ApiClient,
  signal: AbortSignal,
): Promise<StoreSummary[]> {
  const stores: StoreSummary[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<StoreSummary> = await apiClient.sendRequest({
      path: "/stores",
      params: { order: "id", limit: MAX_PAGE_SIZE, cursor },
      schema: storePageSchema,
      signal,
      isLargeTransfer: true,
    });
    stores.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return stores;
}

/** Returns the first page of the user's stores, by `updatedAt` descending. */
export async function fetchRecentOwnStores(
  apiClient: ApiClient,
  signal: AbortSignal,
): Promise<StoreSummary[]> {
  const page = await apiClient.sendRequest({ path: "/stores", schema: storePageSchema, signal });
  return page.items;
}

export async function fetchOwnStoreCount(
  apiClient: ApiClient,
  signal: AbortSignal,
): Promise<number> {
  const counts = await apiClient.sendRequest({
    path: "/stores/counts",
    schema: storeCountsSchema,
    signal,
  });
  return counts.totalCount;
}

/** Resolves to null if the store does not exist or the user may not see it. */
export async function fetchStore(
  apiClient: ApiClient,
  storeId: string,
): Promise<StoreDetail | null> {
  try {
    const path = `/stores/${encodeURIComponent(storeId)}`;
    return await apiClient.sendRequest({ path, schema: storeDetailSchema });
  } catch (error) {
    // VALIDATION_FAILED means that `storeId`, which may come from a deep link, is not a UUID.
    if (hasErrorCode(error, "NOT_FOUND", "VALIDATION_FAILED")) return null;
    throw error;
  }
}

export function createStore(apiClient: ApiClient, body: CreateStoreRequest): Promise<StoreDetail> {
  return apiClient.sendRequest({
    method: "POST",
    path: "/stores",
    body,
    schema: storeDetailSchema,
  });
}

export function updateStore(apiClient: ApiClient, body: UpdateStoreRequest): Promise<StoreDetail> {
  return apiClient.sendRequest({ method: "PUT", path: "/stores", body, schema: storeDetailSchema });
}

export function deleteStore(apiClient: ApiClient, storeId: string): Promise<void> {
  return apiClient.sendRequest({
    method: "DELETE",
    path: `/stores/${storeId}`,
    schema: noContentSchema,
  });
}
