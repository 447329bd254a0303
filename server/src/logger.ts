import { pino, stdSerializers, type DestinationStream, type Logger } from "pino";

/** Drops an error's other properties: PostgreSQL's `detail` can hold a row, password hash included. */
function serializeError(error: Error): object {
  const { type, message, stack } = stdSerializers.err(error);
  return { type, message, stack };
}

/** Writes one JSON object per line, to standard output unless `destination` is given. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
