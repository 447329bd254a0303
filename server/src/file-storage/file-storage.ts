import { randomUUID } from "node:crypto";
import { access, mkdir, opendir, readFile, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Logger } from "pino";
import { createNotFoundError, createUnavailableError } from "../api-error";
import { flushDirectory, ignoreMissingFile } from "./file-system";

/** The length of a UUID's last group of hexadecimal digits. */
export const FINGERPRINT_LENGTH = 12;
const SHARD_NAME_PATTERN = /^[\da-f]{2}$/;
const FILE_ID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/** Immutable files under server-generated ids. Write a file before the row that refers to it. */
export class FileStorage {
  /** Created only at start-up, so it is absent if the volume has been unmounted since. */
  readonly stateDirectory: string;
  /** Holds one empty file per orphan, under the orphan's id. */
  readonly markerDirectory: string;

  /** Each new id ends with `databaseFingerprint`, so that no other database's cleanup deletes it. */
  constructor(
    readonly rootDirectory: string,
    private readonly databaseFingerprint: string,
    private readonly logger: Logger,
  ) {
    this.stateDirectory = join(rootDirectory, ".awning");
    this.markerDirectory = join(this.stateDirectory, "orphans");
  }

  getFilePath(fileId: string): string {
    return join(this.rootDirectory, fileId.slice(0, 2), fileId);
  }

  /** Returns the new file's id once the content is durable. A failure leaves no file. */
  async writeFile(content: Uint8Array): Promise<string> {
    const fileId = randomUUID().slice(0, -FINGERPRINT_LENGTH) + this.databaseFingerprint;
    const filePath = this.getFilePath(fileId);
    await access(this.stateDirectory).catch((cause: unknown) => {
      throw createUnavailableError("UPLOAD_DIRECTORY is not mounted", cause);
    });
    const createdDirectory = await mkdir(dirname(filePath), { recursive: true });
    if (createdDirectory) await flushDirectory(this.rootDirectory);
    try {
      await writeFile(filePath, content, { flush: true });
      await flushDirectory(dirname(filePath));
    } catch (error) {
      await this.deleteFiles([fileId]);
      throw error;
    }
    return fileId;
  }

  /** Writes all of `contents`, or none. Returns the ids in the same order. */
  async writeFiles<Contents extends Uint8Array[]>(
    ...contents: Contents
  ): Promise<{ [Index in keyof Contents]: string }> {
    const results = await Promise.allSettled(contents.map((content) => this.writeFile(content)));
    const fileIds = results.flatMap((result) =>
      result.status === "fulfilled" ? result.value : [],
    );
    const failure = results.find((result) => result.status === "rejected");
    if (!failure) return fileIds as { [Index in keyof Contents]: string };
    await this.deleteFiles(fileIds);
    throw failure.reason;
  }

  /** Throws NOT_FOUND if the file is missing. */
  async readFile(fileId: string): Promise<Buffer> {
    const content = await readFile(this.getFilePath(fileId)).catch(ignoreMissingFile);
    return content ?? this.reportMissingFile(fileId);
  }

  /** Throws NOT_FOUND if the file is missing. */
  async getSizeBytes(fileId: string): Promise<number> {
    const stats = await stat(this.getFilePath(fileId)).catch(ignoreMissingFile);
    return stats?.size ?? this.reportMissingFile(fileId);
  }

  private reportMissingFile(fileId: string): never {
    this.logger.error({ filePath: this.getFilePath(fileId) }, "File missing from UPLOAD_DIRECTORY");
    throw createNotFoundError(`fileId ${fileId}`);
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
