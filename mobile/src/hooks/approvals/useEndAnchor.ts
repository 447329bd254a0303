import { useRef, type RefObject } from "react";
import type { ScrollViewProps } from "react-native";

const END_THRESHOLD = 24;

interface ScrollableList {
  scrollToOffset: (options: { offset: number; animated: boolean }) => void;
}

/** Returns props that keep a list at its end as it grows, unless the user has scrolled up. */
export function useEndAnchor(
  listRef: RefObject<ScrollableList | null>,
): Pick<ScrollViewProps, "onScroll" | "onContentSizeChange"> {
  const positionRef = useRef({ offset: 0, isAnchored: true });
  return {
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const { offset, isAnchored } = positionRef.current;
      const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
      positionRef.current = {
        offset: contentOffset.y,
        isAnchored: endDistance < END_THRESHOLD || (isAnchored && contentOffset.y >= offset),
      };
    },
    onContentSizeChange: (_width, height) => {
      if (!positionRef.current.isAnchored) return;
      // scrollToEnd would stop short, because it estimates the rows that it has not measured.
      listRef.current?.scrollToOffset({ offset: height, animated: false });
    },
  };
}
