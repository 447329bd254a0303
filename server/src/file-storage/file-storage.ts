import { randomUUID } from "node:crypto";
import { access, constants, mkdir, open, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { createNotFoundError } from "../http/api-error";
import { StartupError } from "../startup-error";

async function flushDirectory(directory: string): Promise<void> {
  // Windows cannot open a directory for fsync.
  if (process.platform === "win32") return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Immutable files under server-generated ids. Write a file before the row that refers to it. */
export class FileStorage {
  constructor(readonly rootDirectory: string) {}

  async prepareDirectory(): Promise<void> {
    try {
      await mkdir(this.rootDirectory, { recursive: true, mode: 0o750 });
      await access(this.rootDirectory, constants.W_OK);
    } catch (error) {
      throw new StartupError(
        `UPLOAD_DIRECTORY must be a writable directory: ${(error as Error).message}`,
      );
    }
  }

  getFilePath(fileId: string): string {
    return join(this.rootDirectory, fileId.slice(0, 2), fileId);
  }

  /** Returns the new file's id once the content is durable. */
  async writeFile(content: Uint8Array): Promise<string> {
    const fileId = randomUUID();
    const filePath = this.getFilePath(fileId);
    const createdDirectory = await mkdir(dirname(filePath), { recursive: true });
    if (createdDirectory) await flushDirectory(this.rootDirectory);
    await writeFile(filePath, content, { flush: true });
    await flushDirectory(dirname(filePath));
    return fileId;
  }

  /** Throws NOT_FOUND if the file was deleted after its row was read. */
  async readFile(fileId: string): Promise<Buffer> {
    try {
      return await readFile(this.getFilePath(fileId));
    } catch (error) {
      const isMissing = (error as NodeJS.ErrnoException).code === "ENOENT";
      throw isMissing ? createNotFoundError(`fileId ${fileId}`) : error;
    }
  }

  async deleteFiles(fileIds: string[]): Promise<void> {
    await Promise.all(fileIds.map((fileId) => rm(this.getFilePath(fileId), { force: true })));
  }
}
