import { randomUUID } from "node:crypto";
import { getPhotoId, MAX_PHOTO_BYTES } from "@awning/contract";
import { StorageError } from "../../src/lib/storage-error";
import { setNetworkConnected } from "../support/fake-device";
import {
  createPickedPhoto,
  fakeImageManipulator,
  fakeImagePicker,
  setPhotoPermission,
  setPickedPhotos,
} from "../support/fake-photos";
import { createStoreFields } from "../support/fake-server";
import { advanceTime, seedOneStore, startApp } from "./start-app";

const UPLOAD_ROUTE = "POST /stores/:id/photos";

async function openNewForm() {
  const { app, server } = await startApp();
  const storeId = randomUUID();
  const getFileUris = () => [...app.runtime.photoFiles.uriState.getState().values()];
  const getLocalDraft = () => app.runtime.localDrafts.state.getState().get(storeId);
  return { app, server, storeId, form: app.openForm(storeId), getFileUris, getLocalDraft };
}

describe("picking", () => {
  it.each([
    [4000, 3000, "1600x1200.jpeg"],
    [3000, 4000, "1200x1600.jpeg"],
    [1600, 1600, "1600x1600.jpeg"],
    [9000, 2, "1600x1.jpeg"],
    [640, 480, "640x480.jpeg"],
  ])("stores a %i x %i photo as %s", async (width, height, expectedSuffix) => {
    const { form, getFileUris } = await openNewForm();
    // The picker reports the size before the EXIF rotation.
    setPickedPhotos([{ ...createPickedPhoto({ width, height }), width: height, height: width }]);
    await form.addPhotos("camera", 9);

    expect(getFileUris()).toEqual([expect.stringContaining(expectedSuffix)]);
  });

  it("reports a full disk, not an unreadable file, if a library photo cannot be written", async () => {
    const { form } = await openNewForm();
    const saveAsync = () => Promise.reject(new Error("No space left on device"));
    const image = { width: 640, height: 480, saveAsync, release() {} };
    jest
      .spyOn(fakeImageManipulator.ImageManipulator, "manipulate")
      .mockReturnValueOnce({ renderAsync: async () => image, release() {} });
    setPickedPhotos([createPickedPhoto()]);

    expect((await form.addPhotos("library", 9)).errors).toEqual([expect.any(StorageError)]);
  });

  it("keeps the alpha channel of a PNG for the server to flatten", async () => {
    const { form, getFileUris } = await openNewForm();
    setPickedPhotos([{ ...createPickedPhoto(), mimeType: "image/png" }]);
    await form.addPhotos("library", 9);

    expect(getFileUris()).toEqual([expect.stringContaining("1600x1200.webp")]);
  });

  it("skips oversized, unreadable and surplus photos, and says why", async () => {
    const { form, getLocalDraft } = await openNewForm();
    setPickedPhotos([
      createPickedPhoto({ fileSize: MAX_PHOTO_BYTES + 1 }),
      { uri: "file:///cache/notes.txt" },
      createPickedPhoto({ fileSize: MAX_PHOTO_BYTES }),
      createPickedPhoto(),
      createPickedPhoto(),
    ]);
    const { errors } = await form.addPhotos("library", 2);

    expect(errors.map(({ code }) => code)).toEqual([
      "PAYLOAD_TOO_LARGE",
      "UNSUPPORTED_MEDIA_TYPE",
      "PHOTO_LIMIT_EXCEEDED",
    ]);
    expect(getLocalDraft().photoChanges).toHaveLength(2);
  });

  it("compresses a camera shot that exceeds MAX_PHOTO_BYTES", async () => {
    const { form, getFileUris } = await openNewForm();
    setPickedPhotos([createPickedPhoto({ width: 6000, height: 4000, fileSize: 12_700_000 })]);

    expect((await form.addPhotos("camera", 9)).errors).toEqual([]);
    expect(getFileUris()).toEqual([expect.stringContaining("1600x1067.jpeg")]);
  });

  it("deletes the picker's copy of every photo, added or not", async () => {
    const { app, form } = await openNewForm();
    const deleteTemporaryFile = jest.spyOn(app.adapters.photoStorage, "deleteTemporaryFile");
    const fileSizes = [MAX_PHOTO_BYTES + 1, 1, 1];
    const photos = fileSizes.map((fileSize) => createPickedPhoto({ fileSize }));
    setPickedPhotos(photos);
    await form.addPhotos("library", 1);

    expect(deleteTemporaryFile.mock.calls).toEqual(photos.map(({ uri }) => [uri]));
  });

  it("reports the denied storage permission that the camera needs on Android 9", async () => {
    const { form, getLocalDraft } = await openNewForm();
    const error = Object.assign(new Error(), { code: "ERR_USER_REJECTED_PERMISSIONS" });
    fakeImagePicker.launchCameraAsync.mockRejectedValue(error);

    expect((await form.addPhotos("camera", 9)).isPermissionDenied).toBe(true);
    expect(getLocalDraft()).toBeUndefined();
  });

  it("reports denied camera access, and still saves", async () => {
    const { form, server, storeId } = await openNewForm();
    setPhotoPermission(false);
    expect(await form.addPhotos("camera", 9)).toEqual({
      isPermissionDenied: true,
      errors: [],
    });
    await form.saveStore(createStoreFields());
    await advanceTime();

    expect(server.stores.has(storeId)).toBe(true);
  });

  it("opens one picker for a double tap, and leaves no draft when it is cancelled", async () => {
    const { form, getLocalDraft } = await openNewForm();
    await Promise.all([form.addPhotos("camera", 9), form.addPhotos("camera", 9)]);

    expect(fakeImagePicker.launchCameraAsync).toHaveBeenCalledTimes(1);
    expect(getLocalDraft()).toBeUndefined();
  });

  it("includes the photos that are still being compressed when Save is pressed", async () => {
    const { form, server, storeId } = await openNewForm();
    setPickedPhotos([createPickedPhoto(), createPickedPhoto()]);
    await Promise.all([form.addPhotos("library", 9), form.saveStore(createStoreFields())]);
    await advanceTime();

    expect(server.stores.get(storeId).photoCount).toBe(2);
  });

  it("restores the form and the photo after termination behind the camera", async () => {
    const { app, form, getLocalDraft } = await openNewForm();
    fakeImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
    form.autosaveValues({ ...form.initialValues, name: "Basement Mart" });
    void form.addPhotos("camera", 9);
    await advanceTime(0);
    fakeImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [createPickedPhoto()] });
    await app.restartApp();

    expect(getLocalDraft()).toMatchObject({
      fieldChanges: { name: { value: "Basement Mart" } },
      photoChanges: [{ kind: "addPhoto" }],
      pickerRequest: null,
    });
  });

  it("reports a photo that cannot be stored, and adds the rest of the selection", async () => {
    const { app, form, getLocalDraft } = await openNewForm();
    jest.spyOn(app.adapters.photoStorage, "saveFile").mockRejectedValueOnce(new Error("ENOSPC"));
    setPickedPhotos([createPickedPhoto(), createPickedPhoto()]);

    expect((await form.addPhotos("library", 9)).errors).toMatchObject([{ name: "StorageError" }]);
    expect(getLocalDraft().photoChanges).toHaveLength(1);
  });

  it("deletes the files of removed photos, discarded forms and interrupted imports", async () => {
    const { app, form, getLocalDraft } = await openNewForm();
    const { listFileNames } = app.adapters.photoStorage;
    setPickedPhotos([createPickedPhoto(), createPickedPhoto()]);
    await form.addPhotos("library", 9);
    await form.removePhoto(getLocalDraft().photoChanges[0].photoId);
    expect(await listFileNames()).toHaveLength(1);
    await form.discardChanges();
    expect(await listFileNames()).toEqual([]);

    await app.runtime.photoFiles.savePhoto(randomUUID(), "file:///cache/orphan.jpg");
    await app.restartApp();
    expect(await listFileNames()).toEqual([]);
  });
});

describe("uploading", () => {
  it("shows progress, and resumes after a restart without sending a photo again", async () => {
    const { app, server } = await startApp();
    server.failRequests(UPLOAD_ROUTE, "timeout", { skipCount: 4 });
    const storeId = await app.saveStore({ photoCount: 9 });
    await advanceTime();
    expect(app.findStore(storeId).syncState).toMatchObject({
      kind: "uploading",
      uploadedPhotoCount: 4,
      totalPhotoCount: 9,
    });

    await app.restartApp();
    await advanceTime();
    expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(10);
    expect(server.stores.get(storeId).photoCount).toBe(9);
  });

  it.each([
    ["retryPhoto", 9, 10],
    ["removePhoto", 8, 9],
  ])(
    "continues past a rejected photo, which %s then resolves",
    async (operationName, expectedPhotoCount, expectedRequestCount) => {
      const { app, server } = await startApp();
      server.failRequests(UPLOAD_ROUTE, "UNSUPPORTED_MEDIA_TYPE", { skipCount: 3 });
      const storeId = await app.saveStore({ photoCount: 9 });
      await advanceTime();
      const { syncState } = app.findStore(storeId);
      expect(syncState).toMatchObject({ subject: "photos", uploadedPhotoCount: 8 });

      await app.runtime.draftQueue[operationName](storeId, syncState.failedPhotos[0].path);
      await advanceTime();
      expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(expectedRequestCount);
      expect(app.findStore(storeId)).toMatchObject({
        photoCount: expectedPhotoCount,
        syncState: { kind: "readyToSubmit" },
      });
    },
  );

  it("replaces a photo at the limit, although both responses are lost", async () => {
    const { app, server, storeId } = await startApp(seedOneStore);
    const [removedPath] = Array.from({ length: 9 }, () => server.addPhoto(storeId));
    server.failRequests(UPLOAD_ROUTE, "lostResponse");
    server.failRequests("DELETE /stores/:id/photos/:photoId", "lostResponse");
    await app.saveStore({ storeId, photoCount: 1, removedPhotoIds: [getPhotoId(removedPath)] });
    await advanceTime(10_000);

    expect(server.stores.get(storeId).photoPaths).not.toContain(removedPath);
    expect(app.findStore(storeId)).toMatchObject({
      photoCount: 9,
      syncState: { kind: "readyToSubmit" },
    });
  });

  it("fails only the photo whose file is missing", async () => {
    const { app } = await startApp();
    const { photoStorage } = app.adapters;
    setNetworkConnected(false);
    const storeId = await app.saveStore({ photoCount: 2 });
    await photoStorage.deleteFile((await photoStorage.listFileNames())[0]);
    setNetworkConnected(true);
    await advanceTime();

    expect(app.findStore(storeId).syncState).toMatchObject({
      code: "PHOTO_FILE_MISSING",
      uploadedPhotoCount: 1,
    });
  });
});
