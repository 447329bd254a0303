import type { QueryClient } from "@tanstack/react-query";
import { applyResult, getNextRequest, isDraftComplete, isFailureOutdated } from "./draft-protocol";
import type { QueuedDraft } from "./draft-schemas";
import type { DraftStorage } from "./draft-storage";
import { sendDraftRequest, type DraftTransportOptions } from "./draft-transport";
import { markStoreSaved } from "./store-marks";
import type { UploadTask } from "./upload-loop";

export interface DraftQueueOptions extends DraftStorage, DraftTransportOptions {
  queryClient: QueryClient;
  signal: AbortSignal;
}

/** Drops a draft that is complete. The notes of a deleted store go with it. */
export async function updateQueuedDraft(
  { queuedDrafts, noteDrafts, submissionDrafts }: DraftStorage,
  storeId: string,
  getNextDraft: (draft: QueuedDraft | undefined) => QueuedDraft | undefined,
): Promise<void> {
  await queuedDrafts.updateDraft(storeId, async (previousDraft) => {
    const draft = getNextDraft(previousDraft);
    if (!draft || !isDraftComplete(draft)) return draft;
    if (draft.deletion) {
      await noteDrafts.deleteDraft(storeId);
      await submissionDrafts.deleteDraft(storeId);
    }
    return undefined;
  });
}

/** Returns `draft` with its next request as `sentRequest`, or null if it has nothing to send. */
function prepareRequest(draft: QueuedDraft, { replica }: DraftQueueOptions): QueuedDraft | null {
  const isResumed = isFailureOutdated(draft, replica.getSummary(draft.storeId));
  const openDraft = isResumed ? { ...draft, failure: null } : draft;
  const sentRequest = getNextRequest(openDraft);
  if (!sentRequest) return null;
  return openDraft.sentRequest ? openDraft : { ...openDraft, sentRequest };
}

async function sendNextRequest(options: DraftQueueOptions, storeId: string): Promise<void> {
  const { queuedDrafts, queryClient, replica, signal } = options;
  const sentDraft = await queuedDrafts.updateDraft(storeId, (draft) =>
    draft && !signal.aborted ? (prepareRequest(draft, options) ?? draft) : draft,
  );
  const request = sentDraft?.sentRequest;
  if (!request) return;
  const result = await sendDraftRequest(options, storeId, request);
  if (result.store && !result.failureCode) markStoreSaved(queryClient, replica, result.store);
  // After an abort, the user's next session may already have loaded the draft.
  await updateQueuedDraft(options, storeId, (draft) =>
    draft?.sentRequest === request && !signal.aborted ? applyResult(draft, request, result) : draft,
  );
}

export function listDraftTasks(options: DraftQueueOptions): UploadTask[] {
  return [...options.queuedDrafts.state.getState().values()].flatMap((queuedDraft) => {
    const { storeId, savedAt } = queuedDraft;
    const request = prepareRequest(queuedDraft, options)?.sentRequest;
    if (!request) return [];
    return {
      key: `draft/${storeId}`,
      storeId,
      savedAt,
      isPhotoUpload: request.kind === "addPhoto",
      sendRequest: () => sendNextRequest(options, storeId),
      // `sentRequest` stays, since the server may have applied it.
      recordFailure(code) {
        const failure = {
          code,
          syncVersion: options.replica.getSummary(storeId)?.syncVersion ?? null,
        };
        return updateQueuedDraft(options, storeId, (draft) => draft && { ...draft, failure });
      },
    };
  });
}
