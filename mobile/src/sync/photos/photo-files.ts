import { createStore, type StoreApi } from "zustand";
import type { PhotoStorage } from "../../adapters/photo-storage";
import { StorageError } from "../../lib/storage-error";

const FILE_EXTENSION = ".jpg";

/** One user's photo files on this phone, by photo id. */
export interface PhotoFiles {
  uriState: StoreApi<ReadonlyMap<string, string>>;
  /** Rejects with StorageError. */
  savePhoto(photoId: string, sourceUri: string): Promise<void>;
  /** Rejects with StorageError. */
  copyPhoto(sourceId: string, photoId: string): Promise<void>;
  getUploadPart(photoId: string): Promise<Blob | null>;
  deletePhoto(photoId: string): Promise<void>;
  deleteTemporaryFile(uri: string): Promise<void>;
}

export async function loadPhotoFiles(
  userId: string,
  photoStorage: PhotoStorage,
): Promise<PhotoFiles> {
  const fileNamePrefix = `${userId}_`;
  const uriState = createStore<ReadonlyMap<string, string>>(() => new Map());

  function getFileName(photoId: string): string {
    return fileNamePrefix + photoId + FILE_EXTENSION;
  }

  async function loadUri(photoId: string): Promise<void> {
    const uri = await photoStorage.getFileUri(getFileName(photoId));
    if (uri) uriState.setState((uris) => new Map(uris).set(photoId, uri), true);
  }

  async function createFile(
    photoId: string,
    writeFile: (fileName: string) => Promise<void>,
  ): Promise<void> {
    try {
      await writeFile(getFileName(photoId));
    } catch (error) {
      throw new StorageError(getFileName(photoId), error);
    }
    await loadUri(photoId);
  }

  const fileNames = await photoStorage.listFileNames();
  await Promise.all(
    fileNames
      .filter((fileName) => fileName.startsWith(fileNamePrefix))
      .map((fileName) => loadUri(fileName.slice(fileNamePrefix.length, -FILE_EXTENSION.length))),
  );

  return {
    uriState,
    savePhoto: (photoId, sourceUri) =>
      createFile(photoId, (fileName) => photoStorage.saveFile(fileName, sourceUri)),
    copyPhoto: (sourceId, photoId) =>
      createFile(photoId, (fileName) => photoStorage.copyFile(getFileName(sourceId), fileName)),
    getUploadPart: (photoId) => photoStorage.getUploadPart(getFileName(photoId)),
    async deletePhoto(photoId) {
      uriState.setState((uris) => new Map([...uris].filter(([id]) => id !== photoId)), true);
      await photoStorage.deleteFile(getFileName(photoId));
    },
    async deleteTemporaryFile(uri) {
      await photoStorage.deleteTemporaryFile(uri);
    },
  };
}
