import type { Article } from "@awning/contract";
import { ARTICLE_QUERY } from "../../articles/queries";
import { collateName } from "../../database/collation";
import type { Database } from "../../database/tables";
import { findRow } from "../../database/transaction";
import { createNotFoundError } from "../../api-error";

export type ArticleSummary = Omit<Article, "body">;
export type EditableArticle = Article & { markdown: string | null; fileId: string | null };

export async function listAllArticles(database: Database): Promise<ArticleSummary[]> {
  return (await database.executeQuery(ARTICLE_QUERY)).rows;
}

export async function listArticleCategories(database: Database): Promise<string[]> {
  const query = database
    .selectFrom("articles")
    .select("category")
    .groupBy("category")
    .orderBy(collateName("category"));
  return (await query.execute()).map((row) => row.category);
}

export async function getEditableArticle(
  database: Database,
  articleId: string,
): Promise<EditableArticle> {
  const query = ARTICLE_QUERY.select(["html as body", "markdown", "file_id as fileId"]);
  const article = await findRow(database, query.where("id", "=", articleId));
  if (!article) throw createNotFoundError(`articleId ${articleId}`);
  return article;
}
