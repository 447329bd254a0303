import { MAX_PDF_BYTES } from "@awning/contract";
import { Hono } from "hono";
import * as z from "zod";
import {
  createArticle,
  deleteArticle,
  lockArticle,
  updateArticle,
  type ArticleInput,
} from "../../articles/operations";
import { createPdfResponse } from "../../articles/pdf-files";
import { validatePdf } from "../../articles/pdf-validation/validate-pdf";
import { createNotFoundError } from "../../api-error";
import type { Database } from "../../database/tables";
import { runChange } from "../changes";
import { ConfirmationPage } from "../components/ConfirmationPage";
import { Page } from "../components/Page";
import type { AdminContext, AdminEnvironment } from "../environment";
import { handleRecordForm, type FormRecord } from "../record-versions";
import { getIdParameter, handleForm, limitFormSize } from "../requests";
import { redirectWithNotice, renderPage } from "../responses";
import { ArticleForm } from "./ArticleForm";
import { ArticleListPage } from "./ArticleListPage";
import { ArticlePage } from "./ArticlePage";
import { articleFormSchema, buildArticleRecord, PDF_ERRORS_BY_CODE } from "./form-schema";
import {
  getEditableArticle,
  listAllArticles,
  listArticleCategories,
  type EditableArticle,
} from "./queries";

const REMOVED_ARTICLE_ERRORS = {
  action: "Nothing was saved, because this article was removed. You can publish it as a new one.",
};

function getRequestedArticle(context: AdminContext): Promise<EditableArticle> {
  return getEditableArticle(context.get("services").systemDatabase, getIdParameter(context));
}

async function lockArticleRecord(transaction: Database, articleId: string): Promise<FormRecord> {
  await lockArticle(transaction, articleId);
  return buildArticleRecord(await getEditableArticle(transaction, articleId));
}

/** It can take seconds, so it precedes the transaction. */
async function validateUpload(input: ArticleInput): Promise<void> {
  if (input.kind === "pdf" && input.file) await validatePdf(input.file);
}

async function renderNewArticlePage(context: AdminContext): Promise<Response> {
  const requestedKind = context.get("rejectedForm")?.values.kind ?? context.req.query("kind");
  const kind = requestedKind === "pdf" ? "pdf" : "richtext";
  const categories = await listArticleCategories(context.get("services").systemDatabase);
  return renderPage(
    context,
    <Page title={kind === "pdf" ? "Upload PDF" : "Write article"} parent="Articles">
      <ArticleForm kind={kind} categories={categories} />
    </Page>,
  );
}

async function renderArticlePage(context: AdminContext): Promise<Response> {
  const article = await getRequestedArticle(context);
  const categories = await listArticleCategories(context.get("services").systemDatabase);
  return renderPage(context, <ArticlePage article={article} categories={categories} />);
}

async function renderRemovalPage(context: AdminContext): Promise<Response> {
  const article = await getRequestedArticle(context);
  return renderPage(
    context,
    <ConfirmationPage
      title={`Remove “${article.title}”?`}
      description="It leaves the Knowledge Base on every phone. You can't undo this."
      record={buildArticleRecord(article)}
      submitLabel="Remove article"
      cancelPath={`/admin/articles/${article.id}`}
    />,
  );
}

export const articleRoutes = new Hono<AdminEnvironment>();

articleRoutes.use(limitFormSize(MAX_PDF_BYTES));

articleRoutes.get("/", async (context) => {
  const articles = await listAllArticles(context.get("services").systemDatabase);
  return renderPage(context, <ArticleListPage articles={articles} />);
});

articleRoutes.get("/new", renderNewArticlePage);

articleRoutes.post("/new", (context) =>
  handleForm(context, {
    schema: articleFormSchema,
    errorsByCode: PDF_ERRORS_BY_CODE,
    renderForm: renderNewArticlePage,
    submitInput: async (input) => {
      await validateUpload(input);
      const id = await createArticle(context.get("services"), input, context.get("administrator"));
      return redirectWithNotice(
        context,
        `/admin/articles/${id}`,
        "Published. Staff can read it in the app.",
      );
    },
  }),
);

articleRoutes.get("/:id", renderArticlePage);

articleRoutes.post("/:id", (context) =>
  handleRecordForm(context, {
    schema: articleFormSchema,
    errorsByCode: { ...PDF_ERRORS_BY_CODE, NOT_FOUND: REMOVED_ARTICLE_ERRORS },
    renderForm: () =>
      context.get("rejectedForm")?.errors === REMOVED_ARTICLE_ERRORS
        ? renderNewArticlePage(context)
        : renderArticlePage(context),
    submitInput: async (input, assertCurrent) => {
      await validateUpload(input);
      const articleId = getIdParameter(context);
      await runChange(context, async (change) => {
        assertCurrent(await lockArticleRecord(change.transaction, articleId));
        await updateArticle(change, articleId, input);
      });
      return redirectWithNotice(context, context.req.path, "Changes saved.");
    },
  }),
);

articleRoutes.get("/:id/file", async (context) => {
  const { id, fileId } = await getRequestedArticle(context);
  if (!fileId) throw createNotFoundError(`The file of articleId ${id}`);
  return createPdfResponse(context.get("services").fileStorage, fileId);
});

articleRoutes.get("/:id/remove", renderRemovalPage);

articleRoutes.post("/:id/remove", (context) =>
  handleRecordForm(context, {
    schema: z.object({}),
    renderForm: renderRemovalPage,
    submitInput: async (_, assertCurrent) => {
      const articleId = getIdParameter(context);
      await runChange(context, async (change) => {
        assertCurrent(await lockArticleRecord(change.transaction, articleId));
        await deleteArticle(change, articleId);
      });
      return redirectWithNotice(context, "/admin/articles", "The article was removed.");
    },
  }),
);
