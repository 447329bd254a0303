import type { Page } from "@playwright/test";
import { createImage } from "../server/test/support/images";
import { expect, test } from "./support/fixtures";
import { chooseImages, getButton, getStoreRow, openStore } from "./support/store-pages";

const getField = (page: Page, name: string) => page.getByRole("textbox", { name });
const selectCategory = (page: Page, category: string) =>
  page.getByRole("combobox", { name: "Category" }).selectOption(category);

async function openFormOffline(page: Page) {
  await openStore(page, "Sunrise Tea");
  await getButton(page, "Edit store").click();
  await expect(page.getByRole("option", { name: "Grocery" })).toBeAttached();
  await page.context().setOffline(true);
}

async function saveForm(page: Page) {
  await getButton(page, "Save").click();
  await expect(getField(page, "Address")).toBeHidden();
}

test("submits the category that the form shows after a conflict on it", async ({
  server,
  staff,
  openApp,
}) => {
  const { api } = staff.salesperson;
  await server.database
    .insertInto("lookup_values")
    .values(["Bakery", "Hardware"].map((name) => ({ kind: "category", name })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const application = await api.createPendingApplication({ category: "Bakery" });
  await staff.approver.api.decideApplication(application, "returned");
  const page = await openApp(staff.salesperson);
  await openFormOffline(page);
  await selectCategory(page, "Grocery");
  await saveForm(page);
  await api.updateStore(application.storeId, { category: "Hardware" });
  await page.context().setOffline(false);
  await expect(page.getByRole("radio", { name: "Other device: Hardware" })).toBeVisible();

  await getButton(page, "Edit and resubmit").click();
  await expect(page.getByText("On another device: Hardware")).toBeVisible();
  await selectCategory(page, "Bakery");
  await getButton(page, "Save and resubmit").click();
  await getButton(page, "Submit anyway").click();

  await expect(getButton(page, "Withdraw")).toBeVisible();
  expect((await api.getStore(application.storeId)).applications[0]).toMatchObject({
    version: 2,
    snapshot: { category: "Bakery" },
  });
});

test("saves only the typed licence from an unfinished form after its conflict is discarded", async ({
  staff,
  openApp,
}) => {
  const { api } = staff.salesperson;
  const { id, address } = await api.createStore();
  const page = await openApp(staff.salesperson);
  await openFormOffline(page);
  await getField(page, "Address").fill("2 Mill Lane");
  await getField(page, "Contact name").fill("Mei Lin");
  await saveForm(page);
  await api.updateStore(id, { contactName: "Wen Zhao" });
  await page.context().setOffline(false);
  await expect(page.getByRole("radio")).toHaveCount(2);

  await getButton(page, "Edit").click();
  await getField(page, "Licence number").fill("L-7");
  await getButton(page, "Back").click();
  await getButton(page, "Finish later").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await getButton(page, "Discard").click();
  await getButton(page, "Discard changes").click();
  await getButton(page, "Continue editing").click();
  await expect(getField(page, "Address")).toHaveValue(address);
  await saveForm(page);

  await expect
    .poll(() => api.getStore(id))
    .toMatchObject({ address, contactName: "Wen Zhao", licenceNo: "L-7" });
});

test("merges an address and a replaced cover with another device's contact phone, without a conflict", async ({
  staff,
  openApp,
}) => {
  const { api } = staff.salesperson;
  const { id } = await api.createStore();
  const [cover, secondPhoto] = [await api.addPhoto(id), await api.addPhoto(id)];
  const page = await openApp(staff.salesperson);
  await openFormOffline(page);
  await getField(page, "Address").fill("2 Mill Lane");
  await getButton(page, "Replace photo 1").click();
  await chooseImages(page, [await createImage()]);
  await saveForm(page);
  await api.updateStore(id, { contactPhone: "13900000777" });
  await page.context().setOffline(false);

  await expect(getButton(page, "Submit application")).toBeEnabled();
  expect(await api.getStore(id)).toMatchObject({
    address: "2 Mill Lane",
    contactPhone: "13900000777",
    photoPaths: [expect.not.stringContaining(cover.id), secondPhoto.path],
  });
});

test("shows a queued deletion, and its failure after a transfer", async ({ staff, openApp }) => {
  const { id, name } = await staff.salesperson.api.createStore();
  const page = await openApp(staff.salesperson);
  await openFormOffline(page);
  await getButton(page, "Delete store").click();
  await getButton(page, "Delete").click();
  await expect(getStoreRow(page, name)).toContainText("Waiting to be deleted");
  await staff.leader.api.transferStores([id], staff.teammate.id);
  await page.context().setOffline(false);

  await getStoreRow(page, "Couldn't delete").click();
  await expect(page.getByText("This store was transferred to someone else.")).toBeVisible();
  await getButton(page, "Remove from this phone").click();
  await expect(page.getByText("No stores yet")).toBeVisible();
});
