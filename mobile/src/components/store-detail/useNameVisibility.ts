import { useState } from "react";
import type { ScrollViewProps } from "react-native";

/** The scroll offset at which the first line of the name has passed under the header. */
const NAME_SCROLL_OFFSET = 36;

/** Tracks when the header must take over the name from a `StoreIdentity` at the top of a screen. */
export function useNameVisibility(): {
  isNameHidden: boolean;
  handleScroll: ScrollViewProps["onScroll"];
} {
  const [isNameHidden, setIsNameHidden] = useState(false);
  return {
    isNameHidden,
    handleScroll: ({ nativeEvent }) =>
      setIsNameHidden(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET),
  };
}
