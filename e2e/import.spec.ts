import type { Page } from "@playwright/test";
import { generateImportFile } from "../dev/server/seed/import-files";
import { WEB_BUILD_API_URL, WEB_BUILD_APP_URL } from "../dev/server/web-build";
import { buildCsv, buildStoreRow, readRecords } from "../server/test/spreadsheets/files";
import { findViolations } from "./support/accessibility";
import { signInToConsole } from "./support/console";
import { expect, submitCredentials, test } from "./support/fixtures";
import { getButton, getStoreRow, openMyStores } from "./support/store-pages";

const RUN_TIMEOUT_MS = 90_000;

test.use({ baseURL: WEB_BUILD_API_URL, viewport: { width: 1280, height: 800 } });

function waitForHeading(page: Page, name: string) {
  return expect(page.getByRole("heading", { name, exact: true })).toBeVisible({
    timeout: RUN_TIMEOUT_MS,
  });
}

async function uploadFile(page: Page, kind: string, name: string, buffer: Buffer) {
  await page.getByRole("link", { name: "Import", exact: true }).click();
  await page.getByRole("link", { name: `Import ${kind}` }).click();
  await page
    .getByLabel("Spreadsheet")
    .setInputFiles({ name, mimeType: "application/octet-stream", buffer });
  await getButton(page, "Upload and preview").click();
}

async function downloadRecords(page: Page, role: "link" | "button", name: string) {
  const download = page.waitForEvent("download", { timeout: RUN_TIMEOUT_MS });
  await page.getByRole(role, { name }).click({ timeout: RUN_TIMEOUT_MS });
  return readRecords(await (await download).path());
}

test("two uploads set up a company, and a salesperson signs in and finds their stores", async ({
  server,
  page,
  openApp,
}) => {
  test.slow();
  await server.database.deleteFrom("lookup_values").execute();
  await signInToConsole(page, await server.createAdministrator());

  await uploadFile(page, "staff", "staff.xlsx", await generateImportFile("staff"));
  await waitForHeading(page, "Preview");
  await expect(page.getByText("New teams (12)")).toBeVisible();
  await getButton(page, "Import 160 rows").click();
  await waitForHeading(page, "Import finished");
  const accounts = await downloadRecords(page, "button", "Download passwords");
  expect(accounts).toHaveLength(160);
  await page.reload();
  await expect(page.getByText("The passwords were downloaded")).toBeVisible();

  await uploadFile(page, "stores", "stores.xlsx", await generateImportFile("stores", 20_000));
  await waitForHeading(page, "Preview");
  await getButton(page, "Import 20,000 rows").click();
  await waitForHeading(page, "Import finished");
  await page.getByRole("link", { name: "Overview" }).click();
  for (const name of ["Teams 12", "Staff 160", "Stores 20,000"]) {
    await expect(page.getByRole("link", { name, exact: true })).toBeVisible();
  }

  const username = "s42";
  const password = accounts.find((account) => account.Username === username)["Temporary password"];
  const app = await openApp(undefined, {
    baseURL: WEB_BUILD_APP_URL,
    viewport: { width: 390, height: 844 },
  });
  await submitCredentials(app, { username, password });
  for (const label of ["New password", "Confirm new password"]) {
    await app.getByLabel(label, { exact: true }).fill("harbour-walk-42");
  }
  await getButton(app, "Change password").click();
  await openMyStores(app);
  await app.getByRole("searchbox", { name: "Search stores" }).fill("Unit 19992");
  await expect(getStoreRow(app, "19992")).toContainText("Imported");
});

test("an administrator chooses a column, downloads the invalid rows and exports, on accessible pages", async ({
  server,
  staff,
  page,
}) => {
  const rows = [buildStoreRow(staff.salesperson), buildStoreRow({ username: "nobody" })];
  await signInToConsole(page, await server.createAdministrator());
  await page.goto("/admin/import/stores");
  expect(await findViolations(page)).toEqual([]);
  expect(await downloadRecords(page, "link", "Download template")).toEqual([]);

  await uploadFile(
    page,
    "stores",
    "stores.csv",
    buildCsv(rows.map(({ Owner, ...row }) => ({ ...row, Rep: Owner }))),
  );
  await page.getByLabel("Owner").selectOption("I: Rep", { timeout: RUN_TIMEOUT_MS });
  expect(await findViolations(page)).toEqual([]);
  await getButton(page, "Update preview").click();
  await waitForHeading(page, "Preview");
  await expect(page.getByRole("row", { name: /^3 Owner nobody No one has/ })).toBeVisible();
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    expect(await findViolations(page)).toEqual([]);
  }
  await getButton(page, "Import 1 valid row").click();
  await waitForHeading(page, "Import finished");
  expect(await downloadRecords(page, "link", "Download invalid rows")).toMatchObject([
    { Owner: "nobody" },
  ]);

  await page.getByRole("link", { name: "Export" }).click();
  expect(await findViolations(page)).toEqual([]);
  expect(await downloadRecords(page, "button", "Download stores")).toMatchObject([
    { Name: rows[0].Name },
  ]);
});
