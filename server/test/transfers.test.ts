import { randomUUID } from "node:crypto";
import { transferListSchema } from "@awning/contract";
import { expect, it } from "vitest";
import { expectError, expectInvalidFields, expectSameMembers } from "./support/assertions";
import {
  deactivateUser,
  insertStores,
  listIds,
  listItems,
  readServerState,
} from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { server, salesperson, teammate, leader, approver, otherTeamSalesperson } = setUpTestServer();

function postTransfer(storeIds, request = {}) {
  return leader.api.post("/transfers", { storeIds, toUserId: teammate.id, ...request });
}

it("moves a store with its pending application and notifies both users", async () => {
  const application = await salesperson.api.createPendingApplication();
  const { storeId } = application;
  const { status, body } = await postTransfer([storeId, storeId], { reason: " New route " });
  expect(status).toBe(201);
  expect(transferListSchema.parse(body).items).toMatchObject([
    { storeId, fromUserId: salesperson.id, toUserId: teammate.id, byUserId: leader.id },
  ]);
  const store = await teammate.api.getStore(storeId);
  expect(store).toMatchObject({ ownerName: teammate.name, applications: [application] });
  expect(store.timeline[0]).toMatchObject({
    kind: "transfer",
    actorName: leader.name,
    fromUserName: salesperson.name,
    toUserName: teammate.name,
    note: "New route",
  });
  for (const user of [salesperson, teammate]) {
    expect(await listItems(user, "/notifications")).toMatchObject([
      { type: "transferred", storeId },
    ]);
  }
  expect(await listItems(leader, "/notifications")).toEqual([]);
  expectError(await salesperson.api.post(`/applications/${application.id}/withdraw`), "NOT_FOUND");
  expect((await teammate.api.withdrawApplication(application)).status).toBe("withdrawn");
});

it("moves the 400 stores of a deactivated member in one request", async () => {
  const storeIds = await insertStores(server, salesperson, 400);
  await deactivateUser(server, salesperson);
  expect((await postTransfer(storeIds)).body.items).toHaveLength(400);
  expectSameMembers(await listIds(teammate, "/stores?limit=500"), storeIds);
  const notifications = await server.database
    .selectFrom("notifications")
    .select(["user_id", "title", "store_id"])
    .where("user_id", "in", [salesperson.id, teammate.id])
    .execute();
  expect(notifications).toEqual([
    { user_id: teammate.id, title: "400 stores were transferred to you", store_id: null },
  ]);
});

it("names each recipient's stores in the notification, with the whole reason", async () => {
  const reason = "r".repeat(200);
  const storeIds = [
    ...(await insertStores(server, salesperson, 2)),
    ...(await insertStores(server, leader, 12)),
  ];
  await postTransfer(storeIds, { reason });
  expect(await listItems(salesperson, "/notifications")).toMatchObject([
    { body: `Sam Okafor: ${reason}\nStores: Kiosk 1 and Kiosk 2` },
  ]);
  expect((await listItems(leader, "/notifications"))[0].body).toMatch(
    /Kiosk 9, Kiosk 10 and 2 more$/,
  );
});

it("accepts the leader as a source and as the target", async () => {
  const [leaderStoreId] = await insertStores(server, leader, 1);
  const storeIds = [leaderStoreId, ...(await insertStores(server, salesperson, 2))];
  await postTransfer(storeIds);
  expect(await listItems(leader, "/notifications")).toMatchObject([{ storeId: leaderStoreId }]);
  expect(await listItems(salesperson, "/notifications")).toMatchObject([
    { title: "2 stores were transferred to Ana Costa", storeId: null },
  ]);
  await postTransfer(storeIds, { toUserId: leader.id });
  expectSameMembers(await listIds(leader, "/stores"), storeIds);
});

it("changes nothing when one store of the batch is invalid", async () => {
  const storeIds = await insertStores(server, salesperson, 3);
  const [otherTeamStoreId] = await insertStores(server, otherTeamSalesperson, 1);
  const targetStoreIds = await insertStores(server, teammate, 1);
  const initialState = await readServerState(server);
  expectError(await postTransfer([...storeIds, randomUUID()]), "NOT_FOUND");
  expectError(await postTransfer([...storeIds, otherTeamStoreId]), "NOT_FOUND", {
    storeIds: [otherTeamStoreId],
  });
  const response = await postTransfer([...storeIds, ...targetStoreIds]);
  expectError(response, "ALREADY_OWNER", { storeIds: targetStoreIds });
  expect(await readServerState(server)).toEqual(initialState);
});

it("refuses a target who is not an active salesperson of the team", async () => {
  const storeIds = await insertStores(server, salesperson, 1);
  const teamApprover = await server.createUser({ roles: ["approver"], teamId: leader.teamId });
  await deactivateUser(server, teammate);
  for (const toUserId of [teammate.id, otherTeamSalesperson.id, teamApprover.id, randomUUID()]) {
    expectError(await postTransfer(storeIds, { toUserId }), "INVALID_TRANSFER_TARGET");
  }
});

it("refuses another team's store that the leader sees only as an approver", async () => {
  const { storeId } = await salesperson.api.createPendingApplication();
  const { id: toUserId, api } = await server.createUser({ roles: ["leader", "approver"] });
  expectError(await api.post("/transfers", { storeIds: [storeId], toUserId }), "FORBIDDEN");
});

it("applies a batchId once, even after a later transfer", async () => {
  const storeIds = await insertStores(server, salesperson, 2);
  const batchId = randomUUID();
  const { body } = await postTransfer(storeIds, { batchId });
  await postTransfer(storeIds, { toUserId: salesperson.id });
  const initialState = await readServerState(server);
  expect(await postTransfer(storeIds, { batchId })).toMatchObject({ status: 200, body });
  expectError(await postTransfer(storeIds.slice(1), { batchId }), "ID_CONFLICT");
  expect(await readServerState(server)).toEqual(initialState);
});

it("checks the role, then the limits of storeIds and reason", async () => {
  for (const { api } of [salesperson, approver]) {
    expectError(await api.post("/transfers", {}), "FORBIDDEN");
  }
  expectInvalidFields(await postTransfer([], { reason: "a".repeat(201) }), "storeIds", "reason");
  const storeIds = Array.from({ length: 501 }, () => randomUUID());
  expectInvalidFields(await postTransfer(storeIds), "storeIds");
});
