import type { Locator, Page } from "@playwright/test";
import { createArticle } from "../server/src/articles/operations";
import { createDecidedApplication, setApplicationAge } from "../server/test/support/records";
import { findViolations } from "./support/accessibility";
import { expect, signIn, submitCredentials, test } from "./support/fixtures";
import { createColoredPdf } from "../server/test/support/pdf-files";
import {
  fillStoreForm,
  getButton,
  getStoreRow,
  openMyStores,
  openStore,
} from "./support/store-pages";

const FAILING_IMPACTS = ["serious", "critical"];
const BACKGROUND_COLORS = { dark: "rgb(28, 26, 23)", light: "rgb(241, 244, 247)" };
// axe would measure the contrast of a sheet that is still fading in.
const CONTEXT_OPTIONS = { reducedMotion: "reduce" };

/** Waits for `content`, which identifies the loaded screen or sheet, then audits both themes. */
async function expectAccessible(content: Locator) {
  const page = content.page();
  await expect(content.filter({ visible: true }).first()).toBeVisible();
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator("body")).toHaveCSS(
      "background-color",
      BACKGROUND_COLORS[colorScheme],
    );
    const violations = (await findViolations(page)).filter(({ impact }) =>
      FAILING_IMPACTS.includes(impact),
    );
    expect.soft(violations, `${content} in the ${colorScheme} theme`).toEqual([]);
  }
}

/** Opens a sheet or the photo viewer with `button`, audits it and closes it. */
async function expectAccessibleDialog(button: Locator) {
  const dialog = button.page().getByRole("dialog");
  await button.click();
  await expectAccessible(dialog);
  await dialog.getByRole("button", { name: "Close" }).click();
  await expect(dialog).toHaveCount(0);
}

function selectTab(page: Page, name: string) {
  return page.getByRole("tab", { name, exact: true }).click();
}

/** Returns the pending second application of a store that has a photo and a changed address. */
async function createResubmission({ salesperson, approver }) {
  const { storeId } = await createDecidedApplication(salesperson, approver, "returned");
  await salesperson.api.updateStore(storeId, { address: "81 Canal Street" });
  await salesperson.api.addPhoto(storeId);
  return salesperson.api.submitStore(storeId);
}

test("Sign-in and the registration of a first store pass axe", async ({ staff, openApp }) => {
  const page = await openApp(undefined, CONTEXT_OPTIONS);
  await submitCredentials(page, { ...staff.salesperson, password: "wrong-password-1" });
  await expectAccessible(page.getByText("Wrong username or password."));
  await signIn(page, staff.salesperson);
  await openMyStores(page);
  await expectAccessible(page.getByText("No stores yet"));

  await getButton(page, "Add store").click();
  await getButton(page, "Save").click();
  await expectAccessible(page.getByText("Enter the store name."));
  await expectAccessibleDialog(getButton(page, "Add photo"));
  await fillStoreForm(page);
  await expectAccessibleDialog(getButton(page, "Back"));

  await page.context().setOffline(true);
  await getButton(page, "Save").click();
  await expectAccessible(page.getByText("You need a connection to submit."));
  await getButton(page, "Edit").click();
  await expectAccessibleDialog(getButton(page, "Delete store"));
});

test("the screens of a rejected store pass axe", async ({ staff, openApp }) => {
  await staff.approver.api.decideApplication(await createResubmission(staff), "rejected");
  const application = await staff.salesperson.api.createPendingApplication({ name: "Fresh Mart" });
  const page = await openApp(staff.salesperson, CONTEXT_OPTIONS);
  await expectAccessible(getButton(page, /Sunrise Tea/));
  await getButton(page, /^Notifications/)
    .first()
    .click();
  await expectAccessible(getButton(page, /was rejected/));
  await getButton(page, "Back").click();

  await openMyStores(page);
  await staff.approver.api.decideApplication(application, "approved");
  await expectAccessible(getButton(page, /Status changed.*Fresh Mart/));
  await expectAccessibleDialog(getButton(page, "Filters"));

  await getStoreRow(page, "Sunrise Tea").click();
  await expectAccessible(page.getByRole("list", { name: "Timeline" }));
  await expectAccessibleDialog(getButton(page, "View photo 1"));
  await expectAccessibleDialog(getButton(page, "Submit application"));
  await getButton(page, "View what was submitted").first().click();
  await expectAccessible(page.getByText("Changed since version 1"));
  await getButton(page, "Back").click();
  await getButton(page, "Edit and resubmit").click();
  await expectAccessible(getButton(page, "Save and resubmit"));
});

test("updates, flags, notes and an edited store pass axe", async ({
  staff: { salesperson, approver },
  openApp,
}) => {
  const { api } = salesperson;
  const { storeId } = await createDecidedApplication(salesperson, approver, "approved");
  await api.updateStore(storeId, { address: "81 Canal Street" });
  for (const name of ["Fresh Mart", "Jade Tea"]) {
    const { id } = await api.createStore({ name });
    const { path } = await api.addPhoto(id);
    await approver.api.postDecision(await api.submitStore(id), {
      decision: "rejected",
      reason: "The sign shows another address.",
      flaggedFields: ["address"],
      flaggedPhotoPaths: [path],
    });
  }
  const page = await openApp(salesperson, CONTEXT_OPTIONS);
  await expectAccessibleDialog(getButton(page, "Submit 1 store"));
  const application = await api.createPendingApplication({ name: "Park Kiosk" });
  await approver.api.decideApplication(application, "approved");
  await expectAccessible(page.getByRole("heading", { name: "Updates" }));

  await getButton(page, /^Needs fixing/).click();
  await expectAccessibleDialog(getButton(page, "Stop pursuing…"));
  await page.getByRole("searchbox").fill("canal");
  await expectAccessible(getStoreRow(page, "Jade Tea"));
  await getStoreRow(page, "Jade Tea").click();
  await expectAccessible(getButton(page, "Photo 1, marked"));
  await getButton(page, "Edit and resubmit").click();
  await expectAccessible(page.getByText("0 of 2 marked items changed"));

  await page.goto(`/stores/${storeId}`);
  await expectAccessibleDialog(getButton(page, "Undo changes"));
  await page.context().setOffline(true);
  await getButton(page, "Add note").click();
  await page.getByRole("textbox", { name: "Note" }).fill("Back on Thursday.");
  await expectAccessible(page.getByRole("dialog"));
  await getButton(page, "Save note").click();
  await expectAccessible(page.getByText("Will upload when you have a signal"));
});

test("a conflict and a failed edit pass axe", async ({
  staff: { salesperson, teammate, leader },
  openApp,
}) => {
  const { id, name } = await salesperson.api.createStore();
  const page = await openApp(salesperson, CONTEXT_OPTIONS);
  await openStore(page, name);
  await getButton(page, "Edit store").click();
  await page.context().setOffline(true);
  await page.getByRole("textbox", { name: "Address" }).fill("2 Mill Lane");
  await getButton(page, "Save").click();
  await expect(getButton(page, "Save")).toBeHidden();
  await salesperson.api.updateStore(id, { address: "9 Dock Road" });
  await page.context().setOffline(false);
  await page.getByRole("radio", { name: "This phone" }).click();
  await expectAccessible(getButton(page, "Keep selected"));

  await leader.api.transferStores([id], teammate.id);
  await expectAccessible(getButton(page, "Save as new store"));
  await expectAccessibleDialog(getButton(page, "Save as new store"));
});

test("an approver's screens pass axe", async ({ server, staff, openApp }) => {
  const application = await createResubmission(staff);
  await setApplicationAge(server, application, "25 hours");
  await createDecidedApplication(staff.teammate, staff.secondApprover, "approved");
  await staff.secondApprover.api.post(`/applications/${application.id}/claim`);
  const page = await openApp(staff.approver, CONTEXT_OPTIONS);
  await expectAccessible(getButton(page, /Sunrise Tea/));
  await getButton(page, "Review applications").click();
  await expectAccessible(page.getByRole("tab", { name: "Pending · 1" }));

  await getButton(page, /Sunrise Tea/).click();
  await expect(page.getByText("is reviewing this")).toBeVisible();
  await expectAccessible(page.getByText("Possible duplicate"));
  await expectAccessibleDialog(getButton(page, "View photo 1"));
  await expectAccessibleDialog(getButton(page, "Reject"));
  await expectAccessibleDialog(getButton(page, "Return"));
  await getButton(page, "Back").click();
  await selectTab(page, "Done");
  await expectAccessible(getButton(page, /Sunrise Tea.*Returned/));
});

test("a leader's screens pass axe", async ({ staff, openApp }) => {
  await createDecidedApplication(staff.salesperson, staff.approver, "approved");
  const page = await openApp(staff.leader, CONTEXT_OPTIONS);
  await selectTab(page, "Data");
  await expectAccessible(page.getByRole("list", { name: "Team ranking" }));
  await selectTab(page, "Home");

  await getButton(page, "Team Stores").click();
  await expectAccessible(getButton(page, /Sunrise Tea/));
  await getButton(page, "Select").click();
  await getButton(page, "Select all").click();
  await expectAccessible(page.getByText("1 selected"));
  await expectAccessibleDialog(getButton(page, "Transfer"));
});

test("the personal center passes axe", async ({ server, staff, openApp }) => {
  const category = "Guides";
  const file = await createColoredPdf([[255, 255, 255]]);
  const markdown = "Show the whole sign.";
  await createArticle(server.services, { category, title: "Handbook", kind: "pdf", file });
  await createArticle(server.services, { category, title: "Photos", kind: "richtext", markdown });
  const page = await openApp(staff.salesperson, CONTEXT_OPTIONS);
  await selectTab(page, "Me");
  await expectAccessible(page.getByText("Employee no."));
  await expectAccessibleDialog(getButton(page, "Sign Out"));

  await getButton(page, "Change Password").click();
  await getButton(page, "Change password").click();
  await expectAccessible(page.getByRole("alert"));
  await getButton(page, "Back").click();

  await getButton(page, "Directory").click();
  await expectAccessible(getButton(page, /Ana Costa/));
  await expectAccessibleDialog(getButton(page, /Ana Costa/));
  await getButton(page, "Back").click();

  await getButton(page, "Knowledge Base").click();
  await expectAccessible(getButton(page, /^Guides/));
  await getButton(page, /^Guides/).click();
  await expectAccessible(page.getByRole("heading", { name: "Articles" }));
  await getButton(page, /^Photos/).click();
  await expectAccessible(page.getByTitle("Photos"));
  await getButton(page, "Back").click();
  await getButton(page, /^Handbook/).click();
  await expectAccessible(page.getByText("1 of 1"));

  await page.goto("/missing");
  await expectAccessible(page.getByText("Page not found"));
});
