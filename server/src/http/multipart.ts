import { setMaxListeners } from "node:events";
import { createWriteStream } from "node:fs";
import { addAbortSignal, type Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { Busboy, type BusboyConfig } from "@fastify/busboy";
import { ApiError, createValidationError } from "../api-error";
import { runWithTemporaryFile } from "../file-storage/temporary-files";

export const MAX_FORM_FIELD_COUNT = 100;
/** In an upload, every part other than the file is truncated to this size. */
const MAX_UPLOAD_FIELD_BYTES = 1024;

interface MultipartOptions extends Pick<BusboyConfig, "isPartAFile"> {
  maxFieldBytes: number;
  /** Either handler refuses the form by throwing an `ApiError`. */
  handleField: (fieldName: string, value: string, isTruncated: boolean) => void;
  handleFile: (fieldName: string, content: Readable, fileName?: string) => Promise<void>;
}

export interface MultipartForm {
  fields: Map<string, string>;
  /** Absent if the form has no file part named `fileFieldName`. */
  filePath?: string;
  fileName?: string;
}

export function isMultipartRequest(request: Request): boolean {
  return /^multipart\/form-data\b/i.test(request.headers.get("content-type") ?? "");
}

export function createFieldCountError(): ApiError {
  const message = `The form exceeds MAX_FORM_FIELD_COUNT ${MAX_FORM_FIELD_COUNT}`;
  return new ApiError("PAYLOAD_TOO_LARGE", message);
}

/** Calls a handler for each part. Stops parsing at the first error, and rejects with it. */
export async function parseMultipartBody(
  request: Request,
  { maxFieldBytes, isPartAFile, handleField, handleFile }: MultipartOptions,
): Promise<void> {
  if (!request.body) return;
  if (!isMultipartRequest(request)) {
    throw new ApiError("UNSUPPORTED_MEDIA_TYPE", "Content-Type must be multipart/form-data");
  }
  const controller = new AbortController();
  const { signal } = controller;
  // Each file part adds a listener.
  setMaxListeners(0, signal);
  // A failed system call is the server's fault. Any other error means a malformed or cut-off body.
  const abortParsing = (error: unknown): void => {
    const { syscall, message } = error as NodeJS.ErrnoException;
    const isParserError = !syscall && !(error instanceof ApiError);
    controller.abort(isParserError ? createValidationError({ body: message }) : error);
  };
  const handlerRuns: Promise<void>[] = [];
  const runHandler = (handler: () => void | Promise<void>): void => {
    handlerRuns.push((async () => handler())().catch(abortParsing));
  };
  const chunks = request.body.values({ preventCancel: true });
  try {
    const parser = new Busboy({
      headers: { "content-type": request.headers.get("content-type") ?? "" },
      limits: { parts: MAX_FORM_FIELD_COUNT, fieldSize: maxFieldBytes },
      isPartAFile,
    });
    parser.on("field", (fieldName, value, _, isTruncated) => {
      runHandler(() => handleField(fieldName, value, isTruncated));
    });
    parser.on("file", (fieldName, content, fileName) => {
      addAbortSignal(signal, content).on("error", abortParsing);
      runHandler(() => handleFile(fieldName, content, fileName));
    });
    parser.on("partsLimit", () => abortParsing(createFieldCountError()));
    await pipeline(chunks, parser, { signal });
  } catch (error) {
    abortParsing(error);
    // A client reads the response only after it has sent the whole body, so discard the rest.
    await chunks.return?.();
    await request.body.pipeTo(new WritableStream()).catch(abortParsing);
  }
  await Promise.all(handlerRuns);
  signal.throwIfAborted();
}

/** Streams the file to a temporary path, because buffering a slow upload would hold its memory. */
export function runWithMultipartForm<Result>(
  request: Request,
  fileFieldName: string,
  callback: (form: MultipartForm) => Promise<Result>,
): Promise<Result> {
  return runWithTemporaryFile(async (filePath) => {
    const form: MultipartForm = { fields: new Map() };
    await parseMultipartBody(request, {
      maxFieldBytes: MAX_UPLOAD_FIELD_BYTES,
      // The filename parameter is optional (RFC 7578), and some clients add one to text fields.
      isPartAFile: (fieldName, partType, fileName) =>
        fieldName === fileFieldName && (fileName !== undefined || partType !== "text/plain"),
      handleField: (fieldName, value) => void form.fields.set(fieldName, value),
      handleFile: (fieldName, content, fileName) => {
        if (form.filePath) throw createValidationError({ [fieldName]: "Expected one file part" });
        form.filePath = filePath;
        form.fileName = fileName;
        return pipeline(content, createWriteStream(filePath));
      },
    });
    return callback(form);
  });
}
