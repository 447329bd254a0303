import * as z from "zod";
import { timestampSchema } from "./common";

/** The app sends both headers with every request, and the server logs them. */
export const APP_VERSION_HEADER = "X-App-Version";
export const APP_PLATFORM_HEADER = "X-App-Platform";
export const MAX_APP_HEADER_LENGTH = 32;
/** On every response of the server, so that the app can tell it from a proxy's. */
export const SERVER_VERSION_HEADER = "X-Awning-Version";

/** Per request. */
export const MAX_ERROR_REPORT_COUNT = 10;
const MAX_LABEL_LENGTH = 80;
const MAX_MESSAGE_LENGTH = 300;
const MAX_STACK_LENGTH = 3000;

const PRIVATE_TEXT_PATTERNS = [
  // A token, code or verifier: 256 bits are 43 base64url characters.
  /[\w-]{43,}/g,
  // A query string. It ends before the line and column of a stack frame.
  /\?\w+=[^\s:)]*/g,
  // JSON, and the input that a parser quotes in its message.
  /".*"/g,
];

function createRedactedTextSchema(maxLength: number): z.ZodString {
  const redactText = (text: string): string =>
    PRIVATE_TEXT_PATTERNS.reduce((result, pattern) => result.replace(pattern, "[redacted]"), text);
  return z
    .string()
    .overwrite((text) => redactText(text).slice(0, maxLength))
    .meta({ description: `Redacted, and truncated to ${maxLength} characters` });
}

/** Parsing redacts and truncates each text and drops unknown keys. Both sides parse a report. */
export const errorReportSchema = z
  .object({
    occurredAt: timestampSchema,
    /** Of the build that failed, which may be older than the build that sends the report. */
    appVersion: createRedactedTextSchema(MAX_APP_HEADER_LENGTH),
    platform: createRedactedTextSchema(MAX_APP_HEADER_LENGTH),
    /** A constant that names the failed operation, such as `draft-upload`. */
    source: createRedactedTextSchema(MAX_LABEL_LENGTH),
    isFatal: z.boolean(),
    name: createRedactedTextSchema(MAX_LABEL_LENGTH),
    message: createRedactedTextSchema(MAX_MESSAGE_LENGTH),
    stack: createRedactedTextSchema(MAX_STACK_LENGTH),
  })
  .meta({ id: "ErrorReport" });
export type ErrorReport = z.infer<typeof errorReportSchema>;

export const errorReportRequestSchema = z.object({
  // zod validates every item before it checks the length, so cut an oversized list first.
  reports: z.preprocess(
    (items) =>
      Array.isArray(items) ? (items as unknown[]).slice(0, MAX_ERROR_REPORT_COUNT + 1) : items,
    z.array(errorReportSchema).min(1).max(MAX_ERROR_REPORT_COUNT),
  ),
});
