import type { JSX } from "hono/jsx/jsx-runtime";
import { Page } from "../components/Page";
import { Timestamp } from "../components/Timestamp";
import { ArticleForm } from "./ArticleForm";
import type { EditableArticle } from "./queries";

interface ArticlePageProps {
  article: EditableArticle;
  categories: string[];
}

export function ArticlePage({ article, categories }: ArticlePageProps): JSX.Element {
  const path = `/admin/articles/${article.id}`;
  const subtitle = (
    <>
      Published <Timestamp value={article.publishedAt} />
    </>
  );
  const actions = (
    <>
      {article.fileId && (
        <a class="button" href={`${path}/file`} download={`${article.title}.pdf`}>
          Download PDF
        </a>
      )}
      <a class="button destructive" href={`${path}/remove`}>
        Remove
      </a>
    </>
  );
  return (
    <Page title={article.title} subtitle={subtitle} parent="Articles" actions={actions}>
      <ArticleForm kind={article.kind} article={article} categories={categories} />
      {article.body && (
        <>
          <h2>Published text</h2>
          {/* The Markdown renderer has escaped every tag that the author typed. */}
          <article class="card stack prose" dangerouslySetInnerHTML={{ __html: article.body }} />
        </>
      )}
    </Page>
  );
}
