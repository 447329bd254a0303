import { onlineManager } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";
import { UnreadableResponseError } from "../../api/api-error";
import { getRetryDelayMs } from "../../lib/backoff";
import { reportError } from "../../lib/error-reporting";
import { ExpectedError } from "../../lib/errors";
import { StorageError } from "../../lib/storage-error";
import { addCleanup, createCoalescedTask, waitForDelay } from "../../lib/tasks";
import { addResumeListener } from "../connectivity";
import type { DraftCollection } from "./draft-collection";
import { applyResult, getNextRequest, isDraftComplete } from "./draft-protocol";
import type { QueuedDraft } from "./draft-schemas";
import { sendDraftRequest, type DraftTransportOptions } from "./draft-transport";

export interface DraftUploaderOptions extends DraftTransportOptions {
  queuedDrafts: DraftCollection<QueuedDraft>;
  signal: AbortSignal;
}

interface DraftUploader {
  /** The id of the store whose request is in flight. */
  uploadingStoreIdState: StoreApi<string | null>;
  /** Stores that a screen is waiting for. They upload first. */
  priorityStoreIds: Set<string>;
}

export function dropIfComplete(draft: QueuedDraft): QueuedDraft | undefined {
  return isDraftComplete(draft) ? undefined : draft;
}

/** Sends the queued drafts' requests one at a time, until `signal` aborts. */
export function startDraftUploader(options: DraftUploaderOptions): DraftUploader {
  const { queuedDrafts, signal } = options;
  const uploadingStoreIdState = createStore<string | null>(() => null);
  const priorityStoreIds = new Set<string>();
  const backoffByStoreId = new Map<string, { failureCount: number; isWaiting: boolean }>();

  /** Lower goes first: failing drafts cannot block others, and fields do not wait for photos. */
  function getRank(draft: QueuedDraft): number {
    const failureCount = backoffByStoreId.get(draft.storeId)?.failureCount ?? 0;
    const isPhotoUpload = getNextRequest(draft)?.kind === "addPhoto";
    return 2 * failureCount + (isPhotoUpload && !priorityStoreIds.has(draft.storeId) ? 1 : 0);
  }

  function selectNextStoreId(): string | undefined {
    if (signal.aborted || !onlineManager.isOnline()) return undefined;
    const [draft] = [...queuedDrafts.state.getState().values()]
      .filter(
        (candidate) =>
          getNextRequest(candidate) && !backoffByStoreId.get(candidate.storeId)?.isWaiting,
      )
      .sort(
        (left, right) =>
          getRank(left) - getRank(right) || Date.parse(left.savedAt) - Date.parse(right.savedAt),
      );
    return draft?.storeId;
  }

  async function sendNextRequest(storeId: string): Promise<void> {
    const sentDraft = await queuedDrafts.updateDraft(storeId, (draft) =>
      draft && !draft.sentRequest && !signal.aborted
        ? { ...draft, sentRequest: getNextRequest(draft) }
        : draft,
    );
    const request = sentDraft?.sentRequest;
    if (!request) return;
    const result = await sendDraftRequest(options, storeId, request);
    // After an abort, the user's next session may already have loaded the draft.
    await queuedDrafts.updateDraft(storeId, (draft) =>
      draft?.sentRequest === request && !signal.aborted
        ? dropIfComplete(applyResult(draft, request, result))
        : draft,
    );
  }

  /** Rethrows a temporary failure. `sentRequest` stays, since the server may have applied it. */
  async function stopFailedDraft(storeId: string, error: unknown): Promise<void> {
    reportError(error, "draft-upload");
    if (error instanceof ExpectedError || error instanceof StorageError || signal.aborted)
      throw error;
    const code =
      error instanceof UnreadableResponseError ? "UNREADABLE_RESPONSE" : "UNEXPECTED_ERROR";
    await queuedDrafts.updateDraft(
      storeId,
      (draft) => draft && { ...draft, failure: { code, serverVersion: null } },
    );
  }

  async function retryAfterBackoff(storeId: string): Promise<void> {
    const failureCount = (backoffByStoreId.get(storeId)?.failureCount ?? 0) + 1;
    const backoff = { failureCount, isWaiting: true };
    backoffByStoreId.set(storeId, backoff);
    await waitForDelay(getRetryDelayMs(failureCount), signal);
    backoff.isWaiting = false;
    flushDraftQueue();
  }

  const flushDraftQueue = createCoalescedTask(async () => {
    for (let storeId = selectNextStoreId(); storeId; storeId = selectNextStoreId()) {
      uploadingStoreIdState.setState(storeId);
      try {
        await sendNextRequest(storeId).catch(stopFailedDraft.bind(null, storeId));
        backoffByStoreId.delete(storeId);
      } catch {
        void retryAfterBackoff(storeId);
      }
    }
    uploadingStoreIdState.setState(null);
  });

  addCleanup(signal, queuedDrafts.state.subscribe(flushDraftQueue));
  addResumeListener(() => {
    for (const backoff of backoffByStoreId.values()) backoff.isWaiting = false;
    flushDraftQueue();
  }, signal);
  flushDraftQueue();
  return { uploadingStoreIdState, priorityStoreIds };
}
