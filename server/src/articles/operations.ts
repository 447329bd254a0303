import { buildSearchText, normalizeText } from "@awning/contract";
import type { Insertable } from "kysely";
import { recordAuditEntry, type AuditValues } from "../audit/entries";
import {
  runAuditedTransaction,
  type AdministratorContext,
  type AuditActor,
} from "../audit/transaction";
import type { Database, Tables } from "../database/tables";
import type { TransactionContext } from "../database/transaction";
import { createNotFoundError, createValidationError } from "../api-error";
import type { Services } from "../services";
import { lockCategories, resolveCategory } from "./categories";
import { HTML_VERSION, renderMarkdown } from "./markdown/render-markdown";

export type ArticleInput = { category: string; title: string } & (
  | { kind: "richtext"; markdown: string }
  /** An uploaded `file` must have passed `validatePdf`. In an update, null keeps the current PDF. */
  | { kind: "pdf"; file: Uint8Array | null }
);

type ArticleColumns = Insertable<Tables["articles"]>;

/** Writes the input's PDF, if it has one. */
async function prepareColumns(services: Services, input: ArticleInput): Promise<ArticleColumns> {
  const { category, title, kind } = input;
  const columns = { category, title, kind, search_text: buildSearchText([title]) };
  if (input.kind === "pdf") {
    const fileId = input.file && (await services.fileStorage.writeFile(input.file));
    return { ...columns, markdown: null, html: null, file_id: fileId };
  }
  // Text copied from a web page has no-break spaces, which Markdown's syntax does not accept.
  const markdown = normalizeText(input.markdown, true).replaceAll("\u00a0", " ");
  const html = renderMarkdown(markdown);
  return { ...columns, markdown, html, html_version: HTML_VERSION, file_id: null };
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

function buildAuditValues(article: ArticleColumns): AuditValues {
  return {
    Title: article.title,
    Category: article.category,
    Text: article.markdown ?? null,
    "PDF file": article.file_id ?? null,
  };
}

export async function lockArticle(
  transaction: Database,
  articleId: string,
): Promise<ArticleColumns> {
  await lockCategories(transaction);
  return transaction
    .selectFrom("articles")
    .select(["title", "category", "kind", "search_text", "markdown", "file_id"])
    .where("id", "=", articleId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError(`articleId ${articleId}`));
}

/** Returns the new article's id. */
export async function createArticle(
  services: Services,
  input: ArticleInput,
  auditActor: AuditActor = { command: "script" },
): Promise<string> {
  const columns = await prepareColumns(services, input);
  return runAuditedTransaction(services, auditActor, async (context) => {
    await lockCategories(context.transaction);
    columns.category = await resolveCategory(context.transaction, input.category);
    const subject = await context.transaction
      .insertInto("articles")
      .values({ ...columns, file_id: resolveFileId(columns, null) })
      .returning(["id", "title as name"])
      .executeTakeFirstOrThrow();
    publishArticleChange(context, null);
    const newValues = buildAuditValues(columns);
    await recordAuditEntry(context, { action: "article.created", subject, newValues });
    return subject.id;
  });
}

export async function updateArticle(
  context: AdministratorContext,
  articleId: string,
  input: ArticleInput,
): Promise<void> {
  const article = await lockArticle(context.transaction, articleId);
  const previousFileId = article.file_id ?? null;
  const columns = await prepareColumns(context.services, input);
  columns.file_id = resolveFileId(columns, previousFileId);
  columns.category = await resolveCategory(context.transaction, input.category, article.category);
  await context.transaction
    .updateTable("articles")
    .set(columns)
    .where("id", "=", articleId)
    .execute();
  publishArticleChange(context, columns.file_id === previousFileId ? null : previousFileId);
  await recordAuditEntry(context, {
    action: "article.updated",
    subject: { id: articleId, name: input.title },
    oldValues: buildAuditValues(article),
    newValues: buildAuditValues(columns),
  });
}

export async function deleteArticle(
  context: AdministratorContext,
  articleId: string,
): Promise<void> {
  const article = await lockArticle(context.transaction, articleId);
  await context.transaction.deleteFrom("articles").where("id", "=", articleId).execute();
  publishArticleChange(context, article.file_id ?? null);
  await recordAuditEntry(context, {
    action: "article.deleted",
    subject: { id: articleId, name: article.title },
    oldValues: buildAuditValues(article),
  });
}
