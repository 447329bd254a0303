import { normalizeText } from "@awning/contract";
import * as z from "zod";
import { ApiError } from "../api-error";
import { hashToken } from "../database/tokens";
import type { AdminContext, RejectedForm } from "./environment";
import { handleForm, parseInput, type FormErrorsByCode } from "./requests";

// A form that changes a record carries its version: a digest of each field as the page showed it.
// The digests tell which fields someone else has changed since, and which the form has edited.

const DIGEST_LENGTH = 12;

export const STALE_RECORD_MESSAGE = "Nothing was saved, because this changed after you opened it.";

export interface RecordField {
  label: string;
  /** What the form's control of the same name submits, if the form has one. */
  value: string | readonly string[] | null;
  /** Shown in place of `value`. */
  text?: string | null;
}

export type FormRecord = Record<string, RecordField>;

type FormValues = RejectedForm["values"];

interface RecordFormOptions<Input> {
  schema: z.ZodType<Input>;
  errorsByCode?: FormErrorsByCode;
  renderForm: (context: AdminContext) => Promise<Response>;
  /** Must call `assertCurrent` in its transaction, with the record read under a lock. */
  submitInput: (input: Input, assertCurrent: (record: FormRecord) => void) => Promise<Response>;
}

/** A browser submits line breaks as CRLF, and omits unchecked boxes. */
function computeDigest(value: unknown): string {
  const texts = [value]
    .flat()
    .map((text) => (typeof text === "string" ? normalizeText(text, true) : ""));
  return hashToken(texts.sort().join("\0")).slice(0, DIGEST_LENGTH);
}

function parseDigests({ recordVersion }: FormValues): URLSearchParams {
  return new URLSearchParams(typeof recordVersion === "string" ? recordVersion : "");
}

export function computeRecordVersion(record: FormRecord): string {
  const digests = new URLSearchParams();
  for (const [name, { value }] of Object.entries(record)) digests.set(name, computeDigest(value));
  return digests.toString();
}

/** A field without a digest is stale: an earlier release may have served the form. */
export function listStaleFields(values: FormValues, record: FormRecord): RecordField[] {
  const digests = parseDigests(values);
  return Object.entries(record)
    .filter(([name, { value }]) => digests.get(name) !== computeDigest(value))
    .map(([, field]) => field);
}

export function isFieldEdited(values: FormValues, name: string): boolean {
  return parseDigests(values).get(name) !== computeDigest(values[name]);
}

/** `handleForm` for a form that changes an existing record. A stale form gets status 409. */
export function handleRecordForm<Input>(
  context: AdminContext,
  { schema, submitInput, ...options }: RecordFormOptions<Input>,
): Promise<Response> {
  return handleForm(context, {
    ...options,
    schema: z.custom<FormValues>(),
    submitInput: async (values) =>
      submitInput(await parseInput(schema, values), (record) => {
        if (listStaleFields(values, record).length === 0) return;
        throw new ApiError("REVISION_CONFLICT", "recordVersion is not the current version", {
          fields: { action: STALE_RECORD_MESSAGE },
        });
      }),
  });
}
