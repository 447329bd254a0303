import { HOUR_MS } from "@awning/contract";
import { createDecidedApplication } from "../server/test/support/records";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/store-pages";

/** It is about noon at this UTC offset, so the company's date cannot change during the test. */
const COMPANY_OFFSET_HOURS = 12 - new Date().getUTCHours();
// The sign in an Etc/GMT name is the opposite of the offset's.
const COMPANY_TIME_ZONE = `Etc/GMT${COMPANY_OFFSET_HOURS > 0 ? "-" : "+"}${Math.abs(COMPANY_OFFSET_HOURS)}`;
/** At least 13 hours from the company's zone, so the phone is on another date. */
const PHONE_TIME_ZONE = COMPANY_OFFSET_HOURS > 1 ? "Pacific/Pago_Pago" : "Pacific/Kiritimati";

test.use({ serverVariables: { COMPANY_TIME_ZONE } });

test("acceptance check 8: 3 approvals and 1 rejection show 75% and a ranking by approvals", async ({
  staff,
  openApp,
}) => {
  const { leader, salesperson, teammate, approver } = staff;
  await createDecidedApplication(salesperson, approver, "approved");
  await createDecidedApplication(salesperson, approver, "approved");
  await createDecidedApplication(teammate, approver, "approved");
  await createDecidedApplication(teammate, approver, "rejected");
  const companyDayOfMonth = new Date(Date.now() + COMPANY_OFFSET_HOURS * HOUR_MS).getUTCDate();

  for (const [user, expectedRate] of [
    [leader, "75%"],
    [teammate, "50%"],
  ] as const) {
    const page = await openApp(user, { timezoneId: PHONE_TIME_ZONE });
    await getButton(page, "Data Overview").click();

    const rateFigure = page.getByRole("group", { name: "Approval rate" });
    const rankingRows = page.getByRole("list", { name: "Team ranking" }).getByRole("listitem");
    await expect(page.getByRole("tab", { name: "Day", selected: true })).toBeVisible();
    await expect(
      page.getByRole("heading", { name: new RegExp(`^\\w{3} ${companyDayOfMonth} `) }),
    ).toBeVisible();
    await expect(rateFigure).toHaveText(`Approval rate${expectedRate}`);
    await expect(page.getByRole("img", { name: "trend" }).locator("svg")).toHaveCount(5);
    await expect(rankingRows).toHaveText([/^1Lin Wei.*2$/, /^2Ana Costa.*1$/, /^—Sam Okafor.*0$/]);
    await expect(rankingRows.filter({ hasText: "You" })).toContainText(user.name);

    await getButton(page, "Previous day").click();
    await expect(rateFigure).toHaveText("Approval rate—");
    await getButton(page, "Today").click();
    await expect(rateFigure).toHaveText(`Approval rate${expectedRate}`);
  }
});
