import type { StoreSummary } from "@awning/contract";
import { useStore } from "zustand";
import { createErrorReporter } from "../../lib/error-reporting";
import { createDraftHeader } from "../../sync/drafts/draft-schemas";
import { useUserRuntime } from "../../sync/sync-context";

interface SubmissionNote {
  /** It follows `autosaveNote` asynchronously, so a field takes it as its initial value only. */
  savedNote: string;
  autosaveNote: (note: string) => void;
}

/** The note for the store's next submission. Submitting clears it, and a form's Discard resets it. */
export function useSubmissionNote({ id, latestApplication }: StoreSummary): SubmissionNote {
  const { submissionDrafts } = useUserRuntime();
  const applicationId = latestApplication?.id ?? null;
  const draft = useStore(submissionDrafts.state, (drafts) => drafts.get(id));
  return {
    savedNote: draft?.applicationId === applicationId ? draft.note : "",
    autosaveNote(note) {
      submissionDrafts
        .updateDraft(id, () =>
          note ? { ...createDraftHeader(id), applicationId, note } : undefined,
        )
        .catch(createErrorReporter("form-autosave"));
    },
  };
}
