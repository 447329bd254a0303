// Notes are stored apart from a store's queued draft, so that neither can block the other.
import { createNoteRequestSchema, pickStoreFields, type StoreSummary } from "@awning/contract";
import { createId } from "../../lib/create-id";
import { isAwaitingDeletion } from "./draft-deletion";
import { createDraftHeader, type DraftFailure, type QueuedNote } from "./draft-schemas";
import type { DraftStorage } from "./draft-storage";
import { sendNote } from "./draft-transport";
import type { DraftQueueOptions } from "./draft-upload";
import type { UploadTask } from "./upload-loop";

export interface NoteQueue {
  /** `text` must match `createNoteRequestSchema`. */
  addNote: (store: StoreSummary, text: string) => Promise<void>;
  retryNote: (storeId: string, noteId: string) => Promise<void>;
  discardNote: (storeId: string, noteId: string) => Promise<void>;
}

async function updateNotes(
  { noteDrafts }: DraftStorage,
  storeId: string,
  getNextNotes: (notes: QueuedNote[]) => QueuedNote[],
): Promise<void> {
  await noteDrafts.updateDraft(storeId, (draft) => {
    const notes = getNextNotes(draft?.notes ?? []);
    return draft && notes.length > 0 ? { ...draft, notes } : undefined;
  });
}

function deleteNote(storage: DraftStorage, storeId: string, noteId: string): Promise<void> {
  return updateNotes(storage, storeId, (notes) => notes.filter(({ id }) => id !== noteId));
}

function setNoteFailure(
  storage: DraftStorage,
  storeId: string,
  noteId: string,
  failure: DraftFailure | null,
): Promise<void> {
  return updateNotes(storage, storeId, (notes) =>
    notes.map((note) => (note.id === noteId ? { ...note, failure } : note)),
  );
}

/** A failed note resumes when its store returns to the user. */
function isNoteReady({ failure }: QueuedNote, ownStore: StoreSummary | undefined): boolean {
  return !failure || (failure.syncVersion === null && ownStore !== undefined);
}

export function listNoteTasks(options: DraftQueueOptions): UploadTask[] {
  const { noteDrafts, queuedDrafts, replica, signal } = options;
  return [...noteDrafts.state.getState().values()].flatMap(({ storeId, notes }) => {
    const storeDraft = queuedDrafts.state.getState().get(storeId);
    const note = notes.find((candidate) => isNoteReady(candidate, replica.getSummary(storeId)));
    if (!note || storeDraft?.base === null || isAwaitingDeletion(storeDraft)) return [];
    const recordFailure = (code: string): Promise<void> =>
      setNoteFailure(options, storeId, note.id, {
        code,
        syncVersion: replica.getSummary(storeId)?.syncVersion ?? null,
      });
    return {
      key: `note/${storeId}`,
      storeId,
      savedAt: note.savedAt,
      isPhotoUpload: false,
      recordFailure,
      async sendRequest() {
        const { failureCode } = await sendNote(options, storeId, note);
        if (signal.aborted) return;
        await (failureCode ? recordFailure(failureCode) : deleteNote(options, storeId, note.id));
      },
    };
  });
}

export function createNoteQueue(storage: DraftStorage): NoteQueue {
  return {
    async addNote(store, text) {
      const header = createDraftHeader(store.id);
      const request = createNoteRequestSchema.parse({ id: createId(), text });
      await storage.noteDrafts.updateDraft(store.id, (draft) => ({
        ...header,
        storeFields: pickStoreFields(store),
        notes: [...(draft?.notes ?? []), { ...request, savedAt: header.savedAt, failure: null }],
      }));
    },
    retryNote: (storeId, noteId) => setNoteFailure(storage, storeId, noteId, null),
    discardNote: (storeId, noteId) => deleteNote(storage, storeId, noteId),
  };
}
