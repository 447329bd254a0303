import { DiagnosticError } from "./errors";

/** A write to the phone's storage failed, usually because it is full. */
export class StorageError extends DiagnosticError {
  override name = "StorageError";

  constructor(key: string, cause: unknown) {
    super(`Cannot write key ${key}`, { cause });
  }
}
