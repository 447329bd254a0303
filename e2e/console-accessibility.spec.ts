import type { Page } from "@playwright/test";
import { WEB_BUILD_API_URL } from "../dev/server/web-build";
import { createArticle } from "../server/src/articles/operations";
import { applyStatusAction, createDecidedApplication } from "../server/test/support/records";
import { findViolations } from "./support/accessibility";
import { signInToConsole } from "./support/console";
import { expect, test } from "./support/fixtures";

async function expectAccessiblePage(page: Page) {
  await page.waitForLoadState();
  expect.soft(await findViolations(page), page.url()).toEqual([]);
  await expect
    .soft(page.locator("html"), page.url())
    .toHaveJSProperty("scrollWidth", page.viewportSize().width);
}

async function createPagePaths(server) {
  const { salesperson, approver } = await server.createStaff();
  const lockedUser = await server.createUser({ name: "W".repeat(50), locked_until: "2999-01-01" });
  await salesperson.api.createPendingApplication();
  await createDecidedApplication(salesperson, approver, "returned");
  const { storeId } = await createDecidedApplication(salesperson, approver, "approved");
  await salesperson.api.updateStore(storeId, { name: "W".repeat(50) });
  await salesperson.api.addPhoto(storeId);
  await applyStatusAction(server, storeId, "suspend");
  const article = { category: "Guides", title: "Visits" };
  const markdown = "## Before you go\n\n> Read the [rules](https://example.com).";
  const textId = await createArticle(server.services, { ...article, kind: "richtext", markdown });
  const file = Buffer.from("%PDF-1.7");
  const pdfId = await createArticle(server.services, { ...article, kind: "pdf", file });
  return [
    "",
    "/staff",
    `/staff/${lockedUser.id}`,
    `/staff/${lockedUser.id}/deactivate`,
    `/staff/${lockedUser.id}/reset-password`,
    `/staff/${salesperson.id}`,
    `/staff/${salesperson.id}/reassign`,
    "/teams",
    `/teams/${salesperson.teamId}`,
    "/stores",
    "/stores?page=2",
    `/stores/${storeId}`,
    "/categories",
    "/districts",
    "/articles",
    "/articles/new",
    "/articles/new?kind=pdf",
    `/articles/${textId}`,
    `/articles/${pdfId}`,
    `/articles/${pdfId}/remove`,
    "/audit",
    "/missing",
    "/sign-in",
  ].map((path) => `/admin${path}`);
}

for (const [colorScheme, width] of [
  ["light", 320],
  ["dark", 1280],
] as const) {
  test.describe(`${colorScheme} theme, ${width} px wide`, () => {
    test.use({ baseURL: WEB_BUILD_API_URL, colorScheme, viewport: { width, height: 800 } });

    test("no console page has an axe violation or scrolls sideways", async ({ server, page }) => {
      await signInToConsole(page, await server.createAdministrator());
      await expectAccessiblePage(page);
      const paths = await createPagePaths(server);
      for (const path of paths) {
        const response = await page.goto(path);
        expect(response.status(), path).toBe(path === "/admin/missing" ? 404 : 200);
        await expectAccessiblePage(page);
      }

      await page.goto("/admin/staff/new");
      await page.getByRole("button", { name: "Add person" }).click();
      await expect(page.getByRole("alert")).toBeVisible();
      await expectAccessiblePage(page);

      await page.goto(paths.find((path) => path.endsWith("/reset-password")));
      await page.getByRole("button", { name: "Reset password" }).click();
      await expect(page.getByRole("status")).toBeVisible();
      await expectAccessiblePage(page);
    });
  });
}
