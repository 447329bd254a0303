import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { expectError, expectInvalidFields } from "./support/assertions";
import {
  createDecidedApplication,
  getIds,
  listIds,
  queryRows,
  readAllPages,
  runConcurrently,
  setApplicationAge,
} from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { server, salesperson, leader, approver, secondApprover } = setUpTestServer();

// The queue is company-wide, so it would otherwise hold the applications of earlier tests.
beforeEach(async () => {
  const text = "update applications set status = 'withdrawn' where status = 'pending'";
  await queryRows(server.database, text);
});

describe("POST /applications/:id/decision", () => {
  it.each([
    ["approved", null, "active"],
    ["returned", "Retake the photo.\nIt is blurred.", "draft"],
    ["rejected", "执照已过期", "draft"],
  ])("records the decision %s once", async (decision, reason, expectedStoreStatus) => {
    const application = await salesperson.api.createPendingApplication();
    const body = await approver.api.decideApplication(application, decision, reason);
    expect(body).toMatchObject({ status: decision, reason, approverId: approver.id });
    const repeat = await approver.api.postDecision(application, { decision, reason });
    expect(repeat).toMatchObject({ status: 200, body });
    expect(await salesperson.api.getStore(application.storeId)).toMatchObject({
      status: expectedStoreStatus,
      latestApplication: { status: decision, reason, decidedAt: body.decidedAt },
      timeline: [
        { fromStatus: "pending", toStatus: decision, actorName: approver.name, note: reason },
        { toStatus: "pending" },
      ],
    });
  });

  it("checks the role, then validation, then existence, then the version", async () => {
    const application = await salesperson.api.createPendingApplication();
    const unknownApplication = { id: randomUUID(), version: 1 };
    const invalidRequest = { decision: "rejected", reason: "Bad" };
    expectError(await leader.api.postDecision(application), "FORBIDDEN");
    expectError(await leader.api.postDecision(application, invalidRequest), "FORBIDDEN");
    const { api } = approver;
    expectInvalidFields(await api.postDecision(unknownApplication, invalidRequest), "reason");
    expectError(await api.postDecision(unknownApplication), "NOT_FOUND");
    expectError(
      await api.postDecision(application, { version: 2 }),
      "APPLICATION_VERSION_MISMATCH",
    );
  });

  it("returns 409 with the outcome when the application is already decided", async () => {
    const application = await createDecidedApplication(salesperson, approver, "rejected");
    const { status, approverName, decidedAt, reason } = application;
    for (const response of [
      await approver.api.postDecision(application),
      await secondApprover.api.postDecision(application, { decision: status, reason }),
    ]) {
      expectError(response, "APPLICATION_ALREADY_DECIDED", { status, approverName, decidedAt });
    }
  });

  it("returns 409 when the application is withdrawn", async () => {
    const application = await salesperson.api.createPendingApplication();
    await salesperson.api.withdrawApplication(application);
    expectError(await approver.api.postDecision(application), "APPLICATION_WITHDRAWN");
  });

  it("excludes the submitter and the current owner from the decision, queue and badge", async () => {
    const [submitter, owner] = await runConcurrently(2, () =>
      server.createUser({ roles: ["sales", "approver"], teamId: leader.teamId }),
    );
    const application = await submitter.api.createPendingApplication();
    expectError(await submitter.api.postDecision(application), "SELF_APPROVAL");
    expect(await listIds(owner, "/approvals")).toEqual([application.id]);
    await leader.api.transferStores([application.storeId], owner.id);
    for (const user of [submitter, owner]) {
      expectError(await user.api.postDecision(application), "SELF_APPROVAL");
      expect(await listIds(user, "/approvals")).toEqual([]);
      expect((await user.api.get("/me")).body.pendingApprovalCount).toBe(0);
    }
    expect((await approver.api.postDecision(application)).status).toBe(200);
  });
});

describe("GET /approvals", () => {
  it("pages Pending oldest first through tied timestamps, and counts it for approvers", async () => {
    const [oldestApplication, ...tiedApplications] = await runConcurrently(5, () =>
      salesperson.api.createPendingApplication(),
    );
    await queryRows(server.database, "update applications set submitted_at = now()");
    await setApplicationAge(server, oldestApplication, "1 hour");
    const pages = await readAllPages(approver, "/approvals?tab=pending&limit=2");
    expect(getIds(pages.flat())).toEqual([
      oldestApplication.id,
      ...getIds(tiedApplications).toSorted(),
    ]);
    expect((await approver.api.get("/me")).body.pendingApprovalCount).toBe(5);
    expect((await leader.api.get("/me")).body.pendingApprovalCount).toBe(0);
  });

  it("opens Done on the approver's latest decisions, each page in ascending order", async () => {
    await createDecidedApplication(salesperson, secondApprover, "approved");
    const decideNext = () => createDecidedApplication(salesperson, approver, "returned");
    const tiedIds = getIds(await runConcurrently(4, decideNext)).toSorted();
    const text = "update applications set decided_at = '2024-01-01' where approver_id = $1";
    await queryRows(server.database, text, approver.id);
    const { id: latestId } = await decideNext();
    const pages = await readAllPages(approver, "/approvals?tab=done&limit=3");
    expect(pages.map(getIds)).toEqual([[...tiedIds.slice(2), latestId], tiedIds.slice(0, 2)]);
  });

  it("checks the role before the tab", async () => {
    expectError(await leader.api.get("/approvals?tab=all"), "FORBIDDEN");
    expectInvalidFields(await approver.api.get("/approvals?tab=all"), "tab");
  });
});
