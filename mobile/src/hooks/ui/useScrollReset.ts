import { type RefObject, useLayoutEffect, useRef } from "react";
import type { FlatList } from "react-native";

/** Returns a ref for a list, which then scrolls to its top whenever `resetKey` changes. */
export function useScrollReset<List extends Pick<FlatList, "scrollToOffset">>(
  resetKey: string,
): RefObject<List | null> {
  const listRef = useRef<List>(null);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
