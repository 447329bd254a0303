import { sql } from "kysely";
import { PageSizes, PDFDocument, rgb, StandardFonts } from "pdf-lib";
import { createArticle } from "../../../server/src/articles/operations";
import type { Services } from "../../../server/src/services";
import { PDF_ARTICLES, RICH_TEXT_ARTICLES, type PdfPageText } from "./article-texts";

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A5;
const MARGIN = 36;
const NAVY = rgb(0.08, 0.24, 0.37);
const MARIGOLD = rgb(1, 0.76, 0.2);
const GREY = rgb(0.29, 0.35, 0.4);
const WHITE = rgb(1, 1, 1);

async function createPdf(title: string, pages: PdfPageText[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const layout = { x: MARGIN, maxWidth: PAGE_WIDTH - 2 * MARGIN, lineHeight: 20 };
  const regular = { ...layout, font: await pdf.embedFont(StandardFonts.Helvetica), color: GREY };
  const bold = { ...layout, font: await pdf.embedFont(StandardFonts.HelveticaBold), color: NAVY };
  for (const [pageIndex, { heading, entries }] of pages.entries()) {
    const page = pdf.addPage(PageSizes.A5);
    page.drawRectangle({ y: PAGE_HEIGHT - 120, width: PAGE_WIDTH, height: 120, color: NAVY });
    page.drawText(title, { ...bold, y: PAGE_HEIGHT - 52, size: 12, color: MARIGOLD });
    page.drawText(heading, { ...bold, y: PAGE_HEIGHT - 86, size: 25, color: WHITE });
    for (const [entryIndex, [label, text]] of entries.entries()) {
      const y = PAGE_HEIGHT - 175 - entryIndex * 105;
      page.drawText(label, { ...bold, y, size: 16 });
      page.drawText(text, { ...regular, y: y - 25, size: 14 });
    }
    page.drawText(`Page ${pageIndex + 1}`, { ...regular, y: MARGIN, size: 10 });
  }
  return pdf.save();
}

export async function seedArticles(services: Services): Promise<void> {
  for (const { ageInDays, ...article } of [...RICH_TEXT_ARTICLES, ...PDF_ARTICLES]) {
    const articleId = await createArticle(
      services,
      "pages" in article
        ? { ...article, kind: "pdf", file: await createPdf(article.title, article.pages) }
        : { ...article, kind: "richtext" },
    );
    await services.systemDatabase
      .updateTable("articles")
      .set({ published_at: sql`now() - make_interval(days => ${ageInDays})` })
      .where("id", "=", articleId)
      .execute();
  }
}
