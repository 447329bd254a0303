import { articleListSchema, articleSchema, type Article } from "@awning/contract";
import type { ApiClient } from "./client";
import { queryKeys } from "./query-keys";
import { createQueryOptions, type ApiQueryOptions } from "./query-options";

/** Loads every article without its body, so that categories and search also work offline. */
export function getArticleListQueryOptions(
  apiClient: ApiClient,
): ApiQueryOptions<{ items: Article[] }> {
  return createQueryOptions(apiClient, {
    queryKey: queryKeys.articles,
    path: "/articles",
    schema: articleListSchema,
  });
}

export function getArticleQueryOptions(
  apiClient: ApiClient,
  articleId: string,
): ApiQueryOptions<Article> {
  return createQueryOptions(apiClient, {
    queryKey: [...queryKeys.articles, articleId],
    path: `/articles/${encodeURIComponent(articleId)}`,
    schema: articleSchema,
  });
}
