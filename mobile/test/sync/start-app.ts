import { randomUUID } from "node:crypto";
import { pickStoreFields, profileSchema } from "@awning/contract";
import { EMPTY_STORE_MARKS, storeMarksQueryOptions } from "../../src/sync/drafts/store-marks";
import { openFormSession } from "../../src/sync/drafts/form-session";
import { createListItems } from "../../src/sync/drafts/store-view";
import { startErrorUpload } from "../../src/sync/error-upload";
import { createSessionManager } from "../../src/sync/session-manager";
import { setNetworkConnected } from "../support/fake-device";
import { createPickedPhoto, setPickedPhotos } from "../support/fake-photos";
import { createFakeServer, createStoreFields } from "../support/fake-server";
import { createMemoryAdapters } from "../support/memory-adapters";
import { resetNativeFakes, resetProcessState } from "../support/reset-native-fakes";

let stopApp = () => {};
afterEach(() => stopApp());

export function advanceTime(durationMs = 1_000) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Runs the sync layer without React, signed in as a new user. `seedServer` runs before sign-in. */
export async function startApp(seedServer = undefined) {
  stopApp();
  jest.clearAllTimers();
  resetNativeFakes();
  const server = createFakeServer();
  const user = server.addUser();
  const adapters = createMemoryAdapters();
  let sessionManager;

  const app = {
    adapters,
    get runtime() {
      return sessionManager.runtimeState.getState();
    },
    stopApp: () => stopApp(),
    async restartApp() {
      stopApp();
      resetProcessState();
      sessionManager = createSessionManager(adapters);
      const stopFunctions = [startErrorUpload(adapters), sessionManager.start()];
      stopApp = () => stopFunctions.forEach((stopTask) => stopTask());
      await advanceTime(0);
    },
    signIn: (account) =>
      sessionManager.startSession({
        token: server.createSession(account),
        user: profileSchema.parse(account),
      }),
    signOut: () => sessionManager.signOut(),

    /** Returns what `useOwnStores` would. */
    listStores() {
      const { queryClient, replica, queuedDrafts, draftQueue, initialProfile } = app.runtime;
      const { summaryById, syncedAt } = replica.state.getState();
      return createListItems(syncedAt === null ? [] : [...summaryById.values()], {
        owner: initialProfile,
        draftByStoreId: queuedDrafts.state.getState(),
        uploadingStoreId: draftQueue.uploadingStoreIdState.getState(),
        isListLoaded: syncedAt !== null,
        marks:
          queryClient.getQueryCache().build(queryClient, storeMarksQueryOptions).state.data ??
          EMPTY_STORE_MARKS,
      });
    },
    findStore: (storeId) => app.listStores().find(({ id }) => id === storeId),
    openForm: (storeId) => openFormSession(app.runtime, storeId, app.findStore(storeId) ?? null),

    /** Fills in and saves the form of an existing or a new store. Returns the store's id. */
    async saveStore({
      storeId = randomUUID(),
      photoCount = 0,
      removedPhotoIds = [],
      ...changes
    } = {}) {
      const form = app.openForm(storeId);
      for (const photoId of removedPhotoIds) await form.removePhoto(photoId);
      if (photoCount > 0) {
        setPickedPhotos(Array.from({ length: photoCount }, () => createPickedPhoto()));
        await form.addPhotos("library", photoCount);
      }
      const fields = pickStoreFields({
        ...createStoreFields(),
        ...app.findStore(storeId),
        ...changes,
      });
      form.autosaveValues({ ...fields, licenceNo: fields.licenceNo ?? "" });
      await form.saveStore(fields);
      return storeId;
    },
    deleteStore: (storeId) => app.runtime.draftQueue.deleteStore(app.findStore(storeId)),
  };

  const seedResult = seedServer?.(server, user);
  await app.restartApp();
  await app.signIn(user);
  await advanceTime();
  server.clearRequests();
  return { app, server, user, ...seedResult };
}

/** Lets pending writes finish first. */
export async function restartOffline(app) {
  await advanceTime();
  setNetworkConnected(false);
  await app.restartApp();
}

export function seedStores(storeCount: number, overrides = {}) {
  return (server, user) => ({
    storeIds: Array.from({ length: storeCount }, () => server.addStore(user, overrides).id),
  });
}

export function seedOneStore(server, user) {
  return { storeId: server.addStore(user).id };
}
