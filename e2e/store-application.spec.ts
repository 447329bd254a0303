import sharp from "sharp";
import { createImage } from "../server/test/support/images";
import { expect, test } from "./support/fixtures";
import {
  addPhotos,
  fillStoreForm,
  getButton,
  getStatusChips,
  getTimelineEntries,
  openStore,
} from "./support/store-pages";

/** Stored as 3000 × 2000 with a white left half, which orientation 6 displays as the top half. */
async function createRotatedPhoto() {
  const input = await createImage({ width: 1500, height: 2000, color: "#ffffff" });
  return sharp(await createImage({ width: 3000, height: 2000, color: "#000000" }))
    .composite([{ input, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .toBuffer();
}

test("registers a store with an upright photo, submits it and shows the decision live", async ({
  staff,
  openApp,
}) => {
  const { salesperson, approver } = staff;
  const page = await openApp(salesperson);

  await getButton(page, "New store").click();
  await addPhotos(page, [await createRotatedPhoto(), await createImage()]);
  await fillStoreForm(page, { contactPhone: "138 0000-0142" });
  await getButton(page, "Save").dblclick({ delay: 100 });
  await expect(page.getByText("Ready to submit")).toBeVisible();
  await getButton(page, "Submit application").dblclick({ delay: 100 });

  await expect(getStatusChips(page)).toHaveText("PendingDraft");
  await expect(getTimelineEntries(page)).toHaveText([/Submitted · version 1Lin Wei/]);
  await expect(page.getByRole("dialog")).toBeHidden();
  const { items } = (await salesperson.api.get("/stores")).body;
  expect(items).toMatchObject([{ contactPhone: "13800000142", photoCount: 2 }]);
  const photo = (await salesperson.api.get(items[0].coverPhotoPath)).body;
  const { data, info } = await sharp(photo).greyscale().raw().toBuffer({ resolveWithObject: true });
  expect(info.height).toBe(1600);
  expect(info.width / info.height).toBeCloseTo(2 / 3);
  expect(data.at(info.width - 1), "top right pixel").toBeGreaterThan(200);
  expect(data.at(-info.width), "bottom left pixel").toBeLessThan(50);

  await approver.api.decideApplication(items[0].latestApplication, "approved");

  await expect(getStatusChips(page)).toHaveText("ApprovedActive");
  await expect(getTimelineEntries(page)).toHaveText([/ApprovedMaya Chen/, /Submitted/]);
});

test("acceptance check 5: resubmitting a rejected application creates pending version 2", async ({
  staff,
  openApp,
}) => {
  const { salesperson, approver } = staff;
  const application = await salesperson.api.createPendingApplication({
    address: "81 Canal Street",
  });
  await approver.api.decideApplication(application, "rejected", "The address is wrong.");
  const page = await openApp(salesperson);
  await openStore(page, "Sunrise Tea");

  await getButton(page, "Edit and resubmit").click();
  await expect(page.getByText("Rejected by Maya Chen")).toBeVisible();
  await page.getByRole("textbox", { name: "Address" }).fill("18 Canal Street");
  await expect(page.getByText("Changed. It was 81 Canal Street")).toBeVisible();
  await addPhotos(page, [await createImage()]);
  await getButton(page, "Save and resubmit").click();

  await expect(getStatusChips(page)).toHaveText("PendingDraft");
  await expect(getTimelineEntries(page).first()).toHaveText(
    /Submitted · version 2.*81 Canal Street → 18 Canal Street.*1 added/,
  );
  const { applications } = await salesperson.api.getStore(application.storeId);
  expect(applications).toMatchObject([
    { version: 2, status: "pending", snapshot: { photoPaths: [expect.any(String)] } },
    { version: 1, status: "rejected" },
  ]);

  await getButton(page, "View what was submitted").last().click();
  await expect(getStatusChips(page)).toHaveText("RejectedVersion 1");
  await expect(page.getByText("81 Canal Street").filter({ visible: true })).toBeVisible();
});

test("shows HTML in a name and a reason as text", async ({ staff, openApp }) => {
  const name = '<b id="injected">Tea</b> &amp; Co';
  const reason = '<img id="injected" alt="Retake">';
  const application = await staff.salesperson.api.createPendingApplication({ name });
  await staff.approver.api.decideApplication(application, "returned", reason);
  const page = await openApp(staff.salesperson);

  await openStore(page, name);

  await expect(getTimelineEntries(page).first()).toContainText(reason);
  await expect(page.locator("#injected")).toHaveCount(0);
});

test("focuses and scrolls to the first invalid field, and moves on with Return", async ({
  staff,
  openApp,
}) => {
  const page = await openApp(staff.salesperson, { viewport: { width: 320, height: 400 } });
  const nameField = page.getByRole("textbox", { name: "Store name" });
  await getButton(page, "New store").click();
  await fillStoreForm(page, { name: "A", contactPhone: "138" });
  await page.keyboard.press("Enter");
  await expect(page.getByLabel("Licence number")).toBeFocused();
  await expect(nameField).not.toBeInViewport();

  await getButton(page, "Save").click();

  await expect(nameField).toBeFocused();
  await expect(page.getByText("Use at least 2 characters.")).toBeInViewport();
  await page.keyboard.press("Enter");
  await expect(page.getByLabel("Address")).toBeFocused();
});
