import { PDF_VIEWER_PATH } from "@awning/contract";
import type { FrameLocator, Page } from "@playwright/test";
import sharp from "sharp";
import { WEB_BUILD_API_URL } from "../dev/server/web-build";
import { createArticle, updateArticle } from "../server/src/articles/operations";
import { runAuditedTransaction } from "../server/src/audit/transaction";
import { expect, signIn, test } from "./support/fixtures";
import {
  createChinesePdf,
  createColoredPdf,
  createMismatchedProfilePdf,
  createMixedSizePdf,
  createPasswordProtectedPdf,
} from "../server/test/support/pdf-files";
import { getButton } from "./support/store-pages";

const NEW_PASSWORD = "harbour-walk-42";
const CATEGORY = "Guides";
const PAGE_COLORS = [
  [255, 204, 204],
  [204, 255, 204],
  [204, 204, 255],
  [255, 255, 204],
];

async function openFromMe(page: Page, rowName: string) {
  await page.getByRole("tab", { name: "Me", exact: true }).click();
  await getButton(page, rowName).click();
}

async function submitPasswordForm(page: Page, current: string, confirmation: string) {
  await page.getByLabel("Current password", { exact: true }).fill(current);
  await page.getByLabel("New password", { exact: true }).fill(NEW_PASSWORD);
  await page.getByLabel("Confirm new password", { exact: true }).fill(confirmation);
  await getButton(page, "Change password").click();
}

function publishPdf(server, title: string, file: Uint8Array) {
  return createArticle(server.services, { category: CATEGORY, title, kind: "pdf", file });
}

async function readViewportCenterColor(page: Page) {
  const { width, height } = page.viewportSize();
  const clip = { x: width / 2, y: height / 2, width: 1, height: 1 };
  const pixels = await sharp(await page.screenshot({ clip }))
    .raw()
    .toBuffer();
  return [...pixels.subarray(0, 3)];
}

function getPageCanvas(viewer: Page | FrameLocator, pageNumber: number) {
  return viewer.locator(`[data-page-number="${pageNumber}"] canvas`).first();
}

test("acceptance check 11: a mismatched confirmation shows an inline error and sends no request", async ({
  staff,
  openApp,
}) => {
  const page = await openApp(staff.salesperson);
  const requestUrls = [];
  page.on("request", (request) => requestUrls.push(request.url()));
  await openFromMe(page, "Change Password");

  await submitPasswordForm(page, staff.salesperson.password, `${NEW_PASSWORD}x`);

  await expect(
    page.getByLabel("Confirm new password", { exact: true }),
  ).toHaveAccessibleDescription("This doesn't match the new password.");
  expect(requestUrls).not.toContain(`${WEB_BUILD_API_URL}/auth/password`);
});

test("changes the password after a wrong attempt, then signs in with the new one", async ({
  staff,
  openApp,
}) => {
  const { salesperson } = staff;
  const page = await openApp(salesperson);
  await openFromMe(page, "Change Password");
  await submitPasswordForm(page, "wrong-password-1", NEW_PASSWORD);
  await expect(page.getByText("This isn't your current password.")).toBeVisible();

  await submitPasswordForm(page, salesperson.password, NEW_PASSWORD);
  await expect(page.getByText("Password changed")).toBeVisible();

  await getButton(page, "Sign Out").click();
  await getButton(page, "Sign out").click();
  await signIn(page, { ...salesperson, password: NEW_PASSWORD });
});

test("acceptance check 12: a PDF article renders with paging", async ({
  server,
  staff,
  openApp,
}) => {
  await publishPdf(server, "Handbook", await createColoredPdf(PAGE_COLORS));
  const page = await openApp(staff.salesperson);
  await openFromMe(page, "Knowledge Base");
  await getButton(page, /^Guides/).click();
  await getButton(page, /^Handbook/).click();

  for (const [index, expectedColor] of PAGE_COLORS.entries()) {
    if (index > 0) await getButton(page, "Next page").click();
    await expect(page.getByText(`${index + 1} of 4`)).toBeVisible();
    await expect.poll(() => readViewportCenterColor(page)).toEqual(expectedColor);
  }
  await expect(getButton(page, "Next page")).toBeDisabled();

  await getButton(page, "Previous page").click();
  await expect(page.getByText("3 of 4")).toBeVisible();
  const viewer = page.getByTitle("Handbook").contentFrame();
  await expect(viewer.getByText("Chapter 3")).toBeInViewport();

  const getCanvasWidth = () => getPageCanvas(viewer, 3).evaluate((canvas) => canvas.width);
  const initialWidth = await getCanvasWidth();
  await getButton(page, "Zoom in").click();
  await expect.poll(async () => (await getCanvasWidth()) / initialWidth).toBeCloseTo(1.5, 1);
});

test("the PDF viewer takes a native WebView's messages and renders at the device's pixel ratio", async ({
  server,
  staff,
  browser,
}) => {
  const articleId = await publishPdf(server, "Handbook", await createColoredPdf(PAGE_COLORS));
  const page = await browser.newPage({ deviceScaleFactor: 3 });
  const events = [];
  await page.exposeFunction("recordEvent", (message) => events.push(JSON.parse(message)));
  await page.addInitScript(
    "window.ReactNativeWebView = { postMessage: (text) => recordEvent(text) }",
  );
  // react-native-webview dispatches on `document` on Android, and on `window` on iOS.
  const sendCommand = (targetName, command) =>
    page.evaluate(
      ([name, data]) => globalThis[name].dispatchEvent(new MessageEvent("message", { data })),
      [targetName, JSON.stringify(command)],
    );
  await page.goto(WEB_BUILD_API_URL + PDF_VIEWER_PATH);
  await expect.poll(() => events).toEqual([{ type: "ready" }]);

  const headers = { Authorization: `Bearer ${staff.salesperson.token}` };
  await sendCommand("document", { type: "open", url: `/articles/${articleId}/file`, headers });
  await expect.poll(() => events.at(-1)).toEqual({ type: "page", pageNumber: 1, pageCount: 4 });
  const canvasWidth = await getPageCanvas(page, 1).evaluate((canvas) => canvas.width);
  expect(canvasWidth / page.viewportSize().width).toBeCloseTo(3, 1);

  await sendCommand("window", { type: "setPage", pageNumber: 2 });
  await expect.poll(() => events.at(-1)).toEqual({ type: "page", pageNumber: 2, pageCount: 4 });
  await page.close();
});

test("decodes Chinese text in a font that the PDF does not embed", async ({
  server,
  staff,
  openApp,
}) => {
  await publishPdf(server, "Handbook", await createChinesePdf("全家便利商店"));
  const page = await openApp(staff.salesperson);
  const characterMapRequest = page.waitForRequest(/\.bcmap$/);
  await openFromMe(page, "Knowledge Base");
  await getButton(page, /^Handbook/).click();

  await expect(page.getByTitle("Handbook").contentFrame().getByText("全家便利商店")).toBeVisible();
  expect((await characterMapRequest).url()).toContain(WEB_BUILD_API_URL);
});

test("fits pages of every size, and reloads a replaced PDF whose colour profile is wrong", async ({
  server,
  staff,
  openApp,
}) => {
  const articleId = await publishPdf(server, "Handbook", await createMixedSizePdf());
  const page = await openApp(staff.salesperson);
  await openFromMe(page, "Knowledge Base");
  await getButton(page, /^Handbook/).click();
  const viewer = page.getByTitle("Handbook").contentFrame();
  const getRelativePageWidths = () =>
    viewer
      .locator(".page")
      .evaluateAll((pages) =>
        pages.map(({ offsetWidth }) => (offsetWidth / innerWidth).toFixed(1)),
      );

  await expect.poll(getRelativePageWidths).toEqual(Array(4).fill("1.0"));
  await getButton(page, "Next page").click();
  await expect(viewer.getByText("Right edge 2")).toBeInViewport({ ratio: 1 });
  await getButton(page, "Zoom in").click();
  await expect.poll(getRelativePageWidths).toEqual(Array(4).fill("1.5"));
  await expect(page.getByText("2 of 4")).toBeVisible();

  const file = await createMismatchedProfilePdf();
  await runAuditedTransaction(server.services, await server.createAdministrator(), (context) =>
    updateArticle(context, articleId, { category: CATEGORY, title: "Scan", kind: "pdf", file }),
  );
  await expect(page.getByText("1 of 1")).toBeVisible();
  await expect.poll(() => readViewportCenterColor(page)).toEqual([0, 0, 0]);
});

test("distinguishes an unreadable PDF from a password-protected one", async ({
  server,
  staff,
  openApp,
}) => {
  await publishPdf(server, "Damaged", Buffer.from("%PDF-1.7 truncated"));
  await publishPdf(server, "Encrypted", await createPasswordProtectedPdf());
  const page = await openApp(staff.salesperson);
  await openFromMe(page, "Knowledge Base");

  await getButton(page, /^Damaged/).click();
  await expect(page.getByText("This PDF can't be read")).toBeVisible();
  await getButton(page, "Go back").click();

  await getButton(page, /^Encrypted/).click();
  await expect(page.getByText("This PDF is password-protected")).toBeVisible();
});

test("shows raw HTML in an article as text, opens a web link outside it and scrolls to a heading", async ({
  server,
  staff,
  openApp,
}) => {
  const title = "</title><i>Fees</i> &amp; rates";
  const rawHtml = "<script>document.body.remove()</script><img src=x>";
  const linkUrl = `${WEB_BUILD_API_URL}/health`;
  const markdown = `${rawHtml}\n\n**Check** the [server status](${linkUrl}) and [Fees](#الرسوم).
${"Line\n".repeat(80)}
## الرسوم`;
  await createArticle(server.services, { category: CATEGORY, title, kind: "richtext", markdown });
  const page = await openApp(staff.salesperson);
  await openFromMe(page, "Knowledge Base");

  await page.getByText(title).click();

  const article = page.getByTitle(title).contentFrame();
  await expect(article.getByRole("heading", { level: 1 })).toHaveText(title);
  await expect(article.locator("strong")).toHaveText("Check");
  await expect(article.locator("script, img, i")).toHaveCount(0);
  const popup = page.waitForEvent("popup");
  await article.getByRole("link", { name: "server status" }).click();
  await expect(await popup).toHaveURL(linkUrl);
  await expect(article.getByText(rawHtml)).toBeVisible();

  const heading = article.getByRole("heading", { level: 2 });
  await expect(heading).not.toBeInViewport();
  await article.getByRole("link", { name: "Fees" }).click();
  await expect(heading).toBeInViewport();
  await expect(heading).toHaveCSS("direction", "rtl");
});
