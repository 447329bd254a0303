import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { markStoreSeen } from "../../sync/cache/store-marks";
import { useUserRuntime } from "../../sync/sync-context";
import { useLocalState } from "../drafts/useLocalState";

/** Clears the store's `hasUnseenChange` while the calling screen has focus. */
export function useMarkStoreSeen(storeId: string): void {
  const { queryClient } = useUserRuntime();
  const hasUnseenChange = useLocalState().marks.unseenStoreIds.includes(storeId);
  useFocusEffect(
    useCallback(() => {
      if (hasUnseenChange) markStoreSeen(queryClient, storeId);
    }, [hasUnseenChange, queryClient, storeId]),
  );
}
