import type { Article, ArticleListQuery } from "@awning/contract";
import { sql } from "kysely";
import { buildSearchCondition, formatTimestamp, queryBuilder } from "../database/expressions";
import type { Session } from "../database/session";
import { buildCategoryCondition } from "./categories";

export const ARTICLE_QUERY = queryBuilder
  .selectFrom("articles")
  .select([
    "id",
    "category",
    "title",
    "kind",
    sql<string | null>`case when kind = 'pdf' then '/articles/' || id || '/file' end`.as("fileUrl"),
    "file_id as fileVersion",
    formatTimestamp("published_at").as("publishedAt"),
  ])
  .orderBy("published_at", "desc")
  .orderBy("id");

export function listArticles(
  session: Session,
  { category, q }: ArticleListQuery,
): Promise<Article[]> {
  let query = ARTICLE_QUERY.select(sql<null>`null`.as("body"));
  if (category) query = query.where(buildCategoryCondition(category));
  if (q) query = query.where(buildSearchCondition(q));
  return session.readRows(query);
}

export function getArticle(session: Session, articleId: string): Promise<Article> {
  const query = ARTICLE_QUERY.select("html as body").where("id", "=", articleId);
  return session.readRow(query, `articleId ${articleId}`);
}

export async function getArticleFileId(session: Session, articleId: string): Promise<string> {
  const query = queryBuilder
    .selectFrom("articles")
    .select("file_id as fileId")
    .where("id", "=", articleId)
    .where("kind", "=", "pdf")
    .$narrowType<{ fileId: string }>();
  return (await session.readRow(query, `The file of articleId ${articleId}`)).fileId;
}
