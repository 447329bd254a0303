import { getPhotoId, type StoreSummary } from "@awning/contract";
import { onlineManager } from "@tanstack/react-query";
import type { StoreApi } from "zustand";
import { getServerTimeMs } from "../../lib/server-clock";
import {
  applyEdit,
  clearFailures,
  overwriteServerFields,
  removePhoto,
  type StoreEdit,
} from "./draft-edits";
import { getNextRequest, getStoreVersion } from "./draft-protocol";
import type { QueuedDraft } from "./draft-schemas";
import { dropIfComplete, startDraftUploader, type DraftUploaderOptions } from "./draft-uploader";

/** "deferred": the upload continues later, because the server is unreachable or failing. */
export type UploadOutcome = "uploaded" | "failed" | "deferred";

/** Each change resolves once it is persisted, and rejects with StorageError otherwise. */
export interface DraftQueue {
  uploadingStoreIdState: StoreApi<string | null>;
  saveStore: (edit: StoreEdit) => Promise<void>;
  deleteStore: (store: StoreSummary) => Promise<void>;
  retryDraft: (storeId: string) => Promise<void>;
  discardDraft: (storeId: string) => Promise<void>;
  overwriteServerFields: (storeId: string) => Promise<void>;
  retryPhoto: (storeId: string, photoPath: string) => Promise<void>;
  removePhoto: (storeId: string, photoPath: string) => Promise<void>;
  waitForUpload: (storeId: string) => Promise<UploadOutcome>;
}

export function startDraftQueue(options: DraftUploaderOptions): DraftQueue {
  const { queuedDrafts } = options;
  const { uploadingStoreIdState, priorityStoreIds } = startDraftUploader(options);

  async function enqueueEdit(edit: StoreEdit, isDeleted: boolean): Promise<void> {
    await queuedDrafts.updateDraft(edit.storeId, (draft) =>
      dropIfComplete({
        ...applyEdit(draft, edit, new Date(getServerTimeMs()).toISOString()),
        isDeleted,
      }),
    );
  }

  async function changeDraft(
    storeId: string,
    getNextDraft: (draft: QueuedDraft) => QueuedDraft,
  ): Promise<void> {
    await queuedDrafts.updateDraft(
      storeId,
      (draft) => draft && dropIfComplete(getNextDraft(draft)),
    );
  }

  function getUploadOutcome(storeId: string): UploadOutcome | null {
    const draft = queuedDrafts.state.getState().get(storeId);
    if (!draft) return "uploaded";
    if (!getNextRequest(draft)) return "failed";
    return onlineManager.isOnline() && uploadingStoreIdState.getState() ? null : "deferred";
  }

  function waitForUpload(storeId: string): Promise<UploadOutcome> {
    priorityStoreIds.add(storeId);
    return new Promise((resolve) => {
      const unsubscribeFunctions = [
        queuedDrafts.state.subscribe(resolveIfSettled),
        uploadingStoreIdState.subscribe(resolveIfSettled),
        onlineManager.subscribe(resolveIfSettled),
      ];
      function resolveIfSettled(): void {
        const outcome = getUploadOutcome(storeId);
        if (!outcome) return;
        for (const unsubscribe of unsubscribeFunctions) unsubscribe();
        priorityStoreIds.delete(storeId);
        resolve(outcome);
      }
      resolveIfSettled();
    });
  }

  return {
    uploadingStoreIdState,
    waitForUpload,
    saveStore: (edit) => enqueueEdit(edit, false),
    deleteStore(store) {
      const base = getStoreVersion(store);
      return enqueueEdit({ storeId: store.id, base, fields: base.fields }, true);
    },
    async discardDraft(storeId) {
      await queuedDrafts.updateDraft(storeId, () => undefined);
    },
    retryDraft: (storeId) => changeDraft(storeId, clearFailures),
    overwriteServerFields: (storeId) => changeDraft(storeId, overwriteServerFields),
    retryPhoto: (storeId, photoPath) =>
      changeDraft(storeId, (draft) => clearFailures(draft, getPhotoId(photoPath))),
    removePhoto: (storeId, photoPath) =>
      changeDraft(storeId, (draft) => removePhoto(draft, getPhotoId(photoPath))),
  };
}
