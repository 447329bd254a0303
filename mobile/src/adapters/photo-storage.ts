import { Directory, File, Paths } from "expo-file-system";

/** Durable storage for the files of photos that are not uploaded yet. */
export interface PhotoStorage {
  /** Takes ownership of the temporary file at `sourceUri`. */
  saveFile(fileName: string, sourceUri: string): Promise<void>;
  /** Does nothing if the file `sourceName` is missing. */
  copyFile(sourceName: string, fileName: string): Promise<void>;
  /** Resolves to a URI that an image view can show, or null if the file is missing. */
  getFileUri(fileName: string): Promise<string | null>;
  /** Resolves to a value for `FormData.append`, or null if the file is missing. */
  getUploadPart(fileName: string): Promise<Blob | null>;
  /** Succeeds if the file is missing. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Deletes the copy that the picker made of a photo. */
  deleteTemporaryFile(uri: string): Promise<void>;
}

/**
 * Uses the document directory, because the system may clear the cache directory. Callers persist
 * file names only: an iOS update changes the directory's absolute path.
 */
export function createFilePhotoStorage(): PhotoStorage {
  const directory = new Directory(Paths.document, "draft-photos");

  function findFile(fileName: string): File | null {
    const file = new File(directory, fileName);
    return file.exists ? file : null;
  }

  return {
    async saveFile(fileName, sourceUri) {
      directory.create({ idempotent: true });
      await new File(sourceUri).move(new File(directory, fileName));
    },
    async copyFile(sourceName, fileName) {
      await findFile(sourceName)?.copy(new File(directory, fileName));
    },
    getFileUri: (fileName) => Promise.resolve(findFile(fileName)?.uri ?? null),
    getUploadPart(fileName) {
      const file = findFile(fileName);
      // React Native's FormData streams a `{ uri }` part from disk; the DOM types do not model it.
      const part = file && { uri: file.uri, name: fileName, type: "image/jpeg" };
      return Promise.resolve(part as Blob | null);
    },
    deleteFile(fileName) {
      findFile(fileName)?.delete();
      return Promise.resolve();
    },
    listFileNames: () =>
      Promise.resolve(directory.exists ? directory.list().map((entry) => entry.name) : []),
    deleteTemporaryFile(uri) {
      // For a file of unknown type, Android's picker returns the URI of the user's original.
      if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
      return Promise.resolve();
    },
  };
}
