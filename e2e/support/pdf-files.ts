import {
  beginText,
  endText,
  moveText,
  PageSizes,
  PDFDocument,
  PDFHexString,
  PDFString,
  rgb,
  setFontAndSize,
  showText,
} from "pdf-lib";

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

/** The font is not embedded, so a viewer needs Adobe's character maps to decode `text`. */
export async function createChinesePdf(text: string) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  const { context } = pdf;
  const BaseFont = "STSong-Light";
  const descendantFont = context.obj({
    Type: "Font",
    Subtype: "CIDFontType0",
    BaseFont,
    CIDSystemInfo: {
      Registry: PDFString.of("Adobe"),
      Ordering: PDFString.of("GB1"),
      Supplement: 2,
    },
    FontDescriptor: { Type: "FontDescriptor", FontName: BaseFont, Flags: 6 },
  });
  const font = context.obj({
    Type: "Font",
    Subtype: "Type0",
    BaseFont,
    Encoding: "UniGB-UCS2-H",
    DescendantFonts: [descendantFont],
  });
  page.pushOperators(
    beginText(),
    setFontAndSize(page.node.newFontDictionary(BaseFont, context.register(font)), 32),
    moveText(60, 740),
    showText(PDFHexString.of(Buffer.from(text, "utf16le").swap16().toString("hex"))),
    endText(),
  );
  return pdf.save();
}
