import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/store-pages";

async function openTransferSheet(page: Page, targetName: string) {
  await getButton(page, "Transfer").click();
  await page.getByLabel("New owner").selectOption({ label: targetName });
}

test("acceptance check 6: a leader transfers two stores, and both members are notified", async ({
  server,
  staff: { leader, salesperson, teammate },
  openApp,
}) => {
  const { storeId } = await salesperson.api.createPendingApplication({ name: "Sunrise Tea" });
  const { id: secondStoreId } = await salesperson.api.createStore({ name: "Fresh Mart" });
  await salesperson.api.createStore({ name: "Park Kiosk" });
  const [page, ...memberPages] = await Promise.all(
    [leader, salesperson, teammate].map((user) => openApp(user)),
  );
  await getButton(page, "Team Stores").click();

  await page.getByRole("button", { name: /Sunrise Tea/ }).hover();
  await page.mouse.down();
  await expect(page.getByRole("heading", { name: "1 selected" })).toBeVisible();
  await page.mouse.up();
  await page.getByRole("checkbox", { name: /Fresh Mart/ }).click();
  await openTransferSheet(page, teammate.name);
  await page.getByLabel("Reason (optional)").fill("Riverside moves to Ana.");
  await getButton(page, "Transfer 2 stores").click();

  await expect(page.getByText("2 stores transferred to Ana Costa")).toBeVisible();
  await expect(page.getByRole("button", { name: /Sunrise Tea/ })).toContainText(
    /Ana Costa.*Pending/s,
  );
  await expect(page.getByRole("button", { name: /Fresh Mart/ })).toContainText("Ana Costa");
  await expect(page.getByRole("button", { name: /Park Kiosk/ })).toContainText("Lin Wei");
  const transfers = server.database.selectFrom("transfers").selectAll().orderBy("store_id");
  expect(await transfers.execute()).toMatchObject(
    [storeId, secondStoreId].sort().map((id) => ({
      store_id: id,
      from_user_id: salesperson.id,
      to_user_id: teammate.id,
      by_user_id: leader.id,
      reason: "Riverside moves to Ana.",
    })),
  );
  for (const memberPage of memberPages) {
    await expect(getButton(memberPage, "Notifications, 1 unread").first()).toBeVisible();
  }
  for (const { api } of [salesperson, teammate]) {
    expect((await api.get("/notifications")).body.items).toMatchObject([{ type: "transferred" }]);
  }

  await page.getByRole("button", { name: /Fresh Mart/ }).click();
  await expect(page.getByText("Riverside moves to Ana.")).toBeVisible();
  await expect(page.getByRole("button", { name: /^(Edit|Submit)/ })).toHaveCount(0);
});

test("transfers the 400 stores of a deactivated member in one action", async ({
  server,
  staff: { leader, salesperson, teammate },
  openApp,
}) => {
  for (let batchIndex = 0; batchIndex < 100; batchIndex++) {
    await Promise.all(Array.from({ length: 4 }, () => salesperson.api.createStore()));
  }
  await leader.api.createStore();
  await server.database
    .updateTable("users")
    .set({ active: false })
    .where("id", "=", salesperson.id)
    .execute();
  const page = await openApp(leader);
  await getButton(page, "Team Stores").click();

  await page.getByLabel("Member").selectOption({ label: "Lin Wei (deactivated)" });
  await getButton(page, "Select").click();
  await getButton(page, "Select all").click();
  await openTransferSheet(page, teammate.name);
  await getButton(page, "Transfer 400 stores").click();

  await expect(page.getByText("400 stores transferred to Ana Costa")).toBeVisible();
  await expect(page.getByText("This member doesn't own any stores.")).toBeVisible();
  expect((await teammate.api.get("/stores/counts")).body.totalCount).toBe(400);
});
