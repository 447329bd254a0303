import { createWriteStream } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { Busboy } from "@fastify/busboy";
import { ApiError, createValidationError } from "./api-error";

export interface MultipartForm {
  fields: Map<string, string>;
  /** The first file part, if there is one. */
  file?: { fieldName: string; path: string };
}

async function parseForm(request: Request, filePath: string): Promise<MultipartForm> {
  const contentType = request.headers.get("content-type") ?? "";
  const form: MultipartForm = { fields: new Map() };
  if (!request.body) return form;
  if (!/^multipart\/form-data\b/i.test(contentType)) {
    throw new ApiError("UNSUPPORTED_MEDIA_TYPE", "Content-Type must be multipart/form-data");
  }
  const controller = new AbortController();
  const { signal } = controller;
  // A failed system call is the server's fault. Any other error means a malformed or cut-off body.
  const abortParsing = (error: unknown): void => {
    const { syscall, message } = error as NodeJS.ErrnoException;
    controller.abort(syscall ? error : createValidationError({ body: message }));
  };
  let fileWrite: Promise<void> | undefined;
  try {
    const parser = new Busboy({ headers: { "content-type": contentType }, limits: { files: 1 } });
    parser.on("field", (fieldName, value) => form.fields.set(fieldName, value));
    parser.on("file", (fieldName, content) => {
      form.file = { fieldName, path: filePath };
      fileWrite = pipeline(content, createWriteStream(filePath), { signal }).catch(abortParsing);
    });
    await pipeline(request.body, parser, { signal });
  } catch (error) {
    abortParsing(error);
  }
  await fileWrite;
  signal.throwIfAborted();
  return form;
}

/** Streams the file to a temporary path, because buffering a slow upload would hold its memory. */
export async function runWithMultipartForm<Result>(
  request: Request,
  callback: (form: MultipartForm) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), "awning-upload-"));
  try {
    return await callback(await parseForm(request, join(directory, "file")));
  } finally {
    await rm(directory, { recursive: true, maxRetries: 3 });
  }
}
