import { queryRows } from "../server/test/support/records";
import { expect, test } from "./support/fixtures";
import { getButton, getStatusChips } from "./support/store-pages";

function getPushBanner(page) {
  return page.getByTitle("Push notification").contentFrame().getByRole("button");
}

/** Keeps a push banner from fading out, however long the test takes. */
async function pauseAnimations(page) {
  const session = await page.context().newCDPSession(page);
  await session.send("Animation.setPlaybackRate", { playbackRate: 0 });
}

test("acceptance check 4: a rejection reaches the owner and the leader as a push and a notification", async ({
  server,
  staff,
  openApp,
}) => {
  const { salesperson, leader, approver } = staff;
  const title = "Corner Pharmacy was rejected";
  const reason = "The licence <b>expired</b> in November.";
  await salesperson.api.createPendingApplication({ name: "Corner Pharmacy" });
  const [ownerPage, leaderPage, approverPage] = await Promise.all(
    [salesperson, leader, approver].map((user) => openApp(user)),
  );
  await expect.poll(() => queryRows(server.database, "select from device_tokens")).toHaveLength(3);
  await Promise.all([ownerPage, leaderPage].map(pauseAnimations));

  await getButton(approverPage, "Approvals, 1 pending").click();
  await approverPage.getByRole("button", { name: "Corner Pharmacy" }).click();
  await getButton(approverPage, "Reject").click();
  await approverPage.getByRole("textbox", { name: "Reason" }).fill(reason);
  await getButton(approverPage, "Reject application").click();

  await Promise.all(
    [ownerPage, leaderPage].map((page) =>
      expect(getPushBanner(page)).toContainText(`${title}Maya Chen: ${reason}`),
    ),
  );
  await getPushBanner(ownerPage).click();
  await expect(approverPage.getByTitle("Push notification")).toBeHidden();
  await expect(getButton(ownerPage, "Edit and resubmit")).toBeVisible();
  await getButton(ownerPage, "Back").click();
  await getButton(ownerPage, "Notifications").first().click();
  await expect(ownerPage.getByRole("button", { name: title })).toContainText(reason);
  await expect(ownerPage.getByRole("img", { name: "Unread" })).toBeHidden();

  await getButton(leaderPage, "Notifications, 1 unread").last().click();
  await leaderPage.getByRole("button", { name: `Unread ${title}` }).click();
  await expect(getStatusChips(leaderPage)).toHaveText("RejectedDraft");
  for (const { api } of [salesperson, leader]) {
    await expect
      .poll(async () => (await api.get("/notifications")).body.items)
      .toMatchObject([{ type: "rejected", read: true }]);
  }
});
