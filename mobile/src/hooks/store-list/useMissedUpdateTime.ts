import type { StoreSummary } from "@awning/contract";
import { useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { getServerTimeMs } from "../../lib/server-clock";

function findLatestUpdateTime(stores: readonly StoreSummary[], maxTimeMs: number): number {
  let latestTimeMs = 0;
  for (const { unseenUpdate } of stores) {
    const timeMs = unseenUpdate ? Date.parse(unseenUpdate.at) : 0;
    if (timeMs > latestTimeMs && timeMs < maxTimeMs) latestTimeMs = timeMs;
  }
  return latestTimeMs;
}

/**
 * Returns the time of the latest update that was made before the screen was mounted or the app
 * resumed. It increases when the cached list proves to have been outdated, unless `isPaused`.
 */
export function useMissedUpdateTime(stores: readonly StoreSummary[], isPaused: boolean): number {
  const [resumeTimeMs, setResumeTimeMs] = useState(getServerTimeMs);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") setResumeTimeMs(getServerTimeMs());
    });
    return () => subscription.remove();
  }, []);

  const latestTimeMs = useMemo(
    () => findLatestUpdateTime(stores, resumeTimeMs),
    [stores, resumeTimeMs],
  );
  const [missedTimeMs, setMissedTimeMs] = useState(latestTimeMs);
  if (latestTimeMs > missedTimeMs && !isPaused) setMissedTimeMs(latestTimeMs);
  return missedTimeMs;
}
