import { mkdtemp, opendir, rm, rmdir } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { HOUR_MS } from "@awning/contract";
import type { Logger } from "pino";
import { getAgeMs, ignoreMissingFile } from "./file-system";

const DIRECTORY_PREFIX = "awning-upload-";
const FILE_NAME = "file";
/** Far longer than the 5 minutes that Node allows for receiving a request. */
const MAX_TEMPORARY_FILE_AGE_MS = HOUR_MS;

/** Calls `callback` with an unused path that only this user can access, and then deletes the file. */
export async function runWithTemporaryFile<Result>(
  callback: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), DIRECTORY_PREFIX));
  try {
    return await callback(join(directory, FILE_NAME));
  } finally {
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Deletes the temporary files that a killed process left behind. */
export async function deleteOldTemporaryFiles(logger: Logger): Promise<void> {
  for await (const entry of await opendir(tmpdir())) {
    if (!entry.isDirectory() || !entry.name.startsWith(DIRECTORY_PREFIX)) continue;
    const directory = join(tmpdir(), entry.name);
    if (((await getAgeMs(directory)) ?? 0) < MAX_TEMPORARY_FILE_AGE_MS) continue;
    try {
      // Not recursive: a directory with any other content was not made by `runWithTemporaryFile`.
      await rm(join(directory, FILE_NAME), { force: true });
      await rmdir(directory).catch(ignoreMissingFile);
    } catch (error) {
      logger.warn({ directory, err: error }, "Temporary directory not deleted");
    }
  }
}
