/** A write to the phone's storage failed, usually because it is full. */
export class StorageError extends Error {
  override name = "StorageError";

  constructor(key: string, cause: unknown) {
    super(`Cannot write key ${key}`, { cause });
  }
}
