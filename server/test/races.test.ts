import { randomUUID } from "node:crypto";
import { diffSnapshots } from "@awning/contract";
import { expect, it } from "vitest";
import { DEFAULT_STORE_FIELDS } from "./support/api-client";
import { expectSameMembers } from "./support/assertions";
import {
  insertStores,
  listRecipientIds,
  listUploadedFileNames,
  runConcurrently,
} from "./support/records";
import { setUpTestServer } from "./support/shared-server";
import { queueBehindStoreLock } from "./support/store-lock";

const { server, salesperson, teammate, leader, approver } = setUpTestServer();

function getOutcomes(responses) {
  return responses.map(({ status, body }) => body.code ?? status);
}

/** Every request starts its transaction before any commits. The first is the first to proceed. */
async function raceRequests(storeId, requestFunctions) {
  return getOutcomes(await queueBehindStoreLock(server, storeId, requestFunctions));
}

it("lets one of six approvers decide, and returns 409 to the rest", async () => {
  const application = await salesperson.api.createPendingApplication();
  const approvers = await runConcurrently(6, () => server.createUser({ roles: ["approver"] }));
  const request = { decision: "rejected", reason: "Licence expired." };
  const outcomes = await raceRequests(
    application.storeId,
    approvers.map((user) => () => user.api.postDecision(application, request)),
  );
  expect(outcomes).toEqual([200, ...Array(5).fill("APPLICATION_ALREADY_DECIDED")]);
  expect((await salesperson.api.getStore(application.storeId)).timeline).toHaveLength(2);
  expect(await listRecipientIds(server, application.id)).toHaveLength(2);
});

it("creates one pending application from six submissions", async () => {
  const { id } = await salesperson.api.createStore();
  const submitStore = () => salesperson.api.post(`/stores/${id}/applications`);
  expect(await raceRequests(id, Array(6).fill(submitStore))).toEqual([
    201,
    ...Array(5).fill("APPLICATION_PENDING"),
  ]);
  expect((await salesperson.api.getStore(id)).applications).toHaveLength(1);
});

it("creates one store from six repeats of its id", async () => {
  const request = { id: randomUUID(), ...DEFAULT_STORE_FIELDS };
  const responses = await runConcurrently(6, () => salesperson.api.post("/stores", request));
  expectSameMembers(getOutcomes(responses), [201, ...Array(5).fill(200)]);
});

it("keeps 9 photos of 12 concurrent uploads, and only their files", async () => {
  const { id } = await salesperson.api.createStore();
  const initialFileCount = (await listUploadedFileNames(server)).length;
  const responses = await runConcurrently(12, () => salesperson.api.uploadPhoto(id));
  expectSameMembers(getOutcomes(responses), [
    ...Array(9).fill(201),
    ...Array(3).fill("PHOTO_LIMIT_EXCEEDED"),
  ]);
  const acknowledgedPaths = responses.flatMap(({ body }) => body.path ?? []);
  expectSameMembers((await salesperson.api.getStore(id)).photoPaths, acknowledgedPaths);
  expect(await listUploadedFileNames(server)).toHaveLength(initialFileCount + 18);
});

it("applies one of two edits of the same revision", async () => {
  const store = await salesperson.api.createStore();
  const edits = ["One", "Two"].map(
    (name) => () => salesperson.api.put("/stores", { ...store, name }),
  );
  expect(await raceRequests(store.id, edits)).toEqual([200, "REVISION_CONFLICT"]);
});

it.each([
  ["an edit", (store) => salesperson.api.put("/stores", { ...store, name: "Renamed" }), 200],
  ["an upload", (store) => salesperson.api.uploadPhoto(store.id), 201],
  ["a photo removal", (_, photo) => salesperson.api.delete(photo.path), 204],
])(
  "puts %s that races a submission in the snapshot, or refuses it",
  async (_, sendChange, status) => {
    for (const isSubmissionFirst of [true, false]) {
      const store = await salesperson.api.createStore();
      const photo = await salesperson.api.addPhoto(store.id);
      const requests = [
        () => salesperson.api.post(`/stores/${store.id}/applications`),
        () => sendChange(store, photo),
      ];
      expect(
        await raceRequests(store.id, isSubmissionFirst ? requests : requests.toReversed()),
      ).toEqual(isSubmissionFirst ? [201, "APPLICATION_PENDING"] : [status, 201]);
      const detail = await salesperson.api.getStore(store.id);
      expect(diffSnapshots(detail.applications[0].snapshot, detail)).toBeNull();
    }
  },
);

it.each([
  [
    ["decision", "withdrawal"],
    [200, "APPLICATION_ALREADY_DECIDED"],
    [salesperson, leader],
  ],
  [["withdrawal", "decision"], [200, "APPLICATION_WITHDRAWN"], []],
  [
    ["decision", "transfer"],
    [200, 201],
    [salesperson, leader],
  ],
  [
    ["transfer", "decision"],
    [201, 200],
    [teammate, leader],
  ],
  [["transfer", "withdrawal"], [201, "NOT_FOUND"], []],
])("serialises %j", async (requestNames, expectedOutcomes, expectedRecipients) => {
  const application = await salesperson.api.createPendingApplication();
  const { id, storeId } = application;
  const requestByName = {
    decision: () =>
      approver.api.postDecision(application, { decision: "returned", reason: "Blurred" }),
    withdrawal: () => salesperson.api.post(`/applications/${id}/withdraw`),
    transfer: () => leader.api.post("/transfers", { storeIds: [storeId], toUserId: teammate.id }),
  };
  const requests = requestNames.map((name) => requestByName[name]);
  expect(await raceRequests(storeId, requests)).toEqual(expectedOutcomes);
  expectSameMembers(
    await listRecipientIds(server, id),
    expectedRecipients.map((user) => user.id),
  );
});

it("refuses a decision whose approver becomes the owner while it waits", async () => {
  const application = await salesperson.api.createPendingApplication();
  const owner = await server.createUser({ roles: ["sales", "approver"], teamId: leader.teamId });
  const outcomes = await raceRequests(application.storeId, [
    () => leader.api.post("/transfers", { storeIds: [application.storeId], toUserId: owner.id }),
    () => owner.api.postDecision(application),
  ]);
  expect(outcomes).toEqual([201, "SELF_APPROVAL"]);
});

it("chains transfers that list the same stores in opposite orders", async () => {
  const storeIds = await insertStores(server, salesperson, 30);
  const outcomes = await raceRequests(storeIds[15], [
    () => leader.api.post("/transfers", { storeIds, toUserId: teammate.id }),
    () => leader.api.post("/transfers", { storeIds: storeIds.toReversed(), toUserId: leader.id }),
  ]);
  expect(outcomes).toEqual([201, 201]);
  expect((await leader.api.getStore(storeIds[0])).timeline).toMatchObject([
    { fromUserName: teammate.name, toUserName: leader.name },
    { fromUserName: salesperson.name, toUserName: teammate.name },
  ]);
});
