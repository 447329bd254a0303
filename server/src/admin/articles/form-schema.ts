import { createTextSchema, MAX_PDF_BYTES } from "@awning/contract";
import * as z from "zod";
import type { FileRule } from "../components/Fields";
import type { FormRecord } from "../record-versions";
import { optionalFileSchema, type FormErrorsByCode } from "../requests";
import type { EditableArticle } from "./queries";

export const PDF_RULE: FileRule = {
  accept: "application/pdf",
  maxBytes: MAX_PDF_BYTES,
  sizeError: "This PDF is too large. Choose one of up to 50 MB.",
};

export const PDF_ERRORS_BY_CODE: FormErrorsByCode = {
  PAYLOAD_TOO_LARGE: { file: PDF_RULE.sizeError },
  UNSUPPORTED_MEDIA_TYPE: { file: "This file isn't a PDF." },
};

const commonFields = {
  title: createTextSchema({ minLength: 1, maxLength: 120, requiredMessage: "Enter a title." }),
  category: createTextSchema({ minLength: 1, maxLength: 50, requiredMessage: "Enter a category." }),
};

export const articleFormSchema = z.discriminatedUnion("kind", [
  z.object({
    ...commonFields,
    kind: z.literal("richtext"),
    markdown: createTextSchema({
      minLength: 1,
      maxLength: 100_000,
      isMultiline: true,
      requiredMessage: "Write the article's text.",
    }),
  }),
  z.object({ ...commonFields, kind: z.literal("pdf"), file: optionalFileSchema }),
]);

export function buildArticleRecord(article: EditableArticle): FormRecord {
  return {
    title: { label: "Title", value: article.title },
    category: { label: "Category", value: article.category },
    markdown: { label: "Text", value: article.markdown },
    fileId: { label: "PDF file", value: article.fileId, text: "A new one" },
  };
}
