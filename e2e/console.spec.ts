import { writeFile } from "node:fs/promises";
import { MAX_PDF_BYTES } from "@awning/contract";
import type { Page } from "@playwright/test";
import { WEB_BUILD_API_URL } from "../dev/server/web-build";
import { createApiClient } from "../server/test/support/api-client";
import { createImage } from "../server/test/support/images";
import { createColoredPdf } from "../server/test/support/pdf-files";
import { createDecidedApplication } from "../server/test/support/records";
import { signInToConsole } from "./support/console";
import { expect, test } from "./support/fixtures";

test.use({ baseURL: WEB_BUILD_API_URL, viewport: { width: 1280, height: 800 } });

function clickLink(page: Page, name: string) {
  return page.getByRole("link", { name, exact: true }).click();
}

function clickButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true }).click();
}

async function fillFields(page: Page, valueByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
}

test("an administrator sets up a team, adds a person and suspends their store", async ({
  server,
  page,
}) => {
  await signInToConsole(page, await server.createAdministrator());
  await expect(page.getByRole("heading", { name: "Set up Awning" })).toBeVisible();
  await clickLink(page, "Add a team");
  await fillFields(page, { "New team": "East" });
  await page.keyboard.press("Enter");
  await expect(page.getByRole("status")).toContainText("East was added.");

  await clickLink(page, "Overview");
  await clickLink(page, "Add your sales staff");
  await fillFields(page, {
    "Full name": "<b>Lin</b> Wei",
    "Employee number": "E1",
    Phone: "139 0000",
    "E-mail": "lin@example.com",
    Username: "lin",
  });
  await page.getByLabel("Team", { exact: true }).selectOption("East");
  await page.getByLabel("Team leader").check();
  await clickButton(page, "Add person");
  await expect(page.getByLabel("Phone")).toBeFocused();
  await expect(page.getByLabel("Phone")).toHaveAccessibleDescription("Enter all 11 digits.");

  await fillFields(page, { Phone: "139 0000 0001" });
  await page
    .getByLabel("Photo")
    .setInputFiles({ name: "lin.jpg", mimeType: "image/jpeg", buffer: await createImage() });
  await clickButton(page, "Add person");
  await expect(page.getByRole("heading", { name: "<b>Lin</b> Wei" })).toBeVisible();
  const password = await page.getByRole("status").getByRole("definition").last().innerText();
  await page.reload();
  await expect(page.getByText(password)).toHaveCount(0);
  const { body: session } = await server.api.post("/auth/login", { username: "lin", password });
  expect(session.user).toMatchObject({
    teamName: "East",
    roles: ["sales", "leader"],
    avatarUrl: expect.any(String),
  });

  const owner = { api: createApiClient(server.url, session.token) };
  const approver = await server.createUser({ roles: ["approver"] });
  const { storeId } = await createDecidedApplication(owner, approver, "approved", {
    name: "Café Nord",
  });
  await clickLink(page, "Stores");
  await page.getByRole("searchbox").fill("cafe");
  await clickButton(page, "Search");
  await expect(page).toHaveURL(/q=cafe/);
  await clickLink(page, "Café Nord");
  await fillFields(page, { Reason: "<i>Licence</i> expired" });
  await clickButton(page, "Suspend");
  await expect(page.getByRole("listitem").first()).toContainText("<i>Licence</i> expired");
  expect((await owner.api.getStore(storeId)).status).toBe("suspended");

  await clickLink(page, "Reassign");
  await fillFields(page, { "New owner": (await server.createUser()).username });
  await clickButton(page, "Reassign");
  await expect(page.getByRole("status")).toContainText("Reassigned Café Nord to");

  await clickLink(page, "Staff");
  await clickLink(page, "<b>Lin</b> Wei");
  await clickLink(page, "Deactivate");
  await clickButton(page, "Deactivate");
  await clickButton(page, "Reactivate");
  await expect(page.getByRole("status")).toContainText("was reactivated");

  await clickButton(page, "Sign out");
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
});

test("an oversized PDF is refused before upload, and a repeated submit is ignored", async ({
  server,
  page,
}) => {
  // The upload directory is deleted with the test's server.
  const oversizedFilePath = `${server.services.settings.uploadDirectory}/oversized.pdf`;
  await writeFile(oversizedFilePath, Buffer.alloc(MAX_PDF_BYTES + 1));
  await signInToConsole(page, await server.createAdministrator());
  await page.goto("/admin/articles/new?kind=pdf");
  await fillFields(page, { Title: "Price list", Category: "Pricing" });
  const fileInput = page.getByLabel("PDF file");

  await fileInput.setInputFiles(oversizedFilePath);
  await expect(fileInput).toHaveJSProperty(
    "validationMessage",
    "This PDF is too large. Choose one of up to 50 MB.",
  );

  await fileInput.setInputFiles({
    name: "prices.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from(await createColoredPdf([[255, 255, 255]])),
  });
  const isRepeatAccepted = await fileInput.evaluate(({ form }) => {
    form.requestSubmit();
    return form.dispatchEvent(new Event("submit", { cancelable: true }));
  });
  expect(isRepeatAccepted).toBe(false);

  const download = page.waitForEvent("download");
  await clickLink(page, "Download PDF");
  expect((await download).suggestedFilename()).toBe("Price list.pdf");
  await clickLink(page, "Remove");
  await clickButton(page, "Remove article");
  await expect(page.getByRole("heading", { name: "No articles yet" })).toBeVisible();
});

test("a form posted after the session expired is saved by signing in and reloading", async ({
  server,
  page,
  context,
}) => {
  const administrator = await server.createAdministrator();
  await signInToConsole(page, administrator);
  await page.goto("/admin/articles/new");
  await fillFields(page, { Title: "Visits", Category: "Guides", Text: "Greet the owner." });
  await server.database.deleteFrom("administrator_sessions").execute();
  await clickButton(page, "Publish");

  const signInTab = context.waitForEvent("page");
  await clickLink(page, "Sign in again in a new tab");
  await signInToConsole(await signInTab, administrator);
  await page.reload();
  await expect(page.getByRole("article")).toHaveText("Greet the owner.");
});

test("a stale tab keeps its input without restoring a role, and a deactivation asks for a new owner", async ({
  server,
  page,
  context,
}) => {
  const user = await server.createUser({ roles: ["sales", "approver"] });
  const newOwner = await server.createUser({ name: "Ravi Nair" });
  const store = await user.api.createStore();
  await signInToConsole(page, await server.createAdministrator());
  const otherTab = await context.newPage();
  for (const tab of [page, otherTab]) await tab.goto(`/admin/staff/${user.id}`);
  await otherTab.getByLabel("Approver").uncheck();
  await clickButton(otherTab, "Save changes");
  await expect(otherTab.getByRole("status")).toHaveText("Changes saved.");

  await fillFields(page, { Phone: "13911112222" });
  await clickButton(page, "Save changes");
  await expect(page.getByRole("alert")).toContainText("Roles: Salesperson");
  await clickButton(page, "Save changes");
  await expect(page.getByRole("status")).toHaveText("Changes saved.");
  expect((await user.api.get("/me")).body).toMatchObject({
    phone: "13911112222",
    roles: ["sales"],
  });

  await clickLink(page, "Deactivate");
  await clickButton(page, "Deactivate");
  await expect(page.getByLabel("New owner")).toBeFocused();
  await fillFields(page, { "New owner": "ravi nair" });
  await clickButton(page, "Deactivate");
  await expect(page.getByRole("status")).toContainText(
    "was deactivated. Reassigned 1 store to Ravi Nair.",
  );
  expect((await newOwner.api.getStore(store.id)).ownerId).toBe(newOwner.id);
});
