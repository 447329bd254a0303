import { WEB_BUILD_API_URL } from "../dev/server/web-build";
import { findViolations } from "./support/accessibility";
import { signInToConsole } from "./support/console";
import { expect, test } from "./support/fixtures";
import {
  getButton,
  getStatusChips,
  getStoreRow,
  getTimelineEntries,
  openStore,
} from "./support/store-pages";

test("an edit after approval reads Edited in the list and the console until it is undone", async ({
  server,
  staff: { salesperson, approver },
  openApp,
  browser,
}) => {
  const application = await salesperson.api.createPendingApplication();
  await approver.api.decideApplication(application, "approved");
  const page = await openApp(salesperson);
  await openStore(page, "Sunrise Tea");

  await getButton(page, "Edit store").click();
  await page.getByRole("textbox", { name: "Store name" }).fill("Moon Bar");
  await page.getByRole("textbox", { name: "Contact phone" }).fill("13900000177");
  await getButton(page, "Save").click();

  await expect(getTimelineEntries(page).first()).toHaveText(
    /Details editedLin Wei.*Sunrise Tea → Moon Bar.*138 0000 0142 → 139 0000 0177/,
  );
  await getButton(page, "Back").click();
  await expect(getStoreRow(page, "Moon Bar")).toHaveText(/Changes not submitted.*EditedActive/);
  const consolePage = await browser.newPage({ baseURL: WEB_BUILD_API_URL });
  await signInToConsole(consolePage, await server.createAdministrator());
  await consolePage.goto(`/admin/stores/${application.storeId}`);
  await expect(consolePage.getByText(/^edited$/i)).toBeVisible();
  await expect(consolePage.getByRole("listitem").filter({ hasText: "Details edited" })).toHaveText(
    /Lin Wei.*Sunrise Tea.*Moon Bar/,
  );

  await getStoreRow(page, "Moon Bar").click();
  await getButton(page, "Undo changes").click();
  await getButton(page, "Undo all changes").click();

  await expect(getStatusChips(page)).toHaveText("ApprovedActive");
  expect(await salesperson.api.getStore(application.storeId)).toMatchObject(application.snapshot);
  await consolePage.reload();
  await expect(consolePage.getByText(/^approved$/i)).toBeVisible();
  await consolePage.close();
});

test("a note written offline arrives once, stays text and follows a transfer", async ({
  staff: { salesperson, teammate, leader },
  openApp,
}) => {
  const text = '<b id="injected">Back</b> on Thursday, 周四下午';
  const { id: storeId } = await salesperson.api.createStore();
  const page = await openApp(salesperson);
  await openStore(page, "Sunrise Tea");
  await page.context().setOffline(true);

  await getButton(page, "Add note").click();
  await page.getByRole("textbox", { name: "Note" }).fill(text);
  await getButton(page, "Save note").dblclick();
  await expect(page.getByText("Will upload when you have a signal")).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText(/^Lin Wei · .*\d\d:\d\d$/)).toBeVisible();
  await leader.api.transferStores([storeId], teammate.id);

  expect((await teammate.api.getStore(storeId)).notes).toMatchObject([{ text }]);
  const teammatePage = await openApp(teammate);
  await openStore(teammatePage, "Sunrise Tea");
  await expect(teammatePage.getByText(text)).toBeVisible();
});

test("scrolls to a flagged field, and sends a note with an unchanged one", async ({
  staff: { salesperson, approver },
  openApp,
}) => {
  const application = await salesperson.api.createPendingApplication({ licenceNo: "TEST 0101" });
  await approver.api.postDecision(application, {
    decision: "returned",
    reason: "The licence looks too short.",
    flaggedFields: ["licenceNo"],
  });
  const viewport = { width: 320, height: 568 };
  const page = await openApp(salesperson, { viewport, reducedMotion: "reduce" });
  await openStore(page, "Sunrise Tea");
  await expect(page.getByText("TEST 0101")).not.toBeInViewport();

  await getButton(page, "Licence, marked").click();
  await expect(page.getByText("TEST 0101")).toBeInViewport();

  await getButton(page, "Submit application").click();
  await expect(page.getByRole("dialog")).toHaveText(/Marked but not changed: Licence.*No photos/);
  expect(await findViolations(page)).toEqual([]);
  await page.getByRole("textbox", { name: "Note to the approver" }).fill("It is an old licence.");
  await getButton(page, "Submit anyway").click();
  await expect(getTimelineEntries(page).first()).toHaveText(/version 2.*It is an old licence/);
  await expect(page.getByText("First in the queue")).toBeInViewport();
});
