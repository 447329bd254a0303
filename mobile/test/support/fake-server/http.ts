import {
  getFieldErrors,
  HTTP_STATUS_BY_ERROR_CODE,
  SERVER_VERSION_HEADER,
  type ErrorCode,
} from "@awning/contract";
import axios, { AxiosError } from "axios";
import { ZodError } from "zod";

/** A route handler throws this to send an error response. */
export class HttpError extends Error {
  code: ErrorCode;
  details: unknown;

  constructor(code: ErrorCode, details = undefined) {
    super(`Fake server returned ${code}`);
    this.code = code;
    this.details = details;
  }
}

/** "lostResponse" and "lateResponse" commit the request; the second then never responds. */
export type Failure =
  ErrorCode | "networkError" | "timeout" | "lostResponse" | "lateResponse" | "captivePortal";

function createErrorResponse({ code, message, details }: HttpError) {
  return { status: HTTP_STATUS_BY_ERROR_CODE[code], data: { code, message, details } };
}

function waitForAbort(signal: AbortSignal) {
  return new Promise((_, reject) => {
    if (signal.aborted) reject(new Error("Request aborted"));
    signal.addEventListener("abort", () => reject(new Error("Request aborted")));
  });
}

function parseBody(data) {
  if (data instanceof FormData) return { id: data.getAll("id")[0], file: data.getAll("file")[0] };
  return data ? JSON.parse(data) : undefined;
}

/** Replaces axios's transport, so the app's own client, validation and timeouts still run. */
export function createHttpServer({
  authenticateToken,
  isReachable,
  getLatencyMs,
  getTimeMs = Date.now,
}) {
  const routes = [];
  const requests = [];
  const failureRules = new Set<{
    route: string;
    failure: Failure;
    count: number;
    skipCount: number;
  }>();
  const responseGates = new Map<string, Promise<void>>();

  function takeFailure(route: string) {
    const rule = [...failureRules].find((candidate) => [route, "*"].includes(candidate.route));
    if (!rule || rule.skipCount-- > 0) return undefined;
    if (--rule.count === 0) failureRules.delete(rule);
    return rule.failure;
  }

  async function runHandler({ handler, isPublic }, request) {
    try {
      const user = isPublic ? undefined : authenticateToken(request.token);
      const data = await handler({ ...request, user });
      const headers = {
        date: new Date(getTimeMs()).toUTCString(),
        "cache-control": "no-store",
        [SERVER_VERSION_HEADER.toLowerCase()]: "1.1.0",
      };
      return { status: data === undefined ? 204 : 200, headers, data: JSON.stringify(data) ?? "" };
    } catch (error) {
      if (error instanceof HttpError) return createErrorResponse(error);
      if (error instanceof ZodError) {
        return createErrorResponse(
          new HttpError("VALIDATION_FAILED", { fields: getFieldErrors(error) }),
        );
      }
      console.error(`Handler of ${request.route} threw`, error);
      return createErrorResponse(new HttpError("INTERNAL_ERROR"));
    }
  }

  axios.defaults.adapter = async (config) => {
    if (!isReachable()) throw new AxiosError("Network Error");
    const url = new URL(axios.getUri(config));
    const requestLine = `${config.method.toUpperCase()} ${url.pathname}`;
    const definition = routes.findLast(({ pattern }) => pattern.test(requestLine));
    if (!definition) return createErrorResponse(new HttpError("NOT_FOUND"));
    const request = {
      route: definition.route,
      params: { ...definition.pattern.exec(requestLine).groups },
      query: Object.fromEntries(url.searchParams),
      body: parseBody(config.data),
      headers: config.headers.toJSON(),
      token: config.headers.Authorization?.replace("Bearer ", ""),
    };
    requests.push(request);

    const failure = takeFailure(request.route);
    if (failure === "networkError") throw new AxiosError("Network Error");
    if (failure === "timeout") return waitForAbort(config.signal);
    if (failure === "captivePortal") return { status: 200, data: "<html>Wi-Fi sign-in</html>" };
    if (failure in HTTP_STATUS_BY_ERROR_CODE) return createErrorResponse(new HttpError(failure));

    const gate = responseGates.get(request.route);
    responseGates.delete(request.route);
    const response = await runHandler(definition, request);
    if (failure === "lateResponse") return waitForAbort(config.signal);
    if (getLatencyMs() > 0) await new Promise((resolve) => setTimeout(resolve, getLatencyMs()));
    if (gate) await Promise.race([gate, waitForAbort(config.signal)]);
    if (failure === "lostResponse") throw new AxiosError("Network Error");
    return response;
  };

  return {
    /**
     * `route` is like "GET /stores/:id"; a later route replaces an earlier one. `handler` receives
     * `{ user, params, query, body, token }` and returns the JSON body, or undefined for 204.
     */
    addRoute(route: string, handler, { isPublic = false } = {}) {
      const pattern = new RegExp(`^${route.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
      routes.push({ route, pattern, handler, isPublic });
    },
    /** Returns the received requests, of one route or of all. */
    getRequests: (route?: string) =>
      requests.filter((request) => !route || request.route === route),
    clearRequests() {
      requests.length = 0;
    },
    /** Fails `count` requests to `route` ("*" for any), after letting `skipCount` succeed. */
    failRequests(route: string, failure: Failure, { count = 1, skipCount = 0 } = {}) {
      failureRules.add({ route, failure, count, skipCount });
    },
    clearFailures: () => failureRules.clear(),
    /** Handles the next request to `route` at once, but responds when the result is called. */
    delayResponse(route: string): () => void {
      let releaseResponse;
      responseGates.set(route, new Promise((resolve) => (releaseResponse = resolve)));
      return releaseResponse;
    },
  };
}
