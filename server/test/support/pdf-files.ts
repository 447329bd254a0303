import {
  beginText,
  concatTransformationMatrix,
  degrees,
  drawObject,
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
import sharp from "sharp";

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

/** Returns a portrait page, a landscape page, a rotated portrait page and a poster. */
export async function createMixedSizePdf() {
  const pdf = await PDFDocument.create();
  for (const size of [PageSizes.A4, PageSizes.A4.toReversed(), PageSizes.A4, PageSizes.A1]) {
    pdf.addPage(size).drawText(`Right edge ${pdf.getPageCount()}`, { x: size[0] - 150, y: 300 });
  }
  pdf.getPage(2).setRotation(degrees(90));
  return pdf.save();
}

/** A black greyscale image with an RGB colour profile, as ImageMagick can write, fills the page. */
export async function createMismatchedProfilePdf() {
  const jpeg = await sharp({ create: { width: 1, height: 1, channels: 3, background: "black" } })
    .withIccProfile("srgb")
    .jpeg()
    .toBuffer();
  const { icc } = await sharp(jpeg).metadata();
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  const { context } = pdf;
  const image = context.flateStream(new Uint8Array(16 * 16), {
    Subtype: "Image",
    Width: 16,
    Height: 16,
    BitsPerComponent: 8,
    ColorSpace: ["ICCBased", context.register(context.stream(icc, { N: 1 }))],
  });
  page.pushOperators(
    concatTransformationMatrix(page.getWidth(), 0, 0, page.getHeight(), 0, 0),
    drawObject(page.node.newXObject("Image", context.register(image))),
  );
  return pdf.save();
}
