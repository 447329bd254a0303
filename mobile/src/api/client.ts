import { errorResponseSchema, HTTP_STATUS_BY_ERROR_CODE } from "@awning/contract";
import axios, { type AxiosProgressEvent, type AxiosResponse } from "axios";
import * as z from "zod";
import {
  ApiError,
  hasErrorCode,
  NetworkError,
  SESSION_END_CODES,
  TimeoutError,
  type SessionEndCode,
} from "./api-error";
import { getApiUrl } from "./api-url";

export const REQUEST_TIMEOUT_MS = 15_000;
/** About the uplink of a weak 2G signal. */
const MIN_UPLOAD_BYTES_PER_MS = 8;

/** Matches a 204 response only. */
export const noContentSchema = z.undefined();

export interface ApiRequest<Result> {
  method?: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  /** Query parameters. Null and undefined values are omitted. */
  params?: Record<string, string | number | null | undefined>;
  body?: unknown;
  schema: z.ZodType<Result>;
  signal?: AbortSignal;
  /** For a large body: the timeout counts only the time without progress. */
  isLargeTransfer?: boolean;
}

export interface ApiClient {
  /** Rejects with ApiError or NetworkError, unless the request was aborted. */
  sendRequest<Result>(request: ApiRequest<Result>): Promise<Result>;
}

interface ApiClientOptions {
  /** Fixed for the client's lifetime, so no request can be sent under another account. */
  token?: string;
  /** Aborts every current and future request. */
  signal?: AbortSignal;
  onReachabilityResult: (isReachable: boolean) => void;
  onSessionEnd?: (code: SessionEndCode) => void;
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

async function fetchResponse(
  { method = "GET", path, params, body, isLargeTransfer }: ApiRequest<unknown>,
  { baseUrl, token }: { baseUrl: string; token: string | undefined },
  signals: AbortSignal[],
): Promise<AxiosResponse<unknown>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  const startTimeMs = Date.now();
  function restartTimeout({ upload, loaded }: AxiosProgressEvent): void {
    // Upload progress counts the bytes in the socket's send buffer, which can hold a whole photo.
    const drainTimeMs = upload ? loaded / MIN_UPLOAD_BYTES_PER_MS - (Date.now() - startTimeMs) : 0;
    clearTimeout(timer);
    timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS + Math.max(0, drainTimeMs));
  }
  for (const signal of signals) {
    if (signal.aborted) abortRequest();
    signal.addEventListener("abort", abortRequest);
  }
  try {
    return await axios.request<unknown>({
      method,
      url: baseUrl + path,
      params,
      data: body,
      headers: {
        ...(token !== undefined && getAuthorizationHeaders(token)),
        ...(body instanceof FormData && { "Content-Type": "multipart/form-data" }),
      },
      signal: controller.signal,
      validateStatus: null,
      ...(isLargeTransfer && {
        onUploadProgress: restartTimeout,
        onDownloadProgress: restartTimeout,
      }),
    });
  } catch {
    // The axios error is not kept as `cause`, because it holds the Authorization header.
    throw controller.signal.aborted
      ? new TimeoutError(`${method} ${path} exceeded REQUEST_TIMEOUT_MS ${REQUEST_TIMEOUT_MS}`)
      : new NetworkError(`${method} ${path} received no response`);
  } finally {
    clearTimeout(timer);
    for (const signal of signals) signal.removeEventListener("abort", abortRequest);
  }
}

/** A response outside the contract comes from a captive portal or a proxy, not from the API. */
function parseResponse<Result>(
  { status, data }: AxiosResponse<unknown>,
  { path, schema }: ApiRequest<Result>,
): Result {
  if (status < 300) {
    const result = schema.safeParse(status === 204 ? undefined : data);
    if (result.success) return result.data;
  }
  const errorResult = errorResponseSchema.safeParse(data);
  if (errorResult.success) throw new ApiError(errorResult.data);
  const message = `${path} returned status ${status} with a body outside the contract`;
  // A reverse proxy's size limit is permanent, so the upload must not be retried indefinitely.
  throw status === HTTP_STATUS_BY_ERROR_CODE.PAYLOAD_TOO_LARGE
    ? new ApiError({ code: "PAYLOAD_TOO_LARGE", message })
    : new NetworkError(message);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const connection = { baseUrl: getApiUrl(), token: options.token };
  return {
    async sendRequest(request) {
      const signals = [options.signal, request.signal].filter((signal) => signal !== undefined);
      try {
        const result = parseResponse(await fetchResponse(request, connection, signals), request);
        options.onReachabilityResult(true);
        return result;
      } catch (error) {
        if (signals.some((signal) => signal.aborted)) {
          throw new Error(`Request to ${request.path} was aborted`, { cause: error });
        }
        options.onReachabilityResult(error instanceof ApiError);
        if (hasErrorCode(error, ...SESSION_END_CODES)) options.onSessionEnd?.(error.code);
        throw error;
      }
    },
  };
}
