import type { StoreFields } from "@awning/contract";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { isAwaitingDeletion } from "../../sync/drafts/draft-deletion";
import { getDraftFields } from "../../sync/drafts/draft-protocol";
import type { LocalDraft, NoteDraft, QueuedDraft } from "../../sync/drafts/draft-schemas";
import { applyFieldChanges } from "../../sync/drafts/field-changes";
import { useUserRuntime } from "../../sync/sync-context";
import { useLocalDrafts } from "./useLocalDrafts";

/** Work on this phone that no store row shows. */
export type DraftEntry = { key: string; storeId: string; fields: StoreFields } & (
  | { kind: "form"; draft: LocalDraft }
  | { kind: "deletion"; draft: QueuedDraft }
  | { kind: "notes"; draft: NoteDraft; failedNoteCount: number }
);

function createFormEntry(draft: LocalDraft): DraftEntry {
  const { storeId } = draft;
  const fields = applyFieldChanges(draft.baseFields, draft.fieldChanges);
  return { kind: "form", key: `form/${storeId}`, storeId, fields, draft };
}

function createDeletionEntry(draft: QueuedDraft): DraftEntry {
  const { storeId } = draft;
  return {
    kind: "deletion",
    key: `deletion/${storeId}`,
    storeId,
    fields: getDraftFields(draft),
    draft,
  };
}

function createNoteEntry(draft: NoteDraft): DraftEntry {
  const { storeId, storeFields, notes } = draft;
  return {
    kind: "notes",
    key: `notes/${storeId}`,
    storeId,
    fields: applyFieldChanges(storeFields),
    draft,
    failedNoteCount: notes.filter((note) => note.failure).length,
  };
}

export function useDraftEntries(): DraftEntry[] {
  const { queuedDrafts, noteDrafts } = useUserRuntime();
  const localDrafts = useLocalDrafts();
  const deletions = useStore(
    queuedDrafts.state,
    useShallow((drafts) => [...drafts.values()].filter(isAwaitingDeletion)),
  );
  const noteDraftByStoreId = useStore(noteDrafts.state);
  return useMemo(
    () => [
      ...localDrafts.map(createFormEntry),
      ...[...noteDraftByStoreId.values()]
        .filter(({ storeId }) => !deletions.some((draft) => draft.storeId === storeId))
        .map(createNoteEntry),
      ...deletions.map(createDeletionEntry),
    ],
    [localDrafts, deletions, noteDraftByStoreId],
  );
}
