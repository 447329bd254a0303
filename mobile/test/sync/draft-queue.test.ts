import { onlineManager } from "@tanstack/react-query";
import { setAppState, setNetworkConnected } from "../support/fake-device";
import { createStoreFields } from "../support/fake-server";
import { advanceTime, seedOneStore, startApp } from "./start-app";

function getWriteRoutes(server) {
  const routes = server.getRequests().map(({ route }) => route);
  return routes.filter((route) => !/^GET |\/(sync|summaries|details)$/.test(route));
}

it("uploads 8 stores with 9 photos each that were saved offline before a restart", async () => {
  const { app, server } = await startApp();
  setNetworkConnected(false);
  for (let index = 0; index < 8; index += 1) await app.saveStore({ photoCount: 9 });
  await app.restartApp();
  setNetworkConnected(true);
  await advanceTime();

  expect(getWriteRoutes(server)).toEqual([
    ...Array(8).fill("POST /stores"),
    ...Array(72).fill("POST /stores/:id/photos"),
  ]);
  expect(app.listStores()).toMatchObject(
    Array(8).fill({ photoCount: 9, syncState: { kind: "readyToSubmit" } }),
  );
  expect(await app.adapters.photoStorage.listFileNames()).toEqual([]);
});

it("sends a store edited offline once, and never sends one deleted offline", async () => {
  const { app, server } = await startApp();
  setNetworkConnected(false);
  const storeId = await app.saveStore({ name: "First" });
  await app.saveStore({ storeId, name: "Second" });
  await app.saveStore({ storeId, name: "Third" });
  await app.deleteStore(await app.saveStore({ name: "Deleted", photoCount: 1 }));
  setNetworkConnected(true);
  await advanceTime();

  expect(getWriteRoutes(server)).toEqual(["POST /stores"]);
  expect([...server.stores.values()]).toMatchObject([{ id: storeId, name: "Third" }]);
});

describe("lost responses", () => {
  it.each(["POST /stores", "PUT /stores"])(
    "replays %s unchanged, and sends a later edit as its own request",
    async (route) => {
      const { app, server, ...seed } = await startApp(
        route === "PUT /stores" ? seedOneStore : undefined,
      );
      server.isEmittingEvents = false;
      server.failRequests(route, "lostResponse");
      const storeId = await app.saveStore({ storeId: seed.storeId, name: "First" });
      await advanceTime(0);
      setNetworkConnected(false);
      await app.saveStore({ storeId, name: "Second" });
      await app.restartApp();
      setNetworkConnected(true);
      await advanceTime();

      const [request, replayedRequest] = server.getRequests(route);
      expect(replayedRequest.body).toEqual(request.body);
      expect(getWriteRoutes(server)).toEqual([route, route, "PUT /stores"]);
      expect([...server.stores.values()]).toMatchObject([{ name: "Second" }]);
    },
  );

  it("treats 404 on a replayed deletion as success", async () => {
    const { app, server, storeId } = await startApp(seedOneStore);
    server.failRequests("DELETE /stores/:id", "lostResponse");
    await app.deleteStore(storeId);
    await advanceTime(10_000);

    expect(getWriteRoutes(server)).toHaveLength(2);
    expect(app.runtime.queuedDrafts.state.getState().size).toBe(0);
  });

  it("shows no failure if the edit arrived and the store was then submitted elsewhere", async () => {
    const { app, server, storeId } = await startApp(seedOneStore);
    server.failRequests("PUT /stores", "lostResponse");
    await app.saveStore({ storeId, name: "Renamed" });
    await advanceTime(0);
    server.submitApplication(storeId);
    await advanceTime(10_000);

    expect(app.findStore(storeId).name).toBe("Renamed");
    expect(app.findStore(storeId).syncState).toBeUndefined();
  });
});

describe("retries", () => {
  it.each(["INTERNAL_ERROR", "DATABASE_UNAVAILABLE", "RATE_LIMITED"])(
    "retries %s with backoff and without a limit, and at once on foreground",
    async (code) => {
      const { app, server } = await startApp();
      server.failRequests("POST /stores", code, { count: Infinity });
      const storeId = await app.saveStore();
      await advanceTime(600_000);
      expect(getWriteRoutes(server).length).toBeGreaterThan(20);
      expect(getWriteRoutes(server).length).toBeLessThan(50);
      expect(app.findStore(storeId).syncState.kind).toBe("waiting");

      server.clearFailures();
      setAppState("active");
      await advanceTime(0);
      expect(server.stores.has(storeId)).toBe(true);
    },
  );

  it("does not take a captive portal's 200 for a 204", async () => {
    const { app, server, storeId } = await startApp(seedOneStore);
    server.failRequests("*", "captivePortal", { count: Infinity });
    await app.deleteStore(storeId);
    await advanceTime(60_000);
    expect(onlineManager.isOnline()).toBe(false);

    server.clearFailures();
    await advanceTime(5_000);
    expect(server.stores.size).toBe(0);
  });

  it("uploads other drafts while one always times out", async () => {
    const { app, server, storeId } = await startApp(seedOneStore);
    server.failRequests("PUT /stores", "timeout", { count: Infinity });
    await app.saveStore({ storeId, name: "Renamed" });
    const otherStoreId = await app.saveStore({ photoCount: 3 });
    await advanceTime(20_000);

    expect(server.stores.get(otherStoreId).photoCount).toBe(3);
  });
});

describe("changes while a request is in flight", () => {
  it("applies an edit that restores the original values", async () => {
    const { app, server, storeId } = await startApp(seedOneStore);
    const releaseResponse = server.delayResponse("PUT /stores");
    await app.saveStore({ storeId, name: "Renamed" });
    await advanceTime();
    await app.saveStore({ storeId, ...createStoreFields() });
    releaseResponse();
    await advanceTime();

    expect(server.stores.get(storeId)).toMatchObject({ ...createStoreFields(), revision: 3 });
  });

  it("applies a deletion during the creation", async () => {
    const { app, server } = await startApp();
    const releaseResponse = server.delayResponse("POST /stores");
    const storeId = await app.saveStore({ photoCount: 2 });
    await advanceTime();
    await app.deleteStore(storeId);
    expect(app.listStores()).toEqual([]);
    releaseResponse();
    await advanceTime();

    expect(getWriteRoutes(server)).toEqual(["POST /stores", "DELETE /stores/:id"]);
    expect(app.listStores()).toEqual([]);
  });

  it("shows no conflict if the previous save uploads while the form is open", async () => {
    const { app, server, storeId } = await startApp(seedOneStore);
    setNetworkConnected(false);
    await app.saveStore({ storeId, name: "First" });
    const form = app.openForm(storeId);
    setNetworkConnected(true);
    await advanceTime();
    form.autosaveValues({ ...form.initialValues, name: "Second" });
    await form.saveStore(createStoreFields({ name: "Second" }));
    await advanceTime();

    expect(server.stores.get(storeId).name).toBe("Second");
  });
});

describe("permanent errors", () => {
  function editElsewhere(server, storeId) {
    server.updateStore(storeId, { name: "Theirs", revision: 2 });
  }

  async function createFailedDraft(changeStore) {
    const context = await startApp(seedOneStore);
    const { app, server, storeId } = context;
    setNetworkConnected(false);
    await app.saveStore({ storeId, name: "Mine" });
    const otherStoreId = await app.saveStore();
    changeStore(server, storeId);
    setNetworkConnected(true);
    await advanceTime();
    return { ...context, otherStoreId };
  }

  it.each([
    [{ code: "NOT_FOUND" }, (server, storeId) => server.transferStore(storeId, server.addUser())],
    [{ code: "APPLICATION_PENDING" }, (server, storeId) => server.submitApplication(storeId)],
    [{ kind: "conflict" }, editElsewhere],
  ])(
    "keeps the user's values in state %j, does not retry, and uploads other drafts",
    async (syncState, changeStore) => {
      const { app, server, storeId, otherStoreId } = await createFailedDraft(changeStore);
      await app.restartApp();
      await advanceTime(120_000);

      expect(app.findStore(storeId)).toMatchObject({
        name: "Mine",
        syncState,
      });
      expect(server.getRequests("PUT /stores")).toHaveLength(1);
      expect(server.stores.has(otherStoreId)).toBe(true);
    },
  );

  it("uploads on Retry once the cause is gone", async () => {
    const { app, server, storeId } = await createFailedDraft((fakeServer) =>
      fakeServer.failRequests("PUT /stores", "FORBIDDEN"),
    );
    expect(app.findStore(storeId).syncState.code).toBe("FORBIDDEN");
    await app.runtime.draftQueue.retryDraft(storeId);
    await advanceTime();

    expect(server.stores.get(storeId).name).toBe("Mine");
    expect(app.findStore(storeId).syncState.kind).toBe("readyToSubmit");
  });

  it("lists a store again when its deletion is rejected", async () => {
    const { app, server, storeId } = await startApp(seedOneStore);
    server.submitApplication(storeId);
    await app.deleteStore(storeId);
    await advanceTime();

    expect(app.findStore(storeId).syncState).toMatchObject({
      subject: "deletion",
      code: "STORE_HAS_APPLICATIONS",
    });
  });
});

it.each([
  ["uploaded", "every request succeeds", () => {}],
  ["deferred", "the phone is offline", () => setNetworkConnected(false)],
  [
    "deferred",
    "the server keeps failing",
    (server) =>
      server.failRequests("POST /stores/:id/photos", "INTERNAL_ERROR", { count: Infinity }),
  ],
  [
    "failed",
    "a photo is rejected",
    (server) => server.failRequests("POST /stores/:id/photos", "UNSUPPORTED_MEDIA_TYPE"),
  ],
])("waitForUpload resolves to %s when %s", async (expectedOutcome, _, prepareServer) => {
  const { app, server } = await startApp();
  prepareServer(server);
  const storeId = await app.saveStore({ photoCount: 2 });

  await expect(app.runtime.draftQueue.waitForUpload(storeId)).resolves.toBe(expectedOutcome);
});
