import { mkdir, mkdtemp, readdir, rename, rm, utimes, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { HOUR_MS } from "@awning/contract";
import { afterEach, expect, it, onTestFinished, vi } from "vitest";
import { loadDevSettings } from "../../dev/server/settings";
import { createServer } from "../src/server";
import { expectError, expectSameMembers, waitForAssertion } from "./support/assertions";
import { setUpLogRecorder } from "./support/log-recorder";
import { listUploadedFileNames, queryRows } from "./support/records";
import { setUpTestServer } from "./support/shared-server";
import { findFreePort } from "./support/test-environment";

vi.mock("node:fs/promises", async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, writeFile: vi.fn(original.writeFile) };
});
const { writeFile: writeActualFile } = await vi.importActual("node:fs/promises");

const { logger, logEntries } = setUpLogRecorder("error");
const { server, salesperson } = setUpTestServer({
  createInstance: (settings) => createServer(settings, { logger }),
});

afterEach(() => {
  writeFile.mockReset();
  vi.unstubAllEnvs();
});

async function writeToFullDisk(file, content) {
  await writeActualFile(file, content.subarray(0, 10));
  throw Object.assign(new Error("no space left on device"), { code: "ENOSPC", syscall: "write" });
}

async function createStoreWithPhoto() {
  const { id: storeId } = await salesperson.api.createStore();
  return { storeId, photo: await salesperson.api.addPhoto(storeId) };
}

/** Leaves an empty mount point in place of the upload directory, for the rest of the test. */
async function unmountUploadDirectory() {
  const { uploadDirectory } = server.services.settings;
  const volumeDirectory = `${uploadDirectory}-volume`;
  await rename(uploadDirectory, volumeDirectory);
  await mkdir(uploadDirectory);
  onTestFinished(async () => {
    await rm(uploadDirectory, { recursive: true });
    await rename(volumeDirectory, uploadDirectory);
  });
}

async function createSecondServer(overrides = {}) {
  const settings = { ...server.services.settings, port: await findFreePort(), ...overrides };
  const instance = await createServer(settings, { logger });
  onTestFinished(instance.close);
  return instance;
}

it("refuses to start without the database's files, except with development settings", async () => {
  await createStoreWithPhoto();
  await unmountUploadDirectory();
  await expect(createSecondServer().then(() => "started")).rejects.toThrow(
    /^UPLOAD_DIRECTORY .* lacks/,
  );
  expect(await readdir(server.services.settings.uploadDirectory)).toEqual([]);

  const { allowsMissingFiles } = loadDevSettings(null).server;
  await createSecondServer({ allowsMissingFiles });
});

it("accepts no photo and fails /health when the volume is unmounted after start-up", async () => {
  const { storeId } = await createStoreWithPhoto();
  await unmountUploadDirectory();
  expectError(await salesperson.api.uploadPhoto(storeId), "DATABASE_UNAVAILABLE");
  expect((await server.api.get("/health")).status).toBe(503);
  expect(await listUploadedFileNames(server)).toEqual([]);
});

it("logs one missing file as an error, and still starts", async () => {
  const { photo } = await createStoreWithPhoto();
  const [row] = await queryRows(server.database, "select * from photos where id = $1", photo.id);
  const filePath = server.services.fileStorage.getFilePath(row.file_id);
  await rm(filePath);
  expectError(await salesperson.api.get(photo.path), "NOT_FOUND");
  expect(logEntries).toMatchObject([{ filePath, msg: "File missing from UPLOAD_DIRECTORY" }]);
  await createSecondServer();
});

it("leaves no file and fails /health while the disk is full", async () => {
  const { storeId } = await createStoreWithPhoto();
  const fileNames = await listUploadedFileNames(server);
  // First only one of the photo's two files fails, then both do.
  writeFile.mockImplementationOnce(writeToFullDisk);
  expectError(await salesperson.api.uploadPhoto(storeId), "DATABASE_UNAVAILABLE");
  writeFile.mockImplementation(writeToFullDisk);
  expectError(await salesperson.api.uploadPhoto(storeId), "DATABASE_UNAVAILABLE");
  expect(await listUploadedFileNames(server)).toEqual(fileNames);
  expect(await server.api.get("/health")).toMatchObject({
    status: 503,
    body: { message: "UPLOAD_DIRECTORY is not writable" },
  });
  expect((await salesperson.api.post(`/stores/${storeId}/applications`)).status).toBe(201);

  writeFile.mockReset();
  expect((await server.api.get("/health")).status).toBe(200);
  expect(await listUploadedFileNames(server)).toEqual(fileNames);
});

it("deletes the old temporary files of uploads at start-up, and no other file", async () => {
  const directory = await mkdtemp(join(tmpdir(), "awning-temporary-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  vi.stubEnv("TMPDIR", directory);
  for (const [directoryName, fileName, ageHours] of [
    ["awning-upload-killed", "file", 2],
    ["awning-upload-active", "file", 0],
    ["awning-upload-backup", "photo.jpg", 2],
    ["other-program", "file", 2],
  ]) {
    await mkdir(join(directory, directoryName));
    await writeFile(join(directory, directoryName, fileName), "");
    const time = new Date(Date.now() - ageHours * HOUR_MS);
    await utimes(join(directory, directoryName), time, time);
  }
  await (await createSecondServer()).listen();
  const expectedNames = ["awning-upload-active", "awning-upload-backup", "other-program"];
  await waitForAssertion(async () => expectSameMembers(await readdir(directory), expectedNames));
});
