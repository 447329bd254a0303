import { randomUUID } from "node:crypto";
import { fakeAsyncStorage } from "../support/fake-async-storage";
import { createPickedPhoto, setPickedPhotos } from "../support/fake-photos";
import { createStoreFields } from "../support/fake-server";
import { advanceTime, startApp } from "./start-app";

const FIELDS = createStoreFields({ licenceNo: "L-1" });

/** Calls `interruptWrite` in place of each write for which `isInterrupted(writeIndex)` is true. */
function interceptWrites(isInterrupted, interruptWrite) {
  let writeCount = 0;
  const spies = ["multiSet", "multiRemove", "removeItem"].map((methodName) => {
    const runWrite = fakeAsyncStorage[methodName].bind(fakeAsyncStorage);
    return jest
      .spyOn(fakeAsyncStorage, methodName)
      .mockImplementation((input) =>
        isInterrupted(writeCount++) ? interruptWrite() : runWrite(input),
      );
  });
  return () => {
    for (const spy of spies) spy.mockRestore();
    return writeCount;
  };
}

/** Saves a form, restarts, and saves it again if it is still unfinished. Returns the write count. */
async function saveWithInterruption(isInterrupted, interruptWrite) {
  const { app, server } = await startApp();
  const storeId = randomUUID();
  const form = app.openForm(storeId);
  form.autosaveValues(FIELDS);
  setPickedPhotos([createPickedPhoto(), createPickedPhoto()]);
  await form.addPhotos("library", 2);

  const restoreWrites = interceptWrites(isInterrupted, interruptWrite);
  form.saveStore(FIELDS).catch(() => {});
  await advanceTime(10_000);
  const writeCount = restoreWrites();
  await app.restartApp();
  await advanceTime();
  const resumedForm = app.openForm(storeId);
  if (app.runtime.localDrafts.state.getState().has(storeId))
    await resumedForm.saveStore(resumedForm.initialValues);
  await advanceTime();

  expect([...server.stores.values()]).toMatchObject([{ ...FIELDS, photoCount: 2, revision: 1 }]);
  expect(app.listStores()).toMatchObject([{ id: storeId, photoCount: 2 }]);
  expect(fakeAsyncStorage.findKeys("Drafts/")).toEqual([]);
  expect(await app.adapters.photoStorage.listFileNames()).toEqual([]);
  return writeCount;
}

const failWrite = () => Promise.reject(new Error("disk I/O error"));

it.each([
  ["the app is terminated at", Infinity, () => new Promise(() => {})],
  ["storage fails once at", 1, failWrite],
  ["storage fails from", Infinity, failWrite],
])("uploads a saved store once if %s any write", async (_, interruptionCount, interruptWrite) => {
  const writeCount = await saveWithInterruption(() => false);
  expect(writeCount).toBeGreaterThan(0);
  for (let firstIndex = 0; firstIndex < writeCount; firstIndex += 1) {
    const isInterrupted = (index) => index >= firstIndex && index < firstIndex + interruptionCount;
    await saveWithInterruption(isInterrupted, interruptWrite);
  }
});
