import {
  errorResponseSchema,
  HTTP_STATUS_BY_ERROR_CODE,
  SERVER_VERSION_HEADER,
} from "@awning/contract";
import type { AxiosResponse } from "axios";
import * as z from "zod";
import {
  ApiError,
  GatewayError,
  NetworkError,
  UnreadableResponseError,
  type ApiErrorCode,
} from "./api-error";

/** Network Authentication Required (RFC 6585). */
const CAPTIVE_PORTAL_STATUS = 511;

/** Each of these stands for any unknown code that has the same HTTP status. */
const GENERIC_ERROR_CODES = [
  "VALIDATION_FAILED",
  "SESSION_EXPIRED",
  "FORBIDDEN",
  "NOT_FOUND",
  "PAYLOAD_TOO_LARGE",
  "UNSUPPORTED_MEDIA_TYPE",
  "RATE_LIMITED",
  "DATABASE_UNAVAILABLE",
] as const;

const errorBodySchema = errorResponseSchema.extend({
  code: z.string(),
  details: errorResponseSchema.shape.details.catch(undefined),
});

function getGenericErrorCode(status: number): ApiErrorCode {
  return (
    GENERIC_ERROR_CODES.find((code) => HTTP_STATUS_BY_ERROR_CODE[code] === status) ??
    (status >= 500 ? "INTERNAL_ERROR" : "UNKNOWN_CODE")
  );
}

/** For a response that comes from a captive portal or a proxy, not from the API. */
function createIntermediaryError(status: number, path: string): Error {
  const message = `${path} returned status ${status} with a body outside the contract`;
  // A reverse proxy's size limit is permanent, so the upload must not be retried indefinitely.
  if (status === HTTP_STATUS_BY_ERROR_CODE.PAYLOAD_TOO_LARGE)
    return new ApiError({ code: "PAYLOAD_TOO_LARGE", message });
  return status >= 500 && status !== CAPTIVE_PORTAL_STATUS
    ? new GatewayError(message)
    : new NetworkError(message);
}

/** A body outside the contract comes from a later server only if the response has its header. */
function isFromServer({ headers }: AxiosResponse<unknown>): boolean {
  return headers[SERVER_VERSION_HEADER.toLowerCase()] !== undefined;
}

/** Returns the validated body, or throws ApiError, NetworkError or UnreadableResponseError. */
export function parseResponse<Result>(
  response: AxiosResponse<unknown>,
  { path, schema }: { path: string; schema: z.ZodType<Result> },
): Result {
  const { status, data } = response;
  if (status < 300) {
    const result = schema.safeParse(status === 204 ? undefined : data);
    if (result.success) return result.data;
    // axios leaves a body that is not JSON as a string.
    if (typeof data !== "object" || !isFromServer(response))
      throw createIntermediaryError(status, path);
    const fieldPath = ["body", ...(result.error.issues[0]?.path ?? [])].join(".");
    throw new UnreadableResponseError(`${fieldPath} of ${path} is outside the contract`);
  }
  const body = errorBodySchema.safeParse(data).data;
  const knownCode = errorResponseSchema.shape.code.safeParse(body?.code).data;
  if (!body || !(knownCode ?? isFromServer(response))) throw createIntermediaryError(status, path);
  throw new ApiError({ ...body, code: knownCode ?? getGenericErrorCode(status) });
}
