import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { useUserRuntime } from "../../sync/sync-context";

/** A mark renders the lists behind the screen again, which should not delay its first frames. */
const MARK_DELAY_MS = 300;

/** Marks the store's `unseenUpdate` seen while the calling screen has focus and the app is in front. */
export function useMarkStoreSeen(storeId: string): void {
  const { replica, markQueue } = useUserRuntime();
  const updateId = useStore(
    replica.state,
    (state) => state.summaryById.get(storeId)?.unseenUpdate?.id,
  );
  useFocusEffect(
    useCallback(() => {
      if (!updateId) return;
      let isPending = true;
      const markIfVisible = (): void => {
        isPending = false;
        if (AppState.currentState !== "background") markQueue.addMarks("updateSeen", [updateId]);
      };
      const timer = setTimeout(markIfVisible, MARK_DELAY_MS);
      const subscription = AppState.addEventListener("change", markIfVisible);
      return () => {
        clearTimeout(timer);
        subscription.remove();
        if (isPending) markIfVisible();
      };
    }, [markQueue, updateId]),
  );
}
