import {
  storeDetailBatchRequestSchema,
  storeDetailListSchema,
  storeSummaryBatchRequestSchema,
  storeSummaryListSchema,
  storeSyncRequestSchema,
  storeSyncResponseSchema,
} from "@awning/contract";
import { compress } from "hono/compress";
import { buildJsonObject } from "../database/json-text";
import { createJsonResponse } from "../http/json-response";
import { createRouter, defineRoute, describeJsonBody, describeJsonResponse } from "../http/routing";
import { listChangedBuckets, listOwnDetails, listOwnSummaries } from "./sync-queries";

export const storeSyncRoutes = createRouter();

storeSyncRoutes.on("POST", ["/stores/summaries", "/stores/details"], compress());

storeSyncRoutes.openapi(
  defineRoute({
    method: "post",
    path: "/stores/sync",
    summary: "Compare a replica's digests with the user's stores",
    request: { body: describeJsonBody(storeSyncRequestSchema) },
    responses: { 200: describeJsonResponse(storeSyncResponseSchema, "The differences") },
  }),
  async (context) => {
    const { digests } = context.req.valid("json");
    return context.json(
      { buckets: await listChangedBuckets(context.get("session"), digests) },
      200,
    );
  },
);

storeSyncRoutes.openapi(
  defineRoute({
    method: "post",
    path: "/stores/summaries",
    summary: "Get the summaries of the user's stores by id",
    request: { body: describeJsonBody(storeSummaryBatchRequestSchema) },
    responses: { 200: describeJsonResponse(storeSummaryListSchema, "Those that the user owns") },
  }),
  async (context) => {
    const { ids } = context.req.valid("json");
    const items = await listOwnSummaries(context.get("session"), ids);
    return createJsonResponse(buildJsonObject({ items }));
  },
);

storeSyncRoutes.openapi(
  defineRoute({
    method: "post",
    path: "/stores/details",
    summary: "Get the details of the user's stores by id",
    request: { body: describeJsonBody(storeDetailBatchRequestSchema) },
    responses: { 200: describeJsonResponse(storeDetailListSchema, "Those that the user owns") },
  }),
  async (context) => {
    const { ids } = context.req.valid("json");
    const items = await listOwnDetails(context.get("session"), ids);
    return createJsonResponse(buildJsonObject({ items }));
  },
);
