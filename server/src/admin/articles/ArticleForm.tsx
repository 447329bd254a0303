import type { Article } from "@awning/contract";
import type { JSX } from "hono/jsx/jsx-runtime";
import { FileField, TextAreaField, TextField } from "../components/Fields";
import { FormActions, FormCard } from "../components/Form";
import { buildArticleRecord, PDF_RULE } from "./form-schema";
import type { EditableArticle } from "./queries";

interface ArticleFormProps {
  kind: Article["kind"];
  categories: string[];
  /** Absent for a new article. */
  article?: EditableArticle;
}

export function ArticleForm({ kind, categories, article }: ArticleFormProps): JSX.Element {
  return (
    <FormCard
      path={article ? undefined : "/admin/articles/new"}
      hasFile={kind === "pdf"}
      record={article && buildArticleRecord(article)}
    >
      <input type="hidden" name="kind" value={kind} />
      <div class="field-grid">
        <TextField name="title" label="Title" value={article?.title} />
        <TextField
          name="category"
          label="Category"
          list="categories"
          value={article?.category}
          hint="Choose one that you've used, or type a new one."
        />
      </div>
      <datalist id="categories">
        {categories.map((category) => (
          <option value={category} />
        ))}
      </datalist>
      {kind === "pdf" ? (
        <FileField
          name="file"
          label={article ? "Replace the PDF (optional)" : "PDF file"}
          hint="Up to 50 MB, without a password."
          rule={PDF_RULE}
        />
      ) : (
        <TextAreaField
          name="markdown"
          label="Text"
          rows={14}
          value={article?.markdown}
          hint="Markdown: ## Heading, **bold**, - list item, [link](https://…). HTML is shown as plain text."
        />
      )}
      <FormActions
        submitLabel={article ? "Save changes" : "Publish"}
        cancelPath="/admin/articles"
      />
    </FormCard>
  );
}
