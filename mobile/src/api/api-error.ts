import type { CompanySignInError, ErrorCode, ErrorDetails, ErrorResponse } from "@awning/contract";
import { DiagnosticError, ExpectedError } from "../lib/errors";

/** UNKNOWN_CODE stands for a later server's code whose HTTP status has no generic code. */
export type ApiErrorCode = ErrorCode | "UNKNOWN_CODE";

/** The server refused the request. */
export class ApiError extends ExpectedError {
  override name = "ApiError";
  readonly code: ApiErrorCode;
  readonly details: ErrorDetails;

  constructor({
    code,
    message,
    details = {},
  }: Omit<ErrorResponse, "code"> & { code: ApiErrorCode }) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** No valid response arrived. The server may or may not have applied the request. */
export class NetworkError extends ExpectedError {
  override name = "NetworkError";
}

export class TimeoutError extends NetworkError {
  override name = "TimeoutError";
}

/** A proxy responded that it cannot reach the API. */
export class GatewayError extends NetworkError {
  override name = "GatewayError";
}

/** The API applied the request, but this version of the app cannot read the response. */
export class UnreadableResponseError extends DiagnosticError {
  override name = "UnreadableResponseError";
}

export type AuthSessionErrorCode = CompanySignInError | "CODE_EXPIRED" | "BROWSER_LEFT";

/** Company sign-in returned from the browser without a valid code. */
export class AuthSessionError extends ExpectedError {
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
