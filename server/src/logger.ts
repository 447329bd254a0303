import { pino, stdSerializers, type DestinationStream, type Logger } from "pino";

const MAX_BUFFERED_LENGTH = 4 * 1024 * 1024;

/**
 * Drops the lines that standard output cannot take, as with a full disk or a stalled reader. pino's
 * default destination buffers them without limit, and retries a failed write for ever.
 */
const STANDARD_OUTPUT: DestinationStream = {
  write: (line) => {
    if (process.stdout.writableLength < MAX_BUFFERED_LENGTH) process.stdout.write(line);
  },
};
process.stdout.on("error", () => undefined);

/** Drops an error's other properties: PostgreSQL's `detail` can hold a row, password hash included. */
function serializeError(error: Error): object {
  const { type, message, stack } = stdSerializers.err(error);
  return { type, message, stack };
}

/** Writes one JSON object per line. */
export function createLogger(level: string, destination = STANDARD_OUTPUT): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
