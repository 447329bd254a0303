import type { MiddlewareHandler } from "hono";
import { MemoryStore, type HonoConfigType } from "hono-rate-limiter";
import { ApiError } from "../api-error";
import { getClientAddress } from "../http/client-address";
import type { HttpEnvironment } from "../http/environment";

export const MAX_FAILURES_PER_MINUTE = 100;

/**
 * Limits responses with status 401 or 403 per client address. The library's own middleware also
 * counts requests in progress, which would refuse an office whose staff sign in at the same time.
 */
export function createSignInRateLimiter(): MiddlewareHandler<HttpEnvironment> {
  const failureCounts = new MemoryStore();
  failureCounts.init({ windowMs: 60_000 } as HonoConfigType);
  return async (context, next) => {
    const address = getClientAddress(context);
    const { totalHits = 0, resetTime } = failureCounts.get(address) ?? {};
    const retryDelayMs = (resetTime?.getTime() ?? 0) - Date.now();
    if (totalHits >= MAX_FAILURES_PER_MINUTE && retryDelayMs > 0) {
      context.header("Retry-After", String(Math.ceil(retryDelayMs / 1000)));
      const message = `This address reached ${MAX_FAILURES_PER_MINUTE} failed attempts per minute`;
      throw new ApiError("RATE_LIMITED", message);
    }
    await next();
    if (context.res.status === 401 || context.res.status === 403) failureCounts.increment(address);
  };
}
