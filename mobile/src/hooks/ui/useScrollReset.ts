import { type RefObject, useLayoutEffect, useRef } from "react";
import type { CardListRef } from "../../components/ui/CardList";

/** Returns a ref for a `CardList`, which then scrolls to its top whenever `resetKey` changes. */
export function useScrollReset<Item>(resetKey: string): RefObject<CardListRef<Item> | null> {
  const listRef = useRef<CardListRef<Item>>(null);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
