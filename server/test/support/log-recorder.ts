import { beforeEach } from "vitest";
import { createLogger } from "../../src/logger";

/** Returns a logger and the parsed entries that it has written during the current test. */
export function setUpLogRecorder(level = "info") {
  const logEntries = [];
  beforeEach(() => void logEntries.splice(0));
  const logger = createLogger(level, { write: (line) => void logEntries.push(JSON.parse(line)) });
  return { logger, logEntries };
}
