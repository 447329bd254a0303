import { randomBytes, randomUUID } from "node:crypto";
import { lstat, open, unlink, writeFile } from "node:fs/promises";
import { join } from "node:path";

/** About the size of a stored photo. Random, so that a file system cannot compress it. */
const PROBE_CONTENT = randomBytes(512 * 1024);

const pendingProbeByDirectory = new Map<string, Promise<void>>();

export function ignoreMissingFile(error: unknown): null {
  if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
  throw error;
}

/** Returns the time since the last modification, or null if `path` does not exist. */
export async function getAgeMs(path: string): Promise<number | null> {
  const stats = await lstat(path).catch(ignoreMissingFile);
  return stats && Date.now() - stats.mtimeMs;
}

export async function flushDirectory(directory: string): Promise<void> {
  // Windows cannot open a directory for fsync.
  if (process.platform === "win32") return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

async function writeProbeFile(directory: string): Promise<void> {
  const filePath = join(directory, `awning-probe-${randomUUID()}`);
  const handle = await open(filePath, "wx");
  try {
    // Unlinked first, so that a crash during the write leaves nothing behind.
    await unlink(filePath);
    await writeFile(handle, PROBE_CONTENT);
  } finally {
    await handle.close();
  }
}

/** Rejects if `directory` is missing, read-only or full. Concurrent callers share one write. */
export function probeDirectory(directory: string): Promise<void> {
  const probe =
    pendingProbeByDirectory.get(directory) ??
    writeProbeFile(directory).finally(() => pendingProbeByDirectory.delete(directory));
  pendingProbeByDirectory.set(directory, probe);
  return probe;
}
