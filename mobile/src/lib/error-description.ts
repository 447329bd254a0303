import type { ErrorReport } from "@awning/contract";
import { DiagnosticError } from "./errors";

/** Words from the messages of Hermes, React and the native modules. */
const REPORTED_WORDS = `a access allocate already an argument array as be been boolean bounds call
  callable called can't cannot child code component connection constructor convert could create
  cursor data database decode defined denied depth directory disk does doesn't during element
  empty error exceeded exist expected expression failed fewer file find fit for found from full
  function handler has hook hooks image in index input into invalid is iterable iterator key left
  length load locked loop many maximum memory method missing module more must native navigate no
  not null number object objects of on open or out outside parse permission previous properties
  property range read regular rejected render rendered request row save set size space stack state
  string strings such supported text than the time timed to token too type unable undefined
  unexpected unknown update valid value view was with within write`.split(/\s+/);
const WORD = `(?:${REPORTED_WORDS.join("|")})`;
/** Hermes quotes the property that it could not read. */
const PROPERTY = String.raw`property '[a-z]\w{0,29}'`;
const LEADING_WORDS_PATTERN = new RegExp(`^${WORD}(?: (?:${PROPERTY}|${WORD}))*(?=[:.,]?(?: |$))`);
const ERROR_CODE_PATTERN = /^[A-Z]+(?:_[A-Z]+)+$/;
const FRAME_PATTERN = /^\s+at .*/gm;
const DIRECTORY_PATTERN = /[^\s(]*\//g;

/**
 * Libraries put values into their messages: a parser its input, the dialer a phone number. So a
 * message ends before its first word that is not in REPORTED_WORDS.
 */
function redactMessage(error: Error): string {
  const { message } = error;
  if (error instanceof DiagnosticError) return message;
  const text = message.replace(/^[A-Z]/, (letter) => letter.toLowerCase());
  const length = LEADING_WORDS_PATTERN.exec(text)?.[0].length ?? 0;
  return length === message.length ? message : `${message.slice(0, length)}…`;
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
