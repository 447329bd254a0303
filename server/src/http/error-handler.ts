import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from "@awning/contract";
import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import { ApiError, createUnavailableError, createValidationError } from "../api-error";
import type { HttpEnvironment } from "./environment";

const ERROR_CODE_BY_HTTP_STATUS: Partial<Record<number, ErrorCode>> = {
  403: "FORBIDDEN",
  415: "UNSUPPORTED_MEDIA_TYPE",
};

/** A full disk, an exceeded quota and a read-only file system. */
const STORAGE_ERROR_CODES: unknown[] = ["ENOSPC", "EDQUOT", "EROFS"];

export function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if ("code" in error && STORAGE_ERROR_CODES.includes(error.code)) {
    return createUnavailableError("UPLOAD_DIRECTORY or TMPDIR is not writable", error);
  }
  if (error instanceof HTTPException && error.status === 400) {
    return createValidationError({ body: error.message });
  }
  const code = error instanceof HTTPException && ERROR_CODE_BY_HTTP_STATUS[error.status];
  return code
    ? new ApiError(code, error.message)
    : new ApiError("INTERNAL_ERROR", "Unexpected server error");
}

export function handleError(error: Error, context: Context<HttpEnvironment>): Response {
  // A connection lost during an upload is routine on a mobile network, not a server error.
  const isUploadAborted = error === context.env.incoming.errored;
  const { code, message, details } = isUploadAborted
    ? createValidationError({ body: "The connection closed before the end of the body" })
    : convertToApiError(error);
  return context.json({ code, message, details }, HTTP_STATUS_BY_ERROR_CODE[code]);
}
