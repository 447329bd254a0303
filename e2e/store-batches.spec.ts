import { findViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/store-pages";

test("submits eight stores in two taps, from a Home whose buttons fit 320 points", async ({
  staff: { salesperson, approver },
  openApp,
}) => {
  const names = Array.from({ length: 8 }, (_, index) => `Basement Shop ${index + 1}`);
  for (const name of names) {
    const store = await salesperson.api.createStore({ name });
    await salesperson.api.addPhoto(store.id);
  }
  const viewport = { width: 320, height: 640 };
  const page = await openApp(salesperson, { viewport, reducedMotion: "reduce" });
  const getTop = async (name) => (await getButton(page, name).boundingBox()).y;
  expect(await getTop("Submit 8 stores")).toBe(await getTop("New store"));
  expect(await getTop("Me")).toBe(await getTop("My Stores"));

  await getButton(page, "Submit 8 stores").click();
  await expect(getButton(page, "Submit 8 applications")).toBeEnabled();
  expect(await findViolations(page)).toEqual([]);
  await getButton(page, "Submit 8 applications").click();

  await expect(page.getByText("8 applications submitted")).toBeVisible();
  await expect(getButton(page, /Waiting for approval/)).toHaveText(/8of 8 stores/);
  const { items } = (await approver.api.get("/approvals")).body;
  expect(items.map(({ snapshot }) => snapshot.name).sort()).toEqual(names);
});

test("clears fifteen rejections from Needs fixing at once", async ({
  staff: { salesperson, approver },
  openApp,
}) => {
  for (let index = 0; index < 15; index++) {
    const application = await salesperson.api.createPendingApplication({ name: `Stall ${index}` });
    await approver.api.decideApplication(application, "rejected");
  }
  const page = await openApp(salesperson);
  const needsFixingFigure = getButton(page, /^Needs fixing/);
  await expect(needsFixingFigure).toHaveText("Needs fixing15");

  await needsFixingFigure.click();
  await getButton(page, "Stop pursuing…").click();
  await getButton(page, "Stop pursuing 15 stores").click();

  await expect(page.getByText(/15 stores no longer pursued/)).toBeVisible();
  await expect(page.getByText("Nothing to fix")).toBeVisible();
  await expect(page.getByRole("radio", { name: "All, 15" })).toBeVisible();
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(needsFixingFigure).toHaveText("Needs fixing0");
});
