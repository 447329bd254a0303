import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, it } from "vitest";
import { startTestServer } from "./support/test-server";

let server;
let staff;

beforeAll(async () => {
  server = await startTestServer();
  staff = await server.createStaff();
});
afterAll(() => server.close());

function getOutcome(user, applicationId) {
  return user.api.get(`/applications/${applicationId}/outcome`);
}

it("returns 404 for an unknown application", async () => {
  expect((await getOutcome(staff.approver, randomUUID())).status).toBe(404);
});

it("returns 403 without the approver role", async () => {
  const { id } = await staff.salesperson.api.createPendingApplication();

  expect((await getOutcome(staff.salesperson, id)).status).toBe(403);
  expect((await getOutcome(staff.leader, id)).status).toBe(403);
});

it("returns only the outcome of an application that another approver decided", async () => {
  const application = await staff.salesperson.api.createPendingApplication();
  const { decidedAt } = await staff.approver.api.decideApplication(application, "rejected");

  expect((await staff.secondApprover.api.get(`/applications/${application.id}`)).status).toBe(404);
  expect((await getOutcome(staff.secondApprover, application.id)).body).toEqual({
    status: "rejected",
    approverId: staff.approver.id,
    approverName: staff.approver.name,
    decidedAt,
  });
});

it("returns the status before and after a withdrawal", async () => {
  const application = await staff.salesperson.api.createPendingApplication();
  expect((await getOutcome(staff.approver, application.id)).body.status).toBe("pending");

  await staff.salesperson.api.withdrawApplication(application);

  expect((await getOutcome(staff.approver, application.id)).body.status).toBe("withdrawn");
});
