import { randomUUID } from "node:crypto";
import { getPhotoId, MAX_PHOTO_COUNT } from "@awning/contract";
import fc from "fast-check";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { setNetworkConnected } from "../support/fake-device";
import { createPickedPhoto, setPickedPhotos } from "../support/fake-photos";
import { createStoreFields } from "../support/fake-server";
import { assertCommands, createCommand, TRANSIENT_FAILURES } from "./commands";
import { advanceTime, startApp } from "./start-app";

const ROUTES = [
  "*",
  "POST /stores",
  "PUT /stores",
  "GET /stores/:id",
  "DELETE /stores/:id",
  "POST /stores/:id/notes",
  "POST /stores/:id/photos",
  "DELETE /stores/:id/photos/:photoId",
];

// Few names, so that an edit often restores an earlier value.
const formParameters = {
  name: fc.constantFrom("Alder", "Birch", "Cedar"),
  photoCount: fc.constantFrom(0, 0, 1, 2, 9),
};
const commandArbitrary = fc.oneof(
  createCommand("create", 3, formParameters),
  createCommand("edit", 8, {
    ...formParameters,
    storeIndex: fc.nat(3),
    removedIndexes: fc.array(fc.nat(8), { maxLength: 4 }),
    replacedIndexes: fc.array(fc.nat(2), { maxLength: 2 }),
  }),
  createCommand("addNote", 4, { storeIndex: fc.nat(3) }),
  createCommand("delete", 1, { storeIndex: fc.nat(3) }),
  createCommand("fail", 4, {
    route: fc.constantFrom(...ROUTES),
    failure: fc.constantFrom(...TRANSIENT_FAILURES),
  }),
  createCommand("setNetwork", 2, { isConnected: fc.constantFrom(true, true, false) }),
  createCommand("wait", 8, { durationMs: fc.constantFrom(0, 30, 80, 250, 4_000, 20_000) }),
  createCommand("restart", 2),
  createCommand("switchUser", 1),
);

/** Saves a form as the user would, and returns the store that the server must end up with. */
async function saveForm(
  app,
  store,
  { name, photoCount, removedIndexes = [], replacedIndexes = [] },
) {
  const form = app.openForm(store.id);
  const keptPhotoIds = store.photoIds.filter((_, index) => !removedIndexes.includes(index));
  for (const photoId of store.photoIds) {
    if (!keptPhotoIds.includes(photoId)) await form.removePhoto(photoId);
  }
  setPickedPhotos(Array.from({ length: photoCount }, () => createPickedPhoto()));
  await form.addPhotos("library", MAX_PHOTO_COUNT - keptPhotoIds.length);
  const listAddedIds = () =>
    (app.runtime.localDrafts.state.getState().get(store.id)?.photoChanges ?? [])
      .filter(({ kind }) => kind === "addPhoto")
      .map(({ photoId }) => photoId);
  const photoIds = [...keptPhotoIds, ...listAddedIds()];
  for (const index of replacedIndexes.filter((candidate) => candidate < photoIds.length)) {
    setPickedPhotos([createPickedPhoto()]);
    await form.replacePhoto("camera", photoIds[index]);
    photoIds[index] = listAddedIds().find((photoId) => !photoIds.includes(photoId));
  }
  form.autosaveValues(createStoreFields({ name, licenceNo: "" }));
  await form.saveStore(createStoreFields({ name }));
  return { ...store, name, photoIds };
}

function sortById(stores) {
  return [...stores].sort((left, right) => left.id.localeCompare(right.id));
}

async function runCommands(commands) {
  const { app, server, user } = await startApp();
  server.latencyMs = 50;
  const users = [user, server.addUser()];
  const expectedStores = new Map();
  const getOwnStores = () =>
    [...expectedStores.values()].filter(({ ownerId }) => ownerId === users[0].id);

  function selectListedStore(storeIndex) {
    const stores = getOwnStores().filter(({ id }) => app.findStore(id));
    return stores.at(-1 - (storeIndex % stores.length));
  }

  const handlers = {
    async create(command) {
      const store = { id: randomUUID(), ownerId: users[0].id, photoIds: [], noteTexts: [] };
      expectedStores.set(store.id, await saveForm(app, store, command));
    },
    async edit(command) {
      const store = selectListedStore(command.storeIndex);
      if (store) expectedStores.set(store.id, await saveForm(app, store, command));
    },
    async addNote({ storeIndex }) {
      const store = selectListedStore(storeIndex);
      if (!store) return;
      store.noteTexts.unshift(`Note ${store.noteTexts.length}`);
      await app.runtime.draftQueue.addNote(app.findStore(store.id), store.noteTexts[0]);
    },
    async delete({ storeIndex }) {
      const store = selectListedStore(storeIndex);
      if (expectedStores.delete(store?.id)) await app.deleteStore(store.id);
    },
    fail: ({ route, failure }) => server.failRequests(route, failure),
    setNetwork: ({ isConnected }) => setNetworkConnected(isConnected),
    wait: ({ durationMs }) => advanceTime(durationMs),
    restart: () => app.restartApp(),
    async switchUser() {
      await app.signOut();
      await app.signIn(users.reverse()[0]);
    },
  };

  for (const command of commands) {
    await handlers[command.kind](command);
    for (const { id, name } of app.listStores()) {
      expect(expectedStores.get(id)).toMatchObject({ name, ownerId: users[0].id });
    }
  }

  server.clearFailures();
  setNetworkConnected(true);
  for (let index = 0; index < users.length; index += 1) {
    await advanceTime(60_000);
    expect(sortById(app.listStores())).toMatchObject(
      sortById(getOwnStores()).map(({ id, name, photoIds }) => ({
        id,
        name,
        photoCount: photoIds.length,
      })),
    );
    await handlers.switchUser();
  }

  const serverStores = [...server.stores.values()].map(
    ({ id, ownerId, name, photoPaths, notes }) => ({
      id,
      ownerId,
      name,
      photoIds: photoPaths.map(getPhotoId),
      noteTexts: notes.map(({ text }) => text),
    }),
  );
  expect(sortById(serverStores)).toEqual(sortById(expectedStores.values()));
  expect(fakeAsyncStorage.findKeys("Drafts/")).toEqual([]);
  expect(await app.adapters.photoStorage.listFileNames()).toEqual([]);
}

it("leaves the server with exactly what each user last saved", async () => {
  await assertCommands(commandArbitrary, 100, runCommands);
});
