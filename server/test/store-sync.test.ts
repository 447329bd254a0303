import { randomUUID } from "node:crypto";
import { computeSyncDigests, getSyncBucketIndex, storeSummarySchema } from "@awning/contract";
import { expect, it } from "vitest";
import { expectError, expectSameMembers } from "./support/assertions";
import { applyStatusAction, getIds, insertStores, queryRows } from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { server, salesperson, teammate, leader, approver } = setUpTestServer();

async function listChangedBuckets(replica) {
  const digests = computeSyncDigests(replica);
  return (await salesperson.api.post("/stores/sync", { digests })).body.buckets;
}

function renameOwner() {
  return queryRows(
    server.database,
    "update users set name = 'Lin Wei-Ling' where id = $1",
    salesperson.id,
  );
}

it("returns exactly the buckets in which a replica differs", async () => {
  expect(await listChangedBuckets([])).toEqual([]);
  const storeIds = await insertStores(server, salesperson, 200);
  await insertStores(server, teammate, 20);
  const replica = (await listChangedBuckets([])).flatMap((bucket) => bucket.stores);
  expectSameMembers(getIds(replica), storeIds);
  expect(await listChangedBuckets(replica)).toEqual([]);

  const [transferredId, ...remainingIds] = storeIds;
  await leader.api.transferStores([transferredId], teammate.id);
  const index = getSyncBucketIndex(transferredId);
  const buckets = await listChangedBuckets(replica);
  expect(buckets).toMatchObject([{ index }]);
  expectSameMembers(
    getIds(buckets[0].stores),
    remainingIds.filter((id) => getSyncBucketIndex(id) === index),
  );
});

it("returns only the caller's own stores in a batch", async () => {
  const store = await leader.api.createStore();
  const ids = [store.id, (await salesperson.api.createStore()).id, randomUUID()];
  expect((await leader.api.post("/stores/details", { ids })).body.items).toEqual([store]);
  expect((await leader.api.post("/stores/summaries", { ids })).body.items).toEqual([
    storeSummarySchema.parse(store),
  ]);
});

it.each(["/stores/summaries", "/stores/details"])("compresses the response of %s", async (path) => {
  const ids = await insertStores(server, salesperson, 5);
  const { headers } = await salesperson.api.post(path, { ids });
  expect(headers.get("content-encoding")).toBe("gzip");
});

it("changes syncVersion with each part of the detail", async () => {
  const { api } = salesperson;
  let store = await api.createStore();
  const { id } = store;
  for (const changeStore of [
    () => api.updateStore(id, { name: "Sunset Bar" }),
    () => api.addPhoto(id),
    () => api.post(`/stores/${id}/notes`, { id: randomUUID(), text: "Call first." }),
    () => api.post(`/stores/${id}/archive`),
    () => api.submitStore(id),
    () => approver.api.decideApplication(store.latestApplication, "approved"),
    () => api.post("/store-updates/seen", { ids: [store.unseenUpdate.id] }),
    () => applyStatusAction(server, id, "suspend"),
    renameOwner,
  ]) {
    const previousVersion = store.syncVersion;
    await changeStore();
    store = await api.getStore(id);
    expect(store.syncVersion, String(changeStore)).not.toBe(previousVersion);
  }
});

it("keeps updatedAt when the owner is renamed", async () => {
  const { id, updatedAt } = await salesperson.api.createStore();
  await renameOwner();
  expect(await salesperson.api.getStore(id)).toMatchObject({
    ownerName: "Lin Wei-Ling",
    updatedAt,
  });
});

it("refuses a conditional deletion after the store has changed", async () => {
  const { api } = salesperson;
  const deleteVersion = ({ id, syncVersion }) =>
    api.delete(`/stores/${id}?syncVersion=${syncVersion}`);
  const store = await api.createStore();
  await api.addPhoto(store.id);
  expectError(await deleteVersion(store), "REVISION_CONFLICT");
  expect((await deleteVersion(await api.getStore(store.id))).status).toBe(204);
});
