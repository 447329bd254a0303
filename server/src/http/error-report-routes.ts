import { errorReportRequestSchema } from "@awning/contract";
import type { Context, MiddlewareHandler } from "hono";
import { rateLimiter } from "hono-rate-limiter";
import { ApiError } from "../api-error";
import { getClientAddress } from "./client-address";
import type { HttpEnvironment } from "./environment";
import { createRouter, definePublicRoute, describeJsonBody, type Router } from "./routing";

export const MAX_REQUESTS_PER_MINUTE = { address: 10, process: 30 };

function limitRequestRate(
  scope: keyof typeof MAX_REQUESTS_PER_MINUTE,
  getKey: (context: Context<HttpEnvironment>) => string,
): MiddlewareHandler<HttpEnvironment> {
  const limit = MAX_REQUESTS_PER_MINUTE[scope];
  return rateLimiter<HttpEnvironment>({
    windowMs: 60_000,
    limit,
    keyGenerator: getKey,
    handler: () => {
      throw new ApiError("RATE_LIMITED", `This ${scope} reached ${limit} requests per minute`);
    },
  });
}

/** The route is public, because the app can crash before anyone has signed in. */
export function createErrorReportRoutes(): Router {
  const routes = createRouter();
  routes.openapi(
    definePublicRoute({
      method: "post",
      path: "/error-reports",
      summary: "Write the app's unexpected errors to the server's log",
      middleware: [
        limitRequestRate("address", getClientAddress),
        limitRequestRate("process", () => "process"),
      ],
      request: { body: describeJsonBody(errorReportRequestSchema) },
      responses: { 204: { description: "Logged" } },
    }),
    (context) => {
      const { logger } = context.get("services");
      for (const report of context.req.valid("json").reports) {
        logger.error({ report }, "App error reported");
      }
      return context.body(null, 204);
    },
  );
  return routes;
}
