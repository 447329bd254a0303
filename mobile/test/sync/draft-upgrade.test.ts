import { randomUUID } from "node:crypto";
import { getPhotoId } from "@awning/contract";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { setNetworkConnected } from "../support/fake-device";
import { createStoreFields } from "../support/fake-server";
import draftsVersion1 from "./fixtures/drafts-version-1.json";
import draftsVersion2 from "./fixtures/drafts-version-2.json";
import { advanceTime, seedOneStore, startApp } from "./start-app";

const BASE_V1 = { revision: 1, fields: createStoreFields() };

/** Signs in offline on a phone whose storage holds only `fixture`. */
async function startWithFixture({ userId, entries, fileNames }) {
  const { app, server } = await startApp();
  await app.signOut();
  for (const [key, draft] of Object.entries(entries))
    fakeAsyncStorage.entries.set(key, JSON.stringify(draft));
  for (const fileName of fileNames)
    await app.adapters.photoStorage.saveFile(fileName, "file:///photo.jpg");
  const user = server.addUser({ id: userId });
  setNetworkConnected(false);
  await app.signIn(user);
  await advanceTime();
  return { app, server, user, drafts: Object.values(entries) };
}

async function restartWithDraftV1({ app, user, storeId }, collectionName, values) {
  const savedAt = new Date(Date.now() + 1_000).toISOString();
  const draft = { formatVersion: 1, storeId, savedAt, base: BASE_V1, ...values };
  fakeAsyncStorage.entries.set(
    `awning/${collectionName}/${user.id}/${storeId}`,
    JSON.stringify(draft),
  );
  await app.restartApp();
  await advanceTime();
}

function restartWithQueuedDraftV1(context, values) {
  const defaults = {
    fields: BASE_V1.fields,
    photoChanges: [],
    isDeleted: false,
    sentRequest: null,
    failure: null,
  };
  return restartWithDraftV1(context, "queuedDrafts", { ...defaults, ...values });
}

describe("format 1", () => {
  it("opens a creation in flight, a conflict and a form, offline too", async () => {
    const { app, server, user, drafts } = await startWithFixture(draftsVersion1);
    const [creation, conflict, form] = drafts;
    const conflicts = [{ fieldName: "name", localValue: "Dock Store", serverValue: "Dock Market" }];
    expect(app.findStore(creation.storeId)).toMatchObject({ ...creation.fields, photoCount: 1 });
    expect(app.findStore(conflict.storeId)).toMatchObject({
      ...conflict.fields,
      syncState: { conflicts },
    });
    expect(app.openForm(form.storeId).initialValues).toEqual(form.values);

    const serverFields = { ...conflict.failure.serverVersion.fields, address: "1 Quay" };
    server.addStore(user, { ...serverFields, id: conflict.storeId, revision: 3 });
    setNetworkConnected(true);
    await advanceTime();
    await app.runtime.draftQueue.resolveConflicts(conflict.storeId, [
      { ...conflicts[0], side: "local" },
    ]);
    await advanceTime();

    const store = server.stores.get(creation.storeId);
    expect(server.getRequests("POST /stores")[0].body).toMatchObject(creation.sentRequest.fields);
    expect(store).toMatchObject({ ...creation.fields, revision: 2 });
    expect(store.photoPaths.map(getPhotoId)).toEqual([creation.photoChanges[0].photoId]);
    expect(server.stores.get(conflict.storeId)).toMatchObject({
      ...serverFields,
      name: "Dock Store",
    });
    expect(await app.adapters.photoStorage.listFileNames()).toEqual([draftsVersion1.fileNames[1]]);
  });

  it.each([true, false])(
    "applies an edit that undoes an update in flight (arrived: %s)",
    async (hasArrived) => {
      const context = await startApp(seedOneStore);
      const { server, storeId } = context;
      if (hasArrived) server.editFields(storeId, { name: "Sent" });
      server.editFields(storeId, { address: "1 Quay" });
      await restartWithQueuedDraftV1(context, {
        sentRequest: {
          kind: "updateStore",
          revision: 1,
          fields: createStoreFields({ name: "Sent" }),
        },
      });

      expect(server.stores.get(storeId)).toMatchObject(createStoreFields({ address: "1 Quay" }));
      expect(fakeAsyncStorage.findKeys("Drafts/")).toEqual([]);
    },
  );

  it.each([
    ["completes a deletion in flight", {}, false],
    ["stops a deletion at an edit from elsewhere", { name: "Theirs" }, true],
  ])("%s", async (_, serverChanges, isKept) => {
    const context = await startApp(seedOneStore);
    const { server, storeId } = context;
    server.addPhoto(storeId);
    server.editFields(storeId, serverChanges);
    await restartWithQueuedDraftV1(context, {
      isDeleted: true,
      sentRequest: { kind: "deleteStore" },
    });

    expect(server.stores.has(storeId)).toBe(isKept);
  });

  it("deletes a store without replaying the edit that was in flight", async () => {
    const context = await startApp(seedOneStore);
    const { server, storeId } = context;
    const fields = createStoreFields({ name: "Sent" });
    server.addPhoto(storeId);
    const savedAt = server.stores.get(storeId).updatedAt;
    await advanceTime();
    const sentRequest = { kind: "updateStore", revision: 1, fields };
    await restartWithQueuedDraftV1(context, { savedAt, fields, isDeleted: true, sentRequest });

    expect(server.stores.has(storeId)).toBe(false);
  });

  it("resumes an unfinished edit on top of the current store", async () => {
    const context = await startApp(seedOneStore);
    const { app, server, storeId } = context;
    const removedPhotoId = getPhotoId(server.addPhoto(storeId));
    server.editFields(storeId, { licenceNo: "L-7" });
    await restartWithDraftV1(context, "localDrafts", {
      values: createStoreFields({ name: "Mine", licenceNo: "" }),
      addedPhotoIds: [],
      removedPhotoIds: [removedPhotoId],
      isPickerOpen: true,
    });
    expect(app.runtime.interruptedFormState.getState()).toMatchObject({
      storeId,
      isNewStore: false,
    });
    const form = app.openForm(storeId);
    await form.saveStore(form.initialValues);
    await advanceTime();

    expect(server.stores.get(storeId)).toMatchObject({
      name: "Mine",
      licenceNo: "L-7",
      photoCount: 0,
    });
  });
});

describe("format 2", () => {
  it("opens an edit, a form, a note and a submission note", async () => {
    const { app, server, user, drafts } = await startWithFixture(draftsVersion2);
    const [{ storeId, base, photoChanges }, form] = drafts;
    server.addStore(user, { ...base.fields, id: storeId });
    server.addPhoto(storeId, photoChanges[0].replacedPhotoId);
    setNetworkConnected(true);
    await advanceTime();

    const store = server.stores.get(storeId);
    expect(store).toMatchObject({ name: "Dock Store", notes: [{ text: "Call first." }] });
    expect(store.photoPaths.map(getPhotoId)).toEqual([photoChanges[0].photoId]);
    expect(app.openForm(form.storeId).initialValues).toMatchObject({
      name: "Corner",
      district: "Harbour",
      address: "",
    });
    expect(app.runtime.submissionDrafts.state.getState().get(storeId).note).toBe("New photo.");
  });

  it("opens a draft that lacks a store field, has another one, and has an unknown code", async () => {
    const { app, user } = await startApp();
    const storeId = randomUUID();
    const [edit] = Object.values(draftsVersion2.entries);
    const fieldChanges = { ...edit.fieldChanges, website: { baseValue: null, value: "dock.test" } };
    const draft = {
      ...edit,
      storeId,
      base: null,
      fieldChanges,
      failure: { code: "LATER_CODE", syncVersion: null },
    };
    fakeAsyncStorage.entries.set(
      `awning/queuedDrafts/${user.id}/${storeId}`,
      JSON.stringify(draft),
    );
    await app.restartApp();

    expect(app.findStore(storeId)).toMatchObject({
      name: "Dock Store",
      licenceNo: null,
      syncState: { code: "LATER_CODE" },
    });
  });
});

it("leaves a draft of an unknown version, and its photos, untouched", async () => {
  const { app } = await startApp();
  setNetworkConnected(false);
  await app.saveStore({ photoCount: 1 });
  const [key] = fakeAsyncStorage.findKeys("queuedDrafts");
  fakeAsyncStorage.entries.set(key, '{"formatVersion":3}');
  await app.restartApp();
  await app.saveStore();

  expect(app.listStores()).toHaveLength(1);
  expect(fakeAsyncStorage.entries.get(key)).toBe('{"formatVersion":3}');
  expect(await app.adapters.photoStorage.listFileNames()).toHaveLength(1);
});
