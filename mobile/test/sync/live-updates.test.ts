import { onlineManager, QueryObserver } from "@tanstack/react-query";
import { queryKeys } from "../../src/api/query-keys";
import { markStoreSeen } from "../../src/sync/cache/store-marks";
import { setAppState, setNetworkConnected } from "../support/fake-device";
import { advanceTime, seedOneStore, seedStores, startApp } from "./start-app";

function seedPendingStore(server, user) {
  const { storeId } = seedOneStore(server, user);
  server.submitApplication(storeId);
  return { storeId };
}

it("refetches only the decided store, without a delay", async () => {
  const { app, server, storeId } = await startApp(seedPendingStore);
  server.closeApplication(storeId, "approved");
  await advanceTime(0);

  expect(app.findStore(storeId).status).toBe("active");
  expect(server.getRequests("GET /stores")).toEqual([]);
});

it.each([
  ["the server closes the socket", (server) => server.disconnectSockets()],
  ["the app returns to the foreground", () => setAppState("active")],
  ["sync:required arrives", (server) => server.emitEvent("sync:required")],
])("shows a missed decision after %s", async (_, triggerResync) => {
  const { app, server, storeId } = await startApp(seedPendingStore);
  server.isEmittingEvents = false;
  server.closeApplication(storeId, "approved");
  triggerResync(server);
  await advanceTime(2_000);

  expect(app.findStore(storeId).status).toBe("active");
});

it("shows a decision whose refetch fails for a minute", async () => {
  const { app, server, storeId } = await startApp(seedPendingStore);
  server.failRequests("*", "DATABASE_UNAVAILABLE", { count: Infinity });
  server.closeApplication(storeId, "approved");
  await advanceTime(60_000);
  server.clearFailures();
  await advanceTime(60_000);

  expect(app.findStore(storeId).status).toBe("active");
});

it("is offline while the network is up and the server is down, and recovers by itself", async () => {
  const { app, server, storeId } = await startApp(seedPendingStore);
  server.setReachable(false);
  await advanceTime(0);
  expect(onlineManager.isOnline()).toBe(false);
  server.closeApplication(storeId, "approved");
  await advanceTime(600_000);

  server.setReachable(true);
  await advanceTime(4_000);
  expect(onlineManager.isOnline()).toBe(true);
  expect(server.getSocketCount()).toBe(1);
  expect(app.findStore(storeId).status).toBe("active");
});

describe("responses out of order", () => {
  it("does not let a slow response to an edit revive a transferred store", async () => {
    const { app, server, storeId } = await startApp(seedOneStore);
    const releaseResponse = server.delayResponse("PUT /stores");
    await app.saveStore({ storeId, name: "Renamed" });
    await advanceTime();
    server.transferStore(storeId, server.addUser());
    await advanceTime();
    releaseResponse();
    await advanceTime();

    expect(app.listStores()).toEqual([]);
  });

  it("does not let an older list overwrite, revive or drop a store", async () => {
    const { app, server, user, storeIds } = await startApp(seedStores(2));
    const releaseResponse = server.delayResponse("GET /stores");
    setAppState("active");
    await advanceTime();
    server.updateStore(storeIds[0], { status: "closed" });
    server.deleteStore(storeIds[1]);
    const addedStore = server.addStore(user);
    await advanceTime();
    releaseResponse();
    await advanceTime();

    expect(app.listStores()).toMatchObject([
      { id: storeIds[0], status: "closed" },
      { id: addedStore.id },
    ]);
  });

  it.each([
    ["an event", true],
    ["a list", false],
  ])("does not let an older detail revive a store that %s removed", async (_, isEmittingEvents) => {
    const { app, server, storeId } = await startApp(seedOneStore);
    const releaseResponse = server.delayResponse("GET /stores/:id");
    const detailPromise = app.runtime.storeCache.refreshStore(storeId);
    await advanceTime();
    server.isEmittingEvents = isEmittingEvents;
    server.deleteStore(storeId);
    if (!isEmittingEvents) setAppState("active");
    await advanceTime();
    releaseResponse();

    expect(await detailPromise).toBeNull();
    expect(app.listStores()).toEqual([]);
  });
});

it("coalesces a transfer of 400 stores into one list request", async () => {
  const { app, server, storeIds } = await startApp(seedStores(400));
  const { queryClient, storeCache } = app.runtime;
  const openDetail = new QueryObserver(
    queryClient,
    storeCache.getDetailQueryOptions(storeIds[399]),
  );
  openDetail.subscribe(() => {});
  await advanceTime();
  server.clearRequests();
  server.latencyMs = 50;
  const newOwner = server.addUser();
  for (const storeId of storeIds) server.transferStore(storeId, newOwner);
  await advanceTime();

  expect(app.listStores()).toEqual([]);
  expect(openDetail.getCurrentResult().data).toBeNull();
  expect(server.getRequests("GET /stores")).toHaveLength(1);
  expect(server.getRequests().length).toBeLessThan(10);
});

it.each([
  ["application:updated", ["applications", "approvals", "teamStores", "metrics"]],
  ["store:updated", ["teamStores", "metrics"]],
  ["notification:created", ["notifications"]],
])("refetches twice for a burst of %s: %j", async (eventName, expectedNames) => {
  const { app, server, storeId } = await startApp(seedOneStore);
  const fetchedNames = [];
  for (const name of [
    "applications",
    "approvals",
    "teamStores",
    "metrics",
    "notifications",
    "directory",
  ]) {
    const options = {
      queryKey: [...queryKeys[name], "page"],
      queryFn: () => fetchedNames.push(name),
      initialData: 0,
      staleTime: Infinity,
    };
    new QueryObserver(app.runtime.queryClient, options).subscribe(() => {});
  }
  for (let index = 0; index < 50; index += 1) server.emitEvent(eventName, { storeId });
  await advanceTime(5_000);

  expect(fetchedNames.sort()).toEqual([...expectedNames, ...expectedNames].sort());
});

it("marks a store decided while the app was closed, until the user opens it", async () => {
  const { app, server, storeIds } = await startApp(seedStores(2));
  const getUnseenIds = () =>
    app
      .listStores()
      .filter((store) => store.hasUnseenChange)
      .map(({ id }) => id);
  for (const storeId of storeIds) server.submitApplication(storeId);
  await advanceTime();
  expect(getUnseenIds()).toEqual([]);

  server.isEmittingEvents = false;
  server.closeApplication(storeIds[0], "approved");
  await app.restartApp();
  await advanceTime();
  setNetworkConnected(false);
  await app.restartApp();
  expect(getUnseenIds()).toEqual([storeIds[0]]);

  markStoreSeen(app.runtime.queryClient, storeIds[0]);
  expect(getUnseenIds()).toEqual([]);
});
