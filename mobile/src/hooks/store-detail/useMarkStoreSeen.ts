import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { useUserRuntime } from "../../sync/sync-context";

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
      const markIfVisible = (): void => {
        if (AppState.currentState !== "background") markQueue.addMarks("updateSeen", [updateId]);
      };
      markIfVisible();
      const subscription = AppState.addEventListener("change", markIfVisible);
      return () => subscription.remove();
    }, [markQueue, updateId]),
  );
}
