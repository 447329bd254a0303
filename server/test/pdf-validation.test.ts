import { deflateSync } from "node:zlib";
import { PDFDocument } from "pdf-lib";
import { expect, it } from "vitest";
import { validatePdf } from "../src/articles/pdf-validation/validate-pdf";
import { createMixedSizePdf } from "./support/pdf-files";

const MEGABYTE = 1024 * 1024;
const PDF = Buffer.from(await createMixedSizePdf());

function concatenateParts(...parts) {
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

function expectFileError(promise, expectedText) {
  return expect(promise).rejects.toMatchObject({
    details: { fields: { file: expect.stringContaining(expectedText) } },
  });
}

it("accepts a PDF to which a web server appended HTML", async () => {
  const content = concatenateParts(PDF, "<p>1 object</p>".repeat(200));
  await expect(validatePdf(content)).resolves.toBeUndefined();
});

it.each([
  ["its first half", PDF.subarray(0, PDF.length / 2)],
  ["an unfinished revision", concatenateParts(PDF, "\n90 0 obj\n<< /Length 500 >>\nstream\nBT")],
])("reports a PDF that ends with %s as incomplete", async (_, content) => {
  await expectFileError(validatePdf(content), "incomplete");
});

it("reports a PDF without objects, or without pages, as damaged", async () => {
  const emptyPdf = await (await PDFDocument.create()).save({ addDefaultPage: false });
  await expectFileError(validatePdf(Buffer.from("%PDF-1.7\n%%EOF")), "damaged");
  await expectFileError(validatePdf(emptyPdf), "damaged");
});

it("enforces timeoutMs", async () => {
  const limits = { timeoutMs: 0, maxMemoryBytes: 1024 * MEGABYTE };
  await expectFileError(validatePdf(PDF, limits), "too much time or memory");
});

it("enforces maxMemoryBytes while a stream is decompressed", async () => {
  const objectOffset = 200 * MEGABYTE;
  const stream = deflateSync(Buffer.alloc(objectOffset, " "), { level: 1 });
  const header = "%PDF-1.7\n";
  const objectStream = concatenateParts(
    `${header}2 0 obj\n<< /Type /ObjStm /N 1 /First ${objectOffset} /Filter /FlateDecode /Length ${stream.length} >>\nstream\n`,
    stream,
    "\nendstream\nendobj\n",
  );
  const content = concatenateParts(
    objectStream,
    "3 0 obj\n<< /Type /XRef /Root 1 0 R /Size 3 /W [1 1 1] /Length 9 >>\nstream\n",
    // Object 0 is free, object 1 is inside object 2, and object 2 follows the header.
    [0, 0, 0, 2, 2, 0, 1, header.length, 0],
    `\nendstream\nendobj\nstartxref\n${objectStream.length}\n%%EOF`,
  );

  const limits = { timeoutMs: 600_000, maxMemoryBytes: 300 * MEGABYTE };
  await expectFileError(validatePdf(content, limits), "too much time or memory");
});
