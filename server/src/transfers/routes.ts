import { canManageTeam, transferListSchema, transferRequestSchema } from "@awning/contract";
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from "../http/routing";
import { transferStores } from "./operations";

export const transferRoutes = createRouter();

transferRoutes.openapi(
  defineRoute(
    {
      method: "post",
      path: "/transfers",
      summary: "Transfer stores to a member of the leader's team",
      request: { body: describeJsonBody(transferRequestSchema) },
      responses: {
        200: describeJsonResponse(transferListSchema, "This batchId was already applied"),
        201: describeJsonResponse(transferListSchema, "One record per store"),
      },
    },
    canManageTeam,
  ),
  async (context) => {
    const result = await transferStores(context.get("session"), context.req.valid("json"));
    return context.json({ items: result.value }, result.isCreated ? 201 : 200);
  },
);
