import {
  getAllowedMetricScopes,
  metricScopeSchema,
  metricsQuerySchema,
  metricsSchema,
} from "@awning/contract";
import type { AuthorizationRule } from "../http/middleware";
import { createRouter, defineRoute, describeJsonResponse } from "../http/routing";
import { getMetrics } from "./queries";

/** An absent or invalid `scope` passes here; validation reports the latter. */
const canUseMetricScope: AuthorizationRule = (actor, request) => {
  const scope = metricScopeSchema.options.find((option) => option === request.query("scope"));
  return scope === undefined || scope === "own" || getAllowedMetricScopes(actor).includes(scope);
};

export const metricRoutes = createRouter();

metricRoutes.openapi(
  defineRoute(
    {
      method: "get",
      path: "/metrics",
      summary: "Get the totals, trend and team ranking of a day, week or month",
      request: { query: metricsQuerySchema },
      responses: { 200: describeJsonResponse(metricsSchema, "The figures") },
    },
    canUseMetricScope,
  ),
  async (context) =>
    context.json(await getMetrics(context.get("session"), context.req.valid("query")), 200),
);
