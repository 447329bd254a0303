import type { StoreDetail } from "@awning/contract";
import { ApiError, isTransientApiError } from "../../api/api-error";
import type { ApiClient } from "../../api/client";
import { deletePhoto, uploadPhoto } from "../../api/photos";
import { fetchOwnership } from "../../api/store-ownership";
import { createNote, createStore, deleteStore, updateStore } from "../../api/stores";
import type { OtherStoreCache } from "../cache/other-store-cache";
import type { PhotoFiles } from "../photos/photo-files";
import type { StoreReplica } from "../replica/store-replica";
import type { RequestResult } from "./draft-protocol";
import type { DraftRequest, QueuedNote } from "./draft-schemas";
import { applyFieldChanges } from "./field-changes";

export interface DraftTransportOptions {
  apiClient: ApiClient;
  replica: StoreReplica;
  otherStoreCache: Pick<OtherStoreCache, "updateStore">;
  photoFiles: PhotoFiles;
}

async function refreshStore(
  { replica, otherStoreCache }: DraftTransportOptions,
  storeId: string,
): Promise<StoreDetail | null> {
  const store = await replica.refreshStore(storeId);
  otherStoreCache.updateStore(storeId, store);
  return store;
}

async function sendWrite(
  { apiClient, photoFiles }: DraftTransportOptions,
  id: string,
  request: Exclude<DraftRequest, { kind: "fetchStore" }>,
): Promise<RequestResult> {
  switch (request.kind) {
    case "createStore":
      return { store: await createStore(apiClient, { id, ...applyFieldChanges(request.fields) }) };
    case "updateStore": {
      const { revision, fields } = request;
      return {
        store: await updateStore(apiClient, { id, revision, ...applyFieldChanges(fields) }),
      };
    }
    case "deleteStore":
      await deleteStore(apiClient, id, request.syncVersion);
      return { store: null };
    case "removePhoto":
      await deletePhoto(apiClient, id, request.photoId);
      return {};
    case "addPhoto": {
      const file = await photoFiles.getUploadPart(request.photoId);
      if (!file) return { failureCode: "PHOTO_FILE_MISSING" };
      await uploadPhoto(apiClient, id, { ...request, file });
      return {};
    }
  }
}

function convertPermanentError(error: unknown): RequestResult {
  if (error instanceof ApiError && !isTransientApiError(error)) return { failureCode: error.code };
  throw error;
}

/**
 * Sends `request` and updates the replica. Rejects if the request must be replayed, which includes
 * an ended session: its client rejects the read that follows a permanent error.
 */
export async function sendDraftRequest(
  options: DraftTransportOptions,
  storeId: string,
  request: DraftRequest,
): Promise<RequestResult> {
  const { apiClient, replica } = options;
  if (request.kind === "fetchStore") {
    const store = await refreshStore(options, storeId);
    return store ? { store } : { store, failureCode: "NOT_FOUND" };
  }
  const applyResponse = replica.beginWrite(storeId);
  const result = await sendWrite(options, storeId, request).catch(convertPermanentError);
  if (!result.failureCode) {
    if (result.store !== undefined) await applyResponse(result.store);
    return result;
  }
  const store = await refreshStore(options, storeId);
  // A transferred store is as invisible as a deleted one, but still exists.
  const isDeleted =
    request.kind === "deleteStore" &&
    !store &&
    !(await fetchOwnership(apiClient, storeId)).isTransferred;
  return isDeleted ? { store } : { ...result, store };
}

/** Like `sendDraftRequest`, for a note. */
export async function sendNote(
  options: DraftTransportOptions,
  storeId: string,
  { id, text }: QueuedNote,
): Promise<RequestResult> {
  const result = await createNote(options.apiClient, storeId, { id, text }).then(
    () => ({}),
    convertPermanentError,
  );
  return { ...result, store: await refreshStore(options, storeId) };
}
