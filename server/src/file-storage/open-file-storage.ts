import { existsSync } from "node:fs";
import { access, constants, mkdir } from "node:fs/promises";
import type { Logger } from "pino";
import type { Database } from "../database/tables";
import type { Settings } from "../settings";
import { StartupError } from "../startup-error";
import { readDatabaseFingerprint, sampleFileIds } from "./file-references";
import { FileStorage } from "./file-storage";

const SAMPLE_SIZE = 100;

/** A few lost files must not stop the server. If most are missing, this is the wrong directory. */
async function assertFilesPresent(fileStorage: FileStorage, database: Database): Promise<void> {
  const fileIds = await sampleFileIds(database, SAMPLE_SIZE);
  const missingCount = fileIds.filter((id) => !existsSync(fileStorage.getFilePath(id))).length;
  if (missingCount <= fileIds.length / 2) return;
  throw new StartupError(
    `UPLOAD_DIRECTORY ${fileStorage.rootDirectory} lacks ${missingCount} of ${fileIds.length} sampled files of this database. Mount its volume, restore the files or correct the setting. If the files are lost, set ALLOW_MISSING_FILES=true.`,
  );
}

/** Checks and prepares UPLOAD_DIRECTORY. Throws a `StartupError` if it cannot be used. */
export async function openFileStorage(
  { uploadDirectory, allowsMissingFiles }: Settings,
  database: Database,
  logger: Logger,
): Promise<FileStorage> {
  const fileStorage = new FileStorage(
    uploadDirectory,
    await readDatabaseFingerprint(database),
    logger,
  );
  if (!allowsMissingFiles) await assertFilesPresent(fileStorage, database);
  try {
    await mkdir(fileStorage.markerDirectory, { recursive: true, mode: 0o750 });
    await access(uploadDirectory, constants.W_OK);
  } catch (error) {
    throw new StartupError(
      `UPLOAD_DIRECTORY must be a writable directory: ${(error as Error).message}`,
    );
  }
  return fileStorage;
}
