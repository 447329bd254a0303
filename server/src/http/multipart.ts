import { createWriteStream } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { Busboy } from "@fastify/busboy";
import { ApiError, createValidationError } from "../api-error";

/** Every part other than the file is held in memory, and truncated to this size. */
const MAX_FIELD_BYTES = 1024;

export interface MultipartForm {
  fields: Map<string, string>;
  /** Absent if the form has no file part named `fileFieldName`. */
  filePath?: string;
}

async function parseForm(
  request: Request,
  fileFieldName: string,
  filePath: string,
): Promise<MultipartForm> {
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
  let filesLimitError: ApiError | undefined;
  try {
    const parser = new Busboy({
      headers: { "content-type": contentType },
      limits: { files: 1, fieldSize: MAX_FIELD_BYTES },
      // The filename parameter is optional (RFC 7578), and some clients add one to text fields.
      isPartAFile: (fieldName, partType, fileName) =>
        fieldName === fileFieldName && (fileName !== undefined || partType !== "text/plain"),
    });
    parser.on("field", (fieldName, value) => form.fields.set(fieldName, value));
    parser.on("file", (_, content) => {
      form.filePath = filePath;
      fileWrite = pipeline(content, createWriteStream(filePath), { signal }).catch(abortParsing);
    });
    parser.on("filesLimit", () => {
      filesLimitError = createValidationError({ [fileFieldName]: "Expected one file part" });
    });
    await pipeline(request.body, parser, { signal });
  } catch (error) {
    abortParsing(error);
  }
  await fileWrite;
  signal.throwIfAborted();
  if (filesLimitError) throw filesLimitError;
  return form;
}

/** Streams the file to a temporary path, because buffering a slow upload would hold its memory. */
export async function runWithMultipartForm<Result>(
  request: Request,
  fileFieldName: string,
  callback: (form: MultipartForm) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), "awning-upload-"));
  try {
    return await callback(await parseForm(request, fileFieldName, join(directory, "file")));
  } finally {
    await rm(directory, { recursive: true, maxRetries: 3 });
  }
}
