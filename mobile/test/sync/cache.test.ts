import { storePageSchema } from "@awning/contract";
import { InfiniteQueryObserver, QueryObserver } from "@tanstack/react-query";
import * as z from "zod";
import { queryKeys } from "../../src/api/query-keys";
import { createPagedQueryOptions, createQueryOptions } from "../../src/api/query-options";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { advanceTime, restartOffline, seedOneStore, seedStores, startApp } from "./start-app";

function readQuery(app, options) {
  return new QueryObserver(app.runtime.queryClient, options).getCurrentResult().data;
}

function getArticleOptions(app, index) {
  return createQueryOptions(app.runtime.apiClient, {
    queryKey: [...queryKeys.articles, index],
    path: "/articles",
    schema: z.object({ body: z.string() }),
  });
}

it("evicts the oldest queries over the size limit", async () => {
  const { app, server } = await startApp();
  server.addRoute("GET /articles", () => ({ body: "文".repeat(100_000) }));
  for (let index = 0; index < 20; index += 1) {
    await app.runtime.queryClient.query(getArticleOptions(app, index));
    await advanceTime();
  }
  await restartOffline(app);

  expect(fakeAsyncStorage.getUsedByteCount()).toBeLessThan(5 * 1024 * 1024);
  expect(readQuery(app, getArticleOptions(app, 0))).toBeUndefined();
  expect(readQuery(app, getArticleOptions(app, 19))).toBeDefined();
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

it("starts with an empty cache if an entry cannot be read", async () => {
  const { app } = await startApp(seedOneStore);
  fakeAsyncStorage.entries.set(fakeAsyncStorage.findKeys("profile")[0], "x".repeat(3_000_000));
  await app.restartApp();

  expect(app.listStores()).toHaveLength(1);
});

it("deletes entries of another format version, and the store list of release 1.0.0", async () => {
  const { app, user } = await startApp();
  for (const keyPrefix of ["cache/v0", "cache/v1", "replica/v0"])
    fakeAsyncStorage.entries.set(`awning/${keyPrefix}/${user.id}/list/0`, "1 []");
  await app.restartApp();

  expect(fakeAsyncStorage.findKeys("/list/")).toEqual([]);
});
