import { getDisplayStatus, getPhotoId, getStoreStage, pickStoreFields } from "@awning/contract";
import fc from "fast-check";
import { expect, it } from "vitest";
import { expectError } from "./support/assertions";
import { createDecidedApplication, listIds } from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { salesperson, leader, approver } = setUpTestServer();

function postRestore(user, { id, revision }) {
  return user.api.post(`/stores/${id}/restore`, { revision });
}

function getContent(store) {
  return { ...pickStoreFields(store), photoPaths: store.photoPaths };
}

it("records each edit after the approval, and counts the store as not submitted", async () => {
  const { api } = salesperson;
  const { id } = await api.createStore();
  await api.updateStore(id, { contactName: "Before Approval" });
  const { snapshot } = await approver.api.decideApplication(await api.submitStore(id), "approved");
  await api.updateStore(id, { name: "Sunset Bar" });
  const store = await api.updateStore(id, { licenceNo: "LIC-000077" });

  expect(store).toMatchObject({ approvedSnapshot: snapshot, hasUnapprovedChanges: true });
  expect(store.edits).toMatchObject([
    {
      actorName: "Lin Wei",
      changes: [{ field: "licenceNo", oldValue: null, newValue: "LIC-000077" }],
    },
    { changes: [{ field: "name", oldValue: "Sunrise Tea", newValue: "Sunset Bar" }] },
  ]);
  expect(await listIds(leader, "/stores?scope=team&stage=none")).toEqual([id]);
  expect(await listIds(leader, "/stores?scope=team&stage=approved")).toEqual([]);
  expect(await listIds(leader, "/stores?scope=team&application=approved")).toEqual([id]);
  expect((await leader.api.get("/stores/counts?scope=team")).body.countByStage).toMatchObject({
    none: 1,
    approved: 0,
  });
});

it("restores the approved fields and photos, also on a repeat", async () => {
  const { api } = salesperson;
  const { id } = await api.createStore();
  const cover = await api.addPhoto(id);
  const secondPhoto = await api.addPhoto(id);
  const { snapshot } = await approver.api.decideApplication(await api.submitStore(id), "approved");
  const newCover = await api.addPhoto(id, { replaces: cover.id });
  const editedStore = await api.updateStore(id, { name: "Sunset Bar" });
  expect(editedStore.photoPaths).toEqual([newCover.path, secondPhoto.path]);

  const { body: store } = await postRestore(salesperson, editedStore);
  expect(store).toMatchObject({ ...snapshot, hasUnapprovedChanges: false });
  expect(store.edits[0].changes).toEqual([
    { field: "name", oldValue: "Sunset Bar", newValue: "Sunrise Tea" },
  ]);
  expect(await postRestore(salesperson, editedStore)).toMatchObject({ status: 200, body: store });
  expect((await api.get(cover.path)).status).toBe(200);
  expectError(await api.get(newCover.path), "NOT_FOUND");
  expect(await listIds(salesperson, "/stores?q=sunrise")).toEqual([id]);
});

it("refuses to restore as a leader, without an approval, at a stale revision or while pending", async () => {
  const { api } = salesperson;
  expectError(await postRestore(salesperson, await api.createStore()), "STORE_NOT_APPROVED");
  const { storeId } = await createDecidedApplication(salesperson, approver, "approved");
  const staleStore = await api.updateStore(storeId, { name: "Sunset Bar" });
  const store = await api.updateStore(storeId, { name: "Sunset Grill" });
  expectError(await postRestore(leader, store), "FORBIDDEN");
  expectError(await postRestore(salesperson, staleStore), "REVISION_CONFLICT");
  await api.submitStore(storeId);
  expectError(await postRestore(salesperson, store), "APPLICATION_PENDING");
  expect((await api.getStore(storeId)).name).toBe("Sunset Grill");
});

it("replaces a photo in its position when the store has MAX_PHOTO_COUNT photos", async () => {
  const { api } = salesperson;
  const { id } = await api.createStore();
  await Promise.all(Array.from({ length: 9 }, () => api.addPhoto(id)));
  const { photoPaths } = await api.getStore(id);
  const replaces = getPhotoId(photoPaths[3]);
  const photo = await api.addPhoto(id, { replaces });
  expect((await api.uploadPhoto(id, { id: photo.id, replaces })).status).toBe(200);
  expect((await api.getStore(id)).photoPaths).toEqual(photoPaths.with(3, photo.path));
  expectError(await api.uploadPhoto(id, { replaces }), "PHOTO_LIMIT_EXCEEDED");
});

const COMMANDS = {
  editName: (store) =>
    salesperson.api.put("/stores", { ...store, name: store.name === "Tea" ? "Bar" : "Tea" }),
  editLicence: (store) =>
    salesperson.api.put("/stores", { ...store, licenceNo: store.licenceNo ? null : "L-1" }),
  addPhoto: ({ id }) => salesperson.api.uploadPhoto(id),
  replacePhoto: ({ id, photoPaths: [path] }) =>
    path && salesperson.api.uploadPhoto(id, { replaces: getPhotoId(path) }),
  removePhoto: ({ photoPaths: [path] }) => path && salesperson.api.delete(path),
  restoreStore: (store) => postRestore(salesperson, store),
  archiveStore: ({ id }) => salesperson.api.post(`/stores/${id}/archive`),
  submitStore: ({ id }) => salesperson.api.post(`/stores/${id}/applications`),
  ...Object.fromEntries(
    ["approved", "returned", "rejected", "withdrawn"].map((status) => [
      status,
      async (store) => {
        await COMMANDS.submitStore(store);
        const { latestApplication } = await salesperson.api.getStore(store.id);
        await (status === "withdrawn"
          ? salesperson.api.withdrawApplication(latestApplication)
          : approver.api.decideApplication(latestApplication, status));
      },
    ]),
  ),
};

it("displays a store as approved only if it equals its last approved snapshot", async () => {
  const commandName = fc.constantFrom("approved", ...Object.keys(COMMANDS));
  const displayStatuses = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(commandName, { minLength: 8, maxLength: 16 }), async (names) => {
      let store = await salesperson.api.createStore({ name: "Tea" });
      let approvedContent = null;
      for (const name of names) {
        const response = await COMMANDS[name](store);
        expect(response?.status ?? 200).toBeLessThan(500);
        if (name === "approved") approvedContent = getContent(store);
        store = await salesperson.api.getStore(store.id);

        const isEqual = JSON.stringify(getContent(store)) === JSON.stringify(approvedContent);
        expect(store.approvedSnapshot).toEqual(approvedContent);
        expect(store.hasUnapprovedChanges).toBe(approvedContent !== null && !isEqual);
        expect(getDisplayStatus(store) === "approved").toBe(
          isEqual && store.latestApplication.status === "approved",
        );
        expect(await listIds(salesperson, `/stores?stage=${getStoreStage(store)}`)).toContain(
          store.id,
        );
        displayStatuses.add(getDisplayStatus(store));
      }
    }),
    { seed: 20_270_108, numRuns: 20 },
  );
  expect([...displayStatuses]).toEqual(expect.arrayContaining(["approved", "edited"]));
});
