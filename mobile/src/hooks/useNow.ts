import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { clockOffsetState, getServerTimeMs, MINUTE_MS } from "../lib/server-clock";

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener("change", onChange);
  const unsubscribeFromOffset = clockOffsetState.subscribe(onChange);
  return () => {
    unsubscribeFromOffset();
    clearInterval(timer);
    subscription.remove();
  };
}

function getEndOfMinuteMs(): number {
  return (Math.floor(getServerTimeMs() / MINUTE_MS) + 1) * MINUTE_MS - 1;
}

/**
 * Returns the server's time in milliseconds since the epoch and re-renders once a minute. The value
 * is the end of the current minute, so no past timestamp is later than it.
 */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getEndOfMinuteMs);
}
