import type { JSX } from "hono/jsx/jsx-runtime";
import { Page } from "../components/Page";
import { RowLink, Table, type Column } from "../components/Table";
import { Timestamp } from "../components/Timestamp";
import type { ArticleSummary } from "./queries";

const NO_ARTICLES_TEXT = {
  title: "No articles yet",
  advice: "Write an article or upload a PDF, and staff can read it at once.",
};

const COLUMNS: Column<ArticleSummary>[] = [
  {
    heading: "Title",
    renderCell: ({ id, title, category }) => (
      <RowLink path={`/admin/articles/${id}`} title={title} subtitle={category} />
    ),
  },
  {
    heading: "Published",
    class: "wide-only",
    renderCell: (article) => <Timestamp value={article.publishedAt} />,
  },
  {
    heading: "Kind",
    class: "end",
    renderCell: ({ kind }) => <span class="chip">{kind === "pdf" ? "PDF" : "Text"}</span>,
  },
];

export function ArticleListPage({ articles }: { articles: ArticleSummary[] }): JSX.Element {
  const actions = (
    <>
      <a class="button" href="/admin/articles/new?kind=pdf">
        Upload PDF
      </a>
      <a class="button primary" href="/admin/articles/new">
        Write article
      </a>
    </>
  );
  return (
    <Page title="Articles" subtitle="The app's Knowledge Base." actions={actions}>
      <Table rows={articles} columns={COLUMNS} emptyText={NO_ARTICLES_TEXT} />
    </Page>
  );
}
