import { createReadStream } from "node:fs";
import { ReadableStream } from "node:stream/web";
import { MAX_PDF_BYTES } from "@awning/contract";
import type { FileStorage } from "../file-storage/file-storage";
import { ApiError } from "../api-error";

/** PDF readers accept the header anywhere in this many leading bytes. */
const PDF_HEADER_RANGE_BYTES = 1024;

export function writePdfFile(fileStorage: FileStorage, content: Uint8Array): Promise<string> {
  if (content.length > MAX_PDF_BYTES) {
    const message = `file size ${content.length} exceeds MAX_PDF_BYTES ${MAX_PDF_BYTES}`;
    throw new ApiError("PAYLOAD_TOO_LARGE", message);
  }
  if (!Buffer.from(content.subarray(0, PDF_HEADER_RANGE_BYTES)).includes("%PDF-")) {
    throw new ApiError("UNSUPPORTED_MEDIA_TYPE", "file has no PDF header");
  }
  return fileStorage.writeFile(content);
}

/** Opens the file on the first read, so that an unread body, as for HEAD, holds no descriptor. */
async function* readChunks(filePath: string): AsyncGenerator<Uint8Array> {
  yield* createReadStream(filePath);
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
