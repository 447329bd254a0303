import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, utimes, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { createArticle } from "../src/articles/operations";
import {
  deleteOrphanedFiles,
  FILE_ID_COLUMNS,
  ORPHAN_GRACE_PERIOD_MS,
} from "../src/file-storage/orphaned-files";
import { createServer } from "../src/server";
import { waitForAssertion } from "./support/assertions";
import { listUploadedFileNames, queryRows } from "./support/records";
import { setUpTestServer } from "./support/shared-server";
import { findFreePort } from "./support/test-environment";
import { startTestServer } from "./support/test-server";

const { server, salesperson, approver } = setUpTestServer();

function expireFile(filePath) {
  const modificationTime = new Date(Date.now() - ORPHAN_GRACE_PERIOD_MS - 60_000);
  return utimes(filePath, modificationTime, modificationTime);
}

async function writeExpiredFile(filePath) {
  await mkdir(dirname(filePath), { recursive: true });
  await writeFile(filePath, "");
  await expireFile(filePath);
}

async function createExpiredOrphan({ services: { fileStorage } }) {
  const fileId = await fileStorage.writeFile(Buffer.from("orphan"));
  const filePath = fileStorage.getFilePath(fileId);
  await expireFile(filePath);
  return { fileId, filePath };
}

it("deletes an expired orphan and keeps photos, snapshot photos, avatars and PDFs", async () => {
  const { fileStorage } = server.services;
  const store = await salesperson.api.createStore();
  const snapshotPhoto = await salesperson.api.addPhoto(store.id);
  await approver.api.decideApplication(await salesperson.api.submitStore(store.id), "returned");
  await salesperson.api.delete(snapshotPhoto.path);
  await salesperson.api.addPhoto(store.id);
  await server.createUser({ avatar_file_id: await fileStorage.writeFile(Buffer.from("avatar")) });
  const file = Buffer.from("%PDF-1.7");
  await createArticle(server.services, { category: "Policy", title: "Fees", kind: "pdf", file });
  const referencedFileIds = await listUploadedFileNames(server);
  for (const fileId of referencedFileIds) await expireFile(fileStorage.getFilePath(fileId));
  await createExpiredOrphan(server);

  await deleteOrphanedFiles(server.services);
  expect(await listUploadedFileNames(server)).toEqual(referencedFileIds);
});

it("keeps a file without a row during the grace period", async () => {
  const fileId = await server.services.fileStorage.writeFile(Buffer.from("upload"));
  await deleteOrphanedFiles(server.services);
  expect(await listUploadedFileNames(server)).toContain(fileId);
});

it("keeps files that the server did not write", async () => {
  const { fileStorage } = server.services;
  const { fileId, filePath } = await createExpiredOrphan(server);
  const foreignPaths = [
    join(fileStorage.rootDirectory, "notes.txt"),
    join(fileStorage.rootDirectory, fileId),
    join(fileStorage.rootDirectory, "backup", fileId),
    `${filePath}.bak`,
    fileStorage.getFilePath(randomUUID()),
  ];
  await Promise.all(foreignPaths.map(writeExpiredFile));
  await deleteOrphanedFiles(server.services);
  expect([filePath, ...foreignPaths].filter((path) => existsSync(path))).toEqual(foreignPaths);
});

it("keeps the files of another database, and its own after a restore recreates the tables", async () => {
  const otherServer = await startTestServer({
    variables: { UPLOAD_DIRECTORY: server.services.settings.uploadDirectory },
  });
  onTestFinished(otherServer.close);
  const { filePath } = await createExpiredOrphan(server);
  await deleteOrphanedFiles(otherServer.services);
  expect(existsSync(filePath)).toBe(true);

  await queryRows(
    otherServer.database,
    "alter table photos rename to previous_photos; create table photos (like previous_photos)",
  );
  const otherFile = await createExpiredOrphan(otherServer);
  await deleteOrphanedFiles(otherServer.services);
  await deleteOrphanedFiles(server.services);
  expect([existsSync(filePath), existsSync(otherFile.filePath)]).toEqual([false, true]);
});

it("deletes several batches when three runs overlap", async () => {
  const { fileStorage } = server.services;
  const initialFileNames = await listUploadedFileNames(server);
  const { fileId } = await createExpiredOrphan(server);
  for (let index = 0; index < 1100; index++) {
    await writeExpiredFile(fileStorage.getFilePath(randomUUID().slice(0, 8) + fileId.slice(8)));
  }
  await Promise.all([1, 2, 3].map(() => deleteOrphanedFiles(server.services)));
  expect(await listUploadedFileNames(server)).toEqual(initialFileNames);
});

it("stops when aborted, and runs again when a server starts", async () => {
  const { filePath } = await createExpiredOrphan(server);
  await deleteOrphanedFiles(server.services, AbortSignal.abort());
  expect(existsSync(filePath)).toBe(true);

  const instance = await createServer({ ...server.services.settings, port: await findFreePort() });
  onTestFinished(instance.close);
  await instance.listen();
  await waitForAssertion(() => expect(existsSync(filePath)).toBe(false));
});

it("checks every column of the schema that holds a file id", async () => {
  const columns = await queryRows(
    server.database,
    `select table_name as table, column_name as column from information_schema.columns
     where table_schema = 'public' and column_name like '%file_id' order by 1, 2`,
  );
  expect(FILE_ID_COLUMNS).toEqual(columns);
});
