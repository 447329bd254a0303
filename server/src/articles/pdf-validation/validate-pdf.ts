import { fork } from "node:child_process";
import { once } from "node:events";
import { MAX_PDF_BYTES } from "@awning/contract";
import pLimit from "p-limit";
import { ApiError, createValidationError } from "../../api-error";

export interface ParserLimits {
  timeoutMs: number;
  maxMemoryBytes: number;
}

export type ParserResult = "readable" | "passwordProtected" | "unreadable";

/** PDF readers accept this many other bytes before the header and after the end marker. */
const MARKER_RANGE_BYTES = 1024;
const PARSER_LIMITS: ParserLimits = { timeoutMs: 20_000, maxMemoryBytes: 512 * 1024 * 1024 };
const PARSER_URL = new URL("parser-process.js", import.meta.url);

const MESSAGE_BY_DEFECT = {
  truncated: "This PDF is incomplete: its end is missing. Download or export it again.",
  passwordProtected: "This PDF is password-protected. Upload a copy without a password.",
  unreadable: "This PDF is damaged and can't be opened. Export it again.",
  limitExceeded: "This PDF takes too much time or memory to open. Export it again, or split it.",
};

const runSerially = pLimit(1);

/**
 * pdf.js opens some truncated files, with blank pages. A linearised or incrementally saved file has
 * several end markers, so an object after the last one also means truncation.
 */
function isTruncated(content: Buffer): boolean {
  const endIndex = content.lastIndexOf("%%EOF");
  if (endIndex === -1) return true;
  return /\d\s+obj\b/.test(content.toString("latin1", endIndex, endIndex + MARKER_RANGE_BYTES));
}

/** Parses in a child process, because pdf.js blocks its thread and bounds no allocation. */
async function runParser(
  content: Buffer,
  limits: ParserLimits,
): Promise<ParserResult | "limitExceeded"> {
  const parser = fork(PARSER_URL, [JSON.stringify(limits)], {
    execArgv: [],
    stdio: ["pipe", "ignore", "inherit", "ipc"],
  });
  let result: ParserResult | undefined;
  parser.on("message", (message: ParserResult) => (result = message));
  // A write fails only if the parser has exited, which its exit status reports.
  parser.stdin?.on("error", () => undefined).end(content);
  await once(parser, "close");
  if (result) return result;
  // The watchdog sends SIGKILL, and V8 aborts at its heap limit.
  if (parser.signalCode === "SIGKILL" || parser.signalCode === "SIGABRT") return "limitExceeded";
  throw new Error(`The PDF parser exited with ${String(parser.signalCode ?? parser.exitCode)}`);
}

/** Throws an `ApiError` that names the cause, unless the app's viewer can open `file`. */
export async function validatePdf(file: Uint8Array, limits = PARSER_LIMITS): Promise<void> {
  if (file.length > MAX_PDF_BYTES) {
    const message = `file size ${file.length} exceeds MAX_PDF_BYTES ${MAX_PDF_BYTES}`;
    throw new ApiError("PAYLOAD_TOO_LARGE", message);
  }
  const content = Buffer.from(file.buffer, file.byteOffset, file.length);
  if (!content.subarray(0, MARKER_RANGE_BYTES).includes("%PDF-")) {
    throw new ApiError("UNSUPPORTED_MEDIA_TYPE", "file has no PDF header");
  }
  const result = isTruncated(content) ? "truncated" : await runSerially(runParser, content, limits);
  if (result !== "readable") throw createValidationError({ file: MESSAGE_BY_DEFECT[result] });
}
