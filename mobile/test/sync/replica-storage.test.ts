import { createHash, randomUUID } from "node:crypto";
import { storeDetailSchema } from "@awning/contract";
import * as z from "zod";
import { getApplicationQueryOptions } from "../../src/api/applications";
import { REPLICA_FORMAT_VERSION } from "../../src/sync/replica/persisted-replica";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { setAppState, setNetworkConnected } from "../support/fake-device";
import { advanceTime, restartOffline, seedOneStore, seedStores, startApp } from "./start-app";

const DETAILS_ROUTE = "POST /stores/details";

function createNotes(characterCount) {
  const text = "文".repeat(characterCount);
  return [{ id: randomUUID(), authorName: "Mei Lin", at: new Date().toISOString(), text }];
}

async function countStoredDetails(app, storeIds) {
  return (await Promise.all(storeIds.map(app.runtime.replica.loadDetail))).filter(Boolean).length;
}

it("rewrites two chunks per change, starts without reading a detail, and has 4,000 offline", async () => {
  const { app, server, storeIds } = await startApp(
    seedStores(4_000, {
      name: "全家便利商店（人民广场南京东路店）",
      address: "上海市黄浦区南京东路三百号恒基名人购物中心地下一层十二号",
    }),
  );
  fakeAsyncStorage.writtenKeys = [];
  server.submitApplication(storeIds[0]);
  await advanceTime();
  const readValues = jest.spyOn(app.adapters.keyValueStorage, "readValues");
  await restartOffline(app);

  expect(fakeAsyncStorage.writtenKeys.filter((key) => /replica.*\d$/.test(key))).toHaveLength(2);
  expect(readValues.mock.calls.join()).not.toContain("/details/");
  expect(app.listStores()).toHaveLength(4_000);
  expect(await countStoredDetails(app, storeIds)).toBe(4_000);
  expect(await app.runtime.replica.loadDetail(storeIds[0])).toEqual(
    storeDetailSchema.parse(server.stores.get(storeIds[0])),
  );
});

it.each([
  ["truncated", "[{"],
  ["of another shape", '[{"id":7}]'],
  ["too large to read", "x".repeat(3_000_000)],
])("downloads a chunk again that is %s", async (_, text) => {
  const { app, storeIds } = await startApp(seedStores(40));
  fakeAsyncStorage.entries.set(fakeAsyncStorage.findKeys("/details/")[0], text);
  await restartOffline(app);
  expect(await countStoredDetails(app, storeIds)).toBeLessThan(40);
  fakeAsyncStorage.entries.set(fakeAsyncStorage.findKeys("/summaries/7")[0], text);
  await restartOffline(app);
  expect(app.runtime.replica.state.getState().syncedAt).toBeNull();

  setNetworkConnected(true);
  await restartOffline(app);
  expect(await countStoredDetails(app, storeIds)).toBe(40);
});

it("opens a detail that is too large to store, and does not download it repeatedly", async () => {
  const { app, server, storeIds } = await startApp(seedStores(1, { notes: createNotes(800_000) }));
  const { replica } = app.runtime;
  replica.openDetail(storeIds[0]);
  await advanceTime();
  setAppState("active");
  await advanceTime(60_000);

  expect(fakeAsyncStorage.findKeys("/details/")).toEqual([]);
  expect(replica.state.getState().openDetailById.get(storeIds[0]).notes).toHaveLength(1);
  expect(server.getRequests(DETAILS_ROUTE)).toHaveLength(1);
});

it("stops downloading details at their size limit, and keeps the list", async () => {
  const { app } = await startApp(seedStores(700, { notes: createNotes(30_000) }));
  expect(app.runtime.replica.state.getState().missingDetailIds.size).toBeGreaterThan(0);
  await restartOffline(app);

  expect(fakeAsyncStorage.getUsedByteCount()).toBeLessThan(30 * 1024 * 1024);
  expect(app.listStores()).toHaveLength(700);
});

it("evicts details for a draft before the list, and downloads them at the next start", async () => {
  const { app, storeIds } = await startApp(seedStores(30, { notes: createNotes(200) }));
  setNetworkConnected(false);
  fakeAsyncStorage.capacityBytes = fakeAsyncStorage.getUsedByteCount();
  await app.saveStore();
  await restartOffline(app);
  expect(app.listStores()).toHaveLength(31);
  expect(await countStoredDetails(app, storeIds)).toBe(0);

  fakeAsyncStorage.capacityBytes = Infinity;
  setNetworkConnected(true);
  await restartOffline(app);
  expect(await countStoredDetails(app, storeIds)).toBe(30);
});

it.each([
  ["an event", true],
  ["a round", false],
])(
  "deletes a store and its applications from every cache after %s removes it",
  async (_, isEmittingEvents) => {
    const { app, server, storeId } = await startApp(seedOneStore);
    const { apiClient, queryClient, otherStoreCache, replica } = app.runtime;
    const application = server.submitApplication(storeId);
    server.addRoute("GET /applications/:id", () => ({
      ...application,
      priorApplications: [],
      duplicates: [],
    }));
    await queryClient.query(getApplicationQueryOptions(apiClient, application.id));
    await queryClient.query(otherStoreCache.getQueryOptions(storeId));
    replica.openDetail(storeId);
    await advanceTime();
    server.isEmittingEvents = isEmittingEvents;
    server.transferStore(storeId, server.addUser());
    if (!isEmittingEvents) await app.restartApp();
    await advanceTime();

    const cachedText = JSON.stringify([
      ...fakeAsyncStorage.entries.values(),
      ...app.runtime.queryClient.getQueriesData({}),
      ...app.runtime.replica.state.getState().openDetailById,
    ]);
    expect(cachedText).not.toContain(application.snapshot.contactPhone);
  },
);

it("requires a new REPLICA_FORMAT_VERSION when the fields of a store change", () => {
  const jsonSchema = z.toJSONSchema(storeDetailSchema, { unrepresentable: "any" });
  const fieldLists = JSON.stringify(jsonSchema).match(/"required":\[.*?\]/g);
  const fieldHash = createHash("sha256").update(fieldLists.sort().join()).digest("hex");

  expect([REPLICA_FORMAT_VERSION, fieldHash.slice(0, 8)]).toEqual([1, "b95698d9"]);
});
