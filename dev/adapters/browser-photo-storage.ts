import type { PhotoStorage } from "@awning/mobile/src/adapters/photo-storage";

const DATABASE_NAME = "awning";
const OBJECT_STORE_NAME = "draft-photos";

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(OBJECT_STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error("indexedDB.open failed", { cause: request.error }));
  });
}

/** Keeps photos in IndexedDB, so that they survive a reload of the development preview. */
export function createBrowserPhotoStorage(): PhotoStorage {
  const databasePromise = openDatabase();
  const objectUrlByFileName = new Map<string, string>();

  async function runTransaction<Result>(
    mode: IDBTransactionMode,
    createRequest: (objectStore: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    const transaction = (await databasePromise).transaction(OBJECT_STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(OBJECT_STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () =>
        reject(new Error("IndexedDB transaction aborted", { cause: transaction.error }));
    });
  }

  async function readBlob(fileName: string): Promise<Blob | null> {
    const value: unknown = await runTransaction("readonly", (files) => files.get(fileName));
    return value instanceof Blob ? value : null;
  }

  return {
    async saveFile(fileName, sourceUri) {
      const blob = await (await fetch(sourceUri)).blob();
      await runTransaction("readwrite", (files) => files.put(blob, fileName));
      objectUrlByFileName.set(fileName, sourceUri);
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
      await runTransaction("readwrite", (files) => files.delete(fileName));
      const objectUrl = objectUrlByFileName.get(fileName);
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      objectUrlByFileName.delete(fileName);
    },
    async listFileNames() {
      const keys = await runTransaction("readonly", (files) => files.getAllKeys());
      return keys.filter((key) => typeof key === "string");
    },
    deleteTemporaryFile(uri) {
      URL.revokeObjectURL(uri);
      return Promise.resolve();
    },
  };
}
