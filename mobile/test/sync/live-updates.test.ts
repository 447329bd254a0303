import { onlineManager, QueryObserver } from "@tanstack/react-query";
import { queryKeys } from "../../src/api/query-keys";
import { POLL_INTERVAL_MS } from "../../src/sync/live-updates";
import { setAppState } from "../support/fake-device";
import { advanceTime, seedOneStore, seedStores, startApp } from "./start-app";

const SYNC_ROUTE = "POST /stores/sync";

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
  expect(server.getRequests(SYNC_ROUTE)).toEqual([]);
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
  it("does not let a slow response to an edit re-insert a transferred store", async () => {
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

  it("does not let an older batch overwrite, re-insert or drop a store", async () => {
    const { app, server, user, storeIds } = await startApp(seedStores(2));
    server.isEmittingEvents = false;
    for (const storeId of storeIds) server.addPhoto(storeId);
    server.isEmittingEvents = true;
    const releaseResponse = server.delayResponse("POST /stores/details");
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
});

it("coalesces a transfer of 400 stores into one round", async () => {
  const { app, server, storeIds } = await startApp(seedStores(400));
  server.latencyMs = 50;
  const newOwner = server.addUser();
  for (const storeId of storeIds) server.transferStore(storeId, newOwner);
  await advanceTime();

  expect(app.listStores()).toEqual([]);
  expect(server.getRequests(SYNC_ROUTE)).toHaveLength(1);
  expect(server.getRequests().length).toBeLessThan(10);
});

it.each([
  ["application:updated", ["applications", "approvals", "teamStores", "metrics"]],
  ["store:updated", ["teamStores", "metrics"]],
  ["notification:created", ["notifications"]],
])("refetches once for a burst of %s: %j", async (eventName, expectedNames) => {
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

  expect(fetchedNames.sort()).toEqual([...expectedNames].sort());
});

it("fetches an event's store ahead of the remaining detail pages", async () => {
  const { server, storeId, releasePage } = await startApp((fakeServer, user) => ({
    ...seedStores(300)(fakeServer, user),
    ...seedPendingStore(fakeServer, user),
    releasePage: fakeServer.delayResponse("POST /stores/details"),
  }));
  server.closeApplication(storeId, "approved");
  await advanceTime();
  server.clearRequests();
  releasePage();
  await advanceTime();

  expect(server.getRequests()[0]).toMatchObject({ params: { id: storeId } });
  expect(server.getRequests("POST /stores/details").length).toBeGreaterThanOrEqual(2);
});

describe("a start", () => {
  it("sends each request once", async () => {
    const { app, server } = await startApp(seedStores(3));
    await app.restartApp();
    await advanceTime(60_000);

    const routes = server.getRequests().map(({ route }) => route);
    expect(routes.sort()).toEqual(["GET /config", "GET /me", SYNC_ROUTE]);
  });

  it("does not wait for a slow handshake, and misses no change made before it ends", async () => {
    const { app, server, storeId } = await startApp(seedPendingStore);
    server.delayHandshakes(10_000);
    await app.restartApp();
    await advanceTime(5_000);
    expect(server.getRequests(SYNC_ROUTE)).toHaveLength(1);

    server.closeApplication(storeId, "approved");
    await advanceTime(6_000);
    expect(app.findStore(storeId).status).toBe("active");
  });
});

it("polls while WebSockets are blocked, but not in the background", async () => {
  const { app, server, storeId } = await startApp((fakeServer, user) => {
    fakeServer.blockSockets();
    return seedPendingStore(fakeServer, user);
  });
  server.closeApplication(storeId, "approved");
  await advanceTime(POLL_INTERVAL_MS);
  expect(app.findStore(storeId).status).toBe("active");

  setAppState("background");
  await advanceTime(4 * POLL_INTERVAL_MS);
  expect(server.getRequests(SYNC_ROUTE)).toHaveLength(1);
  expect(server.getRequests("GET /me")).toHaveLength(1);
});

it("reports a decision that arrives while the app runs, and none from before its start", async () => {
  const { app, server, storeIds } = await startApp(seedStores(2));
  for (const storeId of storeIds) server.submitApplication(storeId);
  server.isEmittingEvents = false;
  await advanceTime();
  server.closeApplication(storeIds[0], "approved");
  server.delayHandshakes(100);
  await app.restartApp();
  const listener = jest.fn();
  app.runtime.replica.addUpdateListener(listener);
  await advanceTime();
  server.isEmittingEvents = true;
  server.closeApplication(storeIds[1], "returned");
  await advanceTime();

  expect(listener.mock.calls).toMatchObject([[[{ id: storeIds[1] }]]]);
  expect(app.listStores().filter((store) => store.unseenUpdate)).toHaveLength(2);
});
