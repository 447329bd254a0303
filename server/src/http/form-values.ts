import { ApiError } from "../api-error";
import {
  createFieldCountError,
  isMultipartRequest,
  MAX_FORM_FIELD_COUNT,
  parseMultipartBody,
} from "./multipart";

/** Of all fields together. An article of 100,000 percent-encoded characters has up to 1.2 MB. */
export const MAX_FORM_TEXT_BYTES = 2 * 1024 * 1024;

type FormEntry = [name: string, value: string | File];

async function readMultipartEntries(request: Request): Promise<FormEntry[]> {
  const entries: FormEntry[] = [];
  let textByteCount = 0;
  await parseMultipartBody(request, {
    maxFieldBytes: MAX_FORM_TEXT_BYTES,
    handleField: (fieldName, value, isTruncated) => {
      textByteCount += Buffer.byteLength(value);
      if (isTruncated || textByteCount > MAX_FORM_TEXT_BYTES) {
        const message = `The form's text exceeds MAX_FORM_TEXT_BYTES ${MAX_FORM_TEXT_BYTES}`;
        throw new ApiError("PAYLOAD_TOO_LARGE", message);
      }
      entries.push([fieldName, value]);
    },
    handleFile: async (fieldName, content, fileName = "") => {
      entries.push([fieldName, new File((await content.toArray()) as Buffer[], fileName)]);
    },
  });
  return entries;
}

async function readUrlEncodedEntries(request: Request): Promise<FormEntry[]> {
  const contentType = request.headers.get("content-type") ?? "";
  if (!/^application\/x-www-form-urlencoded\b/i.test(contentType)) return [];
  const text = await request.text().catch(() => {
    throw new ApiError("VALIDATION_FAILED", "The connection closed before the end of the body");
  });
  if (text.split("&", MAX_FORM_FIELD_COUNT + 1).length > MAX_FORM_FIELD_COUNT) {
    throw createFieldCountError();
  }
  return [...new URLSearchParams(text)];
}

/** Reads a form into memory, so limit the body's size first. A repeated field becomes an array. */
export async function parseFormValues(request: Request): Promise<Record<string, unknown>> {
  const readEntries = isMultipartRequest(request) ? readMultipartEntries : readUrlEncodedEntries;
  const values = new Map<string, unknown>();
  for (const [name, value] of await readEntries(request)) {
    values.set(name, values.has(name) ? [values.get(name), value].flat() : value);
  }
  return Object.fromEntries(values);
}
