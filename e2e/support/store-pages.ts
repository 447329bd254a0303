import { expect, type Page } from "@playwright/test";
import { DEFAULT_STORE_FIELDS } from "../../server/test/support/api-client";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getStatusChips(page: Page) {
  return page.getByRole("group", { name: "Status", exact: true });
}

export function getTimelineEntries(page: Page) {
  return page.getByRole("list", { name: "Timeline" }).getByRole("listitem");
}

export async function openMyStores(page: Page) {
  await page.getByRole("tab", { name: "My Stores" }).click();
  await expect(page.getByRole("heading", { name: "My Stores" })).toBeVisible();
}

export function getStoreRow(page: Page, storeName: string) {
  return page.getByTestId("own-store-list").getByRole("button", { name: storeName });
}

/** Opens Store Detail from any tab. */
export async function openStore(page: Page, storeName: string) {
  await openMyStores(page);
  await getStoreRow(page, storeName).click();
  await expect(page.getByRole("heading", { name: storeName })).toBeVisible();
}

export async function fillStoreForm(page: Page, overrides = {}) {
  const fields = { ...DEFAULT_STORE_FIELDS, ...overrides };
  await page.getByRole("textbox", { name: "Store name" }).fill(fields.name);
  await page.getByRole("combobox", { name: "Category" }).selectOption(fields.category);
  await page.getByRole("combobox", { name: "District" }).selectOption(fields.district);
  await page.getByRole("textbox", { name: "Address" }).fill(fields.address);
  await page.getByRole("textbox", { name: "Contact phone" }).fill(fields.contactPhone);
  await page.getByRole("textbox", { name: "Contact name" }).fill(fields.contactName);
}

/** Picks JPEG `images` from the library, once the sheet of photo sources is open. */
export async function chooseImages(page: Page, images: Buffer[]) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from library" }).click();
  await (
    await fileChooser
  ).setFiles(
    images.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })),
  );
}

/** Waits until the form has all of `images`. */
export async function addPhotos(page: Page, images: Buffer[]) {
  const removeButtons = page.getByRole("button", { name: "Remove photo" });
  const expectedCount = (await removeButtons.count()) + images.length;
  await getButton(page, "Add photo").click();
  await chooseImages(page, images);
  await expect(removeButtons).toHaveCount(expectedCount);
}
