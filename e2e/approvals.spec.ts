import type { Page } from "@playwright/test";
import { findViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { getButton, getStatusChips, getTimelineEntries, openStore } from "./support/store-pages";

async function openApplication(page: Page, storeName: string) {
  await page.getByRole("button", { name: /^Approvals/ }).click();
  await page.getByRole("button", { name: storeName }).click();
  await expect(page.getByRole("heading", { name: storeName })).toBeVisible();
}

test("acceptance check 2: a submission shows as pending and reaches the approver live", async ({
  staff: { salesperson, approver, secondApprover },
  openApp,
}) => {
  const store = await salesperson.api.createStore({ name: "Sunrise Tea" });
  await salesperson.api.addPhoto(store.id);
  const [salesPage, queuePage, homePage] = await Promise.all(
    [salesperson, approver, secondApprover].map((user) => openApp(user)),
  );
  await getButton(queuePage, "Approvals").click();
  await expect(queuePage.getByText("Nothing to review")).toBeVisible();

  await openStore(salesPage, "Sunrise Tea");
  await getButton(salesPage, "Submit application").click();

  await expect(getStatusChips(salesPage)).toContainText("Pending");
  await expect(getTimelineEntries(salesPage)).toContainText(/Submitted · version 1.*Lin Wei/);
  await expect(queuePage.getByRole("button", { name: /Sunrise Tea/ })).toContainText(
    /Lin Wei.*< 1 h/,
  );
  await expect(queuePage.getByRole("tab", { name: "Pending · 1" })).toBeVisible();
  await expect(getButton(homePage, "Approvals, 1 pending")).toBeVisible();
});

test("acceptance check 3: a 3-character reason blocks a rejection", async ({
  staff: { salesperson, approver },
  openApp,
}) => {
  const { storeId } = await salesperson.api.createPendingApplication({ name: "Sunrise Tea" });
  const getApplication = async () => (await salesperson.api.getStore(storeId)).latestApplication;
  const page = await openApp(approver);
  await openApplication(page, "Sunrise Tea");

  await getButton(page, "Reject").click();
  await page.getByLabel("Reason").fill("Bad");
  await getButton(page, "Reject application").click();

  await expect(page.getByText("Give a reason of 5–200 characters.")).toBeVisible();
  expect(await getApplication()).toMatchObject({ status: "pending" });

  await page.getByLabel("Reason").fill("Bad licence");
  await getButton(page, "Reject application").click();
  await page.getByRole("tab", { name: "Done" }).click();

  await expect(page.getByRole("button", { name: /Sunrise Tea.*Lin Wei/ })).toContainText(
    "Rejected",
  );
  expect(await getApplication()).toMatchObject({ status: "rejected", reason: "Bad licence" });
});

test("of two approvers who decide at once, one continues and the other sees the outcome", async ({
  staff: { salesperson, approver, secondApprover },
  openApp,
}) => {
  const { storeId } = await salesperson.api.createPendingApplication({ name: "Sunrise Tea" });
  await salesperson.api.createPendingApplication({ name: "Fresh Mart" });
  await salesperson.api.createPendingApplication({ name: "Jade Tea" });
  const pages = await Promise.all([openApp(approver), openApp(secondApprover)]);
  // Neither request reaches the server before both approvers have tapped.
  const pausedRoutes = [];
  for (const page of pages) {
    await page.route("**/decision", (route) => void pausedRoutes.push(route));
    await openApplication(page, "Sunrise Tea");
    await getButton(page, "Approve").click();
  }
  await expect.poll(() => pausedRoutes.length).toBe(2);

  await Promise.all(pausedRoutes.map((route) => route.continue()));
  await Promise.all(pausedRoutes.map((route) => route.request().response()));

  const [{ approverId, approverName }] = (await salesperson.api.getStore(storeId)).applications;
  const [firstPage, secondPage] = approverId === approver.id ? pages : pages.toReversed();
  await expect(firstPage.getByRole("heading", { name: "Fresh Mart" })).toBeVisible();
  await expect(
    secondPage.getByRole("alert").filter({ hasText: `Approved by ${approverName}` }),
  ).toContainText("Already decided by another approver");
  await getButton(secondPage, "Next pending application").click();
  await expect(secondPage.getByRole("heading", { name: "Jade Tea" })).toBeVisible();
});

test("a duplicate is returned with flags, and approving it later needs a confirmation", async ({
  staff: { salesperson, teammate, approver },
  openApp,
}) => {
  async function submitWithPhoto({ api }, name: string, licenceNo: string) {
    const { id } = await api.createStore({ name, licenceNo });
    await api.addPhoto(id);
    return api.submitStore(id);
  }
  const original = await submitWithPhoto(teammate, "Sunrise Tea", "9131-AB77");
  await approver.api.decideApplication(original, "approved");
  const { storeId, snapshot } = await submitWithPhoto(salesperson, "Jade Tea", "9131 ab 77");
  const getApplication = async () => (await salesperson.api.getStore(storeId)).applications[0];
  const warning =
    "An active store of another salesperson has the same licence number, photo and phone.";
  const page = await openApp(approver, { reducedMotion: "reduce" });
  await openApplication(page, "Jade Tea");
  await expect(page.getByText(warning)).toBeVisible();

  await page.route(`**${snapshot.photoPaths[0]}`, (route) => route.abort());
  await getButton(page, "View photo 1").click();
  await expect(page.getByText("Couldn't load the full photo.")).toBeVisible();
  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await expect(page.getByAltText("Store photo")).toHaveJSProperty("naturalWidth", 64);
  await expect(page.getByLabel("Photo viewer")).toContainText(/Jade Tea.*18 Canal.*9131 ab 77/);
  await getButton(page, "Close").click();

  await getButton(page, "Return").click();
  for (const name of ["Photo 1", "Licence"]) await page.getByRole("checkbox", { name }).click();
  await page.getByLabel("Reason").fill("This is another store's licence.");
  expect(await findViolations(page)).toEqual([]);
  await getButton(page, "Return application").click();
  await expect(page.getByText("Nothing to review")).toBeVisible();
  expect(await getApplication()).toMatchObject({
    flaggedFields: ["licenceNo"],
    flaggedPhotoPaths: snapshot.photoPaths,
  });

  await salesperson.api.post(`/stores/${storeId}/applications`, { note: "A second branch." });
  await page.getByRole("button", { name: "Jade Tea" }).click();
  await expect(page.getByText("Marked but not changed: Licence, Photo 1")).toBeVisible();
  await getButton(page, "Approve").click();
  await expect(page.getByRole("dialog")).toContainText(warning);
  await getButton(page, "Approve anyway").click();
  await expect.poll(getApplication).toMatchObject({ version: 2, status: "approved" });
});

test("approvers get different applications, and Done opens at the latest decision", async ({
  staff: { salesperson, approver, secondApprover },
  openApp,
}) => {
  const submitStore = (name: string) => salesperson.api.createPendingApplication({ name });
  for (let index = 1; index <= 24; index++) {
    await approver.api.decideApplication(await submitStore(`Kiosk ${index}`), "approved");
  }
  await submitStore("Sunrise Tea");
  await secondApprover.api.post(`/applications/${(await submitStore("Fresh Mart")).id}/claim`);
  await submitStore("Jade Tea");
  const page = await openApp(approver);
  await expect(page.getByRole("button", { name: "Fresh Mart" })).toContainText(
    "Tomás Varga is reviewing",
  );

  await openApplication(page, "Sunrise Tea");
  await getButton(page, "Approve").click();
  await expect(page.getByRole("heading", { name: "Jade Tea" })).toBeVisible();

  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Done" }).click();
  await expect(page.getByRole("button", { name: "Sunrise Tea" })).toBeInViewport();
  await getButton(page, "Show earlier").click();
  await expect(getButton(page, "Show earlier")).toBeHidden();
  await expect(page.getByRole("button", { name: "Kiosk 5" })).toBeInViewport();
});
