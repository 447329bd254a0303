import { expect, test } from "./support/fixtures";

test("keeps the session across a restart and ends it when the token is revoked", async ({
  server,
  staff,
  openApp,
}) => {
  const page = await openApp(staff.salesperson);
  await page.reload();
  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();

  await server.database.deleteFrom("sessions").execute();
  await page.reload();
  await expect(page.getByLabel("Work username")).toBeVisible();
});
