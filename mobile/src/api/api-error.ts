import type { CompanySignInError, ErrorCode, ErrorDetails, ErrorResponse } from "@awning/contract";

/** The server refused the request with one of the contract's error codes. */
export class ApiError extends Error {
  override name = "ApiError";
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor({ code, message, details = {} }: ErrorResponse) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** No valid response arrived. The server may or may not have applied the request. */
export class NetworkError extends Error {
  override name = "NetworkError";
}

export class TimeoutError extends NetworkError {
  override name = "TimeoutError";
}

export type AuthSessionErrorCode = CompanySignInError | "CODE_EXPIRED";

/** Company sign-in returned from the browser without a valid code. */
export class AuthSessionError extends Error {
  override name = "AuthSessionError";
  readonly code: AuthSessionErrorCode;

  constructor(code: AuthSessionErrorCode) {
    super(`Company sign-in ended with ${code}`);
    this.code = code;
  }
}

export const SESSION_END_CODES = ["SESSION_EXPIRED", "ACCOUNT_DEACTIVATED"] as const;
export type SessionEndCode = (typeof SESSION_END_CODES)[number];

export function hasErrorCode<Code extends ErrorCode>(
  error: unknown,
  ...codes: readonly Code[]
): error is ApiError & { code: Code } {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** True if the server responded, and the same request may succeed later. */
export function isTransientApiError(error: unknown): boolean {
  return hasErrorCode(error, "RATE_LIMITED", "INTERNAL_ERROR", "DATABASE_UNAVAILABLE");
}
