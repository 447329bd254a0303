import { healthSchema } from "@awning/contract";
import { sql } from "kysely";
import { createRouter, definePublicRoute, describeJsonResponse } from "./routing";

export const healthRoutes = createRouter();

healthRoutes.openapi(
  definePublicRoute({
    method: "get",
    path: "/health",
    summary: "Check the server and its database",
    responses: { 200: describeJsonResponse(healthSchema, "The database responds") },
  }),
  async (context) => {
    await sql`select 1`.execute(context.get("services").requestDatabase);
    return context.json({ status: "ok" as const }, 200);
  },
);
