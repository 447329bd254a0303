import { MAX_TRANSFER_STORE_COUNT } from "@awning/contract";
import { expect, it } from "vitest";
import { DEFAULT_STORE_FIELDS } from "../support/api-client";
import { expectError } from "../support/assertions";
import { deactivateUser, insertStores, listIds, listItems, queryRows } from "../support/records";
import { connectSocket, drainEvents, waitForEvent } from "../support/sockets";
import { waitForLockWaiters } from "../support/store-lock";
import { expectFieldErrors, getRowTitles, readForm, setUpConsole } from "./console-client";

const { server, admin, leader, salesperson, teammate, approver, otherTeamSalesperson } =
  setUpConsole();

it("reassigns a pending store to another team, as a transfer", async () => {
  const newLeader = await server.createUser({
    roles: ["leader"],
    teamId: otherTeamSalesperson.teamId,
  });
  const { storeId } = await salesperson.api.createPendingApplication();
  const otherStore = await salesperson.api.createStore();
  const connections = await Promise.all(
    [salesperson, leader, otherTeamSalesperson, newLeader, approver].map(({ token }) =>
      connectSocket(server.url, token),
    ),
  );

  await admin.editForm(`/admin/stores/${storeId}/reassign`, {
    newOwner: ` ${otherTeamSalesperson.email.toUpperCase()} `,
    reason: "New route",
  });

  const store = await newLeader.api.getStore(storeId);
  expect(store).toMatchObject({
    ownerId: otherTeamSalesperson.id,
    latestApplication: { status: "pending" },
    unseenUpdate: { kind: "transfer", actorName: "Administrator" },
  });
  expect(store.timeline[0]).toMatchObject({
    kind: "transfer",
    actorName: "Administrator",
    note: "New route",
  });
  expect(await listIds(leader, "/stores?scope=team")).toEqual([otherStore.id]);
  for (const user of [salesperson, otherTeamSalesperson]) {
    expect(await listItems(user, "/notifications")).toMatchObject([
      { type: "transferred", storeId, body: "Administrator: New route" },
    ]);
  }
  for (const connection of connections) await waitForEvent(connection, "sync:required", {});
});

it("shows a person's stores, and reassigns more of them than a leader's transfer can", async () => {
  await insertStores(server, salesperson, 2 * MAX_TRANSFER_STORE_COUNT + 1);
  const page = await admin.openPage(`/admin/staff/${salesperson.id}`);
  expect(page.html).toContain("1,001 stores");
  expect(getRowTitles(page)).toHaveLength(10);
  const connection = await connectSocket(server.url, otherTeamSalesperson.token);

  await admin.editForm(`${page.path}/reassign`, { newOwner: otherTeamSalesperson.username });

  expect((await otherTeamSalesperson.api.get("/stores/counts")).body.totalCount).toBe(1001);
  expect(getRowTitles(await admin.openPage(`/admin/stores?ownerId=${salesperson.id}`))).toEqual([]);
  const eventNames = (await drainEvents(server, connection)).map(([name]) => name);
  expect(eventNames).toEqual(["notification:created", "sync:required"]);
});

it("refuses a new owner who is ambiguous, ineligible or the present one", async () => {
  const { id } = await salesperson.api.createStore();
  const sameNameUser = await server.createUser({ name: "Zoë Park" });
  await server.createUser({ name: "Zoe Park" });
  await deactivateUser(server, teammate);
  for (const [newOwner, expectedError] of [
    ["zoe park", `Zoë Park (${sameNameUser.username}, `],
    ["zoe", "Enter the username"],
    [teammate.email, "No active salesperson"],
    [approver.email, "No active salesperson"],
    [salesperson.username, "is the owner already"],
  ]) {
    const page = await admin.editForm(`/admin/stores/${id}/reassign`, { newOwner });
    expectFieldErrors(page, { newOwner: expect.stringContaining(expectedError) });
  }
  expect(await listIds(salesperson, "/stores")).toEqual([id]);
});

/** Expects the change to be refused until the form names a new owner for the store of `owner`. */
async function expectNewOwnerRequired(owner, path: string, fields = {}) {
  const storeIds = await insertStores(server, owner, 1);
  const initialForm = readForm(await admin.openPage(path));
  const page = await admin.editForm(path, fields);
  expectFieldErrors(page, { newOwner: expect.stringContaining(`the stores of ${owner.name}.`) });
  expect(readForm(await admin.openPage(path))).toEqual(initialForm);

  const newOwner = await server.createUser();
  await admin.submitForm(path, { ...readForm(page), newOwner: newOwner.username });
  expect(await listIds(newOwner, "/stores")).toEqual(storeIds);
  expect(readForm(await admin.openPage(path))).not.toEqual(initialForm);
}

it("asks for a new owner before an owner without a leader loses their role or access", async () => {
  const [firstOwner, secondOwner] = [await server.createUser(), await server.createUser()];
  await expectNewOwnerRequired(firstOwner, `/admin/staff/${firstOwner.id}`, {
    roles: ["approver"],
  });
  await expectNewOwnerRequired(secondOwner, `/admin/staff/${secondOwner.id}/deactivate`);
});

it.each([
  [
    "they move to a team without one",
    () => [`staff/${salesperson.id}`, { teamId: approver.teamId }],
  ],
  ["the team's leader is cleared", () => [`teams/${leader.teamId}`, { leaderId: "" }]],
  ["the leader loses the role", () => [`staff/${leader.id}`, { roles: ["sales"] }]],
  ["the leader changes team", () => [`staff/${leader.id}`, { teamId: approver.teamId }]],
  ["the leader is deactivated", () => [`staff/${leader.id}/deactivate`]],
])(
  "asks for a new owner before a deactivated owner has no leader, because %s",
  async (_, getChange) => {
    await deactivateUser(server, salesperson);
    const [path, fields] = getChange();
    await expectNewOwnerRequired(salesperson, `/admin/${path}`, fields);
  },
);

/** Deactivates `user` in the console while `sendRequest` waits for a lock on `tableName`. */
async function raceDeactivation(user, tableName: string, sendRequest) {
  const pendingResponses = await server.database.transaction().execute(async (transaction) => {
    await queryRows(transaction, `lock table ${tableName}`);
    const response = sendRequest();
    await waitForLockWaiters(server, 1);
    const page = admin.editForm(`/admin/staff/${user.id}/deactivate`);
    await (tableName === "lookup_values"
      ? page
      : Promise.race([page, waitForLockWaiters(server, 2)]));
    return [response, page];
  });
  return (await Promise.all(pendingResponses)).map(({ status }) => status);
}

it.each([
  ["before", "lookup_values", [403, 200]],
  ["after", "daily_metrics", [201, 400]],
])(
  "orphans no store if its owner is deactivated just %s its insertion",
  async (_, tableName, expectedStatuses) => {
    const store = { id: crypto.randomUUID(), ...DEFAULT_STORE_FIELDS };
    const createStore = () => otherTeamSalesperson.api.post("/stores", store);
    expect(await raceDeactivation(otherTeamSalesperson, tableName, createStore)).toEqual(
      expectedStatuses,
    );
  },
);

it("orphans no store that a leader takes over while they are deactivated", async () => {
  const request = { storeIds: await insertStores(server, salesperson, 1), toUserId: leader.id };
  const transferStore = () => leader.api.post("/transfers", request);
  expect(await raceDeactivation(leader, "notifications", transferStore)).toEqual([201, 400]);
});

it("leaves a former salesperson's stores to the leader, and refuses their submission", async () => {
  const store = await salesperson.api.createStore();
  await admin.editForm(`/admin/staff/${salesperson.id}`, { roles: ["approver"] });
  expectError(await salesperson.api.post(`/stores/${store.id}/applications`), "FORBIDDEN");
  expectError(await salesperson.api.put("/stores", { ...store, name: "Renamed" }), "FORBIDDEN");
  expect(await listIds(leader, "/stores?scope=team")).toEqual([store.id]);
});

it("lists stores that are already orphaned on the overview, and allows other changes", async () => {
  const path = `/admin/staff/${otherTeamSalesperson.id}`;
  await otherTeamSalesperson.api.createStore();
  await deactivateUser(server, otherTeamSalesperson);
  expect((await admin.editForm(path, { phone: "13911112222" })).status).toBe(200);
  expect((await admin.openPage("/admin")).html).toContain(`${path}/reassign`);
  await admin.editForm(`${path}/reassign`, { newOwner: teammate.username });
  expect((await admin.openPage("/admin")).html).not.toContain("need a new owner");
});
