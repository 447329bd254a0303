import {
  articleListQuerySchema,
  articleListSchema,
  articleSchema,
  idParamsSchema,
} from "@awning/contract";
import { createRouter, defineRoute, describeJsonResponse } from "../http/routing";
import { createPdfResponse } from "./pdf-files";
import { getArticle, getArticleFileId, listArticles } from "./queries";

export const articleRoutes = createRouter();

articleRoutes.openapi(
  defineRoute({
    method: "get",
    path: "/articles",
    summary: "List knowledge-base articles, optionally by category and by title search",
    request: { query: articleListQuerySchema },
    responses: { 200: describeJsonResponse(articleListSchema, "Newest first, without bodies") },
  }),
  async (context) => {
    const items = await listArticles(context.get("session"), context.req.valid("query"));
    return context.json({ items }, 200);
  },
);

articleRoutes.openapi(
  defineRoute({
    method: "get",
    path: "/articles/{id}",
    summary: "Get an article",
    request: { params: idParamsSchema },
    responses: { 200: describeJsonResponse(articleSchema, "The article") },
  }),
  async (context) =>
    context.json(await getArticle(context.get("session"), context.req.valid("param").id), 200),
);

articleRoutes.openapi(
  defineRoute({
    method: "get",
    path: "/articles/{id}/file",
    summary: "Get an article's PDF",
    request: { params: idParamsSchema },
    responses: {
      200: {
        description: "The PDF",
        content: { "application/pdf": { schema: { type: "string", format: "binary" } } },
      },
    },
  }),
  async (context) => {
    const fileId = await getArticleFileId(context.get("session"), context.req.valid("param").id);
    return createPdfResponse(context.get("services").fileStorage, fileId);
  },
);
