import type { StoreSummary } from "@awning/contract";
import { useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { getServerTimeMs } from "../../lib/server-clock";

/** ISO 8601 times in UTC compare as text, so only the latest one is parsed. */
function findLatestUpdateTime(stores: readonly StoreSummary[], maxTimeMs: number): number {
  const maxTime = new Date(maxTimeMs).toISOString();
  let latestTime = "";
  for (const { unseenUpdate } of stores) {
    const time = unseenUpdate?.at ?? "";
    if (time > latestTime && time < maxTime) latestTime = time;
  }
  return Date.parse(latestTime) || 0;
}

/** A hook of its own, because React Compiler removes a `useMemo` whose value is only compared. */
function useLatestUpdateTime(stores: readonly StoreSummary[]): number {
  const [resumeTimeMs, setResumeTimeMs] = useState(getServerTimeMs);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") setResumeTimeMs(getServerTimeMs());
    });
    return () => subscription.remove();
  }, []);
  return useMemo(() => findLatestUpdateTime(stores, resumeTimeMs), [stores, resumeTimeMs]);
}

/**
 * Returns the time of the latest update that was made before the screen was mounted or the app
 * resumed. It increases when the cached list proves to have been outdated, unless `isPaused`.
 */
export function useMissedUpdateTime(stores: readonly StoreSummary[], isPaused: boolean): number {
  const latestTimeMs = useLatestUpdateTime(stores);
  const [missedTimeMs, setMissedTimeMs] = useState(latestTimeMs);
  if (latestTimeMs > missedTimeMs && !isPaused) setMissedTimeMs(latestTimeMs);
  return missedTimeMs;
}
