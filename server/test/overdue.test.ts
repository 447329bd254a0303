import { afterEach, expect, it } from "vitest";
import { notifyOverdueApplications } from "../src/applications/overdue-job";
import { expectSameMembers } from "./support/assertions";
import {
  deactivateUser,
  getIds,
  listItems,
  listRecipientIds,
  queryRows,
  setApplicationAge,
} from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { server, salesperson, leader, approver, secondApprover } = setUpTestServer();

// Every active approver is a recipient, so a test's approvers must not outlive it.
afterEach(() => queryRows(server.database, "update users set active = false"));

async function createAgedApplication(owner, interval) {
  const application = await owner.api.createPendingApplication();
  await setApplicationAge(server, application, interval);
  return application;
}

async function expectRecipientsAfterJob(application, recipients) {
  await notifyOverdueApplications(server.services);
  expectSameMembers(await listRecipientIds(server, application.id), getIds(recipients));
}

it("acceptance check 9: alerts each recipient once at 25 h, and a second run adds none", async () => {
  const application = await createAgedApplication(salesperson, "25 hours");
  const recipients = [salesperson, leader, approver, secondApprover];
  await expectRecipientsAfterJob(application, recipients);
  await server.createUser({ roles: ["approver"] });
  await expectRecipientsAfterJob(application, recipients);
  expect(await listItems(approver, "/notifications")).toMatchObject([
    { type: "overdue", applicationId: application.id, storeId: application.storeId },
  ]);
});

it("alerts an owner who is also leader and approver once, and no deactivated approver", async () => {
  const owner = await server.createUser({ roles: ["sales", "leader", "approver"] });
  await deactivateUser(server, secondApprover);
  const application = await createAgedApplication(owner, "24 hours 1 second");
  await expectRecipientsAfterJob(application, [owner, approver]);
});

it("sends no alert for an application withdrawn at 23 h, and the badge drops", async () => {
  const application = await createAgedApplication(salesperson, "23 hours");
  await expectRecipientsAfterJob(application, []);
  const { pendingApprovalCount } = (await approver.api.get("/me")).body;
  await salesperson.api.withdrawApplication(application);
  await setApplicationAge(server, application, "25 hours");
  await expectRecipientsAfterJob(application, []);
  expect((await approver.api.get("/me")).body.pendingApprovalCount).toBe(pendingApprovalCount - 1);
});

it("alerts again for the next version of the same store", async () => {
  const recipients = [leader, approver, secondApprover];
  const firstVersion = await createAgedApplication(leader, "25 hours");
  await expectRecipientsAfterJob(firstVersion, recipients);
  await leader.api.withdrawApplication(firstVersion);
  const secondVersion = await leader.api.submitStore(firstVersion.storeId);
  await setApplicationAge(server, secondVersion, "25 hours");
  await expectRecipientsAfterJob(secondVersion, recipients);
});
