import { useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { SIZES } from "../../theme/dimensions";

interface DeferredPrepend<Item> {
  shownItems: readonly Item[];
  /** For the list's `onScroll`. */
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * Omits the items that are added above a scrolled list, which would push the visible rows down,
 * until the list is back at its top or `resetKey` changes.
 */
export function useDeferredPrepend<Item extends { id: string }>(
  items: readonly Item[],
  resetKey: string,
): DeferredPrepend<Item> {
  const [baseline, setBaseline] = useState<{ ids: Set<string>; resetKey: string } | null>(null);
  const knownIds = baseline?.resetKey === resetKey ? baseline.ids : null;
  const deferredCount = knownIds ? items.findIndex(({ id }) => knownIds.has(id)) : 0;
  return {
    shownItems: deferredCount > 0 ? items.slice(deferredCount) : items,
    handleScroll: ({ nativeEvent }) => {
      if (nativeEvent.contentOffset.y < SIZES.listRow) setBaseline(null);
      else if (!knownIds) setBaseline({ ids: new Set(items.map(({ id }) => id)), resetKey });
    },
  };
}
