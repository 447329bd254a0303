import type { StoreSummary } from "@awning/contract";
import { useEffect, useEffectEvent } from "react";
import { useUserRuntime } from "../../sync/sync-context";

/** The stores read `unseenUpdate: null` at once. The server learns of it when it is reachable. */
export function useMarkUpdatesSeen(): (stores: readonly StoreSummary[]) => void {
  const { markQueue } = useUserRuntime();
  return (stores) => {
    const updateIds = stores.flatMap(({ unseenUpdate }) => unseenUpdate?.id ?? []);
    markQueue.addMarks("updateSeen", updateIds);
  };
}

/** Calls `listener` with the stores of each response that brings new updates, except at start. */
export function useStoreUpdateListener(listener: (stores: StoreSummary[]) => void): void {
  const { replica } = useUserRuntime();
  const notifyListener = useEffectEvent(listener);
  useEffect(() => replica.addUpdateListener((stores) => notifyListener(stores)), [replica]);
}
