import {
  canOwnStores,
  duplicateCheckBatchRequestSchema,
  duplicateCheckListSchema,
  duplicateCheckRequestSchema,
  duplicateCheckSchema,
} from "@awning/contract";
import { rateLimiter } from "hono-rate-limiter";
import { ApiError } from "../api-error";
import type { HttpEnvironment } from "../http/environment";
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from "../http/routing";
import { checkDuplicates, checkOwnStores } from "./queries";

/** Enough for typing, and too few to enumerate the phone numbers of colleagues' stores. */
export const MAX_CHECKS_PER_MINUTE = 120;

const limitChecks = rateLimiter<HttpEnvironment>({
  windowMs: 60_000,
  limit: MAX_CHECKS_PER_MINUTE,
  keyGenerator: async (context) => (await context.get("session").getActor()).id,
  handler: () => {
    const message = `The user exceeded ${MAX_CHECKS_PER_MINUTE} duplicate checks per minute`;
    throw new ApiError("RATE_LIMITED", message);
  },
});

export const duplicateRoutes = createRouter();

duplicateRoutes.openapi(
  defineRoute(
    {
      method: "post",
      path: "/stores/duplicate-check",
      summary: "Find the values that a colleague's pending, active or suspended store also has",
      middleware: limitChecks,
      request: { body: describeJsonBody(duplicateCheckRequestSchema) },
      responses: { 200: describeJsonResponse(duplicateCheckSchema, "The matching fields") },
    },
    canOwnStores,
  ),
  async (context) =>
    context.json(await checkDuplicates(context.get("session"), context.req.valid("json")), 200),
);

duplicateRoutes.openapi(
  defineRoute(
    {
      method: "post",
      path: "/stores/duplicate-check/batch",
      summary: "Run the duplicate check on the saved fields and photos of the user's stores",
      middleware: limitChecks,
      request: { body: describeJsonBody(duplicateCheckBatchRequestSchema) },
      responses: {
        200: describeJsonResponse(duplicateCheckListSchema, "Those that the user owns"),
      },
    },
    canOwnStores,
  ),
  async (context) => {
    const { ids } = context.req.valid("json");
    return context.json({ items: await checkOwnStores(context.get("session"), ids) }, 200);
  },
);
