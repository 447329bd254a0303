import { onlineManager } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";
import { UnreadableResponseError } from "../../api/api-error";
import { getRetryDelayMs } from "../../lib/backoff";
import { reportError } from "../../lib/error-reporting";
import { ExpectedError } from "../../lib/errors";
import { StorageError } from "../../lib/storage-error";
import { createCoalescedTask, waitForDelay } from "../../lib/tasks";
import { addResumeListener } from "../connectivity";

/** The next request of a store's queued draft, or of its notes. */
export interface UploadTask {
  /** Tasks with the same key share their backoff. */
  key: string;
  storeId: string;
  savedAt: string;
  isPhotoUpload: boolean;
  sendRequest: () => Promise<void>;
  recordFailure: (code: string) => Promise<void>;
}

interface Backoff {
  failureCount: number;
  isWaiting: boolean;
  /** The failure itself took the app offline, so the reconnect says nothing about this request. */
  ignoresNextResume: boolean;
}

interface UploadLoop {
  /** The id of the store whose request is in flight. */
  uploadingStoreIdState: StoreApi<string | null>;
  /** Stores that a screen is waiting for. They upload first. */
  priorityStoreIds: Set<string>;
  /** Call it whenever `listTasks` may return a new task. */
  flushDraftQueue: () => void;
}

/** Runs one task at a time, until `signal` aborts. */
export function createUploadLoop(listTasks: () => UploadTask[], signal: AbortSignal): UploadLoop {
  const uploadingStoreIdState = createStore<string | null>(() => null);
  const priorityStoreIds = new Set<string>();
  const backoffByKey = new Map<string, Backoff>();

  /** Lower goes first: failing tasks cannot block others, and text does not wait for photos. */
  function getRank({ key, storeId, isPhotoUpload }: UploadTask): number {
    const failureCount = backoffByKey.get(key)?.failureCount ?? 0;
    return 2 * failureCount + (isPhotoUpload && !priorityStoreIds.has(storeId) ? 1 : 0);
  }

  function selectNextTask(): UploadTask | undefined {
    if (signal.aborted || !onlineManager.isOnline()) return undefined;
    return listTasks()
      .filter(({ key }) => !backoffByKey.get(key)?.isWaiting)
      .sort(
        (left, right) =>
          getRank(left) - getRank(right) || Date.parse(left.savedAt) - Date.parse(right.savedAt),
      )[0];
  }

  /** Rejects after a temporary failure. */
  async function runTask(task: UploadTask): Promise<void> {
    try {
      await task.sendRequest();
    } catch (error) {
      reportError(error, "draft-upload");
      if (error instanceof ExpectedError || error instanceof StorageError || signal.aborted)
        throw error;
      await task.recordFailure(
        error instanceof UnreadableResponseError ? "UNREADABLE_RESPONSE" : "UNEXPECTED_ERROR",
      );
    }
  }

  async function retryAfterBackoff(key: string): Promise<void> {
    const failureCount = (backoffByKey.get(key)?.failureCount ?? 0) + 1;
    const backoff = { failureCount, isWaiting: true, ignoresNextResume: !onlineManager.isOnline() };
    backoffByKey.set(key, backoff);
    await waitForDelay(getRetryDelayMs(failureCount), signal);
    backoff.isWaiting = false;
    flushDraftQueue();
  }

  const flushDraftQueue = createCoalescedTask(async () => {
    for (let task = selectNextTask(); task; task = selectNextTask()) {
      uploadingStoreIdState.setState(task.storeId);
      try {
        await runTask(task);
        backoffByKey.delete(task.key);
      } catch {
        void retryAfterBackoff(task.key);
      }
    }
    uploadingStoreIdState.setState(null);
  });

  addResumeListener(() => {
    for (const backoff of backoffByKey.values()) {
      backoff.isWaiting &&= backoff.ignoresNextResume;
      backoff.ignoresNextResume = false;
    }
    flushDraftQueue();
  }, signal);
  return { uploadingStoreIdState, priorityStoreIds, flushDraftQueue };
}
