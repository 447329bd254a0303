import type { ErrorCode, ErrorDetails } from "@awning/contract";

/** An error that is sent to the client, with the HTTP status of its `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export function createValidationError(fields: Record<string, string>): ApiError {
  const message = `Invalid fields: ${Object.keys(fields).join(", ")}`;
  return new ApiError("VALIDATION_FAILED", message, { fields });
}

export function createNotFoundError(recordDescription: string): ApiError {
  return new ApiError("NOT_FOUND", `${recordDescription} was not found`);
}

/** DATABASE_UNAVAILABLE is the only code with status 503 that every released app knows. */
export function createUnavailableError(message: string, cause: unknown): ApiError {
  return Object.assign(new ApiError("DATABASE_UNAVAILABLE", message), { cause });
}
