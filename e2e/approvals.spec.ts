import type { Page } from "@playwright/test";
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
  await salesperson.api.createStore({ name: "Sunrise Tea" });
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
  await expect(secondPage.getByRole("heading", { name: "Fresh Mart" })).toBeVisible();
});
