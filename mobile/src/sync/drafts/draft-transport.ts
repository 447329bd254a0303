import type { QueryClient } from "@tanstack/react-query";
import { ApiError, isTransientApiError } from "../../api/api-error";
import type { ApiClient } from "../../api/client";
import { deletePhoto, uploadPhoto } from "../../api/photos";
import { createStore, deleteStore, fetchStore, updateStore } from "../../api/stores";
import type { PhotoFiles } from "../photos/photo-files";
import type { StoreReplica } from "../replica/store-replica";
import type { RequestResult } from "./draft-protocol";
import type { DraftRequest } from "./draft-schemas";
import { markStoreSaved } from "../cache/store-marks";

export interface DraftTransportOptions {
  apiClient: ApiClient;
  queryClient: QueryClient;
  replica: StoreReplica;
  photoFiles: PhotoFiles;
}

async function callApi(
  { apiClient, photoFiles }: DraftTransportOptions,
  id: string,
  request: DraftRequest,
): Promise<RequestResult> {
  switch (request.kind) {
    case "createStore":
      return { store: await createStore(apiClient, { id, ...request.fields }) };
    case "updateStore":
      return {
        store: await updateStore(apiClient, { id, revision: request.revision, ...request.fields }),
      };
    case "fetchStore":
      return { store: await fetchStore(apiClient, id) };
    case "deleteStore":
      await deleteStore(apiClient, id);
      return { store: null };
    case "removePhoto":
      await deletePhoto(apiClient, id, request.photoId);
      return {};
    case "addPhoto": {
      const file = await photoFiles.getUploadPart(request.photoId);
      if (!file) return { failureCode: "PHOTO_FILE_MISSING" };
      await uploadPhoto(apiClient, id, request.photoId, file);
      return {};
    }
  }
}

function convertRefusal(error: unknown): RequestResult {
  if (error instanceof ApiError && !isTransientApiError(error)) return { failureCode: error.code };
  throw error;
}

/**
 * Sends `request` and updates the cache. Rejects if the request must be replayed, which includes
 * an ended session: its client refuses the read that follows a refusal.
 */
export async function sendDraftRequest(
  options: DraftTransportOptions,
  storeId: string,
  request: DraftRequest,
): Promise<RequestResult> {
  const { replica } = options;
  const applyResponse = replica.beginWrite(storeId);
  const { failureCode, store } = await callApi(options, storeId, request).catch(convertRefusal);
  if (failureCode) return { failureCode, store: await replica.refreshStore(storeId) };
  if (store !== undefined) await applyResponse(store);
  if (store) markStoreSaved(options.queryClient, replica, store);
  return { store };
}
