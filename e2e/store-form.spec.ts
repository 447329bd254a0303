import { createImage } from "../server/test/support/images";
import { findViolations } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import {
  addPhotos,
  chooseImages,
  fillStoreForm,
  getButton,
  getStatusChips,
  openStore,
} from "./support/store-pages";

const createImages = (...colors: string[]) =>
  Promise.all(colors.map((color) => createImage({ color })));

test("a colleague's licence and photos warn the salesperson and the approver", async ({
  staff: { salesperson, teammate, approver },
  openApp,
}) => {
  const images = await createImages("#b5452f", "#2b7468", "#2d5d8f");
  async function fillNewStore(user, fields, licenceNo: string) {
    const page = await openApp(user);
    await getButton(page, "New store").click();
    await addPhotos(page, images);
    await fillStoreForm(page, fields);
    await page.getByRole("textbox", { name: "Licence number" }).fill(licenceNo);
    return page;
  }
  const colleaguePage = await fillNewStore(teammate, {}, "9131-AB77");
  await getButton(colleaguePage, "Save").click();
  await getButton(colleaguePage, "Submit application").click();
  await expect(getStatusChips(colleaguePage)).toContainText("Pending");

  const fields = { name: "Jade Tea", contactPhone: "13900000777" };
  const page = await fillNewStore(salesperson, fields, "9131 ab 77");
  for (const text of ["A colleague has registered this licence number.", "Possible duplicate"])
    await expect(page.getByText(text)).toBeInViewport({ ratio: 1 });
  const photoCheck = page.waitForResponse(
    async (response) =>
      response.url().endsWith("/duplicate-check") && (await response.text()).includes("photoPaths"),
  );
  await getButton(page, "Save").click();
  await photoCheck;
  await getButton(page, "Submit application").click();
  await expect(page.getByRole("dialog")).toContainText(
    "A colleague has registered this licence number and photo",
  );
  await getButton(page, "Submit anyway").click();

  const approverPage = await openApp(approver);
  await approverPage.getByRole("button", { name: "Jade Tea" }).click();
  await expect(
    approverPage.getByText(/another salesperson has the same licence number and photo/),
  ).toBeVisible();
});

test("the owner replaces the one flagged photo in place, and the approver reads their note", async ({
  staff: { salesperson, approver },
  openApp,
}) => {
  const { api } = salesperson;
  const { id, name } = await api.createStore({ licenceNo: "9131-AB77" });
  const [replacement, ...images] = await createImages("#94465f", "#b5452f", "#2b7468", "#2d5d8f");
  for (const content of images) await api.addPhoto(id, { content });
  const { photoPaths } = (await api.submitStore(id)).snapshot;
  const approverPage = await openApp(approver);
  await approverPage.getByRole("button", { name }).click();
  await getButton(approverPage, "Return").click();
  for (const name of ["Photo 2", "Licence"])
    await approverPage.getByRole("checkbox", { name }).click();
  await approverPage.getByLabel("Reason").fill("Photo is blurry, and check the licence number.");
  await getButton(approverPage, "Return application").click();

  const page = await openApp(salesperson, { reducedMotion: "reduce" });
  const licenceField = page.getByRole("textbox", { name: "Licence number" });
  await openStore(page, name);
  await getButton(page, "Edit and resubmit").click();
  await expect(page.getByText("0 of 2 marked items changed")).toBeVisible();
  // A phone screen has no landmark regions.
  expect((await findViolations(page)).filter(({ id }) => id !== "region")).toEqual([]);
  await expect(licenceField).not.toBeInViewport();
  await getButton(page, "Licence, marked").click();
  await expect(page.getByText("Marked by the approver")).toBeInViewport();
  await expect(licenceField).toBeFocused();
  await licenceField.fill("9131-AB78");
  await getButton(page, "Photo 2, marked").click();
  await expect(getButton(page, "Replace marked photo 2")).toBeInViewport();
  await getButton(page, "Replace marked photo 2").click();
  await chooseImages(page, [replacement]);
  await expect(page.getByText("2 of 2 marked items changed")).toBeVisible();
  await page.getByLabel("Note to the approver").fill("Retaken in daylight.");
  await getButton(page, "Save and resubmit").click();

  await expect(getStatusChips(page)).toContainText("Pending");
  expect((await api.getStore(id)).applications[0].snapshot).toMatchObject({
    licenceNo: "9131-AB78",
    photoPaths: [photoPaths[0], expect.not.stringContaining(photoPaths[1]), photoPaths[2]],
  });
  await approverPage.getByRole("button", { name }).click();
  await expect(approverPage.getByText("Retaken in daylight.")).toBeVisible();
  await expect(approverPage.getByText("Marked but not changed")).toBeHidden();
});
