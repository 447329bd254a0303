import { onlineManager } from "@tanstack/react-query";
import type { StoreApi } from "zustand";
import { addCleanup } from "../../lib/tasks";
import { createDraftActions, type DraftActions } from "./draft-actions";
import { getNextRequest } from "./draft-protocol";
import { listDraftTasks, type DraftQueueOptions } from "./draft-upload";
import { createNoteQueue, listNoteTasks, type NoteQueue } from "./note-queue";
import { retryOnRoleChange } from "./role-retry";
import { createUploadLoop } from "./upload-loop";

/** "deferred": the upload continues later, because the server is unreachable or failing. */
export type UploadOutcome = "uploaded" | "failed" | "deferred";

/** Each change resolves once it is persisted, and rejects with StorageError otherwise. */
export interface DraftQueue extends DraftActions, NoteQueue {
  uploadingStoreIdState: StoreApi<string | null>;
  /** Waits for the store's fields and photos, not for its notes. */
  waitForUpload: (storeId: string) => Promise<UploadOutcome>;
}

export function startDraftQueue(options: DraftQueueOptions): DraftQueue {
  const { queuedDrafts, noteDrafts, replica, signal } = options;
  const { uploadingStoreIdState, priorityStoreIds, flushDraftQueue } = createUploadLoop(
    () => [...listDraftTasks(options), ...listNoteTasks(options)],
    signal,
  );
  for (const { state } of [queuedDrafts, noteDrafts, replica])
    addCleanup(signal, state.subscribe(flushDraftQueue));
  flushDraftQueue();
  const actions = { ...createDraftActions(options), ...createNoteQueue(options) };
  retryOnRoleChange(options, actions);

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

  return { ...actions, uploadingStoreIdState, waitForUpload };
}
