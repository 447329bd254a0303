import { APP_PLATFORM_HEADER, APP_VERSION_HEADER } from "@awning/contract";
import { insertStores } from "../server/test/support/records";
import { expect, test, waitForStoredText } from "./support/fixtures";
import { getButton, getStoreRow, openMyStores } from "./support/store-pages";

test("typing and deleting quickly in a scrolling list of 4,000 stores raises no error", async ({
  server,
  staff,
  openApp,
}) => {
  await insertStores(server, staff.salesperson, 4000);
  const page = await openApp(staff.salesperson);
  await openMyStores(page);
  await expect(page.getByRole("radio", { name: "All, 4000" })).toBeVisible();
  await page.getByRole("searchbox").focus();
  await page.mouse.move(195, 500);

  for (const query of ["3999", "kiosk 12x", "77"]) {
    for (const key of [...query, ...Array(query.length).fill("Backspace")]) {
      await Promise.all([page.mouse.wheel(0, 1500), page.keyboard.press(key)]);
    }
  }

  await page.keyboard.type("3999");
  await expect(getStoreRow(page, "Kiosk 3999")).toBeInViewport();
});

test("reopening Directory after colleagues were deactivated raises no error", async ({
  server,
  staff,
  openApp,
}) => {
  const page = await openApp(staff.salesperson);
  await page.getByRole("tab", { name: "Me", exact: true }).click();
  await getButton(page, "Directory").click();
  await expect(page.getByText(staff.teammate.name)).toBeVisible();
  await getButton(page, "Back").click();

  await server.database
    .updateTable("users")
    .set({ active: false })
    .where("id", "!=", staff.salesperson.id)
    .execute();
  await getButton(page, "Directory").click();

  await expect(page.getByRole("button", { name: staff.salesperson.name })).toBeVisible();
  await expect(page.getByText(staff.teammate.name)).toBeHidden();
});

test.describe(() => {
  // The server logs each report as an error.
  test.use({ serverVariables: { LOG_LEVEL: "silent" } });

  test("reports uncaught errors after an offline restart, without their values", async ({
    openApp,
    uncaughtErrors,
  }) => {
    const page = await openApp();
    await expect(page.getByLabel("Work username")).toBeVisible();
    await page.context().setOffline(true);
    await page.evaluate(() => {
      setTimeout(() => JSON.parse("Sunrise Tea"));
      void Promise.reject(new RangeError("Could not open tel:13800000142"));
    });
    for (const name of ["SyntaxError", "RangeError"]) await waitForStoredText(page, name);
    await page.goto("about:blank");
    await page.context().setOffline(false);

    const [response] = await Promise.all([
      page.waitForResponse("**/error-reports"),
      page.goto("/"),
    ]);

    const request = response.request();
    expect(response.status()).toBe(204);
    expect(
      request
        .postDataJSON()
        .reports.map(({ source }) => source)
        .sort(),
    ).toEqual(["uncaught-error", "unhandled-rejection"]);
    expect(request.postData()).not.toMatch(/Sunrise|13800000142/);
    expect(await request.headerValue(APP_VERSION_HEADER)).toMatch(/^\d+\.\d+\.\d+$/);
    expect(await request.headerValue(APP_PLATFORM_HEADER)).toBe("web");
    expect(uncaughtErrors.splice(0)).toHaveLength(2);
  });
});

test("collects the uncaught errors of pages that openApp did not open", async ({
  browser,
  page,
  uncaughtErrors,
}) => {
  for (const otherPage of [page, await browser.newPage()]) {
    await otherPage.evaluate(() => setTimeout(() => JSON.parse("")));
    await expect.poll(() => uncaughtErrors.pop()).toMatchObject({ name: "SyntaxError" });
    await otherPage.close();
  }
});
