import { randomUUID } from "node:crypto";
import { applicationSchema } from "@awning/contract";
import { describe, expect, it } from "vitest";
import { DEFAULT_STORE_FIELDS } from "./support/api-client";
import { expectError } from "./support/assertions";
import { createDecidedApplication, queryRows } from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { server, salesperson, teammate, leader, approver, secondApprover } = setUpTestServer();

describe("POST /stores/:id/applications", () => {
  it("creates a pending application with a snapshot and a timeline entry", async () => {
    const { id: storeId } = await salesperson.api.createStore();
    const photo = await salesperson.api.addPhoto(storeId);
    const { status, body } = await salesperson.api.post(`/stores/${storeId}/applications`);
    expect(status).toBe(201);
    expect(applicationSchema.parse(body)).toEqual(body);
    expect(body.snapshot).toEqual({ ...DEFAULT_STORE_FIELDS, photoPaths: [photo.path] });
    expect(await salesperson.api.getStore(storeId)).toMatchObject({
      status: "draft",
      revision: 1,
      latestApplication: { id: body.id, status: "pending", version: 1, decidedAt: null },
      timeline: [
        { actorName: "Lin Wei", at: body.submittedAt, fromStatus: null, toStatus: "pending" },
      ],
    });
  });

  it("returns 200 for a repeated id, also after the decision, and 409 on another store", async () => {
    const request = { id: randomUUID() };
    const createPath = async ({ api }) => `/stores/${(await api.createStore()).id}/applications`;
    const path = await createPath(salesperson);
    const { body } = await salesperson.api.post(path, request);
    expect(await salesperson.api.post(path, request)).toMatchObject({ status: 200, body });
    const decidedApplication = await approver.api.decideApplication(body, "returned");
    expect((await salesperson.api.post(path, request)).body).toEqual(decidedApplication);
    for (const user of [salesperson, teammate]) {
      expectError(await user.api.post(await createPath(user), request), "ID_CONFLICT");
    }
  });

  it("checks visibility, then ownership, then state", async () => {
    const { storeId } = await salesperson.api.createPendingApplication();
    const path = `/stores/${storeId}/applications`;
    expectError(await teammate.api.post(path), "NOT_FOUND");
    expectError(await leader.api.post(path), "FORBIDDEN");
    expectError(await salesperson.api.post(path), "APPLICATION_PENDING");
  });

  it("numbers versions after every outcome, and a later rejection leaves the store active", async () => {
    const { api } = salesperson;
    const { storeId } = await api.withdrawApplication(await api.createPendingApplication());
    for (const decision of ["returned", "approved", "rejected"]) {
      await approver.api.decideApplication(await api.submitStore(storeId), decision);
    }
    await api.submitStore(storeId);
    const { status, applications, timeline } = await api.getStore(storeId);
    expect(status).toBe("active");
    expect(applications.map(({ version }) => version)).toEqual([5, 4, 3, 2, 1]);
    expect(timeline.map(({ version }) => version)).toEqual([5, 4, 4, 3, 3, 2, 2, 1, 1]);
  });

  it("keeps the actor's name as it was at the time", async () => {
    const { storeId } = await salesperson.api.createPendingApplication();
    await queryRows(
      server.database,
      "update users set name = 'Lin Ma' where id = $1",
      salesperson.id,
    );
    expect(await salesperson.api.getStore(storeId)).toMatchObject({
      ownerName: "Lin Ma",
      timeline: [{ actorName: "Lin Wei" }],
    });
  });
});

describe("POST /applications/:id/withdraw", () => {
  it("withdraws for the owner only, and records a repeat once", async () => {
    const { id, storeId } = await salesperson.api.createPendingApplication();
    const path = `/applications/${id}/withdraw`;
    expectError(await teammate.api.post(path), "NOT_FOUND");
    expectError(await leader.api.post(path), "FORBIDDEN");
    expectError(await approver.api.post(path), "FORBIDDEN");
    const { body } = await salesperson.api.post(path);
    expect(body).toMatchObject({ status: "withdrawn", approverId: null, decidedAt: null });
    expect(await salesperson.api.post(path)).toMatchObject({ status: 200, body });
    expect((await salesperson.api.getStore(storeId)).timeline).toHaveLength(2);
  });

  it("reports the decision to the owner, and 403 to the approver who can read it", async () => {
    const { id, decidedAt } = await createDecidedApplication(salesperson, approver, "approved");
    const path = `/applications/${id}/withdraw`;
    const details = { status: "approved", approverName: approver.name, decidedAt };
    expectError(await salesperson.api.post(path), "APPLICATION_ALREADY_DECIDED", details);
    expectError(await approver.api.post(path), "FORBIDDEN");
  });
});

it("shows an approver their own decision and its earlier versions, but no later one", async () => {
  const firstVersion = await createDecidedApplication(salesperson, approver, "returned");
  const pendingVersion = await salesperson.api.submitStore(firstVersion.storeId);
  const secondVersion = await secondApprover.api.decideApplication(pendingVersion, "approved");
  const path = `/applications/${secondVersion.id}`;
  for (const { api } of [salesperson, leader, secondApprover]) {
    expect((await api.get(path)).body).toEqual({
      ...secondVersion,
      priorApplications: [firstVersion],
      duplicates: [],
      store: null,
    });
  }
  expectError(await approver.api.get(path), "NOT_FOUND");
  expectError(await teammate.api.get(path), "NOT_FOUND");
});
