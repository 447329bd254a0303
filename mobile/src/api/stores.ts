import {
  storeDetailSchema,
  storeNoteSchema,
  type CreateNoteRequest,
  type CreateStoreRequest,
  type StoreDetail,
  type StoreNote,
  type UpdateStoreRequest,
} from "@awning/contract";
import { hasErrorCode } from "./api-error";
import { noContentSchema, type ApiClient } from "./client";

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

export function deleteStore(
  apiClient: ApiClient,
  storeId: string,
  syncVersion: number,
): Promise<void> {
  return apiClient.sendRequest({
    method: "DELETE",
    path: `/stores/${storeId}`,
    params: { syncVersion },
    schema: noContentSchema,
  });
}

export function restoreStore(
  apiClient: ApiClient,
  storeId: string,
  revision: number,
): Promise<StoreDetail> {
  return apiClient.sendRequest({
    method: "POST",
    path: `/stores/${storeId}/restore`,
    body: { revision },
    schema: storeDetailSchema,
  });
}

export function setStoreArchived(
  apiClient: ApiClient,
  storeId: string,
  isArchived: boolean,
): Promise<StoreDetail> {
  return apiClient.sendRequest({
    method: isArchived ? "POST" : "DELETE",
    path: `/stores/${storeId}/archive`,
    schema: storeDetailSchema,
  });
}

export function createNote(
  apiClient: ApiClient,
  storeId: string,
  body: CreateNoteRequest,
): Promise<StoreNote> {
  const path = `/stores/${storeId}/notes`;
  return apiClient.sendRequest({ method: "POST", path, body, schema: storeNoteSchema });
}
