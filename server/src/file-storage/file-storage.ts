import { randomUUID } from "node:crypto";
import {
  access,
  constants,
  mkdir,
  open,
  opendir,
  readFile,
  rm,
  stat,
  writeFile,
} from "node:fs/promises";
import { dirname, join } from "node:path";
import { createNotFoundError } from "../api-error";
import { StartupError } from "../startup-error";

/** The length of a UUID's last group of hexadecimal digits. */
export const FINGERPRINT_LENGTH = 12;
const SHARD_NAME_PATTERN = /^[\da-f]{2}$/;
const FILE_ID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

function ignoreMissingFile(error: unknown): null {
  if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
  throw error;
}

async function flushDirectory(directory: string): Promise<void> {
  // Windows cannot open a directory for fsync.
  if (process.platform === "win32") return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export async function prepareUploadDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o750 });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new StartupError(
      `UPLOAD_DIRECTORY must be a writable directory: ${(error as Error).message}`,
    );
  }
}

/** Immutable files under server-generated ids. Write a file before the row that refers to it. */
export class FileStorage {
  /** Each new id ends with `databaseFingerprint`, so that no other database's cleanup deletes it. */
  constructor(
    readonly rootDirectory: string,
    private readonly databaseFingerprint: string,
  ) {}

  getFilePath(fileId: string): string {
    return join(this.rootDirectory, fileId.slice(0, 2), fileId);
  }

  /** Returns the new file's id once the content is durable. */
  async writeFile(content: Uint8Array): Promise<string> {
    const fileId = randomUUID().slice(0, -FINGERPRINT_LENGTH) + this.databaseFingerprint;
    const filePath = this.getFilePath(fileId);
    const createdDirectory = await mkdir(dirname(filePath), { recursive: true });
    if (createdDirectory) await flushDirectory(this.rootDirectory);
    await writeFile(filePath, content, { flush: true });
    await flushDirectory(dirname(filePath));
    return fileId;
  }

  /** Throws NOT_FOUND if the file was deleted after its row was read. */
  async readFile(fileId: string): Promise<Buffer> {
    const content = await readFile(this.getFilePath(fileId)).catch(ignoreMissingFile);
    if (!content) throw createNotFoundError(`fileId ${fileId}`);
    return content;
  }

  /** Throws NOT_FOUND if the file was deleted after its row was read. */
  async getSizeBytes(fileId: string): Promise<number> {
    const stats = await stat(this.getFilePath(fileId)).catch(ignoreMissingFile);
    if (!stats) throw createNotFoundError(`fileId ${fileId}`);
    return stats.size;
  }

  /** Returns null if the file does not exist. */
  async getModificationTimeMs(fileId: string): Promise<number | null> {
    return (await stat(this.getFilePath(fileId)).catch(ignoreMissingFile))?.mtimeMs ?? null;
  }

  /** Streams the stored ids in batches. It skips every entry that `writeFile` could not have made. */
  async *listFileIds(batchSize: number): AsyncGenerator<string[]> {
    const fileIds: string[] = [];
    for await (const shard of await opendir(this.rootDirectory)) {
      if (!shard.isDirectory() || !SHARD_NAME_PATTERN.test(shard.name)) continue;
      for await (const entry of await opendir(join(this.rootDirectory, shard.name))) {
        const { name } = entry;
        if (!entry.isFile() || !FILE_ID_PATTERN.test(name) || !name.startsWith(shard.name))
          continue;
        if (fileIds.push(name) === batchSize) yield fileIds.splice(0);
      }
    }
    if (fileIds.length > 0) yield fileIds;
  }

  async deleteFiles(fileIds: string[]): Promise<void> {
    await Promise.all(fileIds.map((fileId) => rm(this.getFilePath(fileId), { force: true })));
  }
}
