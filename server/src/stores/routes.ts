import {
  canManageTeam,
  canOwnStores,
  configSchema,
  createStoreRequestSchema,
  deleteStoreQuerySchema,
  idParamsSchema,
  restoreStoreRequestSchema,
  storeCountsSchema,
  storeDetailSchema,
  storeFilterQuerySchema,
  storeListQuerySchema,
  storePageSchema,
  updateStoreRequestSchema,
} from "@awning/contract";
import { duplicateRoutes } from "../duplicates/routes";
import type { AuthorizationRule } from "../http/middleware";
import { createJsonResponse } from "../http/json-response";
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from "../http/routing";
import { getConfig } from "./lookup-values";
import {
  createStore,
  deleteStore,
  restoreStore,
  setStoreArchived,
  updateStore,
} from "./operations";
import { countStores, getStoreDetail, listStores } from "./queries";

const canUseStoreScope: AuthorizationRule = (actor, request) =>
  request.query("scope") !== "team" || canManageTeam(actor);

export const storeRoutes = createRouter();

storeRoutes.route("/", duplicateRoutes);

storeRoutes.openapi(
  defineRoute({
    method: "get",
    path: "/config",
    summary: "Get the company time zone and the current categories and districts",
    responses: { 200: describeJsonResponse(configSchema, "The configuration") },
  }),
  async (context) => context.json(await getConfig(context.get("session")), 200),
);

storeRoutes.openapi(
  defineRoute(
    {
      method: "get",
      path: "/stores",
      summary: "List the user's or the team's stores",
      request: { query: storeListQuerySchema },
      responses: { 200: describeJsonResponse(storePageSchema, "A page of stores") },
    },
    canUseStoreScope,
  ),
  async (context) =>
    createJsonResponse(await listStores(context.get("session"), context.req.valid("query"))),
);

storeRoutes.openapi(
  defineRoute(
    {
      method: "get",
      path: "/stores/counts",
      summary: "Count the stores that match a filter, by status",
      request: { query: storeFilterQuerySchema },
      responses: { 200: describeJsonResponse(storeCountsSchema, "The counts") },
    },
    canUseStoreScope,
  ),
  async (context) =>
    context.json(await countStores(context.get("session"), context.req.valid("query")), 200),
);

storeRoutes.openapi(
  defineRoute({
    method: "get",
    path: "/stores/{id}",
    summary: "Get a store with its applications and timeline",
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(storeDetailSchema, "The store") },
  }),
  async (context) =>
    createJsonResponse(await getStoreDetail(context.get("session"), context.req.valid("param").id)),
);

storeRoutes.openapi(
  defineRoute(
    {
      method: "post",
      path: "/stores",
      summary: "Create a draft store",
      request: { body: describeJsonBody(createStoreRequestSchema) },
      responses: {
        200: describeJsonResponse(storeDetailSchema, "The user already owns a store with this id"),
        201: describeJsonResponse(storeDetailSchema, "Created"),
      },
    },
    canOwnStores,
  ),
  async (context) => {
    const result = await createStore(context.get("session"), context.req.valid("json"));
    return context.json(result.value, result.isCreated ? 201 : 200);
  },
);

storeRoutes.openapi(
  defineRoute({
    method: "put",
    path: "/stores",
    summary: "Replace a store's fields",
    request: { body: describeJsonBody(updateStoreRequestSchema) },
    responses: { 200: describeJsonResponse(storeDetailSchema, "The store") },
  }),
  async (context) =>
    context.json(await updateStore(context.get("session"), context.req.valid("json")), 200),
);

storeRoutes.openapi(
  defineRoute({
    method: "delete",
    path: "/stores/{id}",
    summary: "Delete a store that was never submitted",
    request: { params: idParamsSchema, query: deleteStoreQuerySchema },
    responses: { 204: { description: "Deleted" } },
  }),
  async (context) => {
    const { syncVersion } = context.req.valid("query");
    await deleteStore(context.get("session"), context.req.valid("param").id, syncVersion);
    return context.body(null, 204);
  },
);

storeRoutes.openapi(
  defineRoute({
    method: "post",
    path: "/stores/{id}/restore",
    summary: "Restore a store's approved fields and photos",
    request: { params: idParamsSchema, body: describeJsonBody(restoreStoreRequestSchema) },
    responses: { 200: describeJsonResponse(storeDetailSchema, "The store") },
  }),
  async (context) => {
    const { id } = context.req.valid("param");
    const { revision } = context.req.valid("json");
    return context.json(await restoreStore(context.get("session"), id, revision), 200);
  },
);

for (const [method, summary, isArchived] of [
  ["post", "Archive a store that was never approved", true],
  ["delete", "Resume an archived store", false],
] as const) {
  storeRoutes.openapi(
    defineRoute({
      method,
      path: "/stores/{id}/archive",
      summary,
      request: { params: idParamsSchema },
      responses: { 200: describeJsonResponse(storeDetailSchema, "The store") },
    }),
    async (context) => {
      const { id } = context.req.valid("param");
      return context.json(await setStoreArchived(context.get("session"), id, isArchived), 200);
    },
  );
}
