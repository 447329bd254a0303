import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, rm, utimes, writeFile } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import { HOUR_MS } from "@awning/contract";
import { expect, it, onTestFinished } from "vitest";
import { FILE_ID_COLUMNS } from "../src/file-storage/file-references";
import { deleteOrphanedFiles } from "../src/file-storage/orphaned-files";
import { createServer } from "../src/server";
import { waitForAssertion } from "./support/assertions";
import { listUploadedFileNames, queryRows } from "./support/records";
import { setUpTestServer } from "./support/shared-server";
import { findFreePort } from "./support/test-environment";
import { startTestServer } from "./support/test-server";

const { server, salesperson, approver } = setUpTestServer();

function setFileAge(filePath, ageDays) {
  const modificationTime = new Date(Date.now() - ageDays * 24 * HOUR_MS);
  return utimes(filePath, modificationTime, modificationTime);
}

async function writeOldFile(filePath, ageDays = 30.1) {
  await mkdir(dirname(filePath), { recursive: true });
  await writeFile(filePath, "");
  await setFileAge(filePath, ageDays);
}

function getMarkerPath(fileId) {
  return join(server.services.fileStorage.markerDirectory, fileId);
}

async function createExpiredOrphan({ services: { fileStorage } }) {
  const fileId = await fileStorage.writeFile(Buffer.from("orphan"));
  await writeOldFile(getMarkerPath(fileId));
  return { fileId, filePath: fileStorage.getFilePath(fileId) };
}

it("deletes an expired orphan and keeps photos, snapshot photos, avatars and PDFs", async () => {
  const { fileStorage } = server.services;
  const store = await salesperson.api.createStore();
  const snapshotPhoto = await salesperson.api.addPhoto(store.id);
  await approver.api.decideApplication(await salesperson.api.submitStore(store.id), "returned");
  await salesperson.api.delete(snapshotPhoto.path);
  await salesperson.api.addPhoto(store.id);
  await server.createUser({ avatar_file_id: await fileStorage.writeFile(Buffer.from("avatar")) });
  const article = { category: "Policy", title: "Fees", search_text: "fees", kind: "pdf" };
  const pdfFileId = await fileStorage.writeFile(Buffer.from("%PDF-1.7"));
  await server.database
    .insertInto("articles")
    .values({ ...article, file_id: pdfFileId })
    .execute();
  const referencedFileIds = await listUploadedFileNames(server);
  for (const fileId of referencedFileIds) await writeOldFile(getMarkerPath(fileId));
  await createExpiredOrphan(server);

  await deleteOrphanedFiles(server.services);
  expect(await listUploadedFileNames(server)).toEqual(referencedFileIds);
});

it("keeps an old file for 30 days from when it first has no row", async () => {
  const { fileStorage } = server.services;
  const fileId = await fileStorage.writeFile(Buffer.from("upload"));
  const filePath = fileStorage.getFilePath(fileId);
  await setFileAge(filePath, 400);
  await deleteOrphanedFiles(server.services);
  expect(existsSync(filePath)).toBe(true);
  for (const ageDays of [29.9, 30.1]) {
    await setFileAge(getMarkerPath(fileId), ageDays);
    await deleteOrphanedFiles(server.services);
    expect(existsSync(filePath)).toBe(ageDays < 30);
  }
});

it("serves a photo whose row returns, and restarts its 30 days", async () => {
  const { id, path } = await salesperson.api.addPhoto((await salesperson.api.createStore()).id);
  const deleteRow = server.database.deleteFrom("photos").where("id", "=", id).returningAll();
  for (let restoreCount = 0; restoreCount < 2; restoreCount++) {
    const row = await deleteRow.executeTakeFirstOrThrow();
    await deleteOrphanedFiles(server.services);
    await server.database.insertInto("photos").values(row).execute();
    expect((await salesperson.api.get(path)).status).toBe(200);
    await setFileAge(getMarkerPath(row.file_id), 31);
    await deleteOrphanedFiles(server.services);
  }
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
  for (const path of foreignPaths) {
    await writeOldFile(path);
    await writeOldFile(getMarkerPath(basename(path)));
  }
  await deleteOrphanedFiles(server.services);
  expect([filePath, ...foreignPaths].filter((path) => existsSync(path))).toEqual(foreignPaths);
});

it("keeps the files of another database, and its own after a restore recreates the tables", async () => {
  const otherServer = await startTestServer({
    variables: { UPLOAD_DIRECTORY: server.services.settings.uploadDirectory },
  });
  onTestFinished(otherServer.close);
  const { filePath } = await createExpiredOrphan(server);
  onTestFinished(() => rm(filePath));
  await deleteOrphanedFiles(otherServer.services);
  expect(existsSync(filePath)).toBe(true);

  await queryRows(
    otherServer.database,
    "alter table photos rename to previous_photos; create table photos (like previous_photos)",
  );
  const otherFile = await createExpiredOrphan(otherServer);
  await deleteOrphanedFiles(otherServer.services);
  expect(existsSync(otherFile.filePath)).toBe(true);
});

it("deletes several batches when three runs overlap", async () => {
  const { fileStorage } = server.services;
  const initialFileNames = await listUploadedFileNames(server);
  const { fileId } = await createExpiredOrphan(server);
  for (let index = 0; index < 1100; index++) {
    const orphanId = randomUUID().slice(0, 8) + fileId.slice(8);
    await writeOldFile(fileStorage.getFilePath(orphanId));
    await writeOldFile(getMarkerPath(orphanId));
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
