import { PageSizes, PDFDocument, PDFHexString, rgb } from "pdf-lib";

/** Returns a PDF with one numbered page per colour. A colour is `[red, green, blue]`, 0 to 255. */
export async function createColoredPdf(colors: number[][]) {
  const pdf = await PDFDocument.create();
  for (const [index, [red, green, blue]] of colors.entries()) {
    const page = pdf.addPage(PageSizes.A4);
    page.drawRectangle({ ...page.getSize(), color: rgb(red / 255, green / 255, blue / 255) });
    page.drawText(`Chapter ${index + 1}`, { x: 60, y: 740 });
  }
  return pdf.save();
}

/** pdf-lib cannot encrypt, so this adds an encryption dictionary that no password matches. */
export async function createPasswordProtectedPdf() {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const { context } = pdf;
  const hash = PDFHexString.of("ab".repeat(32));
  context.trailerInfo.ID = context.obj([hash, hash]);
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: "Standard", V: 2, R: 3, Length: 128, P: -4, O: hash, U: hash }),
  );
  return pdf.save({ useObjectStreams: false });
}
