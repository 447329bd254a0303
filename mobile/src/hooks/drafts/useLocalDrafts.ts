import { NavigationContext } from "expo-router/react-navigation";
import { use, useCallback, useMemo, useSyncExternalStore } from "react";
import type { LocalDraft } from "../../sync/drafts/draft-schemas";
import { useUserRuntime } from "../../sync/sync-context";

/** A form autosaves on each keystroke, so a covered screen updates only when it regains focus. */
function useLocalDraftMap(): ReadonlyMap<string, LocalDraft> {
  const { state } = useUserRuntime().localDrafts;
  const navigation = use(NavigationContext);
  const subscribeToDrafts = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener("focus", onChange);
      const removeStateListener = state.subscribe(() => {
        if (navigation?.isFocused() ?? true) onChange();
      });
      return () => {
        removeFocusListener?.();
        removeStateListener();
      };
    },
    [navigation, state],
  );
  return useSyncExternalStore(subscribeToDrafts, state.getState);
}

/** Returns the store's unfinished form, if there is one. */
export function useLocalDraft(storeId: string): LocalDraft | undefined {
  return useLocalDraftMap().get(storeId);
}

/** Returns the unfinished forms, newest first. */
export function useLocalDrafts(): LocalDraft[] {
  const draftByStoreId = useLocalDraftMap();
  return useMemo(
    () =>
      [...draftByStoreId.values()].sort(
        (left, right) => Date.parse(right.savedAt) - Date.parse(left.savedAt),
      ),
    [draftByStoreId],
  );
}
