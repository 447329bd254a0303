import {
  applicationOutcomeSchema,
  applicationReviewSchema,
  applicationSchema,
  approvalListQuerySchema,
  approvalPageSchema,
  canDecideApplications,
  canOwnStores,
  decisionRequestSchema,
  idParamsSchema,
  submitApplicationRequestSchema,
} from "@awning/contract";
import { createJsonResponse } from "../http/json-response";
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from "../http/routing";
import { decideApplication, getApplicationOutcome } from "./decision";
import { submitApplication, withdrawApplication } from "./owner-operations";
import { getApplicationReview, listApprovals } from "./queries";
import { reviewRoutes } from "./review-routes";

export const applicationRoutes = createRouter();

applicationRoutes.route("/", reviewRoutes);

applicationRoutes.openapi(
  defineRoute(
    {
      method: "post",
      path: "/stores/{id}/applications",
      summary: "Submit a store for approval",
      request: {
        params: idParamsSchema,
        body: { ...describeJsonBody(submitApplicationRequestSchema), required: false },
      },
      responses: {
        200: describeJsonResponse(applicationSchema, "The store has an application with this id"),
        201: describeJsonResponse(applicationSchema, "Submitted"),
      },
    },
    canOwnStores,
  ),
  async (context) => {
    const storeId = context.req.valid("param").id;
    const request = context.req.valid("json");
    const result = await submitApplication(context.get("session"), storeId, request);
    return context.json(result.value, result.isCreated ? 201 : 200);
  },
);

applicationRoutes.openapi(
  defineRoute({
    method: "get",
    path: "/applications/{id}",
    summary: "Get an application with its earlier versions and possible duplicates",
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(applicationReviewSchema, "The application") },
  }),
  async (context) => {
    const { id } = context.req.valid("param");
    return context.json(await getApplicationReview(context.get("session"), id), 200);
  },
);

applicationRoutes.openapi(
  defineRoute({
    method: "post",
    path: "/applications/{id}/withdraw",
    summary: "Withdraw a pending application",
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(applicationSchema, "The withdrawn application") },
  }),
  async (context) => {
    const { id } = context.req.valid("param");
    return context.json(await withdrawApplication(context.get("session"), id), 200);
  },
);

applicationRoutes.openapi(
  defineRoute(
    {
      method: "post",
      path: "/applications/{id}/decision",
      summary: "Approve, return or reject a pending application",
      request: { params: idParamsSchema, body: describeJsonBody(decisionRequestSchema) },
      responses: { 200: describeJsonResponse(applicationSchema, "The decided application") },
    },
    canDecideApplications,
  ),
  async (context) => {
    const { id } = context.req.valid("param");
    const request = context.req.valid("json");
    return context.json(await decideApplication(context.get("session"), id, request), 200);
  },
);

applicationRoutes.openapi(
  defineRoute(
    {
      method: "get",
      path: "/approvals",
      summary: "List the applications that the approver may decide, or has decided",
      request: { query: approvalListQuerySchema },
      responses: { 200: describeJsonResponse(approvalPageSchema, "A page, oldest first") },
    },
    canDecideApplications,
  ),
  async (context) =>
    createJsonResponse(await listApprovals(context.get("session"), context.req.valid("query"))),
);

applicationRoutes.openapi(
  defineRoute(
    {
      method: "get",
      path: "/applications/{id}/outcome",
      summary: "Get an application's status, also after it has closed and is no longer visible",
      request: { params: idParamsSchema },
      responses: { 200: describeJsonResponse(applicationOutcomeSchema, "The outcome") },
    },
    canDecideApplications,
  ),
  async (context) => {
    const { id } = context.req.valid("param");
    return context.json(await getApplicationOutcome(context.get("session"), id), 200);
  },
);
