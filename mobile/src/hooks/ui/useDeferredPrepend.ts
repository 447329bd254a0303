import { useState } from "react";

/** While `isScrolled`, omits the items that are added at the top: they would push the rows down. */
export function useDeferredPrepend<Item extends { id: string }>(
  items: readonly Item[],
  isScrolled: boolean,
): readonly Item[] {
  const [knownIds, setKnownIds] = useState<ReadonlySet<string> | null>(null);
  if (isScrolled !== (knownIds !== null)) {
    setKnownIds(isScrolled ? new Set(items.map(({ id }) => id)) : null);
  }
  const deferredCount = knownIds ? items.findIndex(({ id }) => knownIds.has(id)) : 0;
  return deferredCount > 0 ? items.slice(deferredCount) : items;
}
