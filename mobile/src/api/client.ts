import { APP_PLATFORM_HEADER, APP_VERSION_HEADER } from "@awning/contract";
import axios, { type AxiosProgressEvent, type AxiosResponse } from "axios";
import { Platform } from "react-native";
import * as z from "zod";
import { APP_VERSION } from "../lib/app-version";
import { AbortError } from "../lib/errors";
import { updateClockOffset } from "../lib/server-clock";
import {
  ApiError,
  hasErrorCode,
  NetworkError,
  SESSION_END_CODES,
  TimeoutError,
  UnreadableResponseError,
  type SessionEndCode,
} from "./api-error";
import { getApiUrl } from "./api-url";
import { parseResponse } from "./parse-response";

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
  /** Rejects with ApiError, NetworkError, UnreadableResponseError or AbortError. */
  sendRequest<Result>(request: ApiRequest<Result>): Promise<Result>;
}

interface ApiClientOptions {
  /** Fixed for the client's lifetime, so no request can be sent under another account. */
  token?: string;
  /** Aborts every current and future request. */
  signal?: AbortSignal;
  onReachabilityResult?: (isReachable: boolean) => void;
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
  const startTimeMs = performance.now();
  function restartTimeout({ upload, loaded }: AxiosProgressEvent): void {
    // Upload progress counts the bytes in the socket's send buffer, which can hold a whole photo.
    const elapsedMs = performance.now() - startTimeMs;
    const drainTimeMs = upload ? loaded / MIN_UPLOAD_BYTES_PER_MS - elapsedMs : 0;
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
        [APP_VERSION_HEADER]: APP_VERSION,
        [APP_PLATFORM_HEADER]: Platform.OS,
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
  } catch (error) {
    if (!controller.signal.aborted && !axios.isAxiosError(error)) throw error;
    // The axios error is not kept as `cause`, because it holds the Authorization header.
    throw controller.signal.aborted
      ? new TimeoutError(`${method} ${path} exceeded REQUEST_TIMEOUT_MS ${REQUEST_TIMEOUT_MS}`)
      : new NetworkError(`${method} ${path} received no response`);
  } finally {
    clearTimeout(timer);
    for (const signal of signals) signal.removeEventListener("abort", abortRequest);
  }
}

/** A cacheable response is skipped: a cache would replay it with its original `Date`. */
function readServerClock({ headers }: AxiosResponse, requestTimeMs: number): void {
  if (String(headers["cache-control"]).includes("no-store"))
    updateClockOffset(String(headers.date), requestTimeMs);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const connection = { baseUrl: getApiUrl(), token: options.token };
  return {
    async sendRequest(request) {
      const signals = [options.signal, request.signal].filter((signal) => signal !== undefined);
      try {
        const requestTimeMs = Date.now();
        const response = await fetchResponse(request, connection, signals);
        const result = parseResponse(response, request);
        readServerClock(response, requestTimeMs);
        options.onReachabilityResult?.(true);
        return result;
      } catch (error) {
        if (signals.some((signal) => signal.aborted)) {
          throw new AbortError(`Request to ${request.path} was aborted`);
        }
        const isFromApi = error instanceof ApiError || error instanceof UnreadableResponseError;
        if (isFromApi || error instanceof NetworkError) options.onReachabilityResult?.(isFromApi);
        if (hasErrorCode(error, ...SESSION_END_CODES)) options.onSessionEnd?.(error.code);
        throw error;
      }
    },
  };
}
