import { applicationOutcomeSchema, canDecideApplications, idParamsSchema } from "@awning/contract";
import { createRouter, defineRoute, describeJsonResponse } from "../http/routing";
import { lockApplication } from "./decision";

export const outcomeRoutes = createRouter();

outcomeRoutes.openapi(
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
    // The lock waits for a decision in progress, such as one whose response the client has lost.
    const { status, approverId, approverName, decidedAt } = await context
      .get("session")
      .runTransaction(({ transaction }) => lockApplication(transaction, id));
    return context.json({ status, approverId, approverName, decidedAt }, 200);
  },
);
