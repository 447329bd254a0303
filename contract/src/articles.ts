import * as z from "zod";
import { createListSchema, idSchema, searchQuerySchema, timestampSchema } from "./common";

export const MAX_PDF_BYTES = 50 * 1024 * 1024;

export const articleSchema = z
  .object({
    id: idSchema,
    category: z.string(),
    title: z.string(),
    kind: z.enum(["richtext", "pdf"]),
    body: z.string().nullable().meta({ description: "HTML. Null in lists and for a PDF." }),
    fileUrl: z.string().nullable(),
    fileVersion: z
      .string()
      .nullable()
      .default(null)
      .meta({ description: "Changes when the PDF is replaced." }),
    publishedAt: timestampSchema,
  })
  .meta({ id: "Article" });
export type Article = z.infer<typeof articleSchema>;

export const articleListSchema = createListSchema(articleSchema);

export const articleListQuerySchema = z.object({
  category: searchQuerySchema.optional(),
  q: searchQuerySchema.optional(),
});
export type ArticleListQuery = z.infer<typeof articleListQuerySchema>;
