import { useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { SIZES } from "../../theme/dimensions";

export type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/**
 * Returns whether a list has scrolled past its first row since `resetKey` changed, and the handler
 * for its `onScroll`.
 */
export function useIsScrolled(resetKey: string): [boolean, ScrollHandler] {
  const [scrolledKey, setScrolledKey] = useState<string | null>(null);
  if (scrolledKey !== null && scrolledKey !== resetKey) setScrolledKey(null);
  return [
    scrolledKey === resetKey,
    ({ nativeEvent }) =>
      setScrolledKey(nativeEvent.contentOffset.y < SIZES.listRow ? null : resetKey),
  ];
}
