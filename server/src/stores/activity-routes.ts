import {
  createNoteRequestSchema,
  idParamsSchema,
  markUpdatesSeenRequestSchema,
  storeNoteSchema,
  storeOwnershipSchema,
} from "@awning/contract";
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from "../http/routing";
import { createNote, markUpdatesSeen } from "./activity-operations";
import { getStoreOwnership } from "./queries";

export const storeActivityRoutes = createRouter();

storeActivityRoutes.openapi(
  defineRoute({
    method: "post",
    path: "/stores/{id}/notes",
    summary: "Add a note to a store, as its owner or their leader",
    request: { params: idParamsSchema, body: describeJsonBody(createNoteRequestSchema) },
    responses: {
      200: describeJsonResponse(storeNoteSchema, "The store already has a note with this id"),
      201: describeJsonResponse(storeNoteSchema, "Added"),
    },
  }),
  async (context) => {
    const { id } = context.req.valid("param");
    const result = await createNote(context.get("session"), id, context.req.valid("json"));
    return context.json(result.value, result.isCreated ? 201 : 200);
  },
);

storeActivityRoutes.openapi(
  defineRoute({
    method: "post",
    path: "/store-updates/seen",
    summary: "Mark updates of the user's stores as seen",
    request: { body: describeJsonBody(markUpdatesSeenRequestSchema) },
    responses: { 204: { description: "None of these updates is unseen" } },
  }),
  async (context) => {
    await markUpdatesSeen(context.get("session"), context.req.valid("json").ids);
    return context.body(null, 204);
  },
);

storeActivityRoutes.openapi(
  defineRoute({
    method: "get",
    path: "/stores/{id}/ownership",
    summary: "Tell a previous owner whether a store was transferred or no longer exists",
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(storeOwnershipSchema, "Also for an unknown id") },
  }),
  async (context) => {
    const { id } = context.req.valid("param");
    return context.json(await getStoreOwnership(context.get("session"), id), 200);
  },
);
