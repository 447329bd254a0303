import type { Page } from "@playwright/test";
import { WEB_BUILD_API_URL } from "../dev/server/web-build";
import { createImage } from "../server/test/support/images";
import { expect, test, waitForStoredText } from "./support/fixtures";
import {
  addPhotos,
  fillStoreForm,
  getButton,
  getStoreRow,
  openMyStores,
  openStore,
} from "./support/store-pages";

const OFFLINE_BANNER_TEXT = "Offline – showing saved data";

/** The page itself needs the network to load, so only the API stays unreachable. */
async function restartWithoutApi(page: Page) {
  let isApiReachable = false;
  await page.route(`${WEB_BUILD_API_URL}/**`, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isApiReachable ? socket.connectToServer() : socket.close(),
  );
  await page.goto("about:blank");
  await page.context().setOffline(false);
  await page.goto("/");
  return async function restoreApi() {
    isApiReachable = true;
    await page.unrouteAll();
    await page.context().setOffline(true);
    await page.context().setOffline(false);
  };
}

async function expectCachedStoreWithoutSubmit(page: Page) {
  await expect(page.getByText(OFFLINE_BANNER_TEXT)).toBeVisible();
  await openStore(page, "Sunrise Tea");
  await expect(page.getByText("18 Canal Street")).toBeVisible();
  await expect(getButton(page, "Submit application")).toBeDisabled();
  await expect(page.getByText("You need a connection to submit.")).toBeVisible();
}

test("acceptance check 10: offline shows the cached list and disables Submit, also after a restart", async ({
  staff,
  openApp,
}) => {
  await staff.salesperson.api.createStore();
  const page = await openApp(staff.salesperson);
  await waitForStoredText(page, "Sunrise Tea");

  await page.context().setOffline(true);
  await expectCachedStoreWithoutSubmit(page);

  const restoreApi = await restartWithoutApi(page);
  await expectCachedStoreWithoutSubmit(page);

  await restoreApi();
  await expect(getButton(page, "Submit application")).toBeEnabled();
});

test("uploads exactly 8 stores and 72 photos that were saved offline before a restart", async ({
  staff,
  openApp,
}) => {
  test.slow();
  const names = Array.from({ length: 8 }, (_, index) => `Basement Shop ${index + 1}`);
  const images = Array(9).fill(await createImage());
  const page = await openApp(staff.salesperson, { reducedMotion: "reduce" });
  await getButton(page, "New store").click();
  await expect(page.getByRole("option", { name: "Riverside" })).toBeAttached();
  await page.context().setOffline(true);

  for (const name of names) {
    await addPhotos(page, images);
    await fillStoreForm(page, { name });
    await getButton(page, "Save and add another").click();
    await expect(page.getByLabel("Store name")).toBeEmpty();
  }
  const restoreApi = await restartWithoutApi(page);
  await openMyStores(page);
  await expect(getStoreRow(page, "Basement Shop 8")).toContainText("Will upload with 9 photos");
  const listStores = async () => (await staff.salesperson.api.get("/stores")).body.items;
  expect(await listStores()).toEqual([]);

  await restoreApi();

  await expect
    .poll(
      async () => (await listStores()).map(({ name, photoCount }) => [name, photoCount]).sort(),
      { timeout: 90_000 },
    )
    .toEqual(names.map((name) => [name, 9]));
  await expect(getStoreRow(page, "Basement Shop 8")).toContainText("Ready to submit");
});
