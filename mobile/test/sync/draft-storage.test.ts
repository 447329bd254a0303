import { randomUUID } from "node:crypto";
import { StorageError } from "../../src/lib/storage-error";
import { useSession } from "../../src/state/session";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { setNetworkConnected } from "../support/fake-device";
import { createStoreFields } from "../support/fake-server";
import { advanceTime, seedOneStore, startApp } from "./start-app";

describe("autosave", () => {
  it("restores every typed value after termination and after sign-out", async () => {
    const { app, server, user } = await startApp();
    const storeId = randomUUID();
    const form = app.openForm(storeId);
    const values = { ...form.initialValues, name: "全家 ", contactPhone: "138 00" };
    form.autosaveValues({ ...values, contactPhone: "138 0" });
    form.autosaveValues(values);
    await advanceTime(0);

    await app.restartApp();
    await app.signOut();
    await app.signIn(user);
    expect(app.openForm(storeId).initialValues).toEqual(values);
    expect(server.stores.size).toBe(0);
  });

  it("keeps no draft for a form that is back at its starting values, or saved", async () => {
    const { app, storeId } = await startApp(seedOneStore);
    const form = app.openForm(storeId);
    const values = { ...form.initialValues, name: "Renamed" };
    form.autosaveValues(values);
    form.autosaveValues(form.initialValues);
    await advanceTime(0);
    expect(fakeAsyncStorage.findKeys("localDrafts")).toEqual([]);

    form.autosaveValues(values);
    const savePromise = form.saveStore(createStoreFields({ name: "Renamed" }));
    await Promise.resolve();
    form.autosaveValues(values);
    await savePromise;
    await advanceTime(0);
    expect(fakeAsyncStorage.findKeys("localDrafts")).toEqual([]);
  });

  it("reports a conflict if a typed field was edited elsewhere before the form was resumed", async () => {
    const { app, server, storeId } = await startApp(seedOneStore);
    const form = app.openForm(storeId);
    form.autosaveValues({ ...form.initialValues, name: "Mine" });
    server.editFields(storeId, { name: "Theirs", address: "1 New Road" });
    await advanceTime();
    await app.openForm(storeId).saveStore(createStoreFields({ name: "Mine" }));
    await advanceTime();

    expect(app.findStore(storeId).syncState.conflicts).toMatchObject([{ fieldName: "name" }]);
  });

  it("creates one store for a double tap on Save", async () => {
    const { app, server } = await startApp();
    const form = app.openForm(randomUUID());
    await Promise.all([form.saveStore(createStoreFields()), form.saveStore(createStoreFields())]);
    await advanceTime();

    expect(server.getRequests("POST /stores")).toHaveLength(1);
    expect(server.getRequests("PUT /stores")).toEqual([]);
  });
});

describe("storage failures", () => {
  it("evicts the cache, except profile and config, to fit a draft", async () => {
    const { app } = await startApp(seedOneStore);
    setNetworkConnected(false);
    fakeAsyncStorage.capacityBytes = fakeAsyncStorage.getUsedByteCount();
    const storeId = await app.saveStore();
    await app.restartApp();

    expect(app.listStores()).toMatchObject([{ id: storeId }]);
    expect(app.runtime.queryClient.getQueryData(["config"])).toBeDefined();
  });

  it("rejects a save that does not fit, and keeps the earlier draft", async () => {
    const { app } = await startApp();
    setNetworkConnected(false);
    const storeId = await app.saveStore({ name: "First" });
    fakeAsyncStorage.capacityBytes = 0;

    await expect(app.saveStore({ storeId, name: "Second" })).rejects.toBeInstanceOf(StorageError);
    expect(app.findStore(storeId).name).toBe("First");
    await app.restartApp();
    expect(app.findStore(storeId).name).toBe("First");
  });

  it("opens no signed-in screen, and so accepts no save, before the drafts are loaded", async () => {
    const { app } = await startApp();
    const multiGet = jest
      .spyOn(fakeAsyncStorage, "multiGet")
      .mockReturnValue(new Promise(() => {}));
    await app.restartApp();
    multiGet.mockRestore();

    expect(useSession.getState().status).toBe("loading");
  });
});
