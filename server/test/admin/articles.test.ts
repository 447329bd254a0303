import { MAX_PDF_BYTES } from "@awning/contract";
import { expect, it } from "vitest";
import { expectError, waitForAssertion } from "../support/assertions";
import { listUploadedFileNames } from "../support/records";
import { expectFieldErrors, getRecordId, setUpConsole } from "./console-client";

const { server, admin, salesperson } = setUpConsole();
const MARKDOWN = "# Visits\n\n- Greet the **owner**\n- Photograph the licence";

function saveArticle(fields: object, path = "/admin/articles/new") {
  return admin.submitForm(path, {
    kind: "richtext",
    title: "Visits",
    category: "Guides",
    ...fields,
  });
}

function savePdf(content: string | Buffer, path = "/admin/articles/new?kind=pdf") {
  return saveArticle({ kind: "pdf", file: new File([content], content ? "manual.pdf" : "") }, path);
}

async function getPublishedBody(page, pathSuffix = "") {
  return (await salesperson.api.get(`/articles/${getRecordId(page)}${pathSuffix}`)).body;
}

it("publishes the same article from Markdown with CRLF, a byte order mark or no-break spaces", async () => {
  for (const markdown of [
    MARKDOWN,
    `\ufeff${MARKDOWN.replaceAll("\n", "\r\n")}\r\n`,
    MARKDOWN.replaceAll(" ", "\u00a0"),
  ]) {
    const page = await saveArticle({ markdown });
    expect(page.html).toContain(`>${MARKDOWN}</textarea>`);
    expect((await getPublishedBody(page)).body).toBe(
      "<h1>Visits</h1>\n<ul>\n<li>Greet the <strong>owner</strong></li>\n<li>Photograph the licence</li>\n</ul>\n",
    );
  }
});

it("keeps the text of an invalid edit, and publishes a valid one", async () => {
  const page = await saveArticle({ markdown: MARKDOWN });
  const rejectedPage = await saveArticle({ title: "", markdown: "New text" }, page.path);
  expectFieldErrors(rejectedPage, { title: "Enter a title." });
  expect(rejectedPage.html).toContain(">New text</textarea>");

  await saveArticle({ title: "First visits", markdown: "New text" }, page.path);
  expect(await getPublishedBody(page)).toMatchObject({
    title: "First visits",
    body: "<p>New text</p>\n",
  });
});

it("keeps, replaces and removes a PDF, and leaves no file behind", async () => {
  const fileNames = await listUploadedFileNames(server);
  const page = await savePdf("%PDF-1.7 first");
  await savePdf("", page.path);
  expect(String(await getPublishedBody(page, "/file"))).toBe("%PDF-1.7 first");

  await savePdf("%PDF-1.7 second", page.path);
  expect((await admin.openPage(`${page.path}/remove`)).html).toContain("Remove “Visits”?");
  expect((await admin.openPage(`${page.path}/file`)).html).toBe("%PDF-1.7 second");

  await admin.submitForm(`${page.path}/remove`);
  expectError(await salesperson.api.get(`/articles/${getRecordId(page)}`), "NOT_FOUND");
  await waitForAssertion(async () =>
    expect(await listUploadedFileNames(server)).toEqual(fileNames),
  );
});

it("refuses a missing file, and one that is a PDF only by name", async () => {
  expectFieldErrors(await savePdf(""), { file: "Choose a PDF file." });
  expectFieldErrors(await savePdf("<html>"), { file: "This file isn't a PDF." }, 415);
});

it("accepts a PDF of 50 MB and refuses one more byte", async () => {
  const content = Buffer.alloc(MAX_PDF_BYTES + 1, "%PDF-1.7 ");
  expectFieldErrors(await savePdf(content), { file: expect.stringContaining("50 MB") }, 413);

  const largestContent = content.subarray(0, MAX_PDF_BYTES);
  const download = await getPublishedBody(await savePdf(largestContent), "/file");
  expect(download.equals(largestContent)).toBe(true);
});
