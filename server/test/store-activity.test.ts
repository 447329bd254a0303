import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { Session } from "../src/database/session";
import { hashToken } from "../src/database/tokens";
import { expectError, expectInvalidFields } from "./support/assertions";
import { applyStatusAction, createDecidedApplication, listIds, queryRows } from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { server, salesperson, teammate, leader, approver } = setUpTestServer();

describe("notes", () => {
  const postNote = (user, storeId, text, id = randomUUID()) =>
    user.api.post(`/stores/${storeId}/notes`, { id, text });

  it("stores a repeated note once, in any status, and moves notes with a transfer", async () => {
    const { storeId } = await salesperson.api.createPendingApplication();
    const text = "<b>Rate</b>: 0.6% '; --\n=SUM(A1)";
    const { status, body: note } = await postNote(salesperson, storeId, text);
    expect(status).toBe(201);
    expect(await postNote(salesperson, storeId, text, note.id)).toMatchObject({
      status: 200,
      body: note,
    });
    expectError(await postNote(leader, storeId, text, note.id), "ID_CONFLICT");
    await postNote(leader, storeId, "Call first.");

    await leader.api.transferStores([storeId], teammate.id);
    expect((await teammate.api.getStore(storeId)).notes).toMatchObject([
      { authorName: "Sam Okafor", text: "Call first." },
      { authorName: "Lin Wei", text },
    ]);
    expectError(await postNote(salesperson, storeId, "Too late."), "NOT_FOUND");
  });

  it("refuses a blank or over-long note", async () => {
    const { id } = await salesperson.api.createStore();
    expectInvalidFields(await postNote(salesperson, id, " \n"), "text");
    expectInvalidFields(await postNote(salesperson, id, "𠮷".repeat(501)), "text");
    expect((await postNote(salesperson, id, "𠮷".repeat(500))).status).toBe(201);
  });

  it("denies approvers access to notes, and everyone any change, also in SQL", async () => {
    const { storeId } = await salesperson.api.createPendingApplication();
    await postNote(salesperson, storeId, "Agreed the standard rate.");
    expect((await approver.api.getStore(storeId)).notes).toEqual([]);
    expectError(await postNote(approver, storeId, "Approver's note."), "FORBIDDEN");

    const queryAsUser = ({ token }, text) =>
      new Session(server.services, hashToken(token)).runTransaction(({ transaction }) =>
        queryRows(transaction, text),
      );
    expect(await queryAsUser(salesperson, "select id from store_notes")).toHaveLength(1);
    expect(await queryAsUser(approver, "select id from store_notes")).toEqual([]);
    expect(await queryAsUser(teammate, "select id from store_notes")).toEqual([]);
    for (const statement of [
      "update store_notes set text = ''",
      "delete from store_notes",
      "delete from store_edits",
      "update stores set approved_snapshot = '{}'",
    ]) {
      await expect(queryAsUser(salesperson, statement)).rejects.toMatchObject({ code: "42501" });
    }
  });
});

describe("archive", () => {
  const postArchive = (storeId) => salesperson.api.post(`/stores/${storeId}/archive`);

  it("keeps a store in the list but out of the stage none, until it is resumed", async () => {
    const { id } = await salesperson.api.createStore();
    expect((await postArchive(id)).body.isArchived).toBe(true);
    expect(await listIds(salesperson, "/stores?q=sunrise")).toEqual([id]);
    expect(await listIds(salesperson, "/stores?stage=none")).toEqual([]);
    expect((await salesperson.api.delete(`/stores/${id}/archive`)).body.isArchived).toBe(false);
    expect(await listIds(salesperson, "/stores?stage=none")).toEqual([id]);
  });

  it("ends with a submission or a transfer, and is refused while pending or once approved", async () => {
    const { storeId } = await createDecidedApplication(salesperson, approver, "rejected");
    await postArchive(storeId);
    await leader.api.transferStores([storeId], teammate.id);
    expect((await teammate.api.getStore(storeId)).isArchived).toBe(false);

    const { id } = await salesperson.api.createStore();
    await postArchive(id);
    const application = await salesperson.api.submitStore(id);
    expect((await salesperson.api.getStore(id)).isArchived).toBe(false);
    expectError(await postArchive(id), "APPLICATION_PENDING");
    await approver.api.decideApplication(application, "approved");
    expectError(await postArchive(id), "STORE_ALREADY_APPROVED");
  });
});

describe("updates", () => {
  const getUpdate = async (user, storeId) => (await user.api.getStore(storeId)).unseenUpdate;
  const markSeen = (user, { id }) => user.api.post("/store-updates/seen", { ids: [id] });

  it("records other people's changes, and clears only the update that the owner saw", async () => {
    const application = await salesperson.api.createPendingApplication();
    const { storeId } = application;
    expect(await getUpdate(salesperson, storeId)).toBeNull();
    await approver.api.postDecision(application, {
      decision: "returned",
      reason: "No house number.",
      flaggedFields: ["address"],
    });
    const returnUpdate = await getUpdate(salesperson, storeId);
    expect(returnUpdate).toMatchObject({
      kind: "application",
      actorName: "Maya Chen",
      flaggedFields: ["address"],
    });

    await applyStatusAction(server, storeId, "close");
    await markSeen(salesperson, returnUpdate);
    const { unseenUpdate, updatedAt } = await salesperson.api.getStore(storeId);
    expect(unseenUpdate).toMatchObject({ kind: "storeStatus", actorName: "Administrator" });
    await markSeen(leader, unseenUpdate);
    expect(await getUpdate(salesperson, storeId)).toEqual(unseenUpdate);
    await markSeen(salesperson, unseenUpdate);
    expect(await salesperson.api.getStore(storeId)).toMatchObject({
      unseenUpdate: null,
      updatedAt,
    });
  });

  it("records a transfer of a pending store, unless the new owner made it", async () => {
    const { storeId } = await salesperson.api.createPendingApplication();
    await leader.api.transferStores([storeId], teammate.id);
    const update = await getUpdate(teammate, storeId);
    expect(update).toMatchObject({ kind: "transfer", actorName: "Sam Okafor" });
    await markSeen(teammate, update);
    expect(await getUpdate(teammate, storeId)).toBeNull();
    await leader.api.transferStores([storeId], leader.id);
    expect(await getUpdate(leader, storeId)).toBeNull();
  });

  it("starts with none at the first sign-in, and keeps them at later ones", async () => {
    const { username, password } = salesperson;
    for (const expectedUpdate of [null, expect.objectContaining({ kind: "application" })]) {
      const { storeId } = await createDecidedApplication(salesperson, approver, "approved");
      await server.api.post("/auth/login", { username, password });
      expect(await getUpdate(salesperson, storeId)).toEqual(expectedUpdate);
    }
  });
});

it("reports a transfer to the store's previous owner only, and only while the store exists", async () => {
  const { id } = await salesperson.api.createStore();
  const readFlags = () =>
    Promise.all(
      [salesperson, teammate, leader, approver].map(
        async ({ api }) => (await api.get(`/stores/${id}/ownership`)).body.isTransferred,
      ),
    );
  expect(await readFlags()).toEqual([false, false, false, false]);
  await leader.api.transferStores([id], teammate.id);
  expect(await readFlags()).toEqual([true, false, false, false]);
  await leader.api.transferStores([id], salesperson.id);
  expect(await readFlags()).toEqual([false, true, false, false]);
  await salesperson.api.delete(`/stores/${id}`);
  expect(await readFlags()).toEqual([false, false, false, false]);
});
