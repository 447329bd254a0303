import type { PhotoStorage } from "../../adapters/photo-storage";
import { addCleanup, ignoreError } from "../../lib/tasks";
import type { CacheStorage } from "../cache/cache-storage";
import { loadPhotoFiles, type PhotoFiles } from "../photos/photo-files";
import { loadDraftCollection, type DraftCollection } from "./draft-collection";
import {
  localDraftSchema,
  queuedDraftSchema,
  type LocalDraft,
  type QueuedDraft,
} from "./draft-schemas";

/** One user's work that exists only on this phone. It survives sign-out. */
export interface DraftStorage {
  queuedDrafts: DraftCollection<QueuedDraft>;
  localDrafts: DraftCollection<LocalDraft>;
  photoFiles: PhotoFiles;
}

interface DraftStorageOptions {
  userId: string;
  photoStorage: PhotoStorage;
  cacheStorage: CacheStorage;
  signal: AbortSignal;
}

function getReferencedPhotoIds({ queuedDrafts, localDrafts }: DraftStorage): Set<string> {
  return new Set([
    ...[...localDrafts.state.getState().values()].flatMap((draft) => draft.addedPhotoIds),
    ...[...queuedDrafts.state.getState().values()].flatMap((draft) =>
      draft.photoChanges.map((change) => change.photoId),
    ),
  ]);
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
      if (!referencedIds.has(photoId)) photoFiles.deletePhoto(photoId).catch(ignoreError);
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
  cacheStorage,
  signal,
}: DraftStorageOptions): Promise<DraftStorage> {
  const [queuedDrafts, localDrafts, photoFiles] = await Promise.all([
    loadDraftCollection(`awning/queuedDrafts/${userId}/`, queuedDraftSchema, cacheStorage),
    loadDraftCollection(`awning/localDrafts/${userId}/`, localDraftSchema, cacheStorage),
    loadPhotoFiles(userId, photoStorage),
  ]);
  const draftStorage = { queuedDrafts, localDrafts, photoFiles };
  deleteUnreferencedFiles(draftStorage, signal);
  return draftStorage;
}
