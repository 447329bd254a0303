import type { PhotoStorage } from "@awning/mobile/src/adapters/photo-storage";
import { createStore, del, get, keys, set } from "idb-keyval";

/** Keeps photos in IndexedDB, so that they survive a reload of the development preview. */
export function createBrowserPhotoStorage(): PhotoStorage {
  const store = createStore("awning", "draft-photos");
  const objectUrlByFileName = new Map<string, string>();

  async function readBlob(fileName: string): Promise<Blob | null> {
    return (await get<Blob>(fileName, store)) ?? null;
  }

  return {
    async saveFile(fileName, sourceUri) {
      const blob = await (await fetch(sourceUri)).blob();
      await set(fileName, blob, store);
      objectUrlByFileName.set(fileName, sourceUri);
    },
    async copyFile(sourceName, fileName) {
      const blob = await readBlob(sourceName);
      if (blob) await set(fileName, blob, store);
    },
    async getFileUri(fileName) {
      const blob = await readBlob(fileName);
      if (!blob) return null;
      const objectUrl = objectUrlByFileName.get(fileName) ?? URL.createObjectURL(blob);
      objectUrlByFileName.set(fileName, objectUrl);
      return objectUrl;
    },
    getUploadPart: readBlob,
    async deleteFile(fileName) {
      await del(fileName, store);
      const objectUrl = objectUrlByFileName.get(fileName);
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      objectUrlByFileName.delete(fileName);
    },
    listFileNames: () => keys<string>(store),
    deleteTemporaryFile(uri) {
      URL.revokeObjectURL(uri);
      return Promise.resolve();
    },
  };
}
