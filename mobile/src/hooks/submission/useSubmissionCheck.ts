import type { MatchedField } from "@awning/contract";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { getDuplicateCheckQueryOptions } from "../../api/duplicates";
import { createOwnDuplicateFinder } from "../../lib/stores/own-duplicates";
import {
  listSubmissionConcerns,
  type SubmissionConcern,
  type SubmissionState,
} from "../../lib/stores/submission-concerns";
import type { StoreView } from "../../sync/drafts/store-view";
import { useUserRuntime } from "../../sync/sync-context";

/** How long a tap on Submit waits for a duplicate check that is still in flight. */
const CHECK_TIMEOUT_MS = 400;

interface SubmissionRequest {
  /** With the values to submit. */
  store: StoreView;
  hasUnfinishedEdit?: boolean;
  /** A note that the screen does not show is sent only through the confirmation, which shows it. */
  hasHiddenNote?: boolean;
  checkTimeoutMs?: number;
}

export interface SubmissionCheck {
  /** `store` stays as it was at the tap. A late result of the duplicate check joins `concerns`. */
  confirmation: { store: StoreView; concerns: SubmissionConcern[] } | null;
  /** Resolves to true if nothing needs confirming, and otherwise sets `confirmation`. */
  checkSubmission: (request: SubmissionRequest) => Promise<boolean>;
  closeConfirmation: () => void;
}

/** While `isPrefetching`, `currentStore` is checked for a colleague's duplicate ahead of the tap. */
export function useSubmissionCheck(
  currentStore: StoreView,
  isPrefetching: boolean,
): SubmissionCheck {
  const { apiClient, queryClient, replica } = useUserRuntime();
  const [submission, setSubmission] = useState<(SubmissionState & { store: StoreView }) | null>(
    null,
  );
  const { data: colleagueMatchedFields = submission?.colleagueMatchedFields } = useQuery({
    ...getDuplicateCheckQueryOptions(apiClient, submission?.store ?? currentStore),
    enabled: isPrefetching || submission !== null,
  });

  async function waitForCheck({
    store,
    checkTimeoutMs = CHECK_TIMEOUT_MS,
  }: SubmissionRequest): Promise<MatchedField[]> {
    const options = getDuplicateCheckQueryOptions(apiClient, store);
    return (
      queryClient.getQueryData<MatchedField[]>(options.queryKey) ??
      Promise.race([
        // The query cache reports the error.
        queryClient.query(options).catch(() => []),
        new Promise<[]>((resolve) => setTimeout(() => resolve([]), checkTimeoutMs)),
      ])
    );
  }

  async function checkSubmission(request: SubmissionRequest): Promise<boolean> {
    const { store, hasUnfinishedEdit, hasHiddenNote = false } = request;
    const findOwnDuplicate = createOwnDuplicateFinder(
      replica.state.getState().summaryById.values(),
    );
    const localSubmission = { store, hasUnfinishedEdit, ownDuplicate: findOwnDuplicate(store) };
    const needsConfirmation = hasHiddenNote || listSubmissionConcerns(localSubmission).length > 0;
    const matchedFields = needsConfirmation ? [] : await waitForCheck(request);
    if (!needsConfirmation && matchedFields.length === 0) return true;
    setSubmission({ ...localSubmission, colleagueMatchedFields: matchedFields });
    return false;
  }

  return {
    confirmation: submission && {
      store: submission.store,
      concerns: listSubmissionConcerns({ ...submission, colleagueMatchedFields }),
    },
    checkSubmission,
    closeConfirmation: () => setSubmission(null),
  };
}
