import { createReadStream } from "node:fs";
import { ReadableStream } from "node:stream/web";
import type { FileStorage } from "../file-storage/file-storage";

/** Above the default of 64 KB, because each chunk passes through the thread pool and two streams. */
const CHUNK_BYTES = 512 * 1024;

/** Opens the file on the first read, so that an unread body, as for HEAD, holds no descriptor. */
async function* readChunks(filePath: string): AsyncGenerator<Uint8Array> {
  yield* createReadStream(filePath, { highWaterMark: CHUNK_BYTES });
}

export async function createPdfResponse(
  fileStorage: FileStorage,
  fileId: string,
): Promise<Response> {
  const size = await fileStorage.getSizeBytes(fileId);
  return new Response(ReadableStream.from(readChunks(fileStorage.getFilePath(fileId))), {
    headers: { "Content-Type": "application/pdf", "Content-Length": String(size) },
  });
}
