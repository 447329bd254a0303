import { createStore } from "zustand";

export const MINUTE_MS = 60_000;
const DATE_HEADER_RESOLUTION_MS = 1_000;

/** The server's clock minus the device's, in milliseconds. */
export const clockOffsetState = createStore<number>(() => 0);

export function convertToServerTime(deviceTimeMs: number): number {
  return deviceTimeMs + clockOffsetState.getState();
}

/** The time for every age, deadline and saved timestamp. A component calls `useNow` instead. */
export function getServerTimeMs(): number {
  return convertToServerTime(Date.now());
}

/**
 * The server wrote `dateHeader` between `requestTimeMs` and now. The offset moves only as far as
 * that requires, so a slow response cannot make it less accurate.
 */
export function updateClockOffset(dateHeader: string, requestTimeMs: number): void {
  const serverTimeMs = Date.parse(dateHeader);
  if (Number.isNaN(serverTimeMs)) return;
  const minOffsetMs = serverTimeMs - Date.now();
  const maxOffsetMs = serverTimeMs + DATE_HEADER_RESOLUTION_MS - requestTimeMs;
  clockOffsetState.setState((offsetMs) => Math.min(maxOffsetMs, Math.max(minOffsetMs, offsetMs)));
}
