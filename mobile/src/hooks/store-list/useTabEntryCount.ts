import { useFocusEffect, useNavigation } from "expo-router";
import { useCallback, useRef, useState } from "react";

/** Counts the returns to this tab from another one. Back from a screen above it does not count. */
export function useTabEntryCount(): number {
  const navigation = useNavigation();
  const [entryCount, setEntryCount] = useState(0);
  const hasLeftTabRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      const tabIndex = navigation.getState()?.index;
      if (hasLeftTabRef.current) setEntryCount((count) => count + 1);
      return () => {
        hasLeftTabRef.current = navigation.getState()?.index !== tabIndex;
      };
    }, [navigation]),
  );
  return entryCount;
}
