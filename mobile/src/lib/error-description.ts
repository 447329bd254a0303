import type { ErrorReport } from "@awning/contract";
import { DiagnosticError } from "./errors";

/** A capital letter counts only before a lower-case word: two capitalised words are a name. */
const FIRST_WORD = String.raw`(?:[A-Z](?=\w* [a-z]))?[a-z][A-Za-z.]{0,29}`;
/** Hermes quotes the property that it could not read. */
const NEXT_WORD = String.raw` (?:property '[a-z]\w{0,29}'|[a-z][A-Za-z]{0,29})`;
const LEADING_WORDS_PATTERN = new RegExp(`^${FIRST_WORD}(?:${NEXT_WORD})*(?=[:.,]?(?: |$))`);
const ERROR_CODE_PATTERN = /^[A-Z]+(?:_[A-Z]+)+$/;
const FRAME_PATTERN = /^\s+at .*/gm;
const DIRECTORY_PATTERN = /[^\s(]*\//g;

/**
 * Libraries put values into their messages: a parser its input, the dialer a phone number. So a
 * message ends before its first quote, colon, digit, capitalised word or non-ASCII character.
 */
function redactMessage(error: Error): string {
  if (error instanceof DiagnosticError) return error.message;
  const leadingWords = LEADING_WORDS_PATTERN.exec(error.message)?.[0] ?? "";
  return leadingWords === error.message ? leadingWords : `${leadingWords}…`;
}

/** An Expo module's error is identified by its `code`. */
function getErrorName(error: Error & { code?: unknown }): string {
  const { name, code } = error;
  return typeof code === "string" && ERROR_CODE_PATTERN.test(code) ? `${name} ${code}` : name;
}

function getStackFrames({ stack = "", message }: Error): string {
  const frames = stack.replace(message, "").match(FRAME_PATTERN) ?? [];
  return frames.map((frame) => frame.trim().replace(DIRECTORY_PATTERN, "")).join("\n");
}

/** Returns the parts of a thrown value that may leave the phone. */
export function describeError(error: unknown): Pick<ErrorReport, "name" | "message" | "stack"> {
  if (!(error instanceof Error)) return { name: `Thrown ${typeof error}`, message: "", stack: "" };
  const { cause } = error;
  const causeText =
    cause instanceof Error ? `; cause: ${getErrorName(cause)}: ${redactMessage(cause)}` : "";
  return {
    name: getErrorName(error),
    message: redactMessage(error) + causeText,
    stack: getStackFrames(error),
  };
}
