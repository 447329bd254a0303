import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode } from "@awning/contract";
import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import { ApiError, createValidationError } from "../api-error";
import type { HttpEnvironment } from "./environment";

const ERROR_CODE_BY_HTTP_STATUS: Partial<Record<number, ErrorCode>> = {
  403: "FORBIDDEN",
  415: "UNSUPPORTED_MEDIA_TYPE",
};

export function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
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
