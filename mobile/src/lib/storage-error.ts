import { DiagnosticError } from "./errors";

/** A write to the phone's storage failed, usually because it is full. */
export class StorageError extends DiagnosticError {
  override name = "StorageError";

  constructor(target: string, cause: unknown) {
    super(`Cannot write ${target}`, { cause });
  }
}
