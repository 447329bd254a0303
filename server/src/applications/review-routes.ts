import {
  applicationClaimSchema,
  canDecideApplications,
  claimNextRequestSchema,
  claimNextResponseSchema,
  idParamsSchema,
  queuePositionSchema,
  recentReasonsSchema,
} from "@awning/contract";
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from "../http/routing";
import { claimApplication, claimNextApplication, releaseClaim } from "./claims";
import { getRecentReasons } from "./queries";
import { getQueuePosition } from "./queue-position";

export const reviewRoutes = createRouter();

reviewRoutes.openapi(
  defineRoute(
    {
      method: "post",
      path: "/applications/{id}/claim",
      summary: "Claim a pending application for 3 minutes, or renew the claim",
      request: { params: idParamsSchema },
      responses: {
        200: describeJsonResponse(applicationClaimSchema, "The claim, which may be another user's"),
      },
    },
    canDecideApplications,
  ),
  async (context) => {
    const { id } = context.req.valid("param");
    return context.json(await claimApplication(context.get("session"), id), 200);
  },
);

reviewRoutes.openapi(
  defineRoute(
    {
      method: "delete",
      path: "/applications/{id}/claim",
      summary: "Release the user's claim",
      request: { params: idParamsSchema },
      responses: { 204: { description: "The user holds no claim on the application" } },
    },
    canDecideApplications,
  ),
  async (context) => {
    await releaseClaim(context.get("session"), context.req.valid("param").id);
    return context.body(null, 204);
  },
);

reviewRoutes.openapi(
  defineRoute(
    {
      method: "post",
      path: "/approvals/claim-next",
      summary: "Claim the next pending application that no other approver has claimed",
      request: { body: { ...describeJsonBody(claimNextRequestSchema), required: false } },
      responses: { 200: describeJsonResponse(claimNextResponseSchema, "Its id, or null") },
    },
    canDecideApplications,
  ),
  async (context) => {
    const { previousId } = context.req.valid("json");
    const applicationId = await claimNextApplication(context.get("session"), previousId);
    return context.json({ applicationId }, 200);
  },
);

reviewRoutes.openapi(
  defineRoute(
    {
      method: "get",
      path: "/approvals/recent-reasons",
      summary: "Get the approver's latest distinct reasons for returning and for rejecting",
      responses: { 200: describeJsonResponse(recentReasonsSchema, "The reasons, newest first") },
    },
    canDecideApplications,
  ),
  async (context) => context.json(await getRecentReasons(context.get("session")), 200),
);

reviewRoutes.openapi(
  defineRoute({
    method: "get",
    path: "/applications/{id}/queue-position",
    summary: "Get the number of older pending applications and the usual decision time",
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(queuePositionSchema, "The position") },
  }),
  async (context) => {
    const { id } = context.req.valid("param");
    return context.json(await getQueuePosition(context.get("session"), id), 200);
  },
);
