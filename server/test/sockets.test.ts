import { expect, it } from "vitest";
import { runSystemTransaction } from "../src/database/transaction";
import {
  applyStatusAction,
  deactivateUser,
  insertStores,
  listIds,
  queryRows,
} from "./support/records";
import { setUpTestServer } from "./support/shared-server";
import { connectSocket, drainEvents, waitForDisconnection } from "./support/sockets";

const { server, ...staff } = setUpTestServer();
const { salesperson, teammate, leader, approver } = staff;

/** Connects all staff and another team's leader. The result returns new events by recipient. */
async function connectStaff() {
  const users = { ...staff, otherLeader: await server.createUser({ roles: ["leader"] }) };
  const connections = [];
  for (const [key, { token }] of Object.entries(users)) {
    connections.push([key, await connectSocket(server.url, token)]);
  }
  return async () => {
    const entries = await Promise.all(
      connections.map(async ([key, connection]) => [key, await drainEvents(server, connection)]),
    );
    return Object.fromEntries(entries.filter(([, events]) => events.length > 0));
  };
}

function updateAccount({ id: userId }, assignment) {
  return runSystemTransaction(server.services, async ({ transaction, publishMessage }) => {
    await queryRows(transaction, `update users set ${assignment} where id = $1`, userId);
    publishMessage({ kind: "accountChanged", userId });
  });
}

it("refuses a connection without a valid session", async () => {
  for (const token of [undefined, "unknown", { token: 1 }]) {
    await expect(connectSocket(server.url, token)).rejects.toThrow("SESSION_EXPIRED");
  }
  await deactivateUser(server, teammate);
  await expect(connectSocket(server.url, teammate.token)).rejects.toThrow("ACCOUNT_DEACTIVATED");
});

it("sends each change of a store to its owner and leader only", async () => {
  const readEvents = await connectStaff();
  const { api } = salesperson;
  const { id: storeId } = await api.createStore();
  await api.updateStore(storeId, { name: "Renamed" });
  await api.delete((await api.addPhoto(storeId)).path);
  await applyStatusAction(server, storeId, "close");
  await applyStatusAction(server, storeId, "reopen");
  await api.delete(`/stores/${storeId}`);
  const events = Array(7).fill(["store:updated", { storeId }]);
  expect(await readEvents()).toEqual({ salesperson: events, leader: events });
});

it("sends application events to approvers too, and a notification to its recipient", async () => {
  const { id: storeId } = await salesperson.api.createStore();
  const readEvents = await connectStaff();
  await readEvents();
  const application = await salesperson.api.submitStore(storeId);
  const approverEvents = [["application:updated", { applicationId: application.id, storeId }]];
  const ownerEvents = [["store:updated", { storeId }], ...approverEvents];
  const approvers = { approver: approverEvents, secondApprover: approverEvents };
  expect(await readEvents()).toEqual({
    salesperson: ownerEvents,
    leader: ownerEvents,
    ...approvers,
  });

  await approver.api.decideApplication(application, "rejected");
  const getExpectedEvents = async (user) => {
    const [notificationId] = await listIds(user, "/notifications");
    return [...ownerEvents, ["notification:created", { notificationId }]];
  };
  expect(await readEvents()).toEqual({
    salesperson: await getExpectedEvents(salesperson),
    leader: await getExpectedEvents(leader),
    ...approvers,
  });
});

it("sends a transfer of 500 stores to both owners and the leader", async () => {
  const storeIds = await insertStores(server, salesperson, 500);
  const readEvents = await connectStaff();
  await leader.api.transferStores(storeIds, teammate.id);
  const storeEvents = storeIds.toSorted().map((storeId) => ["store:updated", { storeId }]);
  const events = [...storeEvents, ["notification:created", expect.anything()]];
  expect(await readEvents()).toEqual({
    leader: storeEvents,
    salesperson: events,
    teammate: events,
  });
});

it("sends nothing for a refused or repeated request", async () => {
  const application = await salesperson.api.createPendingApplication();
  await salesperson.api.withdrawApplication(application);
  const readEvents = await connectStaff();
  await readEvents();
  await salesperson.api.withdrawApplication(application);
  await salesperson.api.updateStore(application.storeId, {});
  await approver.api.postDecision(application);
  expect(await readEvents()).toEqual({});
});

it("stops an approver's events when the role is removed, and disconnects on deactivation", async () => {
  const connection = await connectSocket(server.url, approver.token);
  await updateAccount(approver, "roles = '{sales}'");
  await salesperson.api.createPendingApplication();
  expect(await drainEvents(server, connection)).toEqual([["sync:required", {}]]);
  await updateAccount(approver, "active = false");
  await waitForDisconnection(connection);
});
