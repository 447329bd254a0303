import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { showToast } from "../../state/toast";

/**
 * For a request that can outlive the sheet or screen that shows its error. The returned function
 * shows an error toast unless, when it is called, the screen has focus and `isErrorInline` is true.
 */
export function useFallbackToast(isErrorInline: boolean): (message: string) => void {
  const isVisibleRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isVisibleRef.current = isErrorInline;
      return () => {
        isVisibleRef.current = false;
      };
    }, [isErrorInline]),
  );
  return (message) => {
    if (!isVisibleRef.current) showToast(message, "error");
  };
}
