import type { StoreSummary } from "@awning/contract";
import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

/** Calls `listener` once for each new application of `store`, as soon as the screen has focus. */
export function useSubmissionListener(store: StoreSummary, listener: () => void): void {
  const applicationId = store.latestApplication?.id;
  const handledIdRef = useRef(applicationId);
  useFocusEffect(
    useCallback(() => {
      if (handledIdRef.current === applicationId) return;
      handledIdRef.current = applicationId;
      listener();
    }, [applicationId, listener]),
  );
}
