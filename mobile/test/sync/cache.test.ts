import { randomUUID } from "node:crypto";
import { storePageSchema } from "@awning/contract";
import { InfiniteQueryObserver, QueryObserver } from "@tanstack/react-query";
import * as z from "zod";
import { queryKeys } from "../../src/api/query-keys";
import { createPagedQueryOptions, createQueryOptions } from "../../src/api/query-options";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { setAppState, setNetworkConnected } from "../support/fake-device";
import { advanceTime, seedOneStore, seedStores, startApp } from "./start-app";

function readQuery(app, options) {
  return new QueryObserver(app.runtime.queryClient, options).getCurrentResult().data;
}

async function restartOffline(app) {
  await advanceTime();
  setNetworkConnected(false);
  await app.restartApp();
}

function getArticleOptions(app, index) {
  return createQueryOptions(app.runtime.apiClient, {
    queryKey: [...queryKeys.articles, index],
    path: "/articles",
    schema: z.object({ body: z.string() }),
  });
}

it("fits 4,000 stores within Android's limits, evicting older queries and rewriting one chunk per change", async () => {
  const timestamp = new Date().toISOString();
  const { app, server, storeIds } = await startApp(
    seedStores(4_000, {
      name: "全家便利商店（人民广场南京东路店）",
      address: "上海市黄浦区南京东路三百号恒基名人购物中心地下一层十二号",
      licenceNo: "91310101MA1FP0000X",
      photoPaths: [`/stores/${randomUUID()}/photos/${randomUUID()}`],
      latestApplication: {
        id: randomUUID(),
        status: "approved",
        version: 2,
        submittedAt: timestamp,
        decidedAt: timestamp,
        reason: "The licence photo is readable now.",
      },
    }),
  );
  server.addRoute("GET /articles", () => ({ body: "文".repeat(100_000) }));
  for (let index = 0; index < 12; index += 1) {
    await app.runtime.queryClient.query(getArticleOptions(app, index));
    await advanceTime();
  }
  fakeAsyncStorage.writtenKeys = [];
  server.updateStore(storeIds[0], { status: "closed" });
  await restartOffline(app);

  expect(fakeAsyncStorage.writtenKeys.filter((key) => /list\/.$/.test(key))).toHaveLength(1);
  expect(fakeAsyncStorage.getUsedByteCount()).toBeLessThan(5 * 1024 * 1024);
  expect(app.listStores()).toHaveLength(4_000);
  expect(app.listStores().filter((store) => store.hasUnseenChange)).toMatchObject([
    { status: "closed" },
  ]);
  expect(readQuery(app, getArticleOptions(app, 0))).toBeUndefined();
  expect(readQuery(app, getArticleOptions(app, 11))).toBeDefined();
});

it("does not persist an entry that Android could not read back", async () => {
  const { app, server } = await startApp(seedOneStore);
  server.addRoute("GET /articles", () => ({ body: "文".repeat(800_000) }));
  await app.runtime.queryClient.query(getArticleOptions(app, 0));
  await restartOffline(app);

  expect(app.listStores()).toHaveLength(1);
  expect(fakeAsyncStorage.findKeys("articles")).toEqual([]);
});

it("restores the pages of an infinite query", async () => {
  const { app } = await startApp(seedStores(60));
  const getOptions = () =>
    createPagedQueryOptions(app.runtime.apiClient, {
      queryKey: queryKeys.teamStores,
      path: "/stores",
      schema: storePageSchema,
    });
  const data = await app.runtime.queryClient.infiniteQuery({ ...getOptions(), pages: 2 });
  await restartOffline(app);

  expect(data.pages.map((page) => page.items.length)).toEqual([50, 10]);
  expect(
    new InfiniteQueryObserver(app.runtime.queryClient, getOptions()).getCurrentResult().data,
  ).toEqual(data);
});

it.each(["1 [{", '1 [{"id":7}]'])(
  "discards a list with the invalid chunk %s, and replaces it",
  async (value) => {
    const { app } = await startApp(seedStores(40));
    fakeAsyncStorage.entries.set(fakeAsyncStorage.findKeys("list/7")[0], value);
    await restartOffline(app);
    expect(readQuery(app, app.runtime.storeCache.listQueryOptions)).toBeUndefined();

    setNetworkConnected(true);
    await restartOffline(app);
    expect(app.listStores()).toHaveLength(40);
  },
);

it("starts with an empty cache if an entry cannot be read", async () => {
  const { app } = await startApp(seedOneStore);
  fakeAsyncStorage.entries.set(fakeAsyncStorage.findKeys("list/7")[0], "x".repeat(3_000_000));
  await app.restartApp();

  expect(app.listStores()).toHaveLength(1);
});

it("deletes entries of another format version", async () => {
  const { app, user } = await startApp();
  fakeAsyncStorage.entries.set(`awning/cache/v0/${user.id}/list/0`, "1 []");
  await app.restartApp();

  expect(fakeAsyncStorage.findKeys("/v0/")).toEqual([]);
});

it("prefetches, once, the details of stores that need fixing", async () => {
  const { app, server, storeIds } = await startApp(seedStores(3));
  server.isEmittingEvents = false;
  server.submitApplication(storeIds[0]);
  server.closeApplication(storeIds[0], "returned");
  setAppState("active");
  await advanceTime();
  await app.restartApp();
  await restartOffline(app);

  expect(server.getRequests("GET /stores/:id")).toHaveLength(1);
  expect(
    readQuery(app, app.runtime.storeCache.getDetailQueryOptions(storeIds[0])).timeline,
  ).toHaveLength(2);
});

describe("resynchronising a long list", () => {
  it.each([
    [
      "3 changes",
      false,
      (server, storeIds) => storeIds.slice(0, 3).forEach((id) => server.addPhoto(id)),
    ],
    ["an addition", false, (server, _, user) => server.addStore(user)],
    [
      "60 changes",
      true,
      (server, storeIds) => storeIds.slice(0, 60).forEach((id) => server.addPhoto(id)),
    ],
    ["a removal", true, (server, storeIds) => server.deleteStore(storeIds[0])],
    [
      "a removal and an addition",
      true,
      (server, storeIds, user) => [server.deleteStore(storeIds[0]), server.addStore(user)],
    ],
  ])(
    "matches the server after %s (full download: %s)",
    async (_, isFullDownloadExpected, changeServer) => {
      const { app, server, user, storeIds } = await startApp(seedStores(150));
      const getVersions = (stores) => [...stores].map(({ id, updatedAt }) => id + updatedAt).sort();
      server.isEmittingEvents = false;
      changeServer(server, storeIds, user);
      setAppState("active");
      await advanceTime();

      expect(getVersions(app.listStores())).toEqual(getVersions(server.stores.values()));
      expect(server.getRequests("GET /stores").some(({ query }) => query.order === "id")).toBe(
        isFullDownloadExpected,
      );
    },
  );

  it("detects a removal although a store is added between its two requests", async () => {
    const { app, server, user, storeIds } = await startApp(seedStores(150));
    server.stores.delete(storeIds[0]);
    const releaseResponse = server.delayResponse("GET /stores");
    setAppState("active");
    await advanceTime(0);
    server.addStore(user);
    releaseResponse();
    await advanceTime();

    expect(app.findStore(storeIds[0])).toBeUndefined();
    expect(app.listStores()).toHaveLength(150);
  });
});

it.each([1, 150])(
  "returns to an earlier version after the server restores a backup, with %i stores",
  async (storeCount) => {
    const { app, server, storeIds } = await startApp(seedStores(storeCount));
    const [storeId] = storeIds;
    const backup = server.stores.get(storeId);
    const { queryClient, storeCache } = app.runtime;
    const detailObserver = new QueryObserver(
      queryClient,
      storeCache.getDetailQueryOptions(storeId),
    );
    detailObserver.subscribe(() => {});
    server.submitApplication(storeId);
    await advanceTime();
    expect(app.findStore(storeId).latestApplication.status).toBe("pending");

    server.stores.set(storeId, backup);
    server.disconnectSockets();
    await advanceTime(2_000);

    expect(app.findStore(storeId).latestApplication).toBeNull();
    expect(detailObserver.getCurrentResult().data).toEqual(backup);
  },
);
