import { MAX_PAGE_SIZE } from "@awning/contract";
import { onlineManager } from "@tanstack/react-query";
import * as z from "zod";
import { createStore, type StoreApi } from "zustand";
import type { KeyValueStorage } from "../adapters/key-value-storage";
import { isTransientApiError } from "../api/api-error";
import { getRetryDelayMs } from "../lib/backoff";
import { reportError } from "../lib/error-reporting";
import { parseJson } from "../lib/parse-json";
import { addCleanup, createCoalescedTask, waitForDelay } from "../lib/tasks";
import { addResumeListener } from "./connectivity";

/** A persisted format: a new kind needs a default. */
const queuedMarksSchema = z.object({
  notificationRead: z.array(z.string()),
  updateSeen: z.array(z.string()),
});
type QueuedMarks = z.infer<typeof queuedMarksSchema>;
type MarkKind = keyof QueuedMarks;

/** The ids that one user has marked and the server has not confirmed. They survive sign-out. */
export interface MarkQueue {
  state: StoreApi<QueuedMarks>;
  addMarks: (kind: MarkKind, ids: string[]) => void;
}

export async function loadMarkQueue(storage: KeyValueStorage, userId: string): Promise<MarkQueue> {
  const key = `awning/queuedMarks/${userId}`;
  const [text] = await storage.readValues([key]);
  const state = createStore<QueuedMarks>(
    () => parseJson(text, queuedMarksSchema) ?? { notificationRead: [], updateSeen: [] },
  );
  state.subscribe(
    createCoalescedTask(() => storage.writeEntries([[key, JSON.stringify(state.getState())]])),
  );
  return {
    state,
    addMarks: (kind, ids) =>
      state.setState((marks) => ({ [kind]: [...new Set([...marks[kind], ...ids])] })),
  };
}

/** Passes the marks of `kind` to `sendMarks`, which must be idempotent, until it succeeds. */
export function startMarkUpload(
  { state }: MarkQueue,
  kind: MarkKind,
  sendMarks: (ids: string[]) => Promise<void>,
  signal: AbortSignal,
): void {
  let failureCount = 0;
  const flushMarks = createCoalescedTask(async () => {
    const ids = new Set(state.getState()[kind].slice(0, MAX_PAGE_SIZE));
    if (ids.size === 0 || !onlineManager.isOnline()) return;
    try {
      await sendMarks([...ids]);
      failureCount = 0;
      // After an abort, the user's next session may already have loaded the queue.
      if (!signal.aborted)
        state.setState((marks) => ({ [kind]: marks[kind].filter((id) => !ids.has(id)) }));
    } catch (error) {
      reportError(error, "mark-upload");
      if (isTransientApiError(error)) flushMarks();
      await waitForDelay(getRetryDelayMs(++failureCount), signal);
    }
  });
  addCleanup(signal, state.subscribe(flushMarks));
  addResumeListener(flushMarks, signal);
  flushMarks();
}
