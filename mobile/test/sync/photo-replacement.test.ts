import { getPhotoId } from "@awning/contract";
import { setNetworkConnected } from "../support/fake-device";
import { createPickedPhoto, fakeImagePicker, setPickedPhotos } from "../support/fake-photos";
import { advanceTime, startApp } from "./start-app";

const UPLOAD_ROUTE = "POST /stores/:id/photos";

let app;
let server;
let storeId;
let photoIds;

beforeEach(async () => {
  ({ app, server } = await startApp((fakeServer, user) => {
    storeId = fakeServer.addStore(user).id;
    photoIds = Array.from({ length: 9 }, () => getPhotoId(fakeServer.addPhoto(storeId)));
  }));
});

const getServerPhotoIds = () => server.stores.get(storeId).photoPaths.map(getPhotoId);
const getFormPhotoId = () =>
  app.runtime.localDrafts.state.getState().get(storeId).photoChanges.at(-1).photoId;

async function replaceAndSave(photoId) {
  setPickedPhotos([createPickedPhoto()]);
  await app.openForm(storeId).replacePhoto("camera", photoId);
  const newPhotoId = getFormPhotoId();
  await app.saveStore({ storeId });
  await advanceTime();
  return newPhotoId;
}

it("keeps the cover's position at the limit, and never sends a photo that was replaced offline", async () => {
  setNetworkConnected(false);
  const coverId = await replaceAndSave(await replaceAndSave(photoIds[0]));
  expect(app.findStore(storeId)).toMatchObject({
    photoCount: 9,
    coverPhotoPath: expect.stringContaining(coverId),
  });
  setNetworkConnected(true);
  await advanceTime();

  expect(getServerPhotoIds()).toEqual([coverId, ...photoIds.slice(1)]);
  expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
});

it("removes the original when its queued replacement is removed", async () => {
  setNetworkConnected(false);
  await app.saveStore({ storeId, removedPhotoIds: [await replaceAndSave(photoIds[0])] });
  setNetworkConnected(true);
  await advanceTime();

  expect(getServerPhotoIds()).toEqual(photoIds.slice(1));
});

it("shows no failure for a rejected photo that was replaced during its upload", async () => {
  server.failRequests(UPLOAD_ROUTE, "timeout");
  server.failRequests(UPLOAD_ROUTE, "UNSUPPORTED_MEDIA_TYPE");
  const coverId = await replaceAndSave(await replaceAndSave(photoIds[0]));
  await advanceTime(30_000);

  expect(getServerPhotoIds()).toEqual([coverId, ...photoIds.slice(1)]);
  expect(app.findStore(storeId).hasQueuedDraft).toBeUndefined();
});

it("completes a replacement after termination behind the camera", async () => {
  fakeImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  void app.openForm(storeId).replacePhoto("camera", photoIds[2]);
  await advanceTime(0);
  fakeImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [createPickedPhoto()] });
  await app.restartApp();
  const expectedIds = photoIds.with(2, getFormPhotoId());
  await app.saveStore({ storeId });
  await advanceTime();

  expect(getServerPhotoIds()).toEqual(expectedIds);
});
