import type { Locator, Page } from "@playwright/test";
import { WEB_BUILD_API_URL } from "../dev/server/web-build";
import { createImage } from "../server/test/support/images";
import { expect, signIn, test, waitForStoredText } from "./support/fixtures";
import {
  addPhotos,
  fillStoreForm,
  getButton,
  getStatusChips,
  getStoreRow,
  getTimelineEntries,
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

async function expectLoadedImage(image: Locator) {
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
}

async function expectCachedStoreWithoutSubmit(page: Page) {
  await expect(page.getByText(OFFLINE_BANNER_TEXT)).toBeVisible();
  await openStore(page, "Sunrise Tea");
  await expect(page.getByText("18 Canal Street", { exact: true })).toBeVisible();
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

test("opens a store offline with its timeline, snapshot and photos, although it was never opened", async ({
  staff,
  openApp,
}) => {
  const { api } = staff.salesperson;
  const { id } = await api.createStore();
  await api.addPhoto(id);
  const lastPhoto = await api.addPhoto(id);
  await staff.approver.api.decideApplication(await api.submitStore(id), "approved");
  const page = await openApp();
  const prefetch = page.waitForEvent("requestfinished", (request) =>
    request.url().includes(lastPhoto.id),
  );
  await signIn(page, staff.salesperson);
  await prefetch;

  await page.context().setOffline(true);
  await openStore(page, "Sunrise Tea");
  await expect(getTimelineEntries(page)).toHaveCount(2);
  await expectLoadedImage(getButton(page, "View photo 2").locator("img"));
  await getButton(page, "View photo 2").click();
  await expectLoadedImage(page.getByLabel("Photo viewer").locator("img").first());
  await expect(page.getByText(/showing a preview/)).toBeVisible();

  await page.context().setOffline(false);
  await expectLoadedImage(page.getByRole("img", { name: "Store photo" }));
  await expect(page.getByText(/showing a preview/)).toBeHidden();

  await restartWithoutApi(page);
  await openStore(page, "Sunrise Tea");
  await getTimelineEntries(page).getByRole("button").click();
  await expect(page.getByRole("heading", { name: "What was submitted" })).toBeVisible();
  await expect(page.getByText("18 Canal Street").last()).toBeVisible();
});

test("shows the cause of a missing photo offline, and loads it on reconnect or with Retry", async ({
  staff,
  openApp,
}) => {
  const { id } = await staff.salesperson.api.createStore();
  await staff.salesperson.api.addPhoto(id);
  const page = await openApp();
  await page.route("**/photos/**", (route) => route.abort());
  await signIn(page, staff.salesperson);
  await waitForStoredText(page, "Sunrise Tea");
  await page.context().setOffline(true);
  await page.unrouteAll();
  await openStore(page, "Sunrise Tea");
  await expect(getButton(page, "View photo 1")).toContainText("Loads when you're online");

  await page.context().setOffline(false);
  await expectLoadedImage(getButton(page, "View photo 1").locator("img"));

  let attemptCount = 0;
  await page.route(/photos\/[\w-]+$/, (route) => route.abort().then(() => attemptCount++));
  await getButton(page, "View photo 1").click();
  await expect.poll(() => attemptCount).toBeGreaterThanOrEqual(3);
  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await expectLoadedImage(page.getByRole("img", { name: "Store photo" }));
});

test("shows a decision while WebSockets are blocked", async ({ staff, openApp }) => {
  const application = await staff.salesperson.api.createPendingApplication();
  const page = await openApp();
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  let roundCount = 0;
  page.on("requestfinished", (request) => request.url().endsWith("/stores/sync") && roundCount++);
  await signIn(page, staff.salesperson);
  await openStore(page, "Sunrise Tea");
  await expect(getStatusChips(page)).toContainText("Pending");
  // A first sign-in has two rounds. Any later one is a poll.
  await expect.poll(() => roundCount).toBeGreaterThanOrEqual(2);

  await staff.approver.api.decideApplication(application, "approved");

  await expect(getStatusChips(page)).toContainText("Approved", { timeout: 45_000 });
  await expect(page.getByText(OFFLINE_BANNER_TEXT)).toBeHidden();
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
