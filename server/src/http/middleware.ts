import { APP_PLATFORM_HEADER, APP_VERSION_HEADER, MAX_APP_HEADER_LENGTH } from "@awning/contract";
import type { Context, HonoRequest, MiddlewareHandler, Next } from "hono";
import { bodyLimit } from "hono/body-limit";
import { Session, type Actor } from "../database/session";
import { hashToken } from "../database/tokens";
import { ApiError } from "../api-error";
import type { HttpEnvironment } from "./environment";

/** Allowance for multipart boundaries, headers and text fields. */
export const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

export type AuthorizationRule = (actor: Actor, request: HonoRequest) => boolean;

/** Logs the path without its query string, which may hold search text or a sign-in code. */
export async function logRequest(context: Context<HttpEnvironment>, next: Next): Promise<void> {
  const startTime = performance.now();
  await next();
  const { logger } = context.get("services");
  const { method, path } = context.req;
  const { status } = context.res;
  const entry = {
    method,
    path,
    status,
    durationMs: Math.round(performance.now() - startTime),
    appVersion: context.req.header(APP_VERSION_HEADER)?.slice(0, MAX_APP_HEADER_LENGTH),
    platform: context.req.header(APP_PLATFORM_HEADER)?.slice(0, MAX_APP_HEADER_LENGTH),
  };
  if (status >= 500) logger.error({ ...entry, err: context.error }, "Request failed");
  else logger.info(entry, "Request completed");
}

export function requireSession(
  isAuthorized?: AuthorizationRule,
): MiddlewareHandler<HttpEnvironment> {
  return async (context, next) => {
    const token = /^Bearer +(\S+)$/i.exec(context.req.header("authorization") ?? "")?.[1];
    if (!token)
      throw new ApiError("SESSION_EXPIRED", "The Authorization header has no Bearer token");
    const session = new Session(
      context.get("services"),
      hashToken(token),
      isAuthorized && ((actor) => isAuthorized(actor, context.req)),
    );
    context.set("session", session);
    if (context.req.method !== "GET") await session.getActor();
    await next();
    // A GET authenticates in its first statement, which saves a round trip. If none ran, as after
    // a validation error, authenticate now: 401 and 403 take precedence over that response.
    if (context.res.status < 500) await session.getActor();
  };
}

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  const createError = (): ApiError =>
    new ApiError("PAYLOAD_TOO_LARGE", `The request body exceeds ${maxBytes} bytes`);
  // `bodyLimit` opens the body as a stream. The server cannot discard the unread part of that
  // stream, so the connection cannot serve another request.
  const limitChunkedBody = bodyLimit({
    maxSize: maxBytes,
    onError: (context) => {
      context.header("Connection", "close");
      throw createError();
    },
  });
  return (context, next) => {
    if (context.req.header("transfer-encoding")) return limitChunkedBody(context, next);
    if (Number(context.req.header("content-length")) > maxBytes) throw createError();
    return next();
  };
}

/** Many clients send a Content-Type with an empty body, which must count as an absent body. */
export async function ignoreEmptyBody(context: Context, next: Next): Promise<void> {
  const { headers } = context.req.raw;
  if (!headers.has("transfer-encoding") && Number(headers.get("content-length")) === 0) {
    headers.delete("content-type");
  }
  await next();
}
