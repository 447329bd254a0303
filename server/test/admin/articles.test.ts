import { MAX_PDF_BYTES } from "@awning/contract";
import { expect, it } from "vitest";
import { expectError, waitForAssertion } from "../support/assertions";
import { createColoredPdf, createPasswordProtectedPdf } from "../support/pdf-files";
import { listItems, listUploadedFileNames } from "../support/records";
import { expectFieldErrors, getRecordId, setUpConsole } from "./console-client";

const { server, admin, salesperson } = setUpConsole();
const MARKDOWN = "# Visits\n\n- Greet the **owner**\n- Photograph the licence";
const FIRST_PDF = Buffer.from(await createColoredPdf([[255, 0, 0]]));
const SECOND_PDF = Buffer.from(await createColoredPdf([[0, 0, 255]]));

function saveArticle(fields: object, path = "/admin/articles/new") {
  return admin.editForm(path, {
    kind: "richtext",
    title: "Visits",
    category: "Guides",
    ...fields,
  });
}

function savePdf(content: string | Uint8Array, path = "/admin/articles/new?kind=pdf") {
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
  const page = await savePdf(FIRST_PDF);
  const { fileVersion } = await getPublishedBody(page);
  await savePdf("", page.path);
  expect(await getPublishedBody(page, "/file")).toEqual(FIRST_PDF);
  expect(await getPublishedBody(page)).toMatchObject({ fileVersion });

  await savePdf(SECOND_PDF, page.path);
  expect(await getPublishedBody(page)).not.toMatchObject({ fileVersion });
  expect((await admin.openPage(`${page.path}/remove`)).html).toContain("Remove “Visits”?");
  expect((await admin.openPage(`${page.path}/file`)).html).toBe(String(SECOND_PDF));

  await admin.editForm(`${page.path}/remove`);
  expectError(await salesperson.api.get(`/articles/${getRecordId(page)}`), "NOT_FOUND");
  await waitForAssertion(async () =>
    expect(await listUploadedFileNames(server)).toEqual(fileNames),
  );
});

it("refuses a missing file, and one that is a PDF only by name", async () => {
  expectFieldErrors(await savePdf(""), { file: "Choose a PDF file." });
  expectFieldErrors(await savePdf("<html>"), { file: "This file isn't a PDF." }, 415);
});

it("refuses an unreadable new or replacement PDF with its cause, and stores nothing", async () => {
  const page = await savePdf(FIRST_PDF);
  const fileNames = await listUploadedFileNames(server);

  expectFieldErrors(await savePdf(FIRST_PDF.subarray(0, -100)), {
    file: "This PDF is incomplete: its end is missing. Download or export it again.",
  });
  expectFieldErrors(await savePdf(await createPasswordProtectedPdf(), page.path), {
    file: "This PDF is password-protected. Upload a copy without a password.",
  });

  expect(await listUploadedFileNames(server)).toEqual(fileNames);
  expect(await getPublishedBody(page, "/file")).toEqual(FIRST_PDF);
});

it("joins a category in any spelling, and corrects the spelling from one of its articles", async () => {
  const saveInCategory = (category, path?) => saveArticle({ category, markdown: "Text" }, path);
  const pages = [];
  for (const category of ["études de cas", "ÉTUDES  DE cas", "Other"]) {
    pages.push(await saveInCategory(category));
  }
  const listCategories = async () =>
    (await listItems(salesperson, "/articles?category=Études de cas")).map(
      ({ category }) => category,
    );

  await saveInCategory("Études ｄｅ Cas", pages[2].path);
  expect(await listCategories()).toEqual(Array(3).fill("études de cas"));

  await saveInCategory("Études de cas", pages[0].path);
  expect(await listCategories()).toEqual(Array(3).fill("Études de cas"));
});

it("accepts a PDF of 50 MB and refuses one more byte", async () => {
  const content = Buffer.concat([FIRST_PDF], MAX_PDF_BYTES + 1);
  expectFieldErrors(await savePdf(content), { file: expect.stringContaining("50 MB") }, 413);

  const largestContent = content.subarray(0, MAX_PDF_BYTES);
  const download = await getPublishedBody(await savePdf(largestContent), "/file");
  expect(download.equals(largestContent)).toBe(true);
});
