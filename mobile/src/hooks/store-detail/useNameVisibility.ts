import { useState } from "react";
import type { ScrollViewProps } from "react-native";
import { useToast } from "../../state/toast";

/** The scroll offset at which the first line of the name has passed under the header. */
const NAME_SCROLL_OFFSET = 36;

/** Tracks whether the `StoreIdentity` at the top of a screen is scrolled away or under a toast. */
export function useNameVisibility(): {
  isNameHidden: boolean;
  handleScroll: ScrollViewProps["onScroll"];
} {
  const [isScrolled, setIsScrolled] = useState(false);
  const hasToast = useToast((state) => state.toast !== null);
  return {
    isNameHidden: isScrolled || hasToast,
    handleScroll: ({ nativeEvent }) =>
      setIsScrolled(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET),
  };
}
