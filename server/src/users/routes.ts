import { canManageTeam, idParamsSchema, userListSchema } from "@awning/contract";
import type { MiddlewareHandler } from "hono";
import { etag } from "hono/etag";
import type { HttpEnvironment } from "../http/environment";
import { createJpegResponse, JPEG_RESPONSE } from "../http/jpeg-response";
import { createRouter, defineRoute, describeJsonResponse } from "../http/routing";
import { readDirectory } from "./directory";
import { listTeamMembers, readAvatar } from "./queries";

export const userRoutes = createRouter();

userRoutes.openapi(
  defineRoute({
    method: "get",
    path: "/directory",
    summary: "List active staff",
    middleware: etag() as MiddlewareHandler<HttpEnvironment>,
    responses: {
      200: describeJsonResponse(userListSchema, "Ordered by team, then by name"),
      304: { description: "If-None-Match has the current ETag" },
    },
  }),
  async (context) => {
    const { version, json } = await readDirectory(context.get("session"));
    const headers = {
      "Content-Type": "application/json",
      "Cache-Control": "private, no-cache",
      ETag: `"${version}"`,
    };
    return new Response(json, { headers });
  },
);

userRoutes.openapi(
  defineRoute(
    {
      method: "get",
      path: "/team/members",
      summary: "List the leader's team, deactivated members included",
      responses: { 200: describeJsonResponse(userListSchema, "Ordered by name") },
    },
    canManageTeam,
  ),
  async (context) => context.json({ items: await listTeamMembers(context.get("session")) }, 200),
);

userRoutes.openapi(
  defineRoute({
    method: "get",
    path: "/users/{id}/avatar",
    summary: "Get a user's avatar",
    request: { params: idParamsSchema },
    responses: { 200: JPEG_RESPONSE },
  }),
  async (context) => {
    const content = await readAvatar(context.get("session"), context.req.valid("param").id);
    return createJpegResponse(content, "private, no-cache");
  },
);
