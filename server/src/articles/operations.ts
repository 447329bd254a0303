import { buildSearchText, normalizeText } from "@awning/contract";
import type { Insertable } from "kysely";
import MarkdownIt from "markdown-it";
import type { Tables } from "../database/tables";
import { runSystemTransaction, type TransactionContext } from "../database/transaction";
import { createNotFoundError, createValidationError } from "../api-error";
import type { Services } from "../services";
import { writePdfFile } from "./pdf-files";

export type ArticleInput = { category: string; title: string } & (
  | { kind: "richtext"; markdown: string }
  /** In an update, a null `file` keeps the current PDF. */
  | { kind: "pdf"; file: Uint8Array | null }
);

type ArticleColumns = Insertable<Tables["articles"]>;

// With `html: false`, raw HTML is escaped. The renderer also refuses `javascript:` links.
const markdownRenderer = new MarkdownIt({ html: false, linkify: true });

/** Writes the input's PDF, if it has one. */
async function prepareColumns(services: Services, input: ArticleInput): Promise<ArticleColumns> {
  const { category, title, kind } = input;
  const columns = { category, title, kind, search_text: buildSearchText([title]) };
  if (input.kind === "pdf") {
    const fileId = input.file && (await writePdfFile(services.fileStorage, input.file));
    return { ...columns, markdown: null, html: null, file_id: fileId };
  }
  // Text copied from a web page has no-break spaces, which Markdown's syntax does not accept.
  const markdown = normalizeText(input.markdown, true).replaceAll("\u00a0", " ");
  return { ...columns, markdown, html: markdownRenderer.render(markdown), file_id: null };
}

function resolveFileId(columns: ArticleColumns, currentFileId: string | null): string | null {
  if (columns.kind !== "pdf") return null;
  const fileId = columns.file_id ?? currentFileId;
  if (!fileId) throw createValidationError({ file: "Choose a PDF file." });
  return fileId;
}

function publishArticleChange(context: TransactionContext, unusedFileId: string | null): void {
  context.publishMessage({ kind: "syncRequired" });
  if (unusedFileId) {
    context.runAfterCommit(() => context.services.fileStorage.deleteFiles([unusedFileId]));
  }
}

/** Returns the new article's id. */
export async function createArticle(services: Services, input: ArticleInput): Promise<string> {
  const columns = await prepareColumns(services, input);
  return runSystemTransaction(services, async (context) => {
    const { id } = await context.transaction
      .insertInto("articles")
      .values({ ...columns, file_id: resolveFileId(columns, null) })
      .returning("id")
      .executeTakeFirstOrThrow();
    publishArticleChange(context, null);
    return id;
  });
}

export async function updateArticle(
  services: Services,
  articleId: string,
  input: ArticleInput,
): Promise<void> {
  const columns = await prepareColumns(services, input);
  await runSystemTransaction(services, async (context) => {
    const article = await context.transaction
      .selectFrom("articles")
      .select("file_id")
      .where("id", "=", articleId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError(`articleId ${articleId}`));
    const fileId = resolveFileId(columns, article.file_id);
    await context.transaction
      .updateTable("articles")
      .set({ ...columns, file_id: fileId })
      .where("id", "=", articleId)
      .execute();
    publishArticleChange(context, fileId === article.file_id ? null : article.file_id);
  });
}

export function deleteArticle(services: Services, articleId: string): Promise<void> {
  return runSystemTransaction(services, async (context) => {
    const article = await context.transaction
      .deleteFrom("articles")
      .where("id", "=", articleId)
      .returning("file_id")
      .executeTakeFirst();
    if (article) publishArticleChange(context, article.file_id);
  });
}
