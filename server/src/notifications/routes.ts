import {
  markNotificationsReadRequestSchema,
  notificationPageSchema,
  pageQuerySchema,
  registerDeviceRequestSchema,
} from "@awning/contract";
import { createJsonResponse } from "../http/json-response";
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from "../http/routing";
import { listNotifications, markNotificationsRead, registerDevice } from "./operations";

export const notificationRoutes = createRouter();

notificationRoutes.openapi(
  defineRoute({
    method: "get",
    path: "/notifications",
    summary: "List the user's notifications",
    request: { query: pageQuerySchema },
    responses: { 200: describeJsonResponse(notificationPageSchema, "A page, newest first") },
  }),
  async (context) =>
    createJsonResponse(await listNotifications(context.get("session"), context.req.valid("query"))),
);

notificationRoutes.openapi(
  defineRoute({
    method: "post",
    path: "/notifications/read",
    summary: "Mark some or all notifications as read",
    request: { body: describeJsonBody(markNotificationsReadRequestSchema) },
    responses: { 204: { description: "Marked; unknown ids are ignored" } },
  }),
  async (context) => {
    await markNotificationsRead(context.get("session"), context.req.valid("json"));
    return context.body(null, 204);
  },
);

notificationRoutes.openapi(
  defineRoute({
    method: "post",
    path: "/devices",
    summary: "Register this session's push token",
    request: { body: describeJsonBody(registerDeviceRequestSchema) },
    responses: { 204: { description: "Registered" } },
  }),
  async (context) => {
    await registerDevice(context.get("session"), context.req.valid("json"));
    return context.body(null, 204);
  },
);
