import { MAX_PDF_BYTES } from "@awning/contract";
import { Hono } from "hono";
import { createArticle, deleteArticle, updateArticle } from "../../articles/operations";
import { createPdfResponse } from "../../articles/pdf-files";
import { createNotFoundError } from "../../api-error";
import { ConfirmationPage } from "../components/ConfirmationPage";
import { Page } from "../components/Page";
import type { AdminContext, AdminEnvironment } from "../environment";
import { getIdParameter, handleForm, limitFormSize } from "../requests";
import { redirectWithNotice, renderPage } from "../responses";
import { ArticleForm } from "./ArticleForm";
import { ArticleListPage } from "./ArticleListPage";
import { ArticlePage } from "./ArticlePage";
import { articleFormSchema, PDF_ERRORS_BY_CODE } from "./form-schema";
import {
  getEditableArticle,
  listAllArticles,
  listArticleCategories,
  type EditableArticle,
} from "./queries";

function getRequestedArticle(context: AdminContext): Promise<EditableArticle> {
  return getEditableArticle(context.get("services").systemDatabase, getIdParameter(context));
}

async function renderNewArticlePage(context: AdminContext): Promise<Response> {
  const kind = context.req.query("kind") === "pdf" ? "pdf" : "richtext";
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
      const id = await createArticle(context.get("services"), input);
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
  handleForm(context, {
    schema: articleFormSchema,
    errorsByCode: PDF_ERRORS_BY_CODE,
    renderForm: renderArticlePage,
    submitInput: async (input) => {
      await updateArticle(context.get("services"), getIdParameter(context), input);
      return redirectWithNotice(context, context.req.path, "Changes saved.");
    },
  }),
);

articleRoutes.get("/:id/file", async (context) => {
  const { id, fileId } = await getRequestedArticle(context);
  if (!fileId) throw createNotFoundError(`The file of articleId ${id}`);
  return createPdfResponse(context.get("services").fileStorage, fileId);
});

articleRoutes.get("/:id/remove", async (context) => {
  const { id, title } = await getRequestedArticle(context);
  return renderPage(
    context,
    <ConfirmationPage
      title={`Remove “${title}”?`}
      submitLabel="Remove article"
      cancelPath={`/admin/articles/${id}`}
    >
      It leaves the Knowledge Base on every phone. You can't undo this.
    </ConfirmationPage>,
  );
});

articleRoutes.post("/:id/remove", async (context) => {
  await deleteArticle(context.get("services"), getIdParameter(context));
  return redirectWithNotice(context, "/admin/articles", "The article was removed.");
});
