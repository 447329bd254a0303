import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { expectError, expectInvalidFields, waitForAssertion } from "./support/assertions";
import { listUploadedFileNames, readServerState } from "./support/records";
import { setUpTestServer } from "./support/shared-server";

const { server, salesperson, teammate, leader, approver, secondApprover } = setUpTestServer();

async function createStoreWithPhoto() {
  const { id: storeId } = await salesperson.api.createStore();
  return { storeId, photo: await salesperson.api.addPhoto(storeId) };
}

it("keeps nine photos in upload order, refuses a tenth and accepts a repeat", async () => {
  const { api } = salesperson;
  const { id: storeId } = await api.createStore();
  const photoIds = Array.from({ length: 9 }, () => randomUUID());
  for (const id of photoIds) expect((await api.uploadPhoto(storeId, { id })).status).toBe(201);
  const photoPaths = photoIds.map((id) => `/stores/${storeId}/photos/${id}`);
  expect(await api.getStore(storeId)).toMatchObject({ photoPaths, photoCount: 9, revision: 1 });

  const initialState = await readServerState(server);
  expectError(await api.uploadPhoto(storeId), "PHOTO_LIMIT_EXCEEDED");
  const body = { id: photoIds[3], path: photoPaths[3] };
  expect(await api.uploadPhoto(storeId, body)).toMatchObject({ status: 200, body });
  expect(await readServerState(server)).toEqual(initialState);
});

it("leaves no row or file after a refused upload or removal", async () => {
  const { storeId, photo } = await createStoreWithPhoto();
  const otherStore = await teammate.api.createStore();
  await salesperson.api.submitStore(storeId);
  const initialState = await readServerState(server);
  for (const [{ api }, code] of [
    [teammate, "NOT_FOUND"],
    [leader, "FORBIDDEN"],
    [approver, "FORBIDDEN"],
    [salesperson, "APPLICATION_PENDING"],
  ]) {
    expectError(await api.uploadPhoto(storeId), code);
    expectError(await api.delete(photo.path), code);
  }
  expectError(await teammate.api.uploadPhoto(otherStore.id, photo), "ID_CONFLICT");
  const mismatchedPath = `/stores/${otherStore.id}/photos/${photo.id}`;
  expectError(await leader.api.get(mismatchedPath), "NOT_FOUND");
  await teammate.api.delete(mismatchedPath);
  const form = new FormData();
  form.set("file", "text");
  expectInvalidFields(await teammate.api.post(`/stores/${storeId}/photos`, form), "id", "file");
  expect(await readServerState(server)).toEqual(initialState);
});

it("deletes the files of a removed photo and of a deleted store", async () => {
  const initialFileNames = await listUploadedFileNames(server);
  const { storeId, photo } = await createStoreWithPhoto();
  await salesperson.api.addPhoto(storeId);
  expect((await salesperson.api.delete(photo.path)).status).toBe(204);
  expect((await salesperson.api.delete(photo.path)).status).toBe(204);
  expectError(await salesperson.api.get(photo.path), "NOT_FOUND");
  await salesperson.api.delete(`/stores/${storeId}`);
  await waitForAssertion(async () =>
    expect(await listUploadedFileNames(server)).toEqual(initialFileNames),
  );
});

it("only detaches a snapshot's photo, and shows the approver no later one", async () => {
  const { storeId, photo } = await createStoreWithPhoto();
  await approver.api.decideApplication(await salesperson.api.submitStore(storeId), "returned");
  await salesperson.api.delete(photo.path);
  const laterPhoto = await salesperson.api.addPhoto(storeId);
  expect((await salesperson.api.getStore(storeId)).photoPaths).toEqual([laterPhoto.path]);
  for (const { api } of [salesperson, leader, approver]) {
    const { headers } = await api.get(photo.path);
    expect(headers.get("content-type")).toBe("image/jpeg");
    expect(headers.get("cache-control")).toMatch(/^private, /);
  }
  expectError(await secondApprover.api.get(photo.path), "NOT_FOUND");
  expectError(await approver.api.get(laterPhoto.path), "NOT_FOUND");
});
