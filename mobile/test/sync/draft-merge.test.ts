import { getDisplayStatus, getPhotoId } from "@awning/contract";
import { mergeFields } from "../../src/sync/drafts/field-changes";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { setNetworkConnected } from "../support/fake-device";
import { createStoreFields } from "../support/fake-server";
import { advanceTime, seedOneStore, startApp } from "./start-app";

let app;
let server;
let user;
let storeId;

beforeEach(async () => {
  ({ app, server, user, storeId } = await startApp(seedOneStore));
  setNetworkConnected(false);
});

const getServerStore = () => server.stores.get(storeId);
const getSyncState = () => app.findStore(storeId).syncState;

async function reconnect() {
  setNetworkConnected(true);
  await advanceTime(10_000);
}

async function resolveConflict(side) {
  const choices = getSyncState().conflicts.map((conflict) => ({ ...conflict, side }));
  await app.runtime.draftQueue.resolveConflicts(storeId, choices);
  await advanceTime();
}

it.each([
  ["only this phone changed", "A", "B", "A", { isRemaining: true, conflictCount: 0 }],
  ["both changed alike", "A", "B", "B", { isRemaining: false, conflictCount: 0 }],
  ["both changed differently", "A", "B", "C", { isRemaining: true, conflictCount: 1 }],
  ["this phone restored", "A", "A", "C", { isRemaining: true, conflictCount: 1 }],
  ["the server cleared", "A", "B", null, { isRemaining: true, conflictCount: 1 }],
])("merges a field that %s", (_, baseValue, value, licenceNo, expected) => {
  const result = mergeFields({ licenceNo: { baseValue, value } }, createStoreFields({ licenceNo }));
  expect({
    isRemaining: "licenceNo" in result.remainingChanges,
    conflictCount: result.conflicts.length,
  }).toEqual(expected);
});

describe("edits", () => {
  it("merges changes to different fields without a conflict, also after a lost response", async () => {
    await app.saveStore({ storeId, address: "2 Mill Lane" });
    server.editFields(storeId, { contactPhone: "13900000777" });
    server.failRequests("PUT /stores", "lateResponse", { skipCount: 1 });
    await reconnect();
    server.editFields(storeId, { contactName: "Zhou Min" });
    await advanceTime(30_000);

    const expected = {
      address: "2 Mill Lane",
      contactPhone: "13900000777",
      contactName: "Zhou Min",
    };
    expect(getServerStore()).toMatchObject({ ...expected, revision: 4 });
    expect(app.findStore(storeId).hasQueuedDraft).toBeUndefined();
  });

  it.each([
    ["local", "Mine"],
    ["server", "Theirs"],
  ])("keeps both sides' other changes when the user chooses the %s value", async (side, name) => {
    await app.saveStore({ storeId, name: "Mine", address: "2 Mill Lane", photoCount: 1 });
    server.editFields(storeId, { name: "Theirs", contactPhone: "13900000777" });
    await reconnect();
    expect(getSyncState().conflicts).toEqual([
      { fieldName: "name", localValue: "Mine", serverValue: "Theirs" },
    ]);
    await resolveConflict(side);

    expect(getServerStore()).toMatchObject({
      name,
      address: "2 Mill Lane",
      contactPhone: "13900000777",
      photoCount: 1,
    });
  });

  it("asks again if the other device changes the field after the choice", async () => {
    await app.saveStore({ storeId, name: "Mine" });
    server.editFields(storeId, { name: "Theirs" });
    await reconnect();
    server.isEmittingEvents = false;
    server.editFields(storeId, { name: "Newer" });
    await resolveConflict("local");

    expect(getSyncState().conflicts).toMatchObject([{ localValue: "Mine", serverValue: "Newer" }]);
  });

  it("uploads neither a discarded value nor an outdated one from a resumed form", async () => {
    await app.saveStore({ storeId, name: "Mine", address: "2 Mill Lane", district: "Harbour" });
    server.editFields(storeId, { name: "Theirs", contactName: "Zhou Min" });
    await reconnect();
    const form = app.openForm(storeId);
    form.autosaveValues({ ...form.initialValues, licenceNo: "L-7", district: "Old Town" });
    await app.runtime.draftQueue.discardDraft(storeId);
    const resumedForm = app.openForm(storeId);
    await resumedForm.saveStore(resumedForm.initialValues);
    await advanceTime();

    expect(getServerStore()).toMatchObject(
      createStoreFields({
        name: "Theirs",
        contactName: "Zhou Min",
        licenceNo: "L-7",
        district: "Old Town",
      }),
    );
  });

  it("reports the current cause, and resumes when the store accepts edits again", async () => {
    await app.saveStore({ storeId, name: "Mine" });
    server.submitApplication(storeId);
    await reconnect();
    const steps = [
      ["APPLICATION_PENDING", () => {}],
      ["STORE_SUSPENDED", () => server.updateStore(storeId, { status: "suspended" })],
      ["STORE_SUSPENDED", () => server.closeApplication(storeId, "returned")],
      ["NOT_FOUND", () => server.transferStore(storeId, server.addUser())],
      ["STORE_SUSPENDED", () => server.transferStore(storeId, user)],
      [undefined, () => server.updateStore(storeId, { status: "draft" })],
    ];
    for (const [expectedCode, changeStore] of steps) {
      changeStore();
      await advanceTime();
      expect([app.findStore(storeId).name, getSyncState().code]).toEqual(["Mine", expectedCode]);
    }
    expect(getServerStore().name).toBe("Mine");
  });

  it.each([{ address: "2 Mill Lane" }, { photoCount: 1 }])(
    "lists an approved store as edited while %j is queued",
    async (changes) => {
      server.submitApplication(storeId);
      server.closeApplication(storeId, "approved");
      await reconnect();
      setNetworkConnected(false);
      expect(getDisplayStatus(app.findStore(storeId))).toBe("approved");
      await app.saveStore({ storeId, ...changes });

      expect(getDisplayStatus(app.findStore(storeId))).toBe("edited");
    },
  );

  it("saves the input for a store that a restored backup lacks as a new store", async () => {
    const { draftQueue } = app.runtime;
    await app.saveStore({ storeId, name: "Mine", photoCount: 2 });
    await draftQueue.addNote(app.findStore(storeId), "Call first.");
    server.stores.clear();
    await reconnect();
    const newStoreId = await draftQueue.saveAsNewStore(
      storeId,
      createStoreFields({ name: "Mine" }),
    );
    await advanceTime();

    expect([...server.stores.values()]).toMatchObject([
      { id: newStoreId, name: "Mine", photoCount: 2, notes: [{ text: "Call first." }] },
    ]);
    expect(fakeAsyncStorage.findKeys("Drafts/")).toEqual([]);
  });

  it("gives the new store the photos that were uploaded before the transfer", async () => {
    await app.saveStore({ storeId, photoCount: 3 });
    server.failRequests("POST /stores/:id/photos", "lateResponse", { skipCount: 1 });
    await reconnect();
    expect(server.stores.get(storeId).photoCount).toBe(2);
    server.transferStore(storeId, server.addUser());
    await advanceTime(30_000);
    const newStoreId = await app.runtime.draftQueue.saveAsNewStore(storeId, createStoreFields());
    await advanceTime();

    expect(server.stores.get(newStoreId).photoCount).toBe(3);
    expect(await app.adapters.photoStorage.listFileNames()).toEqual([]);
  });
});

describe("deletions", () => {
  it("stops at an earlier photo from elsewhere if the phone lacks the store's detail", async () => {
    await app.runtime.replica.evictTier();
    server.addPhoto(storeId);
    await advanceTime();
    await app.deleteStore(storeId);
    await reconnect();

    expect(getSyncState()).toMatchObject({ subject: "deletion", code: "REVISION_CONFLICT" });
  });

  it.each([
    ["an edit", () => server.editFields(storeId, { address: "2 Mill Lane" })],
    ["a photo", () => server.addPhoto(storeId)],
    ["a note", () => server.addNote(storeId, user, "Call first.")],
  ])("stops at %s from elsewhere, until the user deletes again", async (_, changeStore) => {
    await app.deleteStore(storeId);
    changeStore();
    await reconnect();
    expect(getSyncState()).toMatchObject({ subject: "deletion", code: "REVISION_CONFLICT" });

    await app.deleteStore(storeId);
    await advanceTime();
    expect(server.stores.size).toBe(0);
  });

  it("proceeds if only the version changed, and drops the store's queued notes", async () => {
    const photoPath = server.addPhoto(storeId);
    server.addNote(storeId, user, "Call first.");
    await reconnect();
    setNetworkConnected(false);
    await app.saveStore({ storeId, name: "Mine", removedPhotoIds: [getPhotoId(photoPath)] });
    await app.runtime.draftQueue.addNote(app.findStore(storeId), "Closed down.");
    await app.deleteStore(storeId);
    server.markUpdateSeen(storeId);
    await reconnect();

    expect(server.stores.size).toBe(0);
    expect(fakeAsyncStorage.findKeys("Drafts/")).toEqual([]);
  });

  it("reports that a transferred store was not deleted", async () => {
    await app.deleteStore(storeId);
    server.transferStore(storeId, server.addUser());
    await reconnect();

    expect(getSyncState()).toMatchObject({ subject: "deletion", code: "NOT_FOUND" });
  });

  it("uploads the earlier edit when the user keeps the store", async () => {
    await app.saveStore({ storeId, name: "Mine" });
    await app.deleteStore(storeId);
    await app.runtime.draftQueue.cancelDeletion(storeId);
    await reconnect();

    expect(getServerStore().name).toBe("Mine");
  });

  it("keeps the values readable when the user keeps a store whose deletion has arrived", async () => {
    const releaseResponse = server.delayResponse("DELETE /stores/:id");
    await app.deleteStore(storeId);
    await reconnect();
    await app.runtime.draftQueue.cancelDeletion(storeId);
    releaseResponse();
    await advanceTime();

    expect(app.findStore(storeId)).toMatchObject({
      ...createStoreFields(),
      syncState: { subject: "edit", code: "NOT_FOUND" },
    });
  });
});
