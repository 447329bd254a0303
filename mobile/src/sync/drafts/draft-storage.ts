import type { PhotoStorage } from "../../adapters/photo-storage";
import { createErrorReporter } from "../../lib/error-reporting";
import { addCleanup } from "../../lib/tasks";
import { loadPhotoFiles, type PhotoFiles } from "../photos/photo-files";
import {
  loadDraftCollection,
  type DraftCollection,
  type DraftCollectionOptions,
} from "./draft-collection";
import {
  localDraftSchema,
  noteDraftSchema,
  noteInputSchema,
  queuedDraftSchema,
  submissionDraftSchema,
  type LocalDraft,
  type NoteDraft,
  type NoteInput,
  type QueuedDraft,
  type SubmissionDraft,
} from "./draft-schemas";

/** One user's work that exists only on this phone. It survives sign-out. */
export interface DraftStorage {
  queuedDrafts: DraftCollection<QueuedDraft>;
  localDrafts: DraftCollection<LocalDraft>;
  noteDrafts: DraftCollection<NoteDraft>;
  noteInputs: DraftCollection<NoteInput>;
  submissionDrafts: DraftCollection<SubmissionDraft>;
  photoFiles: PhotoFiles;
}

interface DraftStorageOptions extends DraftCollectionOptions {
  userId: string;
  photoStorage: PhotoStorage;
  signal: AbortSignal;
}

function getReferencedPhotoIds({ queuedDrafts, localDrafts }: DraftStorage): Set<string> {
  const drafts = [
    ...localDrafts.state.getState().values(),
    ...queuedDrafts.state.getState().values(),
  ];
  return new Set(drafts.flatMap((draft) => draft.photoChanges.map((change) => change.photoId)));
}

/** Deletes orphan files now, and from then on each file that loses its last reference. */
function deleteUnreferencedFiles(draftStorage: DraftStorage, signal: AbortSignal): void {
  const { queuedDrafts, localDrafts, photoFiles } = draftStorage;
  // An unreadable draft may refer to any file.
  const hasUnknownReferences =
    queuedDrafts.hasUnreadableEntries || localDrafts.hasUnreadableEntries;
  let candidateIds = new Set(hasUnknownReferences ? [] : photoFiles.uriState.getState().keys());

  function deleteFiles(): void {
    const referencedIds = getReferencedPhotoIds(draftStorage);
    for (const photoId of candidateIds) {
      if (!referencedIds.has(photoId))
        photoFiles.deletePhoto(photoId).catch(createErrorReporter("photo-deletion"));
    }
    candidateIds = referencedIds;
  }

  deleteFiles();
  addCleanup(signal, queuedDrafts.state.subscribe(deleteFiles));
  addCleanup(signal, localDrafts.state.subscribe(deleteFiles));
}

export async function loadDraftStorage({
  userId,
  photoStorage,
  signal,
  ...options
}: DraftStorageOptions): Promise<DraftStorage> {
  const [queuedDrafts, localDrafts, noteDrafts, noteInputs, submissionDrafts, photoFiles] =
    await Promise.all([
      loadDraftCollection(`awning/queuedDrafts/${userId}/`, queuedDraftSchema, options),
      loadDraftCollection(`awning/localDrafts/${userId}/`, localDraftSchema, options),
      loadDraftCollection(`awning/noteDrafts/${userId}/`, noteDraftSchema, options),
      loadDraftCollection(`awning/noteInputs/${userId}/`, noteInputSchema, options),
      loadDraftCollection(`awning/submissionDrafts/${userId}/`, submissionDraftSchema, options),
      loadPhotoFiles(userId, photoStorage),
    ]);
  const draftStorage = {
    queuedDrafts,
    localDrafts,
    noteDrafts,
    noteInputs,
    submissionDrafts,
    photoFiles,
  };
  deleteUnreferencedFiles(draftStorage, signal);
  return draftStorage;
}
