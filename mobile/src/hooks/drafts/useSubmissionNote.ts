import type { StoreSummary } from "@awning/contract";
import { useStore } from "zustand";
import { createErrorReporter } from "../../lib/error-reporting";
import { createDraftHeader, type SubmissionDraft } from "../../sync/drafts/draft-schemas";
import { useUserRuntime } from "../../sync/sync-context";

interface SubmissionNote {
  /** It follows `autosaveNote` asynchronously, so a field takes it as its initial value only. */
  savedNote: string;
  autosaveNote: (note: string) => void;
}

/** Returns "" also if the store was submitted since the note was typed. */
export function getSavedNote(
  draftByStoreId: ReadonlyMap<string, SubmissionDraft>,
  { id, latestApplication }: StoreSummary,
): string {
  const draft = draftByStoreId.get(id);
  return draft?.applicationId === (latestApplication?.id ?? null) ? draft.note : "";
}

/** The note for the store's next submission. Submitting clears it, and a form's Discard resets it. */
export function useSubmissionNote(store: StoreSummary): SubmissionNote {
  const { id, latestApplication } = store;
  const { submissionDrafts } = useUserRuntime();
  const applicationId = latestApplication?.id ?? null;
  const savedNote = useStore(submissionDrafts.state, (drafts) => getSavedNote(drafts, store));
  return {
    savedNote,
    autosaveNote(note) {
      submissionDrafts
        .updateDraft(id, () =>
          note ? { ...createDraftHeader(id), applicationId, note } : undefined,
        )
        .catch(createErrorReporter("form-autosave"));
    },
  };
}
